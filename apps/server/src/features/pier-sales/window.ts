import type { Departure, getWindow, listDepartures, Sale, sellAtWindow } from '@river-ferry/contract/office/window';
import { commonRefusals } from '@river-ferry/contract/refusal';
import type { ReplyOf } from '@river-ferry/contract/route';
import { directLegs, isOnSale } from '@river-ferry/domain/trip';
import { and, count, desc, eq, gt, gte, type SQL } from 'drizzle-orm';
import type { Call } from '../../infra/feature.ts';
import type { Scope, Tx } from '../../infra/scope.ts';
import { audit } from '../audit/index.ts';
import { lockPlaces, reserve } from '../bookings/index.ts';
import { carriers } from '../carriers/tables.ts';
import { piers } from '../piers/tables.ts';
import { fareBetween, legView, liveClaims, stopView } from '../trips/index.ts';
import { departures, trips } from '../trips/tables.ts';
import { offersOn, ridersOf, takeMoney } from './sale.ts';
import { atWindow, saleView } from './sale-view.ts';

const DEPARTURES_PER_PAGE = 8;

function stillToLeave({ now }: Scope, carrierId: string): SQL | undefined {
  return and(eq(trips.carrierId, carrierId), gt(departures.leavesAt, now));
}

export async function readWindow(scope: Scope, carrierId: string): Promise<ReplyOf<typeof getWindow>> {
  const [carrier] = await scope.db.select().from(carriers).where(eq(carriers.id, carrierId));
  if (!carrier) throw commonRefusals.not_found({ what: 'carrier' });
  const served = await scope.db
    .select({ id: piers.id, name: piers.name, nameEn: piers.nameEn })
    .from(departures)
    .innerJoin(trips, eq(trips.id, departures.tripId))
    .innerJoin(piers, eq(piers.id, departures.pierId))
    .where(stillToLeave(scope, carrierId))
    .groupBy(piers.id)
    .orderBy(desc(count()), piers.name);
  return { carrier, piers: served };
}

export async function readDepartures(
  scope: Scope,
  { caller, query: { pierId, date, cursor = 0 } }: Call<typeof listDepartures>,
): Promise<ReplyOf<typeof listDepartures>> {
  const isWanted = and(eq(departures.pierId, pierId), date ? gte(departures.date, date) : undefined);
  const rows = await scope.db
    .select({ trip: trips, fromStop: departures.fromStop, claims: liveClaims(scope.now) })
    .from(departures)
    .innerJoin(trips, eq(trips.id, departures.tripId))
    .where(and(stillToLeave(scope, caller.staff.carrierId), isWanted))
    .orderBy(departures.leavesAt, departures.tripId)
    .offset(cursor)
    .limit(DEPARTURES_PER_PAGE + 1);

  const items: Departure[] = [];
  for (const { trip, fromStop, claims } of rows.slice(0, DEPARTURES_PER_PAGE)) {
    const fares = directLegs(trip.stops, trip.fares).filter(
      (fare) => fare.from === fromStop && isOnSale(trip, fare, scope.now),
    );
    const destinations = (await offersOn(scope, trip, claims, fares)).map((offer) => {
      const { pierId, name, nameEn, arriveAt } = legView(trip, offer).to;
      return { ...offer, pierId: String(pierId), name, nameEn, arriveAt };
    });
    const { departAt, delayMin } = stopView(trip.stops, fromStop);
    items.push({ voyageId: trip.id, fromStop, vesselName: trip.vesselName, departAt, delayMin, destinations });
  }
  return { items, nextCursor: rows.length > items.length ? String(cursor + items.length) : null };
}

export async function sell(tx: Tx, { caller, body }: Call<typeof sellAtWindow>): Promise<Sale> {
  const locked = await lockPlaces(tx, body.voyageId);
  if (locked.trip.carrierId !== caller.staff.carrierId) throw commonRefusals.not_found({ what: 'trip' });
  const fare = fareBetween(locked.trip, body, tx.now);
  const riders = await ridersOf(tx, caller.userId, locked.carrier, body);
  const { tender, hasAdultElsewhere } = body;
  const held = await reserve(tx, locked, { userId: null, tender, fare, riders, hasAdultElsewhere });
  const sold = await takeMoney(tx, atWindow(caller), held, body);
  audit(tx, caller, 'sale.create', sold.booking.id, { total: sold.booking.total, tender: body.tender });
  return saleView(tx, caller, sold, caller.userId);
}
