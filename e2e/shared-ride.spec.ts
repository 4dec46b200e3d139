import { randomUUID } from 'node:crypto';
import { scanTicket } from '@river-ferry/contract/boarding';
import { publishRide } from '@river-ferry/contract/shared-rides';
import { pressAndConfirm } from './support/captain.ts';
import { button, latestBooking, shown } from './support/checkout.ts';
import { signInOnScreen } from './support/screens.ts';
import { pickPier, pierNamed } from './support/taxi.ts';
import { expect, expectAccessible, signIn, test } from './support/test.ts';

test('A shared ride is joined on its way: the ticket has its own points and follows the ride, and the two chat', {
  tag: '@release',
}, async ({ demo, open }) => {
  const [account, skipper] = [await signIn(demo), await signIn(demo, demo.accounts.captains[0])];
  const id = randomUUID();
  const points = [{ lat: 55.771, lon: 49.3, name: 'Boatyard' }, pierNamed('Sviyazhsk')];
  await skipper.act(publishRide, { id, points, departAt: '2027-06-01T06:30:00+03:00', seats: 3, seatPrice: 45_000 });

  const { page } = await open('passenger');
  await signInOnScreen(page, demo, account.phone);
  await button(page, /^Shared rides/).click();
  await pickPier(page, 'From', 'Kazan');
  await page
    .getByRole('dialog')
    .getByRole('button', { name: /^Sviyazhsk/ })
    .click();
  await expect(shown(page, /^Part of the ride Boatyard — Sviyazhsk, which starts at 06:30/)).toBeVisible();
  await button(page, /07:01.*Kazan.*Sviyazhsk/).click();
  await button(page, /^Book 1 seat/).click();
  await button(page, /^Pay 450/).click();
  await expect(shown(page, 'Pier: Kazan')).toBeVisible();
  await button(page, 'Chat with the captain').click();
  await button(page, 'I’m at the pier').click();

  const captain = (await open('captain')).page;
  await signInOnScreen(captain, demo, skipper.phone);
  await captain.goto(`/ride/${id}`);
  await expect(shown(captain, 'Boards at Kazan, about 07:01')).toBeVisible();
  await button(captain, 'Chat, 1 new').click();
  await captain.reload();
  await expect(captain.getByRole('log')).toContainText('I’m at the pier');
  await button(captain, 'Running a little late').click();
  await expect(page.getByRole('log')).toContainText('Running a little late');
  await page.goBack();
  await captain.goBack();

  await demo.advance(35 * 60);
  await page.reload();
  await expect(shown(page, 'The captain hasn’t started the ride')).toBeVisible();
  await expect(shown(page, /has left/)).toHaveCount(0);
  await expectAccessible(page);
  await captain.reload();
  await expect(shown(captain, 'Not started')).toBeVisible();
  await button(captain, 'Change ride').click();
  await expect(shown(captain, 'Sales for this ride are over, so no seats can be added.')).toBeVisible();
  await captain.goBack();

  await pressAndConfirm(captain, 'Start ride');
  await expect(shown(page, 'Your boat has set out')).toBeVisible();
  await expect(shown(page, 'The vessel is on its way to you')).toBeVisible();
  await expect(shown(captain, 'Still to pick up: 1. Check them in, or finish after 07:01.')).toBeVisible();
  await expectAccessible(captain);
  await skipper.act(scanTicket, { tripId: id, code: (await latestBooking(account)).tickets[0].code });
  await expect(shown(page, 'Under way')).toBeVisible();
  await pressAndConfirm(captain, 'Finish ride');
  await expect(shown(page, 'The ride has ended')).toBeVisible();
});
