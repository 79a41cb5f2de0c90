import type { Page } from '@playwright/test';

/** Opens a row of the Profile tab, in English. */
export async function openProfileRow(page: Page, name: string): Promise<void> {
  await page.getByRole('tab', { name: 'Profile' }).click();
  await page.getByRole('button', { name }).click();
}

export async function pressDialogButton(page: Page, name: string): Promise<void> {
  await page.getByRole('dialog').getByRole('button', { name, exact: true }).click();
}
