/** Selling aboard, and what it shares with the window. Events: `changed('stock')` on the crew member's `user` topic. */
import { MAX_TRAVELLERS } from '@river-ferry/domain/booking';
import { FARE_TYPES } from '@river-ferry/domain/fares';
import { MAX_PRICE } from '@river-ferry/domain/money';
import { PIER_TENDERS } from '@river-ferry/domain/pier-sales';
import { normalizeTicketCode } from '@river-ferry/domain/ticket-code';
import { z } from 'zod';
import { Booking, SeatingNotes } from './bookings.ts';
import { DocumentDetails, RecordedDocument, TravellerName } from './documents.ts';
import { ById, Command, Done, Id, line, Money, queryInt } from './fields.ts';
import { isRefusal, refusals } from './refusal.ts';
import { action, route } from './route.ts';
import { MAX_STOPS, Prices, StopIndex } from './trips.ts';

export const PierTender = z.enum(PIER_TENDERS);

/** At the pier a traveller may give a document, only a name, or nothing, unless the carrier requires more. */
export const PierPerson = z.object({ fullName: TravellerName.optional(), document: DocumentDetails.optional() });
export type PierPerson = z.infer<typeof PierPerson>;

export const PierTraveller = PierPerson.extend({
  fareType: z.enum(FARE_TYPES),
  placeId: line(16).nullish(),
  documentId: Id.optional().describe("One of the seller's own saved documents"),
  lapChild: PierPerson.optional(),
}).refine(({ lapChild, fareType }) => !(lapChild && fareType === 'child'), "A child can't bring a lap child");
export type PierTraveller = z.infer<typeof PierTraveller>;

export const SaleRequest = Command.extend({
  travellers: z.array(PierTraveller).min(1).max(MAX_TRAVELLERS),
  tender: PierTender,
  hasAdultElsewhere: z.boolean().optional().describe("The seller has seen the ticket of a young child's adult"),
  total: Money.optional().describe('The price that the seller named. The sale is refused at any other'),
  seatingNotes: SeatingNotes.optional().describe(
    'What the seller knows of the places. The sale is refused at any more',
  ),
});
export type SaleRequest = z.infer<typeof SaleRequest>;

const Leg = z.object({ from: StopIndex, to: StopIndex });
const PricedLeg = Leg.extend(Prices.shape);

export const LegOffer = PricedLeg.extend({
  freePlaces: z.int(),
  supplements: z.array(Money).describe('Of the cheapest free places, in order, for the largest party'),
});
export type LegOffer = z.infer<typeof LegOffer>;

const Spot = z.object({ order: z.int(), row: z.int(), column: z.int(), group: z.int() });

export const TripStock = z.object({
  tripId: Id,
  needsDocuments: z.boolean(),
  fares: z.array(PricedLeg),
  places: z.array(Leg.extend({ placeId: z.string(), supplement: Money, spot: Spot.optional() })),
});
export type TripStock = z.infer<typeof TripStock>;

export const Stock = z.object({
  trips: z.array(TripStock),
  onAnotherPhone: z.array(Id).describe("Trips whose kept places another of the caller's phones has taken"),
  recalled: z.array(Id).describe('Keeps that the phone must hand back'),
  cash: Money.describe('Taken aboard and not yet handed in'),
  recentSales: z.array(z.string()).describe("The first ticket's code of each, so that a phone counts none twice"),
});
export type Stock = z.infer<typeof Stock>;

export const saleRefusals = refusals({
  price_changed: {
    status: 409,
    message: 'The price is now {total} kopecks. Confirm the new amount.',
    facts: z.object({ total: Money }),
  },
  seating_falls_short: {
    status: 409,
    message: 'The best places left fall short ({seatingNotes}) and cost {total} kopecks. Confirm them.',
    facts: z.object({ seatingNotes: SeatingNotes, total: Money }),
  },
  documents_required: { status: 422, message: "This carrier needs every traveller's document." },
});

const Correction = z.object({ total: Money, seatingNotes: SeatingNotes.default([]) });

/** The terms on which a sale that was refused for its price or its seating will go through. */
export function correctionIn(error: unknown): z.infer<typeof Correction> | undefined {
  if (!isRefusal(error) || !['price_changed', 'seating_falls_short'].includes(error.code)) return undefined;
  return Correction.parse(error.facts);
}

export const collectStock = route({
  method: 'POST',
  path: '/api/crew/stock',
  access: 'user',
  summary: 'The places kept for the caller on the coming voyages. The first phone to ask is the one that sells them',
  body: z.object({ phoneId: Id }),
  reply: Stock,
});

export const listOffersAboard = route({
  method: 'GET',
  path: '/api/crew/trips/:id/offers',
  access: 'user',
  summary: 'Fares and free places from one stop',
  params: ById,
  query: z.object({ from: queryInt(0, MAX_STOPS) }),
  reply: z.object({ needsDocuments: z.boolean(), items: z.array(LegOffer) }),
});

export const sellFreePlaces = route({
  method: 'POST',
  path: '/api/crew/trips/:id/sales',
  access: 'user',
  summary: 'Sell free places aboard. The travellers count as boarded',
  params: ById,
  body: SaleRequest.extend(Leg.shape),
  shown: { field: 'total' },
  reply: Booking,
});

const TicketCode = z.string().refine((code) => normalizeTicketCode(code) === code, 'Not a ticket code');
const SoldPerson = z.object({
  fullName: line(150).optional(),
  document: RecordedDocument.optional(),
  code: TicketCode,
});

export const sellKeptPlaces = action({
  name: 'ticket.sellAboard',
  payload: Leg.extend({
    tripId: Id,
    tender: PierTender,
    tickets: z
      .array(
        SoldPerson.extend({
          fareType: z.enum(FARE_TYPES),
          placeId: line(16),
          fare: Money.min(0)
            .max(2 * MAX_PRICE)
            .describe('As downloaded, with the supplement'),
          lapChild: SoldPerson.extend({
            roomOf: line(16).describe("A kept place given up to stay within the vessel's capacity"),
          }).optional(),
        }),
      )
      .min(1)
      .max(MAX_TRAVELLERS),
  }).refine(({ from, to }) => from < to, 'The first stop must come before the last'),
  result: z.object({ bookingId: Id, hasConflict: z.boolean() }),
});
export type KeptSale = z.output<typeof sellKeptPlaces.payload>;

export function placesUsedBy({ tickets }: KeptSale): string[] {
  return tickets.flatMap(({ placeId, lapChild }) => (lapChild ? [placeId, lapChild.roomOf] : [placeId]));
}

export const handBackKeep = action({ name: 'keep.handBack', payload: z.object({ keepId: Id }), result: Done });
