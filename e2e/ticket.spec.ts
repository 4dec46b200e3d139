import { formatTicketCode } from '@river-ferry/domain/ticket-code';
import { button, latestBooking, shown } from './support/checkout.ts';
import { signInOnScreen } from './support/screens.ts';
import { expect, expectAccessible, readQr, signIn, test } from './support/test.ts';

const HOUR = 3600;

test('Acceptance check 4: in airplane mode, after a restart, the ticket shows its barcode', async ({ demo, open }) => {
  const account = await signIn(demo);
  const [ticket] = (await account.buy()).tickets;
  const person = await open('passenger');
  const { page } = person;
  await signInOnScreen(page, demo, account.phone);
  await expect(button(page, /Gorodets/)).toBeVisible();
  await person.installed();

  await person.goOffline();
  await page.reload();
  await expect(shown(page, 'No connection — showing saved data')).toBeVisible();
  await button(page, /Gorodets/).click();
  await expect.poll(() => readQr(page)).toBe(ticket?.qr);
  await expect(shown(page, formatTicketCode(String(ticket?.code)))).toBeVisible();

  await button(page, 'Return ticket').click();
  await expect(button(page, /^Return for/)).toBeDisabled();
  await expect(shown(page, 'Returning a ticket needs a connection')).toBeVisible();
});

test('Acceptance check 5: a ticket returned 30 h before departure is refunded 90 %', async ({ demo, open }) => {
  const account = await signIn(demo);
  // Tomorrow at 12:00, which is 30 hours after the demo's start.
  const { id } = await account.buy({ nth: 1, travellers: 3 });
  const { page } = await open('passenger');
  await signInOnScreen(page, demo, account.phone);
  await page.goto(`/booking/${id}`);

  await button(page, 'Return ticket').click();
  await expect(shown(page, 'Refund, 90 %')).toBeVisible();
  await expectAccessible(page);
  await button(page, /^Return for 495/).click();
  await button(page, 'Yes, return it').click();
  await expect(shown(page, /^495\s₽ has been refunded/)).toBeVisible();
  await expect(page.getByRole('img', { name: 'Ticket QR code' })).toHaveCount(0);
  const { tickets, payments } = await latestBooking(account);
  expect(tickets.map(({ status }) => status)).toEqual(['refunded', 'valid', 'valid']);
  expect(payments[0]?.refundedAmount).toBe(49_500);

  await test.step('an amount that changes under the confirmation is shown first', async () => {
    await button(page, 'Next ticket').click();
    await button(page, 'Return ticket').click();
    await button(page, /^Return for 495/).click();
    await demo.advance(7 * HOUR);
    await button(page, 'Yes, return it').click();
    await expect(shown(page, /It was 495\s₽ and is now 275\s₽/)).toBeVisible();
    expect((await latestBooking(account)).tickets[1]?.status).toBe('valid');
    await button(page, /^Return for 275/).click();
    await button(page, 'Yes, return it').click();
    await expect(shown(page, /^275\s₽ has been refunded/)).toBeVisible();
  });

  await test.step('at 0 % the button is disabled and says why', async () => {
    await demo.advance(22 * HOUR);
    await page.reload();
    await expect(shown(page, 'Ticket 3 of 3')).toBeVisible();
    await expect(button(page, 'Return ticket')).toBeDisabled();
    await expect(shown(page, /nothing is refunded this close to departure/)).toBeVisible();
  });
});
