import { randomUUID } from 'node:crypto';
import { getMe, updateMe } from '@river-ferry/contract/accounts';
import { getCaptain, saveCaptain } from '@river-ferry/contract/captains';
import { getLine, saveLine } from '@river-ferry/contract/office/lines';
import { deleteNews, listOfficeNews, saveNews } from '@river-ferry/contract/office/news';
import { getServiceSettings, saveServiceSettings } from '@river-ferry/contract/office/settings';
import { saveVessel } from '@river-ferry/contract/office/vessels';
import { getOfficeVoyage, listOfficeVoyages, setVoyageTariff } from '@river-ferry/contract/office/voyages';
import { uploadPhoto } from '@river-ferry/contract/photos';
import { listPiers } from '@river-ferry/contract/piers';
import { saloonLayout } from '@river-ferry/domain/layout';
import { button, loseNextReply, passenger, savePassports, searchPath, shown } from './support/checkout.ts';
import { signInToOffice } from './support/office.ts';
import { signInOnScreen } from './support/screens.ts';
import { expect, expectAccessible, signIn, test } from './support/test.ts';

const CHANGED = /Nothing was saved: this changed while you had it open/;
const NEW_FIGURES = /the figures changed while you were looking/;

test('A stale form keeps both edits, and half a date publishes nothing', { tag: '@release' }, async ({
  demo,
  open,
}) => {
  const admin = await signIn(demo, demo.accounts.admin);
  const { page } = await open('office');
  await signInToOffice(page, demo, demo.accounts.admin);
  await page.goto('/settings');
  const [commission, fee] = [page.getByRole('spinbutton').nth(0), page.getByRole('spinbutton').nth(1)];
  await fee.fill('30');
  await admin.api(saveServiceSettings, {
    body: { ...(await admin.api(getServiceSettings)), commissionPct: 12, cancelFeePct: 25 },
  });

  await button(page, 'Save').click();
  await expect(page.getByRole('alert')).toContainText('Not saved yet. Values that someone else changed too: 1');
  await expect(commission).toHaveValue('12');
  await expect(fee).toHaveValue('30');
  await expect(page.getByText('Someone else changed this too', { exact: true })).toBeVisible();
  await expectAccessible(page);
  await button(page, 'Show theirs').click();
  await expect(fee).toHaveValue('25');
  await button(page, 'Bring mine back').click();
  await button(page, 'Save').click();
  await expect.poll(() => admin.api(getServiceSettings)).toMatchObject({ commissionPct: 12, cancelFeePct: 30 });
  await expect(page.getByText('Saved', { exact: true })).toBeVisible();
  await fee.fill('35');
  await button(page, 'Save').click();
  await expect.poll(() => admin.api(getServiceSettings)).toMatchObject({ cancelFeePct: 35 });

  await page.goto('/news');
  await button(page, 'Add an item').click();
  await page.getByRole('textbox', { name: 'Title in Russian' }).fill('Half a date');
  await page.getByRole('textbox', { name: 'Text in Russian' }).fill('Text');
  await page.getByLabel('Publish at').pressSequentially('06102027');
  await button(page, 'Save').click();
  await expect(page.getByText('Give both the date and the time')).toBeVisible();
  expect((await admin.api(listOfficeNews, { query: {} })).items.map(({ title }) => title)).not.toContain('Half a date');
});

test('A save or a deletion whose reply was lost is not called a failure, nor a list empty unchecked', {
  tag: '@release',
}, async ({ demo, open }) => {
  const admin = await signIn(demo, demo.accounts.admin);
  const { page } = await open('office');
  await signInToOffice(page, demo, demo.accounts.admin);
  await page.goto('/settings');
  const fee = page.getByRole('spinbutton').nth(1);
  await fee.fill('30');
  await loseNextReply(page, /\/settings$/);
  await button(page, 'Save').click();
  await expect(page.getByRole('alert')).toHaveText('It got no answer at first, but it went through');
  await fee.fill('35');
  await button(page, 'Save').click();
  await expect.poll(() => admin.api(getServiceSettings)).toMatchObject({ cancelFeePct: 35 });

  const [last, ...others] = (await admin.api(listOfficeNews, { query: {} })).items;
  for (const params of others) await admin.api(deleteNews, { params });
  await page.goto('/news');
  await page
    .getByRole('row')
    .filter({ hasText: last.titleEn ?? last.title })
    .getByRole('button')
    .last()
    .click();
  await loseNextReply(page, /\/news\//);
  await button(page.getByRole('dialog'), 'Delete').click();
  const news = page.getByRole('dialog', { name: 'No answer came' });
  await expect(news).toContainText('This may have gone through');
  await button(news, 'Close').click();

  const nothing = page.getByText('The feed is empty');
  await expect(nothing).toBeVisible();
  await page.route('**/api/office/news*', (route) => route.abort());
  await page.evaluate(() => window.dispatchEvent(new Event('visibilitychange')));
  await expect(page.getByRole('alert')).toContainText('The server isn’t answering');
  await expect(nothing).toBeHidden();
});

test('A captain’s boat form says why it isn’t saved, and keeps what a second device saved', {
  tag: '@release',
}, async ({ demo, open }) => {
  const skipper = await signIn(demo, demo.accounts.captains[0]);
  const { page } = await open('captain');
  await signInOnScreen(page, demo, skipper.phone);
  await page.goto('/onboarding');
  await page.getByRole('textbox', { name: 'Boat’s name' }).fill('Renamed');
  await button(page, 'Save').click();
  const failure = shown(page, 'Not saved: check the form');
  await expect(failure).toBeVisible();
  // Longer than good news stays.
  await page.waitForTimeout(4000);
  await expect(failure).toBeVisible();

  const { boat, licenceNumber } = (await skipper.api(getCaptain)).captain;
  const { id: photoId } = await skipper.api(uploadPhoto, { query: {}, body: await page.screenshot() });
  const body = { ...boat, boatName: boat.name, licenceNumber, photoId };
  await skipper.api(saveCaptain, { body });
  await expect(page.getByText('Add a photo of the boat.')).toBeHidden();
  await page.route('**/api/captain', async (route) => {
    if (route.request().method() !== 'PUT') return route.continue();
    await skipper.api(saveCaptain, { body: { ...body, regNumber: 'NEW 1' } });
    await route.continue();
  });
  await button(page, 'Save').click();
  await expect(shown(page, CHANGED)).toBeVisible();
  await expect(failure).toBeHidden();
  await page.unroute('**/api/captain');
  await button(page, 'Save').click();
  await expect
    .poll(() => skipper.api(getCaptain))
    .toMatchObject({ captain: { boat: { name: 'Renamed', regNumber: 'NEW 1' } } });
});

test('A line and a cancellation are confirmed again when their figures have changed', { tag: '@release' }, async ({
  demo,
  open,
}) => {
  const [operator, buyer] = [await signIn(demo, demo.accounts.operator), await signIn(demo)];
  const [vessel, params] = [{ id: randomUUID() }, { id: randomUUID() }];
  await operator.api(saveVessel, {
    params: vessel,
    body: { name: 'Test Launch', regNumber: '', capacity: 6, layout: saloonLayout(6, 2) },
  });
  const { items: piers } = await operator.api(listPiers);
  const [from, to] = ['Makaryevo', 'Sviyazhsk'];
  const call = (name, time) => ({ pierId: piers.find(({ nameEn }) => nameEn === name).id, arrive: time, depart: time });
  const fare = { from: 0, to: 1, adult: 100_000, child: 50_000, concession: 50_000 };
  const line = {
    name: 'Test Line',
    vesselId: vessel.id,
    calls: [call(from, '04:00'), call(to, '05:00')],
    otherStarts: [],
    fares: [fare],
    returnRule: [],
    season: { firstDay: '2027-06-02', lastDay: '2027-06-04', weekdays: [1, 2, 3, 4, 5, 6, 7], except: [], also: [] },
  };
  await operator.api(saveLine, { params, body: line });
  const buy = () => buyer.buy({ date: '2027-06-02', from, to });
  const { page } = await open('office');
  const dialog = page.getByRole('dialog');
  await signInToOffice(page, demo, demo.accounts.operator);

  await page.goto(`/lines/${params.id}`);
  await page.getByLabel(`${from} → ${to}, Child`).fill('400');
  await page.getByRole('group', { name: 'Stop 1' }).getByLabel('Departs').fill('03:30');
  await operator.api(saveLine, { params, body: { ...line, fares: [{ ...fare, concession: 70_000 }] } });
  await button(page, 'Preview the voyages').click();
  await expect(page.getByText(CHANGED)).toBeVisible();
  await expect(page.getByLabel(`${from} → ${to}, Concession`)).toHaveValue('700');
  await button(page, 'Preview the voyages').click();
  await expect(button(dialog, 'Save')).toBeVisible();
  await buy();
  await button(dialog, 'Save').click();
  await expect(dialog).toContainText(NEW_FIGURES);
  await button(dialog, 'Save').click();
  await expect
    .poll(() => operator.api(getLine, { params }))
    .toMatchObject({ calls: [{ depart: '03:30' }, {}], fares: [{ child: 40_000, concession: 70_000 }] });

  const [voyage] = (await operator.api(listOfficeVoyages, { query: { lineId: params.id } })).items;
  await page.goto(`/voyages/${voyage.id}`);
  await button(page, 'Cancel the voyage').click();
  await dialog.getByRole('textbox').fill('Storm');
  const cancel = (refund) => dialog.getByRole('button', { name: `Cancel the voyage and refund ${refund} ₽` });
  await expect(cancel('1 000')).toBeVisible();
  await buy();
  await buy();
  await cancel('1 000').click();
  await expect(dialog).toContainText(NEW_FIGURES);
  await expect(dialog.getByRole('textbox')).toHaveValue('Storm');
  await cancel('3 000').click();
  await expect(page.getByText('Cancelled', { exact: true })).toBeVisible();
});

test('News reaches an open app under the reader’s own date', { tag: '@release' }, async ({ demo, open }) => {
  const [reader, admin] = [await signIn(demo), await signIn(demo, demo.accounts.admin)];
  const { page } = await open('passenger', { timezoneId: 'America/New_York' });
  await signInOnScreen(page, demo, reader.phone);
  const blank = { kind: 'news', body: 'Text', titleEn: null, bodyEn: null, photoId: null };
  await admin.api(saveNews, {
    params: { id: randomUUID() },
    body: { ...blank, title: 'Fog at night', publishedAt: '2027-06-01T02:00:00Z' },
  });
  await expect(button(page, /Fog at night/)).toContainText('31 May');
});

test('A passenger is shown a fare that has changed, and leaves the next user neither theme nor language', {
  tag: '@release',
}, async ({ demo, open }) => {
  const [account, next, operator] = [
    await signIn(demo),
    await signIn(demo),
    await signIn(demo, demo.accounts.operator),
  ];
  await savePassports(account, 1);
  await next.api(updateMe, { body: { language: 'en', theme: 'light' } });
  const { page } = await open('passenger');
  await signInOnScreen(page, demo, account.phone);
  await page.goto(await searchPath(account));
  await button(page, /08:00/).click();
  await button(page, 'Choose for me').click();
  await button(passenger(page, 1), 'Adult 1').click();

  const [voyage] = (await account.findVoyages()).voyages;
  const { fares, returnRule } = await operator.api(getOfficeVoyage, { params: voyage });
  await operator.api(setVoyageTariff, {
    params: voyage,
    body: { returnRule, fares: fares.map((fare) => ({ ...fare, adult: 90_000 })) },
  });
  await button(page, 'Continue to payment').click();
  await expect(shown(page, /Nothing was booked: the price is now 900/)).toBeVisible();
  await button(page, 'Continue to payment').click();
  await expect(button(page, /^Pay 900/)).toBeEnabled();

  await page.goto('/profile');
  await page.getByRole('radio', { name: 'Dark' }).click();
  await page.getByRole('radio', { name: 'Русский' }).click();
  await expect.poll(() => account.api(getMe)).toMatchObject({ language: 'ru', theme: 'dark' });
  await button(page, 'Выйти').click();
  await button(page.getByRole('dialog'), 'Выйти').click();
  await signInOnScreen(page, demo, next.phone);
  await page.goto('/profile');
  await expect(page.getByRole('radio', { name: 'English' })).toBeChecked();
  await expect(page.getByRole('radio', { name: 'Light' })).toBeChecked();
  expect(await next.api(getMe)).toMatchObject({ language: 'en', theme: 'light' });
});

test("On a slow link, a change is not refused over the operator's own last one", { tag: '@release' }, async ({
  demo,
  open,
}) => {
  const { voyageId } = await (await signIn(demo)).buy();
  const { page } = await open('office');
  await signInToOffice(page, demo, demo.accounts.operator);
  await page.goto(`/voyages/${voyageId}`);
  const dialog = page.getByRole('dialog');
  async function startDelay(minutes) {
    await button(page, 'Change the time').click();
    await dialog.getByLabel('Minutes').fill(minutes);
    await expect(dialog).toContainText('1 ticket is affected');
  }

  await startDelay('30');
  let answer;
  const slowLink = new Promise((resolve) => {
    answer = resolve;
  });
  await page.route(`**/api/office/voyages/${voyageId}`, (route) => slowLink.then(() => route.continue()));
  await button(dialog, 'Change the time').click();
  await expect(dialog).toBeHidden();
  await startDelay('90');
  answer();
  await button(dialog, 'Change the time').click();
  await expect(dialog).toBeHidden();
  const operator = await signIn(demo, demo.accounts.operator);
  expect((await operator.api(getOfficeVoyage, { params: { id: voyageId } })).stops[0].delayMin).toBe(90);
});
