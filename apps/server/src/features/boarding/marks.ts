import { boardingRefusals, type markVoyage } from '@river-ferry/contract/boarding';
import { commonRefusals } from '@river-ferry/contract/refusal';
import { withQueuedMark } from '@river-ferry/domain/marks';
import type { ActionCall } from '../../infra/feature.ts';
import type { Tx } from '../../infra/scope.ts';
import { changeTrip } from '../bookings/index.ts';
import type { Trip } from '../trips/tables.ts';
import { tellCrews } from '../vessels/index.ts';
import { announceMark } from './announce.ts';
import { lockCrewedTrip } from './crew.ts';

export async function mark(tx: Tx, { caller, payload, actedAt }: ActionCall<typeof markVoyage>): Promise<Trip> {
  const before = await lockCrewedTrip(tx, caller.userId, payload.tripId);
  if (before.kind !== 'voyage') throw commonRefusals.not_found({ what: 'voyage' });
  if (before.status === 'cancelled') throw boardingRefusals.mark_on_cancelled_voyage();
  if (before.stops[payload.stop]?.dropped ?? true) throw boardingRefusals.stop_not_served();

  const changes = withQueuedMark(before, payload, actedAt, tx.now);
  if (!changes) return before;
  const trip = await changeTrip(tx, before, changes);
  await tellCrews(tx, [String(trip.vesselId)]);
  await announceMark(tx, trip, payload, actedAt);
  return trip;
}
