import { drizzle, type NodePgDatabase } from 'drizzle-orm/node-postgres';
import { migrate } from 'drizzle-orm/node-postgres/migrator';
import pg from 'pg';
import type { Logger } from 'pino';
import { type Connection, type Database, migrationsFolder, withoutParameters } from './database.ts';
import { openChannel } from './postgres-channel.ts';

const MIGRATION_LOCK = 7_401_001;

interface PostgresConnection extends Connection {
  db: NodePgDatabase;
}

export function openPostgres(url: string, log: Logger, poolSize = 20): Database {
  const config = {
    connectionString: url,
    connectionTimeoutMillis: 30_000,
    keepAlive: true,
    // A server that hangs or vanishes inside a transaction must not keep a voyage locked.
    idle_in_transaction_session_timeout: 60_000,
    options: '-c TimeZone=UTC -c jit=off',
  };
  const pool = new pg.Pool({ ...config, max: poolSize, idleTimeoutMillis: 300_000, pipeline: true });
  pool.on('error', (error) => log.warn({ reason: error.message }, 'An idle database connection broke'));
  // A break in use also fails the query under way, which is where it is handled.
  pool.on('connect', (client) => client.on('error', () => {}));
  // Prepared statements belong to one connection, so each keeps a Drizzle of its own.
  const connections = new WeakMap<pg.PoolClient, PostgresConnection>();
  const channel = openChannel(config, log);

  async function withConnection<T>(work: (connection: PostgresConnection) => Promise<T>): Promise<T> {
    const client = await pool.connect();
    const connection = connections.get(client) ?? {
      db: drizzle({ client, casing: 'snake_case' }),
      run: (statement: string) => client.query(statement),
    };
    connections.set(client, connection);
    try {
      return await work(connection);
    } catch (error) {
      throw withoutParameters(error);
    } finally {
      client.release();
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
    channel,
    async close() {
      await channel.close();
      await pool.end();
    },
  };
}
