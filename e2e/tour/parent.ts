import { scanTicket } from '@river-ferry/contract/boarding';
import { newPhone, signIn } from '../support/account.ts';
import { latestBooking } from '../support/checkout.ts';
import { expect, readQr } from '../support/test.ts';
import type { Tour, Visitor } from './guide.ts';
import { lookAtProfile, pickPier, pressField, signUp } from './steps.ts';

const FAMILY = [
  { name: 'Примерова Анастасия Константиновна', number: '4500 100001', born: '15.01.1990' },
  { name: 'Примеров Пётр Ильич', number: '4500 100002', born: '03.07.1988' },
  { name: 'Примерова Варя Петровна', number: 'IV-АБ 123456', born: '20.06.2019' },
] as const;

async function typeDocument(parent: Visitor, { name, number, born }: (typeof FAMILY)[number]): Promise<void> {
  await parent.fill('Full name', name);
  await parent.fill('Document number', number);
  await parent.fill('Date of birth', born);
}

async function saveOwnPassport(parent: Visitor): Promise<void> {
  await parent.press('Profile', 'tab');
  await parent.press('Documents*');
  await parent.stop('no-documents', 'No documents yet');
  await parent.press('Add a document');
  await typeDocument(parent, FAMILY[0]);
  await parent.stop('new-document');
  await parent.press('Save document');
  await parent.stop('documents', 'Document saved');
  await parent.press(new RegExp(FAMILY[0].name));
  await parent.stop('document', 'Edit document');
  await parent.page.goto('/');
}

async function findTheNightBoat(tour: Tour, parent: Visitor): Promise<void> {
  await parent.press('Intercity*');
  await parent.stop('search', 'Where are you sailing?');
  await pressField(parent, 'From');
  await parent.stop('piers');
  await pickPier(tour, parent, 'Kazan');
  await pickPier(tour, parent, 'Samara');
  await pressField(parent, 'Passengers');
  const more = parent.page.getByRole('dialog').getByRole('button', { name: parent.say('More: …') });
  for (const adultsThenChildren of [0, 1]) await more.nth(adultsThenChildren).click();
  await parent.stop('party');
  await parent.press('Done');
  await parent.press('Pick a date');
  await parent.stop('calendar');
  await parent.page.keyboard.press('Escape');
  await parent.stop('voyages', /^19:00/);
  await parent.press(/19:00/);
}

/** By keyboard alone: Tab reaches the plan, the arrows move on it and Space chooses. */
async function chooseByKeyboard({ page }: Visitor, keys: string[]): Promise<void> {
  await expect(async () => {
    await page.keyboard.press('Tab');
    expect(await page.locator(':focus').getAttribute('role')).toBe('checkbox');
  }).toPass({ intervals: [0], timeout: 30_000 });
  for (const key of keys) await page.keyboard.press(key);
}

async function takeCabinAndSeat(parent: Visitor): Promise<void> {
  const { page } = parent;
  await parent.see('Choose for me');
  await chooseByKeyboard(parent, ['ArrowDown', 'Space']);
  await expect(page.getByRole('checkbox', { checked: true })).toHaveCount(1);
  await parent.stop('seats');
  await page.getByRole('tab').last().click();
  for (const berth of [1, 2]) await parent.press(new RegExp(`203, \\S+ ${berth},`), 'checkbox');
  await parent.stop('cabins');
  await parent.press('Continue*');

  await parent.stop('passengers', 'Continue to payment');
  const card = (number: number) => page.getByRole('group', { name: parent.say('Passenger …') }).nth(number);
  await card(0)
    .getByRole('button', { name: /Примерова/ })
    .click();
  for (const number of [1, 2] as const) {
    await card(number)
      .getByRole('button', { name: parent.say('New document') })
      .click();
    await typeDocument(parent, FAMILY[number]);
    if (number === 2) await parent.stop('child-document');
    await parent.press('Done');
    await expect(page.getByRole('dialog')).toHaveCount(0);
  }
  await parent.stop('passengers-named');
  await parent.press('Continue to payment');
}

async function bookTheWayBack({ demo }: Tour, parent: Visitor): Promise<void> {
  await demo.setBankAuto(true);
  await parent.press('Book the way back*');
  await parent.page.getByRole('radio', { name: /\b5 (June|июня)/ }).click();
  await parent.press(/18:00/);
  await parent.press('Choose for me');
  await parent.see(new RegExp(FAMILY[2].name));
  await parent.press('Continue to payment');
  await parent.press('Pay …');
  await expect(parent.page).toHaveURL(/\/booking\/[\w-]+$/);
}

async function changePlans(parent: Visitor): Promise<void> {
  await parent.press('Correct the name or document*');
  await parent.stop('correct', 'You can do this once');
  await parent.page.goBack();
  await parent.press('Add a lap child*');
  await parent.stop('lap-child', 'Add the child');
  await parent.page.goBack();

  await parent.press('Return ticket');
  await parent.stop('return', 'Refund, … %');
  await parent.press('Return for …');
  await parent.stop('return-asked', 'Return this ticket?');
  await parent.press('Yes, return it');
  await parent.stop('returned', '… has been refunded');

  await parent.press('Next ticket');
  await parent.press('Send this ticket*');
  await parent.stop('send-ticket', 'Send the link');
  await parent.page.keyboard.press('Escape');
  await parent.press('Change the date');
  await parent.stop('change-date', 'Your voyage');
  await parent.page.getByRole('radio', { name: /\b6 (June|июня)/ }).click();
  await parent.press(/18:00/);
  await parent.stop('change-seats', 'Choose for me');
  await parent.press('Choose for me');
  await parent.stop('change-review', 'Check the change');
}

/** A cabin and a seat for three, a declined card, a transfer, no signal at the gangway, and one ticket returned. */
export async function parentsDay(tour: Tour): Promise<void> {
  const { demo } = tour;
  const phone = newPhone();
  const parent = await tour.open('passenger');
  const { page } = parent;
  await demo.setBankAuto(false);
  await signUp(tour, parent, phone, 'Анастасия');
  await parent.stop('home', 'News and offers');
  await parent.press('Trips', 'tab');
  await parent.stop('no-trips', 'No trips yet');
  await saveOwnPassport(parent);
  await findTheNightBoat(tour, parent);
  await takeCabinAndSeat(parent);

  const account = await signIn(demo, phone, tour.language);
  const settle = async (status: 'succeeded' | 'cancelled'): Promise<void> =>
    demo.settlePayment(String((await latestBooking(account)).payments.at(-1)?.id), status);
  await parent.stop('payment', 'How to pay');
  await parent.press('Bank card*', 'radio');
  const [cardForm] = await Promise.all([page.context().waitForEvent('page'), parent.press('Pay …')]);
  await expect(cardForm).toHaveURL(/\/demo\/pay\//);
  await cardForm.close();
  await settle('cancelled');
  await parent.stop('declined', 'The payment didn’t go through');
  await parent.press('Fast bank transfer*', 'radio');
  await parent.press('Pay …');
  await parent.stop('transfer', 'Open bank app');
  await settle('succeeded');
  await parent.stop('ticket', 'Ticket … of …');
  const outward = await latestBooking(account);

  await parent.installed();
  await parent.goOffline();
  await page.goto('/');
  await parent.stop('home-offline', 'No connection — showing saved data');
  await parent.press(new RegExp(`${parent.say('*Paid*').source}.*${tour.pier('Samara').source}`));
  await parent.stop('ticket-offline', 'Ticket … of …');
  await page.getByRole('img', { name: parent.say('Ticket QR code') }).scrollIntoViewIfNeeded();
  const crew = await signIn(demo, demo.accounts.crew);
  const scan = await crew.act(scanTicket, { tripId: outward.trip.id, code: String(await readQr(page)) });
  expect(scan.verdict).toBe('accepted');
  await parent.goOnline();
  await parent.stop('boarded', 'Boarded at …');

  await bookTheWayBack(tour, parent);
  await changePlans(parent);
  await page.goto('/trips');
  await parent.stop('trips', 'Partly returned');
  await lookAtProfile(parent);
}
