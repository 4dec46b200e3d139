import { readFile } from 'node:fs/promises';
import { scanTicket } from '@river-ferry/contract/boarding';
import { getBooking } from '@river-ferry/contract/bookings';
import { acceptOffer, createOrder, disputeOrder, getOrder, setRideStatus } from '@river-ferry/contract/taxi';
import { goOnlineOnScreen, phoneAt } from './support/captain.ts';
import { choose, signInToOffice } from './support/office.ts';
import { signInOnScreen } from './support/screens.ts';
import { pierNamed } from './support/taxi.ts';
import { adultTraveller, expect, expectAccessible, newPhone, signIn, test } from './support/test.ts';

const PICTURE = 'apps/mobile/assets/captain/icon.png';

function controls(page) {
  const named =
    (role) =>
    (name, within = page) =>
      within.getByRole(role, { name, exact: typeof name === 'string' });
  const dialog = page.getByRole('dialog');
  const button = named('button');
  async function submit(name = 'Save') {
    await button(name, dialog).click();
    await expect(dialog).toBeHidden();
  }
  const go = (name) => page.getByRole('navigation').getByRole('link', { name, exact: true }).click();
  return { dialog, button, link: named('link'), field: (name) => page.getByRole('textbox', { name }), submit, go };
}

test.describe(() => {
  test.use({ demoOptions: { empty: true } });

  test('From an empty service to a season, a ticket, a bad day and every kopeck back', async ({ demo, open }) => {
    const { page } = await open('office');
    const { dialog, button, link, field, submit, go } = controls(page);
    const operator = newPhone();
    const piers = ['Alpha', 'Bravo', 'Charlie', 'Delta', 'Echo'];
    await signInToOffice(page, demo, demo.accounts.admin);

    await test.step('the administrator adds a carrier, its operator, piers and an offer', async () => {
      await go('Carriers');
      await button('Add a carrier').click();
      await field('Name').fill('Test Lines');
      await submit();
      await button('Add a person').click();
      await field('Phone number').fill(operator.replace('+7', '8 '));
      await submit();
      await expect(button('Operator')).toBeVisible();
      await expectAccessible(page);

      await go('Piers');
      for (const [index, pier] of piers.entries()) {
        await button('Add a pier').click();
        await field('Name in Russian').fill(`Причал ${index + 1}`);
        await field('Name in English').fill(pier);
        if (index > 0) await field('Coordinates').fill(`55,${index} 49,${index}`);
        else {
          await dialog.getByRole('region', { name: 'Map of piers' }).click();
          await expect(field('Coordinates')).toHaveValue(/^55\.\d+, 4[67]/);
          await expectAccessible(page);
        }
        await submit();
      }

      await go('News and offers');
      await button('Add an item').click();
      await field('Title in Russian').fill('Навигация открыта');
      await field('Text in Russian').fill('Ждём на борту.');
      await dialog.locator('input[type=file]').setInputFiles(PICTURE);
      await expect(dialog.getByRole('img', { name: 'Picture' })).toBeVisible();
      await expectAccessible(page);
      await submit();
      await button('Sign out').click();
    });

    await test.step('the operator draws two vessels and opens a five-stop season', async () => {
      await signInToOffice(page, demo, operator);
      for (const name of ['Test Steamer', 'Test Launch']) {
        await go('Vessels');
        await link('Add a vessel').click();
        await page.getByRole('textbox', { name: 'Name', exact: true }).fill(name);
        await page.getByLabel('Rows').fill('2');
        await page.getByLabel('Seats in a row').fill('4');
        await button('Fill the deck').click();
        if (name === 'Test Steamer') {
          await button('Cabin').click();
          await button(/Seat 2D/).click();
          await page.getByLabel('Supplement per berth').fill('250,55');
        }
        await button('Save').click();
        await expect(button('Add to the crew')).toBeVisible();
      }
      await go('Lines');
      await link('Add a line').click();
      await field('Name').fill('Test Line');
      await choose(page, /Vessel/, /Test Steamer/);
      for (let stops = 2; stops < piers.length; stops += 1) await button('Add a stop').click();
      for (const [index, pier] of piers.entries()) {
        const stop = page.getByRole('group', { name: `Stop ${index + 1}` });
        await choose(stop, /Pier/, pier);
        if (index > 0) await stop.getByLabel('Arrives').fill(`1${index}:00`);
        if (index < 4) await stop.getByLabel('Departs').fill(`1${index}:10`);
      }
      await page.getByLabel('First day').fill('2027-06-02');
      await page.getByLabel('Last day').fill('2027-09-30');
      await page.getByLabel('Alpha → Echo, Adult').fill('1 000,01');
      await button('Fill the empty ones').click();
      await button('Preview the voyages').click();
      await expect(dialog).toContainText('Voyages added121');
      await submit();
      await expect(page.getByRole('heading', { name: 'Test Line' })).toBeVisible();
    });

    const account = await signIn(demo);
    const booking = await account.buy({
      from: 'Alpha',
      to: 'Echo',
      travellers: [{ ...adultTraveller(), placeId: '101-1' }],
    });
    expect(booking.total).toBe(125_056);
    const { page: phone } = await open('passenger');
    await signInOnScreen(phone, demo, account.phone);
    const picture = phone.locator('img[src*="/news-pictures/"]').last();
    await expect.poll(() => picture.evaluate((image) => image.naturalWidth)).toBeGreaterThan(0);
    await phone.goto(`/booking/${booking.id}`);
    const ticket = phone.locator('body');

    await page.goto(`/voyages/${booking.voyageId}`);
    await button('Change the time').click();
    await dialog.getByLabel('Minutes').fill('90');
    await submit('Change the time');
    await expect(ticket).toContainText(/Delayed by 1\sh 30\smin/);

    await button('Swap the vessel').click();
    await choose(dialog, /New vessel/, /Test Launch/);
    await submit(/^Swap the vessel/);
    await expect(ticket).toContainText('Your place has changed');

    await button('Cancel the voyage').click();
    await dialog.getByLabel('Reason, for passengers').fill('Storm warning');
    await submit(/^Cancel the voyage and refund/);
    await expect(ticket).toContainText('The trip is cancelled');
    await expect(ticket).toContainText(/1\s000\.01\s₽ has been refunded/);
    await expect
      .poll(async () => (await account.api(getBooking, { params: booking })).payments[0].refundedAmount)
      .toBe(125_056);
    await go('Money');
    await expect(page.getByRole('row', { name: /Test Line 1\s250\.56\s₽ 1\s250\.56\s₽ 0\s₽/ })).toBeVisible();
  });
});

test('A new captain is verified, takes a first order, and its dispute is settled', { tag: '@release' }, async ({
  demo,
  open,
}) => {
  const [skipper, passenger] = [await signIn(demo), await signIn(demo)];
  const { page: helm } = await open('captain', phoneAt(pierNamed('Kazan')));
  await signInOnScreen(helm, demo, skipper.phone);
  const app = controls(helm);
  await helm.getByRole('tab', { name: 'Orders' }).click();
  await app.button('Register your boat').click();
  await app.field('Boat’s name').fill('Test Launch');
  await app.field('Registration number').fill('Р 12-34 ТА');
  await app.field('Passenger capacity').fill('8');
  await app.field('Captain’s licence number').fill('TEST 123456');
  const chooser = helm.waitForEvent('filechooser');
  await app.button(/Choose photo/).click();
  await (await chooser).setFiles(PICTURE);
  await expect(helm.getByRole('group', { name: 'Photo of the boat' }).locator('img')).toBeAttached();
  await app.button('Send for checking').click();
  await expect(helm.getByRole('heading', { name: 'Your boat is being checked' })).toBeVisible();

  const { page } = await open('office');
  const { dialog, button, link, field, submit, go } = controls(page);
  await signInToOffice(page, demo, demo.accounts.admin);
  await go('Captains');
  await button('To be checked').click();
  await link('Test Passenger').click();
  await expect(page.getByRole('img', { name: 'The boat’s photo' })).toBeVisible();
  await expect(page.getByText('TEST 123456')).toBeVisible();
  await expectAccessible(page);
  await button('Verify').click();
  await submit('Verify');

  await goOnlineOnScreen(helm);
  const params = { id: crypto.randomUUID() };
  const orderId = params.id;
  await passenger.act(createOrder, { ...params, pickup: pierNamed('Kazan'), dropoff: pierNamed('Sviyazhsk'), pax: 2 });
  await app.button(/Kazan.*Sviyazhsk/).click();
  await app.field('Price').fill('1500');
  await app.button(/^Offer 1\s500\s₽/).click();
  const ownOffer = async () =>
    (await passenger.api(getOrder, { params })).offers.find(({ captain }) => captain.id === skipper.user.id);
  await expect.poll(ownOffer).toBeDefined();
  await passenger.api(acceptOffer, { params, body: { clientId: crypto.randomUUID(), offerId: (await ownOffer()).id } });
  await expect(helm.getByRole('heading', { name: 'Go to the pickup' })).toBeVisible();

  for (const status of ['arriving', 'on_board', 'finished']) await skipper.act(setRideStatus, { orderId, status });
  await passenger.act(disputeOrder, { orderId, reason: 'The boat turned back halfway.' });
  await go('Disputed rides');
  await expect(page.getByText('The boat turned back halfway.')).toBeVisible();
  await expectAccessible(page);
  await button('Waive the charge').click();
  await submit('Waive the charge');
  expect(await passenger.api(getOrder, { params })).toMatchObject({ due: 0, settlement: 'waived' });

  await passenger.buy();
  await go('Payouts');
  await page
    .getByRole('row', { name: /550\s₽/ })
    .getByRole('link')
    .click();
  await button('Record a payout').click();
  await field('Amount').fill('5 500');
  await field('Reference of the transfer').fill('Transfer 1');
  await button('Save', dialog).click();
  await expect(dialog).toContainText(/Only 550\s₽ is owed/);
  await field('Amount').fill('550');
  await submit();
  await expect(page.getByRole('row', { name: /Transfer 1 550\s₽/ })).toBeVisible();
  await expectAccessible(page);

  await go('Piers');
  await expect(page.getByRole('region', { name: 'Map of piers' })).toBeVisible();
  await expectAccessible(page);
  await go('Settings');
  await page.getByLabel('The service’s commission').fill('10');
  await expectAccessible(page);
  await button('Save').click();
  await expect(page.getByText('Saved', { exact: true })).toBeVisible();
  await go('Audit log');
  await expect(
    page.getByRole('row', { name: /Settings: saved Commission 10 % · cancellation fee 20 %/ }),
  ).toBeVisible();
  await expect(page.getByRole('row', { name: /Captain: verified \+7 911 .* Test Launch/ })).toBeVisible();
  await expectAccessible(page);
});

test('An operator settles a double scan, finds the passenger, refunds them and reads the books', {
  tag: '@release',
}, async ({ demo, open }) => {
  const [passenger, crew] = [await signIn(demo), await signIn(demo, demo.accounts.crew)];
  const booking = await passenger.buy({
    date: '2027-06-01',
    travellers: [adultTraveller('Тестова Алёна'), adultTraveller()],
  });
  const scan = { tripId: booking.voyageId, code: booking.tickets[0].code, admitted: true };
  await crew.act(scanTicket, scan);
  await crew.act(scanTicket, scan);

  const { page } = await open('office', { theme: 'dark' });
  const { dialog, button, link, field, submit, go } = controls(page);
  await signInToOffice(page, demo, demo.accounts.operator);
  await expect(page.getByRole('row', { name: /08:00 Nizhny Novgorod — Gorodets.* 2 0 1 / })).toBeVisible();
  await expect(page.getByRole('heading', { name: 'One ticket was boarded twice' })).toBeVisible();
  await expectAccessible(page);
  await button('Accept the double scan').click();
  await submit('Accept the double scan');
  await expect(page.getByText('Nothing needs attention')).toBeVisible();

  await go('Passengers');
  const search = page.getByRole('searchbox');
  await search.fill('нет такого');
  await expect(page.getByText('No booking found')).toBeVisible();
  await search.fill('алена тест');
  await expect(link(/Тестова Алёна/)).toBeVisible();
  await expectAccessible(page);
  await link(/Тестова Алёна/).click();
  await button('Resend the tickets').click();
  await expect.poll(async () => (await demo.mail()).filter(({ to }) => to === passenger.user.email).length).toBe(2);
  await button('Refund outside the rule').click();
  await dialog.getByRole('checkbox', { name: /Test Traveller/ }).check();
  await field(/Refund for/).fill('600');
  await field('Reason').fill('Illness');
  await expect(dialog).toContainText(/At most 550\s₽/);
  await field(/Refund for/).fill('500,50');
  await expectAccessible(page);
  await submit('Refund');
  await expect(page.getByRole('row', { name: /Refund −500\.50\s₽ Done/ })).toBeVisible();
  await expectAccessible(page);

  await go('Money');
  await button('Русский').click();
  await expect(page.getByRole('table', { name: 'По дням' })).toContainText(/599,50\s₽/);
  await expect(page.locator('.recharts-bar-rectangle path').first()).toBeVisible();
  await expectAccessible(page);
  const download = page.waitForEvent('download');
  await button('Операции, CSV').click();
  expect(await readFile(await (await download).path(), 'utf8')).toContain(';Возврат;-500,5;Онлайн;');
});
