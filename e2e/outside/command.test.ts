import { randomUUID } from 'node:crypto';
import { once } from 'node:events';
import { existsSync, readdirSync, symlinkSync, writeFileSync } from 'node:fs';
import { request } from 'node:http';
import { createServer } from 'node:net';
import { join } from 'node:path';
import pg from 'pg';
import { expect, onTestFinished, test } from 'vitest';
import manifest from '../../package.json' with { type: 'json' };
import { freePorts } from '../../scripts/support/ports.ts';
import { riverFerry } from '../support/command.ts';
import { callerAt, checkOut, complaintOf, readyDemo, runDemo, scratchFolder, search, signedIn } from './support.ts';

const clockOf = async ({ origin }, advanceSeconds = 0) =>
  (await callerAt(origin)('POST /demo/clock', { advanceSeconds })).now;

test('--version and --help answer', async () => {
  const [version, help] = [riverFerry(['--version']), riverFerry(['demo', '--help'])];
  expect(await Promise.all([version.exited, help.exited])).toEqual([0, 0]);
  expect(version.output().trim()).toBe(manifest.version);
  for (const flag of ['port', 'host', 'data', 'now', 'gtfs', 'empty', 'no-bots', 'map-style']) {
    expect(help.output()).toContain(`--${flag}`);
  }
});

test.each([
  [['--now', 'tomorrow'], /--now.*such as 2027/],
  [['--now', '2027-06-01T09:00:00'], /--now.*with its zone/],
  [['--now', '2027-02-30T09:00:00Z'], /--now/],
  [['--port', '65535'], /--port.*1 to 65533/],
  [['--map-style', 'river.json'], /--map-style.*URL/],
  [['--empty', '--gtfs', 'feed.zip'], /--empty.*--gtfs/],
])('%j is refused in one line', async (args, complaint) => {
  expect(await complaintOf(await runDemo(args))).toMatch(complaint);
});

test('a busy port is explained in one line, before any data is made', async () => {
  const [port, cwd] = [await freePorts(3), scratchFolder()];
  const squatter = createServer().listen(port + 2, '127.0.0.1');
  onTestFinished(() => void squatter.close());
  await once(squatter, 'listening');
  const complaint = await complaintOf(riverFerry(['demo', '--port', String(port)], {}, cwd));
  expect(complaint).toMatch(new RegExp(`^Port ${port + 2} is in use.*--port`));
  expect(readdirSync(cwd)).toEqual([]);
});

test('a --data that is a file is explained in one line', async () => {
  const file = join(scratchFolder(), 'notes.txt');
  writeFileSync(file, 'mine');
  expect(await complaintOf(await runDemo(['--data', file]))).toContain(`Cannot keep data in ${file}`);
});

test('a data folder has one holder, and keeps its tickets, bank and clock through a kill', async () => {
  const cwd = scratchFolder();
  const first = await readyDemo(['--data', '.data/demo', '--now', '2030-06-01T06:00+03:00', '--no-bots'], {}, cwd);
  expect(await clockOf(first)).toMatch(/^2030-06-01T03:0/);
  symlinkSync(join(cwd, '.data/demo'), join(cwd, 'alias'));
  expect(await complaintOf(await runDemo(['--data', 'alias'], {}, cwd))).toMatch(/^Another process is using the data/);

  const buyer = await signedIn(first.origin, '+79001112233');
  await buyer('PUT /demo/bank', { auto: false });
  const before = await clockOf(first, 86_400);
  const { bookingId, paymentId } = await checkOut(buyer, await search(buyer, 'Казань', 'Самара', '2030-06-03'));
  await first.stop('SIGKILL');

  for (const flags of [['--now', '2031-01-01T00:00:00Z'], ['--empty']]) {
    const complaint = await complaintOf(await runDemo(['--data', 'alias', ...flags], {}, cwd));
    expect(complaint).toMatch(new RegExp(`^${flags[0]} can only shape new data`));
  }

  // With no flags at all, it finds the same folder.
  const second = await readyDemo([], {}, cwd);
  expect(Date.parse(await clockOf(second))).toBeGreaterThan(Date.parse(before));
  const again = await signedIn(second.origin, '+79001112233');
  await again(`POST /demo/bank/${paymentId}`, { status: 'succeeded' });
  expect(await again(`GET /api/bookings/${bookingId}`)).toMatchObject({
    status: 'paid',
    tickets: [{ status: 'valid' }],
  });
  expect((await search(again, 'Казань', 'Самара', '2030-06-03')).items).toHaveLength(1);

  // A request under way when Ctrl-C comes is still answered.
  const headers = { 'content-type': 'application/json', expect: '100-continue' };
  const slow = request(`${second.origin}/demo/clock`, { method: 'POST', headers });
  await once(slow, 'continue');
  const exited = second.stop('SIGINT');
  await expect.poll(() => fetch(`${second.origin}/api/ready`).catch(() => 'closed')).toBe('closed');
  const [reply] = await once(slow.end('{"advanceSeconds": 1}'), 'response');
  expect([reply.statusCode, await exited]).toEqual([200, 0]);
});

test('--empty seeds only the administrator, in a temporary folder that goes with the demo', async () => {
  const [cwd, temporary] = [scratchFolder(), scratchFolder()];
  const demo = await readyDemo(['--empty', '--map-style', 'http://localhost/style.json'], { TMPDIR: temporary }, cwd);
  const accounts = await callerAt(demo.origin)('GET /demo/accounts');
  expect(accounts).toEqual({ code: expect.stringMatching(/^\d{6}$/), admin: expect.any(String), captains: [] });
  expect(demo.output()).toContain(`${demo.origin}/demo`);
  expect(demo.output()).toContain(accounts.code);

  const admin = await signedIn(demo.origin, accounts.admin);
  expect(await admin('GET /api/me')).toMatchObject({ isAdmin: true });
  await clockOf(demo, 86_400);
  for (const list of ['piers', 'news']) expect(await admin(`GET /api/${list}`)).toEqual({ items: [] });
  expect(await admin('GET /api/ready')).toMatchObject({ mode: 'demo', mapStyleUrl: 'http://localhost/style.json' });

  expect(readdirSync(temporary)).toHaveLength(1);
  expect(await demo.stop()).toBe(0);
  expect(readdirSync(temporary)).toEqual([]);
  expect(existsSync(join(cwd, '.data'))).toBe(false);
});

test('with DATABASE_URL it runs on PostgreSQL, and refuses a database that belongs to serve', async () => {
  async function run(url, statement) {
    const client = new pg.Client(url);
    await client.connect();
    await client.query(statement).finally(() => client.end());
  }
  const name = `demo_${randomUUID().replaceAll('-', '')}`;
  const DATABASE_URL = new URL(`/${name}`, process.env.TEST_DATABASE_URL).href;
  expect(await complaintOf(await runDemo([], { DATABASE_URL }))).toMatch(/DATABASE_URL.*does not exist/);
  await run(process.env.TEST_DATABASE_URL, `create database ${name}`);

  const demo = await readyDemo(['--now', '2030-06-01T03:00:00Z', '--host', '127.0.0.1'], { DATABASE_URL });
  const buyer = await signedIn(demo.origin);
  const { bookingId } = await checkOut(buyer, await search(buyer, 'Казань', 'Чебоксары', '2030-06-02'));
  await expect.poll(() => buyer(`GET /api/bookings/${bookingId}`)).toMatchObject({ status: 'paid' });
  expect(await demo.stop()).toBe(0);

  await run(DATABASE_URL, "update server_facts set value = 'serve' where name = 'mode'");
  expect(await complaintOf(await runDemo([], { DATABASE_URL }))).toContain('belongs to "river-ferry serve"');
});
