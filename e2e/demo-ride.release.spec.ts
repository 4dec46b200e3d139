import { expect, test } from './support/test.ts';

test.use({ demoOptions: { bots: true } });

test('One person takes a whole taxi ride from the demo page, with the simulated captains', async ({ demo, open }) => {
  const { page } = await open('office', { baseURL: demo.urls.passenger, path: '/demo' });
  const app = page.getByTitle('Passenger app').contentFrame();
  const press = (name) => app.getByRole('button', { name }).last().click();
  const fill = (name, text) => app.getByRole('textbox', { name }).fill(text);
  async function reach(name) {
    await expect(app.getByRole('heading', { name })).toBeVisible({ timeout: 120_000 });
    await page.screenshot({ path: test.info().outputPath(`${name}.png`) });
  }

  await fill('Phone number', '9001234567');
  await press('Get code');
  await fill('Code from', demo.accounts.code);
  await fill('Your name', 'Test Visitor');
  await fill('E-mail', 'visitor@example.com');
  await app.getByRole('checkbox').click();
  await press('Continue');
  await press(/^Water taxi/);
  await reach('Water taxi');
  for (const [field, pier] of Object.entries({ Pickup: 'Kazan', Destination: 'Sviyazhsk' })) {
    await press(new RegExp(`^${field}:`));
    await app.getByRole('dialog').getByRole('button', { name: pier }).click();
  }
  await press('Find a boat');
  await expect(app.getByRole('button', { name: /^Accept/ })).toHaveCount(3);
  await reach('Choose a boat');
  await press(/^Accept/);

  await press('Chat');
  await press('Where are you?');
  await expect(app.getByRole('article').nth(1)).toBeVisible();
  await press(/^Back$/);
  for (const stage of ['Your boat is here', 'On board', 'Ride finished']) await reach(stage);
  await press(/^Pay \d/);
  await reach('Payment');
  await press(/^Pay \d/);
  await expect(app.getByText('Paid by bank transfer')).toBeVisible();
  await expect(page.getByRole('region', { name: 'Mailbox' })).toContainText('Water taxi receipt');
});
