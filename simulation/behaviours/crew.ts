import { markVoyage, type PassengerList, undoCheckIn } from '@river-ferry/contract/boarding';
import { sellFreePlaces, sellKeptPlaces } from '@river-ferry/contract/pier-sales';
import { nextMark } from '@river-ferry/domain/marks';
import { newTicketCode } from '@river-ferry/domain/ticket-code';
import { MINUTE } from '@river-ferry/domain/time';
import { judge, recordScan } from '../../apps/mobile/src/sync/gangway.ts';
import { passengerListResource } from '../../apps/mobile/src/sync/resources/passenger-list.ts';
import { keptSale, openStock } from '../../apps/mobile/src/sync/selling.ts';
import type { Handset } from '../handset.ts';
import { type Behaviour, behaviour, type Town } from './behaviour.ts';
import { anyLeg, ticketsOn } from './tickets.ts';

function listsOn(phone: Handset, { voyages }: Town): PassengerList[] {
  return voyages.flatMap(({ id }) => phone.sees(passengerListResource, id) ?? []);
}

export const crewBehaviours: Behaviour<Handset>[] = [
  behaviour(
    'scan a ticket',
    8,
    (phone, town) => {
      const shown = town.passengers.filter(({ isPresent }) => isPresent).flatMap(ticketsOn);
      return listsOn(phone, town).flatMap((list) =>
        shown.filter(({ booking }) => booking.trip.id === list.trip.id).map((held) => ({ list, ...held })),
      );
    },
    ({ account }, { list, booking, ticket }) =>
      recordScan(account.outbox, judge(list, ticket.qr, booking.trip.from.index)),
  ),
  behaviour(
    'undo a check-in',
    1,
    (phone, town) =>
      listsOn(phone, town).flatMap(({ trip, tickets }) =>
        tickets.filter(({ usedAt }) => usedAt).map(({ code }) => ({ tripId: trip.id, code })),
      ),
    (phone, checkIn) => phone.enqueue(undoCheckIn, checkIn),
  ),
  behaviour(
    'mark a stop',
    4,
    (phone, town) =>
      listsOn(phone, town).flatMap(({ trip }) => {
        const next = nextMark(trip);
        const isDue = next && Date.parse(trip.stops[next.stop]?.departAt ?? '') < phone.now() + 10 * MINUTE;
        return isDue ? [{ tripId: trip.id, ...next }] : [];
      }),
    (phone, mark) => phone.enqueue(markVoyage, mark),
  ),
  behaviour(
    'sell aboard',
    5,
    (_, { voyages }) => voyages,
    async (phone, voyage) => {
      const { dice } = phone;
      const wish = { ...anyLeg(dice, voyage), tender: 'cash' as const, travellers: [{ fareType: 'adult' as const }] };
      const { data } = (await openStock(phone.device.phone, phone.account)).view();
      const stock = data?.trips.find(({ tripId }) => tripId === voyage.id);
      const sale = stock && keptSale(stock, wish, () => newTicketCode(dice.below));
      if (sale) return phone.enqueue(sellKeptPlaces, sale);
      return phone.insist((api, clientId) =>
        api(sellFreePlaces, { params: { id: voyage.id }, body: { clientId, ...wish } }),
      );
    },
  ),
];
