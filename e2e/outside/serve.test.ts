import { once } from 'node:events';
import { connect } from 'node:net';
import { getMe, requestCode, verifyCode } from '@river-ferry/contract/accounts';
import { getBooking } from '@river-ferry/contract/bookings';
import { CRASH_PATH } from '@river-ferry/contract/crashes';
import { confirmSession, readAuthenticatorLink, setUpAuthenticator } from '@river-ferry/contract/office/authenticators';
import { listCarriers } from '@river-ferry/contract/office/carriers';
import { afterAll, beforeAll, describe, expect, test, vi } from 'vitest';
import { authenticatorCode, linkIn } from '../../apps/server/src/testing/accounts.ts';
import { openSocket } from '../../apps/server/src/testing/sockets.ts';
import { freePorts } from '../../scripts/support/ports.ts';
import { startPostgres } from '../../scripts/support/postgres.ts';
import { apiAt, newPhone, signIn } from '../support/account.ts';
import { riverFerry } from '../support/command.ts';
import { prepareService } from '../support/service.ts';

const statusOf = async (url, request = {}) => {
  const response = await fetch(url, request);
  await response.arrayBuffer();
  return response.status;
};

test('with no settings it names every missing one at once', async () => {
  const command = riverFerry(['serve'], { PORT: 'eighty' });
  expect(await command.exited).toBe(1);
  const named = command.output().match(/(?<=^ {2})[A-Z_]+/gm);
  expect(named).toEqual(expect.arrayContaining(['DATABASE_URL', 'MASTER_KEY', 'PORT', 'SMTP_URL', 'SMS_RU_API_ID']));
  expect(command.output()).not.toContain('    at ');
});

describe('two instances on one PostgreSQL', () => {
  let cluster;
  let service;
  let first;
  let second;
  let buyer;
  let booking;

  beforeAll(async () => {
    cluster = await startPostgres();
    service = await prepareService(cluster.url, { DRAIN_SECONDS: '1' });
    [first, second] = service.instances;
    // Both start before their empty database does, and then migrate it at the same moment.
    await cluster.halt();
    const starting = Promise.all([first.start(), second.start()]);
    await vi.waitUntil(() => service.output().match(/Waiting for the database/g)?.length === 2, 60_000);
    expect(await statusOf(`${first.metricsOrigin}/health`)).toBe(200);
    await cluster.resume();
    await starting;
    await service.seed();
  });
  afterAll(async () => {
    await service?.stop();
    await cluster?.stop();
  });

  test("nothing of the demo's is there, and the first administrator signs in with a code by SMS and one from an app", async () => {
    for (const path of ['/demo', '/demo/accounts', '/demo/mail', '/demo/pay/1']) {
      expect(await statusOf(first.origin + path), path).toBe(404);
    }
    for (const path of ['/demo/clock', '/demo/bank/1', CRASH_PATH]) {
      expect(await statusOf(first.origin + path, { method: 'POST' }), path).toBe(404);
    }
    expect(await service.run(['demo', '--port', String(await freePorts(3))])).toMatchObject({
      code: 1,
      output: expect.stringMatching(/belongs to "river-ferry serve"/),
    });

    const phone = '+79001112233';
    expect(await service.run(['admin', 'add', 'nobody'])).toMatchObject({
      code: 1,
      output: expect.stringMatching(/not a phone number/),
    });
    const link = linkIn((await service.run(['admin', 'add', '8', '900', '111-22-33'])).output);
    await apiAt(first.origin)(requestCode, { body: { phone } });
    const { code } = service.accounts;
    const other = apiAt(second.origin);
    await expect(other(requestCode, { body: { phone } })).rejects.toMatchObject({ status: 429 });
    await expect(other(verifyCode, { body: { phone, code: '123456' } })).rejects.toMatchObject({ code: 'wrong_code' });
    const { user, token } = await other(verifyCode, { body: { phone, code } });
    expect(user.isAdmin).toBe(true);
    const admin = apiAt(first.origin, token);
    await expect(admin(listCarriers)).rejects.toMatchObject({ code: 'authenticator_needed' });
    const { key } = await other(readAuthenticatorLink, { body: { link } });
    await other(setUpAuthenticator, { body: { link, code: authenticatorCode(key, Date.now()) } });
    await admin(confirmSession, { body: { code: authenticatorCode(key, Date.now() + 30_000) } });
    expect((await admin(listCarriers)).items).toHaveLength(2);
    expect(await service.run(['admin', 'remove', phone])).toMatchObject({ code: 0 });
    expect((await apiAt(first.origin, token)(getMe)).isAdmin).toBe(false);
  });

  test("the command line makes an account for a store's reviewer, who is sent no SMS", async () => {
    expect(await service.run(['reviewer', '--days', '400'])).toMatchObject({ code: 1 });
    const [, phone, code] = /(\+1\d{10})\nCode: (\d{6})/.exec((await service.run(['reviewer'])).output);
    const [guest, texted] = [apiAt(first.origin), service.sms.sent.length];
    await guest(requestCode, { body: { phone } });
    expect((await guest(verifyCode, { body: { phone, code } })).user).toMatchObject({ phone, isAdmin: false });
    expect(service.sms.sent).toHaveLength(texted);
  });

  test('a ticket is sold through the real adapters, and each instance sees what the other did', async () => {
    buyer = await signIn(service, newPhone());
    const socket = await openSocket(first.origin, buyer.token);
    const [own] = await socket.subscribe(`user:${buyer.user.id}`);
    booking = await buyer.buy({ travellers: 2 });
    expect(booking.tickets).toHaveLength(2);
    // Once for the hold on the first instance, and once for the callback on the second.
    await expect
      .poll(async () => (await socket.eventsOn(own)).filter(({ id }) => id === booking.id).length)
      .toBeGreaterThan(1);
    await expect.poll(() => service.smtp.received.flatMap(({ to }) => to)).toEqual([buyer.user.email]);

    const checked = await service.run(['check', '--from', '2020-01-01']);
    expect(checked).toMatchObject({ code: 0, output: expect.stringMatching(/took 1\s100\s₽.*No faults found/s) });
    service.shop.payments.push({ ...service.shop.payments[0], id: 'stray', metadata: {} });
    const faulty = await service.run(['check', '--from', '2020-01-01']);
    expect(faulty).toMatchObject({ code: 2, output: expect.stringMatching(/payment_only_at_provider.*\n {2}stray/) });
  });

  test('metrics are on their own port, and logs are JSON with routes and request ids but nothing personal', async () => {
    const { headers } = await fetch(`${first.origin}/api/bookings/${booking.id}?name=Secretname`);
    const metrics = await (await fetch(`${first.metricsOrigin}/metrics`)).text();
    expect(metrics).toContain(
      'river_ferry_request_seconds_count{method="GET",route="/api/bookings/:id",status="401"} 1',
    );
    expect(metrics).toMatch(/river_ferry_database_up 1.*river_ferry_job_delay_seconds\{lane="money"\} /s);
    expect(await (await fetch(`${first.origin}/metrics`)).text()).not.toContain('river_ferry_');

    const lines = () => service.output().trim().split('\n').map(JSON.parse);
    const line = expect.objectContaining({
      reqId: headers.get('x-request-id'),
      route: '/api/bookings/:id',
      status: 401,
    });
    await expect.poll(lines).toContainEqual(line);
    for (const secret of [
      buyer.phone.slice(2),
      'Secretname',
      'Test Traveller',
      buyer.token,
      booking.id,
      service.env.MASTER_KEY,
    ]) {
      expect(service.output()).not.toContain(secret);
    }
  });

  test('while PostgreSQL is away they answer 503, and then carry on by themselves', async () => {
    const request = { headers: { authorization: `Bearer ${buyer.token}` } };
    await cluster.halt({ crash: true });
    for (const { origin, metricsOrigin } of service.instances) {
      expect([await statusOf(`${origin}/api/me`, request), await statusOf(`${origin}/api/ready`)]).toEqual([503, 503]);
      expect(await (await fetch(`${metricsOrigin}/metrics`)).text()).toContain('river_ferry_database_up 0');
    }
    await cluster.resume();
    for (const { origin } of service.instances) await expect.poll(() => statusOf(`${origin}/api/ready`)).toBe(200);
    expect((await buyer.buy()).status).toBe('paid');
    expect(service.output()).not.toMatch(/"level":"(error|fatal)"/);
  });

  test('on SIGTERM an instance stops being ready, finishes the request under way and exits cleanly', async () => {
    const body = JSON.stringify({ name: 'Slow Typist' });
    const slow = connect(Number(new URL(second.origin).port), '127.0.0.1');
    const head = `PATCH /api/me HTTP/1.1\r\nhost: x\r\nauthorization: Bearer ${buyer.token}\r\nexpect: 100-continue`;
    slow.write(`${head}\r\ncontent-type: application/json\r\ncontent-length: ${body.length}\r\n\r\n`);
    await once(slow, 'data');

    const stopping = second.command().stop('SIGTERM');
    await expect.poll(() => statusOf(`${second.origin}/api/ready`).catch(() => 'closed')).not.toBe(200);
    await expect.poll(() => statusOf(`${second.origin}/api/ready`).catch(() => 'closed')).toBe('closed');
    slow.write(body);
    expect(String(await once(slow, 'data'))).toMatch(/^HTTP\/1.1 200/);
    expect(await stopping).toBe(0);
    expect((await buyer.api(getMe)).name).toBe('Slow Typist');
  });

  test('the master key is replaced one instance at a time, and nobody is signed out', async () => {
    const MASTER_KEY = Buffer.alloc(32, 7).toString('base64');
    await expect(second.start({ MASTER_KEY })).rejects.toThrow('The master key is not the one');
    await second.start({ MASTER_KEY, PREVIOUS_MASTER_KEY: service.env.MASTER_KEY });
    for (const { origin } of service.instances) {
      const { tickets } = await apiAt(origin, buyer.token)(getBooking, { params: { id: booking.id } });
      expect(tickets).toEqual(booking.tickets);
    }
    expect(await service.run(['keys', 'rotate-signing'])).toMatchObject({
      code: 1,
      output: expect.stringMatching(/master key/),
    });
    expect(await service.run(['keys', 'rotate-signing'], { MASTER_KEY })).toMatchObject({
      code: 0,
      output: expect.stringMatching(/signs tickets from/),
    });
  });
});
