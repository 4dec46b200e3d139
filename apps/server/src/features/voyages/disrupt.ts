import { bookingRefusals } from '@river-ferry/contract/bookings';
import {
  type AffectedTicket,
  type ChangePreview,
  disruptionRefusals,
  type VoyageChange,
} from '@river-ferry/contract/office/disruptions';
import { voyageRefusals } from '@river-ferry/contract/office/voyages';
import { topic } from '@river-ferry/contract/topics';
import { noticeAfter, type ScheduleChange, withScheduleChange } from '@river-ferry/domain/disruptions';
import { allowsFullReturn } from '@river-ferry/domain/returns';
import type { Instant } from '@river-ferry/domain/time';
import { canCarry, stopAt } from '@river-ferry/domain/trip';
import { enqueue } from '../../infra/jobs/queue.ts';
import { latinNameOf } from '../../infra/latin.ts';
import type { Scope, Tx } from '../../infra/scope.ts';
import {
  bookingDisruptedJob,
  changeTrip,
  impactsOf,
  type LiveBooking,
  legOf,
  lockPlaces,
  readLiveBookings,
} from '../bookings/index.ts';
import { sailedBy, stopView, type TripChanges } from '../trips/index.ts';
import type { Trip } from '../trips/tables.ts';
import { lockOwnVessel, readOwnVessel, tellCrews } from '../vessels/index.ts';
import { clashesOf } from './duties.ts';
import { labelOf, readOwnVoyage } from './rows.ts';
import { type Moves, moveClaims, planMoves } from './swap.ts';

const PROBLEMS = { ...voyageRefusals, ...disruptionRefusals };

function rescheduled(trip: Trip, change: ScheduleChange, now: Instant): TripChanges {
  const outcome = withScheduleChange(trip, change, now);
  if (typeof outcome === 'string') throw PROBLEMS[outcome]();
  return { status: outcome.status, stops: [...outcome.stops] };
}

type Reseat = Extract<VoyageChange, { kind: 'swap' | 'reseat' }>;

const isReseat = (change: VoyageChange): change is Reseat => change.kind === 'swap' || change.kind === 'reseat';

function nameView(fullName: string | null): Pick<AffectedTicket, 'fullName' | 'latinName'> {
  return { fullName, latinName: latinNameOf(fullName) };
}

function seatingAfter({ places, seats }: Moves, live: readonly LiveBooking[]): ChangePreview['seating'] {
  const names = new Map<unknown, string | null>(
    live.flatMap(({ tickets }) => tickets.map((it) => [it.id, it.fullName])),
  );
  const tickets = [...seats].flatMap(([{ state, ticketId, from, to }, placeId]) =>
    state === 'sold' && ticketId && placeId
      ? [{ ticketId, ...nameView(names.get(ticketId) ?? null), from, to, placeId }]
      : [],
  );
  return { placeIds: places.map(({ placeId }) => placeId), tickets };
}

export async function previewChange(
  scope: Scope,
  carrierId: string,
  id: string,
  change: VoyageChange,
): Promise<ChangePreview> {
  const before = await readOwnVoyage(scope, carrierId, id);
  const vessel = change.kind === 'swap' ? await readOwnVessel(scope, carrierId, change.vesselId) : null;
  const moves = isReseat(change) ? await planMoves(scope, before, vessel, change.places) : null;
  const after = {
    ...before,
    ...(isReseat(change) ? vessel && sailedBy(vessel) : rescheduled(before, change, scope.now)),
  };

  const live = await readLiveBookings(scope, id);
  const impacts = new Map(impactsOf(before, after, live).map((impact) => [impact.booking.id, impact]));
  const newPlaces = new Map(moves?.moved.map((claim) => [claim.ticketId, moves.seats.get(claim)]));
  const affected = live.flatMap(({ booking, tickets }) => {
    const impact = impacts.get(booking.id);
    const seatingNotes = moves?.notes.get(booking.id) ?? [];
    const isAffected = (id: string): boolean =>
      Boolean(impact || seatingNotes.length > 0 || newPlaces.has(id) || moves?.rebates.has(id));
    return tickets
      .filter(({ id, status }) => (status === 'valid' || status === 'used') && isAffected(id))
      .map(
        ({ id, fullName, placeId }): AffectedTicket => ({
          ...legOf(booking),
          ticketId: id,
          ...nameView(fullName),
          placeId,
          newPlaceId: newPlaces.get(id) ?? null,
          refund:
            impact?.refunds.find(({ ticket }) => ticket.id === id)?.amount ?? moves?.rebates.get(id)?.amount ?? null,
          seatingNotes,
          needsHand: moves?.putAlone.some(({ ticketId }) => ticketId === id) ?? false,
          mayReturnInFull: allowsFullReturn(stopAt(after.stops, booking.fromStop)),
          isReachable: booking.userId !== null,
        }),
      );
  });

  const unseated = new Set(moves?.ended.map(({ bookingId }) => bookingId));
  // A delay is a fact, so one that runs into the vessel's next voyage is shown and not refused.
  const [clash] = change.kind === 'delay' ? await clashesOf(scope, [after]) : [];
  return {
    stops: after.stops.map((_, index) => stopView(after.stops, index)),
    tickets: affected,
    seating: moves && seatingAfter(moves, live),
    holdsEnded: live.filter(
      ({ booking }) => booking.status === 'held' && (unseated.has(booking.id) || !canCarry(after, legOf(booking))),
    ).length,
    offSaleEnded: moves?.ended.flatMap(({ state, placeId }) => (state !== 'held' && placeId) || []) ?? [],
    clash: clash ? labelOf(clash.other) : null,
  };
}

export async function applyChange(
  tx: Tx,
  carrierId: string,
  id: string,
  change: VoyageChange,
  reason: string,
): Promise<Trip> {
  await readOwnVoyage(tx, carrierId, id);
  if (!isReseat(change)) {
    const { trip } = await lockPlaces(tx, id);
    await tellCrews(tx, [String(trip.vesselId)]);
    return changeTrip(
      tx,
      trip,
      { ...rescheduled(trip, change, tx.now), notice: noticeAfter(trip, change, reason) },
      reason,
    );
  }

  const vessel = change.kind === 'swap' ? await lockOwnVessel(tx, carrierId, change.vesselId) : null;
  const { trip } = await lockPlaces(tx, id);
  const moves = await planMoves(tx, trip, vessel, change.places);
  if (moves.putAlone.length > 0) throw bookingRefusals.child_without_adult();
  if (!vessel && moves.moved.length === 0) throw disruptionRefusals.nothing_changes();
  const isSameVessel = !vessel || vessel.id === trip.vesselId;
  const concerned = isSameVessel ? moves.moved : [...moves.seats.keys()];
  const told = [...new Set(concerned.flatMap(({ state, bookingId }) => (state === 'sold' && bookingId) || []))];
  await moveClaims(tx, trip, moves, told);
  // `changeTrip` tells of another vessel only.
  for (const bookingId of isSameVessel ? told : [])
    enqueue(tx, bookingDisruptedJob, {
      bookingId,
      cause: vessel ? 'vessel_changed' : 'place_changed',
      shiftMin: 0,
      reason,
    });
  if (!vessel) return changeTrip(tx, trip, {});
  tx.recheck(topic('trip_crew', id));
  await tellCrews(tx, [vessel.id, String(trip.vesselId)]);
  return changeTrip(tx, trip, { ...sailedBy(vessel), notice: noticeAfter(trip, { kind: 'swap' }, reason) }, reason);
}
