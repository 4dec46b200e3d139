import { boardingRefusals, type markVoyage } from '@river-ferry/contract/boarding';
import { commonRefusals } from '@river-ferry/contract/refusal';
import { withMark } from '@river-ferry/domain/marks';
import { MINUTE } from '@river-ferry/domain/time';
import type { ActionCall } from '../../infra/feature.ts';
import type { Tx } from '../../infra/scope.ts';
import { changeTrip } from '../bookings/index.ts';
import type { Trip } from '../trips/tables.ts';
import { tellCrews } from '../vessels/index.ts';
import { announceMark } from './announce.ts';
import { lockCrewedTrip } from './crew.ts';

/** A mark that waited longer than this for a signal would call people to a vessel that has gone. */
const NEWS_FOR = 15 * MINUTE;

export async function mark(tx: Tx, { caller, payload, actedAt }: ActionCall<typeof markVoyage>): Promise<Trip> {
  const before = await lockCrewedTrip(tx, caller.userId, payload.tripId);
  if (before.kind !== 'voyage') throw commonRefusals.not_found({ what: 'voyage' });
  if (before.status === 'cancelled') throw boardingRefusals.mark_on_cancelled_voyage();
  if (before.stops[payload.stop]?.dropped ?? true) throw boardingRefusals.stop_not_served();

  const changes = withMark(before, payload, tx.now);
  if (!changes) return before;
  const trip = await changeTrip(tx, before, changes);
  await tellCrews(tx, [String(trip.vesselId)]);
  if (tx.now - actedAt < NEWS_FOR) await announceMark(tx, trip, payload);
  return trip;
}
