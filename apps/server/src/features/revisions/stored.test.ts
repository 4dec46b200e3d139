import { importTimetable } from '@river-ferry/contract/office/imports';
import { saveLine } from '@river-ferry/contract/office/lines';
import { MINUTE } from '@river-ferry/domain/time';
import { sql } from 'drizzle-orm';
import { readMigrationFiles } from 'drizzle-orm/migrator';
import { expect, test } from 'vitest';
import { migrationsFolder } from '../../infra/database/database.ts';
import {
  addCarrier,
  addOperatorOf,
  addPerson,
  addPier,
  addVesselOf,
  buy,
  createWorld,
  lineInput,
  vesselInput,
} from '../../testing/index.ts';
import { voyageDesk } from '../../testing/timetables.ts';

async function scene() {
  const world = await createWorld();
  const operator = await addOperatorOf(world, { carrierId: await addCarrier(world) });
  const [from, to] = [await addPier(world, { name: 'Alder' }), await addPier(world, { name: 'Birch' })].map(
    ({ id }) => id,
  );
  const vessels = [];
  for (const name of ['Meteor', 'Valdai', 'Raketa'])
    vessels.push(await addVesselOf(world, operator, vesselInput(8, { name })));
  const desk = voyageDesk(world, operator);
  return {
    ...{ world, operator, desk, vessels },
    line: lineInput(vessels[0], [from, to]),
    sell: async ({ id }) => buy(world, await addPerson(world), { id, from, to }),
    /** Leaves the voyages as version 0.1.0 stored them, and migrates them. */
    upgrade: () =>
      world.app.transaction(async ({ db }) => {
        await db.execute(sql`update trips set inherited = null, import_id = null`);
        const statements = readMigrationFiles({ migrationsFolder }).flatMap((migration) => migration.sql);
        const backfills = statements.filter((text) => /UPDATE "trips" SET "(import_id|inherited)"/.test(text));
        for (const text of backfills) await db.execute(sql.raw(text));
      }),
  };
}

test('a line’s stored voyage keeps what was set on it, and one that only fell behind follows again', async () => {
  const { world, operator, desk, vessels, line, sell, upgrade } = await scene();
  const params = { id: world.random.uuid() };
  await operator.api(saveLine, { params, body: line });
  const [swapped, repriced, behind] = await desk.list();
  await desk.change(swapped.id, { kind: 'swap', vesselId: vessels[2] });
  await desk.setAdultFare(repriced.id, 100);
  await sell(behind);
  const stale = JSON.stringify([{ ...line.fares[0], adult: 200 }]);
  await world.app.transaction(async ({ db }) =>
    db.execute(sql`update trips set fares = ${stale}::text::json where id = ${behind.id}`),
  );
  await upgrade();

  const returnRule = [{ hoursBefore: 1, refundPct: 10 }];
  const body = { ...line, vesselId: vessels[1], returnRule, fares: [{ ...line.fares[0], adult: 70_000 }] };
  await operator.api(saveLine, { params, body });
  expect(await Promise.all([swapped, repriced, behind].map(({ id }) => desk.open(id)))).toMatchObject([
    { vesselName: 'Raketa', returnRule, fares: [{ adult: 70_000 }] },
    { vesselName: 'Valdai', returnRule, fares: [{ adult: 100 }] },
    { vesselName: 'Meteor', returnRule, fares: [{ adult: 70_000 }] },
  ]);
});

test('stored imports are told apart, and a move by a file from an announced delay', async () => {
  const { world, operator, desk, vessels, sell, upgrade } = await scene();
  const row = (day, hour = 8, adult = 550) => `${day}.7.2027;Meteor;Alder;Birch;${hour}:00;${hour + 1}:00;${adult};0;0`;
  async function send(...rows) {
    await world.advance(MINUTE);
    const body = Buffer.from(['Date;Vessel;From;To;Departs;Arrives;Adult;Child;Concession', ...rows].join('\n'));
    await operator.api(importTimetable, { query: { changeSold: true }, body });
  }
  await send(row(1), row(2), row(3), row(14));
  await send(row(20), row(21), row(22), row(23));
  const [moved, delayed, swapped] = await desk.list();
  await sell(moved);
  await send(row(1, 9), row(2), row(3), row(14));
  await desk.change(delayed.id, { kind: 'delay', stop: 0, delayMin: 20 });
  await desk.change(swapped.id, { kind: 'swap', vesselId: vessels[1] });
  await desk.setAdultFare(swapped.id, 100);
  await upgrade();

  await send(row(1, 10), row(2, 10), row(3, 8, 600), row(4));
  expect(await desk.departures()).toEqual([
    '01T10:00',
    '02T10:20',
    '03T08:00',
    '04T08:00',
    ...[20, 21, 22, 23].map((day) => `${day}T08:00`),
  ]);
  expect(await desk.open(swapped.id)).toMatchObject({ vesselName: 'Valdai', fares: [{ adult: 100 }] });
});
