import { getManifest } from '@river-ferry/contract/office/voyages';
import { adultTraveller, signIn } from '../support/account.ts';
import { sellToCrowd } from '../support/crowd.ts';
import { expect } from '../support/test.ts';
import type { Tour, Visitor } from './guide.ts';
import { arrive } from './steps.ts';

const JOURNEY = { from: 'Nizhny Novgorod', to: 'Yaroslavl' };
const CROWD = 39;

async function sellAboard(tour: Tour, crew: Visitor): Promise<void> {
  await crew.press('Sell aboard*');
  await crew.press(tour.pier('Chkalovsk'), 'radio');
  await crew.stop('sell', 'Take … in cash');
  await crew.press('Take … in cash');
  await crew.stop('sold', 'Sold for …');
  await crew.press('Done');
  await crew.press('Back');
}

/** Forty people with no network: one has a dead phone, and a forty-first shows yesterday's ticket. */
export async function crewsDay(tour: Tour): Promise<void> {
  const { demo, camera } = tour;
  const buyer = await signIn(demo);
  const [yesterdays] = (await buyer.buy({ ...JOURNEY, date: '2027-06-01' })).tickets;
  await demo.advance(26.5 * 3600);
  const today = { ...JOURNEY, date: '2027-06-02' };
  const { trip } = await buyer.buy({ ...today, travellers: [adultTraveller('Разряжен Пётр Ильич')] });
  const queue = (await sellToCrowd(demo, CROWD, today)).flatMap(({ tickets }) => tickets);

  const crew = await arrive(tour, 'captain', demo.accounts.crew);
  const { page } = crew;
  const aboard = (count: number) =>
    expect(crew.find('heading', '… of … aboard')).toHaveText(new RegExp(`\\b${count}\\s\\S+\\s40`));
  await crew.stop('voyages', 'List saved');
  await crew.press('With passengers', 'checkbox');
  await crew.press(new RegExp(`${tour.pier('Yaroslavl').source}.*\\b40\\s`));
  await crew.stop('voyage', 'Stops');
  await crew.installed();
  await crew.goOffline();
  await crew.confirm('Start boarding');
  await crew.press('Scan tickets');
  await crew.stop('scan', 'Point at the ticket’s QR code');

  for (const [position, { qr }] of queue.entries()) {
    camera.show(String(qr));
    await aboard(position + 1);
    if (position === 0) await crew.stop('accepted', 'Accepted');
  }
  camera.show(String(yesterdays?.qr));
  await crew.stop('yesterdays', 'Wrong trip');
  camera.clear();
  await crew.press('Next passenger');
  await crew.press('Type code');
  await crew.fill('Ticket code', String(queue[0]?.code));
  await crew.stop('typed-code');
  await crew.press('Check ticket');
  await crew.stop('used', 'Already used');
  await crew.press('Next passenger');

  await crew.press('Find by name');
  await crew.stop('passengers');
  await crew.fill('Name, place or code', 'разряжен петр');
  await crew.stop('dead-phone', /Разряжен/);
  await crew.press('Board: …');
  await aboard(40);
  await page.goBack();
  await crew.stop('all-aboard', 'Stops');

  await crew.goOnline();
  await crew.stop('sent', 'Back online. Everything is sent');
  const operator = await signIn(demo, demo.accounts.operator);
  const { items } = await operator.api(getManifest, { params: trip });
  expect(items.filter(({ isAboard }) => isAboard)).toHaveLength(40);
  await sellAboard(tour, crew);

  await crew.press('Depart from …');
  await crew.stop('departure-asked', 'Sales and returns at this stop close for good.');
  await crew.press('Cancel');
  await crew.confirm('Depart from …');
  await crew.stop('under-way', 'Under way');
}
