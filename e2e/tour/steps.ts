import { signIn } from '../support/account.ts';
import type { AppName } from '../support/demo.ts';
import { signInToOffice } from '../support/office.ts';
import type { PersonOptions } from '../support/person.ts';
import { signInOnScreen } from '../support/screens.ts';
import type { Tour, Visitor } from './guide.ts';

/** Opens an app as someone who has an account already. */
export async function arrive(tour: Tour, app: AppName, phone: string, options?: PersonOptions): Promise<Visitor> {
  await signIn(tour.demo, phone, tour.language);
  const visitor = await tour.open(app, options);
  await (app === 'office' ? signInToOffice : signInOnScreen)(visitor.page, tour.demo, phone);
  return visitor;
}

export async function signUp({ demo }: Tour, visitor: Visitor, phone: string, name: string): Promise<void> {
  await visitor.stop('sign-in', 'Get code');
  await visitor.fill('Phone number', phone);
  await visitor.press('Get code');
  await visitor.stop('code', 'Enter the code');
  await visitor.fill('Code from the text message', demo.accounts.code);
  await visitor.fill('Your name', name);
  await visitor.fill('E-mail', 'traveller@example.com');
  await visitor.press('I agree to the processing of my personal data', 'checkbox');
  await visitor.stop('about-you');
  await visitor.press('Continue');
}

/** In the open list of piers. */
export async function pickPier(tour: Tour, { page }: Visitor, nameEn: string): Promise<void> {
  await page.getByRole('dialog').getByRole('textbox').fill(nameEn);
  await page
    .getByRole('dialog')
    .getByRole('button', { name: tour.pier(nameEn) })
    .click();
}

/** A field that opens a list, and is named "Label: value". */
export function pressField({ page, say }: Visitor, label: string): Promise<void> {
  return page.getByRole('button', { name: new RegExp(`${say(`${label}*`).source}:`) }).click();
}

/** The screens under Profile, which both apps have, and an address that neither has. */
export async function lookAtProfile(visitor: Visitor): Promise<void> {
  await visitor.press('Profile', 'tab');
  await visitor.stop('profile', 'Theme');
  await visitor.press('Edit profile');
  await visitor.fill('E-mail', 'renamed@example.com');
  await visitor.stop('edit-profile');
  await visitor.press('Save changes');
  await visitor.stop('toast', 'Profile saved');
  await visitor.press('Your data*');
  await visitor.stop('your-data', 'Download my data');
  await visitor.page.goto('/profile/devices');
  await visitor.stop('devices', 'This device');
  await visitor.page.goto('/profile/number');
  await visitor.stop('change-number', 'New phone number');
  await visitor.page.goto('/no/such/page');
  await visitor.stop('not-found', 'There is no such page');
}
