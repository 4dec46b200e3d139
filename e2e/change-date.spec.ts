import { getBooking } from '@river-ferry/contract/bookings';
import { button, latestBooking, place, shown } from './support/checkout.ts';
import { signInOnScreen } from './support/screens.ts';
import { expect, expectAccessible, readQr, signIn, test } from './support/test.ts';

test('One of two travellers moves to the next day, at the cost shown beforehand', { tag: '@release' }, async ({
  demo,
  open,
}) => {
  const account = await signIn(demo);
  // Tomorrow at 08:00, which is 26 hours after the demo's start.
  const old = await account.buy({ travellers: 2 });
  const oldStatuses = async () => (await account.api(getBooking, { params: old })).tickets.map(({ status }) => status);
  // A link that is opened while signed out leads to its target after signing in.
  const { page } = await open('passenger', { path: `/booking/${old.id}` });
  await signInOnScreen(page, demo, account.phone);

  await button(page, 'Change the date').click();
  await expect(shown(page, /^990\s₽ comes back \(90 %\)/)).toBeVisible();
  await expect(shown(page, 'Your voyage')).toBeVisible();
  await expectAccessible(page);
  await page.getByRole('checkbox').first().click();
  await expect(shown(page, /^495\s₽ comes back/)).toBeVisible();
  await page.getByRole('radio', { name: /, 3 June/ }).click();
  await button(page, /12:00/).click();
  await place(page, 'Seat 4A').click();
  await demo.advance(115 * 60);
  await button(page, /^Continue/).click();

  const netCost = shown(page, 'The change costs').locator('..');
  await expect(netCost).toHaveText(/costs55\s₽/);
  await expectAccessible(page);
  await button(page, 'Continue to payment').click();
  await expect(page.getByRole('timer')).toBeVisible();
  expect(await oldStatuses()).toEqual(['valid', 'valid']);

  // From here the rule gives back only half, but the hold keeps its promise.
  await demo.advance(10 * 60);
  await expect(netCost).toHaveText(/costs55\s₽/);
  await expectAccessible(page);
  await button(page, /^Pay 550/).click();
  await expect(shown(page, 'The date is changed')).toBeVisible();

  const [ticket] = (await latestBooking(account)).tickets;
  expect(ticket).toMatchObject({ placeId: '4A', fullName: old.tickets[1]?.fullName });
  await expect.poll(() => readQr(page)).toBe(ticket?.qr);
  expect(await oldStatuses()).toEqual(['valid', 'refunded']);
  expect((await account.api(getBooking, { params: old })).refunds).toMatchObject([{ amount: 49_500 }]);
});
