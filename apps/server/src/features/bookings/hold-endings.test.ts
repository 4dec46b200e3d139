import { scanTicket } from '@river-ferry/contract/boarding';
import { listBookings, readHoldEnd, releaseHold, returnTicket } from '@river-ferry/contract/bookings';
import { listNotifications } from '@river-ferry/contract/notifications';
import { cancelVoyage } from '@river-ferry/contract/office/disruptions';
import { topic } from '@river-ferry/contract/topics';
import { HOUR, MINUTE, SECOND } from '@river-ferry/domain/time';
import { expect, test } from 'vitest';
import {
  act,
  addOperatorOf,
  addPerson,
  addVoyage,
  buy,
  createWorld,
  hold,
  holdChange,
  pay,
  refetch,
  startPaying,
} from '../../testing/index.ts';
import { openSocket } from '../../testing/sockets.ts';

async function scene() {
  const world = await createWorld();
  const [person, voyage] = [await addPerson(world), await addVoyage(world)];
  const later = await addVoyage(world, { stops: voyage.piers, departsIn: 78 * HOUR });
  const command = () => ({ clientId: world.random.uuid() });
  return {
    world,
    person,
    voyage,
    later,
    command,
    listed: async () => (await person.api(listBookings, { query: { ended: 'unread' } })).items.map(({ id }) => id),
    cancel: async (trip) => (await addOperatorOf(world, trip)).api(cancelVoyage, { params: trip, body: command() }),
    async toldOf({ id }) {
      await world.advance(2 * SECOND);
      const { items } = await person.api(listNotifications, { query: {} });
      return items.filter(({ refId }) => refId === id).map(({ body }) => body.split(': ').at(-1));
    },
  };
}

test.each([
  ['lapses', ({ world }) => world.advance(15 * MINUTE), 'the time to pay ran out.'],
  ['loses its voyage', ({ cancel, voyage }) => cancel(voyage), 'this trip can no longer carry you.'],
  [
    'gives way to another date',
    ({ world, person, later }, { id }) => hold(world, person, later, { replaces: id }),
    'your newer booking replaced it.',
  ],
])('a hold that %s is told of, and listed until that is read', async (_, end, words) => {
  const set = await scene();
  const { world, person, voyage, listed, toldOf } = set;
  const held = await hold(world, person, voyage);
  expect((await person.api(readHoldEnd, { params: held })).isEndRead).toBe(false);
  await end(set, held);
  expect(await toldOf(held)).toEqual([words]);
  expect(await listed()).toContain(held.id);
  await person.api(readHoldEnd, { params: held });
  expect(await listed()).not.toContain(held.id);
});

test('a hold that its owner cancels, or redoes on the same voyage, is no news', async () => {
  const { world, person, voyage, command, listed, toldOf } = await scene();
  const first = await hold(world, person, voyage);
  const second = await hold(world, person, voyage, { replaces: first.id });
  await person.api(releaseHold, { params: second, body: command() });
  expect([await toldOf(first), await toldOf(second), await listed()]).toEqual([[], [], []]);
});

test.each([
  [
    'returned',
    async ({ person, command }, old, change) => {
      await person.api(returnTicket, { params: old.tickets[0], body: { ...command(), refund: 49_500 } });
      expect((await refetch(person, change)).status).toBe('failed');
    },
  ],
  [
    'used',
    async ({ world, voyage }, old) => {
      const crew = await addPerson(world, { crewOf: voyage.vesselId });
      await act(world, crew, scanTicket, { tripId: voyage.id, code: old.tickets[0].qr, stop: 0 });
    },
  ],
  ['cancelled', ({ cancel, voyage }) => cancel(voyage)],
])('a change of date ends, and says so, once its old ticket is %s', async (_, spend) => {
  const set = await scene();
  const { world, person, voyage, later, toldOf } = set;
  const old = await buy(world, person, voyage, { travellers: 2 });
  const changeOf = (index) =>
    holdChange(world, person, old, later, { refund: 49_500, tickets: [{ ticketId: old.tickets[index].id }] });
  const [change, other] = [await changeOf(0), await changeOf(1)];
  await spend(set, old, change);
  expect(await toldOf(change)).toEqual(['the old ticket was returned, used or cancelled.']);
  expect(await refetch(person, change)).toMatchObject({ status: 'failed', endCause: 'old_ticket_gone' });
  expect((await refetch(person, other)).status).toBe(_ === 'cancelled' ? 'failed' : 'held');
  await hold(world, await addPerson(world), later, { placeIds: change.placeIds });
});

test('a changed ticket names the booking that took its place', async () => {
  const { world, person, voyage, later } = await scene();
  const old = await buy(world, person, voyage, { travellers: 2 });
  const terms = { refund: 49_500, tickets: [{ ticketId: old.tickets[0].id }] };
  const { id } = await pay(world, person, await holdChange(world, person, old, later, terms));
  expect((await refetch(person, old)).tickets.map(({ changedTo }) => changedTo)).toEqual([id, null]);
});

test('another device hears of a payment when it starts', async () => {
  const { world, person, voyage } = await scene();
  const held = await hold(world, person, voyage);
  await world.app.hub.flush();
  const socket = await openSocket(await world.listen(), person.token);
  const own = topic('user', person.userId);
  await socket.subscribe(own);
  await startPaying(world, person, held);
  await world.app.hub.flush();
  expect(await socket.eventsOn(own)).toContainEqual({ kind: 'changed', what: 'booking', id: held.id });
});
