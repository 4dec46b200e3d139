import { randomUUID } from 'node:crypto';
import { readFile } from 'node:fs/promises';
import { getBooking, holdPlaces, payBooking } from '@river-ferry/contract/bookings';
import { getCaptain } from '@river-ferry/contract/captains';
import { approveCaptain, barCaptain } from '@river-ferry/contract/office/captains';
import { getSharedRide } from '@river-ferry/contract/shared-rides';
import { phoneAt, pressAndConfirm } from './support/captain.ts';
import { signInOnScreen } from './support/screens.ts';
import { pickPier, pierNamed } from './support/taxi.ts';
import { expect, expectAccessible, signIn, test } from './support/test.ts';

test('Captain onboarding: a boat is registered with its photo, and its standing is explained', {
  tag: '@release',
}, async ({ demo, open }) => {
  const account = await signIn(demo);
  const { page } = await open('captain');
  await signInOnScreen(page, demo, account.phone);
  await page.getByRole('tab', { name: 'Orders' }).click();
  await page.getByRole('button', { name: 'Register your boat' }).click();
  const field = (name) => page.getByRole('textbox', { name });
  async function choosePhoto(buffer) {
    const chooser = page.waitForEvent('filechooser');
    await page.getByRole('button', { name: 'Choose photo' }).click();
    await (await chooser).setFiles({ name: 'boat.png', mimeType: 'image/png', buffer });
  }

  await field('Boat’s name').fill('Test Launch');
  await field('Registration number').fill('Р 12-34 ТА');
  await field('Passenger capacity').fill('80');
  await field('Captain’s licence number').fill('TEST 123456');
  await page.getByRole('button', { name: 'Send for checking' }).click();
  await expect(page.getByRole('alert')).toHaveText(['Add a photo of the boat.', 'Enter a whole number from 1 to 50.']);
  await field('Passenger capacity').fill('8');
  await choosePhoto(Buffer.from('no picture'));
  await expect(page.getByRole('alert')).toHaveText(/This file isn’t a photo/);
  await choosePhoto(await readFile('apps/mobile/assets/captain/icon.png'));
  await expect(page.getByRole('group', { name: 'Photo of the boat' }).locator('img')).toBeAttached();
  await expectAccessible(page);
  await page.getByRole('button', { name: 'Send for checking' }).click();

  await expect(page.getByRole('heading', { name: 'Your boat is being checked' })).toBeVisible();
  await expectAccessible(page);
  const { captain } = await account.api(getCaptain);
  expect(captain).toMatchObject({ status: 'pending', boat: { capacity: 8, photoId: expect.any(String) } });

  const admin = await signIn(demo, demo.accounts.admin);
  const params = { id: captain.id };
  await admin.api(approveCaptain, { params, body: { version: captain.version } });
  await expect(page.getByRole('button', { name: 'Go online' })).toBeVisible();

  await admin.api(barCaptain, { params, body: { clientId: randomUUID(), reason: 'The licence has expired' } });
  await expect(page.getByRole('heading', { name: 'You are blocked' })).toBeVisible();
  await expect(page.getByText(/Reason: The licence has expired/)).toBeVisible();
  await expectAccessible(page);
});

test('A shared ride is published with no network, booked, boarded and finished, and shows in earnings', {
  tag: '@release',
}, async ({ demo, open, camera }) => {
  const passenger = await signIn(demo);
  const { page, goOffline, goOnline } = await open('captain', phoneAt(pierNamed('Kazan')));
  await signInOnScreen(page, demo, demo.accounts.captains[0]);
  await page.getByRole('tab', { name: /rides/i }).click();
  await page.getByRole('button', { name: 'Publish a ride' }).click();
  await pickPier(page, 'From', 'Kazan');
  await pickPier(page, 'To', 'Sviyazhsk');

  await page.getByRole('button', { name: 'Add a stop' }).click();
  await page.getByRole('button', { name: 'Pick on the map: Stop' }).click();
  await page.getByRole('dialog').locator('canvas').click();
  await page.getByRole('textbox', { name: 'Name for passengers' }).fill('Sandy beach');
  await expectAccessible(page);
  await page.getByRole('button', { name: 'Use this point' }).click();

  const time = page.getByRole('textbox', { name: 'Departure time' });
  await time.fill('5.30');
  await page.getByRole('textbox', { name: 'Price per seat' }).fill('450,50');
  await page.getByRole('button', { name: 'Fewer: Seats' }).click();
  await page.getByRole('button', { name: 'Publish', exact: true }).click();
  await expect(page.getByRole('alert')).toHaveText('This time has already passed at the start.');
  await time.fill('645');
  await expectAccessible(page);
  await goOffline();
  await page.getByRole('button', { name: 'Publish', exact: true }).click();
  const shown = (text) => page.getByText(text).filter({ visible: true });
  await expect(page).toHaveURL(/\/ride\/[\w-]+$/);
  await expect(shown('Pending').last()).toBeVisible();
  await goOnline();
  await expect(shown('Pending')).toHaveCount(0);

  const id = page.url().split('/').at(-1);
  expect(await passenger.api(getSharedRide, { params: { id } })).toMatchObject({
    departAt: '2027-06-01T06:45:00+03:00',
    seats: 5,
    seatPrice: 45_050,
    points: [{ name: 'Казань' }, { name: 'Sandy beach' }, { name: 'Свияжск' }],
  });
  const params = await passenger.api(holdPlaces, { body: { clientId: randomUUID(), sharedRideId: id, seats: 2 } });
  const payment = await passenger.api(payBooking, { params, body: { clientId: randomUUID(), method: 'card' } });
  await demo.settlePayment(payment.id, 'succeeded');
  await expect(shown('0 of 2 aboard')).toBeVisible();

  await page.getByRole('button', { name: 'Scan tickets' }).click();
  camera.show((await passenger.api(getBooking, { params })).tickets[0].qr);
  await expect(page.getByRole('alert').filter({ hasText: 'Accepted' })).toBeVisible();
  camera.clear();
  await page.goBack();
  await expect(shown('1 of 2 aboard')).toBeVisible();
  await expect(shown('Not aboard yet: 1. Check them in, or start at 06:45.')).toBeVisible();
  await expectAccessible(page);
  await page.getByRole('button', { name: 'Scan tickets' }).click();
  camera.show((await passenger.api(getBooking, { params })).tickets[1].qr);
  await expect(shown('2 of 2 aboard').last()).toBeVisible();
  camera.clear();
  await page.goBack();
  await pressAndConfirm(page, 'Start ride');
  await pressAndConfirm(page, 'Finish ride');

  await page.getByRole('button', { name: 'Back' }).click();
  await page.getByRole('tab', { name: 'Earnings' }).click();
  await expect(page.getByRole('radio', { name: /^Tue, 1 Jun: 901\s₽/ })).toBeChecked();
  await expect(shown(/Shared ride · 2\spassengers/)).toBeVisible();
  await expectAccessible(page);
  await page.getByRole('radio', { name: 'Month' }).click();
  await page.getByRole('radio', { name: /^May 2027: 0\s₽/ }).click();
  await expect(shown('No finished rides in this period.')).toBeVisible();
  await page.getByRole('button', { name: /^The service owes you 901/ }).click();
  await expect(shown('No payouts yet.')).toBeVisible();
  await expectAccessible(page);
});
