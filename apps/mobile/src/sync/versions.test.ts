import { getMe, updateProfile } from '@river-ferry/contract/accounts';
import { getBooking, returnTicket } from '@river-ferry/contract/bookings';
import { Outdated } from '@river-ferry/contract/client';
import { APP_VERSION_HEADER } from '@river-ferry/contract/versions';
import { MINUTE, SECOND } from '@river-ferry/domain/time';
import { errorTexts } from '@river-ferry/texts/error-text';
import { expect, test } from 'vitest';
import { addPerson, addVoyage, buy, createWorld, refetch } from '../../../server/src/testing/index.ts';
import { judge, recordScan } from './gangway.ts';
import { downloadLists } from './list-downloads.ts';
import { bookingsResource } from './resources/bookings.ts';
import { passengerListResource } from './resources/passenger-list.ts';
import { createFleet } from './testing/index.ts';

/** The world's server as a later release: `revise` sees every value of every reply. */
function laterRelease(world, revise) {
  async function transport(request) {
    const { status, headers, text } = await world.transport(request);
    const body = JSON.stringify(JSON.parse(await text(), revise));
    return { status, headers, text: async () => body };
  }
  return { server: world.server, transport };
}

async function setUp() {
  const world = await createWorld();
  const fleet = createFleet(world);
  const voyage = await addVoyage(world);
  const person = await addPerson(world);
  const [first, second] = [await buy(world, person, voyage), await buy(world, person, voyage)];
  return { world, fleet, voyage, person, first, second };
}

const shown = (phone) => phone.account.open(bookingsResource).view();

test('a refund reason that the app has never heard of hides nothing, also after a restart with no signal', async () => {
  const { world, fleet, person, first, second } = await setUp();
  const params = { id: first.tickets[0].id };
  const body = { clientId: world.random.uuid(), refund: Math.round(first.total * 0.9) };
  await person.api(returnTicket, { params, body });
  const server = laterRelease(world, (name, value) => (name === 'reason' ? 'low_water' : value));

  const phone = await fleet.addPhone(person, { server });
  const expected = [{ id: second.id }, { id: first.id, refunds: [{ reason: 'low_water' }] }];
  expect(shown(phone)).toMatchObject({ data: expected, error: null });
  expect(phone.phone.link.isOnline).toBe(true);

  phone.setSignal('down');
  await phone.restart();
  await fleet.settle();
  expect(shown(phone).data).toMatchObject(expected);
});

test('a booking that the app cannot read hides no other, and its saved ticket stays', async () => {
  const { world, fleet, voyage, person, first, second } = await setUp();
  const phone = await fleet.addPhone(person);
  phone.network.server = laterRelease(world, (_, value) => (value?.id === first.id ? { ...value, trip: [] } : value));
  const third = await buy(world, person, voyage);

  await phone.account.open(bookingsResource).refresh();
  expect(shown(phone).data.map(({ id }) => id)).toEqual([third.id, second.id, first.id]);
  expect(shown(phone).data[2].tickets).toEqual(first.tickets);
  const failure = await phone.account.api(getBooking, { params: { id: first.id } }).catch((error) => error);
  expect(errorTexts.en(failure)).toBe('This needs a newer version of the app. Update it and try again.');
});

test('below the minimum the app asks for an update, shows its tickets, boards and keeps its outbox', async () => {
  const { world, fleet, voyage, person, first } = await setUp();
  const phone = await fleet.addPhone(person);
  const crew = await fleet.addPhone(await addPerson(world, { crewOf: voyage.vesselId }), { app: 'captain' });
  downloadLists(crew.phone, crew.account);
  await fleet.settle();
  const later = await world.addInstance({ settings: { minAppVersion: '10.0.0' } });
  for (const each of [phone, crew]) each.network.server = later;

  await phone.account.outbox.enqueue(updateProfile, { name: 'Queued Name' });
  const list = () => crew.account.open(passengerListResource, voyage.id).view().data;
  const judgement = judge(list(), first.tickets[0].qr, 0);
  await recordScan(crew.account.outbox, judgement);
  await phone.restart();
  await fleet.pass(10 * MINUTE);

  expect([phone.phone.link.isOutdated, crew.phone.link.isOutdated]).toEqual([true, true]);
  expect(phone.account.status).toBe('signed_in');
  expect(shown(phone).data).toHaveLength(2);
  expect([judgement.verdict, judge(list(), first.tickets[0].qr, 0).verdict]).toEqual(['accepted', 'already_used']);
  expect([...phone.account.outbox.items, ...crew.account.outbox.items]).toMatchObject([
    { state: 'queued' },
    { state: 'queued' },
  ]);

  for (const each of [phone, crew]) each.network.server = world;
  await fleet.pass(40 * SECOND);
  expect(phone.phone.link.isOutdated).toBe(false);
  expect((await person.api(getMe)).name).toBe('Queued Name');
  expect((await refetch(person, first)).tickets[0].status).toBe('used');
});

test('a request that names no version is served whatever the minimum, and so is one from that version on', async () => {
  const { world, person } = await setUp();
  const later = await world.addInstance({ settings: { minAppVersion: '0.10.0' } });
  async function statusFor(version) {
    const headers = { authorization: `Bearer ${person.token}`, ...(version && { [APP_VERSION_HEADER]: version }) };
    return (await later.transport({ method: 'GET', url: '/api/me', headers })).status;
  }
  const statuses = await Promise.all([undefined, '0.9.0', '0.10.0', '1.0.0'].map(statusFor));
  expect(statuses).toEqual([200, 426, 200, 200]);
  await expect(later.apiFor(person.token)(getMe)).rejects.toThrow(Outdated);
});
