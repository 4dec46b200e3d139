import { getBooking } from '@river-ferry/contract/bookings';
import { choose, signInToOffice } from './support/office.ts';
import { adultTraveller, expect, expectAccessible, newPhone, signIn, test } from './support/test.ts';

test('an operator draws a vessel, opens a season, and sees a voyage through a bad day', { tag: '@release' }, async ({
  demo,
  open,
}) => {
  const { page } = await open('office', { path: '/vessels' });
  const button = (name, within = page) => within.getByRole('button', { name, exact: typeof name === 'string' });
  const link = (name) => page.getByRole('link', { name, exact: typeof name === 'string' });
  const dialog = page.getByRole('dialog');
  await signInToOffice(page, demo, demo.accounts.operator);

  await test.step('a vessel with a cabin, and its crew', async () => {
    await expect(link(demo.accounts.spareVessel)).toBeVisible();
    await expectAccessible(page);
    await link('Add a vessel').click();
    await page.getByRole('textbox', { name: 'Name', exact: true }).fill('Test Steamer');
    await page.getByLabel('Rows').fill('3');
    await page.getByLabel('Seats in a row').fill('6');
    await button('Fill the deck').click();
    await button('Cabin').click();
    await button(/Seat 3F/).click();
    await page.getByLabel('Supplement per berth').fill('1 250,50 ₽');
    await expectAccessible(page);
    await button('As passengers will see it').click();
    await expect(page.getByText('+1 250.50 ₽')).toBeVisible();

    await link('Lines').click();
    await button('Close', dialog).click();
    await button('Save').click();
    await button('Add to the crew').click();
    await dialog.getByLabel('Phone number').fill('8 911 000-11-22');
    await button('Add', dialog).click();
    await expect(dialog).toBeHidden();
    await expect(page.getByText('+7 911 000 11 22')).toBeVisible();
  });

  await test.step('a night line for two weeks', async () => {
    await link('Lines').click();
    await link('Add a line').click();
    await page.getByRole('textbox', { name: 'Name' }).fill('Test Night Line');
    await choose(page, /Vessel/, /Test Steamer, 19 places/);
    await button('Add a stop').click();
    const stops = [
      ['Cheboksary', null, '21:00'],
      ['Sviyazhsk', '23:50', '00:10'],
      ['Ulyanovsk', '08:00', null],
    ];
    for (const [index, [pier, arrives, departs]] of stops.entries()) {
      const stop = page.getByRole('group', { name: `Stop ${index + 1}` });
      await choose(stop, /Pier/, pier);
      if (arrives) await stop.getByLabel('Arrives').fill(arrives);
      if (departs) await stop.getByLabel('Departs').fill(departs);
    }
    await expect(page.getByText('6 h 50 min under way · day 2 · UTC+4')).toBeVisible();
    await page.getByLabel('First day').fill('2027-06-02');
    await page.getByLabel('Last day').fill('2027-06-15');
    await button('12 June 2027').click();
    await page.getByLabel('Cheboksary → Sviyazhsk, Adult').fill('600');
    await page.getByLabel('Cheboksary → Ulyanovsk, Adult').fill('1 500');
    await button('Preview the voyages').click();
    await expect(page.getByRole('main').getByRole('alert')).toContainText(
      'Cheboksary → Sviyazhsk: give all three fares',
    );
    await button('Fill the empty ones').click();
    await expect(page.getByText('Until 24 h before departure: 90 % refunded')).toBeVisible();
    await expectAccessible(page);
    await button('Preview the voyages').click();
    await expect(dialog).toContainText('Voyages added13');
    await button('Save', dialog).click();
    await expect(page.getByRole('heading', { name: 'Test Night Line' })).toBeVisible();
  });

  const passenger = await signIn(demo);
  const buy = (to, name, placeId) =>
    passenger.buy({ from: 'Cheboksary', to, date: '2027-06-02', travellers: [{ ...adultTraveller(name), placeId }] });
  const [near, far] = [
    await buy('Sviyazhsk', 'Near Traveller', '1A'),
    await buy('Ulyanovsk', 'Far Traveller', '101-1'),
  ];
  const refetch = ({ id }) => passenger.api(getBooking, { params: { id } });
  expect(far.total).toBe(275_050);

  await test.step('an edit of the line leaves the sold voyage alone', async () => {
    await page.getByRole('group', { name: 'Stop 1' }).getByLabel('Departs').fill('20:30');
    await button('Preview the voyages').click();
    await expect(dialog).toContainText('Changed12');
    await expect(dialog.getByRole('row', { name: /2 Jun, 21:00.*It has tickets or holds/ })).toBeVisible();
    await expectAccessible(page);
    await button('Save', dialog).click();
    await expect(button('Preview the voyages')).toBeEnabled();
    await page.getByRole('main').getByRole('link', { name: 'Voyages', exact: true }).click();
    await expect(link(/ 3 Jun, 20:30/)).toBeVisible();
    await expectAccessible(page);
    await link(/ 2 Jun, 21:00/).click();
  });

  await test.step('places, fares and the manifest', async () => {
    await button('2A, Free').click();
    await button('Take off sale (1)').click();
    await expect(button('2A, Off sale')).toBeVisible();
    await expect(button('Take off sale (1)')).toBeHidden();
    await expectAccessible(page);
    await button('Edit').click();
    await dialog.getByLabel('Cheboksary → Sviyazhsk, Adult').fill('700');
    await button('Save', dialog).click();
    await expect(page.getByRole('cell', { name: '700 ₽' })).toBeVisible();
    await link('Passenger manifest').click();
    await expect(page.getByRole('row', { name: /Far Traveller.*4500 \d{6}.*101-1/ })).toBeVisible();
    await expectAccessible(page);
    await link('Back').click();
  });

  await test.step('a delay, a swap, a dropped stop and a cancellation', async () => {
    await button('Change the time').click();
    await dialog.getByLabel('Minutes').fill('90');
    await expect(dialog.getByRole('row', { name: /Near Traveller.*May return the ticket in full/ })).toBeVisible();
    await expectAccessible(page);
    await button('Change the time', dialog).click();
    await expect(dialog).toBeHidden();
    expect((await refetch(near)).trip.from.departAt).toBe('2027-06-02T22:30:00+03:00');

    await button('Swap the vessel').click();
    await choose(dialog, /New vessel/, new RegExp(`^${demo.accounts.spareVessel},`));
    await expect(dialog.getByRole('row', { name: /Far Traveller.*Moves to/ })).toBeVisible();
    await button(/Swap the vessel and refund 1\s250.50\s₽/, dialog).click();
    await expect(dialog).toBeHidden();
    expect((await refetch(far)).tickets[0]).toMatchObject({ code: far.tickets[0].code, previousPlaceId: '101-1' });

    await button('Drop a stop').click();
    await choose(dialog, /Stop to drop/, /Sviyazhsk/);
    await button(/Drop a stop and refund 600\s₽/, dialog).click();
    await expect(dialog).toBeHidden();

    await button('Cancel the voyage').click();
    await dialog.getByLabel('Reason, for passengers').fill('Storm warning');
    await button(/Cancel the voyage and refund 1\s500\s₽/, dialog).click();
    await expect(page.getByText('Passengers were told: Storm warning')).toBeVisible();
    for (const booking of [near, far]) {
      await expect.poll(async () => (await refetch(booking)).payments[0].refundedAmount).toBe(booking.total);
    }
  });

  await test.step('the carrier’s terms, in Russian', async () => {
    await link('Terms of carriage').click();
    await button('Русский').click();
    await page.getByLabel('Детский тариф — младше, лет').fill('4');
    await button('Сохранить').click();
    await expect(page.getByText('Должно быть меньше возраста для детского тарифа')).toBeVisible();
    await expectAccessible(page);
    await page.getByLabel('Детский тариф — младше, лет').fill('12');
    await button('Сохранить').click();
    await expect(page.getByText('Сохранено', { exact: true })).toBeVisible();
  });
});

test('a number with no role is told so, and a cashier has no planning pages', { tag: '@release' }, async ({
  demo,
  open,
}) => {
  const { page } = await open('office', { theme: 'dark' });
  await expect(page.getByText('Demo: no real money or messages')).toBeVisible();
  await expectAccessible(page);
  await signInToOffice(page, demo, newPhone());
  await expect(page.getByRole('heading', { name: 'This number has no access to the back office' })).toBeVisible();
  await expectAccessible(page);
  await page.getByRole('button', { name: 'Sign out' }).click();

  await signInToOffice(page, demo, demo.accounts.cashier);
  await page.goto('/vessels');
  await expect(page.getByRole('heading', { name: 'There is no such page' })).toBeVisible();
  await expect(page.getByRole('link', { name: 'Vessels' })).toBeHidden();
});
