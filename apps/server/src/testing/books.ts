import { sumOf } from '@river-ferry/domain/money';
import { eq } from 'drizzle-orm';
import { changeTrip } from '../features/bookings/index.ts';
import { ledger } from '../features/payments/tables.ts';
import { lockTrip, type TripChanges } from '../features/trips/index.ts';
import type { Trip } from '../features/trips/tables.ts';
import { bankRefunds } from '../providers/payments/tables.ts';
import type { World } from './open-world.ts';

/** What the ledger's online rows and the bank each say that we hold. */
export async function balances(world: World): Promise<{ ledger: number; bank: number }> {
  const taken = (await world.bank.recent(100_000)).filter(({ status }) => status === 'succeeded');
  return world.app.read(async ({ db }) => {
    const total = (rows: { amount: number }[]): number => sumOf(rows, ({ amount }) => amount);
    return {
      ledger: total(await db.select().from(ledger).where(eq(ledger.tender, 'online'))),
      bank: total(taken) - total(await db.select().from(bankRefunds)),
    };
  });
}

/** Changes a trip as the back office or the crew would, without going through them. */
export function alterTrip(world: World, { id }: { id: string }, changes: (trip: Trip) => TripChanges): Promise<Trip> {
  return world.app.transaction(async (tx) => {
    const { trip } = await lockTrip(tx, id);
    return changeTrip(tx, trip, changes(trip));
  });
}

/** Every row of every table but the demo's own mailbox. */
export function everythingIn(world: World): Promise<string> {
  return world.app.database.withConnection(async ({ run }) => {
    const select = async (query: string) => ((await run(query)) as { rows: Record<string, unknown>[] }).rows;
    const tables = await select(
      "select tablename from pg_tables where schemaname = 'public' and tablename <> 'local_mail'",
    );
    const rows = [];
    for (const { tablename } of tables) rows.push(await select(`select * from "${tablename}"`));
    return JSON.stringify(rows);
  });
}
