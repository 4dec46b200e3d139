import { randomUUID } from 'node:crypto';
import { expect, type Locator, type Page } from '@playwright/test';
import { BUNDLED_PIERS } from '@river-ferry/contract/bundled-piers';
import { type Captain, sendPosition, setPresence } from '@river-ferry/contract/captains';
import type { Pier } from '@river-ferry/contract/piers';
import { sendOffer } from '@river-ferry/contract/taxi';
import type { Point } from '@river-ferry/domain/geo';
import { type Account, signIn } from './account.ts';
import type { Demo } from './demo.ts';

export function pierNamed(name: string): Pier {
  const pier = BUNDLED_PIERS.find(({ nameEn }) => nameEn === name);
  if (!pier) throw new Error(`There is no pier named ${name}`);
  return pier;
}

/** One of the demo's captains, driven over HTTP. */
export interface Skipper extends Account {
  boat: Captain['boat'];
  sailTo(point: Point): Promise<unknown>;
  /** Resolves with the offer's id. */
  offer(orderId: string, price: number, etaMin?: number): Promise<string>;
}

export async function captainOnline(demo: Demo, nth: number, { lat, lon }: Point): Promise<Skipper> {
  const account = await signIn(demo, demo.accounts.captains[nth]);
  const { captain } = await account.api(setPresence, { body: { online: true, lat, lon } });
  return {
    ...account,
    boat: captain.boat,
    sailTo: (point) => account.api(sendPosition, { body: { lat: point.lat, lon: point.lon } }),
    offer: async (orderId, price, etaMin = 5) =>
      (await account.act(sendOffer, { id: randomUUID(), orderId, price, etaMin })).id,
  };
}

/** Fills a field that opens the list of piers. */
export async function pickPier(page: Page, field: string, pier: string): Promise<void> {
  await page.getByRole('button', { name: new RegExp(`^${field}:`) }).click();
  await page.getByRole('dialog').getByRole('textbox').fill(pier);
  // Enter takes the first match, and the piers may still be on their way from the phone's store.
  await expect(page.getByRole('dialog').getByRole('button', { name: new RegExp(`^${pier}`) })).toBeVisible();
  await page.keyboard.press('Enter');
}

/** The id of the order on screen. */
export async function shownOrderId(page: Page): Promise<string> {
  await expect(page).toHaveURL(/\/order\/[\w-]+$/);
  return page.url().slice(page.url().lastIndexOf('/') + 1);
}

/** From Home, in English. Resolves with the order's id once the server has it. */
export async function orderOnScreen(page: Page, from: string, to: string): Promise<string> {
  await page.getByRole('button', { name: /^Water taxi/ }).click();
  await pickPier(page, 'Pickup', from);
  await pickPier(page, 'Destination', to);
  await page.getByRole('button', { name: 'Find a boat' }).click();
  await expect(page.getByRole('timer')).toBeVisible();
  return shownOrderId(page);
}

export function acceptButton(page: Page, boatName: string): Locator {
  return page.getByRole('button', { name: `Accept ${boatName} for` });
}

export async function acceptOnScreen(page: Page, boatName: string): Promise<void> {
  await acceptButton(page, boatName).click();
  await expect(page.getByRole('heading', { name: 'Boat on its way' })).toBeVisible();
}
