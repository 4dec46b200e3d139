import { returnTicket } from '@river-ferry/contract/bookings';
import { changeVoyage } from '@river-ferry/contract/office/disruptions';
import { exportLedger, getReport, MAX_LEDGER_ROWS } from '@river-ferry/contract/office/reports';
import { getToday } from '@river-ferry/contract/office/today';
import { HOUR, MINUTE } from '@river-ferry/domain/time';
import { sql } from 'drizzle-orm';
import { expect, test } from 'vitest';
import * as t from '../../testing/index.ts';

const span = { from: '2027-06-01', to: '2027-06-03' };

test('money counts on the carrier’s day and load on the day of departure, leg by leg', async () => {
  const world = await t.createWorld({ now: '2027-06-01T19:30:00Z' });
  const stops = [
    await t.addPier(world, { name: '=1+1', nameEn: '=1+1' }),
    await t.addPier(world),
    await t.addPier(world),
  ];
  const voyage = await t.addVoyage(world, { seats: 10, stops, carrier: { timeZone: 'Europe/Samara' } });
  const [operator, passenger] = [await t.addOperatorOf(world, voyage), await t.addPerson(world)];
  const whole = await t.buy(world, passenger, voyage, { travellers: 2 });
  await world.advance(HOUR);
  await t.buy(world, passenger, voyage, { to: stops[1].id });
  await t.hold(world, passenger, voyage);
  await passenger.api(returnTicket, {
    params: whole.tickets[0],
    body: { clientId: world.random.uuid(), refund: 99_000 },
  });
  await world.settle();

  const report = await operator.api(getReport, { query: span });
  expect(report.days).toMatchObject([
    { sales: 220_000, refunds: 0, voyages: 0 },
    { sales: 55_000, refunds: 99_000, voyages: 0 },
    { sales: 0, voyages: 1, tickets: 2, legsSold: 3, legsOffered: 20 },
  ]);
  expect(report.lines).toMatchObject([{ nameEn: `=1+1 — ${stops[2].nameEn}`, ...report.total }]);

  const file = await operator.api(exportLedger, { query: { ...span, language: 'en', format: 'csv' } });
  const rows = new TextDecoder().decode(file.bytes).trim().split('\r\n');
  expect(rows).toHaveLength(4);
  expect(rows[1]).toContain("2027-06-01 23:30:00,Sale,2200,Online,2027-06-03 04:30:00,'=1+1 — ");
  expect(rows.join()).toContain('2027-06-02 00:30:00,Refund,-990,Online');
  await expect(operator.api(getReport, { query: { ...span, to: '2028-06-01' } })).rejects.toMatchObject({
    status: 400,
  });
});

test('a ledger past the limit is refused rather than cut short, and a long one within it has every row once', async () => {
  const world = await t.createWorld();
  const carrierId = await t.addCarrier(world);
  const operator = await t.addOperatorOf(world, { carrierId });
  await world.app.read(async ({ db }) =>
    db.execute(sql`
      insert into ledger (id, at, amount, tender, purpose, subject_id, carrier_id, taken_by)
      select md5(n::text)::uuid, '2027-06-02Z', 100, 'cash', 'booking', md5(n::text)::uuid, ${carrierId}, ${operator.userId}
      from generate_series(0, ${MAX_LEDGER_ROWS.xlsx}::int) n`),
  );
  await expect(
    operator.api(exportLedger, { query: { ...span, language: 'ru', format: 'xlsx' } }),
  ).rejects.toMatchObject({ code: 'too_many_ledger_rows' });
  const { bytes } = await operator.api(exportLedger, { query: { ...span, language: 'en', format: 'csv' } });
  const [, ...rows] = new TextDecoder().decode(bytes).trim().split('\r\n');
  expect([rows.length, new Set(rows).size]).toEqual([MAX_LEDGER_ROWS.xlsx + 1, MAX_LEDGER_ROWS.xlsx + 1]);
});

test('today is the day at each first pier, and takes in last night’s voyage while it is under way', async () => {
  const world = await t.createWorld();
  const overnight = await t.addVoyage(world, { departsIn: -12 * HOUR, legTime: 14 * HOUR });
  const add = (departsIn) => t.addVoyage(world, { departsIn, carrier: overnight.carrierId });
  const [, early, late] = [await add(-10 * HOUR), await add(-8 * HOUR), await add(14 * HOUR), await add(15 * HOUR)];
  const passenger = await t.addPerson(world);
  await t.buy(world, passenger, late, { travellers: 2 });
  await t.hold(world, passenger, late);
  expect(await (await t.addOperatorOf(world, overnight)).api(getToday)).toMatchObject({
    date: '2027-06-01',
    items: [{ id: overnight.id }, { id: early.id }, { id: late.id, sold: 2, held: 1, aboard: 0 }],
  });
});

test('a voyage that is delayed past midnight stays in today, and is in tomorrow too', async () => {
  const world = await t.createWorld();
  const voyage = await t.addVoyage(world, { departsIn: 14 * HOUR });
  const operator = await t.addOperatorOf(world, voyage);
  const change = { kind: 'delay', stop: 0, delayMin: 120 };
  await operator.api(changeVoyage, { params: voyage, body: { clientId: world.random.uuid(), change } });
  expect(await operator.api(getToday)).toMatchObject({ date: '2027-06-01', items: [{ id: voyage.id }] });
  await world.advance(15 * HOUR + 30 * MINUTE);
  const nextDay = await t.addOperatorOf(world, voyage);
  expect(await nextDay.api(getToday)).toMatchObject({ date: '2027-06-02', items: [{ id: voyage.id }] });
});
