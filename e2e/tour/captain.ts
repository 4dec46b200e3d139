import { getOrder } from '@river-ferry/contract/taxi';
import { newPhone, signIn } from '../support/account.ts';
import { phoneAt } from '../support/captain.ts';
import { latestBooking } from '../support/checkout.ts';
import { captainOnline, pierNamed, shownOrderId } from '../support/taxi.ts';
import { expect } from '../support/test.ts';
import type { Tour, Visitor } from './guide.ts';
import { arrive, lookAtProfile, pickPier, pressField, signUp } from './steps.ts';

const KAZAN = pierNamed('Kazan');
const MOORING = { lat: KAZAN.lat - 0.012, lon: KAZAN.lon - 0.01 };

async function registerBoat(tour: Tour, captain: Visitor): Promise<void> {
  await signUp(tour, captain, newPhone(), 'Капитан Пробный');
  await captain.stop('no-voyages', 'No voyages');
  await captain.press('Orders', 'tab');
  await captain.stop('no-boat', 'Register your boat');
  await captain.press('Register your boat');
  await captain.fill('Boat’s name', 'Ласточка');
  await captain.fill('Registration number', 'Р 12-34 ТА');
  await captain.fill('Passenger capacity', '8');
  await captain.fill('Captain’s licence number', 'TEST 123456');
  const [chooser] = await Promise.all([captain.page.waitForEvent('filechooser'), captain.press('Choose photo')]);
  await chooser.setFiles('apps/mobile/assets/captain/icon.png');
  await expect(captain.find('group', 'Photo of the boat').locator('img')).toBeAttached();
  await captain.stop('boat');
  await captain.press('Send for checking');
  await captain.stop('being-checked', 'Your boat is being checked');
}

async function verifyBoat(tour: Tour): Promise<Visitor> {
  const admin = await arrive(tour, 'office', tour.demo.accounts.admin);
  await admin.page.goto('/captains');
  await admin.stop('captains', /Ласточка/);
  await admin.press(/Капитан Пробный/, 'link');
  await admin.stop('captain', /TEST 123456/);
  await admin.confirm('Verify');
  return admin;
}

/** Tabs to a button and presses it. */
async function tabTo({ page }: Visitor, name: RegExp): Promise<void> {
  await expect(async () => {
    await page.keyboard.press('Tab');
    expect(await page.getByRole('button', { name }).and(page.locator(':focus')).count()).toBe(1);
  }).toPass({ intervals: [0], timeout: 60_000 });
  await page.keyboard.press('Enter');
}

/** By keyboard alone, from Home to the order. */
async function orderByKeyboard(passenger: Visitor): Promise<void> {
  const { page, say } = passenger;

  await tabTo(passenger, say('Water taxi*'));
  await passenger.stop('taxi', 'Tap the map to set the destination');
  await tabTo(passenger, new RegExp(`${say('Destination*').source}:`));
  await expect(page.getByRole('dialog').getByRole('textbox')).toBeFocused();
  await page.keyboard.type('svi');
  await expect(page.getByRole('dialog').getByRole('button', { name: /Sviyazhsk/ })).toBeVisible();
  await page.keyboard.press('Enter');
  await passenger.stop('taxi-route');
  await tabTo(passenger, say('Find a boat'));
  await passenger.stop('looking', 'Looking for a boat');
}

async function bid(tour: Tour, captain: Visitor, passenger: Visitor): Promise<void> {
  await captain.stop('feed', '… away');
  await captain.press('… away*');
  await captain.fill('Price', '4 500');
  await captain.stop('offer');
  await captain.press('Offer …');
  await captain.stop('offer-sent', 'Waiting for the passenger to choose');
  const rival = await captainOnline(tour.demo, 0, KAZAN);
  await rival.offer(await shownOrderId(passenger.page), 520_000, 3);
  await passenger.stop('offers', new RegExp(rival.boat.name));
  await tabTo(passenger, new RegExp(`^(?=.*Ласточка)${passenger.say('Accept … for …').source}`));
}

async function carryThroughDeadZone(captain: Visitor, passenger: Visitor): Promise<void> {
  await captain.stop('to-pickup', 'Go to the pickup');
  await passenger.press('Cancel ride');
  await passenger.stop('cancel-asked', 'Cancel this ride?');
  await passenger.press('Keep the ride');
  await passenger.stop('on-its-way', 'Boat on its way');
  await passenger.press('Chat');
  await passenger.press('Where are you?');
  await captain.press('Chat, … new');
  await captain.installed();
  await captain.goOffline();
  await captain.press('I’m at the pickup');
  await captain.stop('chat', 'sending');
  await captain.press('Back');
  await captain.press('I have arrived');
  await captain.stop('arrived-from-afar', 'You are … from the pickup');
  await captain.press('I have arrived anyway');
  await captain.stop('waiting', 'Wait for the passenger');
  await captain.press('Start ride');
  await captain.stop('dead-zone', 'Go to the destination');
  await captain.goOnline();
  await expect(passenger.page.getByRole('article')).toHaveCount(2);
  await passenger.stop('chat');
  await passenger.press('Back');
  await passenger.stop('on-board', 'On board');

  await passenger.press('Pay …');

  await passenger.stop('ride-payment', 'How to pay');
  await passenger.press('Pay …');
  await captain.see('Paid in the app');
  await captain.confirm('Finish ride', 'Finish');
  await captain.stop('finished', 'Ride finished');
  await passenger.stop('finished', 'How was the ride?');
  await captain.press('Back to orders');
}

async function publishRide(tour: Tour, captain: Visitor): Promise<void> {
  await captain.press('Rides', 'tab');
  await captain.stop('no-rides', 'No rides planned');
  await captain.press('Publish a ride');
  for (const [field, pier] of Object.entries({ From: 'Kazan', To: 'Sviyazhsk' })) {
    await pressField(captain, field);
    await pickPier(tour, captain, pier);
  }
  await captain.fill('Departure time', '06:45');
  await captain.fill('Price per seat', '650');
  await captain.stop('new-ride');
  await captain.press('Publish');
  await captain.stop('ride', 'Nobody has booked yet.');
  await captain.press('Change ride');
  await captain.stop('change-ride', 'Save changes');
  await captain.press('Back');
}

async function joinRide(tour: Tour, passenger: Visitor): Promise<void> {
  await passenger.page.goto('/');
  await passenger.press('Shared rides*');
  await pressField(passenger, 'From');
  await pickPier(tour, passenger, 'Kazan');
  await pickPier(tour, passenger, 'Sviyazhsk');
  await passenger.stop('shared-rides', /^06:45/);
  await passenger.press(/06:45/);
  await passenger.press('More: …');
  await passenger.stop('shared-seats');
  await passenger.press('Book … seats for …');
  await passenger.press('Pay …');
  await passenger.stop('shared-ticket', 'Ticket … of …');
  await passenger.press('Chat with the captain');
  await passenger.press('I’m at the pier');
  await passenger.stop('shared-chat', 'I’m at the pier');
}

/** From signing up, through a taxi ride with no signal and a shared ride, to the week's earnings. */
export async function captainsDay(tour: Tour): Promise<void> {
  const captain = await tour.open('captain', phoneAt(MOORING));
  await registerBoat(tour, captain);
  await (await verifyBoat(tour)).page.close();
  await captain.stop('verified', 'Ready for passengers?');
  await captain.press('Go online');
  await captain.stop('no-orders', 'No orders nearby');

  const account = await signIn(tour.demo, newPhone(), tour.language);
  const passenger = await arrive(tour, 'passenger', account.phone, phoneAt(KAZAN));
  await orderByKeyboard(passenger);
  const params = { id: await shownOrderId(passenger.page) };
  await bid(tour, captain, passenger);
  await carryThroughDeadZone(captain, passenger);
  expect(await account.api(getOrder, { params })).toMatchObject({ status: 'finished', price: 450_000, due: 0 });

  await publishRide(tour, captain);
  await joinRide(tour, passenger);
  await captain.press('Scan tickets');
  tour.camera.show(String((await latestBooking(account)).tickets[0]?.qr));
  await captain.see('Accepted');
  tour.camera.clear();
  await captain.press('Board … more of this party');
  await captain.page.goBack();
  await captain.stop('ride-booked', '… of … aboard');
  await captain.press('Chat, … new');
  await captain.stop('ride-chat', 'On my way');
  await captain.press('Back');
  await captain.confirm('Start ride');
  await captain.confirm('Finish ride');
  await captain.press('Back');
  await captain.press('Past', 'tab');
  await captain.stop('rides', 'Finished');

  await captain.press('Earnings', 'tab');
  await captain.press('Week', 'radio');
  await captain.stop('earnings', /5\s800\s₽/);
  await captain.press('The service owes you*');
  await captain.stop('balance', 'No payouts yet.');
  await captain.page.keyboard.press('Escape');
  await lookAtProfile(captain);
}
