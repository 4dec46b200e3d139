import { randomUUID } from 'node:crypto';
import type { Route } from '@playwright/test';
import { scanTicket } from '@river-ferry/contract/boarding';
import { getOwnTerms, saveOwnTerms } from '@river-ferry/contract/office/carrier-terms';
import { cancelVoyage, changeVoyage } from '@river-ferry/contract/office/disruptions';
import { addCrew, saveVessel } from '@river-ferry/contract/office/vessels';
import { addVoyage, getManifest } from '@river-ferry/contract/office/voyages';
import { findSales, listShifts, payOwed, sellAtWindow } from '@river-ferry/contract/office/window';
import { listPiers } from '@river-ferry/contract/piers';
import { saloonLayout } from '@river-ferry/domain/layout';
import { button, loseNextReply } from './support/checkout.ts';
import { signInToOffice } from './support/office.ts';
import { signInOnScreen } from './support/screens.ts';
import { adultTraveller, expect, expectAccessible, readQr, signIn, test } from './support/test.ts';

const DATE = '2027-06-01';
const STOPS = ['Makaryevo', 'Kozmodemyansk', 'Cheboksary'];

/** Six seats over three stops at 06:40, at 500 ₽ a leg, with a cashier at the first. */
async function setScene(demo, open) {
  const operator = await signIn(demo, demo.accounts.operator);
  const vessel = { id: randomUUID() };
  const body = { name: 'Test Launch', regNumber: '', capacity: 6, layout: saloonLayout(6, 2) };
  await operator.api(saveVessel, { params: vessel, body });
  await operator.api(addCrew, { params: vessel, body: { phone: demo.accounts.crew } });
  const { items: piers } = await operator.api(listPiers);
  const calls = STOPS.map((name, index) => {
    const time = `0${6 + index}:40`;
    return { pierId: piers.find(({ nameEn }) => nameEn === name).id, arrive: time, depart: time };
  });
  const fare = (from, to) => ({ from, to, adult: 50_000 * (to - from), child: 25_000, concession: 25_000 });
  const tariff = { fares: [fare(0, 1), fare(1, 2), fare(0, 2)], returnRule: [{ hoursBefore: 0, refundPct: 50 }] };
  const voyage = await operator.api(addVoyage, {
    body: { clientId: randomUUID(), date: DATE, vesselId: vessel.id, calls, ...tariff },
  });

  const cashier = await open('office');
  const { page } = cashier;
  // The browser's print dialog would stop the page.
  await page.evaluate(() => Object.assign(window, { printed: 0, print: () => window.printed++ }));
  await signInToOffice(page, demo, demo.accounts.cashier);
  await page.getByRole('link', { name: 'Ticket window' }).click();
  await page.getByRole('combobox', { name: 'Pier' }).selectOption({ label: STOPS[0] });
  await expect(page.getByRole('radio', { name: /06:40.*Test Launch/ })).toBeFocused();
  const sold = page.getByRole('dialog', { name: 'Sold' });
  const nextSale = async () => {
    await expect(sold.getByRole('button', { name: 'Next sale' })).toBeFocused();
    await page.keyboard.press('Enter');
    await expect(page.getByRole('textbox', { name: 'Cash received' })).toBeFocused();
  };
  return { operator, voyage, page, cashier, sold, nextSale };
}

test('A cashier, an online passenger and an offline crew phone sell out one multi-stop voyage between them', async ({
  demo,
  open,
}) => {
  const { operator, voyage, page, sold, nextSale } = await setScene(demo, open);
  const passenger = await signIn(demo);
  const crew = await open('captain');

  await test.step('the operator keeps two places for the crew, whose phone then loses its network', async () => {
    const { page: desk } = await open('office');
    await signInToOffice(desk, demo, demo.accounts.operator);
    await desk.goto(`/voyages/${voyage.id}`);
    await desk.getByRole('button', { name: 'Keep places' }).click();
    await desk.getByRole('textbox', { name: 'Which places' }).fill('3а, 3b');
    await desk.getByRole('dialog').getByRole('button', { name: 'Keep places' }).click();
    await expect(desk.getByRole('row', { name: /3A, 3B Not on the phone yet/ })).toBeVisible();
    await desk.close();

    await signInOnScreen(crew.page, demo, demo.accounts.crew);
    await crew.page.goto(`/trip/${voyage.id}`);
    await expect(crew.page.getByText('2 places kept for you')).toBeVisible();
    await crew.goOffline();
  });

  await test.step('a place that went online a moment earlier is refused by name', async () => {
    await page.getByRole('checkbox', { name: 'Names and seats' }).check();
    await page.getByRole('combobox', { name: 'Seat' }).fill('1a');
    await page.getByRole('option', { name: '1A' }).click();
    await passenger.buy({
      date: DATE,
      from: STOPS[0],
      to: STOPS[2],
      travellers: [{ ...adultTraveller(), placeId: '1A' }],
    });
    await page.getByRole('button', { name: 'Sell for 1 000 ₽' }).click();
    await expect(page.getByRole('region', { name: 'Sale', exact: true }).getByRole('alert')).toContainText(
      /Already taken: 1A.*Take no money/,
    );
    await page.getByRole('checkbox', { name: 'Names and seats' }).uncheck();
  });

  await test.step('the cashier sells by keyboard: with change, a repeat in two keystrokes, and on the terminal', async () => {
    await page.getByRole('textbox', { name: 'Cash received' }).fill('5 000');
    await page.keyboard.press('Enter');
    await expect(sold.getByRole('group', { name: 'Change' })).toContainText('4 000 ₽');
    await nextSale();
    await page.keyboard.press('Enter');
    await nextSale();
    await expectAccessible(page);

    for (const key of ['Shift+Tab', 'ArrowRight', 'F2', 'Tab', 'ArrowUp', 'Enter']) await page.keyboard.press(key);
    await expect(sold.getByRole('group', { name: 'Charge on the terminal' })).toContainText('500 ₽');
    await nextSale();
    await passenger.buy({ date: DATE, from: STOPS[1], to: STOPS[2] });
  });

  await test.step('the crew sells in three taps, and sells one seat again for its other leg', async () => {
    const press = (name) => crew.page.getByRole('button', { name }).click();
    const sellTo = async (stop, seat) => {
      await crew.page.getByRole('radio', { name: stop }).click();
      await press(/^Take .* in cash/);
      await expect(crew.page.getByRole('dialog')).toContainText(seat);
      await press('Done');
    };
    await press(/Sell aboard/);
    await sellTo(STOPS[2], 'Seat 3A');
    await sellTo(STOPS[1], 'Seat 3B');
    await expect(crew.page.getByRole('button', { name: 'Too few places' })).toBeDisabled();
    await press(/Boarding point/);
    await crew.page.getByRole('dialog').getByRole('radio', { name: STOPS[1] }).click();
    await sellTo(STOPS[2], 'Seat 3B');
    await expect(crew.page.getByText('Cash to hand in').locator('..')).toContainText('2 000 ₽');
    await expectAccessible(crew.page);
    await crew.goOnline();
  });

  const manifest = async () => (await operator.api(getManifest, { params: voyage })).items;
  await expect.poll(manifest).toHaveLength(8);
  const entries = await manifest();
  for (const leg of [0, 1]) {
    const seats = entries.filter(({ from, to }) => from <= leg && leg < to).map(({ placeId }) => placeId);
    expect(seats.sort()).toEqual(['1A', '1B', '2A', '2B', '3A', '3B']);
  }
  expect(entries.filter(({ isAboard }) => isAboard)).toHaveLength(3);

  await page.getByRole('button', { name: 'Close shift' }).click();
  await page.getByRole('textbox', { name: 'Cash counted' }).fill('2000');
  await page.keyboard.press('Enter');
  await expect(page.getByText('It opens with your first sale.')).toBeVisible();
  expect((await operator.api(listShifts, { query: {} })).items).toMatchObject([
    { kind: 'aboard', closedAt: null, cash: { net: 200_000 }, terminal: { net: 0 } },
    { kind: 'window', countedCash: 200_000, cash: { net: 200_000 }, terminal: { net: 50_000 } },
  ]);
});

test('The printed ticket’s QR decodes on A4 and on an 80 mm roll, and boards; the window reprints, returns and pays out', {
  tag: '@release',
}, async ({ demo, open }) => {
  const { operator, voyage, page, sold, nextSale } = await setScene(demo, open);
  async function readPrintout(widthMm) {
    const viewport = page.viewportSize();
    await page.emulateMedia({ media: 'print' });
    await page.setViewportSize({ width: Math.round((widthMm / 25.4) * 96), height: 800 });
    const overflow = await page.evaluate(() => document.documentElement.scrollWidth - window.innerWidth);
    const qr = await readQr(page);
    await expect(page.getByRole('main')).toBeHidden();
    await page.emulateMedia({ media: 'screen' });
    await page.setViewportSize(viewport);
    expect(overflow).toBe(0);
    return qr;
  }
  const printed = () => page.evaluate(() => window.printed);
  const confirm = async (name) => {
    await page.getByRole('button', { name }).click();
    await page.getByRole('dialog').getByRole('button', { name }).click();
    await expect(page.getByRole('dialog')).toBeHidden();
  };

  await page.getByRole('button', { name: 'Sell for 1 000 ₽' }).dblclick();
  await expect.poll(printed).toBe(1);
  const qr = await readPrintout(186);
  await sold.getByRole('button', { name: 'Next sale' }).click();

  await page.getByRole('combobox', { name: 'Printer' }).selectOption('roll');
  await page.keyboard.press('F4');
  // The latest sale is listed before any search, with a button that the search's answer replaces.
  const found = page.waitForResponse((response) => response.request().postData()?.includes(qr) === true);
  await page.keyboard.insertText(qr);
  await found;
  await page.getByRole('button', { name: 'Print again' }).click();
  await expect.poll(printed).toBe(2);
  expect(await readPrintout(72)).toBe(qr);
  expect((await operator.api(getManifest, { params: voyage })).items).toHaveLength(1);
  const crew = await signIn(demo, demo.accounts.crew);
  expect((await crew.act(scanTicket, { tripId: voyage.id, code: qr, stop: 0 })).verdict).toBe('accepted');

  await page.getByRole('checkbox', { name: 'Names and seats' }).check();
  await page.getByRole('textbox', { name: 'Full name' }).fill('Пётр Пробный');
  await page.keyboard.press('Enter');
  await nextSale();
  await page.getByRole('searchbox', { name: 'Code or name' }).fill('петр');
  await expect(page.getByRole('listitem').filter({ hasText: 'Пётр Пробный' })).toBeVisible();
  await confirm('Return for 500 ₽');

  await operator.api(cancelVoyage, { params: voyage, body: { clientId: randomUUID(), reason: 'Fog' } });
  await page.getByRole('searchbox', { name: 'Code or name' }).clear();
  await page.getByRole('checkbox', { name: 'Only with money owed' }).check();
  await confirm('Pay out 1 000 ₽');
  await expect(page.getByRole('row', { name: 'Cash 2 000 ₽ 1 500 ₽ 500 ₽' })).toBeVisible();
});

test('At the window, a lost reply is told as what it was, and a refusal outlives its dialog', {
  tag: '@release',
}, async ({ demo, open }) => {
  const { operator, voyage, page, cashier, sold, nextSale } = await setScene(demo, open);
  const seats = async () => (await operator.api(getManifest, { params: voyage })).items.map(({ placeId }) => placeId);
  const sell = button(page, /^Sell for 1\s000/);

  await test.step('an unknown sale stops the next, outlives a reload and ends with its tickets', async () => {
    await loseNextReply(page, /\/office\/sales$/, cashier.loseServer);
    await sell.click();
    await expect(page.getByText('Nothing else is sold until the server says')).toBeVisible();
    await sell.click();
    await page.route('**/settle', (route) => route.abort());
    await cashier.goOnline();
    await page.reload();
    await page.evaluate(() => Object.assign(window, { print() {} }));
    await expect(page.getByText('Nothing else is sold until the server says')).toBeVisible();
    await page.unroute('**/settle');
    await expect(sold).toContainText(/This is the sale that got no answer.*1\s000\s₽/);
    await expectAccessible(page);
    await button(sold, 'Next sale').click();
    expect(await seats()).toHaveLength(1);
  });

  await test.step('the same sale again is another customer’s', async () => {
    await sell.dblclick();
    await nextSale();
    expect(new Set(await seats()).size).toBe(2);
    expect(await page.evaluate(() => Object.keys(localStorage).filter((key) => key.includes('commands')))).toEqual([]);
  });

  await test.step('money that another window has paid out is refused, and the refusal stays', async () => {
    await operator.api(cancelVoyage, { params: voyage, body: { clientId: randomUUID(), reason: 'Fog' } });
    await page.getByRole('checkbox', { name: 'Only with money owed' }).check();
    const owed = async () => (await operator.api(findSales, { body: {} })).items.filter((sale) => sale.owed > 0);
    const payOutElsewhere = (id) =>
      operator.api(payOwed, { params: { id }, body: { clientId: randomUUID(), refund: 100_000 } });
    await expect(button(page, /^Pay out/)).toHaveCount(2);
    await page.route('**/pay-out', async (route) => {
      await payOutElsewhere(route.request().url().split('/').at(-2));
      await route.continue();
    });
    await button(page, /^Pay out/)
      .first()
      .dblclick();
    await button(page.getByRole('dialog'), /^Pay out/).click();
    const refusal = page.getByRole('dialog', { name: 'This wasn’t done' });
    await expect(refusal.getByRole('alert')).toBeVisible();
    await expect(page.getByText(/^Give back/)).toBeHidden();
    await button(refusal, 'Close').click();

    // The page stands still behind a dialog, but a refresh may be under way when it opens.
    const refresh = await new Promise<Route>((resolve) => page.route('**/sales/search', resolve, { times: 1 }));
    await button(page, /^Pay out/).click();
    await payOutElsewhere((await owed())[0].id);
    await refresh.continue();
    await expect(page.getByRole('dialog')).toContainText('it no longer applies');
  });
});

test('Two tabs of one cashier share a lost sale, and what was overtaken while being confirmed is refused', {
  tag: '@release',
}, async ({ demo, open }) => {
  const { operator, voyage, page } = await setScene(demo, open);
  const tickets = async () => (await operator.api(getManifest, { params: voyage })).items;
  const sell = (tab) => button(tab, /^Sell for 1\s000/).click();
  const dialog = page.getByRole('dialog');

  await test.step('the second tab shows the first one’s lost sale in place of making it again', async () => {
    const second = await page.context().newPage();
    await second.goto('/window');
    await expect(button(second, /^Sell for 1\s000/)).toBeEnabled();
    await page.route('**/settle', (route) => route.abort());
    await loseNextReply(page, /\/office\/sales$/);
    await sell(page);
    await expect(page.getByText('Nothing else is sold until the server says')).toBeVisible();
    await sell(second);
    await expect(second.getByRole('dialog')).toContainText('This is the sale that got no answer');
    await button(second, 'Next sale').click();
    await expect(page.getByText('Nothing else is sold until the server says')).toBeHidden();
    expect(await tickets()).toHaveLength(1);
    await second.close();
    await page.unroute('**/settle');
  });

  await test.step('a sale that hangs on its way is given up, and is told as not made', async () => {
    await page.route('**/office/sales', () => undefined, { times: 1 });
    await sell(page);
    await expect(page.getByText('Nothing was sold. Take no money.')).toBeVisible({ timeout: 60_000 });
  });

  await test.step('a shift is closed only for the cash that was shown', async () => {
    await button(page, 'Close shift').click();
    await dialog.getByRole('textbox', { name: 'Cash counted' }).fill('1000');
    const [from, , to] = voyage.stops.map(({ pierId }) => pierId);
    const sale = { voyageId: voyage.id, from, to, travellers: [{ fareType: 'adult' }], tender: 'cash' };
    const elsewhere = await signIn(demo, demo.accounts.cashier);
    await elsewhere.api(sellAtWindow, { body: { clientId: randomUUID(), ...sale } });
    await button(dialog, 'Close shift').click();
    await expect(dialog.getByRole('alert')).toContainText(/The shift’s cash is now 2\s000/);
    await expect(dialog).toContainText(/Difference: .1\s000/);
    page.once('dialog', (question) => question.accept());
    await button(dialog, 'Not now').click();
  });

  for (const [action, minutes, refusal] of [
    ['Void sale', 16, 'only an operator can void it'],
    [/^Return for/, 30, 'can no longer be returned'],
  ] as const) {
    await test.step(`${action} is refused once its time is up`, async () => {
      await button(page, action).first().click();
      await demo.advance(minutes * 60);
      await button(dialog, action).click();
      const news = page.getByRole('dialog', { name: 'This wasn’t done' });
      await expect(news).toContainText(refusal);
      await button(news, 'Close').click();
      await expect(button(page, action)).toHaveCount(0);
    });
  }
  await expect(page.getByRole('row', { name: 'Cash 2 000 ₽ 0 ₽ 2 000 ₽' })).toBeVisible();
});

test('Aboard, a sale whose reply was lost is not made twice after going back', { tag: '@release' }, async ({
  demo,
  open,
}) => {
  const { operator, voyage } = await setScene(demo, open);
  const crew = await open('captain');
  const { page } = crew;
  await signInOnScreen(page, demo, demo.accounts.crew);
  await page.goto(`/trip/${voyage.id}`);
  await button(page, /^Sell aboard/).click();
  await page.getByRole('radio', { name: STOPS[2] }).click();
  await button(page, 'More: Adults').dblclick();
  await loseNextReply(page, /\/sales$/, crew.loseServer);
  await button(page, /^Take 3\s000\s₽ in cash/).click();
  await expect(page.getByText(/Don’t sell it again/)).toBeVisible();

  await button(page, 'Back').click();
  await button(page, 'Back').click();
  await page.getByRole('tab', { name: 'Profile' }).click();
  await button(page, 'Sign out').click();
  await expect(page.getByRole('dialog')).toContainText(/Sale aboard for 3\s000\s₽.*you won’t be told/);
  await button(page.getByRole('dialog'), 'Close').click();
  await crew.goOnline();
  await expect(page.getByRole('banner')).toContainText(/Sale aboard for 3\s000\s₽.*It went through/, {
    timeout: 30_000,
  });
  await button(page.getByRole('banner'), 'Show').click();
  await expect(page.getByRole('dialog').getByText(/^Seat/)).toHaveCount(3);
  await button(page, 'Done').dblclick();
  await expect(page.getByText('Cash to hand in').locator('..')).toContainText('3 000 ₽');
  expect((await operator.api(getManifest, { params: voyage })).items).toHaveLength(3);
});

test('The window sells nothing in place of what was asked for, and its list follows a colleague', {
  tag: '@release',
}, async ({ demo, open }) => {
  const { operator, voyage, page, sold, nextSale } = await setScene(demo, open);
  const sale = page.getByRole('region', { name: 'Sale', exact: true });
  const [adults, seat] = [
    page.getByRole('spinbutton', { name: 'Adult' }),
    page.getByRole('combobox', { name: 'Seat' }),
  ];
  const search = page.getByRole('searchbox', { name: 'Code or name' });
  const command = (body) => ({ clientId: randomUUID(), ...body });
  const [from, , to] = voyage.stops.map(({ pierId }) => pierId);
  const travellers = [{ fareType: 'adult', fullName: 'Other Window' }];
  const other = await operator.api(sellAtWindow, {
    body: command({ voyageId: voyage.id, from, to, travellers, tender: 'cash' }),
  });
  await expect(page.getByText(/Other Window/)).toBeVisible({ timeout: 15_000 });

  await test.step('a desk scanner searches, wherever the focus is', async () => {
    for (const field of [
      page.getByRole('radio', { name: /06:40.*Test Launch/ }),
      adults,
      page.getByRole('textbox', { name: 'Cash received' }),
    ]) {
      await field.focus();
      await page.keyboard.type(`${other.tickets[0].qr}\n`);
      await expect(search).toHaveValue(other.tickets[0].qr);
    }
  });

  await test.step('15 adults and an unknown seat stay as typed, and are named', async () => {
    await adults.fill('15');
    await page.keyboard.press('Enter');
    await expect(adults).toHaveValue('15');
    await expect(sale.getByRole('alert')).toContainText('One sale takes 10 travellers at most');
    await adults.fill('1');
    await page.getByRole('checkbox', { name: 'Names and seats' }).check();
    await seat.fill('99Z');
    for (const key of ['Enter', 'Tab', 'Enter']) await page.keyboard.press(key);
    await expect(sale.getByText('No free seat 99Z')).toBeVisible();
    await expect(seat).toHaveValue('99Z');
    await seat.fill(other.tickets[0].placeId === '3A' ? '3b' : '3a');
    await page.getByRole('radio', { name: new RegExp(`^${STOPS[1]}`) }).check();
    await page.keyboard.press('Enter');
    await expect(sold).toContainText(/Seat: 3[AB]/);
    await nextSale();
  });

  await test.step('Enter sells nothing once the chosen stop is dropped', async () => {
    await operator.api(changeVoyage, { params: voyage, body: command({ change: { kind: 'drop_stop', stop: 1 } }) });
    await expect(sale.getByRole('alert')).toContainText(`sells no tickets to ${STOPS[1]}`, { timeout: 20_000 });
    await page.keyboard.press('Enter');
    await expect(page.getByRole('button', { name: 'Choose a destination' })).toBeDisabled();
    await expectAccessible(page);
  });
  expect((await operator.api(getManifest, { params: voyage })).items).toHaveLength(1);
});

test('A young child on an adult fare is sold once their adult’s ticket is seen, at the window and aboard', {
  tag: '@release',
}, async ({ demo, open }) => {
  const { operator, voyage, page, sold } = await setScene(demo, open);
  await operator.api(saveOwnTerms, { body: { ...(await operator.api(getOwnTerms)), needsSexAndCitizenship: true } });
  await page.reload();
  await page.getByRole('radio', { name: /06:40.*Test Launch/ }).check();
  await page.getByLabel('Full name').fill('Masha Orlova');
  await page.getByRole('combobox', { name: /^Document/ }).selectOption('other');
  await page.getByRole('textbox', { name: /number/i }).fill('AB123456');
  await page.getByLabel('Date of birth').fill('2021-03-07');
  await page.getByLabel('Sex').selectOption({ index: 1 });
  await page.getByLabel('Citizenship').fill('Russia');
  await button(page, /^Sell for/).click();
  await page.getByRole('checkbox', { name: /I have seen the ticket/ }).check();
  await button(page, /^Sell for/).click();
  await expect(sold).toBeVisible();

  const { page: phone } = await open('captain');
  await signInOnScreen(phone, demo, demo.accounts.crew);
  await phone.goto(`/trip/${voyage.id}/sell`);
  await phone.getByRole('radio', { name: STOPS[2] }).click();
  await button(phone, /in cash/).click();
  const sheet = phone.getByRole('dialog');
  await sheet.getByRole('radio', { name: /^Other/ }).click();
  await sheet.getByRole('textbox', { name: 'Full name' }).fill('Petya Orlov');
  await sheet.getByRole('textbox', { name: 'Document number' }).fill('AB654321');
  await sheet.getByRole('textbox', { name: 'Date of birth' }).fill('07.03.2021');
  await sheet.getByRole('radio', { name: 'Male', exact: true }).click();
  await sheet.getByRole('textbox', { name: 'Citizenship' }).fill('Russia');
  await button(sheet, /^Sell/).click();
  await phone.getByRole('checkbox', { name: /Their adult has a ticket/ }).click();
  await button(phone, /in cash/).click();
  await button(sheet, /^Sell/).click();
  await expect(sheet.getByText(/^Seat/)).toHaveCount(1);
  expect((await operator.api(getManifest, { params: voyage })).items).toHaveLength(2);
});
