import { expect, type Page } from '@playwright/test';
import type { Point } from '@river-ferry/domain/geo';
import type { PersonOptions } from './person.ts';

/** A captain's phone that knows where it is. */
export function phoneAt({ lat, lon }: Point): PersonOptions {
  return { permissions: ['camera', 'geolocation'], geolocation: { latitude: lat, longitude: lon } };
}

export async function goOnlineOnScreen(page: Page): Promise<void> {
  await page.getByRole('button', { name: 'Go online' }).click();
  await expect(page.getByRole('switch', { name: /^Online/ })).toBeChecked();
}

/** Presses a button that asks first, and then its dialog's answer. */
export async function pressAndConfirm(page: Page, button: string, answer = button): Promise<void> {
  await page.getByRole('button', { name: button, exact: true }).click();
  await page.getByRole('dialog').getByRole('button', { name: answer, exact: true }).click();
}
