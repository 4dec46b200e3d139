import { VERDICTS } from '@river-ferry/domain/boarding';
import { TICKET_STATUSES } from '@river-ferry/domain/booking';
import { FARE_TYPES } from '@river-ferry/domain/fares';
import { MARKS } from '@river-ferry/domain/marks';
import { TRIP_KINDS, TRIP_STATUSES } from '@river-ferry/domain/trip';
import { z } from 'zod';
import { ById, Id, LatinName, line, listOf, Time, Version } from './fields.ts';
import { refusals } from './refusal.ts';
import { action, route } from './route.ts';
import { StopIndex, TripStop } from './trips.ts';

/** A passenger list is cut into this many parts, and a phone fetches only those that changed. */
export const LIST_PARTS = 64;
/** The most that a QR code can hold. */
const MAX_SCAN_LENGTH = 7089;

const TripBasics = z.object({
  id: Id,
  kind: z.enum(TRIP_KINDS),
  status: z.enum(TRIP_STATUSES),
  vesselName: z.string(),
});
const Landing = TripStop.pick({ index: true, name: true, nameEn: true });

export const CrewTripSummary = TripBasics.extend({
  from: Landing,
  to: Landing,
  departAt: Time,
  arriveAt: Time,
  delayMin: z.int(),
  stopsBetween: z.int(),
  passengers: z.int(),
  listVersion: z.int().describe("The trip's version plus the sum of its list's tally"),
});
export type CrewTripSummary = z.infer<typeof CrewTripSummary>;

export const CrewTrip = TripBasics.extend({
  notice: z.string().nullable(),
  stops: z.array(TripStop),
  version: Version,
});
export type CrewTrip = z.infer<typeof CrewTrip>;

/** What the crew knows of a passenger. It has no document number. */
export const ListedTicket = z.object({
  id: Id,
  bookingId: Id,
  code: z.string(),
  status: z.enum(TICKET_STATUSES),
  usedAt: Time.nullable().describe('Also set on a returned ticket whose holder boarded'),
  from: z.int(),
  to: z.int(),
  fullName: z.string().nullable(),
  latinName: LatinName,
  age: z.int().nullable().describe('On the day of boarding'),
  fareType: z.enum(FARE_TYPES),
  placeId: z.string().nullable(),
  lapOf: Id.nullable(),
  part: z.int(),
});
export type ListedTicket = z.infer<typeof ListedTicket>;

export const ListHeader = z.object({
  trip: CrewTrip,
  keys: z.array(z.object({ id: z.string(), publicKey: z.string().describe('Ed25519, in base64url') })),
  tally: z.array(z.int()).describe('For each part, a number that changes whenever one of its tickets does'),
});
export type ListHeader = z.infer<typeof ListHeader>;

export const PassengerList = ListHeader.extend({ tickets: z.array(ListedTicket) });
export type PassengerList = z.infer<typeof PassengerList>;

export const boardingRefusals = refusals({
  mark_on_cancelled_voyage: { status: 409, message: 'This voyage was cancelled.' },
  stop_not_served: { status: 409, message: 'This voyage does not call at that stop.' },
});

export const listCrewTrips = route({
  method: 'GET',
  path: '/api/crew/trips',
  access: 'user',
  summary: 'The voyages and shared rides that the caller crews: the nearest, and those with passengers',
  reply: listOf(CrewTripSummary),
});

export const getPassengerList = route({
  method: 'GET',
  path: '/api/crew/trips/:id/passengers',
  access: 'user',
  summary: "A trip's tickets, returned ones too, with the keys that sign them. Gone a day after the trip",
  params: ById,
  query: z.object({
    tally: z
      .string()
      .regex(/^\d{1,9}(\.\d{1,9}){63}$/)
      .optional()
      .describe("An earlier reply's tally, joined by dots. Only tickets of the parts that differ are sent"),
  }),
  reply: PassengerList,
});

const ScannedText = z.string().max(MAX_SCAN_LENGTH).describe("The bare code or the QR's text");

export const scanTicket = action({
  name: 'ticket.scan',
  payload: z.object({
    tripId: Id,
    code: ScannedText,
    stop: z.union([StopIndex, Id]).nullish().describe("The stop's position or its pier's id"),
    admitted: z.boolean().optional().describe('The phone has already let the holder aboard'),
    turnedAway: z.boolean().optional().describe('The phone showed red, so the scan is kept but checks nobody in'),
    reason: line(200).optional().describe('Why a ticket for another stop was admitted'),
  }),
  result: z.object({ verdict: z.enum(VERDICTS), usedAt: Time.nullable() }),
});

export const undoCheckIn = action({
  name: 'ticket.undoCheckIn',
  payload: z.object({
    tripId: Id,
    code: ScannedText,
    checkedInAt: Time.nullish().describe(
      "If this phone has no scan of its own: the `usedAt` of another's to take back, or null for none. Left out, every earlier one",
    ),
  }),
  result: z.object({
    usedAt: Time.nullable().default(null).describe("Set when another phone's scan keeps the passenger aboard"),
  }),
});

export const markVoyage = action({
  name: 'voyage.mark',
  payload: z.object({ tripId: Id, stop: StopIndex, mark: z.enum(MARKS) }),
  result: z.object({ status: z.enum(TRIP_STATUSES) }),
});
