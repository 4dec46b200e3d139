import { returnTicket } from '@river-ferry/contract/bookings';
import { sendPosition } from '@river-ferry/contract/captains';
import { createLink, getLink, revokeLink } from '@river-ferry/contract/links';
import { deleteMyAccount } from '@river-ferry/contract/privacy';
import { setRideStatus } from '@river-ferry/contract/taxi';
import { formatTicketCode } from '@river-ferry/domain/ticket-code';
import { HOUR, MINUTE } from '@river-ferry/domain/time';
import { expect, test } from 'vitest';
import { answers } from '../../infra/tables.ts';
import { act, addPerson, addVoyage, adult, alterTrip, buy, createWorld } from '../../testing/index.ts';
import { addRide, kmNorth, orderTaxi } from '../../testing/taxi.ts';
import { shareLinks } from './tables.ts';

function visit(world, url, language = 'en-GB') {
  return world.server.inject({ url: new URL(url).pathname, headers: { 'accept-language': language } });
}

async function sharedTicket() {
  const world = await createWorld();
  const [person, voyage] = [await addPerson(world), await addVoyage(world)];
  const traveller = adult(world, { placeId: '3C' });
  const [ticket] = (await buy(world, person, voyage, { travellers: [traveller] })).tickets;
  const params = { kind: 'ticket', id: ticket.id };
  const { url } = await person.api(createLink, { params });
  const text = async () => (await visit(world, url)).body;
  return { world, person, voyage, traveller, ticket, params, url, text };
}

test('a ticket opens with no account, in the visitor’s language, and says nothing of its traveller', async () => {
  const { world, person, traveller, ticket, url } = await sharedTicket();
  const { statusCode, headers, body } = await visit(world, url);
  expect(statusCode).toBe(200);
  expect(headers).toMatchObject({
    'cache-control': 'no-store',
    'referrer-policy': 'no-referrer',
    'x-robots-tag': 'noindex, nofollow',
  });
  for (const shown of ['Seat 3C', formatTicketCode(ticket.code), 'Ticket QR code']) expect(body).toContain(shown);
  const { fullName, number, birthDate } = traveller.document;
  for (const secret of [fullName, number, birthDate, person.phone, person.email, ticket.id]) {
    expect(body).not.toContain(secret);
  }
  expect((await visit(world, url, 'ru-RU,en;q=0.8')).body).toContain('Место 3C');

  const stored = await world.app.read(async ({ db }) => [
    await db.select().from(shareLinks),
    await db.select().from(answers),
  ]);
  expect(url).toMatch(/\/s\/[\w-]{24}$/);
  expect(JSON.stringify(stored)).not.toContain(url.slice(-24));
});

test('it follows a delay and a cancellation, whose reason stays text', async () => {
  const { world, voyage, text } = await sharedTicket();
  const notice = '<script>fog</script>';
  await alterTrip(world, voyage, ({ stops }) => ({ notice, stops: stops.map((stop) => ({ ...stop, delayMin: 40 })) }));
  expect(await text()).toMatch(/Delayed by 40\smin.*It now leaves at 15:40.*&lt;script&gt;fog/);
  await alterTrip(world, voyage, () => ({ status: 'cancelled' }));
  expect(await text()).toContain('The trip is cancelled');
  expect(await text()).not.toContain('<img');
});

test('it is the same link until revoked, and then never again', async () => {
  const { world, person, params, url } = await sharedTicket();
  expect(await person.api(createLink, { params })).toEqual({ url });
  expect(await person.api(getLink, { params })).toEqual({ url });
  await person.api(revokeLink, { params });
  expect(await person.api(getLink, { params })).toEqual({ url: null });

  const fresh = await person.api(createLink, { params });
  const [revoked, unknown] = [await visit(world, url), await visit(world, 'http://localhost/s/unknown')];
  expect([revoked.statusCode, revoked.body]).toEqual([404, unknown.body]);
  expect((await visit(world, fresh.url)).statusCode).toBe(200);
});

test('it lapses six hours after the expected arrival, or an hour after a marked one', async () => {
  const { world, person, voyage, params, url } = await sharedTicket();
  const status = async () => (await visit(world, url)).statusCode;
  world.clock.advance(37 * HOUR - 1);
  expect(await status()).toBe(200);
  world.clock.advance(1);
  expect(await status()).toBe(404);
  await expect(person.api(createLink, { params })).rejects.toMatchObject({ code: 'not_shareable' });

  const arrivedAt = world.clock.now();
  await alterTrip(world, voyage, ({ stops }) => ({ stops: [stops[0], { ...stops[1], delayMin: 360, arrivedAt }] }));
  world.clock.advance(HOUR - 1);
  expect(await status()).toBe(200);
  world.clock.advance(1);
  expect(await status()).toBe(404);
});

test('a returned ticket loses its code, and deleting the account ends the link', async () => {
  const { world, person, ticket, url, text } = await sharedTicket();
  await person.api(returnTicket, { params: ticket, body: { clientId: world.random.uuid(), refund: 49_500 } });
  await world.settle();
  expect(await text()).toContain('Ticket returned');
  expect(await text()).not.toContain(formatTicketCode(ticket.code));
  await person.api(deleteMyAccount);
  expect((await visit(world, url)).statusCode).toBe(404);
});

test('only the passenger can make, read or revoke a link', async () => {
  const { world, params, url } = await sharedTicket();
  const { orderId, captain } = await addRide(world, 'accepted');
  for (const route of [createLink, getLink, revokeLink]) {
    for (const theirs of [params, { kind: 'order', id: orderId }]) {
      await expect(captain.api(route, { params: theirs })).rejects.toMatchObject({ code: 'not_found' });
    }
  }
  expect((await visit(world, url)).statusCode).toBe(200);
});

test('a ride shows its stage and its boat, and the boat’s place only until it ends', async () => {
  const world = await createWorld();
  const { orderId, passenger, captain } = await addRide(world, 'accepted');
  const { url } = await passenger.api(createLink, { params: { kind: 'order', id: orderId } });
  const text = async () => (await visit(world, url)).body;
  expect(await text()).toMatch(/on its way to the pickup.*1\.0\skm to go.*Test Boat.*TEST 1/s);
  expect(await text()).not.toContain('Test Passenger');

  for (const status of ['arriving', 'on_board']) await act(world, captain, setRideStatus, { orderId, status });
  await captain.api(sendPosition, { body: kmNorth(2) });
  expect(await text()).toMatch(/On board.*3\.0\skm to go.*09:00.*≈ 09:0[78].*mlat=/s);
  world.clock.advance(10 * MINUTE);
  expect(await text()).toMatch(/last signal came 10\smin ago/);

  await act(world, captain, setRideStatus, { orderId, status: 'finished' });
  expect(await text()).toContain('The ride is over');
  expect(await text()).not.toContain('mlat=');
  world.clock.advance(HOUR);
  expect((await visit(world, url)).statusCode).toBe(404);
});

test('an order with no boat yet has nothing to share', async () => {
  const world = await createWorld();
  const passenger = await addPerson(world);
  const params = { kind: 'order', id: await orderTaxi(world, passenger) };
  await expect(passenger.api(createLink, { params })).rejects.toMatchObject({ code: 'not_shareable' });
});
