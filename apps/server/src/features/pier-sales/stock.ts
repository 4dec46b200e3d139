import type { Stock, TripStock } from '@river-ferry/contract/pier-sales';
import { sumOf } from '@river-ferry/domain/money';
import { DAY } from '@river-ferry/domain/time';
import { directLegs } from '@river-ferry/domain/trip';
import { and, desc, eq, gt, inArray, isNotNull, isNull, lt, or } from 'drizzle-orm';
import type { Scope, Tx } from '../../infra/scope.ts';
import { crewedBy } from '../boarding/index.ts';
import { tickets } from '../bookings/tables.ts';
import { carriers } from '../carriers/tables.ts';
import { ledger } from '../payments/tables.ts';
import { readTrip } from '../trips/index.ts';
import { isUnfinished, placeClaims, trips } from '../trips/tables.ts';
import { readSeating } from '../vessels/index.ts';
import { copyOf } from './gone-voyage.ts';
import { unsoldOf } from './keeps.ts';
import { needsDocuments } from './sale.ts';
import { openShiftOf, readShifts } from './shifts.ts';
import { type KeepRow, keeps } from './tables.ts';

/** Later voyages' places stay with the office, which can then take them back without asking. */
const COLLECTED_AHEAD = 3 * DAY;
const MOST_KEEPS = 150;
const MOST_RECENT_SALES = 200;

async function readTripStocks(scope: Scope, own: readonly KeepRow[]): Promise<TripStock[]> {
  const tripIds = own.map(({ tripId }) => tripId);
  const unsold = await scope.db.select().from(placeClaims).where(unsoldOf(own));
  const voyages = await scope.db
    .select({ trip: trips, carrier: carriers })
    .from(trips)
    .innerJoin(carriers, eq(carriers.id, trips.carrierId))
    .where(inArray(trips.id, tripIds))
    .orderBy(trips.id);

  const stocks: TripStock[] = [];
  for (const { trip, carrier } of voyages) {
    const claims = unsold.filter(({ tripId }) => tripId === trip.id);
    const places = (await readSeating(scope, trip.layoutId)).places.flatMap(
      ({ placeId, supplement, order, row, column, group }) =>
        claims
          .filter((claim) => claim.placeId === placeId)
          .map(({ fromStop, toStop }) => ({
            placeId,
            supplement,
            spot: { order, row, column, group },
            from: fromStop,
            to: toStop,
          })),
    );
    stocks.push({
      tripId: trip.id,
      needsDocuments: needsDocuments(carrier),
      fares: directLegs(trip.stops, trip.fares),
      places,
    });
  }
  return stocks;
}

async function readTakings(scope: Scope, userId: string): Promise<Pick<Stock, 'cash' | 'recentSales'>> {
  const open = await readShifts(scope, openShiftOf({ userId, kind: 'aboard' }));
  const recent = await scope.db
    .select({ code: tickets.code })
    .from(ledger)
    .innerJoin(tickets, and(eq(tickets.bookingId, ledger.subjectId), eq(tickets.position, 0)))
    .where(and(eq(ledger.takenBy, userId), isNull(ledger.refundId), gt(ledger.at, scope.now - DAY)))
    .orderBy(desc(ledger.at))
    .limit(MOST_RECENT_SALES);
  return { cash: sumOf(open, ({ cash }) => cash.net), recentSales: recent.map(({ code }) => code) };
}

/** Two phones of one person must not sell the same place, so a keep goes to the first that collects it. */
export async function collect(tx: Tx, userId: string, phoneId: string): Promise<Stock> {
  const isOwn = eq(keeps.userId, userId);
  const coming = await tx.db
    .select({ id: keeps.id })
    .from(keeps)
    .innerJoin(trips, eq(trips.id, keeps.tripId))
    .where(
      and(
        isOwn,
        eq(keeps.state, 'kept'),
        crewedBy(tx, userId),
        isUnfinished,
        gt(trips.arriveAt, tx.now - DAY),
        or(lt(trips.departAt, tx.now + COLLECTED_AHEAD), isNotNull(keeps.phoneId)),
      ),
    )
    .orderBy(lt(trips.arriveAt, tx.now), trips.departAt)
    .limit(MOST_KEEPS);
  const ids = coming.map(({ id }) => id);
  const isComing = and(inArray(keeps.id, ids), eq(keeps.state, 'kept'));
  const taken = await tx.db
    .update(keeps)
    .set({ phoneId })
    .where(and(isComing, isNull(keeps.phoneId)))
    .returning({ id: keeps.id, tripId: keeps.tripId });
  // Its stops may have been edited since the places were kept, and the phone will count them as they are now.
  for (const { id, tripId } of taken) {
    const { trip } = await readTrip(tx, tripId);
    await tx.db
      .update(keeps)
      .set({ voyage: copyOf(trip) })
      .where(eq(keeps.id, id));
  }

  const isRecalled = and(isOwn, eq(keeps.state, 'recalled'), eq(keeps.phoneId, phoneId));
  const rows = await tx.db.select().from(keeps).where(or(isComing, isRecalled)).orderBy(keeps.id);
  const kept = rows.filter(({ state }) => state === 'kept');
  return {
    trips: await readTripStocks(
      tx,
      kept.filter((keep) => keep.phoneId === phoneId),
    ),
    onAnotherPhone: kept.filter((keep) => keep.phoneId !== phoneId).map(({ tripId }) => tripId),
    recalled: rows.filter(({ state }) => state === 'recalled').map(({ id }) => id),
    ...(await readTakings(tx, userId)),
  };
}
