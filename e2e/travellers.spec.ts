import { getMe } from '@river-ferry/contract/accounts';
import { getBooking } from '@river-ferry/contract/bookings';
import { listDocuments } from '@river-ferry/contract/documents';
import { formatTicketCode } from '@river-ferry/domain/ticket-code';
import { adultTraveller } from './support/account.ts';
import { button, passenger, savePassports, searchPath, shown, typeDocument } from './support/checkout.ts';
import { choose, signInToOffice } from './support/office.ts';
import { signInOnScreen } from './support/screens.ts';
import { expect, expectAccessible, signIn, test } from './support/test.ts';

const field = (page, name) => page.getByRole('textbox', { name });

test('a friend from abroad is typed over the saved passenger, whose passport stays', { tag: '@release' }, async ({
  demo,
  open,
}) => {
  const account = await signIn(demo);
  await savePassports(account, 1);
  const { page } = await open('passenger');
  await signInOnScreen(page, demo, account.phone);

  await page.goto('/profile/edit');
  await field(page, 'E-mail').fill('\u0430nna@mail.ru');
  await button(page, /^Save/).click();
  await expect(shown(page, /“\u0430” is Cyrillic/)).toBeVisible();
  await field(page, 'E-mail').fill('anna@m\u0430il.ru');
  await expect(shown(page, /Latin and Cyrillic letters are mixed/)).toBeVisible();
  await expect(field(page, 'E-mail')).toHaveAttribute('inputmode', 'email');
  await field(page, 'E-mail').fill('test@погода.рф');
  await button(page, /^Save/).click();
  await expect.poll(async () => (await account.api(getMe)).email).toBe('test@погода.рф');

  await page.goto(await searchPath(account));
  await button(page, /08:00/).first().click();
  await button(page, 'Choose for me').click();
  await button(passenger(page, 1), 'Adult 1').click();
  await button(page, 'Edit the details of Adult 1').click();
  await field(page, 'Full name').fill('12345 !!!');
  await field(page, 'Document number').fill('C01X00T47');
  await button(page, 'Done').click();
  await expect(shown(page, /Write the name in letters/)).toBeVisible();
  await expect(shown(page, /choose “Foreign passport”/)).toBeVisible();
  await button(page, 'It’s a foreign passport').click();
  await expect(page.getByRole('radio', { name: /^Save as a new document/ })).toBeChecked();
  await expectAccessible(page);
  await typeDocument(page, 'Erika Müller', 'C01X00T47', '12.08.2020');

  await button(page, 'Continue to payment').click();
  await expect(shown(page, /A child under 10 can’t travel without an adult/)).toBeVisible();
  expect((await account.api(listDocuments)).items).toMatchObject([
    { fullName: 'Adult 1', number: '4600 000001' },
    { fullName: 'Erika Müller', type: 'foreign_passport' },
  ]);
});

test('a family corrects a name, adds an infant and hands her over; so does the office', { tag: '@release' }, async ({
  demo,
  open,
}) => {
  const account = await signIn(demo);
  const travellers = ['Ana Ivanova', 'Boris Ivanov', '王小明'].map((name) => adultTraveller(name));
  const { id, tickets } = await account.buy({ nth: 1, travellers });
  const now = async () => (await account.api(getBooking, { params: { id } })).tickets;
  const { page } = await open('passenger');
  await signInOnScreen(page, demo, account.phone);
  await page.goto(`/booking/${id}`);

  await button(page, /^Correct the name or document/).click();
  await field(page, 'Full name').fill('Anna Ivanova');
  await expectAccessible(page);
  await button(page, 'Save the correction').click();
  await button(page, 'Yes, correct it').click();
  await expect(shown(page, 'For another correction, call the carrier')).toBeVisible();

  await button(page, /^Add a lap child/).click();
  await field(page, 'Full name').fill('Vera Ivanova');
  await field(page, 'Document number').fill('IV-АБ 123456');
  await field(page, 'Date of birth').fill('01.11.2026');
  await button(page, 'Add the child').click();
  await expect(shown(page, 'Ticket 1 of 4')).toBeVisible();

  await button(page, 'Return ticket').click();
  await expect(page.getByRole('radio', { name: /^Rides with Boris Ivanov/ })).toBeChecked();
  await button(page, /^Return for/).click();
  await button(page, 'Yes, return it').click();
  await expect
    .poll(now)
    .toMatchObject([
      { fullName: 'Anna Ivanova', code: tickets[0].code, status: 'refunded' },
      { status: 'valid' },
      { status: 'valid' },
      { fullName: 'Vera Ivanova', status: 'valid', lapOf: tickets[1].id },
    ]);

  const { page: office } = await open('office');
  await signInToOffice(office, demo, demo.accounts.operator);
  await office.goto(`${demo.urls.office}/bookings/${id}`);
  await expect(office.getByText('王小明 (Wang Xiao Ming)')).toBeVisible();
  async function change({ code }, item) {
    await button(office, `Change the ticket ${formatTicketCode(code)}`).click();
    await office.getByRole('menuitem', { name: item }).click();
  }
  await change(tickets[1], 'Correct the name or document');
  await field(office, 'Full name').fill('Boris O’Brien');
  await field(office, 'Number').fill('C01X00T47');
  await field(office, 'Reason, for the log').fill('Rang the office');
  await button(office, 'Correct').click();
  await expect(office.getByText(/Choose “Foreign passport”/)).toBeVisible();
  await choose(office, 'Document', 'Foreign passport');
  await button(office, 'Correct').click();
  await expect(office.getByRole('cell', { name: /Boris O’Brien/ })).toBeVisible();

  await change((await now())[3], 'Move to another adult');
  await button(office, 'Move the child').click();
  await expect.poll(async () => (await now())[3].lapOf).toBe(tickets[2].id);

  for (const _ of ['to the father', 'to the uncle', 'to the infant']) await button(page, 'Next ticket').click();
  await button(page, /^Rides with 王小明/).click();
  await button(page, 'Move the child').click();
  await expect(button(page, /^Rides with Boris O’Brien/)).toBeVisible();
});
