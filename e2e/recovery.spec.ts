import { randomUUID } from 'node:crypto';
import { getMe } from '@river-ferry/contract/accounts';
import { saveDocument } from '@river-ferry/contract/documents';
import { removeStaff, saveStaff } from '@river-ferry/contract/office/carriers';
import { newPhone } from './support/account.ts';
import { pressAndConfirm } from './support/captain.ts';
import { button } from './support/checkout.ts';
import { signInToOffice } from './support/office.ts';
import { signInOnScreen } from './support/screens.ts';
import { expect, expectAccessible, signIn, test } from './support/test.ts';

const DAYS = 24 * 3600;
const RELEASE = { tag: '@release' };
const field = (page, name) => page.getByRole('textbox', { name });

async function ownerWithPassport(demo) {
  const owner = await signIn(demo);
  const passport = { type: 'passport', number: '4510 123456', fullName: 'Private Owner', birthDate: '1984-03-07' };
  await owner.act(saveDocument, { id: randomUUID(), ...passport });
  return owner;
}

async function reachProof(page, demo, phone) {
  await field(page, 'Phone number').fill(phone);
  await button(page, 'Get code').click();
  await field(page, 'Code from the text message').fill(demo.accounts.code);
  await expect(page.getByText('Is it still you?')).toBeVisible();
}

async function guessDigits(page, digits) {
  await field(page, 'Last four digits').fill(digits);
  await button(page, 'Sign in').click();
}

test(
  'a guesser runs out of tries and starts afresh, and the owner gives the account a new number',
  RELEASE,
  async ({ demo, open }) => {
    const owner = await ownerWithPassport(demo);
    const { page: own } = await open('passenger');
    await signInOnScreen(own, demo, owner.phone);
    await demo.advance(91 * DAYS);

    const { page } = await open('passenger');
    await reachProof(page, demo, owner.phone);
    await expectAccessible(page);
    await button(page, /^Your document/).click();
    for (const left of [4, 3, 2, 1, 0]) {
      await guessDigits(page, `000${left}`);
      await expect(page.getByText(`Tries left: ${left}`)).toBeVisible();
    }
    await guessDigits(page, '3456');
    await expect(page.getByText('No tries are left for the document')).toBeVisible();
    await button(page, 'Back').click();
    await pressAndConfirm(page, 'Start a new account');
    await expect(field(page, 'Your name')).toHaveValue('');

    await expect(own.getByText('Your number has passed to someone else')).toBeVisible();
    await button(own, 'Give a new one').click();
    const phone = newPhone();
    await field(own, 'New phone number').fill(phone);
    await button(own, 'Get code').click();
    await field(own, 'Code from the text message').fill(demo.accounts.code);
    await expect(own.getByText('Your number is changed')).toBeVisible();
    await expect(own.getByText('Your number has passed to someone else')).toBeHidden();
    expect(await owner.api(getMe)).toMatchObject({ phone, hasLostNumber: false });
  },
);

test(
  'the owner gets in by e-mail, signs an old device out, and deletes the account from the web page',
  RELEASE,
  async ({ demo, open }) => {
    const owner = await ownerWithPassport(demo);
    const { page: old } = await open('captain');
    await signInOnScreen(old, demo, owner.phone);
    await demo.advance(91 * DAYS);

    const { page } = await open('passenger');
    await reachProof(page, demo, owner.phone);
    await button(page, /^Code by e-mail/).click();
    const mailed = async () => /code is (\d{6})/.exec((await demo.mail()).at(-1)?.text ?? '')?.[1];
    await expect.poll(mailed).toBeDefined();
    await field(page, 'Code from the e-mail').fill(await mailed());
    await page.getByRole('tab', { name: 'Profile' }).click();
    await button(page, /^Devices/).click();
    await button(page.getByRole('group').filter({ hasText: 'Captain’s app' }), 'Sign it out').click();
    await button(page.getByRole('dialog'), 'Sign it out').click();
    await expect(old.getByText('You were signed out from another device')).toBeVisible();
    await expect(page.getByText('Captain’s app')).toBeHidden();
    await expectAccessible(page);

    // The service worker is in charge by now, and must leave these pages to the server.
    await page.evaluate(() => navigator.serviceWorker.ready);
    await page.goto('/privacy');
    await expectAccessible(page);
    await page.getByRole('link', { name: 'Delete your account' }).click();
    await page.getByRole('link', { name: 'Sign in and delete the account' }).click();
    await pressAndConfirm(page, 'Delete my account');
    await expect(field(page, 'Phone number')).toBeVisible();
    await expect(owner.api(getMe)).rejects.toMatchObject({ facts: { wipe: 'account_deleted' } });
  },
);

test(
  "an owner with no device uses the letter's link, and a removed operator's manifest closes",
  RELEASE,
  async ({ demo, open }) => {
    const owner = await ownerWithPassport(demo);
    await demo.advance(91 * DAYS);
    const { page } = await open('passenger');
    await reachProof(page, demo, owner.phone);
    await pressAndConfirm(page, 'Start a new account');
    const link = async () => /http\S+#\S+/.exec((await demo.mail()).at(-1)?.text ?? '')?.[0];
    await expect.poll(link).toBeDefined();
    await page.goto(await link());
    const phone = newPhone();
    await field(page, 'New phone number').fill(phone);
    await expectAccessible(page);
    await button(page, 'Get code').click();
    await field(page, 'Code from the text message').fill(demo.accounts.code);
    await button(page, 'Use this number').click();
    await expect(page.getByText('Sign in to the app with your new number')).toBeVisible();
    const back = await signIn(demo, phone);
    expect(back.user.id).toBe(owner.user.id);

    await expect.poll(async () => (await back.findVoyages()).voyages.length).toBeGreaterThan(0);
    const { trip } = await back.buy();
    const { page: office } = await open('office');
    await signInToOffice(office, demo, demo.accounts.operator);
    await office.goto(`/voyages/${trip.id}/manifest`);
    await expect(office.getByText('Test Traveller')).toBeVisible();
    const [admin, { user }] = [await signIn(demo, demo.accounts.admin), await signIn(demo, demo.accounts.operator)];
    await admin.api(removeStaff, { params: { id: user.staff.carrierId, userId: user.id } });
    await expect(office.getByText('This number has no access to the back office')).toBeVisible({ timeout: 20_000 });
    await expect(office.getByText('Test Traveller')).toBeHidden();
  },
);

test('a cashier back after the winter proves the account in the back office', RELEASE, async ({ demo, open }) => {
  const { phone } = await ownerWithPassport(demo);
  const [admin, { user }] = [await signIn(demo, demo.accounts.admin), await signIn(demo, demo.accounts.operator)];
  await admin.api(saveStaff, { params: { id: user.staff.carrierId }, body: { phone, role: 'cashier' } });
  await demo.advance(91 * DAYS);
  const { page } = await open('office');
  await field(page, 'Phone number').fill(phone);
  await button(page, 'Get code').click();
  await field(page, /^Code$/).fill(demo.accounts.code);
  await button(page, 'Sign in').click();
  await button(page, 'Use a saved document').click();
  await expectAccessible(page);
  await guessDigits(page, '345');
  await expect(page.getByText('Enter 4 digits')).toBeVisible();
  await guessDigits(page, '34 56');
  await expect(page.getByRole('link', { name: 'Ticket window' })).toBeVisible();
});
