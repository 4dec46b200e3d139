import { CRASH_PATH, crashOf, reportCrash } from '@river-ferry/contract/crashes';
import Fastify from 'fastify';
import { expect, onTestFinished, test } from 'vitest';
import { createWorld } from '../testing/index.ts';
import { createCrashReports } from './crash-reports.ts';

async function startCollector() {
  const received = [];
  const server = Fastify({ forceCloseConnections: true });
  server.addContentTypeParser('application/x-sentry-envelope', { parseAs: 'string' }, (_, body, done) =>
    done(null, body),
  );
  server.post('/errors/api/7/envelope/', async ({ headers, body }) => {
    received.push({ auth: headers['x-sentry-auth'], body, event: JSON.parse(body.split('\n')[2]) });
    return {};
  });
  const { host } = new URL(await server.listen({ host: '127.0.0.1', port: 0 }));
  onTestFinished(() => server.close());
  return { received, dsn: `http://public-key@${host}/errors/7` };
}

test('a crash in an app or the server reaches the collector once, with where it happened and nothing personal', async () => {
  const { received, dsn } = await startCollector();
  const reports = createCrashReports(dsn);
  const world = await createWorld({ settings: { takesCrashReports: true }, features: [reports.feature] });
  world.start();
  const origin = await world.listen();
  const error = new TypeError('Cannot seat Test Traveller,\n    at passport.js:4510:123456');

  await reportCrash(fetch, origin, 'captain', error);
  await reportCrash(fetch, origin, 'captain', error);
  await reports.send('server', crashOf(error));
  expect(received.map(({ event }) => event.tags.source)).toEqual(['captain', 'server']);
  const [{ auth, body, event }] = received;
  expect(auth).toContain('sentry_key=public-key');
  expect(event.exception.values[0].type).toBe('TypeError');
  expect(event.exception.values[0].stacktrace.frames.at(-1).filename).toBe('crash-reports.test.ts');
  expect(body).not.toMatch(/Traveller|passport|127\.0\.0\.1/);

  const payload = { app: 'passenger', name: 'Error', frames: ['Test Traveller +79001112233'] };
  expect((await world.server.inject({ method: 'POST', url: CRASH_PATH, payload })).statusCode).toBe(400);
});

test('unless reports are turned on, an app sends none', async () => {
  const world = await createWorld();
  world.start();
  const [origin, asked] = [await world.listen(), []];
  const watched = (url, request) => {
    asked.push(url);
    return fetch(url, request);
  };
  await reportCrash(watched, origin, 'passenger', new Error('Failed'));
  expect(asked).toEqual([`${origin}/api/ready`]);
});
