// `npm run screenshots`: every picture in the README and the docs.
import { randomUUID } from 'node:crypto';
import { join } from 'node:path';
import type { Page } from '@playwright/test';
import { scanTicket } from '@river-ferry/contract/boarding';
import { acceptOffer, createOrder } from '@river-ferry/contract/taxi';
import sharp from 'sharp';
import { ROOT } from '../../scripts/support/commands.ts';
import { button } from '../support/checkout.ts';
import { sellToCrowd } from '../support/crowd.ts';
import { choose, signInToOffice } from '../support/office.ts';
import { signInOnScreen } from '../support/screens.ts';
import { captainOnline, pierNamed } from '../support/taxi.ts';
import { adultTraveller, expect, signIn, test } from '../support/test.ts';
import { POSTER, posterHtml } from './poster.ts';

const TODAY = '2027-06-01';
const SHARP = { deviceScaleFactor: 2 };
const DESK = { viewport: { width: 1180, height: 720 } };
const NIGHT_BOAT = { from: 'Kazan', to: 'Samara' };

async function shoot(page: Page): Promise<Buffer> {
  await page.mouse.move(0, 0);
  // Dialogs and the map's camera take this long to come to rest.
  await page.waitForTimeout(1500);
  return page.screenshot();
}

async function save(name: string, page: Page): Promise<void> {
  await sharp(await shoot(page))
    .png({ palette: true, effort: 10 })
    .toFile(join(ROOT, 'docs/pictures', `${name}.png`));
}

test('the three apps', async ({ demo, open, browser }) => {
  const account = await signIn(demo);
  const booking = await account.buy({ ...NIGHT_BOAT, travellers: [{ ...adultTraveller(), placeId: '203-1' }] });
  const crowds = [
    sellToCrowd(demo, 38, { date: TODAY }),
    sellToCrowd(demo, 27, { date: TODAY, to: 'Makaryevo' }),
    sellToCrowd(demo, 40, { date: TODAY, from: 'Kazan', to: 'Ulyanovsk' }),
    sellToCrowd(demo, 20, { date: TODAY, from: 'Kazan', to: 'Cheboksary' }),
    sellToCrowd(demo, 19, { date: TODAY, from: 'Cheboksary', to: 'Kozmodemyansk' }),
  ];
  const longLine = await account.buy({ date: TODAY, to: 'Yaroslavl', travellers: 6 });
  await sellToCrowd(demo, 18, { date: TODAY, to: 'Chkalovsk' });
  await sellToCrowd(demo, 9, { date: TODAY, from: 'Chkalovsk', to: 'Plyos' });
  await Promise.all(crowds);

  const { page: phone } = await open('passenger', SHARP);
  await signInOnScreen(phone, demo, account.phone);
  await phone.goto(`/booking/${booking.id}`);
  await expect(phone.getByRole('img', { name: 'Ticket QR code' })).toBeVisible();
  const ticket = await shoot(phone);

  const pickup = pierNamed('Nizhny Novgorod');
  const skipper = await captainOnline(demo, 0, { lat: pickup.lat + 0.016, lon: pickup.lon - 0.022 });
  const { id } = await account.act(createOrder, { id: randomUUID(), pickup, dropoff: pierNamed('Gorodets'), pax: 2 });
  const offerId = await skipper.offer(id, 450_000);
  await account.api(acceptOffer, { params: { id }, body: { clientId: randomUUID(), offerId } });
  await phone.goto(`/order/${id}`);
  await expect(phone.getByRole('img', { name: /^Boat at/ })).toBeVisible();
  await skipper.sailTo({ lat: pickup.lat + 0.015, lon: pickup.lon - 0.021 });
  const taxi = await shoot(phone);
  await phone.close();

  const { page: helm } = await open('captain', { ...SHARP, theme: 'dark' });
  await signInOnScreen(helm, demo, demo.accounts.crew);
  await helm.goto(`/trip/${longLine.trip.id}`);
  await expect(button(helm, 'Scan tickets')).toBeVisible();
  const captain = await shoot(helm);

  const { page: desk } = await open('office', { ...SHARP, viewport: { width: 1120, height: 1054 } });
  await signInToOffice(desk, demo, demo.accounts.operator);
  await expect(desk.getByRole('row', { name: /Gorodets/ }).first()).toBeVisible();
  const office = await shoot(desk);

  const poster = await browser.newPage({ viewport: POSTER });
  await poster.setContent(posterHtml({ ticket, taxi, captain, office }));
  await save('overview', poster);
});

test('the back office', async ({ demo, open }) => {
  const account = await signIn(demo);
  const buy = (to: string, name: string, placeId: string) =>
    account.buy({ ...NIGHT_BOAT, to, travellers: [{ ...adultTraveller(`${name} Traveller`), placeId }] });
  const { trip } = await buy('Samara', 'First', '203-1');
  await buy('Bolgar', 'Second', '1A');
  await buy('Tolyatti', 'Third', '101-2');

  const { page } = await open('office', DESK);
  const scrollTo = (name: string): Promise<void> =>
    page.getByRole('heading', { name, exact: true }).evaluate((heading) => {
      heading.style.scrollMarginTop = '64px';
      heading.scrollIntoView();
    });
  await signInToOffice(page, demo, demo.accounts.operator);

  await page.goto('/vessels');
  await page.getByRole('link', { name: trip.vesselName }).click();
  await page.getByRole('tab', { name: 'Main deck' }).click();
  await button(page, /103/).click();
  await scrollTo('Layout');
  await save('office-layout', page);

  await page.goto('/lines');
  await page.getByRole('main').getByRole('row').nth(1).getByRole('link').first().click();
  await button(page, /^19 June 2027/).click();
  await scrollTo('Season');
  await save('office-season', page);

  await page.goto(`/voyages/${trip.id}`);
  await button(page, 'Swap the vessel').click();
  await choose(page.getByRole('dialog'), /New vessel/, new RegExp(`^${demo.accounts.spareVessel},`));
  await expect(page.getByRole('row', { name: /First Traveller/ })).toBeVisible();
  await save('office-swap', page);
});

test('running the service', async ({ demo, open }) => {
  for (const people of [14, 22, 18, 29]) {
    await sellToCrowd(demo, people);
    await demo.advance(24 * 3600);
  }
  const { trip, tickets } = await (await signIn(demo)).buy({ date: '2027-06-05', travellers: 4 });
  const crew = await signIn(demo, demo.accounts.crew);
  const scan = { tripId: trip.id, code: String(tickets[0]?.code), admitted: true };
  await crew.act(scanTicket, scan);
  await crew.act(scanTicket, scan);

  const { page } = await open('office', DESK);
  await signInToOffice(page, demo, demo.accounts.operator);
  await expect(page.getByText('One ticket was boarded twice')).toBeVisible();
  await save('office-today', page);
  await page.goto('/money');
  await expect(page.locator('.recharts-bar-rectangle path').first()).toBeVisible();
  await save('office-money', page);

  const { page: admin } = await open('office', DESK);
  await signInToOffice(admin, demo, demo.accounts.admin);
  await admin.goto('/piers');
  await expect(admin.locator('.maplibregl-marker').first()).toBeVisible();
  await save('office-piers', admin);
});
