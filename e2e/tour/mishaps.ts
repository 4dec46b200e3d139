import { randomUUID } from 'node:crypto';
import { createOrder } from '@river-ferry/contract/taxi';
import { newPhone, signIn } from '../support/account.ts';
import { pierNamed } from '../support/taxi.ts';
import type { Tour } from './guide.ts';
import { arrive } from './steps.ts';

/** A hold and a taxi order that nobody sees to in time. */
async function waitTooLong(tour: Tour): Promise<void> {
  const account = await signIn(tour.demo, newPhone(), tour.language);
  const hold = await account.hold();
  const [pickup, dropoff] = [pierNamed('Kazan'), pierNamed('Sviyazhsk')];
  const order = await account.act(createOrder, { id: randomUUID(), pickup, dropoff, pax: 1 });
  const late = await arrive(tour, 'passenger', account.phone);
  await late.see('Looking for a boat');
  await late.stop('home-busy', 'Pay within …');
  await late.page.goto(`/order/${order.id}`);
  await late.see('Looking for a boat');
  await tour.demo.advance(15 * 60);
  await late.stop('order-expired', 'Order expired');
  await late.page.goto(`/booking/${hold.id}/pay`);
  await late.stop('hold-ended', 'The hold has ended');
}

/** What lapses, and the pages that stand in for a whole app. */
export async function mishaps(tour: Tour): Promise<void> {
  await waitTooLong(tour);

  const insecure = await tour.open('passenger');
  await insecure.page.addInitScript('Object.defineProperty(window, "isSecureContext", { value: false })');
  await insecure.page.reload();
  await insecure.stop('insecure', 'This address isn’t secure');

  const unlucky = await arrive(tour, 'passenger', newPhone());
  await unlucky.see('News and offers');
  // The search is the first screen to put a count into words.
  await unlucky.page.evaluate(
    'window.select = Intl.PluralRules.prototype.select; Intl.PluralRules.prototype.select = null',
  );
  await unlucky.press('Intercity*');
  await unlucky.stop('crashed', 'Something went wrong');
  await unlucky.page.evaluate('void (Intl.PluralRules.prototype.select = window.select)');
  await unlucky.press('Try again');
  await unlucky.see('Intercity');

  const operator = await arrive(tour, 'office', tour.demo.accounts.operator);
  await operator.page.goto('/no/such/page');
  await operator.stop('not-found', 'There is no such page');
}
