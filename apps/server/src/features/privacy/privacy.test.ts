import { getMe, requestCode, updateMe, verifyCode } from '@river-ferry/contract/accounts';
import { listBookings, releaseHold, returnTicket } from '@river-ferry/contract/bookings';
import { saveDocument } from '@river-ferry/contract/documents';
import { correctInOffice } from '@river-ferry/contract/office/travellers';
import { deleteMyAccount, exportMyData, getDeletionObstacles } from '@river-ferry/contract/privacy';
import { disputeOrder, markPaidDirectly, sendMessage } from '@river-ferry/contract/taxi';
import { correctTicketHolder } from '@river-ferry/contract/travellers';
import { DAY } from '@river-ferry/domain/time';
import { expect, test } from 'vitest';
import { FIXED_CODE } from '../../providers/sign-in-codes/fixed-code.ts';
import {
  act,
  addOperatorOf,
  addPerson,
  addVoyage,
  balances,
  buy,
  createWorld,
  everythingIn,
  hold,
  pay,
  startPaying,
} from '../../testing/index.ts';
import { addSharedRide, holdSeats } from '../../testing/shared-rides.ts';
import { addCaptain, addRide, fetchOrder, payForOrder } from '../../testing/taxi.ts';
import { boatPositions } from '../captains/tables.ts';
import { recordPayout } from '../earnings/index.ts';

const obstaclesOf = async (person) => (await person.api(getDeletionObstacles)).obstacles;
const exportOf = async (person) => JSON.parse(Buffer.from((await person.api(exportMyData)).bytes).toString());

async function travelledPassenger(world) {
  const passenger = await addPerson(world);
  await passenger.api(updateMe, { body: { name: 'Private Name' } });
  const document = { type: 'passport', number: '4510 123456', fullName: 'Private Traveller', birthDate: '1984-03-07' };
  await act(world, passenger, saveDocument, { id: world.random.uuid(), ...document });
  await buy(world, passenger, await addVoyage(world), {
    travellers: [{ fareType: 'adult', document, phone: '+79007770077' }],
  });
  const ride = await addRide(world, 'finished', { passenger });
  await act(world, passenger, sendMessage, { orderId: ride.orderId, text: 'Private words' });
  await payForOrder(world, passenger, ride.orderId);
  return ride;
}

test("an export has all of one's own data, and nobody else's document", async () => {
  const world = await createWorld();
  const { passenger, captain } = await travelledPassenger(world);
  expect(await exportOf(passenger)).toMatchObject({
    profile: { name: 'Private Name', phone: passenger.phone },
    consent: { version: 1 },
    documents: [{ number: '4510 123456' }],
    bookings: [
      {
        status: 'paid',
        total: 55_000,
        departAt: '2027-06-02T15:00:00+03:00',
        travellers: [{ documentNumber: '4510 123456', phone: '+79007770077', fare: 55_000 }],
        payments: [{ amount: 55_000, receiptEmail: passenger.email }],
      },
    ],
    taxiOrders: [{ status: 'finished' }],
    messages: [{ text: 'Private words' }],
    captain: null,
  });
  const captainsFile = await exportOf(captain);
  expect(captainsFile.captain.rides).toMatchObject([{ gross: 100_000 }]);
  expect(JSON.stringify(captainsFile)).not.toContain('Private');
});

test('an export has the posts held, how holds ended, and corrections by the buyer and by staff', async () => {
  const world = await createWorld();
  const voyage = await addVoyage(world, { departsIn: 5 * DAY });
  const staff = { carrierId: voyage.carrierId, role: 'cashier' };
  const [person, operator] = [
    await addPerson(world, { staff, crewOf: voyage.vesselId }),
    await addOperatorOf(world, voyage),
  ];
  const command = (body = {}) => ({ clientId: world.random.uuid(), ...body });
  const paid = await buy(world, person, voyage);
  const params = { id: paid.tickets[0].id };
  await person.api(correctTicketHolder, { params, body: command({ fullName: 'Anna Petrova' }) });
  await operator.api(correctInOffice, { params, body: command({ fullName: 'Anna Orlova', reason: 'Married' }) });
  const released = await hold(world, person, voyage);
  await person.api(releaseHold, { params: { id: released.id }, body: command() });
  const lapsed = await hold(world, person, voyage);
  await world.advance(DAY);

  const { posts, bookings, correctionsByStaff } = await exportOf(person);
  const exported = ({ id }) => bookings.find((booking) => booking.id === id);
  expect(posts).toMatchObject([{ role: 'cashier' }, { role: 'crew', vesselName: paid.trip.vesselName }]);
  expect(exported(paid)).toMatchObject({ holdEnded: null, travellers: [{ wasCorrectedByBuyer: true }] });
  expect(exported(released).holdEnded.cause).toBe('released');
  expect(exported(lapsed).holdEnded).toEqual({ cause: 'lapsed', at: lapsed.heldUntil });
  expect(correctionsByStaff).toMatchObject([{ bookingId: paid.id, reason: 'Married' }]);
  expect((await exportOf(operator)).correctionsByStaff).toEqual([]);
});

test('deletion erases the person from every table and keeps the amounts', async () => {
  const world = await createWorld();
  const { passenger, captain, orderId } = await travelledPassenger(world);
  await world.advance(2 * DAY);
  const traces = new RegExp(['Private', '1984-03', '9007770077', passenger.phone.slice(3)].join('|'));
  expect(await everythingIn(world)).toMatch(traces);

  await passenger.api(deleteMyAccount);
  expect(await everythingIn(world)).not.toMatch(traces);
  expect(await balances(world)).toEqual({ ledger: 155_000, bank: 155_000 });
  expect((await fetchOrder(captain, orderId)).price).toBe(100_000);
  await expect(passenger.api(getMe)).rejects.toMatchObject({ status: 401 });

  await world.apiFor(null)(requestCode, { body: passenger });
  const { token, user } = await world.apiFor(null)(verifyCode, { body: { ...passenger, code: FIXED_CODE } });
  expect(user.id).not.toBe(passenger.userId);
  expect((await world.apiFor(token)(listBookings, { query: {} })).items).toEqual([]);
});

test("a captain's deletion erases their name from what their passengers were once told", async () => {
  const world = await createWorld();
  const captain = await addCaptain(world);
  await captain.api(updateMe, { body: { name: 'Private Captain' } });
  const { orderId } = await addRide(world, 'finished', { captain });
  await act(world, captain, markPaidDirectly, { orderId });
  await captain.api(deleteMyAccount);
  expect(await everythingIn(world)).not.toMatch(/Private|TEST 1/);
});

test('deletion waits for a trip, a payment and a refund', async () => {
  const world = await createWorld();
  const person = await addPerson(world);
  const booking = await hold(world, person, await addVoyage(world));
  const payment = await startPaying(world, person, booking);
  await expect(person.api(deleteMyAccount)).rejects.toMatchObject({
    code: 'deletion_must_wait',
    facts: { obstacles: ['upcoming_trip', 'unsettled_money'] },
  });
  await world.bank.decide(payment.id, 'succeeded');
  expect(await obstaclesOf(person)).toEqual(['upcoming_trip']);
  const [{ tickets }] = (await person.api(listBookings, { query: {} })).items;
  await person.api(returnTicket, { params: tickets[0], body: { clientId: world.random.uuid(), refund: 49_500 } });
  expect(await obstaclesOf(person)).toEqual(['unsettled_money']);
  await world.settle();
  expect(await obstaclesOf(person)).toEqual([]);
});

test('deletion waits for a ride, its fare, the payout and another administrator', async () => {
  const world = await createWorld();
  const underWay = await addRide(world, 'on_board');
  expect([await obstaclesOf(underWay.passenger), await obstaclesOf(underWay.captain)]).toEqual([
    ['active_ride'],
    ['active_ride'],
  ]);

  const { passenger, captain, orderId } = await addRide(world, 'finished');
  expect(await obstaclesOf(passenger)).toEqual(['unsettled_money']);
  await payForOrder(world, passenger, orderId);
  expect(await obstaclesOf(captain)).toEqual(['unsettled_money']);
  const admin = await addPerson(world, { isAdmin: true });
  await world.app.transaction((tx) =>
    recordPayout(tx, { captainId: captain.userId, amount: 100_000, note: '', recordedBy: admin.userId }),
  );
  await captain.api(deleteMyAccount);
  expect((await fetchOrder(passenger, orderId)).status).toBe('finished');
  expect(await obstaclesOf(admin)).toEqual(['last_admin']);
});

test('deletion waits for money that may yet come back: a disputed fare, or a shared ride that never started', async () => {
  const world = await createWorld();
  const { passenger, orderId } = await addRide(world, 'finished');
  await payForOrder(world, passenger, orderId);
  await act(world, passenger, disputeOrder, { orderId, reason: 'Left at the wrong pier' });
  expect(await obstaclesOf(passenger)).toEqual(['unsettled_money']);

  const rider = await addPerson(world);
  await pay(world, rider, await holdSeats(world, rider, await addSharedRide(world), 2));
  await world.advance(DAY);
  expect(await obstaclesOf(rider)).toEqual(['unsettled_money']);
  await world.advance(DAY);
  expect(await obstaclesOf(rider)).toEqual([]);
});

test('idle sessions and old positions are cleared away', async () => {
  const world = await createWorld();
  const { passenger, captain } = await addRide(world, 'finished');
  await world.advance(399 * DAY);
  expect(await world.app.read(async ({ db }) => db.select().from(boatPositions))).toEqual([]);
  await captain.api(getMe);
  await world.advance(2 * DAY);
  await captain.api(getMe);
  await expect(passenger.api(getMe)).rejects.toMatchObject({ status: 401 });
});
