import { TENDERS } from '@river-ferry/domain/payments';
import { z } from 'zod';
import { Booking, ReturnQuote } from '../bookings.ts';
import { ById, Command, Day, Id, line, listOf, Money, pageOf, queryInt, Time } from '../fields.ts';
import { LegOffer, SaleRequest } from '../pier-sales.ts';
import { refusals } from '../refusal.ts';
import { route } from '../route.ts';
import { CarrierTerms, StopIndex, TripStop } from '../trips.ts';

export const MAX_SALES_FOUND = 20;

const Named = TripStop.pick({ name: true, nameEn: true });

export const Destination = LegOffer.extend(Named.shape).extend({ pierId: Id, arriveAt: Time });
export type Destination = z.infer<typeof Destination>;

export const Departure = z.object({
  voyageId: Id,
  fromStop: z.int(),
  vesselName: z.string(),
  departAt: Time,
  delayMin: z.int(),
  destinations: z.array(Destination),
});
export type Departure = z.infer<typeof Departure>;

export const Sale = Booking.extend({
  tender: z.enum(TENDERS),
  quotes: z.record(z.string(), ReturnQuote).describe("By the ticket's id"),
  owed: Money.describe('Refunds that wait at the window'),
  voidRefund: Money.nullable().describe('Null unless the caller may void the sale'),
});
export type Sale = z.infer<typeof Sale>;

const Totals = z.object({ taken: Money, paidOut: Money, net: Money });

export const Shift = z.object({
  id: Id,
  kind: z.enum(['window', 'aboard']),
  sellerName: z.string(),
  openedAt: Time,
  closedAt: Time.nullable(),
  sales: z.int(),
  cash: Totals,
  terminal: Totals,
  countedCash: Money.nullable(),
});
export type Shift = z.infer<typeof Shift>;

export const windowRefusals = refusals({
  sold_online: { status: 409, message: 'This ticket was bought online, and is returned in the app.' },
  nothing_owed: { status: 409, message: 'Nothing is owed for this sale. It may have just been paid out.' },
  cannot_void: { status: 409, message: 'This sale can no longer be voided at the window.' },
  shift_closed: { status: 409, message: 'This shift is already closed.' },
  shift_changed: {
    status: 409,
    message: "The shift's cash is now {cash} kopecks. Count it again.",
    facts: z.object({ cash: Money }),
  },
});

export const getWindow = route({
  method: 'GET',
  path: '/api/office/window',
  access: 'cashier',
  summary: "The carrier's terms, and the piers that its voyages leave from, busiest first",
  reply: z.object({ carrier: CarrierTerms, piers: z.array(Named.extend({ id: Id })) }),
});

export const listDepartures = route({
  method: 'GET',
  path: '/api/office/window/departures',
  access: 'cashier',
  summary: 'The next departures from a pier, with fares and free places',
  query: z.object({
    pierId: Id,
    date: Day.optional().describe('From this day on'),
    cursor: queryInt(0, 100_000).optional(),
  }),
  reply: pageOf(Departure),
});

export const sellAtWindow = route({
  method: 'POST',
  path: '/api/office/sales',
  access: 'cashier',
  summary: "Sell tickets for cash or on the carrier's own terminal. The first sale opens a shift",
  body: SaleRequest.extend({ voyageId: Id, from: Id, to: Id, fromStop: StopIndex.optional() }),
  shown: { field: 'total' },
  reply: Sale,
});

export const findSales = route({
  method: 'POST',
  path: '/api/office/sales/search',
  access: 'cashier',
  summary: "Look up by a ticket's code or QR, or by name; else the latest pier sales. A POST keeps names out of logs",
  body: z.object({ text: line(400, 0).default(''), onlyOwed: z.boolean().default(false) }),
  reply: listOf(Sale).extend({ hasMore: z.boolean() }),
});

const PayOut = Command.extend({ refund: Money.describe('The amount that the cashier saw') });

export const returnAtWindow = route({
  method: 'POST',
  path: '/api/office/tickets/:id/return',
  access: 'cashier',
  summary: 'Return a ticket that was sold at the pier, under its rule, and pay it out',
  params: ById,
  body: PayOut,
  shown: { field: 'refund' },
  reply: Sale,
});

export const payOwed = route({
  method: 'POST',
  path: '/api/office/sales/:id/pay-out',
  access: 'cashier',
  summary: 'Pay out what is owed for a cancelled trip',
  params: ById,
  body: PayOut,
  shown: { field: 'refund' },
  reply: Sale,
});

export const voidSale = route({
  method: 'POST',
  path: '/api/office/sales/:id/void',
  access: 'cashier',
  summary: 'Undo a mistaken sale in full: a cashier their own for 15 minutes, an operator any',
  params: ById,
  body: PayOut,
  shown: { field: 'refund' },
  reply: Sale,
});

export const getOwnShift = route({
  method: 'GET',
  path: '/api/office/window/shift',
  access: 'cashier',
  summary: "The caller's open shift",
  reply: z.object({ shift: Shift.nullable() }),
});

export const listShifts = route({
  method: 'GET',
  path: '/api/office/shifts',
  access: 'operator',
  summary: "Cashiers' and crews' shifts: all open ones, then the closed, newest first",
  query: z.object({ cursor: Id.optional() }),
  reply: pageOf(Shift),
});

export const closeShift = route({
  method: 'POST',
  path: '/api/office/shifts/:id/close',
  access: 'cashier',
  summary: "Close one's own shift or, as an operator, anybody's",
  params: ById,
  body: Command.extend({ cash: Money.describe('The net cash that was shown'), countedCash: z.int32().nullish() }),
  shown: { field: 'cash' },
  reply: Shift,
});
