import { holdPlaces } from '@river-ferry/contract/bookings';
import { refundOutsideRule } from '@river-ferry/contract/office/passengers';
import { deleteMyAccount } from '@river-ferry/contract/privacy';
import { DAY, HOUR } from '@river-ferry/domain/time';
import { eq } from 'drizzle-orm';
import { expect, test } from 'vitest';
import * as t from '../../testing/index.ts';
import { addRide, payForOrder } from '../../testing/taxi.ts';
import { raiseAttention } from '../attention/index.ts';
import { bookings } from '../bookings/tables.ts';
import { orders } from '../taxi/tables.ts';
import { forgetTravellers } from './retention.ts';

const document = { type: 'passport', number: '4510 123456', fullName: 'Private Traveller', birthDate: '1984-03-07' };
const travellers = [{ fareType: 'adult', document, phone: '+79007770077' }];
const TRACES = /Private|1984-03|9007770077|"(sealed|sealed_number|traveller_key)":"/;

async function setUp(settings?) {
  const world = await t.createWorld({ settings });
  return { world, buyer: await t.addPerson(world), voyage: await t.addVoyage(world) };
}

test('a hold that ended unpaid loses its travellers everywhere, and its request still takes effect once', async () => {
  const { world, buyer, voyage } = await setUp();
  const body = { clientId: world.random.uuid(), voyageId: voyage.id, from: voyage.from, to: voyage.to, travellers };
  const held = await buyer.api(holdPlaces, { body });
  await world.bank.decide((await t.startPaying(world, buyer, held)).id, 'cancelled');
  await world.advance(HOUR);
  expect(await t.everythingIn(world)).toMatch(TRACES);
  await world.advance(HOUR);
  expect(await t.everythingIn(world)).not.toMatch(TRACES);
  expect(await buyer.api(holdPlaces, { body })).toMatchObject({
    id: held.id,
    total: 55_000,
    lines: [{ fullName: null }],
  });
});

test('the Latin spelling of a name goes with it', async () => {
  const { world, buyer, voyage } = await setUp();
  const held = await t.hold(world, buyer, voyage, {
    travellers: [{ fareType: 'adult', document: { ...document, fullName: '王小明' } }],
  });
  expect(held.lines).toMatchObject([{ latinName: 'Wang Xiao Ming' }]);
  await world.advance(2 * HOUR);
  expect(await t.everythingIn(world)).not.toContain('Wang Xiao');
});

test('a hold keeps its travellers while a late payment can still revive it', async () => {
  const { world, buyer, voyage } = await setUp();
  const held = await t.hold(world, buyer, voyage, { travellers });
  const payment = await t.startPaying(world, buyer, held);
  world.clock.advance(3 * HOUR);
  await world.runChores();
  await world.bank.decide(payment.id, 'succeeded');
  expect((await t.refetch(buyer, held)).tickets).toMatchObject([{ fullName: 'Private Traveller' }]);
});

test('money that comes after all for a hold with no travellers left is refunded', async () => {
  const { world, buyer, voyage } = await setUp();
  const held = await t.hold(world, buyer, voyage, { travellers });
  const payment = await t.startPaying(world, buyer, held);
  world.clock.advance(HOUR);
  await world.app.transaction((tx) => forgetTravellers(tx, eq(bookings.id, held.id)));
  await world.bank.decide(payment.id, 'succeeded');
  expect(await t.refetch(buyer, held)).toMatchObject({ tickets: [], refunds: [{ amount: 55_000 }] });
});

test.each([
  [1096, undefined],
  [180, { travellerRetention: 180 * DAY }],
])(
  'a ticket loses its traveller %i days after the trip, with what staff wrote, and its amounts stay',
  async (days, settings) => {
    const { world, buyer, voyage } = await setUp(settings);
    const { id, tickets } = await t.buy(world, buyer, voyage, { travellers: [...travellers, t.adult(world)] });
    const operator = await t.addOperatorOf(world, voyage);
    const body = {
      clientId: world.random.uuid(),
      tickets: [{ id: tickets[1].id, amount: 55_000 }],
      reason: 'Private Traveller fell ill',
    };
    await operator.api(refundOutsideRule, { params: { id }, body });
    const item = { kind: 'work_not_sent', subjectId: id, sealed: world.app.keyring.seal('Private') };
    await world.app.transaction((tx) => raiseAttention(tx, item));
    await world.settle();

    world.clock.advance(days * DAY);
    // Or the session would be cleared away as idle.
    await t.refetch(buyer, { id });
    await world.runChores();
    expect((await t.refetch(buyer, { id })).tickets[0].fullName).toBe('Private Traveller');
    await world.advance(2 * DAY);
    expect(await t.everythingIn(world)).not.toMatch(TRACES);
    expect(await t.refetch(buyer, { id })).toMatchObject({
      total: 110_000,
      tickets: [{ fullName: null, fare: 55_000 }, {}],
    });
    expect(await t.balances(world)).toEqual({ ledger: 55_000, bank: 55_000 });
  },
);

test("where a taxi was on a ride goes with its passenger's account, or else after the retention period", async () => {
  const { world } = await setUp({ travellerRetention: 180 * DAY });
  const [left] = [await addRide(world, 'finished'), await addRide(world, 'finished')];
  const ridesWithPositions = async () =>
    (await world.app.read(async ({ db }) => db.select().from(orders))).filter(({ positions }) => positions.accepted)
      .length;
  await payForOrder(world, left.passenger, left.orderId);
  await left.passenger.api(deleteMyAccount);
  await world.advance(179 * DAY);
  expect(await ridesWithPositions()).toBe(1);
  await world.advance(2 * DAY);
  expect(await ridesWithPositions()).toBe(0);
});
