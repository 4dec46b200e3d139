import { expect, test } from 'vitest';
import { addPerson, createWorld } from '../../testing/index.ts';

const requestLimits = { perAddress: 3, perAccount: 2 };

async function statusesOf(world, requests) {
  const statuses = [];
  for (const request of requests)
    statuses.push((await world.server.inject({ url: '/pay/done', ...request })).statusCode);
  return statuses;
}

test('the limit by address sees the client behind a trusted proxy, and believes nobody else', async () => {
  const world = await createWorld({ settings: { mode: 'serve', requestLimits, trustedProxies: ['10.0.0.0/8'] } });
  const via = (remoteAddress, ...clients) =>
    statusesOf(
      world,
      clients.map((client) => ({ remoteAddress, headers: { 'x-forwarded-for': client } })),
    );
  const [one, two, three] = ['203.0.113.1', '203.0.113.2', '203.0.113.3'];
  expect(await via('10.0.0.5', one, one, one, one, `${two}, ${one}`, two)).toEqual([200, 200, 200, 429, 429, 200]);
  expect(await via('198.51.100.7', one, two, three, '203.0.113.4')).toEqual([200, 200, 200, 429]);
  expect(await via('127.0.0.1', one, two, three, one)).toEqual([200, 200, 200, 429]);

  const refused = await world.server.inject({ url: '/api/ready' });
  expect(refused.json()).toMatchObject({
    code: 'rate_limited',
    retryAfterSeconds: Number(refused.headers['retry-after']),
  });
});

test('an account has a limit of its own, from whatever address, and only the demo spares loopback', async () => {
  const world = await createWorld({ settings: { requestLimits } });
  const [busy, other] = [await addPerson(world), await addPerson(world)];
  const ask = ({ token }, remoteAddress) => ({
    url: '/api/me',
    headers: { authorization: `Bearer ${token}` },
    remoteAddress,
  });
  const requests = [
    ask(busy, '203.0.113.1'),
    ask(busy, '203.0.113.2'),
    ask(busy, '203.0.113.3'),
    ask(other, '203.0.113.3'),
  ];
  expect(await statusesOf(world, requests)).toEqual([200, 200, 429, 200]);
  expect(await statusesOf(world, Array(5).fill(ask(busy, '127.0.0.1')))).toEqual(Array(5).fill(200));
});

test("pages may reach the map's hosts and no other, run no inline script, and can't be framed", async () => {
  const map = { mapStyleUrl: 'https://maps.example/style.json?key=1', mapOrigins: ['https://tiles.example'] };
  const world = await createWorld({ settings: { mode: 'serve', publicUrl: 'https://ferry.example', ...map } });
  for (const url of ['/pay/done', '/api/docs']) {
    const { headers } = await world.server.inject(url);
    expect(headers).toMatchObject({
      'x-content-type-options': 'nosniff',
      'strict-transport-security': 'max-age=31536000',
    });
    expect(headers['content-security-policy'].split('; ')).toEqual(
      expect.arrayContaining([
        "connect-src 'self' data: blob: https://maps.example https://tiles.example",
        "script-src 'self' 'wasm-unsafe-eval'",
        "frame-ancestors 'none'",
      ]),
    );
  }
  expect((await world.server.inject('/api/me')).headers['content-security-policy']).toContain("default-src 'none'");
});
