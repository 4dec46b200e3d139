import { updateProfile } from '@river-ferry/contract/accounts';
import { returnTicket } from '@river-ferry/contract/bookings';
import { listNotifications } from '@river-ferry/contract/notifications';
import { DAY, HOUR, MINUTE, SECOND } from '@river-ferry/domain/time';
import { describe, expect, test } from 'vitest';
import { changeTrip, lockPlaces } from '../../../server/src/features/bookings/index.ts';
import { notify } from '../../../server/src/features/notifications/index.ts';
import { addPerson, addPier, addVoyage, buy, createWorld, hold, pay } from '../../../server/src/testing/index.ts';
import { addSharedRide, holdSeats } from '../../../server/src/testing/shared-rides.ts';
import { kmNorth } from '../../../server/src/testing/taxi.ts';
import { showsTheSame } from './notifications.ts';
import { createFleet } from './testing/index.ts';

async function setUp(options = {}) {
  const world = await createWorld();
  const fleet = createFleet(world);
  const person = await addPerson(world);
  const phone = await fleet.addPhone(person, options);
  const tell = (title, { app = 'passenger', refId = world.random.uuid() } = {}) =>
    world.app.transaction((tx) =>
      notify(tx, person.userId, {
        type: 'status',
        refId,
        title: { en: title, ru: title },
        body: { en: 'Body', ru: 'Текст' },
        opens: { app, path: '/trips' },
      }),
    );
  const titles = (device = phone) => device.shown.map(({ title }) => title);
  return { world, fleet, person, phone, tell, titles };
}

describe('notifications', () => {
  test('come over the socket, to the app that they are for', async () => {
    const { fleet, person, tell, titles } = await setUp();
    const captainApp = await fleet.addPhone(person, { app: 'captain' });
    await tell('For the passenger');
    await tell('For the captain', { app: 'captain' });
    await fleet.settle();
    expect(titles()).toEqual(['For the passenger']);
    expect(titles(captainApp)).toEqual(['For the captain']);
    expect((await person.api(listNotifications, { query: {} })).items).toEqual([]);
  });

  test('come by polling where sockets are blocked', async () => {
    const { fleet, tell, titles } = await setUp({ blocksSockets: true });
    await tell('Polled');
    await fleet.pass(15 * SECOND);
    expect(titles()).toEqual(['Polled']);
  });

  test('wait an hour for the next launch, which shows the latest about each thing', async () => {
    const { world, fleet, phone, tell, titles } = await setUp();
    phone.kill();
    await tell('Too old');
    world.clock.advance(HOUR);
    const refId = world.random.uuid();
    await tell('On the way', { refId });
    await tell('Arrived', { refId });
    await phone.restart();
    await fleet.settle();
    expect(titles()).toEqual(['Arrived']);
  });

  test("show once, even if the server doesn't hear that they were shown", async () => {
    const { fleet, phone, tell, titles } = await setUp();
    phone.network.faultFor = ({ url }) => (url.endsWith('/shown') ? { lose: 'request' } : undefined);
    await tell('Once');
    await fleet.settle();
    await phone.restart();
    await fleet.pass(MINUTE);
    expect(titles()).toEqual(['Once']);
  });

  test('are reported again at a calm pace while writes fail and an action waits', async () => {
    const { fleet, person, phone, tell } = await setUp();
    phone.network.faultFor = ({ method }) => (method === 'POST' ? { delayRequest: 100, lose: 'request' } : undefined);
    await phone.account.outbox.enqueue(updateProfile, { name: 'New Name' });
    for (const title of ['First', 'Second', 'Third']) {
      await tell(title);
      await fleet.pass(50);
    }
    await fleet.pass(30 * SECOND);
    expect(phone.network.requests.filter(({ method }) => method === 'POST').length).toBeLessThan(25);

    phone.network.faultFor = () => undefined;
    await fleet.pass(11 * SECOND);
    expect((await person.api(listNotifications, { query: {} })).items).toEqual([]);
  });
});

describe('boarding reminders', () => {
  test('of a shared ride count from the passenger’s own point', async () => {
    const { world, fleet, person, phone } = await setUp();
    const [from, to] = [await addPier(world, kmNorth(10)), await addPier(world, kmNorth(20))];
    const ride = await addSharedRide(world);
    await pay(world, person, await holdSeats(world, person, ride, 1, { from: from.id, to: to.id }));
    await fleet.settle();
    const pickUp = Date.parse(ride.plan.departAt) + 24 * MINUTE;
    expect(phone.reminders.map(({ at, trip }) => [(pickUp - at) / MINUTE, trip.from.pierId])).toEqual([
      [60, from.id],
      [15, from.id],
    ]);
  });

  test('follow a sale, a delay and a return', async () => {
    const { world, fleet, person, phone } = await setUp();
    const voyage = await addVoyage(world);
    const minutesBefore = async () => {
      await fleet.settle();
      return phone.reminders.map(({ at }) => (voyage.departAt - at) / MINUTE);
    };
    await hold(world, person, voyage);
    expect(await minutesBefore()).toEqual([]);
    const { tickets } = await buy(world, person, voyage);
    expect(await minutesBefore()).toEqual([60, 15]);

    await world.app.transaction(async (tx) => {
      const { trip } = await lockPlaces(tx, voyage.id);
      await changeTrip(tx, trip, { stops: trip.stops.map((stop) => ({ ...stop, delayMin: 10 })) });
    });
    expect(await minutesBefore()).toEqual([50, 5]);

    const body = { clientId: world.random.uuid(), refund: 49_500 };
    await person.api(returnTicket, { params: { id: tickets[0].id }, body });
    expect(await minutesBefore()).toEqual([]);
  });

  test('are only the nearest few, one for each boarding, and obey the setting with no signal', async () => {
    const { world, fleet, person, phone } = await setUp();
    const soon = await addVoyage(world, { departsIn: 30 * MINUTE });
    await buy(world, person, soon);
    await buy(world, person, soon);
    for (let days = 7; days > 0; days--) await buy(world, person, await addVoyage(world, { departsIn: days * DAY }));
    await fleet.settle();
    expect(phone.reminders).toHaveLength(12);
    expect(phone.reminders.filter(({ trip }) => trip.id === soon.id)).toMatchObject([{ minutesBefore: 15 }]);

    phone.setSignal('down');
    await phone.account.outbox.enqueue(updateProfile, {
      notifications: { boarding: false, status: true, offer: true },
    });
    expect(phone.reminders).toEqual([]);
  });
});

test.each([
  ['/booking/1', '/booking/1', false],
  ['/booking/1', '/booking/1/chat', false],
  ['/booking/1/chat', '/booking/1', false],
  ['/booking/2/pay', '/booking/1', false],
  ['/booking/1/pay', '/booking/1', true],
  ['/ride/1/chat/2', '/ride/1/chat/2', true],
  ['/order/1', '/order/1', true],
])('on the screen %s, news for %s is left out: %s', (screen, path, expected) => {
  expect(showsTheSame(screen, path)).toBe(expected);
});
