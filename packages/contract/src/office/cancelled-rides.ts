import { RIDE_KINDS } from '@river-ferry/domain/captain';
import { CANCEL_CAUSES } from '@river-ferry/domain/taxi';
import { z } from 'zod';
import { Command, Done, Id, line, Money, pageOf, queryInt, Time } from '../fields.ts';
import { refusals } from '../refusal.ts';
import { route } from '../route.ts';

const RideKind = z.enum(RIDE_KINDS);
const PlaceName = z.object({ name: z.string(), nameEn: z.string() });
const Person = z.object({ id: Id, name: z.string().nullable(), phone: z.string().nullable() });

export const CancelledRide = z.object({
  id: Id,
  kind: RideKind,
  from: PlaceName,
  to: PlaceName,
  at: Time.describe('When it was ordered, or was to start'),
  cancelCause: z.enum(CANCEL_CAUSES).nullable(),
  fare: Money.describe('What it would cost its passengers in all'),
  captain: Person,
  passengers: z.array(Person),
  report: z
    .object({
      checkedInAt: Time.nullable(),
      startedAt: Time.nullable(),
      finishedAt: Time.nullable(),
      isPaidDirectly: z.boolean(),
    })
    .nullable()
    .describe("What the captain's phone sent after the ride was cancelled"),
});
export type CancelledRide = z.infer<typeof CancelledRide>;

export const tookPlaceRefusals = refusals({
  not_cancelled: { status: 409, message: 'This ride is not cancelled. Someone may have recorded it already.' },
  fare_changed: { status: 409, message: 'The fare is {fare} kopecks. Confirm that.', facts: z.object({ fare: Money }) },
});

export const findCancelledRides = route({
  method: 'POST',
  path: '/api/office/cancelled-rides/search',
  access: 'admin',
  summary:
    "Cancelled rides that had a captain, newest first: all, one, or those of a captain's or passenger's name or phone",
  query: z.object({ cursor: Id.optional(), limit: queryInt(1, 100).default(20) }),
  body: z.object({
    kind: RideKind.optional().describe('Taxi rides unless given, or that of `id`'),
    id: Id.optional(),
    text: line(100, 0).default(''),
  }),
  reply: pageOf(CancelledRide),
});

export const recordTookPlace = route({
  method: 'POST',
  path: '/api/office/cancelled-rides/:kind/:id/took-place',
  access: 'admin',
  summary: 'Record that a cancelled ride took place after all, which makes its fare due or paid directly',
  params: z.object({ kind: RideKind, id: Id }),
  body: Command.extend({
    settlement: z.enum(['due', 'direct']),
    fare: Money.min(0).describe('As it was shown'),
    note: line(500),
  }),
  shown: { field: 'fare' },
  reply: Done,
});
