import { collectStock, handBackKeep, placesUsedBy, Stock, sellKeptPlaces } from '@river-ferry/contract/pier-sales';
import { sumOf } from '@river-ferry/domain/money';
import { withoutLeg } from '@river-ferry/domain/pier-sales';
import { SECOND } from '@river-ferry/domain/time';
import { defineValue, type FetchContext } from '../resource.ts';

/** The places that this phone may sell with no network, and its cash. It goes by the phone's id. */
export const stockResource = defineValue({
  name: 'stock',
  schema: Stock,
  fetch: ({ api, params }: FetchContext<Stock | null, string>) => api(collectStock, { body: { phoneId: params } }),
  refreshOn: ['stock', 'crew'],
  minInterval: 2 * SECOND,
  actions: [sellKeptPlaces, handBackKeep],
  overlay(saved, pending) {
    if (!saved) return null;
    let { trips, recalled, cash } = saved;
    for (const { action, payload } of pending) {
      if (action === 'keep.handBack') {
        recalled = recalled.filter((id) => id !== payload.keepId);
        continue;
      }
      const isCounted = payload.tickets.some(({ code }) => saved.recentSales.includes(code));
      if (payload.tender === 'cash' && !isCounted) cash += sumOf(payload.tickets, ({ fare }) => fare);
      trips = trips.map((trip) =>
        trip.tripId === payload.tripId
          ? { ...trip, places: withoutLeg(trip.places, placesUsedBy(payload), payload) }
          : trip,
      );
    }
    return { ...saved, trips, recalled, cash };
  },
});
