import { randomUUID } from 'node:crypto';
import { getBooking, payBooking } from '@river-ferry/contract/bookings';
import { expect, expectAccessible, signIn, test } from './support/test.ts';

test('the demo page shows both apps, and its clock and bank work a payment', { tag: '@release' }, async ({
  demo,
  open,
}) => {
  const { page } = await open('office', { baseURL: demo.urls.passenger, path: '/demo' });
  for (const app of ['Passenger app', 'Captain app']) {
    await expect(page.getByTitle(app).contentFrame().getByRole('button', { name: 'Get code' })).toBeVisible();
  }
  await expect(page.getByRole('link', { name: 'Back office' })).toHaveAttribute('href', demo.urls.office);
  await expect(page.getByRole('region', { name: 'Sign in' })).toContainText(demo.accounts.code);

  await page.getByRole('button', { name: '+1 day' }).click();
  await expect(page.getByRole('region', { name: 'Clock' })).toContainText('2 June 2027');
  await page.getByRole('button', { name: 'Make them wait' }).click();
  await expect(page.getByText('Payments wait to be told')).toBeVisible();

  const buyer = await signIn(demo);
  const params = { id: (await buyer.hold()).id };
  await buyer.api(payBooking, { params, body: { clientId: randomUUID(), method: 'sbp' } });
  await page.getByRole('button', { name: 'Confirm', exact: true }).click();
  await expect(page.getByRole('region', { name: 'Pretend bank' })).toContainText('Paid');
  expect((await buyer.api(getBooking, { params })).status).toBe('paid');

  const receipt = page.getByRole('region', { name: 'Mailbox' }).getByRole('link', { name: /Gorodets/ });
  const [letter] = await Promise.all([page.waitForEvent('popup'), receipt.click()]);
  await expect(letter.getByText('Test Traveller')).toBeVisible();
  await expect(letter.getByRole('img').first()).not.toHaveJSProperty('naturalWidth', 0);
  await letter.close();
  await expectAccessible(page);
});

test("the pretend bank's page declines one card, takes the other and confirms a transfer", { tag: '@release' }, async ({
  demo,
  open,
}) => {
  await demo.setBankAuto(false);
  const buyer = await signIn(demo);
  const { page } = await open('passenger', { path: '/demo/accounts' });
  async function openBank(booking, method, query = '') {
    const payment = await buyer.api(payBooking, { params: booking, body: { clientId: randomUUID(), method } });
    await page.goto(payment.payUrl + query);
  }
  const statusOf = async (booking) => (await buyer.api(getBooking, { params: booking })).status;
  const byCard = await buyer.hold();

  await openBank(byCard, 'card');
  await page.getByLabel('Card number').fill('"><b>1');
  await page.getByRole('button', { name: 'Pay 550 ₽' }).click();
  await expect(page.getByRole('alert')).toHaveText('Use one of the two test cards below');
  await expect(page.getByLabel('Card number')).toHaveValue('"><b>1');
  await expectAccessible(page);
  await page.getByLabel('Card number').fill('2200000000000012');
  await page.getByRole('button', { name: 'Pay 550 ₽' }).click();
  await expect(page.getByRole('heading', { name: 'Payment declined' })).toBeVisible();
  expect(await statusOf(byCard)).toBe('held');

  await openBank(byCard, 'card');
  await page.getByRole('button', { name: 'Pay 550 ₽' }).click();
  await expect(page.getByRole('heading', { name: 'Paid' })).toBeVisible();
  expect(await statusOf(byCard)).toBe('paid');

  const byTransfer = await buyer.hold();
  await openBank(byTransfer, 'sbp', '?lang=ru');
  await page.getByRole('button', { name: 'Подтвердить перевод' }).click();
  await expect(page.getByRole('heading', { name: 'Оплачено' })).toBeVisible();
  expect(await statusOf(byTransfer)).toBe('paid');
});

test('each origin serves its own app, compressed and cached by what its name promises', async ({ demo, request }) => {
  const entries = new Set();
  for (const origin of [demo.urls.passenger, demo.urls.captain]) {
    const screen = await request.get(`${origin}/booking/42/pay`);
    expect(screen.headers()).toMatchObject({ 'cache-control': 'no-cache' });
    const [entry] = (await screen.text()).match(/\/_expo\/static\/js\/[^"]+/);
    entries.add(entry);

    const script = await request.get(origin + entry, { headers: { 'accept-encoding': 'br' } });
    expect(script.headers()['content-encoding']).toBe('br');
    expect(script.headers()['cache-control']).toContain('immutable');
    expect((await request.get(`${origin}/sw.js`)).headers()['cache-control']).toBe('no-cache');

    for (const path of ['/_expo/static/js/gone.js', '/..%2f..%2fpackage.json', '/%00.js']) {
      const missing = await request.get(origin + path);
      expect([400, 403, 404]).toContain(missing.status());
      expect(missing.headers()['cache-control']).not.toContain('immutable');
    }
  }
  expect(entries.size).toBe(2);
});
