import { CAPTAIN_STATUSES } from '@river-ferry/domain/captain';
import { RIDE_MOMENTS } from '@river-ferry/domain/taxi';
import { z } from 'zod';
import { Captain } from '../captains.ts';
import {
  ById,
  Command,
  Coordinates,
  Done,
  Id,
  line,
  Money,
  pageOf,
  paragraphs,
  queryInt,
  Time,
  Version,
} from '../fields.ts';
import { refusals } from '../refusal.ts';
import { route } from '../route.ts';
import { Order } from '../taxi.ts';

const Paging = z.object({ cursor: Id.optional(), limit: queryInt(1, 100).default(50) });

export const OfficeCaptain = Captain.extend({ phone: z.string().nullable(), createdAt: Time });
export type OfficeCaptain = z.infer<typeof OfficeCaptain>;

export const Dispute = Order.pick({
  id: true,
  pickup: true,
  dropoff: true,
  status: true,
  cancelCause: true,
  settlement: true,
  passenger: true,
  captain: true,
  dispute: true,
  createdAt: true,
  acceptedAt: true,
  arrivedAt: true,
  startedAt: true,
  endedAt: true,
  waitingSince: true,
  afterCancel: true,
  sharedRideId: true,
}).extend({
  disputedAt: Time.nullable(),
  settledAt: Time.nullable().describe('When the charge was paid or waived'),
  positions: z.partialRecord(z.enum(RIDE_MOMENTS), Coordinates).describe('Where the boat was, if that is known'),
  charge: Money.describe('The fare or the cancellation fee'),
  passengerPhone: z.string().nullable(),
  captainPhone: z.string().nullable(),
});
export type Dispute = z.infer<typeof Dispute>;

export const reviewRefusals = refusals({
  captain_changed: { status: 409, message: 'This captain has changed since you looked. Check the papers again.' },
});

export const findCaptains = route({
  method: 'POST',
  path: '/api/office/captains/search',
  access: 'admin',
  summary: 'Captains by standing, and by name, phone, boat or its number, newest first',
  query: Paging,
  body: z.object({ status: z.enum(CAPTAIN_STATUSES).optional(), text: line(100, 0).default('') }),
  reply: pageOf(OfficeCaptain),
});

export const getOfficeCaptain = route({
  method: 'GET',
  path: '/api/office/captains/:id',
  access: 'admin',
  summary: 'A captain with their papers',
  params: ById,
  reply: OfficeCaptain,
});

export const approveCaptain = route({
  method: 'POST',
  path: '/api/office/captains/:id/verify',
  access: 'admin',
  summary: 'Verify a captain, or lift a block, as they stood at the version that was checked',
  params: ById,
  body: z.object({ version: Version }),
  shown: { field: 'version' },
  reply: Done,
});

export const barCaptain = route({
  method: 'POST',
  path: '/api/office/captains/:id/block',
  access: 'admin',
  summary: 'Block a captain: offers are void, and future shared rides are cancelled and refunded',
  params: ById,
  body: Command.extend({ reason: line(300) }),
  shown: { version: OfficeCaptain.pick({ status: true, statusNote: true }) },
  reply: Done,
});

export const listDisputes = route({
  method: 'GET',
  path: '/api/office/disputes',
  access: 'admin',
  summary: 'Disputed taxi rides, newest first',
  query: Paging.extend({ state: z.enum(['open', 'settled']).default('open') }),
  reply: pageOf(Dispute),
});

export const decideDispute = route({
  method: 'POST',
  path: '/api/office/disputes/:id/decide',
  access: 'admin',
  summary: "Uphold a ride's charge, or waive it and refund what was paid",
  params: ById,
  body: Command.extend({
    verdict: z.enum(['upheld', 'waived']),
    answer: paragraphs(500, 0),
  }),
  shown: { version: Dispute.pick({ settlement: true, charge: true }) },
  reply: Done,
});
