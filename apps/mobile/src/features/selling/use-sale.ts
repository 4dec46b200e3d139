import type { CrewTrip } from '@river-ferry/contract/boarding';
import { listOffersAboard, sellFreePlaces, sellKeptPlaces, type TripStock } from '@river-ferry/contract/pier-sales';
import { topic } from '@river-ferry/contract/topics';
import { FARE_TYPES, type Party, partyPrice, partySize } from '@river-ferry/domain/fares';
import { type Kopecks, sumOf } from '@river-ferry/domain/money';
import { isSoldAboard, keptFor, seatInKept } from '@river-ferry/domain/pier-sales';
import type { SeatingNote } from '@river-ferry/domain/seating/harm';
import { newTicketCode } from '@river-ferry/domain/ticket-code';
import { useQuery } from '@tanstack/react-query';
import { getRandomValues } from 'expo-crypto';
import { useAccount, useIsOnline, useTopic } from '../../data/index.ts';
import { keptSale, type SaleWish } from '../../sync/selling.ts';
import { useTexts } from './texts.ts';

export interface Ride {
  to: number;
  keptCount: number;
  /** Null with no network. */
  freeCount: number | null;
  /** Kept places go first, since selling them never waits for the server. Null when the party fits neither. */
  source: 'kept' | 'free' | null;
  total: Kopecks;
  /** Of kept places. Those of free ones come with the server's answer. */
  seatingNotes: SeatingNote[];
}

export interface Sold {
  total: Kopecks;
  tickets: { code: string; placeId: string | null }[];
}

interface Rides {
  rides: Ride[];
  needsDocuments: boolean;
  isLoading: boolean;
  error: unknown;
  refresh(): unknown;
}

export function useRides(
  trip: CrewTrip,
  kept: TripStock | undefined,
  from: number,
  party: Party & { lap: number },
): Rides {
  const { api } = useAccount();
  const isOnline = useIsOnline();
  const offers = useQuery({
    queryKey: ['offers-aboard', trip.id, from],
    queryFn: () => api(listOffersAboard, { params: { id: trip.id }, query: { from } }),
    enabled: isOnline,
  });
  const refresh = (): unknown => offers.refetch();
  useTopic(topic('trip_places', trip.id), { onEvent: refresh, onGap: refresh });

  const size = partySize(party);
  const fareTypes = FARE_TYPES.flatMap((type) => Array.from({ length: party[type] }, () => type));
  const rides = trip.stops.flatMap(({ index: to }): Ride[] => {
    const keptFare = kept?.fares.find((fare) => fare.from === from && fare.to === to);
    const offer = isOnline ? offers.data?.items.find((each) => each.to === to) : undefined;
    const places = keptFare ? keptFor(kept?.places ?? [], keptFare) : [];
    const fitsKept = places.length >= size + party.lap;
    const prices = fitsKept ? keptFare : (offer ?? keptFare);
    if (!prices || !isSoldAboard(trip, { from, to })) return [];
    const seating = fitsKept ? seatInKept(places, fareTypes) : null;
    const supplements = seating?.places.map(({ supplement }) => supplement) ?? offer?.supplements ?? [];
    return [
      {
        to,
        keptCount: places.length,
        freeCount: offer?.freePlaces ?? null,
        source: fitsKept ? 'kept' : (offer?.freePlaces ?? 0) >= size ? 'free' : null,
        total: partyPrice(prices, party) + sumOf(supplements.slice(0, size), Number),
        seatingNotes: seating?.notes ?? [],
      },
    ];
  });
  const needsDocuments = kept?.needsDocuments ?? offers.data?.needsDocuments ?? false;
  return { rides, needsDocuments, isLoading: offers.isLoading, error: offers.error, refresh };
}

function newCode(): string {
  return newTicketCode((below) => (getRandomValues(new Uint32Array(1))[0] ?? 0) % below);
}

export function useSell(
  trip: CrewTrip,
  kept: TripStock | undefined,
): (wish: SaleWish, terms: Pick<Ride, 'total' | 'seatingNotes'>) => Promise<Sold> {
  const t = useTexts();
  const { commands, outbox } = useAccount();
  return async (wish, { total, seatingNotes }) => {
    const sale = kept ? keptSale(kept, wish, newCode) : null;
    if (sale) {
      await outbox.enqueue(sellKeptPlaces, sale);
      return { total: sumOf(sale.tickets, ({ fare }) => fare), tickets: sale.tickets };
    }
    const body = { ...wish, travellers: [...wish.travellers], total, seatingNotes };
    const reminder = {
      what: t('saleFor', { total }),
      done: t(`wentThrough_${wish.tender}`, { total }),
      toldAt: `/trip/${trip.id}/sell`,
    };
    return commands.send(sellFreePlaces, { params: { id: trip.id }, body }, reminder);
  };
}
