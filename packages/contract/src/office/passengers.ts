import { MAX_TRAVELLERS } from '@river-ferry/domain/booking';
import { TENDERS } from '@river-ferry/domain/payments';
import { z } from 'zod';
import { Booking, Ticket } from '../bookings.ts';
import { ById, Command, Id, line, Money, pageOf, queryInt } from '../fields.ts';
import { Payment } from '../payments.ts';
import { refusals } from '../refusal.ts';
import { route } from '../route.ts';

export const MAX_RESENDS_PER_HOUR = 5;

export const OfficeBooking = Booking.pick({
  id: true,
  status: true,
  total: true,
  trip: true,
  returnRule: true,
  refunds: true,
  createdAt: true,
}).extend({
  tender: z.enum(TENDERS),
  buyer: z
    .object({ name: z.string().nullable(), phone: z.string().nullable(), email: z.string().nullable() })
    .nullable()
    .describe('Null for a sale at the pier'),
  payments: z.array(Payment.omit({ payUrl: true })),
  tickets: z.array(
    Ticket.omit({ qr: true }).extend({
      refundable: Money.describe('The fare, less every refund asked for'),
      byRule: Money.describe('What the passenger would get by returning it now'),
    }),
  ),
});
export type OfficeBooking = z.infer<typeof OfficeBooking>;

export const passengerRefusals = refusals({
  refund_under_minimum: {
    status: 422,
    message: 'The provider refunds no sum under 1 rouble, and leaves none. It can refund {nearest} kopecks.',
    facts: z.object({ ticketId: Id, nearest: Money }),
  },
  beyond_fare: {
    status: 409,
    message: 'Only {refundable} kopecks of this fare are left to refund.',
    facts: z.object({ ticketId: Id, refundable: Money }),
  },
  lap_child_goes_with_adult: { status: 422, message: "A lap child's ticket is returned with the adult's." },
  traveller_is_aboard: {
    status: 409,
    message: 'This traveller is aboard, and a refund would put their place on sale.',
  },
  nothing_to_send: { status: 409, message: 'This booking has no ticket that stands.' },
  nowhere_to_send: { status: 409, message: 'This booking has no e-mail address.' },
});

export const findBookings = route({
  method: 'POST',
  path: '/api/office/bookings/search',
  access: 'operator',
  summary: "Bookings by ticket code, phone number or the beginnings of a traveller's names, newest first",
  query: z.object({ cursor: Id.optional(), limit: queryInt(1, 100).default(25) }),
  body: z.object({ text: line(400, 0).describe('In the body, so that no proxy logs it') }),
  reply: pageOf(OfficeBooking),
});

export const getOfficeBooking = route({
  method: 'GET',
  path: '/api/office/bookings/:id',
  access: 'operator',
  summary: 'A booking with its buyer, tickets and money',
  params: ById,
  reply: OfficeBooking,
});

export const resendTickets = route({
  method: 'POST',
  path: '/api/office/bookings/:id/resend',
  access: 'operator',
  summary: "Mail the tickets again, to the address in the buyer's profile",
  params: ById,
  body: Command,
  reply: z.object({}),
});

export const refundOutsideRule = route({
  method: 'POST',
  path: '/api/office/bookings/:id/refunds',
  access: 'operator',
  summary: 'Void tickets and refund any part of their fares. A returned ticket can be refunded further',
  params: ById,
  body: Command.extend({
    reason: line(300),
    tickets: z
      .array(z.object({ id: Id, amount: Money.min(0) }))
      .min(1)
      .max(2 * MAX_TRAVELLERS)
      .refine((tickets) => new Set(tickets.map(({ id }) => id)).size === tickets.length, 'A ticket stands twice'),
  }),
  shown: { version: z.object({ tickets: z.array(z.object({ id: Id, status: z.string(), refundable: Money })) }) },
  reply: z.object({ refunded: Money }),
});
