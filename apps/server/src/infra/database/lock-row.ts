import { eq } from 'drizzle-orm';
import type { PgColumn, PgTable } from 'drizzle-orm/pg-core';
import type { Tx } from '../scope.ts';

/** Makes those who change a row take turns. Rows that only refer to it are not held up, and a missing row is no error. */
export async function lockRow({ db }: Tx, table: PgTable & { id: PgColumn }, id: string): Promise<void> {
  await db.select({ id: table.id }).from(table).where(eq(table.id, id)).for('no key update');
}
