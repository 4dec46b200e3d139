import { readFile } from 'node:fs/promises';
import { getMe } from '@river-ferry/contract/accounts';
import { pressAndConfirm } from './support/captain.ts';
import { signInOnScreen } from './support/screens.ts';
import { expect, expectAccessible, signIn, test } from './support/test.ts';

test('a passenger downloads their data, and deletes the account once the trip is over', { tag: '@release' }, async ({
  demo,
  open,
}) => {
  const account = await signIn(demo);
  const booking = await account.buy();
  const { page } = await open('passenger');
  await signInOnScreen(page, demo, account.user.phone);
  await page.getByRole('tab', { name: 'Profile' }).click();
  await page.getByRole('button', { name: /Your data/ }).click();
  await expect(page.getByText('You have a trip ahead')).toBeVisible();
  await expect(page.getByRole('button', { name: 'Delete my account' })).toBeDisabled();
  await expectAccessible(page);

  const download = page.waitForEvent('download');
  await page.getByRole('button', { name: 'Download my data' }).click();
  expect(JSON.parse(await readFile(await (await download).path(), 'utf8')).bookings).toMatchObject([
    { id: booking.id },
  ]);

  await demo.advance(3 * 24 * 3600);
  await page.reload();
  await pressAndConfirm(page, 'Delete my account');
  await expect(page.getByRole('textbox', { name: 'Phone number' })).toBeVisible();
  await expect(account.api(getMe)).rejects.toMatchObject({ status: 401 });
});
