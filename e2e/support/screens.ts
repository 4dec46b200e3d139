import { expect, type Locator, type Page } from '@playwright/test';
import type { Demo } from './demo.ts';

/** Goes through the sign-in screen of either app, in either language, for an account that has its name already. */
export async function signInOnScreen(page: Page, demo: Demo, phone: string): Promise<void> {
  await page.getByRole('textbox', { name: /Phone number|Номер телефона/ }).fill(phone);
  await page.getByRole('button', { name: /Get code|Получить код/ }).click();
  const code = page.getByRole('textbox', { name: /Code from the text message|Код из СМС/ });
  // A real code exists only once it has been sent.
  await code.waitFor();
  await code.fill(demo.accounts.code);
  await expect(page).not.toHaveURL(/\/sign-in/);
}

/** As a thumb does it: the second tap lands on whatever the first has brought up. */
export async function doubleTap(control: Locator): Promise<void> {
  await control.click({ trial: true });
  const { x = 0, y = 0, width = 0, height = 0 } = (await control.boundingBox()) ?? {};
  const { touchscreen } = control.page();
  await touchscreen.tap(x + width / 2, y + height / 2);
  await control.page().waitForTimeout(80);
  await touchscreen.tap(x + width / 2, y + height / 2);
}
