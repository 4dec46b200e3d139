import { expect, type Locator, type Page } from '@playwright/test';
import type { Demo } from './demo.ts';

/** Goes through the back office's sign-in page, in either language. */
export async function signInToOffice(page: Page, demo: Demo, phone: string): Promise<void> {
  await page.getByRole('textbox', { name: /Phone number|Номер телефона/ }).fill(phone);
  await page.getByRole('button', { name: /Get code|Получить код/ }).click();
  const code = page.getByRole('textbox', { name: /^(Code|Код)$/ });
  await code.waitFor();
  await code.fill(demo.accounts.code);
  await page.getByRole('button', { name: /Sign in|Войти/ }).click();
  await expect(page).not.toHaveURL(/\/login/);
}

/** Opens a list, or types into one that filters, and picks an option. */
export async function choose(within: Page | Locator, label: string | RegExp, option: string | RegExp): Promise<void> {
  const list = within.getByRole('combobox', { name: label });
  await list.click();
  await list.page().getByRole('option', { name: option }).click();
  await expect(list.page().getByRole('listbox')).toBeHidden();
}
