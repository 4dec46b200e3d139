import {
  BOOKING_STATUSES,
  HOLD_END_CAUSES,
  MAX_LIVE_HOLDS,
  MAX_TRAVELLERS,
  TICKET_STATUSES,
} from '@river-ferry/domain/booking';
import { AGE_GROUPS } from '@river-ferry/domain/escorts';
import { FARE_TYPES } from '@river-ferry/domain/fares';
import { JOURNEY_STAGES } from '@river-ferry/domain/marks';
import { RETURN_OBSTACLES } from '@river-ferry/domain/returns';
import { SEATING_NOTES } from '@river-ferry/domain/seating/harm';
import { TRIP_KINDS, TRIP_STATUSES } from '@river-ferry/domain/trip';
import { z } from 'zod';
import { DocumentDetails } from './documents.ts';
import { ById, Command, Id, LatinName, line, Money, Phone, pageOf, queryInt, Time, Version } from './fields.ts';
import { Payment, PaymentRequest, Refund } from './payments.ts';
import { refusals } from './refusal.ts';
import { route } from './route.ts';
import { ReturnRule, StopIndex, TripStop } from './trips.ts';

const FareType = z.enum(FARE_TYPES);
const identity = { documentId: Id.optional(), document: DocumentDetails.optional() };
const hasOneDocument = (person: { documentId?: string; document?: unknown }): boolean =>
  (person.documentId === undefined) !== (person.document === undefined);
const ONE_DOCUMENT = 'Give either documentId or document';

export const Traveller = z
  .object({
    fareType: FareType,
    placeId: line(16).nullish(),
    ...identity,
    phone: Phone.optional().describe('Also told by SMS when the trip is disrupted'),
    lapChild: z.object(identity).refine(hasOneDocument, ONE_DOCUMENT).optional(),
  })
  .refine(hasOneDocument, ONE_DOCUMENT)
  .refine((traveller) => !(traveller.lapChild && traveller.fareType === 'child'), "A child can't bring a lap child");
export type Traveller = z.infer<typeof Traveller>;

export const SeatingNotes = z.array(z.enum(SEATING_NOTES)).max(SEATING_NOTES.length);

const Hold = Command.extend({
  replaces: Id.nullish().describe('An own hold, released only if this one succeeds'),
  total: Money.nullish().describe('The price that was shown, unless only as "from". The hold is refused at any other'),
});

export const VoyageHold = Hold.extend({
  voyageId: Id,
  from: Id,
  to: Id,
  fromStop: StopIndex.optional(),
  travellers: z.array(Traveller).min(1).max(MAX_TRAVELLERS),
  seatingNotes: SeatingNotes.optional().describe(
    'What the buyer was told. Free tickets, which are issued at once, are refused with any other',
  ),
});
export type VoyageHold = z.infer<typeof VoyageHold>;

export const SharedRideHold = Hold.extend({
  sharedRideId: Id,
  seats: z.int().min(1).max(MAX_TRAVELLERS),
  from: Id.optional().describe('The piers that were searched for. Left out, the booking is for the whole route'),
  to: Id.optional(),
}).refine(({ from, to }) => (from === undefined) === (to === undefined), 'Give both from and to, or neither');
export type SharedRideHold = z.infer<typeof SharedRideHold>;

/** One line of the price. */
export const BookingLine = z.object({
  fullName: z.string().nullable(),
  latinName: LatinName,
  fareType: FareType,
  placeId: z.string().nullable(),
  fare: Money.describe('With the supplement'),
  supplement: Money,
  isLapChild: z.boolean(),
});
export type BookingLine = z.infer<typeof BookingLine>;

export const Ticket = BookingLine.extend({
  id: Id,
  code: z.string(),
  qr: z.string().describe('The signed text to draw'),
  status: z.enum(TICKET_STATUSES),
  usedAt: Time.nullable(),
  cabinId: z.string().nullable(),
  ageGroup: z.enum(AGE_GROUPS).default('minor').describe("On the day of boarding, by the carrier's terms"),
  wasCorrected: z.boolean().default(false).describe('The buyer has used their one correction'),
  lapOf: Id.nullable().describe("For a lap child, the adult's ticket"),
  previousPlaceId: z.string().nullable().describe('Set when the carrier moved the traveller'),
  changedTo: Id.nullable().default(null).describe('The booking that took its place in a change of date'),
});
export type Ticket = z.infer<typeof Ticket>;

export const Booking = z.object({
  id: Id,
  kind: z.enum(TRIP_KINDS),
  voyageId: Id.nullable(),
  sharedRideId: Id.nullable(),
  status: z.enum(BOOKING_STATUSES),
  total: Money,
  heldUntil: Time,
  endCause: z.enum(HOLD_END_CAUSES).nullable().default(null).describe('Why a failed hold ended'),
  isEndRead: z.boolean().default(false).describe('Whether its owner has seen that the hold ended unpaid'),
  placeIds: z.array(z.string()),
  seatingNotes: SeatingNotes.default([]).describe('How the places fall short of what the party had or chose'),
  trip: z.object({
    id: Id,
    status: z.enum(TRIP_STATUSES),
    stage: z
      .enum(JOURNEY_STAGES)
      .default('waiting')
      .describe("Where this booking's journey stands, by the crew's marks"),
    vesselName: z.string(),
    carrierName: z.string().nullable(),
    supportPhone: z.string().nullable(),
    notice: z.string().nullable().describe("The carrier's reason for a delay or cancellation"),
    from: TripStop,
    to: TripStop,
  }),
  chatUntil: Time.nullable().default(null).describe('On a shared ride, until when the captain can be written to'),
  returnRule: ReturnRule,
  exchange: z
    .object({ bookingId: Id, ticketIds: z.array(Id), refund: Money.describe('Promised while the hold lasts') })
    .nullable()
    .describe('For a change of date: the tickets that are returned once this booking is paid'),
  lines: z.array(BookingLine),
  tickets: z.array(Ticket).describe('Empty until paid'),
  payments: z.array(Payment).describe('Oldest first'),
  refunds: z.array(Refund),
  createdAt: Time,
  version: Version,
});
export type Booking = z.infer<typeof Booking>;

export const ReturnQuote = z.object({
  refund: Money,
  refundPct: z.int(),
  obstacle: z.enum(RETURN_OBSTACLES).nullable(),
});

const Who = z.object({ traveller: z.int().describe('Position in the request, from 0'), isLapChild: z.boolean() });

export const bookingRefusals = refusals({
  born_after_departure: { status: 422, message: 'The birth date is after the departure.', facts: Who },
  too_old_for_child_fare: { status: 422, message: 'This traveller is too old for a child fare.', facts: Who },
  too_old_for_lap: { status: 422, message: 'This child is too old to ride on a lap.', facts: Who },
  concession_needs_certificate: {
    status: 422,
    message: 'A concession fare needs its certificate, as a document of type "other".',
    facts: Who,
  },
  sex_and_citizenship_required: { status: 422, message: 'This carrier needs sex and citizenship.', facts: Who },
  child_needs_adult: {
    status: 422,
    message: "A child under {age} needs an adult in this purchase, or on the account's ticket for this voyage.",
    facts: Who.extend({ age: z.int() }),
  },
  lap_needs_adult: { status: 422, message: 'Only someone of 18 or over can bring a lap child.', facts: Who },
  child_left_alone: {
    status: 409,
    message: "This would leave a child with no adult. Return the child's ticket first, or change both together.",
    facts: z.object({ ticketIds: z.array(Id) }),
  },
  document_in_use: {
    status: 409,
    message: 'This document already has a place on this voyage.',
    facts: Who.extend({ bookingId: Id.nullable().describe('Null when it stands twice in this request') }),
  },
  too_many_holds: { status: 409, message: `Pay for or release one of your ${MAX_LIVE_HOLDS} holds first.` },
  too_many_unpaid_places: {
    status: 409,
    message: 'You hold {held} unpaid places on this trip, and {max} is the most. Pay for them or release them first.',
    facts: z.object({ held: z.int(), max: z.int() }),
  },
  holding_paused: {
    status: 409,
    message: 'Too many of your holds on this trip ended unpaid. Try again in {minutes} min.',
    facts: z.object({ minutes: z.int(), retryAfterSeconds: z.int() }),
  },
  child_without_adult: {
    status: 409,
    message: 'A child would be in a cabin with no adult of their party. Choose the places by hand.',
  },
  own_ride: { status: 409, message: "A captain can't book their own ride." },
  hold_ended: { status: 409, message: 'The hold has ended. Choose places again.' },
  not_returnable: {
    status: 409,
    message: "This ticket can't be returned: {obstacle}.",
    facts: z.object({ obstacle: z.enum(RETURN_OBSTACLES) }),
  },
  total_changed: {
    status: 409,
    message: 'The price is now {total} kopecks. Confirm the new amount.',
    facts: z.object({ total: Money }),
  },
  refund_changed: {
    status: 409,
    message: 'The refund is now {refund} kopecks. Confirm the new amount.',
    facts: z.object({ refund: Money, refundPct: z.int() }),
  },
});

export const holdPlaces = route({
  method: 'POST',
  path: '/api/bookings',
  access: 'user',
  summary: 'Hold places on a voyage or a shared ride for 15 minutes',
  body: z.union([VoyageHold, SharedRideHold]),
  shown: { field: 'total' },
  reply: Booking,
});

export const listBookings = route({
  method: 'GET',
  path: '/api/bookings',
  access: 'user',
  summary: 'Own bookings, newest first, except those that ended with no money moved',
  query: z.object({
    cursor: Id.optional(),
    limit: queryInt(1, 200).default(100),
    ended: z
      .literal('unread')
      .optional()
      .describe('Also the holds that ended in the last 30 days and are not yet read'),
  }),
  reply: pageOf(Booking),
});

export const getBooking = route({
  method: 'GET',
  path: '/api/bookings/:id',
  access: 'user',
  summary: 'A booking with its payments and tickets',
  params: ById,
  reply: Booking,
});

export const releaseHold = route({
  method: 'POST',
  path: '/api/bookings/:id/release',
  access: 'user',
  summary: 'Give up a hold',
  params: ById,
  body: Command,
  reply: Booking,
});

export const readHoldEnd = route({
  method: 'POST',
  path: '/api/bookings/:id/read',
  access: 'user',
  summary: 'Say that the owner has seen how a hold ended',
  params: ById,
  reply: Booking,
});

export const payBooking = route({
  method: 'POST',
  path: '/api/bookings/:id/payments',
  access: 'user',
  summary: 'Start an attempt to pay. Poll the booking for its outcome',
  params: ById,
  body: PaymentRequest,
  reply: Payment,
});

export const getReturnQuote = route({
  method: 'GET',
  path: '/api/tickets/:id/return',
  access: 'user',
  summary: 'What returning a ticket would refund now',
  params: ById,
  reply: ReturnQuote,
});

export const returnTicket = route({
  method: 'POST',
  path: '/api/tickets/:id/return',
  access: 'user',
  summary: 'Return a ticket for the amount that the passenger saw',
  params: ById,
  body: Command.extend({
    refund: Money,
    lapChildTo: Id.optional().describe(
      "Another adult's ticket, to which its lap child moves in place of being returned",
    ),
  }),
  shown: { field: 'refund' },
  reply: ReturnQuote,
});
