import { scanTicket } from '@river-ferry/contract/boarding';
import { cancelVoyage } from '@river-ferry/contract/office/disruptions';
import { findBookings } from '@river-ferry/contract/office/passengers';
import { settleAttention } from '@river-ferry/contract/office/today';
import { addLapChildInOffice, moveLapChildInOffice } from '@river-ferry/contract/office/travellers';
import {
  closeShift,
  findSales,
  getOwnShift,
  getWindow,
  listDepartures,
  listShifts,
  payOwed,
  returnAtWindow,
  sellAtWindow,
  voidSale,
} from '@river-ferry/contract/office/window';
import { normalizeTicketCode } from '@river-ferry/domain/ticket-code';
import { HOUR, MINUTE } from '@river-ferry/domain/time';
import { describe, expect, test } from 'vitest';
import { answers } from '../../infra/tables.ts';
import {
  act,
  addCarrier,
  addOperatorOf,
  addPerson,
  addVoyage,
  adult,
  buy,
  childDocument,
  createWorld,
  hold,
  refetch,
} from '../../testing/index.ts';
import { ledger, payments } from '../payments/tables.ts';

async function setUp(options = {}, settings = {}) {
  const world = await createWorld({ settings });
  const voyage = await addVoyage(world, options);
  const hire = (role, carrierId = voyage.carrierId) => addPerson(world, { staff: { carrierId, role } });
  const [cashier, operator] = [await hire('cashier'), await hire('operator')];
  const command = (route, { id }, body, by = cashier) =>
    by.api(route, { params: { id }, body: { clientId: world.random.uuid(), ...body } });
  const { id: voyageId, from, to } = voyage;
  return {
    world,
    voyage,
    cashier,
    operator,
    hire,
    command,
    sell: (body = {}, by = cashier) =>
      command(
        sellAtWindow,
        {},
        { voyageId, from, to, travellers: [{ fareType: 'adult' }], tender: 'cash', ...body },
        by,
      ),
    find: async (body, by = cashier) => (await by.api(findSales, { body })).items,
    shift: async (by = cashier) => (await by.api(getOwnShift)).shift,
    rowsOf: (table) => world.app.read(async ({ db }) => db.select().from(table)),
  };
}

describe('selling', () => {
  test('gives a paid booking with no account and no payment, a ledger row naming the taker, and a ticket that boards', async () => {
    const { world, voyage, operator, sell, rowsOf } = await setUp();
    const traveller = adult(world, { placeId: '2A', lapChild: { document: childDocument(world, '2025-01-01') } });
    const sale = await sell({ travellers: [traveller, { fareType: 'child' }] }, operator);
    expect(sale).toMatchObject({ status: 'paid', total: 82_500, payments: [] });
    expect(sale.tickets.map(({ fare }) => fare)).toEqual([55_000, 0, 27_500]);
    expect(await rowsOf(ledger)).toMatchObject([{ amount: 82_500, tender: 'cash', takenBy: operator.userId }]);
    expect(await rowsOf(payments)).toEqual([]);
    expect(JSON.stringify(await rowsOf(answers))).not.toContain(traveller.document.number.slice(4));

    const mate = await addPerson(world, { crewOf: voyage.vesselId });
    const { verdict } = await act(world, mate, scanTicket, { tripId: voyage.id, code: sale.tickets[0].qr });
    expect(verdict).toBe('accepted');
  });

  test('a double click or a lost reply sells once', async () => {
    const { world, sell, shift } = await setUp();
    const clientId = world.random.uuid();
    const [first, second] = await Promise.all([sell({ clientId }), sell({ clientId })]);
    expect([second, await sell({ clientId })]).toEqual([first, first]);
    expect(await shift()).toMatchObject({ sales: 1, cash: { net: 55_000 } });
  });

  test('a place that went online, a changed price and a vessel that has left are refused before any money is taken', async () => {
    const { world, voyage, sell, shift, rowsOf } = await setUp();
    await hold(world, await addPerson(world), voyage, { placeIds: ['1A'] });
    await expect(sell({ travellers: [{ fareType: 'adult', placeId: '1A' }] })).rejects.toMatchObject({
      code: 'place_taken',
      facts: { placeIds: ['1A'] },
    });
    await expect(sell({ total: 50_000 })).rejects.toMatchObject({ code: 'price_changed', facts: { total: 55_000 } });
    world.clock.advance(30 * HOUR);
    await expect(sell()).rejects.toMatchObject({ code: 'not_on_sale' });
    expect([await shift(), await rowsOf(ledger)]).toEqual([null, []]);
  });

  test('two windows and the app racing for five places sell five', async () => {
    const { world, voyage, cashier, operator, sell } = await setUp({ seats: 5 });
    const passenger = await addPerson(world);
    const outcomes = await Promise.allSettled(
      [1, 2, 3].flatMap(() => [sell({}, cashier), hold(world, passenger, voyage), sell({}, operator)]),
    );
    const placeIds = outcomes.flatMap(({ value }) => value?.placeIds ?? []);
    expect(placeIds.sort()).toEqual(['1A', '1B', '1C', '1D', '2A']);
  });

  test('details are needed only as far as the carrier requires them', async () => {
    const { world, sell } = await setUp({ carrier: { needsSexAndCitizenship: true } });
    const { document } = adult(world);
    const whole = { fareType: 'adult', document: { ...document, sex: 'female', citizenship: 'RU' } };
    await expect(sell()).rejects.toMatchObject({ code: 'documents_required' });
    await expect(sell({ travellers: [{ ...whole, lapChild: {} }] })).rejects.toMatchObject({
      code: 'documents_required',
    });
    await expect(sell({ travellers: [{ ...whole, document }] })).rejects.toMatchObject({
      code: 'sex_and_citizenship_required',
    });
    expect((await sell({ travellers: [whole] })).status).toBe('paid');
  });

  test("the window lists its own carrier's departures from a pier, with places for each destination", async () => {
    const { world, voyage, cashier, sell } = await setUp({ stops: 3, seats: 4 });
    await addVoyage(world, { stops: voyage.piers });
    await sell({ from: voyage.piers[1].id });
    expect((await cashier.api(getWindow)).piers).toHaveLength(2);
    expect((await cashier.api(listDepartures, { query: { pierId: voyage.from } })).items).toMatchObject([
      {
        voyageId: voyage.id,
        destinations: [
          { adult: 55_000, freePlaces: 4 },
          { adult: 110_000, freePlaces: 3 },
        ],
      },
    ]);
  });
});

test("a cashier's routes are selling, returning, lap children and looking up, all within their carrier", async () => {
  const { world, hire, sell, find, command, shift } = await setUp();
  const sale = await sell();
  const rival = await hire('operator', await addCarrier(world));
  await expect(sell({}, await addPerson(world))).rejects.toMatchObject({ status: 403 });
  await expect(sell({}, rival)).rejects.toMatchObject({ status: 404 });
  expect(await find({ text: sale.tickets[0].code }, rival)).toEqual([]);
  for (const [route, row] of [
    [returnAtWindow, sale.tickets[0]],
    [payOwed, sale],
    [voidSale, sale],
    [closeShift, await shift()],
  ]) {
    await expect(command(route, row, { refund: 55_000, cash: 55_000 }, rival)).rejects.toMatchObject({ status: 404 });
  }

  const routes = world.app.features.flatMap(({ endpoints = [] }) => endpoints.map(({ route }) => route));
  const changes = routes.filter(({ access, method }) => ['cashier', 'office'].includes(access) && method !== 'GET');
  const own = [
    sellAtWindow,
    findSales,
    returnAtWindow,
    payOwed,
    voidSale,
    addLapChildInOffice,
    moveLapChildInOffice,
    closeShift,
  ];
  expect(changes.map(({ path }) => path).sort()).toEqual([...own, settleAttention].map(({ path }) => path).sort());
  // Operators and administrators share this one, so it turns a cashier away itself.
  await expect(command(settleAttention, sale, { remedy: 'close', note: 'No' })).rejects.toMatchObject({ status: 403 });
});

test("a pier sale, which has no owner, is read as a booking by its carrier's staff and nobody else", async () => {
  const { world, voyage, operator, cashier, hire, sell } = await setUp();
  const [sale, passenger] = [await sell(), await addPerson(world)];
  expect(await refetch(operator, sale)).toMatchObject({ status: 'paid', tickets: sale.tickets });
  const refused = [
    [passenger, sale],
    [await hire('operator', await addCarrier(world)), sale],
    [cashier, await buy(world, passenger, voyage)],
  ];
  for (const [person, booking] of refused)
    await expect(refetch(person, booking)).rejects.toMatchObject({ code: 'not_found' });
});

test('outside the demo, staff need a sign-in under 12 hours old for their work, and not for their own tickets', async () => {
  const { world, voyage, cashier, sell } = await setUp({}, { mode: 'serve' });
  const own = await hold(world, cashier, voyage);
  world.clock.advance(12 * HOUR - 1);
  const sale = await sell();
  world.clock.advance(1);
  await expect(sell()).rejects.toMatchObject({ status: 401, code: 'sign_in_again' });
  await expect(refetch(cashier, sale)).rejects.toMatchObject({ code: 'sign_in_again' });
  expect((await refetch(cashier, own)).id).toBe(own.id);
});

test('a sale is found by code, by QR and by parts of a name, and looking it up issues nothing', async () => {
  const { world, voyage, sell, find, shift } = await setUp();
  const sale = await sell({ travellers: [{ fareType: 'adult', fullName: 'Пётр Пробный' }] });
  const online = await buy(world, await addPerson(world), voyage);
  const [{ code, qr }] = sale.tickets;
  for (const text of [code.toLowerCase().replace(/.{4}/g, '$& '), qr, 'пробн  ПЕТР', '']) {
    expect((await find({ text })).map(({ tickets }) => tickets)).toEqual([sale.tickets]);
  }
  expect(await find({ text: 'test trav' })).toMatchObject([{ id: online.id, tender: 'online', voidRefund: null }]);
  expect(await find({ text: '%' })).toEqual([]);
  expect((await shift()).sales).toBe(1);
});

test('a name that could be a ticket code is found, at the window and by an operator', async () => {
  const { world, voyage, sell, find } = await setUp();
  const text = 'Pretend Gatherer A';
  const { id } = await sell({ travellers: [{ fareType: 'adult', fullName: text }] });
  expect(normalizeTicketCode(text)).not.toBeNull();
  expect(await find({ text })).toMatchObject([{ id }]);
  const operator = await addOperatorOf(world, voyage);
  expect((await operator.api(findBookings, { query: {}, body: { text } })).items).toMatchObject([{ id }]);
});

describe('paying out', () => {
  test('a return follows the rule and the amount that was shown; an online ticket is not returned here', async () => {
    const { world, voyage, sell, command, shift } = await setUp();
    const [ticket] = (await sell({ tender: 'terminal' })).tickets;
    const [online] = (await buy(world, await addPerson(world), voyage)).tickets;
    await expect(command(returnAtWindow, online, { refund: 49_500 })).rejects.toMatchObject({ code: 'sold_online' });
    world.clock.advance(7 * HOUR);
    await expect(command(returnAtWindow, ticket, { refund: 49_500 })).rejects.toMatchObject({ code: 'refund_changed' });
    expect(await command(returnAtWindow, ticket, { refund: 27_500 })).toMatchObject({ status: 'refunded', owed: 0 });
    await expect(command(returnAtWindow, ticket, { refund: 27_500 })).rejects.toMatchObject({ code: 'not_returnable' });
    expect(await shift()).toMatchObject({
      cash: { net: 0 },
      terminal: { taken: 55_000, paidOut: 27_500, net: 27_500 },
    });
  });

  test("a cancelled trip's refund waits as owed, and two windows pay it once", async () => {
    const { voyage, cashier, operator, sell, find, command, rowsOf } = await setUp();
    const sale = await sell({ travellers: [{ fareType: 'adult' }, { fareType: 'child' }] });
    await command(cancelVoyage, voyage, { reason: 'Fog' }, operator);
    expect(await find({ onlyOwed: true })).toMatchObject([{ id: sale.id, status: 'refunded', owed: 82_500 }]);
    expect(await rowsOf(ledger)).toHaveLength(1);

    const tries = await Promise.allSettled(
      [cashier, operator].map((by) => command(payOwed, sale, { refund: 82_500 }, by)),
    );
    expect(tries.map(({ reason }) => reason?.code).sort()).toEqual(['nothing_owed', undefined]);
    expect((await rowsOf(ledger)).reduce((sum, { amount }) => sum + amount, 0)).toBe(0);
    expect(await find({ onlyOwed: true })).toEqual([]);
  });

  test('a cashier voids their own slip for 15 minutes; after that it takes an operator', async () => {
    const { world, operator, hire, sell, command } = await setUp({ departsIn: HOUR });
    const [fresh, stale] = [await sell(), await sell()];
    const undo = (sale, by?) => command(voidSale, sale, { refund: 55_000 }, by);
    await expect(undo(fresh, await hire('cashier'))).rejects.toMatchObject({ code: 'cannot_void' });
    expect((await undo(fresh)).status).toBe('refunded');
    world.clock.advance(15 * MINUTE);
    await expect(undo(stale)).rejects.toMatchObject({ code: 'cannot_void' });
    expect((await undo(stale, operator)).status).toBe('refunded');
  });
});

test('a shift closes at the totals that were shown, and the next sale opens another', async () => {
  const { operator, hire, sell, command, shift } = await setUp();
  await sell();
  const first = await shift();
  await sell();
  await sell({ tender: 'terminal' });
  await expect(command(closeShift, first, { cash: 55_000 })).rejects.toMatchObject({ code: 'shift_changed' });
  await expect(command(closeShift, first, { cash: 110_000 }, await hire('cashier'))).rejects.toMatchObject({
    status: 404,
  });
  await command(closeShift, first, { cash: 110_000, countedCash: 109_000 });
  await expect(command(closeShift, first, { cash: 110_000 })).rejects.toMatchObject({ code: 'shift_closed' });

  await sell();
  expect((await operator.api(listShifts, { query: {} })).items).toMatchObject([
    { closedAt: null, sales: 1 },
    { id: first.id, sales: 3, cash: { net: 110_000 }, terminal: { net: 55_000 }, countedCash: 109_000 },
  ]);
});
