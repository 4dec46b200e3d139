import { readFile } from 'node:fs/promises';
import type { Page } from '@playwright/test';
import iconv from 'iconv-lite';
import { feedZip, pairTrips } from '../apps/server/src/features/imports/testing/feeds.ts';
import { signInToOffice } from './support/office.ts';
import { expect, expectAccessible, signIn, test } from './support/test.ts';

async function choose(page: Page, name: string, buffer: Buffer) {
  await page.getByLabel('Timetable file').setInputFiles({ name, buffer, mimeType: 'application/octet-stream' });
}

async function download(page: Page, button: string) {
  const [file] = await Promise.all([page.waitForEvent('download'), page.getByRole('button', { name: button }).click()]);
  return readFile(await file.path());
}

test('an operator imports a spreadsheet, mends it, moves a sold voyage, imports a feed and exports it all', {
  tag: '@release',
}, async ({ demo, open }) => {
  const { page } = await open('office', { language: 'en', path: '/imports', viewport: { width: 1280, height: 900 } });
  await signInToOffice(page, demo, demo.accounts.operator);
  await page.getByRole('link', { name: 'Import', exact: true }).click();

  const header = (await download(page, 'CSV template')).toString().trim().replaceAll(',', ';');
  const row = (date: string, departs: string, fare: string) =>
    `${date};${demo.accounts.spareVessel};казань;Плес;${departs};23:00;${fare};600;400`;
  const savedByExcel = (...rows: string[]) => iconv.encode(['Лето', header, ...rows].join('\r\n'), 'win1251');
  const voyages = page.getByRole('table', { name: 'Voyages in the file' }).getByRole('row');

  await test.step('a problem is named by row and column, and blocks saving', async () => {
    await choose(page, 'summer.csv', savedByExcel(row('5.6.27', '8:00', '1 250,50'), row('6.6.27', '8:00', '1,250')));
    await expect(page.getByRole('region', { name: 'Problems: 1' })).toContainText('Row 4, Adult: “1,250” is ambiguous');
    await expect(voyages.nth(1)).toContainText(/5 June 2027.*08:00 Kazan.*23:00 Plyos.*1.250\.50/);
    await expect(page.getByRole('button', { name: 'Save 1 voyage' })).toBeDisabled();
    await expectAccessible(page);
  });

  const passenger = await signIn(demo);
  const journey = { from: 'Kazan', to: 'Plyos', date: '2027-06-05' };
  await test.step('the mended file goes on sale', async () => {
    await choose(page, 'summer.csv', savedByExcel(row('5.6.27', '8:00', '1 250,50'), row('6.6.27', '8:00', '1250')));
    await page.getByRole('button', { name: 'Save 2 voyages' }).click();
    await expect(page.getByText('New voyages: 2.')).toBeVisible();
    expect((await passenger.buy(journey)).total).toBe(125_050);
  });

  await test.step('a voyage with a ticket moves only when asked', async () => {
    await choose(page, 'summer.csv', savedByExcel(row('5.6.27', '9:30', '1 250,50'), row('6.6.27', '8:00', '1250')));
    await expect(page.getByText('Nothing to save')).toBeVisible();
    await page.getByLabel('Also change voyages that have tickets (1)').check();
    await page.getByRole('button', { name: 'Save 1 voyage' }).click();
    await expect(page.getByText('Changed: 1.')).toBeVisible();
    expect((await passenger.findVoyages(journey)).voyages).toMatchObject([{ departAt: '2027-06-05T09:30:00+03:00' }]);
  });

  await test.step('a corrected date takes the place of the mistyped one', async () => {
    const first = row('5.6.27', '9:30', '1 250,50');
    await choose(page, 'summer.csv', savedByExcel(row('4.6.27', '8:00', '1250'), first));
    await expect(page.getByRole('row', { name: /6 Jun, 08:00.*It is not in this file/ })).toBeVisible();
    await choose(page, 'summer.csv', savedByExcel(first, row('7.6.27', '8:00', '1250')));
    await expect(page.getByRole('row', { name: /6 Jun, 08:00.*Removed/ })).toBeVisible();
    await expectAccessible(page);
    await page.getByRole('button', { name: 'Save and remove 1 voyage' }).click();
    await expect(page.getByText('New voyages: 1. Changed: 0. Removed: 1.')).toBeVisible();
  });

  await test.step('a feed shows its guess, and is saved only with fares and seats', async () => {
    await choose(page, 'feed.zip', feedZip(pairTrips('a 08:00 b 08:20', 'a 08:00 c 09:00', 'b 08:25 c 09:00')));
    await expect(voyages.nth(1)).toContainText(/Alder.*Birch.*Cedar.*Not given yet.*A guess/);
    await page.getByRole('button', { name: 'Save 214 voyages' }).click();
    await expect(page.getByText('Fill this in')).toHaveCount(3);
    for (const fare of ['Adult', 'Child', 'Concession']) await page.getByRole('textbox', { name: fare }).fill('300');
    await page.getByRole('spinbutton', { name: 'Seats' }).fill('40');
    await page.getByLabel('Last day').fill('2027-06-30');
    await expect(page.getByRole('button', { name: 'Save 30 voyages' })).toBeEnabled();
    await expectAccessible(page);
    await page.getByRole('button', { name: 'Save 30 voyages' }).click();
    await expect(page.getByText('New voyages: 30.')).toBeVisible();
    const found = await passenger.findVoyages({ from: 'Birch', to: 'Cedar' });
    expect(found.voyages).toMatchObject([{ lowestPrice: 30_000, freePlaces: 40 }]);
  });

  await test.step('the export holds no voyage that the carrier lacks', async () => {
    await choose(page, 'gtfs.zip', await download(page, 'Export GTFS'));
    await expect(page.getByRole('button', { name: /^Changed: / })).toBeVisible();
    await expect(page.getByRole('button', { name: /^New: / })).toHaveCount(0);
  });
});
