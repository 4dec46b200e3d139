import { setTimeout as sleep } from 'node:timers/promises';
import { SECOND } from '@river-ferry/domain/time';
import { sql } from 'drizzle-orm';
import type { Logger } from 'pino';
import type { z } from 'zod';
import { type Database, DatabaseDown } from '../infra/database/database.ts';
import { openPostgres } from '../infra/database/postgres.ts';
import { StartError } from '../infra/settings.ts';
import type { DatabaseVariables } from './environment.ts';

const OLDEST_VERSION = 15;
/** No listener yet, a connection cut short, or "the database system is starting up". A wrong password won't pass. */
const MAY_PASS = /^(ECONN|EPIPE|ETIMEDOUT|EHOSTUNREACH|ENOTFOUND|EAI_AGAIN|57P|53300|$)/;

export interface ServerFacts {
  version: number;
  encoding: string;
}

export function requireFitServer({ version, encoding }: ServerFacts): void {
  if (version < OLDEST_VERSION) {
    throw new StartError(`DATABASE_URL names PostgreSQL ${version}, and ${OLDEST_VERSION} or later is needed.`);
  }
  if (encoding !== 'UTF8') throw new StartError(`The database in DATABASE_URL is in ${encoding}, and UTF8 is needed.`);
}

async function readServerFacts(database: Database): Promise<ServerFacts[]> {
  const version = sql<number>`current_setting('server_version_num')::int / 10000`;
  const encoding = sql<string>`current_setting('server_encoding')`;
  return database.withConnection(async ({ db }) => db.select({ version, encoding }).from(sql`(select) one`));
}

/** Tries once a second for `patience` seconds, since a database and its servers often start together. */
export async function connect(
  variables: z.infer<typeof DatabaseVariables>,
  log: Logger,
  patience = 0,
): Promise<Database> {
  const database = openPostgres(variables.DATABASE_URL, log, variables.DATABASE_POOL_SIZE);
  for (let waited = 0; ; waited += 1) {
    try {
      (await readServerFacts(database)).forEach(requireFitServer);
      return database;
    } catch (err) {
      if (!(err instanceof DatabaseDown)) throw err;
      if (waited >= patience || !MAY_PASS.test(err.code ?? '')) {
        throw new StartError(`Cannot use the database in DATABASE_URL: ${err.message}`);
      }
      if (waited === 0) log.warn({ err }, 'Waiting for the database');
      await sleep(SECOND);
    }
  }
}
