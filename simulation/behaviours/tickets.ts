import { updateProfile } from '@river-ferry/contract/accounts';
import {
  type Booking,
  holdPlaces,
  payBooking,
  releaseHold,
  returnTicket,
  type Ticket,
  type VoyageHold,
} from '@river-ferry/contract/bookings';
import { deleteDocument, saveDocument } from '@river-ferry/contract/documents';
import { holdExchange } from '@river-ferry/contract/exchanges';
import type { Payment } from '@river-ferry/contract/payments';
import { PAYMENT_METHODS } from '@river-ferry/domain/payments';
import { quoteReturn } from '@river-ferry/domain/returns';
import { MINUTE, SECOND } from '@river-ferry/domain/time';
import { type Leg, stopAt } from '@river-ferry/domain/trip';
import { bookingsResource } from '../../apps/mobile/src/sync/resources/bookings.ts';
import { documentsResource } from '../../apps/mobile/src/sync/resources/documents.ts';
import type { TestVoyage } from '../../apps/server/src/testing/voyages.ts';
import type { Dice } from '../dice.ts';
import type { Handset } from '../handset.ts';
import { always, type Behaviour, behaviour, rowsOf, type Town } from './behaviour.ts';

type Passport = NonNullable<VoyageHold['travellers'][number]['document']>;

/** Everybody likes the front row, so they fight over it. */
const FAVOURITE_PLACES = ['1A', '1B', '1C'];

export function anyLeg(dice: Dice, { piers }: TestVoyage): Leg {
  const from = dice.below(piers.length - 1);
  return { from, to: dice.between(from + 1, piers.length - 1) };
}

export function piersOf({ piers }: TestVoyage, { from, to }: Leg): { from: string; to: string } {
  return { from: stopAt(piers, from).id, to: stopAt(piers, to).id };
}

function passport(dice: Dice, birthDate = '1990-01-01'): Passport {
  return { type: 'passport', number: String(dice.between(1e9, 2e9)), fullName: 'Test Traveller', birthDate };
}

export function ticketsOn(phone: Handset): { booking: Booking; ticket: Ticket }[] {
  return phone.sees(bookingsResource).flatMap((booking) => booking.tickets.map((ticket) => ({ booking, ticket })));
}

const validTicketsOn: typeof ticketsOn = (phone) => ticketsOn(phone).filter(({ ticket }) => ticket.status === 'valid');

function refundShown(phone: Handset, { trip, returnRule: rule }: Booking, ticket: Ticket): number {
  return quoteReturn({ ...ticket, ...trip.from, rule, leavesAt: Date.parse(trip.from.leavesAt) }, phone.now()).refund;
}

const holdsOn = rowsOf(bookingsResource, ({ status }) => status === 'held');

/** Most payers pay at once. Some are declined, some walk away, and some pay after the hold has lapsed. */
export function openPayLink({ dice, stage }: Handset, { id }: Payment, { bank }: Town): void {
  if (dice.chance(0.1)) return;
  const delay = dice.chance(0.2) ? dice.between(MINUTE, 20 * MINUTE) : dice.between(SECOND, 8 * SECOND);
  const outcome = dice.chance(0.1) ? 'cancelled' : 'succeeded';
  stage.after(delay, () => bank.decide(id, outcome));
}

async function payFor(phone: Handset, { id }: Booking, town: Town): Promise<void> {
  const method = phone.dice.pick(PAYMENT_METHODS);
  const payment = await phone.insist((api, clientId) =>
    api(payBooking, { params: { id }, body: { clientId, method } }),
  );
  openPayLink(phone, payment, town);
}

async function checkOut(
  phone: Handset,
  wish: Omit<VoyageHold, 'clientId'> | { sharedRideId: string; seats: number },
  town: Town,
): Promise<void> {
  const booking = await phone.change(bookingsResource, (api, clientId) =>
    api(holdPlaces, { body: { clientId, ...wish } }),
  );
  if (phone.dice.chance(0.9)) await payFor(phone, booking, town);
}

export const ticketBehaviours: Behaviour<Handset>[] = [
  behaviour(
    'buy tickets',
    8,
    (_, { voyages }) => voyages,
    (phone, voyage, town) => {
      const { dice } = phone;
      const [saved] = phone.sees(documentsResource);
      const travellers = Array.from({ length: dice.between(1, 2) }, (_, index) => ({
        fareType: 'adult' as const,
        ...(saved && index === 0 ? { documentId: saved.id } : { document: passport(dice) }),
        placeId: index === 0 && dice.chance(0.3) ? dice.pick(FAVOURITE_PLACES) : null,
        lapChild: dice.chance(0.1) ? { document: passport(dice, '2026-01-01') } : undefined,
      }));
      const replaces = dice.chance(0.3) ? holdsOn(phone)[0]?.id : undefined;
      return checkOut(
        phone,
        { voyageId: voyage.id, ...piersOf(voyage, anyLeg(dice, voyage)), travellers, replaces },
        town,
      );
    },
  ),
  behaviour(
    'buy shared seats',
    2,
    (_, { sharedRideIds }) => sharedRideIds,
    (phone, sharedRideId, town) => checkOut(phone, { sharedRideId, seats: phone.dice.between(1, 2) }, town),
  ),
  behaviour('pay for a hold again', 6, holdsOn, payFor),
  behaviour('release a hold', 2, holdsOn, (phone, { id }) =>
    phone.change(bookingsResource, (api, clientId) => api(releaseHold, { params: { id }, body: { clientId } })),
  ),
  behaviour('return a ticket', 5, validTicketsOn, (phone, { booking, ticket }) => {
    const refund = refundShown(phone, booking, ticket);
    return phone.insist((api, clientId) =>
      api(returnTicket, { params: { id: ticket.id }, body: { clientId, refund } }),
    );
  }),
  behaviour('change the date', 4, validTicketsOn, async (phone, { booking, ticket }, town) => {
    const voyage = phone.dice.pick(town.voyages.filter(({ id }) => id !== booking.voyageId));
    const leg = piersOf(voyage, { from: booking.trip.from.index, to: booking.trip.to.index });
    const old = {
      bookingId: booking.id,
      tickets: [{ ticketId: ticket.id }],
      refund: refundShown(phone, booking, ticket),
    };
    const held = await phone.change(bookingsResource, (api, clientId) =>
      api(holdExchange, { body: { clientId, voyageId: voyage.id, ...leg, ...old } }),
    );
    await payFor(phone, held, town);
  }),
  behaviour('edit documents', 2, always, async (phone) => {
    const { dice } = phone;
    const id = phone.sees(documentsResource)[0]?.id ?? dice.uuid();
    await phone.enqueue(saveDocument, { id, ...passport(dice) });
    if (dice.chance(0.5)) await phone.enqueue(updateProfile, { theme: dice.pick(['light', 'dark'] as const) });
    if (dice.chance(0.3)) await phone.enqueue(deleteDocument, { id });
  }),
];
