import { CrewTripSummary, listCrewTrips, markVoyage } from '@river-ferry/contract/boarding';
import { SECOND } from '@river-ferry/domain/time';
import { compareText, defineList } from '../resource.ts';

/** By departure. */
export const crewTripsResource = defineList({
  name: 'crew-trips',
  schema: CrewTripSummary,
  key: (trip) => trip.id,
  compare: (a, b) => Date.parse(a.departAt) - Date.parse(b.departAt) || compareText(a.id, b.id),
  fetch: async ({ api }) => (await api(listCrewTrips)).items,
  refreshOn: ['crew', 'shared_ride'],
  minInterval: 30 * SECOND,
  actions: [markVoyage],
  overlay: (saved, marks) =>
    saved.map((trip) => {
      const last = marks.findLast(({ payload }) => payload.tripId === trip.id);
      if (!last || trip.status === 'arrived' || trip.status === 'cancelled') return trip;
      if (last.payload.stop === trip.to.index) return { ...trip, status: 'arrived' as const };
      const isAtStart = last.payload.mark === 'boarding' && trip.status !== 'departed';
      return { ...trip, status: isAtStart ? ('boarding' as const) : ('departed' as const) };
    }),
});
