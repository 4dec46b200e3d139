import { randomUUID } from 'node:crypto';
import type { Page } from '@playwright/test';
import { updateMe } from '@river-ferry/contract/accounts';
import { changeVoyage } from '@river-ferry/contract/office/disruptions';
import { saveNews } from '@river-ferry/contract/office/news';
import { exportLedger } from '@river-ferry/contract/office/reports';
import { getVessel, saveVessel } from '@river-ferry/contract/office/vessels';
import { getOfficeVoyage } from '@river-ferry/contract/office/voyages';
import { acceptOffer, createOrder, sendMessage } from '@river-ferry/contract/taxi';
import { parse } from 'csv-parse/sync';
import { signInToOffice } from './support/office.ts';
import { signInOnScreen } from './support/screens.ts';
import { captainOnline, pierNamed } from './support/taxi.ts';
import { adultTraveller, expect, signIn, test } from './support/test.ts';

/** A formula, a way out of an attribute, an element and an entity. */
const markup = (label: string): string => `=1+1"'><b id=planted>${label}</b>&lt;`;

async function expectAsText(page: Page, ...labels: string[]): Promise<void> {
  for (const label of labels) await expect(page.getByText(markup(label)).locator('visible=true').first()).toBeVisible();
  await expect(page.locator('#planted')).toHaveCount(0);
}

test('markup in names, chat and news stays text in the apps, the back office, mail and exports', {
  tag: '@release',
}, async ({ demo, open }) => {
  const { accounts } = demo;
  const [passenger, operator, admin] = [
    await signIn(demo),
    await signIn(demo, accounts.operator),
    await signIn(demo, accounts.admin),
  ];
  await passenger.api(updateMe, { body: { name: markup('buyer') } });
  const booking = await passenger.buy({ travellers: [adultTraveller(markup('traveller'))] });
  const voyage = { id: booking.trip.id };
  const vessel = { id: (await operator.api(getOfficeVoyage, { params: voyage })).vesselId };
  const before = await operator.api(getVessel, { params: vessel });
  await operator.api(saveVessel, { params: vessel, body: { ...before, name: markup('vessel') } });
  const change = { kind: 'delay', stop: 0, delayMin: 20 };
  await operator.api(changeVoyage, {
    params: voyage,
    body: { clientId: randomUUID(), change, reason: markup('reason') },
  });
  const news = { kind: 'news', title: markup('title'), body: markup('story'), titleEn: null, bodyEn: null };
  await admin.api(saveNews, { params: { id: randomUUID() }, body: { ...news, photoId: null, publishedAt: null } });

  const captain = await captainOnline(demo, 0, pierNamed('Kazan'));
  const ride = { id: randomUUID(), pickup: pierNamed('Kazan'), dropoff: pierNamed('Sviyazhsk'), pax: 1 };
  const { id: orderId } = await passenger.act(createOrder, ride);
  const offerId = await captain.offer(orderId, 100_000);
  await passenger.api(acceptOffer, { params: { id: orderId }, body: { clientId: randomUUID(), offerId } });
  await passenger.act(sendMessage, { orderId, text: markup('question') });
  await captain.act(sendMessage, { orderId, text: markup('answer') });

  await test.step('the passenger app', async () => {
    const { page, leave } = await open('passenger');
    await signInOnScreen(page, demo, passenger.phone);
    await page.getByText(markup('title')).click();
    await expectAsText(page, 'title', 'story');
    await page.goto(`/booking/${booking.id}`);
    await expectAsText(page, 'traveller', 'vessel', 'reason');
    await page.goto(`/order/${orderId}/chat`);
    await expectAsText(page, 'question', 'answer');
    await leave();
  });

  await test.step("the captain's app", async () => {
    const { page, leave } = await open('captain');
    await signInOnScreen(page, demo, captain.phone);
    await page.goto(`/order/${orderId}/chat`);
    await expectAsText(page, 'buyer', 'question');
    await leave();
  });

  const { page } = await open('office');
  await test.step('the back office', async () => {
    await signInToOffice(page, demo, accounts.operator);
    await page.goto(`/voyages/${voyage.id}/manifest`);
    await expectAsText(page, 'traveller', 'vessel');
    await page.goto(`/bookings/${booking.id}`);
    await expectAsText(page, 'buyer', 'traveller');
  });

  await test.step('mail', async () => {
    const mailed = async () => (await demo.mail()).filter(({ to }) => to === passenger.user.email);
    await expect.poll(async () => (await mailed()).length).toBe(2);
    const [delay, receipt] = await mailed();
    await page.goto(new URL(receipt.htmlUrl, demo.urls.passenger).href);
    await expectAsText(page, 'traveller');
    await page.goto(new URL(delay.htmlUrl, demo.urls.passenger).href);
    await expectAsText(page, 'reason');
  });

  await test.step('the ledger export', async () => {
    const today = booking.createdAt.slice(0, 10);
    const { bytes } = await operator.api(exportLedger, {
      query: { from: today, to: today, language: 'en', format: 'csv' },
    });
    const cells = parse(Buffer.from(bytes), { bom: true }).flat();
    expect(cells.filter((cell) => cell.includes('planted'))).toContain(`'${markup('vessel')}`);
    expect(cells.filter((cell) => cell.startsWith('='))).toEqual([]);
  });
});
