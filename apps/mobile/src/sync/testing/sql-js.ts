import { createRequire } from 'node:module';
import type { SqlDriver, SqlValue } from '../ports.ts';

interface SqlJs {
  Database: new () => { exec(sql: string, params: SqlValue[]): { values: unknown[][] }[]; close(): void };
}

const initSqlJs: () => Promise<SqlJs> = createRequire(import.meta.url)('sql.js');

export interface SqlJsDisk extends SqlDriver {
  /** Frees its memory, which the garbage collector can't. */
  close(): void;
}

/** A real SQLite in memory. */
export async function openSqlJs(): Promise<SqlJsDisk> {
  const database = new (await initSqlJs()).Database();
  // Keeps the rollback journal out of an imitated file system, which is slow.
  database.exec('pragma journal_mode = memory; pragma locking_mode = exclusive; pragma synchronous = off', []);
  return { query: async (sql, params) => database.exec(sql, params)[0]?.values ?? [], close: () => database.close() };
}
