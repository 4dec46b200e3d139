import { expect, type Page } from '@playwright/test';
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
