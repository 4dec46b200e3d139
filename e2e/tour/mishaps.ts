import { newPhone } from '../support/account.ts';
import type { Tour } from './guide.ts';
import { arrive } from './steps.ts';

/** The pages that stand in for a whole app. */
export async function mishaps(tour: Tour): Promise<void> {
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
