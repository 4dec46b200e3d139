import {
  type AffectedTicket,
  type ChangePreview,
  disruptionRefusals,
  type VoyageChange,
} from '@river-ferry/contract/office/disruptions';
import { voyageRefusals } from '@river-ferry/contract/office/voyages';
import { topic } from '@river-ferry/contract/topics';
import { type ScheduleChange, withScheduleChange } from '@river-ferry/domain/disruptions';
import { allowsFullReturn } from '@river-ferry/domain/returns';
import type { Instant } from '@river-ferry/domain/time';
import { canCarry, stopAt } from '@river-ferry/domain/trip';
import { enqueue } from '../../infra/jobs/queue.ts';
import type { Scope, Tx } from '../../infra/scope.ts';
import { bookingDisruptedJob, changeTrip, impactsOf, legOf, lockPlaces, readLiveBookings } from '../bookings/index.ts';
import { sailedBy, stopView, type TripChanges } from '../trips/index.ts';
import type { Trip } from '../trips/tables.ts';
import { lockOwnVessel, readOwnVessel, tellCrews } from '../vessels/index.ts';
import { clashesOf } from './duties.ts';
import { labelOf, readOwnVoyage } from './rows.ts';
import { moveClaims, planSwap } from './swap.ts';

const PROBLEMS = { ...voyageRefusals, ...disruptionRefusals };

function rescheduled(trip: Trip, change: ScheduleChange, now: Instant): TripChanges {
  const outcome = withScheduleChange(trip, change, now);
  if (typeof outcome === 'string') throw PROBLEMS[outcome]();
  return { status: outcome.status, stops: [...outcome.stops] };
}

export async function previewChange(
  scope: Scope,
  carrierId: string,
  id: string,
  change: VoyageChange,
): Promise<ChangePreview> {
  const before = await readOwnVoyage(scope, carrierId, id);
  const vessel = change.kind === 'swap' ? await readOwnVessel(scope, carrierId, change.vesselId) : null;
  const moves = vessel && (await planSwap(scope, before, vessel));
  const after = {
    ...before,
    ...(change.kind === 'swap' ? vessel && sailedBy(vessel) : rescheduled(before, change, scope.now)),
  };

  const live = await readLiveBookings(scope, id);
  const impacts = new Map(impactsOf(before, after, live).map((impact) => [impact.booking.id, impact]));
  const newPlaces = new Map(moves?.moved.map((claim) => [claim.ticketId, moves.seats.get(claim)]));
  const affected = live.flatMap(({ booking, tickets }) => {
    const impact = impacts.get(booking.id);
    return tickets
      .filter(({ id, status }) => (status === 'valid' || status === 'used') && (impact || newPlaces.has(id)))
      .map(
        ({ id, fullName, placeId }): AffectedTicket => ({
          ...legOf(booking),
          ticketId: id,
          fullName,
          placeId,
          newPlaceId: newPlaces.get(id) ?? null,
          refund:
            impact?.refunds.find(({ ticket }) => ticket.id === id)?.amount ?? moves?.rebates.get(id)?.amount ?? null,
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
  // An earlier change's reason would be mailed as this one's.
  const notice = reason || null;
  if (change.kind !== 'swap') {
    const { trip } = await lockPlaces(tx, id);
    await tellCrews(tx, [String(trip.vesselId)]);
    return changeTrip(tx, trip, { ...rescheduled(trip, change, tx.now), notice });
  }

  const vessel = await lockOwnVessel(tx, carrierId, change.vesselId);
  const { trip } = await lockPlaces(tx, id);
  const moves = await planSwap(tx, trip, vessel);
  await moveClaims(tx, trip, moves);
  if (vessel.id === trip.vesselId) {
    // `changeTrip` sees the same vessel and tells nobody.
    const moved = new Set(moves.moved.flatMap(({ state, bookingId }) => (state === 'sold' && bookingId) || []));
    for (const bookingId of moved)
      enqueue(tx, bookingDisruptedJob, { bookingId, cause: 'vessel_changed', shiftMin: 0 });
  }
  tx.recheck(topic('trip_crew', id));
  await tellCrews(tx, [vessel.id, String(trip.vesselId)]);
  return changeTrip(tx, trip, { ...sailedBy(vessel), notice });
}
