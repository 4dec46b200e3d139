import { type Connection, QueryError } from './database/database.ts';
import type { Scope, Tx } from './scope.ts';
import type { Services } from './services.ts';

const DEADLOCK = '40P01';
const MAX_TRIES = 5;

type Parts = Pick<Services, 'database' | 'clock' | 'random' | 'keyring' | 'settings' | 'hub'> & Pick<Tx, 'wakeJobs'>;

export interface DataAccess {
  /** For reads, and for a single statement that stands alone. */
  read<T>(work: (scope: Scope) => Promise<T>): Promise<T>;
  /** All or nothing. `work` runs again after a deadlock, so it must have no effect outside `tx`. */
  transaction<T>(work: (tx: Tx) => Promise<T>): Promise<T>;
}

export function createDataAccess({ database, clock, random, keyring, settings, hub, wakeJobs }: Parts): DataAccess {
  const scopeOf = ({ db }: Connection): Scope => ({ db, now: clock.now(), random, keyring, settings });

  async function attempt<T>(connection: Connection, work: (tx: Tx) => Promise<T>): Promise<T> {
    const sent: Promise<unknown>[] = [];
    const failures: unknown[] = [];
    const effects: (() => void)[] = [];
    const watch = (reply: Promise<unknown>): void => void sent.push(reply.catch((error) => failures.push(error)));
    const tx: Tx = {
      ...scopeOf(connection),
      queue: (statement, values) => watch(statement(tx, values)),
      publish: (topic, event) => effects.push(() => hub.publish(topic, event)),
      recheck: (topic) => effects.push(() => hub.recheck(topic)),
      wakeJobs: (lane) => effects.push(() => wakeJobs(lane)),
    };

    async function end(statement: 'commit' | 'rollback'): Promise<void> {
      // A straggler from a failed Promise.all must not write on a connection that has moved on.
      Object.defineProperty(tx, 'db', { get: failAsEnded });
      watch(connection.run(statement));
      await Promise.all(sent);
      // Once a queued write fails, later statements fail only as its echo and `commit` rolls back.
      if (failures.length > 0) throw failures[0];
    }

    watch(connection.run('begin'));
    const result = await work(tx).catch(async (error: unknown) => {
      await end('rollback');
      throw error;
    });
    await end('commit');
    for (const effect of effects) effect();
    return result;
  }

  return {
    read: (work) => database.withConnection((connection) => work(scopeOf(connection))),
    async transaction(work) {
      for (let tries = 1; ; tries += 1) {
        try {
          return await database.withConnection((connection) => attempt(connection, work));
        } catch (error) {
          if (!(error instanceof QueryError && error.code === DEADLOCK) || tries === MAX_TRIES) throw error;
        }
      }
    },
  };
}

function failAsEnded(): never {
  throw new Error('This transaction has ended');
}
