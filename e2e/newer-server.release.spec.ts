import { randomUUID } from 'node:crypto';
import { listCrewTrips } from '@river-ferry/contract/boarding';
import { getReturnQuote, returnTicket } from '@river-ferry/contract/bookings';
import { acceptOffer, createOrder } from '@river-ferry/contract/taxi';
import { button, savePassports, searchPath, shown } from './support/checkout.ts';
import { signInOnScreen } from './support/screens.ts';
import { captainOnline, pierNamed } from './support/taxi.ts';
import { expect, readQr, signIn, test } from './support/test.ts';

const UNKNOWN = 'from_a_later_release';

/** The name of every field that holds one of a list of values, in any reply. */
async function kindFields(origin) {
  const names = new Set();
  const { paths } = await (await fetch(`${origin}/api/docs/json`)).json();
  const replies = Object.values(paths).flatMap((path) => Object.values(path).map(({ responses }) => responses));
  JSON.stringify(replies, (name, value) => {
    if ([value, ...(value?.anyOf ?? [])].some((schema) => typeof schema?.enum?.[0] === 'string')) names.add(name);
    return value;
  });
  return [...names];
}

/** From the next page on, those fields hold a value that the app has never heard of. */
function answerWithUnknown(page, fields) {
  return page.addInitScript(
    ([fields, unknown]) => {
      const send = window.fetch;
      window.fetch = async (url, init) => {
        const reply = await send(url, init);
        if (!reply.ok || !/\/api\/(?!actions)/.test(String(url))) return reply;
        const revise = (name, value) => (typeof value === 'string' && fields.includes(name) ? unknown : value);
        return new Response(JSON.stringify({ ...JSON.parse(await reply.text(), revise), novelty: 1 }), reply);
      };
    },
    [fields, UNKNOWN],
  );
}

async function expectPlain(page, path, mark) {
  await page.goto(path);
  await page.waitForLoadState('networkidle');
  await expect(shown(page, mark).first(), path).toBeVisible();
  await expect(shown(page, new RegExp(`${UNKNOWN}|Something went wrong|No connection|undefined`)), path).toHaveCount(0);
}

for (const [title, spared] of [
  ['every kind', []],
  ['every kind but a status', ['status']],
]) {
  test(`both apps show their screens plainly when ${title} in the replies is unknown`, async ({ demo, open }) => {
    const fields = (await kindFields(demo.urls.passenger)).filter((name) => !spared.includes(name));
    expect(fields).toEqual(expect.arrayContaining(['reason', 'fareType', 'kind']));
    const account = await signIn(demo);
    await savePassports(account, 1);
    const booking = await account.buy({ travellers: 2 });
    const params = booking.tickets[1];
    const { refund } = await account.api(getReturnQuote, { params });
    await account.api(returnTicket, { params, body: { clientId: randomUUID(), refund } });
    const [pickup, dropoff] = [pierNamed('Kazan'), pierNamed('Sviyazhsk')];
    const skipper = await captainOnline(demo, 0, pickup);
    const { id } = await account.act(createOrder, { id: randomUUID(), pickup, dropoff, pax: 1 });
    const offerId = await skipper.offer(id, 150_000);
    await account.api(acceptOffer, { params: { id }, body: { clientId: randomUUID(), offerId } });

    const { page } = await open('passenger');
    await answerWithUnknown(page, fields);
    await page.reload();
    await signInOnScreen(page, demo, account.phone);
    await expectPlain(page, '/', 'Gorodets');
    await expectPlain(page, '/trips', 'Gorodets');
    await expectPlain(page, `/booking/${booking.id}`, 'Test Traveller');
    await expect.poll(() => readQr(page)).toBe(booking.tickets[0].qr);
    await expectPlain(page, `/order/${id}`, skipper.boat.nameEn || skipper.boat.name);
    await expectPlain(page, '/profile', 'Test Passenger');
    await expectPlain(page, '/documents', 'Adult 1');
    await expectPlain(page, await searchPath(account), '550');

    const { page: helm } = await open('captain');
    await answerWithUnknown(helm, fields);
    await helm.reload();
    await signInOnScreen(helm, demo, skipper.phone);
    await expectPlain(helm, `/order/${id}`, 'Sviyazhsk');
    await expectPlain(helm, '/earnings', 'Earnings');
    await expectPlain(helm, '/profile', 'Profile');

    const mate = await signIn(demo, demo.accounts.crew);
    expect((await mate.api(listCrewTrips)).items.map((trip) => trip.id)).toContain(booking.voyageId);
    const { page: gangway } = await open('captain');
    await answerWithUnknown(gangway, fields);
    await gangway.reload();
    await signInOnScreen(gangway, demo, mate.phone);
    await expectPlain(gangway, '/', 'Gorodets');
    await expectPlain(gangway, `/trip/${booking.voyageId}`, 'Gorodets');
  });
}

test('an app that the server no longer serves asks to be updated, and still shows the ticket', async ({
  demo,
  open,
}) => {
  const account = await signIn(demo);
  const [ticket] = (await account.buy()).tickets;
  const { page } = await open('passenger', { serviceWorkers: 'block' });
  await signInOnScreen(page, demo, account.phone);
  const nextTicket = button(page, /Paid.*Nizhny Novgorod.*Gorodets/);
  await expect(nextTicket).toBeVisible();

  const headers = { 'x-server-time': String(await demo.now()) };
  let isUpdated = false;
  await page.route('**/api/**', (route) =>
    isUpdated ? route.continue() : route.fulfill({ status: 426, headers, json: { code: 'app_outdated' } }),
  );
  await page.reload();
  await expect(shown(page, 'Update the app')).toBeVisible();
  await expect(shown(page, 'No connection')).toHaveCount(0);
  await nextTicket.click();
  await expect.poll(() => readQr(page)).toBe(ticket.qr);

  await Promise.all([page.waitForEvent('load'), button(page, 'Update').click()]);
  isUpdated = true;
  await expect(shown(page, 'Update the app')).toHaveCount(0);
  await expect.poll(() => readQr(page)).toBe(ticket.qr);
});
