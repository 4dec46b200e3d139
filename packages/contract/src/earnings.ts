/** Events: `changed('earnings')` on the captain's `user` topic. */
import { RIDE_KINDS } from '@river-ferry/domain/captain';
import { PERIODS } from '@river-ferry/domain/earnings';
import { SETTLEMENTS } from '@river-ferry/domain/taxi';
import { z } from 'zod';
import { Day, Id, Money, pageOf, queryInt, Time } from './fields.ts';
import { route } from './route.ts';

const Period = z.enum(PERIODS);
const PlaceName = z.object({ name: z.string(), nameEn: z.string() });

export const PeriodTotal = z.object({
  start: z.iso.date(),
  end: z.iso.date().describe('The last day'),
  rides: z.int(),
  net: Money.describe('Of finished rides, less refunds and commission: `online + direct + unpaid`'),
  commission: Money,
  online: Money.describe('Paid through the service'),
  direct: Money.describe('Taken by the captain'),
  unpaid: Money.describe('Not paid by passengers yet'),
  fares: z
    .object({ online: Money, direct: Money, unpaid: Money })
    .optional()
    .describe('The same three, before commission'),
});
export type PeriodTotal = z.infer<typeof PeriodTotal>;

/** Over all time. */
export const Balance = z.object({
  owed: Money.describe('By the service to the captain; negative when the captain owes commission'),
  unpaid: Money.describe("The captain's share of what passengers have not paid yet"),
  direct: Money.describe('Fares taken directly, in full'),
  fees: Money.describe("The captain's share of paid cancellation fees: part of `owed`, but of no period"),
  paidOut: Money.describe('Every recorded transfer, less those the other way: corrections, and what the captain paid'),
});
export type Balance = z.infer<typeof Balance>;

export const Payout = z.object({
  id: Id,
  amount: Money.describe('To the captain; negative when the captain paid the service'),
  note: z.string(),
  at: Time,
});
export type Payout = z.infer<typeof Payout>;

export const Earnings = z.object({
  periods: z.array(PeriodTotal).describe('Oldest first, empty ones too'),
  balance: Balance,
  payouts: z.array(Payout).describe('The latest 100, newest first'),
  commissionPct: z.int().describe('For new rides'),
  payInstructions: z.string().describe('Where to pay a negative `owed`; may be empty'),
});
export type Earnings = z.infer<typeof Earnings>;

export const EarnedRide = z.object({
  id: Id,
  kind: z.enum(RIDE_KINDS),
  partOf: Id.nullable()
    .default(null)
    .describe("The shared ride of which this is one party's fare. `id` is then an order's"),
  from: PlaceName,
  to: PlaceName,
  passengers: z.int(),
  finishedAt: Time,
  gross: Money,
  commission: Money,
  net: Money,
  settlement: z.enum(SETTLEMENTS).nullable().describe('Null while unpaid'),
});
export type EarnedRide = z.infer<typeof EarnedRide>;

export const getEarnings = route({
  method: 'GET',
  path: '/api/captain/earnings',
  access: 'user',
  summary: "Totals by day, week or month in the captain's zone, up to today or to `until`, and what is owed",
  query: z.object({ period: Period.default('day'), count: queryInt(1, 62).default(7), until: Day.optional() }),
  reply: Earnings,
});

export const listEarnedRides = route({
  method: 'GET',
  path: '/api/captain/earnings/rides',
  access: 'user',
  summary: 'The finished rides behind the total of the period that holds `date`, newest first',
  query: z.object({ period: Period, date: Day, cursor: Id.optional(), limit: queryInt(1, 200).default(100) }),
  reply: pageOf(EarnedRide),
});
