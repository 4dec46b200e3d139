import { ATTENTION_KINDS, REMEDIES } from '@river-ferry/domain/attention';
import { SALE_CONFLICTS } from '@river-ferry/domain/pier-sales';
import { z } from 'zod';
import { ById, Command, Day, Done, Id, line, listOf, Money, pageOf, queryInt, Time } from '../fields.ts';
import { refusals } from '../refusal.ts';
import { route } from '../route.ts';
import { VoyageLabel, VoyageRow } from './voyages.ts';

export const MAX_DEPARTURES_TODAY = 1000;

/** Each kind of item has some of these. */
const AttentionFacts = z
  .object({
    amount: Money,
    expected: Money,
    price: Money.nullable(),
    currency: z.string(),
    failure: z.string().nullable(),
    providerId: z.string(),
    code: z.string(),
    codes: z.array(z.string()),
    scannedAt: Time,
    againAt: Time,
    action: z.string(),
    placeIds: z.array(z.string()),
    conflicts: z.array(z.enum(SALE_CONFLICTS)),
  })
  .partial();

export const AttentionItem = z.object({
  id: Id,
  kind: z.enum(ATTENTION_KINDS),
  subjectId: Id,
  createdAt: Time,
  facts: AttentionFacts,
  voyage: VoyageLabel.nullable(),
  bookingId: Id.nullable().describe("Given for a carrier's own booking"),
  passengerPhone: z.string().nullable(),
  senderPhone: z.string().nullable().describe('Of whoever made the sale or sent the action'),
  sent: z.string().nullable().describe('An action that could not be carried out, whole'),
});
export type AttentionItem = z.infer<typeof AttentionItem>;

export const attentionRefusals = refusals({
  already_settled: { status: 409, message: 'Someone has already settled this.' },
  wrong_remedy: { status: 422, message: 'This item is not settled that way.' },
  note_required: { status: 422, message: 'Say in the note what was done about the money.' },
});

export const getToday = route({
  method: 'GET',
  path: '/api/office/today',
  access: 'operator',
  summary:
    "The carrier's voyages that leave or were due to leave today by their first pier's clock, or are still under way",
  reply: listOf(VoyageRow).extend({ date: Day, hasMore: z.boolean() }),
});

export const listAttention = route({
  method: 'GET',
  path: '/api/office/attention',
  access: 'office',
  summary: "What waits for a person, oldest first: an operator's carrier's, and for an administrator what has none",
  query: z.object({ cursor: Id.optional(), limit: queryInt(1, 100).default(20) }),
  reply: pageOf(AttentionItem),
});

export const settleAttention = route({
  method: 'POST',
  path: '/api/office/attention/:id/settle',
  access: 'office',
  summary: 'Settle an item. Work that is retried and fails again makes a new one',
  params: ById,
  body: Command.extend({ remedy: z.enum(REMEDIES), note: line(500, 0).default('') }),
  reply: Done,
});
