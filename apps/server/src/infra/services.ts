import type { Logger } from 'pino';
import type { Providers } from '../providers/providers.ts';
import type { Clock, Timers } from './clock.ts';
import type { Database } from './database/database.ts';
import type { Hub } from './hub.ts';
import type { Keyring } from './keyring.ts';
import type { Random } from './random.ts';
import type { Settings } from './settings.ts';

/** What one running instance is made of. All of it is injected, so a simulation can replay a seed. */
export interface Services {
  database: Database;
  clock: Clock;
  timers: Timers;
  random: Random;
  keyring: Keyring;
  hub: Hub;
  log: Logger;
  settings: Settings;
  providers: Providers;
}
