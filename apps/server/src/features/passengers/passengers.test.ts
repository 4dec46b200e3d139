import { scanTicket } from '@river-ferry/contract/boarding';
import { returnTicket } from '@river-ferry/contract/bookings';
import {
  findBookings,
  getOfficeBooking,
  MAX_RESENDS_PER_HOUR,
  refundOutsideRule,
  resendTickets,
} from '@river-ferry/contract/office/passengers';
import { getOfficeVoyage } from '@river-ferry/contract/office/voyages';
import { asCyrillic } from '@river-ferry/domain/look-alikes';
import { formatTicketCode } from '@river-ferry/domain/ticket-code';
import { expect, test } from 'vitest';
import * as t from '../../testing/index.ts';

async function setUp() {
  const world = await t.createWorld();
  const voyage = await t.addVoyage(world);
  const [operator, passenger] = [await t.addOperatorOf(world, voyage), await t.addPerson(world)];
  function buyFor(fullName, details = {}, buyer = passenger) {
    const traveller = t.adult(world, details);
    return t.buy(world, buyer, voyage, {
      travellers: [{ ...traveller, document: { ...traveller.document, fullName } }],
    });
  }
  const command = ({ id }, body = {}) => ({ params: { id }, body: { clientId: world.random.uuid(), ...body } });
  return { world, operator, passenger, buyFor, command };
}

test('a booking is found by name, phone or code as people type them', async () => {
  const { world, operator, passenger, buyFor } = await setUp();
  const own = await buyFor('Тестова-Ёлкина Алёна');
  const other = await buyFor("Test O'Sample", { phone: '+79001234567' }, await t.addPerson(world));
  const find = async (text, query = {}) =>
    (await operator.api(findBookings, { query, body: { text } })).items.map(({ id }) => id);

  const code = asCyrillic(formatTicketCode(own.tickets[0].code)).toLowerCase().replaceAll(' ', '-');
  const phone = `8 (${passenger.phone.slice(2, 5)}) ${passenger.phone.slice(5)}`;
  for (const text of ['алена елкина', ' ТЕСТОВА  А. ', 'Ёлк', 'Тестова–Ёлкина', code, phone])
    expect(await find(text), text).toEqual([own.id]);
  for (const text of ['o’sample', 'SAMPLE test', '9001234567']) expect(await find(text), text).toEqual([other.id]);
  for (const text of ['Ёлкина Мария', '%', "' | !:* \\", '+7 900 000-00-00'])
    expect(await find(text), text).toEqual([]);

  const [first, second] = await find('');
  expect(await find('', { cursor: first })).toEqual([second]);
});

test('a name is found with or without its apostrophes, hyphens and accents, in any script', async () => {
  const { operator, buyFor } = await setUp();
  const ways = {
    'Seán Smith-O’Brien': ['OBrien', "o'brien sean", 'O Brien', 'SmithOBrien', 'smith-obrien', 'Brien', 'oʼbri'],
    'Luca DAngelo': ["D'Angelo"],
    'Łukasz Müller Ødegård': ['lukasz muller', 'ODEGARD', 'MÜLLER'],
    'Әминә Мар’янова': ['әминә', 'Марянова'],
    'राहुल शर्मा': ['शर्मा', 'राहु'],
    王小明: ['王'],
  };
  for (const [name, spellings] of Object.entries(ways)) {
    const { id } = await buyFor(name);
    for (const text of spellings) {
      const { items } = await operator.api(findBookings, { query: {}, body: { text } });
      expect(items, text).toMatchObject([{ id }]);
    }
  }
});

test('a refund outside the rule tops up a returned ticket, and never passes its fare', async () => {
  const { world, operator, passenger, buyFor, command } = await setUp();
  const booking = await buyFor('Test Traveller');
  const [ticket] = booking.tickets;
  const refund = (amount) =>
    operator.api(refundOutsideRule, command(booking, { reason: 'Illness', tickets: [{ id: ticket.id, amount }] }));
  await expect(refund(55_001)).rejects.toMatchObject({ code: 'beyond_fare' });
  await expect(refund(50)).rejects.toMatchObject({ code: 'refund_under_minimum', facts: { nearest: 100 } });
  await expect(refund(54_950)).rejects.toMatchObject({ code: 'refund_under_minimum', facts: { nearest: 55_000 } });
  expect((await operator.api(getOfficeBooking, { params: booking })).tickets).toMatchObject([
    { refundable: 55_000, byRule: 49_500 },
  ]);

  await passenger.api(returnTicket, command(ticket, { refund: 49_500 }));
  await expect(refund(5501)).rejects.toMatchObject({ code: 'beyond_fare', facts: { refundable: 5500 } });
  await refund(5500);
  await world.settle();
  expect(await t.balances(world)).toEqual({ ledger: 0, bank: 0 });
  expect(await t.auditedActions(world, operator)).toEqual(['booking.refund']);
  await expect(operator.api(resendTickets, command(booking))).rejects.toMatchObject({ code: 'nothing_to_send' });
});

test('a traveller who is aboard keeps their place: the refund waits until their stop', async () => {
  const { world, operator, buyFor, command } = await setUp();
  const booking = await buyFor('Test Traveller');
  const [{ id, code }] = booking.tickets;
  const { vesselId } = await operator.api(getOfficeVoyage, { params: booking.trip });
  await t.act(world, await t.addPerson(world, { crewOf: vesselId }), scanTicket, { tripId: booking.trip.id, code });
  const refund = () =>
    operator.api(refundOutsideRule, command(booking, { reason: 'Cold cabin', tickets: [{ id, amount: 5500 }] }));
  await expect(refund()).rejects.toMatchObject({ code: 'traveller_is_aboard' });
  await world.advance(Date.parse(booking.trip.to.arriveAt) - world.app.clock.now());
  expect(await refund()).toEqual({ refunded: 5500 });
});

test('tickets are mailed again, a few times an hour', async () => {
  const { world, operator, passenger, buyFor, command } = await setUp();
  const booking = await buyFor('Test Traveller');
  await operator.api(resendTickets, command(booking));
  const mail = await t.mailTo(world, passenger.email);
  expect(mail.map(({ text }) => text.includes(booking.tickets[0].code))).toEqual([true, true]);
  for (let sent = 1; sent < MAX_RESENDS_PER_HOUR; sent += 1) await operator.api(resendTickets, command(booking));
  await expect(operator.api(resendTickets, command(booking))).rejects.toMatchObject({ code: 'rate_limited' });
});

test('the holder is told when a ticket is voided, even with no money to send back', async () => {
  const { world, operator, passenger, buyFor, command } = await setUp();
  const booking = await buyFor('Test Traveller');
  const tickets = [{ id: booking.tickets[0].id, amount: 0 }];
  for (const reason of ['A false document', 'Said twice'])
    await operator.api(refundOutsideRule, command(booking, { tickets, reason }));
  const [, ...letters] = await t.mailTo(world, passenger.email);
  expect(letters).toMatchObject([{ subject: expect.stringMatching(/^Ticket cancelled by the carrier/) }]);
  expect(letters[0].text).not.toContain('A false document');
});
