import { addDays } from '@river-ferry/domain/time';
import { expect, test } from 'vitest';
import { publishedFeeds } from '../../apps/server/src/features/imports/testing/feeds.ts';
import { departureTimes, readyDemo, search, signedIn } from './support.ts';

test('started on a published feed the day before, search gives the departures that the feed lists', async ({
  skip,
}) => {
  skip(publishedFeeds.areAbsent, publishedFeeds.absenceNote);
  for (const { feed, from, to, date, departures } of publishedFeeds.expected()) {
    const demo = await readyDemo(['--gtfs', publishedFeeds.paths[feed], '--now', `${addDays(date, -1)}T12:00:00Z`]);
    const found = await search(await signedIn(demo.origin), from, to, date);
    expect(departureTimes(found), `${from} to ${to} on ${date}`).toEqual(departures);
    await demo.stop();
  }
});
