import { MAX_TRAVELLERS } from '@river-ferry/domain/booking';
import { z } from 'zod';
import { Booking, Traveller, VoyageHold } from './bookings.ts';
import { Id, Money } from './fields.ts';
import { refusals } from './refusal.ts';
import { route } from './route.ts';

export const ExchangeHold = VoyageHold.omit({ travellers: true }).extend({
  bookingId: Id.describe("The booking that has the old tickets. Some may be in the account's others for the same ride"),
  tickets: z
    .array(z.object({ ticketId: Id, placeId: Traveller.shape.placeId.describe('The new place') }))
    .min(1)
    .max(MAX_TRAVELLERS)
    .refine((all) => new Set(all.map(({ ticketId }) => ticketId)).size === all.length, 'Name each ticket once')
    .describe('A lap child goes with its adult and is not named'),
  refund: Money.describe('For the old tickets together, as the passenger saw it'),
});
export type ExchangeHold = z.infer<typeof ExchangeHold>;

export const exchangeRefusals = refusals({
  not_exchangeable: { status: 409, message: "Only a voyage's ticket can be changed, and only to another voyage." },
  exchange_ended: { status: 409, message: 'An old ticket has been used or returned, so it can no longer be changed.' },
});

export const holdExchange = route({
  method: 'POST',
  path: '/api/exchanges',
  access: 'user',
  summary: "Hold places on another voyage for some tickets' travellers. Paying for them returns those tickets",
  body: ExchangeHold,
  shown: { field: ['refund', 'total'] },
  reply: Booking,
});
