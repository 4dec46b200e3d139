import { eq } from 'drizzle-orm';
import type { Db } from './database/database.ts';
import { type Settings, StartError } from './settings.ts';
import { serverFacts } from './tables.ts';

/** Pretend money and real money never share a database. */
export async function claimMode(db: Db, mode: Settings['mode']): Promise<void> {
  await db.insert(serverFacts).values({ name: 'mode', value: mode }).onConflictDoNothing();
  const [fact] = await db.select().from(serverFacts).where(eq(serverFacts.name, 'mode'));
  if (fact?.value !== mode) {
    throw new StartError(`This database belongs to "river-ferry ${fact?.value}", so "${mode}" needs another.`);
  }
}
