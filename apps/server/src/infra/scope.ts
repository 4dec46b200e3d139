import type { Topic, TopicEvent } from '@river-ferry/contract/topics';
import type { Instant } from '@river-ferry/domain/time';
import type { Db } from './database/database.ts';
import type { Statement } from './database/prepared.ts';
import type { Keyring } from './keyring.ts';
import type { Random } from './random.ts';
import type { Settings } from './settings.ts';
import type { Lane } from './tables.ts';

/** One connection at one instant. It has no providers, so none can be called under a lock. */
export interface Scope {
  db: Db;
  now: Instant;
  random: Random;
  keyring: Keyring;
  settings: Settings;
}

export interface Tx extends Scope {
  /** Sends a write without waiting for its reply, which keeps locks short. If it fails, the transaction fails. */
  queue<Values>(statement: Statement<Values, unknown>, values: Values): void;
  /** Goes out after the commit. */
  publish(topic: Topic, event: TopicEvent): void;
  /** After the commit, every subscriber's right to the topic is checked again. */
  recheck(topic: Topic): void;
  /** After the commit, the lane's workers look for due jobs. */
  wakeJobs(lane: Lane): void;
}
