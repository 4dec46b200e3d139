import { releaseHold } from '@river-ferry/contract/bookings';
import { HOUR, MINUTE, SECOND } from '@river-ferry/domain/time';
import { expect, test } from 'vitest';
import { addPerson, addVoyage, createWorld, hold, pay, refetch, startPaying } from '../../testing/index.ts';

async function scene() {
  const world = await createWorld();
  return { world, person: await addPerson(world), voyage: await addVoyage(world, { seats: 45 }) };
}

test('an account has ten unpaid places on a voyage at most, and paying makes room', async () => {
  const { world, person, voyage } = await scene();
  const first = await hold(world, person, voyage, { travellers: 8 });
  await expect(hold(world, person, voyage, { travellers: 3 })).rejects.toMatchObject({
    code: 'too_many_unpaid_places',
    facts: { held: 8, max: 10 },
  });
  await hold(world, person, await addVoyage(world), { travellers: 10 });
  await pay(world, person, await hold(world, person, voyage, { travellers: 10, replaces: first.id }));
  expect((await hold(world, person, voyage, { travellers: 10 })).status).toBe('held');
});

test.each(['lapses', 'replaces', 'releases'])(
  'an account that %s all day has its places for a fraction of it',
  async (way) => {
    const { world, person, voyage } = await scene();
    let [last, turnsHeld] = [undefined, 0];
    for (let turn = 0; turn < 48; turn += 1) {
      if (way === 'releases' && last)
        await person.api(releaseHold, { params: last, body: { clientId: world.random.uuid() } });
      last = await hold(world, person, voyage, { replaces: way === 'replaces' ? last?.id : undefined }).catch(
        (error) => {
          expect(error).toMatchObject({ code: 'holding_paused' });
        },
      );
      if (last) turnsHeld += 1;
      world.clock.advance(15 * MINUTE - (way === 'lapses' ? 0 : SECOND));
    }
    expect(turnsHeld).toBeLessThanOrEqual(9);
  },
);

test('replacing again and again earns a wait, which leaves the hold standing and ends when it says', async () => {
  const { world, person, voyage } = await scene();
  let held = await hold(world, person, voyage);
  for (let again = 0; again < 20; again += 1) held = await hold(world, person, voyage, { replaces: held.id });
  await expect(hold(world, person, voyage, { replaces: held.id })).rejects.toMatchObject({
    code: 'holding_paused',
    facts: { minutes: 30 },
  });
  expect((await refetch(person, held)).status).toBe('held');
  await person.api(releaseHold, { params: held, body: { clientId: world.random.uuid() } });
  expect((await hold(world, person, await addVoyage(world))).status).toBe('held');
  world.clock.advance(HOUR / 2);
  expect((await hold(world, person, voyage)).status).toBe('held');
});

test('a buyer who dithers, and whose card is declined until five holds have lapsed, never waits', async () => {
  const { world, person, voyage } = await scene();
  let held = await hold(world, person, voyage, { travellers: 10 });
  for (let again = 0; again < 6; again += 1) {
    world.clock.advance(2 * MINUTE);
    held = await hold(world, person, voyage, { travellers: 10, replaces: held.id });
  }
  for (let again = 0; again < 5; again += 1) {
    await world.bank.decide((await startPaying(world, person, held, 'card')).id, 'cancelled');
    world.clock.advance(15 * MINUTE);
    held = await hold(world, person, voyage, { travellers: 10 });
  }
  expect((await pay(world, person, held)).status).toBe('paid');
});
