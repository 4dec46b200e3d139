import { daysBetween } from '@river-ferry/domain/time';
import { z } from 'zod';
import { Day, Id, Language, Money } from '../fields.ts';
import { refusals } from '../refusal.ts';
import { route } from '../route.ts';

export const MAX_REPORT_DAYS = 366;
export const MAX_LEDGER_ROWS = { xlsx: 20_000, csv: 100_000 };

export const Span = z
  .object({ from: Day, to: Day.describe("The last day. Days are those of the carrier's time zone") })
  .refine(({ from, to }) => from <= to && daysBetween(from, to) < MAX_REPORT_DAYS, {
    path: ['to'],
    message: `Must be from 1 to ${MAX_REPORT_DAYS} days`,
  });
export type Span = z.infer<typeof Span>;

/** Money counts on the day that it moved, and load on the day of departure. */
export const Figures = z.object({
  sales: Money,
  atPier: Money.describe('The part of `sales` that was taken at the pier or aboard'),
  refunds: Money.describe('Paid back'),
  voyages: z.int().describe('Not cancelled'),
  tickets: z.int().describe('That stand, on those voyages'),
  legsSold: z.int().describe('Each ticket counts once for each leg that it covers'),
  legsOffered: z.int().describe('Capacity times legs'),
});
export type Figures = z.infer<typeof Figures>;

export const Report = z.object({
  timeZone: z.string(),
  total: Figures,
  days: z.array(Figures.extend({ date: Day })),
  lines: z
    .array(Figures.extend({ key: z.string(), lineId: Id.nullable(), name: z.string(), nameEn: z.string() }))
    .describe('Voyages of no line are grouped by their first and last pier'),
});
export type Report = z.infer<typeof Report>;

export const reportRefusals = refusals({
  too_many_ledger_rows: {
    status: 422,
    message: 'These days have more than {max} rows. Choose fewer days.',
    facts: z.object({ max: z.int() }),
  },
});

export const getReport = route({
  method: 'GET',
  path: '/api/office/report',
  access: 'operator',
  summary: 'Sales, refunds and load, by day and by line',
  query: Span,
  reply: Report,
});

export const exportLedger = route({
  method: 'GET',
  path: '/api/office/exports/ledger',
  access: 'operator',
  summary: "The carrier's ledger as a spreadsheet",
  query: Span.safeExtend({ language: Language, format: z.enum(['xlsx', 'csv']) }),
  reply: 'file',
});
