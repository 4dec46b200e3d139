import { getPassengerList, scanTicket } from '@river-ferry/contract/boarding';
import { returnTicket } from '@river-ferry/contract/bookings';
import { listNotifications } from '@river-ferry/contract/notifications';
import { listAudit } from '@river-ferry/contract/office/audit';
import { findBookings } from '@river-ferry/contract/office/passengers';
import { addLapChildInOffice, correctInOffice } from '@river-ferry/contract/office/travellers';
import { getManifest } from '@river-ferry/contract/office/voyages';
import { addLapChild, correctTicketHolder, getTicketHolder, moveLapChild } from '@river-ferry/contract/travellers';
import { DAY, MINUTE } from '@river-ferry/domain/time';
import { expect, test } from 'vitest';
import * as t from '../../testing/index.ts';

const GERMAN = { type: 'foreign_passport', number: 'C01X00T47', fullName: 'Erika Müller', birthDate: '1984-08-12' };

async function setUp(options = {}) {
  const world = await t.createWorld({ now: '2027-06-01T06:00:00+03:00' });
  const voyage = await t.addVoyage(world, { departsIn: 5 * DAY, ...options });
  const [person, operator] = [await t.addPerson(world), await t.addOperatorOf(world, voyage)];
  const crew = await t.addPerson(world, { crewOf: voyage.vesselId });
  const send = (route, { id }, body, sender = person) =>
    sender.api(route, { params: { id }, body: { clientId: world.random.uuid(), ...body } });
  const buy = (travellers) => t.buy(world, person, voyage, { travellers });
  const infant = () => ({ document: t.childDocument(world, '2026-11-01') });
  const crewList = (known) => crew.api(getPassengerList, { params: voyage, query: { tally: known?.tally.join('.') } });
  const board = ({ code }) => t.act(world, crew, scanTicket, { tripId: voyage.id, code });
  const letters = async () => (await t.mailTo(world, person.email)).slice(1);
  return { world, voyage, person, operator, send, buy, infant, crewList, board, letters };
}

test('the buyer corrects a ticket once: the code stays, and the list, manifest, search and letter follow', async () => {
  const { world, voyage, person, operator, send, buy, crewList, letters } = await setUp();
  const traveller = t.adult(world);
  const [ticket] = (await buy([traveller])).tickets;
  const before = await crewList();
  await world.settle();
  const { document } = await person.api(getTicketHolder, { params: ticket });
  expect((await send(correctTicketHolder, ticket, { document })).tickets[0].wasCorrected).toBe(false);

  const { tickets } = await send(correctTicketHolder, ticket, { document: GERMAN });
  expect(tickets).toMatchObject([{ code: ticket.code, qr: ticket.qr, fullName: 'Erika Müller', wasCorrected: true }]);
  expect((await crewList(before)).tickets).toMatchObject([{ code: ticket.code, fullName: 'Erika Müller', age: 42 }]);
  expect((await operator.api(getManifest, { params: voyage })).items).toMatchObject([
    { fullName: 'Erika Müller', documentType: 'foreign_passport', documentNumber: 'C01X00T47' },
  ]);
  expect((await operator.api(findBookings, { query: {}, body: { text: 'muller' } })).items).toHaveLength(1);
  const [letter, ...others] = await letters();
  expect([letter.subject, letter.text, others]).toEqual([
    expect.stringMatching(/^Traveller’s details corrected/),
    expect.stringContaining('Erika Müller'),
    [],
  ]);
  expect(letter.attachments.map(({ fileName }) => fileName)).toContain('tickets.pdf');

  await expect(send(correctTicketHolder, ticket, { fullName: 'Erika Mueller' })).rejects.toMatchObject({
    code: 'already_corrected',
  });
  await expect(buy([{ fareType: 'adult', document: GERMAN }])).rejects.toMatchObject({ code: 'document_in_use' });
  expect((await buy([traveller])).status).toBe('paid');
});

test('an operator corrects with a reason until departure; it is audited, and the buyer is told', async () => {
  const { world, person, operator, send, buy, letters } = await setUp();
  const [ticket] = (await buy(1)).tickets;
  const correct = (fullName) => send(correctInOffice, ticket, { fullName, reason: 'Rang the office' }, operator);
  await world.settle();
  await correct('Anna Ivanova');
  expect(await letters()).toMatchObject([{ text: expect.stringContaining('The carrier made this change') }]);
  expect((await person.api(listNotifications, { query: {} })).items).toMatchObject([
    { title: 'Traveller’s details corrected' },
  ]);
  expect((await operator.api(listAudit, { query: {} })).items).toMatchObject([
    { action: 'booking.correct', facts: { reason: 'Rang the office', placeIds: [ticket.placeId] } },
  ]);

  await send(correctTicketHolder, ticket, { fullName: 'Anna Petrova' });
  await correct('Anna Sidorova');
  expect((await person.api(getTicketHolder, { params: ticket })).document).toMatchObject({
    type: 'passport',
    fullName: 'Anna Sidorova',
  });
  await world.advance(5 * DAY);
  await expect(correct('Anna Late')).rejects.toMatchObject({ code: 'not_amendable' });
});

test("a correction keeps the fare's rules and the party's, and a refused one is not used up", async () => {
  const { world, send, buy, infant } = await setUp();
  const certificate = { type: 'other', number: 'МСЭ 5', fullName: 'Test Student', birthDate: '2011-01-01' };
  const [parent, onLap, child, student] = (
    await buy([
      t.adult(world, { lapChild: infant() }),
      { fareType: 'child', document: t.childDocument(world) },
      { fareType: 'concession', document: certificate },
    ])
  ).tickets;
  const refusal = (ticket, document) => send(correctTicketHolder, ticket, { document }).catch(({ code }) => code);
  const teenager = { ...GERMAN, birthDate: '2012-01-01' };
  expect(await refusal(child, GERMAN)).toBe('too_old_for_child_fare');
  expect(await refusal(onLap, teenager)).toBe('too_old_for_lap');
  expect(await refusal(student, GERMAN)).toBe('concession_needs_certificate');
  expect(await refusal(parent, teenager)).toBe('lap_needs_adult');
  expect(await refusal(parent, { ...certificate, birthDate: '1990-01-01' })).toBe('document_in_use');
  expect(await refusal(parent, { ...GERMAN, fullName: '12345 !!!' })).toBe('invalid_request');
  await expect(send(correctTicketHolder, parent, { document: { ...GERMAN, type: 'passport' } })).rejects.toThrow(
    '"foreign_passport"',
  );
  expect((await send(correctTicketHolder, parent, { document: GERMAN })).tickets[0].fullName).toBe('Erika Müller');
});

test('a correction leaves no child without an adult', async () => {
  const { world, send, buy } = await setUp();
  const [parent] = (await buy([t.adult(world), { fareType: 'child', document: t.childDocument(world) }])).tickets;
  await expect(send(correctTicketHolder, parent, { document: t.childDocument(world) })).rejects.toMatchObject({
    code: 'child_left_alone',
  });
});

test('a lap child is added to a paid ticket, one to an adult, while the vessel has room', async () => {
  const { world, operator, send, buy, infant, crewList, board, letters } = await setUp({ seats: 3, capacity: 5 });
  const booking = await buy(3);
  const [mother, father, aunt] = booking.tickets;
  await world.settle();
  await expect(send(addLapChild, mother, { document: t.childDocument(world) })).rejects.toMatchObject({
    code: 'too_old_for_lap',
  });
  const baby = infant();
  const added = await send(addLapChild, mother, baby);
  expect(added).toMatchObject({ total: booking.total, status: 'paid' });
  expect(added.version).toBeGreaterThan(booking.version);
  expect(added.tickets[3]).toMatchObject({ lapOf: mother.id, fare: 0, placeId: null, status: 'valid' });
  expect(await letters()).toMatchObject([{ text: expect.stringContaining(added.tickets[3].code) }]);
  await expect(send(addLapChild, mother, infant())).rejects.toMatchObject({ code: 'lap_not_free' });
  await expect(send(addLapChild, father, baby)).rejects.toMatchObject({ code: 'document_in_use' });

  await board(father);
  await send(addLapChildInOffice, father, { fullName: 'Test Twin' }, operator);
  expect((await crewList()).tickets).toContainEqual(expect.objectContaining({ lapOf: father.id, status: 'used' }));
  await expect(send(addLapChild, aunt, infant())).rejects.toMatchObject({ code: 'vessel_full' });
});

test("a lap child moves to another adult, also as the mother's ticket is returned, and boards with them", async () => {
  const { world, person, send, buy, infant, board } = await setUp();
  const booking = await buy([t.adult(world, { lapChild: infant() }), t.adult(world), t.adult(world)]);
  const [mother, baby, father, aunt] = booking.tickets;
  const [stranger] = (await buy(1)).tickets;
  await expect(send(moveLapChild, baby, { to: stranger.id })).rejects.toMatchObject({ code: 'not_found' });
  expect((await send(moveLapChild, baby, { to: aunt.id })).tickets[1]).toMatchObject({ lapOf: aunt.id, qr: baby.qr });
  await send(moveLapChild, baby, { to: mother.id });

  await send(returnTicket, aunt, { refund: 49_500 });
  const returnMother = (lapChildTo) => send(returnTicket, mother, { refund: 49_500, lapChildTo });
  await expect(returnMother(aunt.id)).rejects.toMatchObject({ code: 'lap_not_free' });
  await returnMother(father.id);
  await board(father);
  expect((await t.refetch(person, booking)).tickets.map(({ status }) => status)).toEqual([
    'refunded',
    'used',
    'used',
    'refunded',
  ]);
});

test('a change of date never leaves behind a child who was added after its hold', async () => {
  const { world, person, send, buy, infant } = await setUp();
  const booking = await buy(1);
  const later = await t.addVoyage(world, { departsIn: 6 * DAY });
  const held = await t.holdChange(world, person, booking, later, { refund: 49_500 });
  const payment = await t.startPaying(world, person, held);
  await expect(send(addLapChild, booking.tickets[0], infant())).rejects.toMatchObject({ code: 'change_under_way' });

  await world.advance(16 * MINUTE);
  await send(addLapChild, booking.tickets[0], infant());
  await world.bank.decide(payment.id, 'succeeded');
  expect((await t.refetch(person, held)).refunds).toMatchObject([{ reason: 'exchange_failed' }]);
  expect((await t.refetch(person, booking)).tickets.map(({ status }) => status)).toEqual(['valid', 'valid']);
});
