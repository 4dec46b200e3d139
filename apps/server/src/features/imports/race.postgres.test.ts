import { importTimetable } from '@river-ferry/contract/office/imports';
import { sql } from 'drizzle-orm';
import { expect, test } from 'vitest';
import { addPerson, addVoyage, createWorld, hold } from '../../testing/index.ts';
import { lockTrip } from '../trips/index.ts';

test('a place taken after the import has read the voyage still protects it', async () => {
  const world = await createWorld();
  const voyage = await addVoyage(world);
  const operator = await addPerson(world, { staff: { carrierId: voyage.carrierId, role: 'operator' } });
  const passenger = await addPerson(world);
  const [from, to] = voyage.piers.map((pier) => pier.name);
  const body = Buffer.from(
    `Date;Vessel;From;To;Departs;Arrives;Adult;Child;Concession\n${voyage.date};Test Vessel;${from};${to};15:00;19:00;1;1;1`,
  );
  const blocked = sql`pg_stat_activity where datname = current_database() and wait_event_type = 'Lock'`;
  const queued = () => world.app.read(async ({ db }) => db.$count(blocked));

  const [held, imported] = await world.app.transaction(async (tx) => {
    await lockTrip(tx, voyage.id);
    const holding = hold(world, passenger, voyage);
    await expect.poll(queued, { timeout: 10_000 }).toBe(1);
    const importing = operator.api(importTimetable, { query: {}, body });
    await expect.poll(queued, { timeout: 10_000 }).toBe(2);
    return [holding, importing] as const;
  });
  expect((await held).status).toBe('held');
  expect(await imported).toMatchObject({ counts: { changed: 0, kept: 1 }, soldCount: 1 });
});
