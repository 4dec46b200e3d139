import { createRequire } from 'node:module';
import type { SqlDriver, SqlValue } from '../ports.ts';

interface SqlJs {
  Database: new () => { exec(sql: string, params: SqlValue[]): { values: unknown[][] }[] };
}

const initSqlJs: () => Promise<SqlJs> = createRequire(import.meta.url)('sql.js');

/** A real SQLite in memory. */
export async function openSqlJs(): Promise<SqlDriver> {
  const database = new (await initSqlJs()).Database();
  return { query: async (sql, params) => database.exec(sql, params)[0]?.values ?? [] };
}
