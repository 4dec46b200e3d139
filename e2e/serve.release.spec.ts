import { once } from 'node:events';
import { createServer } from 'node:http';
import { getOrder } from '@river-ferry/contract/taxi';
import { authenticatorCode } from '../apps/server/src/testing/accounts.ts';
import { startPostgres } from '../scripts/support/postgres.ts';
import { goOnlineOnScreen, phoneAt, pressAndConfirm } from './support/captain.ts';
import { button, savePassports, searchPath, shown } from './support/checkout.ts';
import { signInToOffice } from './support/office.ts';
import { signInOnScreen } from './support/screens.ts';
import { prepareService } from './support/service.ts';
import { acceptOnScreen, orderOnScreen, pierNamed } from './support/taxi.ts';
import { test as base, expect, readQr, signIn } from './support/test.ts';

/** A map whose style and data come from two origins, neither of them the app's. */
async function startMapHost() {
  const asked = new Set();
  const server = createServer(({ url }, reply) => {
    asked.add(url);
    const style = {
      version: 8,
      sources: { river: { type: 'geojson', data: `${dataOrigin}/river.json` } },
      layers: [{ id: 'river', type: 'line', source: 'river' }],
    };
    reply.writeHead(200, { 'content-type': 'application/json', 'access-control-allow-origin': '*' });
    reply.end(JSON.stringify(url === '/style.json' ? style : { type: 'FeatureCollection', features: [] }));
  });
  await once(server.listen(0, '127.0.0.1'), 'listening');
  const { port } = server.address();
  const dataOrigin = `http://localhost:${port}`;
  return { asked, server, settings: { MAP_STYLE_URL: `http://127.0.0.1:${port}/style.json`, MAP_ORIGINS: dataOrigin } };
}

const test = base.extend({
  // biome-ignore lint/correctness/noEmptyPattern: Playwright reads a fixture's needs from this pattern.
  map: async ({}, use) => {
    const map = await startMapHost();
    await use(map);
    map.server.close().closeAllConnections();
  },
  // The service takes the demo's place, so that `open` and the shared steps reach it.
  demo: async ({ map }, use, testInfo) => {
    const cluster = await startPostgres();
    const service = await prepareService(cluster.url, map.settings);
    await Promise.all(service.instances.map((instance) => instance.start()));
    await service.seed();
    await use(service);
    if (testInfo.status !== testInfo.expectedStatus) await testInfo.attach('server log', { body: service.output() });
    const checked = await service.run(['check', '--from', '2020-01-01']);
    await service.stop();
    await cluster.stop();
    expect(checked).toMatchObject({ code: 0 });
  },
});

async function payByCard(page, pay) {
  await page.getByRole('radio', { name: /Bank card/ }).click();
  const [checkout] = await Promise.all([page.context().waitForEvent('page'), button(page, pay).click()]);
  await button(checkout, 'Pay').click();
  await expect(checkout.getByRole('heading', { name: 'Go back to the app' })).toBeVisible();
  await checkout.close();
}

const heading = (page, name) => page.getByRole('heading', { name });
const subjectsFor = ({ smtp }, { user }) =>
  smtp.received.flatMap(({ to, mail }) => (to.includes(user.email) ? mail.subject : []));
/** The apps' writes that an instance has logged. */
const postsAt = (instance) => instance.output().match(/(?<="POST","route":")[^"]+/g);

test('serve: a ticket is bought on one instance and boards on the other', async ({ demo: service, open, camera }) => {
  const account = await signIn(service);
  await savePassports(account, 1);
  const { page } = await open('passenger');
  await signInOnScreen(page, service, account.phone);
  const { page: crew } = await open('captain');
  await signInOnScreen(crew, service, service.accounts.crew);

  const date = new Date(Date.now() + 86_400_000).toISOString().slice(0, 10);
  await page.goto(await searchPath(account, { date }));
  await button(page, /^12:00/).click();
  await button(page, 'Choose for me').click();
  await button(page, 'Adult 1').click();
  await button(page, 'Continue to payment').click();
  await payByCard(page, /^Pay 550/);
  await expect(page.getByRole('img', { name: 'Ticket QR code' })).toBeVisible();
  await expect(page.getByText(/\bdemo\b/i)).toHaveCount(0);
  await expect.poll(() => subjectsFor(service, account)).toEqual([expect.stringContaining('Gorodets')]);

  await crew.reload();
  await crew.getByText('With passengers').click();
  await button(crew, /Gorodets.*1 passenger/).click();
  await button(crew, 'Scan tickets').click();
  await expect.poll(() => readQr(page)).toMatch(/^RF1\./);
  camera.show(await readQr(page));
  await expect(crew.getByRole('alert')).toContainText(/Accepted.*Adult 1/);
  await expect(shown(page, /Boarded at/)).toBeVisible();

  const { page: office } = await open('office');
  await signInToOffice(office, service, service.accounts.operator);
  await expect(office.getByText('You need an authenticator app')).toBeVisible();
  const { output } = await service.run(['admin', 'link', service.accounts.operator]);
  await page.goto(/http\S+/.exec(output)[0]);
  await expect(page.getByRole('img', { name: /QR code/ })).toBeVisible();
  const key = (await page.locator('code').innerText()).replaceAll(' ', '');
  await page.getByRole('textbox', { name: 'Code from the app' }).fill(authenticatorCode(key, Date.now()));
  await button(page, 'Finish').click();
  await expect(page.getByText('Sign in to the back office')).toBeVisible();
  await office.getByRole('textbox', { name: 'Code from the app' }).fill(authenticatorCode(key, Date.now() + 30_000));
  await button(office, 'Sign in').click();
  await expect(office.getByRole('link', { name: 'Vessels' })).toBeVisible();
  await office.goto('/api/docs');
  await expect(office.getByRole('heading', { name: /River Ferry API/ })).toBeVisible();
});

test('serve: a taxi ride, with the passenger on one instance and the captain on the other', async ({
  demo: service,
  open,
  map,
}) => {
  const account = await signIn(service);
  const kazan = pierNamed('Kazan');
  const { page: passenger } = await open('passenger');
  await signInOnScreen(passenger, service, account.phone);
  const { page: captain } = await open('captain', phoneAt({ lat: kazan.lat - 0.02, lon: kazan.lon }));
  await signInOnScreen(captain, service, service.accounts.captains[0]);
  await goOnlineOnScreen(captain);

  const id = await orderOnScreen(passenger, 'Kazan', 'Sviyazhsk');
  await button(captain, /Kazan.*Sviyazhsk/).click();
  await captain.getByRole('textbox', { name: 'Price' }).fill('1400');
  await button(captain, /^Offer 1\s400/).click();
  await acceptOnScreen(passenger, 'Заря');
  await expect(heading(captain, 'Go to the pickup')).toBeVisible();
  await captain.context().setGeolocation({ latitude: 55.7, longitude: 49.1 });
  await expect(passenger.getByRole('img', { name: 'Boat at 55.7000, 49.1000' })).toBeAttached();
  await expect.poll(() => [...map.asked]).toEqual(['/style.json', '/river.json']);

  await captain.context().setGeolocation({ latitude: kazan.lat - 0.001, longitude: kazan.lon });
  await expect(captain.getByRole('group', { name: /: 110\sm/ })).toBeVisible();
  await button(captain, 'I have arrived').click();
  await expect(heading(passenger, 'Your boat is here')).toBeVisible();
  await button(captain, 'Chat').click();
  await button(captain, /I’m at the pickup/).click();
  await expect(button(passenger, 'Chat, 1 new')).toBeVisible();
  await captain.goBack();
  await button(captain, 'Start ride').click();
  await expect(heading(passenger, 'On board')).toBeVisible();
  await pressAndConfirm(captain, 'Finish ride', 'Finish');
  await expect(heading(passenger, 'Ride finished')).toBeVisible();

  await button(passenger, /^Pay 1\s400/).click();
  await expect(heading(passenger, 'Payment')).toBeVisible();
  await payByCard(passenger, /^Pay 1\s400/);
  await expect(passenger.getByText(/^Paid by/)).toBeVisible();
  expect(await account.api(getOrder, { params: { id } })).toMatchObject({ status: 'finished', price: 140_000, due: 0 });
  await expect.poll(() => subjectsFor(service, account).join()).toContain('Water taxi receipt');

  const [first, second] = service.instances.map(postsAt);
  expect(first).toContain('/api/orders/:id/accept');
  expect(second).not.toContain('/api/orders/:id/accept');
  expect(second).toEqual(expect.arrayContaining(['/api/actions', '/callbacks/yookassa']));
});
