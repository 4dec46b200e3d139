import { type LegOffer, type PierPerson, type SaleRequest, saleRefusals } from '@river-ferry/contract/pier-sales';
import { commonRefusals } from '@river-ferry/contract/refusal';
import { MAX_TRAVELLERS } from '@river-ferry/domain/booking';
import type { Fare } from '@river-ferry/domain/fares';
import { type Claims, freePlaceCount, takenPlaces } from '@river-ferry/domain/places';
import type { Scope, Tx } from '../../infra/scope.ts';
import {
  type BookingRecord,
  issueTickets,
  type Person,
  personNamed,
  personWith,
  type Rider,
  requireSeatingTold,
} from '../bookings/index.ts';
import type { Carrier } from '../carriers/tables.ts';
import { readDocuments } from '../documents/index.ts';
import type { Trip } from '../trips/tables.ts';
import { readSeating } from '../vessels/index.ts';
import { enterInShift, type Seller } from './shifts.ts';

export function personOf(scope: Scope, { document, fullName }: PierPerson): Person {
  return document ? personWith(scope, null, document) : personNamed(fullName ?? null);
}

/** A carrier that must file sex and citizenship needs a document from everybody; any other needs nothing. */
export function needsDocuments(carrier: Carrier | null): boolean {
  return carrier?.needsSexAndCitizenship ?? false;
}

export async function ridersOf(
  scope: Scope,
  userId: string,
  carrier: Carrier | null,
  { travellers }: SaleRequest,
): Promise<Rider[]> {
  const saved = travellers.some(({ documentId }) => documentId) ? await readDocuments(scope, userId) : [];
  const riders = travellers.map(({ fareType, placeId, lapChild, documentId, fullName, document: given }): Rider => {
    const document = given ?? saved.find(({ id }) => id === documentId);
    if (documentId && !document) throw commonRefusals.not_found({ what: 'document' });
    return {
      fareType,
      placeId,
      person: personOf(scope, { fullName, document }),
      lapChild: lapChild && personOf(scope, lapChild),
    };
  });
  const lacksDocument = riders.some(({ person, lapChild }) =>
    [person, lapChild].some((each) => each?.documentType === null),
  );
  if (lacksDocument && needsDocuments(carrier)) throw saleRefusals.documents_required();
  return riders;
}

/** Turns a hold into tickets against money in hand, but only at the price and the seating that the seller told of. */
export async function takeMoney(
  tx: Tx,
  seller: Seller,
  held: BookingRecord,
  told: Pick<SaleRequest, 'total' | 'seatingNotes'> = {},
): Promise<BookingRecord> {
  const { total } = held.booking;
  requireSeatingTold(held, told.seatingNotes);
  if (told.total !== undefined && told.total !== total) throw saleRefusals.price_changed({ total });
  await enterInShift(tx, seller, held, { amount: total });
  return issueTickets(tx, held, null);
}

export async function offersOn(
  scope: Scope,
  trip: Trip,
  claims: readonly Claims[],
  fares: readonly Fare[],
): Promise<LegOffer[]> {
  const { places } = await readSeating(scope, trip.layoutId);
  return fares
    .map((fare) => {
      const { from, to, adult, child, concession } = fare;
      const taken = takenPlaces(claims, fare);
      const supplements = places
        .filter(({ placeId }) => !taken.has(placeId))
        .map(({ supplement }) => supplement)
        .sort((a, b) => a - b)
        .slice(0, MAX_TRAVELLERS);
      const freePlaces = freePlaceCount({ placeCount: places.length, capacity: trip.capacity }, claims, fare);
      return { from, to, adult, child, concession, freePlaces, supplements };
    })
    .sort((a, b) => a.to - b.to);
}
