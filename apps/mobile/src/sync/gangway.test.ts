import { getPassengerList, markVoyage, undoCheckIn } from '@river-ferry/contract/boarding';
import { returnTicket } from '@river-ferry/contract/bookings';
import { DAY, HOUR, MINUTE, SECOND } from '@river-ferry/domain/time';
import { expect, test } from 'vitest';
import { attentionItems } from '../../../server/src/features/attention/tables.ts';
import { scans } from '../../../server/src/features/boarding/tables.ts';
import { createTrips, readTrip } from '../../../server/src/features/trips/index.ts';
import { crew } from '../../../server/src/features/vessels/tables.ts';
import {
  addPerson,
  addVoyage,
  adult,
  buy,
  childDocument,
  createWorld,
  refetch,
} from '../../../server/src/testing/index.ts';
import { onAnotherPhone } from '../../../server/src/testing/people.ts';
import { judge, recordScan, restOfParty, undoOutcomes } from './gangway.ts';
import { downloadLists } from './list-downloads.ts';
import { crewTripsResource } from './resources/crew-trips.ts';
import { passengerListResource } from './resources/passenger-list.ts';
import { createFleet } from './testing/index.ts';

async function setUp() {
  const world = await createWorld();
  const fleet = createFleet(world);
  const voyage = await addVoyage(world, { stops: 3 });
  const passenger = await addPerson(world);
  const mate = await addPerson(world, { crewOf: voyage.vesselId });

  async function addCrewPhone() {
    const phone = await fleet.addPhone(await onAnotherPhone(world, mate), { app: 'captain' });
    downloadLists(phone.phone, phone.account);
    await fleet.settle();
    const list = (id = voyage.id) => phone.account.open(passengerListResource, id).view().data;
    async function scan(text, stop = 0) {
      const judgement = judge(list(), text, stop);
      await recordScan(phone.account.outbox, judgement);
      return judgement.verdict;
    }
    return { phone, list, scan };
  }

  return {
    world,
    fleet,
    voyage,
    passenger,
    mate,
    addCrewPhone,
    sell: (options?) => buy(world, passenger, voyage, options),
    giveBack: (ticket) =>
      passenger.api(returnTicket, { params: ticket, body: { clientId: world.random.uuid(), refund: 99_000 } }),
    rowsOf: (table) => world.app.read(async ({ db }) => db.select().from(table)),
  };
}

test('Scanner waits on the network: with requests hanging, verdicts come from the list and sync later', async () => {
  const { fleet, passenger, sell, addCrewPhone, rowsOf } = await setUp();
  const booking = await sell();
  const { phone, scan } = await addCrewPhone();
  phone.setSignal('hanging');
  const { qr, code } = booking.tickets[0];
  expect([await scan(qr, 1), await scan(qr), await scan(code.toLowerCase())]).toEqual([
    'wrong_stop',
    'accepted',
    'already_used',
  ]);
  expect(await rowsOf(scans)).toEqual([]);

  phone.setSignal('up');
  await fleet.pass(2 * MINUTE);
  expect((await refetch(passenger, booking)).tickets).toMatchObject([{ usedAt: '2027-06-01T09:00:00+03:00' }]);
  expect(await rowsOf(scans)).toHaveLength(3);
  expect(await rowsOf(attentionItems)).toEqual([]);
});

test('Offline scan lost: returned online meanwhile, the holder shows aboard after a restart and after sync', async () => {
  const { fleet, voyage, sell, giveBack, addCrewPhone, rowsOf } = await setUp();
  const [ticket] = (await sell()).tickets;
  const { phone, scan, list } = await addCrewPhone();
  phone.setSignal('down');
  await giveBack(ticket);
  expect(await scan(ticket.qr)).toBe('accepted');
  await phone.restart();
  expect((await phone.show(passengerListResource, voyage.id)).data.tickets).toMatchObject([{ status: 'used' }]);

  phone.setSignal('up');
  await fleet.pass(5 * SECOND);
  expect(list().tickets).toMatchObject([{ status: 'refunded', usedAt: '2027-06-01T09:00:00+03:00' }]);
  expect(await rowsOf(attentionItems)).toMatchObject([{ kind: 'returned_but_boarded', subjectId: ticket.id }]);
});

test('with no signal a signed ticket sold after the download boards once; an altered or foreign one does not', async () => {
  const { world, fleet, passenger, sell, giveBack, addCrewPhone } = await setUp();
  const [returned] = (await sell()).tickets;
  await giveBack(returned);
  const { phone, scan, list } = await addCrewPhone();
  phone.setSignal('down');
  const booking = await sell({ travellers: 2 });
  const [late, typed] = booking.tickets;
  const [foreign] = (await buy(world, passenger, await addVoyage(world))).tickets;

  const verdicts = [];
  const altered = typed.qr.replace('.adult.', '.child.');
  for (const text of [late.qr, late.qr, late.code, typed.code, altered, foreign.qr, returned.qr, 'hello']) {
    verdicts.push(await scan(text));
  }
  expect(verdicts.join(' ')).toBe('accepted already_used already_used unknown unknown wrong_trip returned unknown');

  phone.setSignal('up');
  await fleet.pass(5 * SECOND);
  expect((await refetch(passenger, booking)).tickets.map(({ status }) => status)).toEqual(['used', 'valid']);
  expect(list().tickets.find(({ code }) => code === late.code)).toMatchObject({ fullName: 'Test Traveller' });
});

test("online, the list follows sales, returns and another phone's scans, and matches the server's", async () => {
  const { fleet, voyage, mate, sell, giveBack, addCrewPhone } = await setUp();
  const [bow, stern] = [await addCrewPhone(), await addCrewPhone()];
  const [returned, scanned] = (await sell({ travellers: 10 })).tickets;
  await fleet.pass(2 * SECOND);
  await giveBack(returned);
  await bow.scan(scanned.qr);
  await fleet.pass(2 * SECOND);
  expect([await stern.scan(returned.qr), await stern.scan(scanned.qr)]).toEqual(['returned', 'already_used']);
  const { tickets } = await mate.api(getPassengerList, { params: voyage, query: {} });
  expect(new Set(stern.list().tickets)).toEqual(new Set(tickets));
});

test('lap children, undoing and marks show at once with no signal, as the server later has them', async () => {
  const { world, fleet, voyage, sell, addCrewPhone } = await setUp();
  const lapChild = { document: childDocument(world, '2025-01-01') };
  const { tickets } = await sell({ travellers: [adult(world, { lapChild }), adult(world), adult(world)] });
  const { phone, scan, list } = await addCrewPhone();
  phone.setSignal('down');
  await scan(tickets[1].qr);
  await scan(tickets[2].qr);
  await phone.account.outbox.enqueue(undoCheckIn, { tripId: voyage.id, code: tickets[2].code });
  await phone.account.outbox.enqueue(markVoyage, { tripId: voyage.id, stop: 0, mark: 'departed' });

  const shown = () => [list().trip.status, ...tickets.map(({ code }) => judge(list(), code).verdict)];
  const expected = ['departed', 'already_used', 'already_used', 'accepted', 'accepted'];
  expect(shown()).toEqual(expected);
  expect(restOfParty(list(), judge(list(), tickets[0].code).ticket)).toHaveLength(2);
  phone.setSignal('up');
  await fleet.pass(5 * SECOND);
  expect(shown()).toEqual(expected);
});

test('of a hundred voyages the nearest and the booked are saved, and fetched again only when they change', async () => {
  const { world, fleet, voyage, sell, addCrewPhone } = await setUp();
  const { trip } = await world.app.read((scope) => readTrip(scope, voyage.id));
  const earlierBy = (time) => ({
    ...trip,
    id: undefined,
    stops: trip.stops.map((stop) => ({ ...stop, departAt: stop.departAt - time, arriveAt: stop.arriveAt - time })),
  });
  const drafts = Array.from({ length: 100 }, (_, index) => earlierBy((100 - index) * MINUTE));
  const ids = await world.app.transaction((tx) => createTrips(tx, drafts));
  await sell();
  const { phone, list } = await addCrewPhone();
  expect(ids.filter((id) => list(id))).toEqual(ids.slice(0, 30));
  expect(list().tickets).toHaveLength(1);

  await fleet.pass(5 * SECOND);
  phone.network.requests.length = 0;
  await sell();
  await fleet.pass(6 * MINUTE);
  expect(list().tickets).toHaveLength(2);
  const fetched = [...ids, voyage.id].filter((id) => phone.network.requests.some(({ url }) => url.includes(id)));
  expect(fetched).toEqual([...ids.slice(0, 3), voyage.id]);
});

test('the list leaves the phone a day after the trip, with no signal too, and at once when the job ends', async () => {
  const { world, fleet, voyage, sell, addCrewPhone } = await setUp();
  await sell();
  const [away, dismissed] = [await addCrewPhone(), await addCrewPhone()];
  const names = async ({ phone }) =>
    (await phone.disk.query("select 1 from rows where json like '%Traveller%'", [])).length;
  away.phone.setSignal('down');
  await world.app.transaction(async (tx) => tx.db.delete(crew));
  await dismissed.phone.account.open(passengerListResource, voyage.id).refresh();
  expect([await names(away), await names(dismissed)]).toEqual([1, 0]);

  world.clock.advance(32 * HOUR + DAY - MINUTE);
  await fleet.pass(30 * SECOND);
  expect(await names(away)).toBe(1);
  await fleet.pass(MINUTE);
  expect(await names(away)).toBe(0);
});

test("a mark reaches the list of trips on the crew's other phones", async () => {
  const { fleet, voyage, addCrewPhone } = await setUp();
  const [bridge, gangway] = [await addCrewPhone(), await addCrewPhone()];
  await fleet.pass(MINUTE);
  await bridge.phone.account.outbox.enqueue(markVoyage, { tripId: voyage.id, stop: 0, mark: 'departed' });
  await fleet.settle();
  expect((await gangway.phone.show(crewTripsResource)).data).toMatchObject([{ status: 'departed' }]);
});

test.each([
  ['while the app is open', false],
  ['between two starts', true],
])('a clock that jumps ahead with no signal %s does not take the list', async (_, isClosed) => {
  const { fleet, voyage, sell, addCrewPhone } = await setUp();
  await sell();
  const { phone } = await addCrewPhone();
  phone.setSignal('down');
  if (isClosed) phone.kill();
  phone.skew = 5 * DAY;
  await fleet.pass(MINUTE);
  for (let start = 0; start < 6; start++) await phone.restart();
  await fleet.pass(MINUTE);
  expect((await phone.show(passengerListResource, voyage.id)).data.tickets).toHaveLength(1);
});

test("an undo that leaves the same account's other phone's scan says so, and shows the passenger aboard", async () => {
  const { fleet, voyage, sell, addCrewPhone } = await setUp();
  const [{ code }] = (await sell()).tickets;
  const [bow, stern] = [await addCrewPhone(), await addCrewPhone()];
  stern.phone.setSignal('down');
  await bow.scan(code);
  await fleet.pass(MINUTE);
  await stern.scan(code);
  const { outbox } = stern.phone.account;
  await outbox.enqueue(undoCheckIn, { tripId: voyage.id, code });
  const heard = [];
  outbox.answered.listen((items) => heard.push(...undoOutcomes(items), stern.list().tickets[0].status));

  stern.phone.setSignal('up');
  await fleet.pass(5 * SECOND);
  expect(heard).toEqual([{ code, usedAt: '2027-06-01T09:00:00+03:00' }, 'used']);
  expect([bow, stern].map(({ list }) => list().tickets[0].status)).toEqual(['used', 'used']);
});
