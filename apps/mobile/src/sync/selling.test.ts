import { keepOnVoyage, listVoyageKeeps, recallKeep } from '@river-ferry/contract/office/keeps';
import { getManifest } from '@river-ferry/contract/office/voyages';
import { sellKeptPlaces } from '@river-ferry/contract/pier-sales';
import { newTicketCode } from '@river-ferry/domain/ticket-code';
import { MINUTE, SECOND } from '@river-ferry/domain/time';
import { expect, test } from 'vitest';
import { attentionItems } from '../../../server/src/features/attention/tables.ts';
import { addOperatorOf, addPerson, addVoyage, createWorld, hold } from '../../../server/src/testing/index.ts';
import { passengerListResource } from './resources/passenger-list.ts';
import { keepStock, keptSale, openStock } from './selling.ts';
import { createFleet } from './testing/index.ts';

async function setUp() {
  const world = await createWorld();
  const fleet = createFleet(world);
  const voyage = await addVoyage(world, { stops: 3, seats: 2 });
  const operator = await addOperatorOf(world, voyage);
  const mate = await addPerson(world, { crewOf: voyage.vesselId });
  const phone = await fleet.addPhone(mate, { app: 'captain' });
  async function launch() {
    keepStock(phone.phone, phone.account);
    await phone.show(passengerListResource, voyage.id);
    await fleet.pass(3 * SECOND);
  }
  await launch();
  const command = (route, params, body = {}) =>
    operator.api(route, { params, body: { clientId: world.random.uuid(), ...body } });
  const keep = await command(keepOnVoyage, voyage, { userId: mate.userId, from: 0, to: 2, count: 2 });
  await fleet.pass(3 * SECOND);

  const stock = async () => (await openStock(phone.phone, phone.account)).view().data;
  return {
    world,
    fleet,
    voyage,
    operator,
    phone,
    launch,
    stock,
    recall: () => command(recallKeep, keep),
    async sell(from, to, traveller = {}) {
      const wish = { from, to, tender: 'cash', travellers: [{ fareType: 'adult', ...traveller }] };
      const sale = keptSale((await stock()).trips[0], wish, () => newTicketCode(world.random.below));
      if (sale) await phone.account.outbox.enqueue(sellKeptPlaces, sale);
      return sale?.tickets[0].placeId ?? null;
    },
    aboard: () =>
      phone.account
        .open(passengerListResource, voyage.id)
        .view()
        .data.tickets.filter(({ usedAt }) => usedAt),
    conflicts: () => world.app.read(async ({ db }) => db.select().from(attentionItems)),
  };
}

test('with no signal kept places sell once a leg, through a restart and a lost reply, and the cash counts once', async () => {
  const { fleet, voyage, operator, phone, launch, stock, sell, aboard, conflicts } = await setUp();
  phone.setSignal('down');
  expect([await sell(0, 1, { lapChild: {} }), await sell(1, 2)]).toEqual(['1A', '1A']);
  await phone.restart();
  await launch();
  expect([await sell(0, 2), await sell(1, 2, { lapChild: {} }), await sell(1, 2), await sell(1, 2)]).toEqual([
    null,
    null,
    '1B',
    null,
  ]);
  const shown = async () => [(await stock()).cash, (await stock()).trips[0].places, aboard().length];
  expect(await shown()).toEqual([165_000, [], 4]);

  phone.network.spoilNext('/api/actions', { lose: 'reply' });
  phone.setSignal('up');
  for (let second = 0; second < 10; second++) {
    await fleet.pass(SECOND);
    expect(await shown()).toEqual([165_000, [], 4]);
  }
  expect((await operator.api(getManifest, { params: voyage })).items).toHaveLength(4);
  expect(await conflicts()).toEqual([]);
});

test('places recalled from a phone with no signal go on sale only after its sales have arrived', async () => {
  const { world, fleet, voyage, operator, phone, stock, sell, recall, conflicts } = await setUp();
  const passenger = await addPerson(world);
  phone.setSignal('down');
  await recall();
  expect(await sell(0, 2)).toBe('1A');
  await expect(hold(world, passenger, voyage)).rejects.toMatchObject({ code: 'too_few_places' });

  phone.setSignal('up');
  await fleet.pass(MINUTE);
  expect((await operator.api(listVoyageKeeps, { params: voyage })).items).toMatchObject([{ state: 'returned' }]);
  expect(await stock()).toMatchObject({ trips: [], recalled: [], cash: 110_000 });
  expect((await hold(world, passenger, voyage)).placeIds).toEqual(['1B']);
  expect(await conflicts()).toEqual([]);
});
