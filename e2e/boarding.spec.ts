import { getBooking } from '@river-ferry/contract/bookings';
import { doubleTap, signInOnScreen } from './support/screens.ts';
import { adultTraveller, expect, expectAccessible, signIn, test } from './support/test.ts';

const TODAY = '2027-06-01';

test('Acceptance check 9: the captain scans a ticket twice; the first scan is accepted and the second shows "already used"', async ({
  demo,
  open,
  camera,
}) => {
  const passenger = await signIn(demo);
  const { tickets } = await passenger.buy({ date: TODAY, travellers: [adultTraveller('Solo Traveller')] });
  const { page, installed, goOffline, goOnline } = await open('captain');
  await signInOnScreen(page, demo, demo.accounts.crew);
  await page.getByRole('button', { name: /Gorodets.*1 passenger.*List saved/ }).click();
  await page.getByRole('button', { name: 'Scan tickets' }).click();
  await expect(page.getByRole('heading', { name: '0 of 1 aboard' })).toBeVisible();
  const verdict = page.getByRole('alert');

  camera.show(tickets[0].qr);
  await expect(verdict).toContainText(/Accepted.*Solo Traveller/);
  await expect(page.getByRole('heading', { name: '1 of 1 aboard' })).toBeVisible();
  // Held in front of the camera until the verdict has made way, it is still one scan.
  await expect(page.getByRole('button', { name: /Last: Accepted/ })).toBeVisible();
  // Nothing on screen says when the code has been away for long enough, so it is shown again until it has.
  await expect(async () => {
    camera.clear();
    await page.waitForTimeout(3500);
    camera.show(tickets[0].qr);
    await expect(verdict).toContainText(/Already used.*First scanned at 06:0\d/, { timeout: 5000 });
  }).toPass();
  await expectAccessible(page);
  camera.clear();

  await test.step('after a restart with no network, a ticket sold since boards on its signature', async () => {
    await installed();
    await expect(page.getByRole('main').getByText('List is up to date', { exact: true })).toBeVisible();
    await goOffline();
    const late = await passenger.buy({ date: TODAY });
    await page.reload();
    camera.show(late.tickets[0].qr);
    await expect(verdict).toContainText(/Accepted.*Sold after the list was saved/);
    await expect(page.getByRole('main').getByText(/List saved .* 1 unsent/)).toBeVisible();

    await goOnline();
    await expect.poll(async () => (await passenger.api(getBooking, { params: late })).tickets[0].status).toBe('used');
  });
});

test('With no camera, the crew boards by typed code, by name and by party, stop by stop', { tag: '@release' }, async ({
  demo,
  open,
}) => {
  const passenger = await signIn(demo);
  const document = { type: 'birth_cert', number: 'IV-АБ 123456', fullName: 'Young Family', birthDate: '2018-01-01' };
  const journey = { date: TODAY, to: 'Yaroslavl' };
  const {
    id: bookingId,
    tickets,
    trip,
  } = await passenger.buy({
    ...journey,
    travellers: [adultTraveller('First Family'), adultTraveller('Second Family'), { fareType: 'child', document }],
  });
  await passenger.buy({ ...journey, from: 'Chkalovsk', travellers: [adultTraveller('Пётр Пробный')] });

  const { page } = await open('captain', { permissions: [] });
  const press = (name) => page.getByRole('button', { name }).last().click();
  const verdict = page.getByRole('alert');
  await signInOnScreen(page, demo, demo.accounts.crew);
  await page.goto(`/trip/${trip.id}`);
  await press('Start boarding');
  await page.getByRole('dialog').getByRole('button', { name: 'Start boarding' }).click();
  await expectAccessible(page);
  await press('Scan tickets');
  await expect(page.getByText('The camera is off')).toBeVisible();

  await press('Type code');
  await page.getByRole('textbox', { name: 'Ticket code' }).fill(tickets[0].code.toLowerCase().replace(/.{4}/g, '$& '));
  await doubleTap(page.getByRole('button', { name: 'Check ticket' }));
  await expect(verdict).toContainText(/Accepted.*First Family/);
  await press('Board 2 more of this party');
  await expect(verdict).toContainText('Check the document');
  await expect(page.getByRole('heading', { name: '3 of 3 aboard' })).toBeVisible();
  await press('Next passenger');

  await press('Find by name');
  await press('Undo check-in: Second Family');
  await page.getByRole('textbox', { name: 'Name, place or code' }).fill('пробный петр');
  await press('Board: Пётр Пробный');
  await expect(verdict).toContainText(/Wrong stop.*from Chkalovsk/);
  await press('Admit anyway');
  await press('Agreed to board earlier');
  await expect(verdict).toContainText(/Accepted.*Пётр Пробный/);
  await expect(page.getByRole('heading', { name: '3 of 4 aboard' })).toBeVisible();

  await press('Back');
  await press('Depart from Nizhny Novgorod');
  await expect(page.getByText('1 passenger hasn’t boarded.')).toBeVisible();
  await page.getByRole('dialog').getByRole('button', { name: 'Depart from' }).click();
  await expect(page.getByRole('button', { name: /^Arrive at/ })).toBeVisible();
  await expect
    .poll(async () => (await passenger.api(getBooking, { params: { id: bookingId } })).trip.status)
    .toBe('departed');

  await test.step('a check-in that may be another phone’s is undone only after a question', async () => {
    await press('Scan tickets');
    await press('Find by name');
    await press('Undo check-in: Пётр Пробный');
    await expect(page.getByText(/Пётр Пробный was checked in at 06:\d\d, perhaps on another phone/)).toBeVisible();
    await press('Undo the check-in');
    await expect(page.getByRole('dialog').getByText('Check-in undone')).toBeVisible();
    await expect(page.getByRole('button', { name: 'Board: Пётр Пробный' })).toBeVisible();
  });
});
