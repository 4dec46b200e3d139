import { commonRefusals } from '@river-ferry/contract/refusal';
import {
  getVoyage,
  listDestinations,
  listPlaces,
  listVoyageDays,
  type PlaceState,
  searchVoyages,
} from '@river-ferry/contract/trips';
import { type ClaimState, freePlaceCount, takenPlaces } from '@river-ferry/domain/places';
import type { Feature } from '../../infra/feature.ts';
import { handleRead } from '../../infra/handlers.ts';
import type { Scope } from '../../infra/scope.ts';
import type { Carrier } from '../carriers/tables.ts';
import { readSeating } from '../vessels/index.ts';
import { readClaims } from './claims.ts';
import { fareBetween } from './legs.ts';
import { findDestinations, findVoyageDays, findVoyagesOn } from './search.ts';
import { readTrip } from './store.ts';
import type { Trip } from './tables.ts';
import { legView, stopView } from './views.ts';

export { liveClaims, readClaims } from './claims.ts';
export { fareBetween, type PierPair } from './legs.ts';
export * from './store.ts';
export { readUse, type Use } from './use.ts';
export { legView, stopView } from './views.ts';

/** Why a place is off sale is the carrier's business. */
const SHOWN_AS: Record<ClaimState | 'free', PlaceState['state']> = {
  free: 'free',
  held: 'held',
  sold: 'sold',
  blocked: 'sold',
  kept: 'sold',
};

async function readVoyage(scope: Scope, id: string): Promise<{ trip: Trip; carrier: Carrier }> {
  const { trip, carrier } = await readTrip(scope, id);
  if (!carrier) throw commonRefusals.not_found({ what: 'voyage' });
  return { trip, carrier };
}

export const tripsFeature: Feature = {
  endpoints: [
    handleRead(searchVoyages, (scope, { query }) => findVoyagesOn(scope, query)),
    handleRead(listVoyageDays, async (scope, { query }) => ({ items: await findVoyageDays(scope, query) })),
    handleRead(listDestinations, async (scope, { query }) => ({ items: await findDestinations(scope, query.from) })),
    handleRead(getVoyage, async (scope, { params, query }) => {
      const { trip, carrier } = await readVoyage(scope, params.id);
      const fare = fareBetween(trip, query, scope.now);
      const via = trip.stops.map((_, index) => stopView(trip.stops, index)).slice(fare.from + 1, fare.to);
      const { layout } = await readSeating(scope, trip.layoutId);
      return {
        ...trip,
        ...legView(trip, fare),
        via: via.filter((stop) => !stop.dropped),
        carrier,
        fares: fare,
        layout,
      };
    }),
    handleRead(listPlaces, async (scope, { params, query }) => {
      const [{ trip }, claims] = await Promise.all([readVoyage(scope, params.id), readClaims(scope, params.id)]);
      const leg = fareBetween(trip, query, scope.now);
      const { places } = await readSeating(scope, trip.layoutId);
      const taken = takenPlaces(claims, leg);
      return {
        items: places.map((place) => ({ ...place, state: SHOWN_AS[taken.get(place.placeId) ?? 'free'] })),
        freePlaces: freePlaceCount({ placeCount: places.length, capacity: trip.capacity }, claims, leg),
      };
    }),
  ],
  // Its events say only that something changed, which any signed-in person may see on the seat map.
  topics: [{ kind: 'trip_places', mayFollow: async () => true }],
};
