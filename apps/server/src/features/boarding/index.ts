import { getPassengerList, listCrewTrips, markVoyage, scanTicket, undoCheckIn } from '@river-ferry/contract/boarding';
import type { Feature } from '../../infra/feature.ts';
import { handleAction, handleRead } from '../../infra/handlers.ts';
import { isCrew } from './crew.ts';
import { readCrewTrips } from './crew-trips.ts';
import { mark } from './marks.ts';
import { readPassengerList } from './passenger-list.ts';
import { scan, undo } from './scan.ts';

export { announceMark } from './announce.ts';
export { setBoarded } from './check-in.ts';
export { crewedBy, requireCrew } from './crew.ts';

export const boardingFeature: Feature = {
  endpoints: [
    handleRead(listCrewTrips, async (scope, { caller }) => ({ items: await readCrewTrips(scope, caller.userId) })),
    handleRead(getPassengerList, (scope, { caller, params, query }) =>
      readPassengerList(scope, caller.userId, params.id, query.tally?.split('.').map(Number) ?? []),
    ),
  ],
  actions: [
    handleAction(scanTicket, scan),
    handleAction(undoCheckIn, undo),
    handleAction(markVoyage, async (tx, call) => ({ status: (await mark(tx, call)).status })),
  ],
  topics: [{ kind: 'trip_crew', mayFollow: (scope, caller, id) => isCrew(scope, caller.userId, id) }],
};
