import { returnTicket } from '@river-ferry/contract/bookings';
import { sql } from 'drizzle-orm';
import { expect, test } from 'vitest';
import {
  addPeople,
  addVoyage,
  balances,
  buy,
  createWorld,
  holdChange,
  refetch,
  startPaying,
} from '../../testing/index.ts';
import { findFaults } from '../checks/index.ts';
import { lockTrip } from '../trips/index.ts';

const TERMS = { refund: 49_500 };

async function voyages(world, count) {
  const all = [await addVoyage(world)];
  while (all.length < count) all.push(await addVoyage(world, { stops: all[0].piers }));
  return all;
}

async function expectSoundBooks(world) {
  await world.settle();
  expect(await world.app.read(findFaults)).toEqual([]);
  const { ledger, bank } = await balances(world);
  expect(ledger).toBe(bank);
}

test('two changes of one ticket and its return, all at once: one of the three wins', async () => {
  const world = await createWorld();
  const second = await world.addInstance();
  const [first, ...others] = await voyages(world, 3);
  for (const [round, person] of (await addPeople(world, 12)).entries()) {
    const old = await buy(world, person, first);
    const holds = await Promise.all(others.map((voyage) => holdChange(world, person, old, voyage, TERMS)));
    const attempts = await Promise.all(holds.map((held) => startPaying(world, person, held)));
    const request = { params: old.tickets[0], body: { clientId: world.random.uuid(), ...TERMS } };
    const [wasReturned] = await Promise.all([
      round % 2 && person.api(returnTicket, request).then(Boolean, () => false),
      world.bank.decide(attempts[0].id, 'succeeded'),
      second.bank.decide(attempts[1].id, 'succeeded'),
    ]);

    const after = await Promise.all(holds.map((held) => refetch(person, held)));
    const outcomes = after.map(({ status, refunds }) => refunds[0]?.reason ?? status).sort();
    expect(outcomes).toEqual(['exchange_failed', wasReturned ? 'exchange_failed' : 'paid']);
    expect((await refetch(person, old)).refunds.map(({ amount }) => amount)).toEqual([49_500]);
  }
  await expectSoundBooks(world);
});

test.each(['hold', 'payment'])('a change’s %s takes the trip with the lower id first', async (step) => {
  const world = await createWorld();
  const [low, high] = (await voyages(world, 2)).sort((a, b) => (a.id < b.id ? -1 : 1));
  const [up, down] = await addPeople(world, 2);
  const steps = [];
  for (const [person, from, to] of [
    [up, low, high],
    [down, high, low],
  ]) {
    const old = await buy(world, person, from);
    const change = () => holdChange(world, person, old, to, TERMS);
    const payment = step === 'payment' && (await startPaying(world, person, await change()));
    steps.push(payment ? () => world.bank.decide(payment.id, 'succeeded') : change);
  }

  // A deadlock would be retried and go unseen, so this looks at the locks: while both wait for one, the other is free.
  let running;
  await world.app.transaction(async (tx) => {
    await lockTrip(tx, low.id);
    running = Promise.all(steps.map((run) => run()));
    const waiting = sql`(select from pg_stat_activity where datname = current_database() and wait_event_type = 'Lock') w`;
    await expect.poll(() => world.app.read(({ db }) => db.$count(waiting)), { timeout: 20_000 }).toBe(2);
    await tx.db.execute(sql`select from trips where id = ${high.id} for no key update nowait`);
  });
  await running;
  await expectSoundBooks(world);
});
