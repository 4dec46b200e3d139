import { randomUUID } from 'node:crypto';
import { writeFileSync } from 'node:fs';
import { join } from 'node:path';
import { expect, test } from 'vitest';
import { feedZip, publishedFeeds, stopTimes } from '../../apps/server/src/features/imports/testing/feeds.ts';
import {
  checkOut,
  complaintOf,
  departureTimes,
  readyDemo,
  runDemo,
  scratchFolder,
  search,
  signedIn,
} from './support.ts';

test('a ticket from Wall St/Pier 11 to Rockaway is sold and boarded', async ({ skip }) => {
  skip(publishedFeeds.areAbsent, publishedFeeds.absenceNote);
  const { origin } = await readyDemo(['--gtfs', publishedFeeds.paths['nyc-ferry'], '--now', '2025-07-15T12:00:00Z']);
  const buyer = await signedIn(origin);
  const found = await search(buyer, 'Wall St/Pier 11', 'Rockaway', '2025-07-16');
  expect(departureTimes(found)).toEqual(publishedFeeds.expected()[0].departures);

  const { bookingId } = await checkOut(buyer, found);
  const booking = () => buyer(`GET /api/bookings/${bookingId}`);
  await expect.poll(booking).toMatchObject({ status: 'paid', total: 50_000 });

  const crew = await signedIn(origin, (await buyer('GET /demo/accounts')).crew);
  const payload = { tripId: found.items[0].id, code: (await booking()).tickets[0].code };
  const scan = () => ({ clientId: randomUUID(), action: 'ticket.scan', payload, createdAt: '2025-07-15T12:05:00Z' });
  expect((await crew('POST /api/actions', { actions: [scan(), scan()] })).results).toMatchObject([
    { ok: true, result: { verdict: 'accepted' } },
    { ok: true, result: { verdict: 'already_used' } },
  ]);
  expect((await booking()).tickets).toMatchObject([{ status: 'used' }]);
});

test('a feed that is broken, absent or out of season seeds nothing; a sound one replaces the Volga for 14 days', async () => {
  const folder = scratchFolder();
  const feed = join(folder, 'feed.zip');
  const args = (now = '2027-03-01T12:00:00Z') => ['--data', join(folder, 'data'), '--gtfs', feed, '--now', now];
  expect(await complaintOf(await runDemo(args()))).toContain(feed);
  writeFileSync(feed, feedZip({ 'stop_times.txt': stopTimes('t,08:00:00,08:00:00,a,1', 't,soon,soon,b,2') }));
  const broken = await runDemo(args());
  expect(await broken.exited).toBe(1);
  expect(broken.output()).toMatch(/stop_times\.txt.*3.*soon/);
  writeFileSync(feed, feedZip());
  expect(await complaintOf(await runDemo(args('2029-03-01T12:00:00Z')))).toMatch(/2029|2027/);

  const buyer = await signedIn((await readyDemo(args())).origin);
  expect((await buyer('GET /api/piers')).items.map(({ name }) => name)).toEqual(['Alder', 'Birch', 'Cedar']);
  expect(await search(buyer, 'Alder', 'Cedar', '2027-03-15')).toMatchObject({
    items: [{ departAt: '2027-03-15T08:00:00+01:00', freePlaces: 100, lowestPrice: 50_000 }],
    nextDate: null,
  });
});
