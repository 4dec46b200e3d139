import { deletePier, type PierInput, pierRefusals, savePier } from '@river-ferry/contract/office/piers';
import { commonRefusals } from '@river-ferry/contract/refusal';
import { foldName } from '@river-ferry/domain/look-alikes';
import type { Stop } from '@river-ferry/domain/trip';
import { and, type Column, eq, gt, inArray, type SQL, sql } from 'drizzle-orm';
import { lockRow } from '../../infra/database/lock-row.ts';
import type { Feature } from '../../infra/feature.ts';
import { handleWrite } from '../../infra/handlers.ts';
import { batchesOf } from '../../infra/pace.ts';
import type { Tx } from '../../infra/scope.ts';
import { offsetIn } from '../../infra/zones.ts';
import { auditAdmin } from '../audit/index.ts';
import { tellOwner } from '../bookings/index.ts';
import { bookings } from '../bookings/tables.ts';
import { lines } from '../lines/tables.ts';
import { landingAt } from '../piers/index.ts';
import { type PierRow, piers } from '../piers/tables.ts';
import { saveTrips } from '../trips/index.ts';
import { isUnfinished, trips } from '../trips/tables.ts';

const callsAt = (calls: Column, pierId: string): SQL => sql`strpos(${calls}::text, ${pierId}) > 0`;

/** Imports match piers by name. Feeds may bring namesakes, so only a name that is new to this pier must be free. */
function requireFreeNames(all: readonly PierRow[], before: PierRow | undefined, after: PierInput): void {
  const namesOf = ({ name, nameEn }: PierInput): string[] => [foldName(name), foldName(nameEn)];
  const fresh = namesOf(after).filter((name) => !before || !namesOf(before).includes(name));
  if (all.some((other) => namesOf(other).some((name) => fresh.includes(name)))) throw pierRefusals.pier_name_taken();
}

/** A zone that shows other times would silently move a sailing for everyone who has read the old ones. */
function movedTo(stop: Stop, pier: PierRow): Stop {
  if (stop.pierId !== pier.id) return stop;
  const showsOtherTimes =
    stop.timeZone !== pier.timeZone &&
    [stop.arriveAt, stop.departAt].some((at) => offsetIn(stop.timeZone, at) !== offsetIn(pier.timeZone, at));
  if (showsOtherTimes) throw pierRefusals.pier_zone_in_use();
  return { ...stop, ...landingAt(pier) };
}

/** Voyages that are over keep the pier as it was. */
async function rewriteVoyages(tx: Tx, pier: PierRow): Promise<number> {
  const toSail = await tx.db
    .select({ id: trips.id })
    .from(trips)
    .where(and(eq(trips.kind, 'voyage'), gt(trips.arriveAt, tx.now), isUnfinished, callsAt(trips.stops, pier.id)))
    .orderBy(trips.id)
    .for('no key update');
  for (const ids of batchesOf(toSail.map(({ id }) => id))) {
    const voyages = await tx.db.select().from(trips).where(inArray(trips.id, ids));
    const edits = voyages.map((before) => ({
      before,
      changes: { stops: before.stops.map((stop) => movedTo(stop, pier)) },
    }));
    await saveTrips(tx, edits);
    const booked = await tx.db
      .select({ id: bookings.id, userId: bookings.userId })
      .from(bookings)
      .where(and(inArray(bookings.tripId, ids), inArray(bookings.status, ['held', 'paid', 'partly_refunded'])));
    for (const booking of booked) tellOwner(tx, booking);
  }
  return toSail.length;
}

async function readPier({ db }: Tx, id: string): Promise<PierRow> {
  const [pier] = await db.select().from(piers).where(eq(piers.id, id));
  if (!pier) throw commonRefusals.not_found({ what: 'pier' });
  return pier;
}

export const pierAdminFeature: Feature = {
  endpoints: [
    handleWrite(
      savePier,
      async (tx, { caller, params: { id }, body }) => {
        const all = await tx.db.select().from(piers);
        const before = all.find((pier) => pier.id === id);
        requireFreeNames(all, before, body);
        const pier = { ...body, id };
        await tx.db.insert(piers).values(pier).onConflictDoUpdate({ target: piers.id, set: body });
        const voyagesChanged = before ? await rewriteVoyages(tx, pier) : 0;
        auditAdmin(tx, caller, 'pier.save', id, { ...body, changed: voyagesChanged });
        return { voyagesChanged };
      },
      { lock: (tx, { params }) => lockRow(tx, piers, params.id), version: (tx, { params }) => readPier(tx, params.id) },
    ),
    handleWrite(deletePier, async (tx, { caller, params: { id } }) => {
      const [pier] = await tx.db.select().from(piers).where(eq(piers.id, id)).for('update');
      if (!pier) throw commonRefusals.not_found({ what: 'pier' });
      const uses = await Promise.all([
        tx.db.select({ id: lines.id }).from(lines).where(callsAt(lines.calls, id)).limit(1),
        tx.db.select({ id: trips.id }).from(trips).where(callsAt(trips.stops, id)).limit(1),
      ]);
      if (uses.flat().length > 0) throw pierRefusals.pier_in_use();
      await tx.db.delete(piers).where(eq(piers.id, id));
      auditAdmin(tx, caller, 'pier.delete', id, { name: pier.name });
      return {};
    }),
  ],
};
