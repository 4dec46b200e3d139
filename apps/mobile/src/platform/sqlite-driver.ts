import { openDatabaseAsync } from 'expo-sqlite';
import type { SqlDriver } from '../sync/ports.ts';

export type StoreObstacle = 'open_elsewhere' | 'insecure_context';

/** Opens the store. While something stands in the way it says what, and goes on waiting. */
export type OpenSqlite = (onBlocked: (obstacle: StoreObstacle) => void) => Promise<SqlDriver>;

export const STORE_FILE = 'river-ferry.db';

/** The asynchronous API is the one that works in a browser too. */
export async function openExpoSqlite(folder?: string): Promise<SqlDriver> {
  const database = await openDatabaseAsync(STORE_FILE, undefined, folder);
  return {
    async query(sql, params) {
      const statement = await database.prepareAsync(sql);
      try {
        const result = await statement.executeForRawResultAsync<Record<string, unknown>>(params);
        return await result.getAllAsync();
      } finally {
        await statement.finalizeAsync();
      }
    },
  };
}
