import { randomUUID } from 'node:crypto';
import { acceptOffer, createOrder, setRideStatus } from '@river-ferry/contract/taxi';
import { phoneAt } from './support/captain.ts';
import { button, shown } from './support/checkout.ts';
import { signInOnScreen } from './support/screens.ts';
import { captainOnline, pierNamed } from './support/taxi.ts';
import { expect, signIn, test } from './support/test.ts';

test('a list that was scrolled, and gained a ride behind another screen, still shows its rides', async ({
  demo,
  open,
}) => {
  const [pickup, dropoff] = [pierNamed('Kazan'), pierNamed('Sviyazhsk')];
  const skipper = await captainOnline(demo, 0, pickup);
  async function win(price) {
    const account = await signIn(demo);
    await skipper.sailTo(pickup);
    const { id } = await account.act(createOrder, { id: randomUUID(), pickup, dropoff, pax: 1 });
    const offerId = await skipper.offer(id, price);
    await account.api(acceptOffer, { params: { id }, body: { clientId: randomUUID(), offerId } });
    return id;
  }
  async function sail(orderId) {
    for (const status of ['arriving', 'on_board', 'finished']) await skipper.act(setRideStatus, { orderId, status });
  }
  for (let count = 0; count < 8; count += 1) await sail(await win(10_000 + count * 100));

  const { page } = await open('captain', { ...phoneAt(pickup), viewport: { width: 320, height: 700 } });
  await signInOnScreen(page, demo, skipper.phone);
  const scrollTo = (distance, price) =>
    expect(async () => {
      await page.mouse.move(160, 300);
      await page.mouse.wheel(0, distance);
      await expect(button(page, new RegExp(`Sviyazhsk ${price}\\s₽`))).toBeInViewport({ timeout: 1000 });
    }).toPass({ timeout: 30_000 });
  await page.getByRole('tab', { name: 'Earnings' }).click();
  await scrollTo(2000, 100);

  await page.getByRole('tab', { name: 'Orders' }).click();
  const orderId = await win(77_700);
  await button(page, 'I have arrived').waitFor();
  const fetched = page.waitForResponse(/\/api\/.*earnings\/rides/);
  await sail(orderId);
  await fetched;
  await button(page, 'Back to orders').click();
  await page.getByRole('tab', { name: 'Earnings' }).click();

  await page.mouse.move(160, 300);
  await page.mouse.wheel(0, -3000);
  await expect(shown(page, /9 rides/)).toBeInViewport();
  await scrollTo(150, 777);
  await scrollTo(2000, 100);
});
