import { randomUUID } from 'node:crypto';
import { expect, type Locator, type Page } from '@playwright/test';
import { type Booking, listBookings } from '@river-ferry/contract/bookings';
import { saveDocument } from '@river-ferry/contract/documents';
import { MAX_TRAVELLERS } from '@river-ferry/domain/booking';
import { type Account, type Journey, signIn } from './account.ts';
import type { Demo } from './demo.ts';

/** The day after `DEMO_NOW`. */
export const TOMORROW = '2027-06-02';

/** A string is the whole name: part of one may also turn up in a toast or a news item, whenever that loads. */
export function button(where: Page | Locator, name: string | RegExp): Locator {
  return where.getByRole('button', { name, exact: true });
}

/** Text on the screen in front: the ones behind it stay in the page. */
export function shown(page: Page, text: string | RegExp): Locator {
  return page.getByText(text).filter({ visible: true });
}

export function place(page: Page, name: string): Locator {
  return page.getByRole('checkbox', { name: new RegExp(`^${name},`) });
}

export function passenger(page: Page, number: number): Locator {
  return page.getByRole('group', { name: `Passenger ${number}` });
}

/** Saves passports for "Adult 1", "Adult 2" and so on. */
export async function savePassports(account: Account, count: number): Promise<void> {
  for (let number = 1; number <= count; number++) {
    const details = { number: `4600 00000${number}`, fullName: `Adult ${number}`, birthDate: '1990-01-15' };
    await account.act(saveDocument, { id: randomUUID(), type: 'passport', ...details });
  }
}

/** Sells tomorrow's first Nizhny Novgorod to Gorodets until this many places are left. */
export async function leaveFree(demo: Demo, places: number): Promise<void> {
  const crowd = await signIn(demo);
  const [voyage] = (await crowd.findVoyages()).voyages;
  for (let spare = (voyage?.freePlaces ?? 0) - places; spare > 0; spare -= MAX_TRAVELLERS) {
    await crowd.buy({ travellers: Math.min(spare, MAX_TRAVELLERS) });
  }
}

/** The address of a search for tomorrow, filled in. */
export async function searchPath(account: Account, journey: Journey = {}, party = 'adult=1'): Promise<string> {
  const { from, to } = await account.findVoyages(journey);
  return `/search?from=${from}&to=${to}&date=${journey.date ?? TOMORROW}&${party}`;
}

export async function pickPier(page: Page, typed: string, name: string): Promise<void> {
  await page.getByRole('textbox', { name: 'Pier or town' }).fill(typed);
  await button(page.getByRole('dialog'), new RegExp(`^${name}`)).click();
}

export async function typeDocument(page: Page, fullName: string, number: string, born: string): Promise<void> {
  await page.getByRole('textbox', { name: 'Full name' }).fill(fullName);
  await page.getByRole('textbox', { name: 'Document number' }).fill(number);
  await page.getByRole('textbox', { name: 'Date of birth' }).fill(born);
  await button(page, 'Done').click();
  await expect(page.getByRole('dialog')).toHaveCount(0);
}

export async function latestBooking(account: Account): Promise<Booking> {
  const [booking] = (await account.api(listBookings, { query: {} })).items;
  if (!booking) throw new Error('The account has no booking');
  return booking;
}

/** Lets the next matching request reach the server, and loses its reply. `meanwhile` may cut the network too. */
export async function loseNextReply(page: Page, path: RegExp, meanwhile = (): unknown => undefined): Promise<void> {
  const hook = `meanwhile${randomUUID().slice(0, 8)}`;
  await page.exposeFunction(hook, meanwhile);
  await page.evaluate(
    ([source, hook]) => {
      const send = window.fetch;
      window.fetch = async (url, init) => {
        const reply = await send(url, init);
        if ((init?.method ?? 'GET') === 'GET' || !new RegExp(source).test(String(url))) return reply;
        window.fetch = send;
        await Reflect.get(window, hook)();
        throw new TypeError('Failed to fetch');
      };
    },
    [path.source, hook] as const,
  );
}
