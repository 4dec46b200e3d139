import type { Ticket } from '@river-ferry/contract/bookings';
import { SEXES } from '@river-ferry/contract/documents';
import { DOCUMENT_TYPES } from '@river-ferry/domain/documents';
import { FARE_TYPES, type FareType, type Party } from '@river-ferry/domain/fares';
import { z } from 'zod';

/** A document as far as it has been typed. */
const TypedDocument = z.object({
  type: z.enum(DOCUMENT_TYPES),
  number: z.string(),
  fullName: z.string(),
  birthDate: z.string(),
  sex: z.enum(SEXES).nullish(),
  citizenship: z.string().nullish(),
});
export type TypedDocument = z.infer<typeof TypedDocument>;

/** A saved document, or else one typed for this trip alone. */
const Person = z.object({ documentId: z.string().nullable(), typed: TypedDocument.nullable() });
export type Person = z.infer<typeof Person>;
export const NOBODY: Person = { documentId: null, typed: null };

const DraftTraveller = z.object({
  key: z.int(),
  fareType: z.enum(FARE_TYPES),
  /** Null leaves the choice to the server. */
  placeId: z.string().nullable(),
  person: Person,
  lapChild: Person.nullable(),
  phone: z.string().nullable(),
});
export type DraftTraveller = z.infer<typeof DraftTraveller>;

const Sailing = z.object({ voyageId: z.string(), from: z.string(), to: z.string(), fromStop: z.int() });
/** A voyage between two of its piers. */
export type Sailing = z.infer<typeof Sailing>;

/** All that a checkout has been told. It is saved on the phone, so a restart loses none of it. */
export const Draft = z.object({
  sailing: Sailing.nullable(),
  /** As it was searched for; the travellers may have been changed since. */
  party: z.record(z.enum(FARE_TYPES), z.int()).nullable(),
  travellers: z.array(DraftTraveller),
  /** For a change of date: the old tickets, one for each traveller in the same order. */
  exchange: z.object({ bookingId: z.string(), ticketIds: z.array(z.string()) }).nullable(),
  /** The last request for a hold, until it is refused. `bookingId` is null while it has no answer. */
  sent: z
    .object({
      content: z.string(),
      bookingId: z.string().nullable(),
    })
    .nullable(),
});
export type Draft = z.infer<typeof Draft>;
export const EMPTY_DRAFT: Draft = { sailing: null, party: null, travellers: [], exchange: null, sent: null };

export function withNewTraveller(travellers: readonly DraftTraveller[], fareType: FareType): DraftTraveller[] {
  const key = Math.max(0, ...travellers.map((traveller) => traveller.key)) + 1;
  return [...travellers, { key, fareType, placeId: null, person: NOBODY, lapChild: null, phone: null }];
}

export function withoutPlaces(travellers: readonly DraftTraveller[], placeIds?: readonly string[]): DraftTraveller[] {
  const isDropped = (placeId: string | null): boolean => !placeIds || placeIds.some((id) => id === placeId);
  return travellers.map((traveller) => (isDropped(traveller.placeId) ? { ...traveller, placeId: null } : traveller));
}

/** Keeps as many of the people already entered as the new party has room for. */
function fitTo(party: Party, travellers: readonly DraftTraveller[]): DraftTraveller[] {
  const ofType = (type: FareType): DraftTraveller[] => travellers.filter(({ fareType }) => fareType === type);
  const kept = FARE_TYPES.flatMap((type) => ofType(type).slice(0, party[type]));
  const wanted = FARE_TYPES.flatMap((type) => Array<FareType>(party[type]).fill(type).slice(ofType(type).length));
  return wanted
    .reduce(withNewTraveller, kept)
    .sort((a, b) => FARE_TYPES.indexOf(a.fareType) - FARE_TYPES.indexOf(b.fareType));
}

export function opened(draft: Draft, sailing: Sailing, party: Party): Draft {
  const isSameParty = FARE_TYPES.every((type) => draft.party?.[type] === party[type]);
  const isSameSailing = Sailing.keyof().options.every((field) => draft.sailing?.[field] === sailing[field]);
  const travellers = isSameParty ? draft.travellers : fitTo(party, draft.travellers);
  return { ...draft, sailing, party, travellers: isSameSailing ? travellers : withoutPlaces(travellers) };
}

/** The server copies the people from their tickets, so all that is left to choose is their places. */
export function openedForExchange(
  sailing: Sailing,
  bookingId: string,
  tickets: readonly Ticket[],
): Omit<Draft, 'sent'> {
  const travellers = tickets.map(({ fareType }) => fareType).reduce(withNewTraveller, [] as DraftTraveller[]);
  return { sailing, party: null, travellers, exchange: { bookingId, ticketIds: tickets.map(({ id }) => id) } };
}

/** After a purchase the saved people stay, ready for the way back. A document that wasn't to be saved is forgotten. */
export function afterPurchase({ travellers }: Draft): Draft {
  const kept = withoutPlaces(travellers).map(({ person, lapChild, ...traveller }) => ({
    ...traveller,
    person: { ...person, typed: null },
    lapChild: lapChild?.documentId ? { ...lapChild, typed: null } : null,
    phone: null,
  }));
  return { ...EMPTY_DRAFT, travellers: kept };
}
