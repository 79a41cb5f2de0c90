import { expect, type Page } from '@playwright/test';

import { typeAmount } from './entry';

/** The helpers below work in both languages, apart from the names that are passed in. */
export async function submitAmountSheet(page: Page, keys: string): Promise<void> {
  await typeAmount(page, keys);
  await page
    .getByRole('dialog')
    .getByRole('button', { name: /^(Done|완료)$/ })
    .click();
  await expect(page.getByRole('dialog')).toBeHidden();
}

export async function fillRuleForm(
  page: Page,
  name: string,
  categoryName: string | RegExp,
  amount: string,
): Promise<void> {
  await page.getByRole('textbox', { name: /^(Name|이름)$/ }).fill(name);
  await page.getByRole('radio', { name: categoryName, exact: true }).click();
  await page.getByRole('button', { name: /^(Amount|금액), / }).click();
  await submitAmountSheet(page, amount);
}
