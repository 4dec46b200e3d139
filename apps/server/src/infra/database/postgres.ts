import { drizzle, type NodePgDatabase } from 'drizzle-orm/node-postgres';
import { migrate } from 'drizzle-orm/node-postgres/migrator';
import pg from 'pg';
import type { Logger } from 'pino';
import {
  type Connection,
  type Database,
  DatabaseDown,
  type DriverError,
  migrationsFolder,
  withoutParameters,
} from './database.ts';
import { GatheringSocket } from './gathering-socket.ts';
import { openChannel } from './postgres-channel.ts';

const MIGRATION_LOCK = 7_401_001;
/** SQLSTATEs with which PostgreSQL ends a session, and that of a write to a primary that has become a standby. */
const SESSION_LOST = /^(08|57P|25P03|25006)/;

interface PostgresConnection extends Connection {
  db: NodePgDatabase;
}

export function openPostgres(url: string, log: Logger, poolSize = 20): Database {
  const config = {
    connectionString: url,
    connectionTimeoutMillis: 30_000,
    keepAlive: true,
    keepAliveInitialDelayMillis: 10_000,
    // A server that hangs or vanishes inside a transaction must not keep a voyage locked.
    idle_in_transaction_session_timeout: 60_000,
    options: '-c TimeZone=UTC -c jit=off',
  };
  const pool = new pg.Pool({
    ...config,
    max: poolSize,
    idleTimeoutMillis: 300_000,
    pipeline: true,
    stream: () => new GatheringSocket(),
  });
  pool.on('error', (error) => log.warn({ reason: error.message }, 'An idle database connection broke'));
  // A break in use also fails the query under way, which is where it is handled.
  const broken = new WeakSet<pg.PoolClient>();
  pool.on('connect', (client) => client.on('error', () => broken.add(client)));
  // Prepared statements belong to one connection, so each keeps a Drizzle of its own.
  const connections = new WeakMap<pg.PoolClient, PostgresConnection>();
  const channel = openChannel(config, log);

  async function withConnection<T>(work: (connection: PostgresConnection) => Promise<T>): Promise<T> {
    const client = await pool.connect().catch((error: DriverError) => Promise.reject(new DatabaseDown(error)));
    const connection = connections.get(client) ?? {
      db: drizzle({ client, casing: 'snake_case' }),
      run: (statement: string) => client.query(statement),
    };
    connections.set(client, connection);
    try {
      return await work(connection);
    } catch (thrown) {
      const error = withoutParameters(thrown) as DriverError;
      if (SESSION_LOST.test(error.code ?? '')) broken.add(client);
      throw broken.has(client) ? new DatabaseDown(error) : error;
    } finally {
      client.release(broken.has(client));
    }
  }

  return {
    withConnection,
    migrate: () =>
      withConnection(async ({ db, run }) => {
        // Instances that start together take turns.
        await run(`select pg_advisory_lock(${MIGRATION_LOCK})`);
        try {
          await migrate(db, { migrationsFolder });
        } finally {
          await run(`select pg_advisory_unlock(${MIGRATION_LOCK})`);
        }
      }),
    isUp: channel.isUp,
    channel,
    async close() {
      await channel.close();
      await pool.end();
    },
  };
}
