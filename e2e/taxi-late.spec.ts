import { randomUUID } from 'node:crypto';
import { acceptOffer, cancelOrder, createOrder, disputeOrder, getOrder, sendOffer } from '@river-ferry/contract/taxi';
import { goOnlineOnScreen, phoneAt, pressAndConfirm } from './support/captain.ts';
import { signInToOffice } from './support/office.ts';
import { signInOnScreen } from './support/screens.ts';
import { pierNamed } from './support/taxi.ts';
import { expect, expectAccessible, signIn, test } from './support/test.ts';

const KAZAN = pierNamed('Kazan');
const north = (degrees: number) => ({ lat: KAZAN.lat + degrees, lon: KAZAN.lon });
const ROUTE = /Kazan — Kazan \(900\sm\sN\)/;

test('A captain arrives from afar, and a ride made offline and cancelled meanwhile is put right from the office', {
  tag: '@release',
}, async ({ demo, open }) => {
  const [rider, skipper] = [await signIn(demo), await signIn(demo, demo.accounts.captains[0])];
  const [{ page: passenger }, helm, { page: office }] = await Promise.all([
    open('passenger'),
    open('captain', phoneAt(north(-0.03))),
    open('office'),
  ]);
  const captain = helm.page;
  const button = (page, name) => page.getByRole('button', { name, exact: typeof name === 'string' });
  const shown = (page, text) => page.getByText(text).filter({ visible: true });
  await signInOnScreen(passenger, demo, rider.phone);
  await signInOnScreen(captain, demo, skipper.phone);
  await signInToOffice(office, demo, demo.accounts.admin);
  await goOnlineOnScreen(captain);

  async function winRide(price: number): Promise<string> {
    const [id, offerId] = [randomUUID(), randomUUID()];
    await rider.act(createOrder, { id, pickup: KAZAN, dropoff: north(0.0081), pax: 2 });
    await expect(button(captain, /away/)).toBeVisible();
    await skipper.act(sendOffer, { id: offerId, orderId: id, price, etaMin: 5 });
    await rider.api(acceptOffer, { params: { id }, body: { clientId: randomUUID(), offerId } });
    await expect(captain.getByRole('heading', { name: 'Go to the pickup' })).toBeVisible();
    return id;
  }

  const first = await winRide(100_000);
  await test.step('"I have arrived" from afar asks first, and costs nothing until the boat is there', async () => {
    await passenger.goto(`/order/${first}`);
    await button(captain, 'I have arrived').click();
    await expect(captain.getByRole('dialog')).toContainText(/You are 3\.3\skm from the pickup/);
    await button(captain, 'I have arrived anyway').click();
    await expect(shown(captain, 'The boat isn’t at the pickup yet')).toBeVisible();
    await expect(passenger.getByRole('heading', { name: 'Captain reports arrival' })).toBeVisible();
    await expect(shown(passenger, /^Free to cancel/)).toBeVisible();
    await captain.context().setGeolocation({ latitude: KAZAN.lat, longitude: KAZAN.lon });
    await expect(passenger.getByRole('heading', { name: 'Your boat is here' })).toBeVisible({ timeout: 20_000 });
    await button(captain, 'Start ride').click();
    await pressAndConfirm(captain, 'Finish ride', 'Finish');
    await button(captain, 'Back to orders').click();
    await captain.getByRole('tab', { name: 'Earnings' }).click();
    await expect(button(captain, ROUTE)).toHaveCount(1);
    await captain.getByRole('tab', { name: 'Orders' }).click();
  });
  await rider.act(disputeOrder, { orderId: first, reason: 'He came late.' });

  const second = await winRide(150_000);
  await test.step('the captain gets one account of the cancelled ride', async () => {
    await helm.goOffline();
    await button(captain, 'I have arrived').click();
    await button(captain, 'Start ride').click();
    await pressAndConfirm(captain, 'Finish ride', 'Finish, paid to me directly');
    await rider.act(cancelOrder, { orderId: second });
    await helm.goOnline();
    const refusal = captain.getByRole('banner').getByRole('alert');
    await expect(refusal).toContainText('We have passed what you marked to the service');
    await expect(shown(captain, 'The service will decide whether the ride counts')).toBeVisible();
    await refusal.getByRole('button').click();
    await expect(refusal).toBeHidden();
  });

  await test.step('an administrator records it, and it joins the earnings', async () => {
    await office
      .getByRole('link', { name: 'Needs attention' })
      .or(office.getByRole('menuitem', { name: 'Needs attention' }))
      .click();
    await office.getByRole('link', { name: 'Open the ride' }).click();
    await button(office, 'Record that it took place').click();
    await office.getByRole('radio', { name: 'Is due in the app' }).check();
    await office.getByRole('textbox', { name: /How you checked/ }).fill('Rang both');
    await expectAccessible(office);
    await button(office.getByRole('dialog'), 'Record that it took place').click();
    await expect(shown(captain, /the service has recorded it as made/)).toBeVisible();
    expect(await rider.api(getOrder, { params: { id: second } })).toMatchObject({ status: 'finished', due: 150_000 });
    await button(captain, 'Back to orders').click();
    await captain.getByRole('tab', { name: 'Earnings' }).click();
    await expect(button(captain, ROUTE)).toHaveCount(2);
    await button(captain, ROUTE).last().scrollIntoViewIfNeeded();
    await expect(button(captain, ROUTE).last()).toBeInViewport();
  });

  await test.step('a second dispute is not offered while the first is open', async () => {
    await passenger.goto(`/order/${second}`);
    await expect(shown(passenger, /once your other dispute is answered/)).toBeVisible();
    await expect(button(passenger, 'Dispute the charge')).toHaveCount(0);
  });

  await test.step('a fare that is paid directly while the judge decides is waived only with that known', async () => {
    await office.goto('/disputes');
    await expect(office.getByRole('list', { name: 'What happened' })).toContainText(
      /arrived · 3\.3\skm from the pickup/,
    );
    await button(office, 'Waive the charge').click();
    await button(captain, ROUTE)
      .filter({ hasText: /1\s000/ })
      .click();
    await pressAndConfirm(captain, 'Paid to me directly', 'Yes, I got it');
    await expect.poll(async () => (await rider.api(getOrder, { params: { id: first } })).due).toBe(0);
    const dialog = office.getByRole('dialog');
    await button(dialog, 'Waive the charge').click();
    await expect(dialog.getByRole('alert')).toBeVisible();
    await expect(dialog).toContainText('the service has nothing to refund');
    await button(dialog, 'Waive the charge').click();
    await expect(shown(captain, /Give it back to the passenger/)).toBeVisible();
    await passenger.goto(`/order/${first}`);
    await expect(shown(passenger, /is told to give it back\. No refund/)).toBeVisible();
    await button(office, 'Settled').click();
    await expect(shown(office, /the captain must give it back/)).toBeVisible();
    await expectAccessible(office);
  });
});
