import { expect, type Page } from '@playwright/test';
import { setPermission } from './permissions';

/** The helpers below work in both languages, apart from `categoryName`. */
const KEY_NAMES: Record<string, RegExp> = {
  '.': /^(Decimal point|소수점)$/,
  '+': /^(Plus|더하기)$/,
  '-': /^(Minus|빼기)$/,
};

/** Presses one key per character, on the keypad of the topmost sheet or form. */
export async function typeAmount(page: Page, keys: string): Promise<void> {
  const keypad = page.getByRole('group', { name: /^(Keypad|키패드)$/ }).last();
  for (const key of keys) {
    await keypad.getByRole('button', { name: KEY_NAMES[key] ?? key, exact: true }).click();
  }
}

export async function openCapture(page: Page): Promise<void> {
  await page.getByRole('button', { name: /^(Add expense|지출 추가)$/ }).click();
}

export async function openEntryWithoutMedia(page: Page): Promise<void> {
  await openCapture(page);
  await page.getByRole('button', { name: /^(No photo|사진 없이)$/ }).click();
}

export async function selectCurrency(page: Page, currency: string): Promise<void> {
  await page.getByRole('button', { name: /^(Currency|통화): / }).click();
  await page.getByRole('radio', { name: currency }).click();
  await expect(page.getByRole('dialog')).toBeHidden();
}

export async function pickDate(page: Page, fieldName: string, date: string): Promise<void> {
  await page.getByRole('button', { name: fieldName }).click();
  const input = page.getByRole('dialog').getByRole('textbox', { name: fieldName });
  await input.fill(date);
  await input.press('Enter');
}

export async function pressSave(page: Page): Promise<void> {
  await page.getByRole('button', { name: /^(Save|저장)/ }).click();
}

/** Completes an open form. */
export async function saveEntry(
  page: Page,
  categoryName: string | RegExp,
  amount: string,
): Promise<void> {
  await page.getByRole('radio', { name: categoryName, exact: true }).click();
  await typeAmount(page, amount);
  await pressSave(page);
}

/** Records an expense without media from any tab, and waits for the calendar. */
export async function addExpense(page: Page, categoryName: string, amount: string): Promise<void> {
  await openEntryWithoutMedia(page);
  await saveEntry(page, categoryName, amount);
  await expect(page.getByTestId('typed-amount')).toBeHidden();
}

/** Records a short video with the camera, without a location, and saves it. */
export async function addVideoExpense(page: Page, categoryName: string | RegExp): Promise<void> {
  await setPermission(page, 'geolocation', 'denied');
  await openCapture(page);
  await page.getByRole('radio', { name: /^(Video|동영상)$/ }).click();
  await page.getByRole('button', { name: /^(Start recording|녹화 시작)$/ }).click();
  await expect(page.getByRole('timer')).not.toHaveText('0:00 / 0:15');
  await page.getByRole('button', { name: /^(Stop recording|녹화 끝내기)$/ }).click();
  await saveEntry(page, categoryName, '4500');
}
