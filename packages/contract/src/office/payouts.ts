import { z } from 'zod';
import { Payout } from '../earnings.ts';
import { Command, Done, Id, line, listOf, Money, pageOf, queryInt } from '../fields.ts';
import { refusals } from '../refusal.ts';
import { route } from '../route.ts';

export const PAYEE_KINDS = ['carrier', 'captain'] as const;
export type PayeeKind = (typeof PAYEE_KINDS)[number];

/** A thousand million roubles. */
export const MAX_PAYOUT = 100_000_000_000;

const OfKind = z.object({ kind: z.enum(PAYEE_KINDS) });
const OnePayee = OfKind.extend({ id: Id });

export const Payee = z.object({
  id: Id,
  name: z.string(),
  owed: Money.describe('By the service; negative when the payee owes it'),
  paidOut: Money,
  unearned: Money.describe('The part of the takings that is for voyages yet to arrive, and may still be refunded'),
});
export type Payee = z.infer<typeof Payee>;

export const payoutRefusals = refusals({
  more_than_owed: { status: 409, message: 'Only {owed} kopecks are owed.', facts: z.object({ owed: Money }) },
});

export const listPayees = route({
  method: 'GET',
  path: '/api/office/payees/:kind',
  access: 'admin',
  summary: 'What each carrier, or each captain who has earned, is owed and has been paid, the largest debt first',
  params: OfKind,
  reply: listOf(Payee),
});

export const getPayee = route({
  method: 'GET',
  path: '/api/office/payees/:kind/:id',
  access: 'admin',
  summary: 'What one carrier or captain is owed and has been paid',
  params: OnePayee,
  reply: Payee,
});

export const listPayouts = route({
  method: 'GET',
  path: '/api/office/payees/:kind/:id/payouts',
  access: 'admin',
  summary: 'Recorded transfers, newest first',
  params: OnePayee,
  query: z.object({ cursor: Id.optional(), limit: queryInt(1, 100).default(20) }),
  reply: pageOf(Payout),
});

export const addPayout = route({
  method: 'POST',
  path: '/api/office/payees/:kind/:id/payouts',
  access: 'admin',
  summary: 'Record a transfer that was made at the bank. A mistake is put right by an entry the other way',
  params: OnePayee,
  body: Command.extend({
    amount: Money.min(-MAX_PAYOUT)
      .max(MAX_PAYOUT)
      .refine((amount) => amount !== 0, 'Must not be 0'),
    note: line(300),
    isAdvance: z.boolean().default(false).describe('Lets it exceed what is owed'),
  }),
  shown: { version: Payee.pick({ paidOut: true }) },
  reply: Done,
});
