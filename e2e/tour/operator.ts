import { randomUUID } from 'node:crypto';
import { scanTicket } from '@river-ferry/contract/boarding';
import { type Booking, getBooking } from '@river-ferry/contract/bookings';
import { collectStock } from '@river-ferry/contract/pier-sales';
import { adultTraveller, signIn } from '../support/account.ts';
import { sellToCrowd } from '../support/crowd.ts';
import { expect } from '../support/test.ts';
import type { Tour, Visitor } from './guide.ts';
import { arrive } from './steps.ts';
import type { Phrase } from './words.ts';

const TODAY = '2027-06-01';

async function visit(visitor: Visitor, path: string, name = path.slice(1).replaceAll('/', '-')): Promise<void> {
  await visitor.page.goto(path);
  await visitor.page.getByRole('heading', { level: 1 }).waitFor();
  await visitor.page.waitForLoadState('networkidle');
  await visitor.stop(name);
}

/** Opens a dialog, looks at it and leaves it unanswered. */
async function glance(visitor: Visitor, button: Phrase, name: string, text?: Phrase): Promise<void> {
  const dialog = visitor.page.getByRole('dialog');
  await visitor.press(button);
  await dialog.waitFor();
  await visitor.stop(name, text);
  await visitor.press('Close');
  await dialog.waitFor({ state: 'detached' });
}

/** A list, and then the page of its first row. */
async function visitWithFirst(visitor: Visitor, path: string): Promise<void> {
  await visit(visitor, path);
  const first = await visitor.page.locator(`main table a[href^="${path}/"]`).first().getAttribute('href');
  await visit(visitor, String(first), `${path.slice(1)}-one`);
}

async function loadSeason({ demo }: Tour, operator: Visitor): Promise<void> {
  const days = Array.from({ length: 26 }, (_, index) => `${index + 5}.6.27`);
  const upload = (fare: string): Promise<void> => {
    const rows = days.map(
      (day, row) => `${day};${demo.accounts.spareVessel};Казань;Болгар;8:00;10:30;${row === 1 ? fare : 1250};600;400`,
    );
    const buffer = Buffer.from(
      ['Дата;Судно;Откуда;Куда;Отправление;Прибытие;Взрослый;Детский;Льготный', ...rows].join('\r\n'),
    );
    return operator.page
      .getByLabel(operator.say('Timetable file'))
      .setInputFiles({ name: 'summer.csv', mimeType: 'text/csv', buffer });
  };
  await visit(operator, '/imports');
  await upload('1,250');
  await operator.stop('import-problem', 'Problems: …');
  await upload('1 250');
  await operator.press(/\s26\s/);
  await operator.stop('import-saved', 'The timetable is saved');
  await visitWithFirst(operator, '/vessels');
  await glance(operator, 'Add to the crew', 'add-crew');
  await glance(operator, /\+7 \d{3}/, 'remove-crew');
  await visitWithFirst(operator, '/lines');
  await glance(operator, 'Preview the voyages', 'line-preview');
  for (const path of ['/voyages', '/voyages/new', '/carrier']) await visit(operator, path);
}

async function sellToQueue(tour: Tour, cashier: Visitor): Promise<void> {
  await cashier.page.goto('/window');
  await cashier.page.evaluate(() => Object.assign(window, { print: () => undefined }));
  await cashier.find('combobox', 'Pier').selectOption({ label: tour.pier('Nizhny Novgorod').source });
  await cashier.fill('Cash received', '1 000');
  await cashier.stop('window', 'Sell for …');
  await cashier.press('Sell for …');
  await cashier.stop('window-sold', 'Next sale');
  await cashier.press('Next sale');
}

async function administer(tour: Tour): Promise<void> {
  const admin = await arrive(tour, 'office', tour.demo.accounts.admin);
  await visit(admin, '/', 'service-today');
  await visitWithFirst(admin, '/carriers');
  await glance(admin, 'Edit', 'edit-carrier');
  await glance(admin, 'Add a person', 'add-staff');
  await visit(admin, '/accounts');
  await glance(admin, 'Set number', 'set-number');
  await glance(admin, 'Authenticator link', 'authenticator-link');
  await visitWithFirst(admin, '/payouts');
  await glance(admin, 'Record a payout', 'record-payout');
  await visit(admin, '/piers');
  await glance(admin, new RegExp(`^${tour.pier('Kazan').source}$`), 'edit-pier');
  await visit(admin, '/news');
  await glance(admin, 'Add an item', 'add-news');
  for (const path of ['/disputes', '/cancelled-rides', '/settings', '/audit']) await visit(admin, path);
}

/** On the voyage's page: places are kept for the crew, whose phone collects them and is then lost. */
async function loseCrewPhone({ demo }: Tour, operator: Visitor): Promise<void> {
  await glance(operator, 'Keep places', 'keep-places');
  await operator.confirm('Keep places');
  const crew = await signIn(demo, demo.accounts.crew);
  await crew.api(collectStock, { body: { phoneId: randomUUID() } });
  await operator.see('On the phone');
  await operator.confirm('Take back');
  await operator.stop('recalled', 'Waiting for the phone');
  await glance(operator, 'Phone is lost', 'lost-phone');
  await operator.confirm('Phone is lost', 'Stop waiting');
  await operator.see('Taken back');
}

async function boardTwice({ demo }: Tour, { trip, tickets }: Booking): Promise<void> {
  const crew = await signIn(demo, demo.accounts.crew);
  const scan = { tripId: trip.id, code: String(tickets[0]?.code), admitted: true };
  await crew.act(scanTicket, scan);
  await crew.act(scanTicket, scan);
}

/** A season from a spreadsheet, then a morning of fog while a cashier works the queue. */
export async function operatorsDay(tour: Tour): Promise<void> {
  const { demo } = tour;
  const account = await signIn(demo, undefined, tour.language);
  const booking = await account.buy({ date: TODAY, travellers: [adultTraveller('Тестова Алёна Игоревна')] });
  await sellToCrowd(demo, 11, { date: TODAY });
  const passenger = await arrive(tour, 'passenger', account.phone);
  await passenger.page.goto(`/booking/${booking.id}`);

  const stranger = await tour.open('office');
  await stranger.stop('sign-in', 'Get code');
  await stranger.page.close();
  const operator = await arrive(tour, 'office', demo.accounts.operator);
  const cashier = await arrive(tour, 'office', demo.accounts.cashier);
  await loadSeason(tour, operator);
  await sellToQueue(tour, cashier);

  const later = await account.buy({ date: TODAY, nth: 1 });
  await boardTwice(tour, later);
  await visit(operator, '/', 'today');
  await operator.confirm('Accept the double scan');
  await visit(operator, `/voyages/${booking.trip.id}/manifest`, 'manifest');
  await visit(operator, `/voyages/${booking.trip.id}`, 'voyage');
  await glance(operator, 'Edit', 'fares');
  await glance(operator, 'Swap the vessel', 'swap');
  await loseCrewPhone(tour, operator);
  const reason = tour.language === 'ru' ? 'Туман на реке' : 'Fog on the river';
  await operator.press('Change the time');
  await operator.page.getByLabel(operator.say('Minutes*')).fill('90');
  await operator.fill('Reason, for passengers*', reason);
  await operator.stop('delay', '*… tickets are affected.*');
  await operator.press('Change the time');
  await passenger.stop('delayed', 'Delayed by …');
  await operator.press('Cancel the voyage');
  await operator.fill('Reason, for passengers*', reason);
  await operator.stop('cancel', '*To refund: ….*');
  await operator.press('Cancel the voyage*');
  await passenger.stop('cancelled', '… has been refunded');
  expect((await account.api(getBooking, { params: booking })).payments[0]?.refundedAmount).toBe(booking.total);

  await cashier.press('Only with money owed', 'checkbox');
  await cashier.stop('window-owed', 'Pay out …');
  await cashier.confirm('Pay out …');
  await cashier.press('Close shift');
  await cashier.stop('close-shift', 'Cash counted*');

  await visit(operator, '/passengers');
  await operator.page.getByRole('searchbox').fill('алена');
  await operator.press(/Тестова Алёна/, 'link');
  await operator.stop('booking', 'Payments and refunds');
  await visit(operator, `/bookings/${later.id}`, 'booking-paid');
  await glance(operator, 'Refund outside the rule', 'refund');
  for (const path of ['/shifts', '/money']) await visit(operator, path);
  await administer(tour);
}
