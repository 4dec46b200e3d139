/**
 * Seats are held, paid for and returned as any booking is. Events: `changed('shared_ride', id)` on the captain's
 * `user` topic for their own changes; sales and returns show on `trip_crew:{id}`, and holds on `trip_places:{id}`.
 */
import { BOOKING_STATUSES } from '@river-ferry/domain/booking';
import { MAX_BOAT_CAPACITY } from '@river-ferry/domain/captain';
import { isSamePlace } from '@river-ferry/domain/geo';
import {
  MAX_DAYS_AHEAD,
  MAX_RIDE_POINTS,
  MAX_UPCOMING_RIDES,
  SHARED_RIDE_STATUSES,
} from '@river-ferry/domain/shared-ride';
import { z } from 'zod';
import { CaptainCard } from './captains.ts';
import { ById, Coordinates, Day, Done, Id, line, listOf, Money, Time, TimeInput, Version } from './fields.ts';
import { refusals } from './refusal.ts';
import { action, route } from './route.ts';
import { Fare, Order } from './taxi.ts';
import { ReturnRule } from './trips.ts';

const RideStatus = z.enum(SHARED_RIDE_STATUSES);

export const MeetingPoint = Coordinates.extend({
  name: z.string(),
  nameEn: z.string(),
  position: z.number().describe('Along the route: 0 is its first point, and 1.5 halfway along its second stretch'),
  at: Time.describe('An estimate, except at the first point'),
});
export type MeetingPoint = z.infer<typeof MeetingPoint>;

const Journey = z.object({ from: MeetingPoint, to: MeetingPoint });

export const SharedRide = z.object({
  id: Id,
  status: RideStatus,
  points: z.array(Coordinates.extend({ name: z.string(), nameEn: z.string(), pierId: Id.nullable() })),
  departAt: Time.describe('At the first point, with the offset of the pier nearest to it'),
  arriveAt: Time.describe('At the last point; an estimate'),
  seats: z.int(),
  freeSeats: z.int().describe('Neither held nor paid'),
  seatPrice: Money,
  returnRule: ReturnRule,
  captain: CaptainCard,
});
export type SharedRide = z.infer<typeof SharedRide>;

export const FoundRide = SharedRide.extend({ journey: Journey.describe('Between the piers that were searched for') });
export type FoundRide = z.infer<typeof FoundRide>;

export const OwnSharedRide = SharedRide.omit({ captain: true }).extend({
  paidSeats: z.int(),
  heldSeats: z.int(),
  startedAt: Time.nullable().default(null),
  finishedAt: Time.nullable().default(null),
  afterCancel: Order.shape.afterCancel,
  bookings: z.array(
    z.object({
      id: Id,
      status: z.enum(BOOKING_STATUSES),
      name: z.string().nullable().describe('Null until paid, and from a day after the ride'),
      seats: z.int().describe('Returned ones left out'),
      boarded: z.int(),
      journey: Journey.nullable().default(null).describe('With the times that the passenger was given'),
      chatUntil: Time.nullable().default(null),
    }),
  ),
  version: Version.describe("Rises with the captain's changes; sales leave it alone"),
});
export type OwnSharedRide = z.infer<typeof OwnSharedRide>;

export const RidePlan = z.object({
  id: Id,
  points: z
    .array(Coordinates.extend({ name: line(100, 0).nullish().describe("Left out: a nearby pier's name") }))
    .min(2)
    .max(MAX_RIDE_POINTS)
    .refine(
      (points) => points.slice(1).every((point, index) => !isSamePlace(point, points[index] ?? point)),
      'A point is the same as the one before it',
    ),
  departAt: TimeInput,
  isLocalTime: z
    .boolean()
    .optional()
    .describe(
      "`departAt` is the clock face at the start, and its offset a guess: a phone doesn't know when clocks change",
    ),
  seats: z.int().min(1).max(MAX_BOAT_CAPACITY),
  seatPrice: Fare.or(z.literal(0)).describe('0 for a free ride, whose tickets are issued at once'),
});
export type RidePlan = z.infer<typeof RidePlan>;

export const RideTerms = RidePlan.pick({ points: true, departAt: true, seats: true, seatPrice: true });
export type RideTerms = z.infer<typeof RideTerms>;

export const MAX_TERMS_SEEN = 20;

const RideChange = RidePlan.extend({
  seen: z
    .array(RideTerms)
    .min(1)
    .max(MAX_TERMS_SEEN)
    .optional()
    .describe(
      'The ride as it was read and after each own unanswered edit. The change is refused if it is none of them',
    ),
});
export type RideChange = z.infer<typeof RideChange>;

export const sharedRideRefusals = refusals({
  seats_over_capacity: {
    status: 422,
    message: 'The boat takes {capacity} passengers at most.',
    facts: z.object({ capacity: z.int() }),
  },
  departure_out_of_range: { status: 422, message: `The departure must be within the next ${MAX_DAYS_AHEAD} days.` },
  too_many_rides: { status: 409, message: `No more than ${MAX_UPCOMING_RIDES} upcoming rides are taken.` },
  ride_has_bookings: { status: 409, message: 'Once a seat is held or sold, only more seats can be added.' },
  seats_changed: {
    status: 409,
    message: 'The ride still stands: {paidSeats} seats are now sold. Confirm again.',
    facts: z.object({ paidSeats: z.int() }),
  },
  too_early_to_start: { status: 409, message: 'A ride can start an hour before its time at the earliest.' },
  passengers_still_due: {
    status: 409,
    message: 'Passengers not checked in: {count}. They have until {until} to come.',
    facts: z.object({ count: z.int(), until: Time }),
  },
  ride_out_of_order: {
    status: 409,
    message: "That can't be done while the ride is {status}.",
    facts: z.object({ status: RideStatus, context: z.literal('reported').optional().describe('Staff have been told') }),
  },
});

const OfRide = z.object({ rideId: Id });

const RidePress = OfRide.extend({
  bookingIds: z
    .array(Id)
    .max(MAX_BOAT_CAPACITY)
    .optional()
    .describe('The paid bookings that the captain was shown. Any other is refunded if left behind, not waited for'),
});

export const publishRide = action({ name: 'sharedRide.publish', payload: RidePlan, result: ById });
export const changeRide = action({ name: 'sharedRide.change', payload: RideChange, result: Done });
export const startRide = action({ name: 'sharedRide.start', payload: RidePress, result: Done });
export const finishRide = action({ name: 'sharedRide.finish', payload: RidePress, result: Done });
/** Refunds every ticket in full. */
export const cancelRide = action({
  name: 'sharedRide.cancel',
  payload: OfRide.extend({
    paidSeats: z
      .int()
      .min(0)
      .max(MAX_BOAT_CAPACITY)
      .optional()
      .describe('As the captain saw them. It is refused if more have been sold'),
  }),
  shown: { field: 'paidSeats' },
  result: Done,
});

export const searchSharedRides = route({
  method: 'GET',
  path: '/api/shared-rides',
  access: 'user',
  summary: 'Rides still to leave on a day that pass within 3 km of one pier and then of another, full ones too',
  query: z.object({ from: Id, to: Id, date: Day }),
  reply: listOf(FoundRide).extend({ nextDate: Day.nullable().describe('The next later day with such a ride') }),
});

export const getSharedRide = route({
  method: 'GET',
  path: '/api/shared-rides/:id',
  access: 'user',
  summary: 'A ride that is on sale, or that the caller runs or has booked',
  params: ById,
  reply: SharedRide,
});

export const listOwnRides = route({
  method: 'GET',
  path: '/api/captain/shared-rides',
  access: 'user',
  summary: "The caller's unfinished rides and those of the last 30 days, with their bookings, by departure",
  reply: listOf(OwnSharedRide),
});
