import { randomUUID } from 'node:crypto';
import { scanTicket } from '@river-ferry/contract/boarding';
import { changeVoyage, type VoyageChange } from '@river-ferry/contract/office/disruptions';
import { saveVessel } from '@river-ferry/contract/office/vessels';
import { seatRows } from '@river-ferry/domain/layout';
import { formatTicketCode } from '@river-ferry/domain/ticket-code';
import { button, latestBooking, searchPath, shown } from './support/checkout.ts';
import { signInOnScreen } from './support/screens.ts';
import { expect, expectAccessible, readQr, signIn, test } from './support/test.ts';

const HOUR = 3600;

test('Acceptance check 4: in airplane mode, after a restart, the ticket shows its barcode', async ({ demo, open }) => {
  const account = await signIn(demo);
  const [ticket] = (await account.buy()).tickets;
  const person = await open('passenger', { viewport: { width: 320, height: 640 } });
  const { page } = person;
  await signInOnScreen(page, demo, account.phone);
  // The news name Gorodets too.
  const nextTicket = button(page, /Paid.*Nizhny Novgorod.*Gorodets/);
  await expect(nextTicket).toBeVisible();
  await person.installed();

  await person.goOffline();
  await page.reload();
  await expect(shown(page, 'No connection — showing saved data')).toBeVisible();
  await expect(nextTicket).toBeInViewport({ ratio: 1 });
  await nextTicket.click();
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

  await test.step('a day whose voyages have all left points to the next one', async () => {
    await page.goto(await searchPath(account, { from: 'Kazan', to: 'Sviyazhsk' }));
    await expect(shown(page, 'No trips for this date')).toBeVisible();
    await button(page, 'Show 3 Jun').click();
    await expect(button(page, /^10:00/)).toBeVisible();
  });
});

test('A delay, a change of place, boarding and a cancellation show on the open ticket', { tag: '@release' }, async ({
  demo,
  open,
}) => {
  const [account, operator, crew] = await Promise.all([
    signIn(demo),
    signIn(demo, demo.accounts.operator),
    signIn(demo, demo.accounts.crew),
  ]);
  const { id, trip, tickets } = await account.buy({ travellers: 2 });
  const announce = (change: VoyageChange) =>
    operator.api(changeVoyage, {
      params: { id: trip.id },
      body: { clientId: randomUUID(), reason: 'Fog on the river', change },
    });
  const { page } = await open('passenger');
  await signInOnScreen(page, demo, account.phone);
  await page.goto(`/booking/${id}`);
  const screen = page.getByRole('main');

  await announce({ kind: 'delay', stop: 0, delayMin: 75 });
  await expect(screen).toContainText(
    /Delayed by 1\sh 15\smin.*It now leaves at 09:15\.\sFog on the river\s.*full price/s,
  );

  await crew.act(scanTicket, { tripId: trip.id, code: String(tickets[0]?.code) });
  await expect(screen).toContainText(/Boarded at 06:0\d/);
  await expect(screen).toContainText('A used ticket can’t be returned');

  const vesselId = randomUUID();
  const layout = { decks: [{ name: 'Салон', nameEn: 'Saloon', rows: seatRows(12, 4, 50) }] };
  await operator.api(saveVessel, {
    params: { id: vesselId },
    body: { name: 'Relief', regNumber: '', capacity: 12, layout },
  });
  await announce({ kind: 'swap', vesselId });
  await expect(screen).toContainText(new RegExp(`Before: Seat ${tickets[0]?.placeId}\\. Now: Seat 5\\d[A-D]`));
  await expectAccessible(page);

  await announce({ kind: 'cancel' });
  await expect(screen).toContainText('The trip is cancelled');
  await expect(screen).toContainText(/550\s₽ has been refunded/);
  await expect(page.getByRole('img', { name: 'Ticket QR code' })).toHaveCount(0);
});
