import { randomUUID } from 'node:crypto';
import type { Page } from '@playwright/test';
import { changeVoyage } from '@river-ferry/contract/office/disruptions';
import { acceptOffer, createOrder, setRideStatus } from '@river-ferry/contract/taxi';
import { pointBetween } from '@river-ferry/domain/geo';
import { button, shown } from './support/checkout.ts';
import { signInOnScreen } from './support/screens.ts';
import { captainOnline, pierNamed } from './support/taxi.ts';
import { expect, expectAccessible, readQr, signIn, test } from './support/test.ts';

/** With no share sheet in this browser, the link goes to the clipboard. */
async function sendLink(page: Page, row: RegExp): Promise<string> {
  await button(page, row).click();
  await button(page, 'Send the link').click();
  await expect(shown(page, 'The link is copied')).toBeVisible();
  return (await page.evaluate(() => navigator.clipboard.readText())).replace(/^.*: /, '');
}

test('A ticket and a ride are sent to someone with no account', { tag: '@release' }, async ({ demo, open }) => {
  const account = await signIn(demo);
  const booking = await account.buy();
  const { page } = await open('passenger', { permissions: ['clipboard-read', 'clipboard-write'] });
  await signInOnScreen(page, demo, account.phone);
  await page.goto(`/booking/${booking.id}`);
  const url = await sendLink(page, /^Send this ticket/);
  await expectAccessible(page);

  const friend = await open('passenger', { path: url, language: 'ru', theme: 'dark' });
  await expect.poll(() => readQr(friend.page)).toBe(booking.tickets[0]?.qr);
  await expect(friend.page.locator('body')).not.toContainText(String(booking.tickets[0]?.fullName));
  await expectAccessible(friend.page);

  await test.step('with no signal the code stays, and a delay shows once the signal is back', async () => {
    await friend.goOffline();
    await friend.page.evaluate(() => document.dispatchEvent(new Event('visibilitychange')));
    await expect(shown(friend.page, 'Нет связи')).toBeVisible();
    expect(await readQr(friend.page)).toBe(booking.tickets[0]?.qr);
    const operator = await signIn(demo, demo.accounts.operator);
    await operator.api(changeVoyage, {
      params: booking.trip,
      body: { clientId: randomUUID(), reason: 'Туман', change: { kind: 'delay', stop: 0, delayMin: 40 } },
    });
    await friend.goOnline();
    await expect(friend.page.getByRole('status')).toHaveText(/Задержка 40\sмин.*08:40.*Туман/s, { useInnerText: true });
    await expectAccessible(friend.page);
  });

  await button(page, 'Turn the link off').click();
  await expect(shown(page, 'The link no longer works')).toBeVisible();
  await friend.page.reload();
  await expect(friend.page.getByRole('heading')).toHaveText('Ссылка больше не действует');

  await test.step('a ride’s page follows the boat by itself', async () => {
    const [pickup, dropoff] = [pierNamed('Kazan'), pierNamed('Sviyazhsk')];
    const captain = await captainOnline(demo, 0, pointBetween(pickup, dropoff, 0.1));
    const { id } = await account.act(createOrder, { id: randomUUID(), pickup, dropoff, pax: 1 });
    const offerId = await captain.offer(id, 150_000);
    await account.api(acceptOffer, { params: { id }, body: { clientId: randomUUID(), offerId } });
    await page.goto(`/order/${id}`);
    const follower = await open('passenger', { path: await sendLink(page, /^Share this ride/) });
    await expect(shown(follower.page, 'The boat is on its way to the pickup')).toBeVisible();
    await expect(shown(follower.page, captain.boat.regNumber)).toBeVisible();

    for (const status of ['arriving', 'on_board'] as const) await captain.act(setRideStatus, { orderId: id, status });
    await captain.sailTo(pointBetween(pickup, dropoff, 0.6));
    await expect(shown(follower.page, 'On board and under way')).toBeVisible();
    await expectAccessible(follower.page);
  });
});
