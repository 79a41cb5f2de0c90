import { expect, type Page } from '@playwright/test';

/** The accounts of the development seed, present in the screenshot projects. */
export const SEED_USERS = {
  owner: { email: 'mina@example.com', password: 'daytile-dev' },
  member: { email: 'joon@example.com', password: 'daytile-dev' },
  expired: { email: 'expired@example.com', password: 'daytile-dev' },
};

/** Works in both languages, on any tab. */
export async function switchLedger(page: Page, ledgerName: string): Promise<void> {
  await page.getByRole('button', { name: /^(Ledger|가계부): / }).click();
  await page.getByRole('radio', { name: ledgerName }).click();
  await expect(page.getByRole('dialog')).toBeHidden();
}
