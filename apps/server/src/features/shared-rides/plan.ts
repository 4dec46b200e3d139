import { commonRefusals } from '@river-ferry/contract/refusal';
import { type RideChange, type RidePlan, type RideTerms, sharedRideRefusals } from '@river-ferry/contract/shared-rides';
import { shownRefusals } from '@river-ferry/contract/shown';
import { coordinatesText } from '@river-ferry/domain/geo';
import { numberedLayout } from '@river-ferry/domain/layout';
import { isPublishableTime, MAX_UPCOMING_RIDES, timedStops } from '@river-ferry/domain/shared-ride';
import { wallClock } from '@river-ferry/domain/time';
import { type Landing, stopAt } from '@river-ferry/domain/trip';
import { and, eq, gt, inArray, ne } from 'drizzle-orm';
import type { Tx } from '../../infra/scope.ts';
import { instantIn } from '../../infra/zones.ts';
import { changeTrip } from '../bookings/index.ts';
import { bookings } from '../bookings/tables.ts';
import { type CaptainRecord, lockCaptain, requireVerified } from '../captains/index.ts';
import { payments } from '../payments/tables.ts';
import { readSurroundings, type Surroundings } from '../piers/index.ts';
import { readServiceSettings } from '../service-settings/index.ts';
import { createTrips, type NewTrip, tellCaptain } from '../trips/index.ts';
import { type Trip, trips } from '../trips/tables.ts';
import { saveLayout } from '../vessels/index.ts';
import { isWaitingRide, lockOwnRide } from './store.ts';
import { sharedRides } from './tables.ts';

type Planned = Pick<Trip, 'vesselName' | 'capacity' | 'layoutId' | 'stops' | 'fares'>;

async function tripFor(
  tx: Tx,
  captain: CaptainRecord,
  { pierAt, zoneAt }: Surroundings,
  plan: RidePlan,
): Promise<Planned> {
  const { points, seats, seatPrice } = plan;
  const timeZone = zoneAt(stopAt(points, 0));
  const { date, time } = wallClock(plan.departAt);
  const departAt = plan.isLocalTime ? instantIn(timeZone, date, time) : Date.parse(plan.departAt);
  requireVerified(captain);
  if (seats > captain.capacity) throw sharedRideRefusals.seats_over_capacity({ capacity: captain.capacity });
  if (!isPublishableTime(departAt, tx.now)) throw sharedRideRefusals.departure_out_of_range();

  const landings = points.map(({ lat, lon, name: typed }): Landing => {
    const pier = pierAt({ lat, lon });
    const own = typed || coordinatesText({ lat, lon });
    const isPiersName = pier && (!typed || typed === pier.name || typed === pier.nameEn);
    const { name, nameEn } = isPiersName ? pier : { name: own, nameEn: own };
    return { pierId: pier?.id ?? null, name, nameEn, lat, lon, timeZone };
  });
  return {
    vesselName: captain.boatName,
    capacity: seats,
    layoutId: await saveLayout(tx, numberedLayout(seats)),
    stops: timedStops(landings, departAt),
    fares: [{ from: 0, to: points.length - 1, adult: seatPrice, child: seatPrice, concession: seatPrice }],
  };
}

function boxAround({ points }: RidePlan): Record<'south' | 'north' | 'west' | 'east', number> {
  const [lats, lons] = [points.map(({ lat }) => lat), points.map(({ lon }) => lon)];
  return { south: Math.min(...lats), north: Math.max(...lats), west: Math.min(...lons), east: Math.max(...lons) };
}

export async function publish(tx: Tx, captainId: string, plans: readonly RidePlan[]): Promise<void> {
  const captain = await lockCaptain(tx, captainId);
  const surroundings = await readSurroundings(tx);
  const { sharedRideReturnRule: returnRule, commissionPct } = await readServiceSettings(tx);
  const drafts: NewTrip[] = [];
  for (const plan of plans) {
    const planned = await tripFor(tx, captain, surroundings, plan);
    drafts.push({ ...planned, id: plan.id, kind: 'shared', captainId, returnRule });
  }
  const ids = plans.map(({ id }) => id);
  if ((await tx.db.$count(trips, inArray(trips.id, ids))) > 0) throw commonRefusals.id_taken();
  const isUpcoming = and(eq(trips.captainId, captainId), isWaitingRide, gt(trips.departAt, tx.now));
  if ((await tx.db.$count(trips, isUpcoming)) + plans.length > MAX_UPCOMING_RIDES)
    throw sharedRideRefusals.too_many_rides();

  await createTrips(tx, drafts);
  await tx.db.insert(sharedRides).values(plans.map((plan) => ({ tripId: plan.id, commissionPct, ...boxAround(plan) })));
  for (const id of ids) tellCaptain(tx, { id, captainId });
}

/** What a passenger agrees to in taking a seat. */
function termsOf({ stops, fares }: Planned): string {
  return JSON.stringify([stops.map(({ lat, lon, name, departAt }) => [lat, lon, name, departAt]), fares[0]?.adult]);
}

/** A returned ticket still shows the terms that it was sold on, and a pending payment may yet win its seat back. */
async function hasMoneyOnRecord(tx: Tx, tripId: string): Promise<boolean> {
  const [found] = await tx.db
    .select({ id: payments.id })
    .from(bookings)
    .innerJoin(payments, eq(payments.subjectId, bookings.id))
    .where(and(eq(bookings.tripId, tripId), ne(payments.status, 'cancelled')))
    .limit(1);
  return found !== undefined;
}

/** A phone shows its own unsent edit as typed: with a guessed offset, and without the piers' names. */
function standsAs({ stops, fares, capacity, departAt }: Trip, seen: RideTerms): boolean {
  const { date, time } = wallClock(seen.departAt);
  const readings = [Date.parse(seen.departAt), instantIn(stopAt(stops, 0).timeZone, date, time)];
  const isSameRoute =
    seen.points.length === stops.length &&
    seen.points.every(({ lat, lon, name }, index) => {
      const stop = stopAt(stops, index);
      const isSameName = !name || [stop.name, stop.nameEn, coordinatesText(stop)].includes(name);
      return lat === stop.lat && lon === stop.lon && isSameName;
    });
  return isSameRoute && readings.includes(departAt) && seen.seats === capacity && seen.seatPrice === fares[0]?.adult;
}

export async function replan(tx: Tx, captainId: string, plan: RideChange): Promise<void> {
  const { trip, status, heldSeats, paidSeats } = await lockOwnRide(tx, captainId, plan.id);
  if (status !== 'open' && status !== 'full') throw sharedRideRefusals.ride_out_of_order({ status });
  if (plan.seen && !plan.seen.some((terms) => standsAs(trip, terms))) throw shownRefusals.record_changed();
  const planned = await tripFor(tx, await lockCaptain(tx, captainId), await readSurroundings(tx), plan);
  if (termsOf(planned) !== termsOf(trip) || planned.capacity < trip.capacity) {
    if (heldSeats + paidSeats > 0 || (await hasMoneyOnRecord(tx, trip.id)))
      throw sharedRideRefusals.ride_has_bookings();
    // Holds that ended unpaid name their last stop by position, and it must still exist.
    await tx.db
      .update(bookings)
      .set({ toStop: planned.stops.length - 1, points: null })
      .where(eq(bookings.tripId, trip.id));
  }
  await changeTrip(tx, trip, planned);
  await tx.db.update(sharedRides).set(boxAround(plan)).where(eq(sharedRides.tripId, trip.id));
}
