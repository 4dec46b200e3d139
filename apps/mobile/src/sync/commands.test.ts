import { holdPlaces } from '@river-ferry/contract/bookings';
import { replyOf, Unanswered } from '@river-ferry/contract/command-sender';
import { getManifest } from '@river-ferry/contract/office/voyages';
import { sellFreePlaces } from '@river-ferry/contract/pier-sales';
import { MINUTE, SECOND } from '@river-ferry/domain/time';
import { expect, test } from 'vitest';
import { addOperatorOf, addPerson, addVoyage, adult, createWorld } from '../../../server/src/testing/index.ts';
import { bookingsResource } from './resources/bookings.ts';
import { createFleet } from './testing/index.ts';

const REMINDER = { what: 'Sale', done: 'It went through' };
const SALES = '/api/crew/trips';

async function setUp() {
  const world = await createWorld();
  const fleet = createFleet(world);
  const voyage = await addVoyage(world, { stops: 2, seats: 8 });
  const operator = await addOperatorOf(world, voyage);
  const phone = await fleet.addPhone(await addPerson(world, { crewOf: voyage.vesselId }), { app: 'captain' });
  const sale = { from: 0, to: 1, tender: 'cash', total: 55_000, travellers: [{ fareType: 'adult' }] };

  /** Gives the reply or the error. */
  async function send(route, request, reminder = REMINDER) {
    const outcome = phone.account.commands.send(route, request, reminder).catch((error) => error);
    await fleet.pass(SECOND);
    return outcome;
  }
  return {
    world,
    fleet,
    voyage,
    phone,
    send,
    sell: () => send(sellFreePlaces, { params: { id: voyage.id }, body: sale }),
    sold: async () => (await operator.api(getManifest, { params: { id: voyage.id } })).items.length,
    lost: () => phone.account.commands.lost(),
    /** The signal goes with the next request to this address. */
    cutAt(url, fault) {
      phone.network.faultFor = (request) => {
        if (request.method !== 'POST' || !request.url.startsWith(url)) return undefined;
        phone.network.faultFor = () => undefined;
        phone.network.signal = 'down';
        return fault;
      };
    },
    async reconnect() {
      phone.setSignal('up');
      await fleet.pass(15 * SECOND);
    },
  };
}

test('a lost reply is asked for at once, and the same sale made again is a new one', async () => {
  const { phone, sell, sold, lost } = await setUp();
  phone.network.spoilNext(SALES, { lose: 'reply' });
  const [first, second] = [await sell(), await sell()];
  expect(first.tickets[0].code).not.toBe(second.tickets[0].code);
  expect([await sold(), lost()]).toEqual([2, []]);
});

test('an unknown sale outlives a restart, and holds back the next until the crew has been told of it', async () => {
  const { phone, sell, sold, lost, cutAt, reconnect } = await setUp();
  cutAt(SALES, { lose: 'reply' });
  expect(await sell()).toBeInstanceOf(Unanswered);
  await phone.restart();
  await phone.account.commands.acknowledge(lost()[0].clientId);
  expect(await sell()).toBeInstanceOf(Unanswered);
  expect(lost()).toMatchObject([{ reminder: REMINDER }]);

  await reconnect();
  expect(replyOf(sellFreePlaces, lost()[0])).toMatchObject({ total: 55_000, tickets: [{ status: 'used' }] });
  expect(await sell()).toMatchObject({ code: 'done_earlier' });
  await phone.restart();
  expect(await sell()).toMatchObject({ code: 'done_earlier' });
  expect(await sold()).toBe(1);

  await phone.account.commands.acknowledge(lost()[0].clientId);
  await sell();
  await phone.restart();
  expect([await sold(), lost()]).toEqual([2, []]);
});

test('a request that never came is told as such, and its delayed copy sells nothing', async () => {
  const { world, phone, sell, sold, lost, cutAt, reconnect } = await setUp();
  cutAt(SALES, { lose: 'request' });
  await sell();
  await reconnect();
  expect(lost()).toMatchObject([{ settlement: { error: { code: 'never_arrived' } } }]);

  const delayed = phone.network.requests.find(({ method, url }) => method === 'POST' && url.startsWith(SALES));
  expect((await world.transport(delayed)).status).toBe(409);
  await sell();
  expect([await sold(), lost()]).toEqual([1, []]);
});

test('a double tap sends one command', async () => {
  const { sell, sold, fleet, phone, voyage } = await setUp();
  const request = {
    params: { id: voyage.id },
    body: { from: 0, to: 1, tender: 'cash', total: 55_000, travellers: [{ fareType: 'adult' }] },
  };
  const tap = phone.account.commands.send(sellFreePlaces, request, REMINDER);
  expect(await sell()).toEqual(await tap);
  await fleet.pass(SECOND);
  expect(await sold()).toBe(1);
});

test('a lost hold is among the saved bookings by the time that it is taken up, and its passport is not stored', async () => {
  const { world, fleet, voyage, phone, send, lost, cutAt } = await setUp();
  const traveller = adult(world);
  const body = { voyageId: voyage.id, from: voyage.from, to: voyage.to, travellers: [traveller] };
  cutAt('/api/bookings', { lose: 'reply' });
  await send(holdPlaces, { body }, { what: 'Hold' });
  expect(JSON.stringify(lost())).not.toContain(traveller.document.number);
  await fleet.pass(MINUTE);

  phone.network.signal = 'up';
  await phone.phone.link.probe();
  const hold = await phone.account.commands.takeUp(holdPlaces);
  expect(phone.account.open(bookingsResource).view().data).toMatchObject([{ id: hold.id, status: 'held' }]);
  expect(lost()).toEqual([]);
});

test('the next user of the phone inherits no unknown command', async () => {
  const { phone, sell, lost, cutAt } = await setUp();
  cutAt(SALES, { lose: 'reply' });
  await sell();
  await phone.phone.signOut();
  await phone.restart();
  expect(lost()).toEqual([]);
});
