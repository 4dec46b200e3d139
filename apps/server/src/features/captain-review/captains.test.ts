import { getMe } from '@river-ferry/contract/accounts';
import { getCaptain, saveCaptain, setPresence } from '@river-ferry/contract/captains';
import { getPhoto, uploadPhoto } from '@river-ferry/contract/photos';
import { setRideStatus } from '@river-ferry/contract/taxi';
import sharp from 'sharp';
import { expect, it } from 'vitest';
import { act, addPerson, createWorld, pay, refetch } from '../../testing/index.ts';
import { addSharedRide, holdSeats } from '../../testing/shared-rides.ts';
import { addCaptain, addRide, bid, fetchOrder, goOnline, orderTaxi } from '../../testing/taxi.ts';
import { blockCaptain, verifyCaptain } from './index.ts';

const BOAT = { boatName: 'Test Boat', regNumber: 'TEST 1', capacity: 6, licenceNumber: 'TEST-1' };
const block = (world, { userId }) => world.app.transaction((tx) => blockCaptain(tx, userId, 'Licence expired'));

async function uploadBoat(person) {
  const body = await sharp({ create: { width: 8, height: 8, channels: 3, background: 'blue' } })
    .png()
    .toBuffer();
  return (await person.api(uploadPhoto, { query: {}, body })).id;
}

it('takes a boat from pending to verified, and back when its papers change', async () => {
  const world = await createWorld();
  const person = await addPerson(world);
  const save = (details) => person.api(saveCaptain, { body: { ...BOAT, photoId, ...details } });
  const photoId = await uploadBoat(person);
  expect(await person.api(getCaptain)).toEqual({ captain: null });
  await expect(save({ photoId: await uploadBoat(await addPerson(world)) })).rejects.toMatchObject({
    code: 'not_found',
  });
  await expect(save({ capacity: 0 })).rejects.toMatchObject({ code: 'invalid_request' });
  expect(await save()).toMatchObject({ status: 'pending', licenceNumber: 'TEST-1', boat: { photoId }, rating: null });
  expect((await person.api(getMe)).role).toBe('captain');

  await world.app.transaction((tx) => verifyCaptain(tx, person.userId));
  await goOnline(person);
  expect((await save({ boatName: 'Renamed' })).status).toBe('verified');
  await expect(save({ capacity: 20 })).rejects.toMatchObject({ code: 'boat_in_use' });
  await person.api(setPresence, { body: { online: false } });
  expect((await save({ capacity: 20, photoId: await uploadBoat(person) })).status).toBe('pending');
  await expect(person.api(getPhoto, { params: { id: photoId } })).rejects.toMatchObject({ code: 'not_found' });
});

it("shows a boat's photo to its captain, administrators, and passengers with an offer or a ticket", async () => {
  const world = await createWorld();
  const captain = await addCaptain(world);
  const photoId = await uploadBoat(captain);
  await captain.api(saveCaptain, { body: { ...BOAT, photoId } });
  const [offered, ticketed, holding] = [await addPerson(world), await addPerson(world), await addPerson(world)];
  await bid(world, captain, await orderTaxi(world, offered));
  const ride = await addSharedRide(world, { captain });
  await pay(world, ticketed, await holdSeats(world, ticketed, ride));
  await holdSeats(world, holding, ride);
  const sees = (person) =>
    person.api(getPhoto, { params: { id: photoId } }).then(
      ({ contentType }) => contentType,
      ({ code }) => code,
    );

  for (const person of [captain, await addPerson(world, { isAdmin: true }), offered, ticketed])
    expect(await sees(person)).toBe('image/jpeg');
  for (const person of [holding, await addCaptain(world)]) expect(await sees(person)).toBe('not_found');
  await block(world, captain);
  for (const person of [offered, ticketed]) expect(await sees(person)).toBe('not_found');
});

it('on blocking voids offers, refunds future shared rides and lets nothing new begin', async () => {
  const world = await createWorld();
  const [captain, passenger] = [await addCaptain(world), await addPerson(world)];
  const booking = await pay(
    world,
    passenger,
    await holdSeats(world, passenger, await addSharedRide(world, { captain })),
  );
  const orderId = await orderTaxi(world, passenger);
  await bid(world, captain, orderId);
  await block(world, captain);
  await world.settle();

  expect((await captain.api(getCaptain)).captain).toMatchObject({
    status: 'blocked',
    statusNote: 'Licence expired',
    online: false,
  });
  expect((await fetchOrder(passenger, orderId)).offers).toMatchObject([{ status: 'void' }]);
  expect(await refetch(passenger, booking)).toMatchObject({
    status: 'refunded',
    payments: [{ refundedAmount: 50_000 }],
  });
  const attempts = [
    () => goOnline(captain),
    () => bid(world, captain, orderId),
    () => addSharedRide(world, { captain }),
    async () => captain.api(saveCaptain, { body: { ...BOAT, regNumber: 'NEW', photoId: await uploadBoat(captain) } }),
  ];
  for (const attempt of attempts) await expect(attempt()).rejects.toMatchObject({ code: 'captain_blocked' });
});

it('on blocking calls off a pickup at no charge, and lets a ride on the water finish', async () => {
  const world = await createWorld();
  const [waiting, aboard] = [await addRide(world, 'arriving'), await addRide(world, 'on_board')];
  await block(world, waiting.captain);
  await block(world, aboard.captain);
  expect(await fetchOrder(waiting.passenger, waiting.orderId)).toMatchObject({
    status: 'cancelled',
    cancelCause: 'service',
    due: 0,
  });
  await act(world, aboard.captain, setRideStatus, { orderId: aboard.orderId, status: 'finished' });
  expect((await fetchOrder(aboard.passenger, aboard.orderId)).status).toBe('finished');
});
