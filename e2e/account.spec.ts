import type { Page } from '@playwright/test';
import { getMe, signOut } from '@river-ferry/contract/accounts';
import { listDocuments, MAX_DOCUMENTS, saveDocument } from '@river-ferry/contract/documents';
import { apiAt } from './support/account.ts';
import { button } from './support/checkout.ts';
import { signInOnScreen } from './support/screens.ts';
import { expect, expectAccessible, signIn, test } from './support/test.ts';

const OFFLINE = 'No connection — showing saved data';
const DARK_GROUND = 'rgb(12, 23, 32)';

const field = (page: Page, name: string) => page.getByRole('textbox', { name });
const tab = (page: Page, name: string) => page.getByRole('tab', { name });

test('check 1: a new user is asked for a name and e-mail, then sees Home', async ({ demo, open }) => {
  const passenger = await open('passenger');
  const { page } = passenger;
  await expect(page.getByText('Demo: pretend money')).toBeVisible();

  await field(page, 'Phone number').fill('8 911 12');
  await button(page, 'Get code').click();
  await expect(field(page, 'Phone number')).toHaveAccessibleDescription(/Enter a mobile number/);
  await expectAccessible(page);

  await passenger.installed();
  passenger.loseServer();
  await field(page, 'Phone number').fill('8 (911) 555-01-02');
  await button(page, 'Get code').click();
  await expect(page.getByText("Couldn't send code, try again")).toBeVisible();
  await passenger.goOnline();
  await button(page, 'Get code').click();

  await expect(button(page, /^Send a new code in/)).toBeDisabled();
  await demo.advance(60);
  await field(page, 'Code from').fill('999999');
  await expect(field(page, 'Code from')).toHaveAccessibleDescription('That code is wrong. Tries left: 4.');
  await expectAccessible(page);
  await button(page, 'Send a new code').click();
  await expect(field(page, 'Code from')).toBeEmpty();
  await field(page, 'Code from').fill(demo.accounts.code);

  await field(page, 'Your name').fill('Test Passenger');
  await field(page, 'E-mail').fill('passenger@example');
  await button(page, 'Continue').click();
  await expect(field(page, 'E-mail')).toHaveAccessibleDescription(/Enter an address/);
  await field(page, 'E-mail').fill(' passenger@example.com ');
  await button(page, 'Continue').click();
  await expect(page.getByText('The service can’t work without this consent')).toBeVisible();
  await expectAccessible(page);
  await page.getByRole('checkbox', { name: 'I agree' }).click();
  await button(page, 'Continue').click();

  for (const tile of [/^Intercity/, /^Water taxi/, /^Shared rides/]) await expect(button(page, tile)).toBeVisible();
  await expect(button(page, /^(News|Offer)/).first()).toBeVisible();
  await expectAccessible(page);
  await tab(page, 'Trips').click();
  await expect(page.getByText('No trips yet')).toBeVisible();
  await expect(button(page, 'Search voyages')).toBeVisible();

  const { user } = await signIn(demo, '+79115550102');
  expect(user).toMatchObject({ name: 'Test Passenger', email: 'passenger@example.com', hasConsent: true });
});

test('check 10: the dark theme persists after a restart', async ({ demo, open }) => {
  const account = await signIn(demo);
  const passenger = await open('passenger', { theme: 'light' });
  const { page } = passenger;
  await signInOnScreen(page, demo, account.phone);
  await tab(page, 'Profile').click();
  await expect(page.getByRole('main')).not.toHaveCSS('background-color', DARK_GROUND);

  await button(page, 'Edit profile').click();
  await field(page, 'Your name').fill('Renamed Passenger');
  await button(page, 'Save changes').click();
  await page.getByRole('radio', { name: 'Dark' }).click();
  await page.getByRole('switch', { name: 'Boarding' }).click();
  await page.getByRole('radio', { name: 'Русский' }).click();
  await expect
    .poll(() => account.api(getMe))
    .toMatchObject({
      name: 'Renamed Passenger',
      theme: 'dark',
      language: 'ru',
      notifications: { boarding: false, status: true },
    });
  await passenger.installed();
  await passenger.goOffline();
  await page.reload();

  await expect(page.getByRole('radio', { name: 'Тёмная' })).toBeChecked();
  await expect(page.getByRole('main')).toHaveCSS('background-color', DARK_GROUND);
  await expect(page.getByText('Нет связи — показано сохранённое')).toBeVisible();
  await expectAccessible(page);

  const secondTab = await page.context().newPage();
  await secondTab.goto('/');
  await expect(secondTab.getByText('Приложение открыто в другой вкладке')).toBeVisible();
  await page.close();
  await expect(secondTab.getByText('Куда отправимся?')).toBeVisible();
});

test('false "offline": the banner follows our own server alone, and saved work outlasts it', async ({ demo, open }) => {
  const account = await signIn(demo);
  await account.buy({ from: 'Kazan', to: 'Samara' });
  const passenger = await open('passenger');
  const { page } = passenger;
  const hosts = new Set();
  page.context().on('request', (request) => hosts.add(new URL(request.url()).origin));

  // This device can reach no host but ours, so a probe of any other would have failed by now.
  await signInOnScreen(page, demo, account.phone);
  const ticket = button(page, /Paid.*Kazan.*Samara/);
  await expect(ticket).toContainText(/19:00.*UTC\+3.*\+1 day.*UTC\+4/);
  await passenger.installed();
  await expect(page.getByText(OFFLINE)).toBeHidden();

  passenger.loseServer();
  await expect(page.getByText(OFFLINE)).toBeVisible();
  await expect(page.getByText(/^Updated /)).toBeVisible();
  await tab(page, 'Profile').click();
  await button(page, /^Documents/).click();
  await button(page, 'Add a document').click();
  await page.getByRole('radio', { name: 'Birth certificate' }).click();
  await field(page, 'Full name').fill('Test Child');
  await field(page, 'Document number').fill('iv ab');
  await field(page, 'Date of birth').pressSequentially('31022020');
  await button(page, 'Save document').click();
  await expect(field(page, 'Document number')).toHaveAccessibleDescription(/looks like IV-АБ 123456/);
  await expect(field(page, 'Date of birth')).toHaveAccessibleDescription(/Enter a real date/);
  await expectAccessible(page);
  await button(page, 'Back').click();
  await button(page, 'Keep editing').click();
  await field(page, 'Document number').fill('iv ak 123456');
  await field(page, 'Date of birth').fill('29022020');
  await button(page, 'Save document').click();
  await expect(button(page, /^Test Child/)).toContainText('Not sent yet');

  await page.goto('/profile');
  await expect(page.getByText(OFFLINE)).toBeVisible();
  await button(page, 'Sign out').click();
  await expect(page.getByText('1 action hasn’t been sent')).toBeVisible();
  await expectAccessible(page);
  await button(page, 'Stay signed in').click();
  await passenger.goOnline();
  await expect(page.getByText('Back online. Everything is sent')).toBeVisible();
  await expect(page.getByText(OFFLINE)).toBeHidden();
  expect((await account.api(listDocuments)).items).toMatchObject([{ number: 'IV-АК 123456', birthDate: '2020-02-29' }]);
  expect([...hosts]).toEqual([demo.urls.passenger]);

  await button(page, /^Documents/).click();
  await button(page, /^Test Child/).click();
  await field(page, 'Full name').fill('Renamed Child');
  await button(page, 'Save document').click();
  await button(page, /^Renamed Child/).click();
  await button(page, 'Delete document').click();
  await page.getByRole('dialog').getByRole('button', { name: 'Delete document' }).click();
  await expect(page.getByText('No documents yet')).toBeVisible();
  await expect.poll(async () => (await account.api(listDocuments)).items).toEqual([]);
});

test('an ended session keeps tickets and the queue, and a refused action says why', { tag: '@release' }, async ({
  demo,
  open,
}) => {
  const account = await signIn(demo);
  await account.buy();
  const { page } = await open('passenger');
  const verified = page.waitForResponse('**/api/auth/verify');
  await signInOnScreen(page, demo, account.phone);
  const ticket = button(page, /Paid.*Nizhny Novgorod.*Gorodets/);
  await expect(ticket).toBeVisible();

  await apiAt(demo.urls.passenger, (await (await verified).json()).token)(signOut);
  await expect(page.getByText('Your session has ended')).toBeVisible();
  await page.goto('/trips');
  await expect(ticket).toBeVisible();
  await expectAccessible(page);

  await page.goto('/documents/new');
  await field(page, 'Full name').fill('One Too Many');
  await field(page, 'Document number').fill('4599 000000');
  await field(page, 'Date of birth').fill('01.02.1990');
  await button(page, 'Save document').click();
  await expect(button(page, /^One Too Many/)).toContainText('Not sent yet');
  for (let count = 0; count < MAX_DOCUMENTS; count++) {
    const document = { fullName: 'Test Traveller', birthDate: '1990-01-15', number: `No. ${count}` };
    await account.act(saveDocument, { id: crypto.randomUUID(), type: 'other', ...document });
  }

  await button(page, 'Sign in again').click();
  await signInOnScreen(page, demo, account.phone);
  const refusal = page.getByRole('alert').filter({ hasText: 'Document change not saved' });
  await expect(refusal).toContainText('as many documents as an account can hold');
  await expect(button(page, /^Test Traveller/)).toHaveCount(MAX_DOCUMENTS);
  await expect(button(page, /^One Too Many/)).toBeHidden();
  await page.goto('/profile');
  await refusal.getByRole('button', { name: 'Dismiss' }).click();
  await expect(refusal).toBeHidden();

  await button(page, 'Sign out').click();
  await page.getByRole('dialog').getByRole('button', { name: 'Sign out' }).click();
  await signInOnScreen(page, demo, (await signIn(demo)).phone);
  await tab(page, 'Trips').click();
  await expect(page.getByText('No trips yet')).toBeVisible();
});
