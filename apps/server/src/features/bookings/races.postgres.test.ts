import { returnTicket } from '@river-ferry/contract/bookings';
import { MINUTE } from '@river-ferry/domain/time';
import { sql } from 'drizzle-orm';
import { afterEach, expect, test, vi } from 'vitest';
import {
  addPeople,
  addVoyage,
  alterTrip,
  balances,
  buy,
  createWorld,
  hold,
  refetch,
  startPaying,
} from '../../testing/index.ts';
import * as trips from '../trips/index.ts';

afterEach(() => vi.restoreAllMocks());

async function rush(world, buyers, seats) {
  const voyage = await addVoyage(world, { seats });
  const second = await world.addInstance();
  second.app.log.level = world.app.log.level;
  const people = (await addPeople(world, buyers)).map((person, index) =>
    index % 2 ? { ...person, api: second.apiFor(person.token) } : person,
  );
  const outcomes = await Promise.allSettled(people.map((person) => hold(world, person, voyage)));
  const placeIds = outcomes.flatMap((outcome) => outcome.value?.placeIds ?? []);
  const refused = outcomes.filter((outcome) => outcome.reason?.code === 'too_few_places').length;
  return { held: placeIds.length, distinct: new Set(placeIds).size, refused };
}

test.each([
  [200, 50],
  [20, 2],
  [50, 50],
])('%i buyers at once for %i places, on two servers, get exactly those', async (buyers, seats) => {
  expect(await rush(await createWorld(), buyers, seats)).toEqual({
    held: seats,
    distinct: seats,
    refused: buyers - seats,
  });
});

/** Every buyer has read the free places before any writes, which is what the lock prevents. */
function removeTripLock(buyers) {
  const waiting = [];
  vi.spyOn(trips, 'lockTrip').mockImplementation(async (tx, id) => {
    const found = await trips.readTrip(tx, id);
    await tx.db.execute(sql`select`);
    await new Promise((proceed) => {
      if (waiting.push(proceed) >= buyers) for (const release of waiting) release();
    });
    return found;
  });
}

test('with the lock removed, the constraint alone still sells no place twice', async () => {
  const world = await createWorld();
  world.app.log.level = 'silent';
  removeTripLock(3);
  expect(await rush(world, 3, 1)).toMatchObject({ held: 1 });
});

test('with both guards removed, the same rush oversells', async () => {
  const world = await createWorld();
  const run = (statement) => world.app.database.withConnection((connection) => connection.run(statement));
  const { rows } = await run(
    "select pg_get_constraintdef(oid) as definition from pg_constraint where conname = 'no_place_twice'",
  );
  await run('alter table place_claims drop constraint no_place_twice');
  removeTripLock(20);
  try {
    expect(await rush(world, 20, 2)).toMatchObject({ held: 20, refused: 0 });
  } finally {
    await run(`delete from place_claims; alter table place_claims add constraint no_place_twice ${rows[0].definition}`);
  }
});

test('one user racing on many voyages gets three holds', async () => {
  const world = await createWorld();
  const [person] = await addPeople(world, 1);
  const voyages = [];
  while (voyages.length < 8) voyages.push(await addVoyage(world));
  const outcomes = await Promise.allSettled(voyages.map((voyage) => hold(world, person, voyage)));
  expect(outcomes.filter(({ status }) => status === 'fulfilled')).toHaveLength(3);
});

test('a late payment and a new buyer racing for one seat never both get it', async () => {
  const world = await createWorld();
  const [late, rival] = await addPeople(world, 2);
  for (let round = 0; round < 10; round += 1) {
    const voyage = await addVoyage(world, { seats: 1 });
    const booking = await hold(world, late, voyage);
    const payment = await startPaying(world, late, booking);
    world.clock.advance(20 * MINUTE);
    const [, taken] = await Promise.allSettled([
      world.bank.decide(payment.id, 'succeeded'),
      hold(world, rival, voyage),
    ]);
    const { status, refunds } = await refetch(late, booking);
    expect([status, refunds.length]).toEqual(taken.status === 'fulfilled' ? ['expired', 1] : ['paid', 0]);
  }
});

test('a cancellation racing payments and returns leaves no ticket and no stray kopeck', async () => {
  const world = await createWorld();
  const voyage = await addVoyage(world, { returnRule: [{ hoursBefore: 0, refundPct: 100 }] });
  const people = await addPeople(world, 16);
  const bookings = [];
  const moves = [];
  for (const [index, person] of people.entries()) {
    const booking = await (index % 2 ? buy : hold)(world, person, voyage);
    const payment = index % 2 ? null : await startPaying(world, person, booking);
    const body = { clientId: world.random.uuid(), refund: 55_000 };
    bookings.push(booking);
    moves.push(() =>
      payment
        ? world.bank.decide(payment.id, 'succeeded')
        : person.api(returnTicket, { params: booking.tickets[0], body }),
    );
  }
  moves.splice(8, 0, () => alterTrip(world, voyage, () => ({ status: 'cancelled' })));
  await Promise.allSettled(moves.map((move) => move()));
  await world.settle();
  for (const [index, booking] of bookings.entries()) {
    expect(await refetch(people[index], booking)).toMatchObject({
      status: expect.stringMatching(/^(refunded|failed)$/),
      payments: [{ refundedAmount: 55_000 }],
    });
  }
  expect(await balances(world)).toEqual({ ledger: 0, bank: 0 });
});
