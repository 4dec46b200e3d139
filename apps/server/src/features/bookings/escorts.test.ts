import { releaseHold, returnTicket } from '@river-ferry/contract/bookings';
import { getOwnTerms, saveOwnTerms } from '@river-ferry/contract/office/carrier-terms';
import { refundOutsideRule } from '@river-ferry/contract/office/passengers';
import { returnAtWindow, sellAtWindow } from '@river-ferry/contract/office/window';
import { seatRows } from '@river-ferry/domain/layout';
import { DAY, MINUTE } from '@river-ferry/domain/time';
import { eq } from 'drizzle-orm';
import { expect, test } from 'vitest';
import * as t from '../../testing/index.ts';
import { bookings } from './tables.ts';

const NEEDS_ADULT = { code: 'child_needs_adult' };
const LEFT_ALONE = { code: 'child_left_alone' };

async function setUp(options = {}) {
  const world = await t.createWorld({ now: '2027-06-01T06:00:00+03:00' });
  const voyage = await t.addVoyage(world, { departsIn: 5 * DAY, ...options });
  const person = await t.addPerson(world);
  const born = (birthDate, fareType = 'child') => ({ fareType, document: t.childDocument(world, birthDate) });
  const command = ({ id }, body = {}) => ({ params: { id }, body: { clientId: world.random.uuid(), ...body } });
  const hold = (travellers, more = {}) => t.hold(world, person, voyage, { travellers, ...more });
  const buy = (travellers, more = {}) => t.buy(world, person, voyage, { travellers, ...more });
  const refundOf = ({ fare }) => fare * 0.9;
  const giveBack = (ticket) => person.api(returnTicket, command(ticket, { refund: refundOf(ticket) }));
  const change = (booking, later, tickets) =>
    t.holdChange(world, person, booking, later, {
      tickets: tickets.map(({ id }) => ({ ticketId: id })),
      refund: tickets.reduce((sum, ticket) => sum + refundOf(ticket), 0),
    });
  return { world, voyage, person, born, child: () => born('2020-01-01'), command, hold, buy, giveBack, change };
}

test('a young child is not booked alone, on any fare, nor with only an older child', async () => {
  const { world, born, hold } = await setUp();
  const facts = { traveller: 0, age: 10 };
  await expect(hold([born('2026-11-01')])).rejects.toMatchObject({ ...NEEDS_ADULT, facts });
  await expect(hold([born('2026-11-01', 'adult')])).rejects.toMatchObject(NEEDS_ADULT);
  const certificate = { ...t.childDocument(world), type: 'other' };
  await expect(hold([{ fareType: 'concession', document: certificate }])).rejects.toMatchObject(NEEDS_ADULT);
  await expect(hold([born('2012-01-01', 'adult'), born('2020-01-01')])).rejects.toMatchObject({
    facts: { traveller: 1 },
  });
  const lapChild = { document: t.childDocument(world, '2026-11-01') };
  await expect(hold([t.adult(world), { ...born('2012-01-01', 'adult'), lapChild }])).rejects.toMatchObject({
    code: 'lap_needs_adult',
    facts: { traveller: 1, isLapChild: true },
  });
  expect((await hold([born('2017-06-06')])).status).toBe('held');
  expect((await hold([born('2026-11-01'), t.adult(world)])).status).toBe('held');
});

test('the carrier sets the age, and a save that leaves it out keeps it', async () => {
  const { world, voyage, born, hold } = await setUp();
  const operator = await t.addOperatorOf(world, voyage);
  const { aloneFromAge, ...terms } = await operator.api(getOwnTerms);
  await operator.api(saveOwnTerms, { body: { ...terms, aloneFromAge: 12 } });
  await operator.api(saveOwnTerms, { body: terms });
  expect(aloneFromAge).toBe(10);
  await expect(hold([born('2016-01-01')])).rejects.toMatchObject({ facts: { age: 12 } });
});

test("the account's own paid adult will do, if they go the child's whole way", async () => {
  const { world, voyage, child, hold, buy } = await setUp({ stops: 3 });
  const halfway = { to: voyage.piers[1].id };
  await t.buy(world, await t.addPerson(world), voyage);
  await hold([t.adult(world)]);
  await expect(hold([child()], halfway)).rejects.toMatchObject(NEEDS_ADULT);
  await buy([t.adult(world)], halfway);
  await expect(hold([child()])).rejects.toMatchObject(NEEDS_ADULT);
  expect((await hold([child()], halfway)).status).toBe('held');
});

test("the last adult's ticket is returned or voided only after the child's, in whichever booking", async () => {
  const { world, voyage, person, child, command, hold, buy, giveBack } = await setUp();
  const family = await buy([t.adult(world), t.adult(world), child()]);
  const [mother, father, son] = family.tickets;
  const [daughter] = (await buy([child()])).tickets;
  await giveBack(mother);
  await expect(giveBack(father)).rejects.toMatchObject({ ...LEFT_ALONE, facts: { ticketIds: [son.id, daughter.id] } });
  const operator = await t.addOperatorOf(world, voyage);
  const voiding = command(family, { reason: 'Illness', tickets: [{ id: father.id, amount: 0 }] });
  await expect(operator.api(refundOutsideRule, voiding)).rejects.toMatchObject(LEFT_ALONE);

  await giveBack(son);
  await giveBack(daughter);
  const held = await hold([child()]);
  await expect(giveBack(father)).rejects.toMatchObject(LEFT_ALONE);
  await person.api(releaseHold, command(held));
  await giveBack(father);
  expect((await t.refetch(person, family)).status).toBe('refunded');
});

test("late money for a child's lapsed hold goes back if their adult has gone meanwhile", async () => {
  const { world, person, child, hold, buy, giveBack } = await setUp();
  const [parent] = (await buy([t.adult(world)])).tickets;
  const held = await hold([child()]);
  const payment = await t.startPaying(world, person, held);
  await world.advance(16 * MINUTE);
  await giveBack(parent);
  await world.bank.decide(payment.id, 'succeeded');
  expect(await t.refetch(person, held)).toMatchObject({ tickets: [], refunds: [{ amount: held.total }] });
});

test('a change of date parts no child from their adult, when it is held or when it is paid', async () => {
  const { world, person, child, buy, giveBack, change } = await setUp();
  const later = await t.addVoyage(world, { departsIn: 6 * DAY });
  const family = await buy([t.adult(world), t.adult(world), child()]);
  const [mother, father, son] = family.tickets;
  await expect(change(family, later, [son])).rejects.toMatchObject(NEEDS_ADULT);
  await expect(change(family, later, [mother, father])).rejects.toMatchObject(LEFT_ALONE);

  const held = await change(family, later, [mother]);
  const payment = await t.startPaying(world, person, held);
  await giveBack(father);
  await expect(t.startPaying(world, person, held)).rejects.toMatchObject(LEFT_ALONE);
  await world.bank.decide(payment.id, 'succeeded');
  expect(await t.refetch(person, held)).toMatchObject({
    endCause: 'child_left_alone',
    refunds: [{ reason: 'exchange_failed' }],
  });
  expect((await t.pay(world, person, await change(family, later, [mother, son]))).status).toBe('paid');
});

test('a parent and child who were booked apart change their date together, each under their own rule', async () => {
  const { world, voyage, person, child, buy } = await setUp();
  const later = await t.addVoyage(world, { stops: voyage.piers, departsIn: 6 * DAY });
  const [first, second] = [await buy([t.adult(world)]), await buy([child()])];
  const returnRule = [{ hoursBefore: 0, refundPct: 50 }];
  await world.app.transaction(({ db }) => db.update(bookings).set({ returnRule }).where(eq(bookings.id, second.id)));
  const refunds = [first.total * 0.9, second.total * 0.5];
  const changeWith = ({ tickets }) =>
    t.holdChange(world, person, second, later, {
      tickets: [...first.tickets, ...tickets].map(({ id }) => ({ ticketId: id })),
      refund: refunds[0] + refunds[1],
    });
  const strangers = await t.buy(world, await t.addPerson(world), voyage);
  for (const other of [strangers, await t.buy(world, person, later)])
    await expect(changeWith(other)).rejects.toMatchObject({ code: 'not_found' });

  const changed = await t.pay(world, person, await changeWith(second));
  expect(changed.tickets.map(({ fareType }) => fareType)).toEqual(['adult', 'child']);
  for (const [index, old] of [first, second].entries()) {
    expect(await t.refetch(person, old)).toMatchObject({
      tickets: [{ status: 'refunded', changedTo: changed.id }],
      refunds: [{ amount: refunds[index] }],
    });
  }
});

test("a child who is booked later is seated by the account's adult", async () => {
  const cabins = ['1', '2', '3'].map((id) => ({ kind: 'cabin', id, berths: 2, supplement: 50_000 }));
  const layout = { decks: [{ name: 'Main', nameEn: 'Main', rows: [cabins, ...seatRows(40, 4)] }] };
  const { world, voyage, child, hold, buy } = await setUp({ layout });
  await buy([{ ...t.adult(world), placeId: '2-1' }]);
  const picked = await hold([child()]);
  expect(picked).toMatchObject({ placeIds: ['2-2'], seatingNotes: [] });
  expect((await hold([{ ...child(), placeId: '2-2' }], { replaces: picked.id })).seatingNotes).toEqual([]);
  expect((await hold([child()])).seatingNotes).toContain('child_apart');

  const other = await t.addPerson(world);
  await t.buy(world, other, voyage, { travellers: [{ ...t.adult(world), placeId: '7A' }] });
  expect((await t.hold(world, other, voyage, { travellers: [child()] })).placeIds).toEqual(['7B']);
});

test("the window sells to a young child alone only on the cashier's word that their adult has a ticket", async () => {
  const { world, voyage, child, command } = await setUp();
  const cashier = await t.addOperatorOf(world, voyage);
  const { id: voyageId, from, to } = voyage;
  const sell = (travellers, more = {}) =>
    cashier.api(sellAtWindow, { body: command({}, { voyageId, from, to, tender: 'cash', travellers, ...more }).body });
  await expect(sell([child()])).rejects.toMatchObject(NEEDS_ADULT);
  expect((await sell([child()], { hasAdultElsewhere: true })).status).toBe('paid');
  const [parent] = (await sell([{ fareType: 'adult' }, child()])).tickets;
  await expect(cashier.api(returnAtWindow, command(parent, { refund: 49_500 }))).rejects.toMatchObject(LEFT_ALONE);
});
