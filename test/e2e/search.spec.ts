import type { Page } from '@playwright/test';

import { saveEntry } from '../support/entry';
import { expect, test } from '../support/fixtures';
import { switchLedger } from '../support/navigation';
import { createPhotoExpense } from '../support/photo-expense';
import { createExpense, createGroup } from '../support/test-user';

test.beforeEach(async ({ page, createUser, signIn }) => {
  const [owner, member] = await Promise.all([createUser(), createUser({ displayName: 'Joon' })]);
  const { id: ledgerId, name } = await createGroup(owner, [member]);
  await createPhotoExpense(owner, { ledgerId, note: 'Crème brûlée' });
  await createExpense(member, {
    ledgerId,
    amount: '20000',
    categoryName: 'Food',
    placeLabel: 'Noodle Bar',
  });
  await createExpense(owner, {
    ledgerId,
    amount: '500000',
    categoryName: 'Housing',
    isFixed: true,
    date: '2021-05-01',
  });
  await signIn(page, owner);
  await switchLedger(page, name);
  await page.getByRole('button', { name: 'Search' }).click();
  await expectResults(page, '3 expenses', '₩524,500');
});

async function expectResults(page: Page, countText: string, total: string): Promise<void> {
  await expect(page.getByText(countText, { exact: true })).toBeVisible();
  await expect(page.getByTestId('search-total')).toHaveText(total);
}

async function selectFilter(page: Page, filterName: string, optionName: string): Promise<void> {
  await page.getByRole('button', { name: `${filterName}: ` }).click();
  await page.getByRole('radio', { name: optionName }).click();
  await expect(page.getByRole('dialog')).toBeHidden();
}

for (const [field, query, total] of [
  ['note without case or accents', 'CREME', '₩4,500'],
  ['place', 'noodle', '₩20,000'],
  ['category name', 'housing', '₩500,000'],
  ['amount', '20,000', '₩20,000'],
] as const) {
  test(`search finds an expense by its ${field}`, async ({ page }) => {
    await page.getByRole('searchbox').fill(query);

    await expectResults(page, '1 expense', total);
  });
}

for (const [filterName, optionName, countText, total] of [
  ['Period', 'This year', '2 expenses', '₩24,500'],
  ['Added by', 'Joon', '1 expense', '₩20,000'],
  ['Type', 'Fixed', '1 expense', '₩500,000'],
  ['Media', 'With a photo', '1 expense', '₩4,500'],
] as const) {
  test(`the ${filterName} filter narrows the results`, async ({ page }) => {
    await selectFilter(page, filterName, optionName);

    await expectResults(page, countText, total);
  });
}

test('the Category filter takes several categories', async ({ page }) => {
  await page.getByRole('button', { name: 'Category: ' }).click();

  await page.getByRole('checkbox', { name: 'Café' }).click();
  await page.getByRole('checkbox', { name: 'Housing' }).click();
  await page.getByRole('button', { name: 'Done' }).click();

  await expectResults(page, '2 expenses', '₩504,500');
});

test('a search without results offers to clear the filters', async ({ page }) => {
  await page.getByRole('searchbox').fill('noodle');
  await selectFilter(page, 'Type', 'Fixed');

  await page.getByRole('button', { name: 'Clear filters' }).click();

  await expectResults(page, '1 expense', '₩20,000');
});

test('an edit opened from the photo grid updates the results while offline', async ({
  page,
  context,
}) => {
  await context.setOffline(true);
  await page.getByRole('button', { name: 'Show as a photo grid' }).click();
  await page.getByRole('button', { name: /^Café, ₩4,500/ }).click();

  await saveEntry(page, 'Café', '5000');

  await expectResults(page, '3 expenses', '₩525,000');
});
