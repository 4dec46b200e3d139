import { randomBytes, randomInt } from 'node:crypto';
import { v7 } from 'uuid';
import type { Clock } from './clock.ts';

export interface Random {
  bytes(length: number): Buffer;
  /** A whole number from 0 up to, not including, `limit`. */
  below(limit: number): number;
  /** Ordered by time, so that new rows land together in an index. */
  uuid(): string;
}

export function secureRandom(clock: Clock): Random {
  return { bytes: randomBytes, below: (limit) => randomInt(limit), uuid: () => v7({ msecs: clock.now() }) };
}
