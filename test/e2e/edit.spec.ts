import type { Page } from '@playwright/test';

import { pickDate, pressSave, saveEntry, typeAmount } from '../support/entry';
import { expect, test } from '../support/fixtures';
import { createPhotoFile, pickFromGallery } from '../support/gallery';
import { switchLedger } from '../support/navigation';
import { createPhotoExpense } from '../support/photo-expense';
import {
  createExpense,
  createGroup,
  listExpenses,
  readBody,
  type TestUser,
} from '../support/test-user';

let user: TestUser;

test.beforeEach(async ({ createUser }) => {
  user = await createUser();
});

async function openLatestExpense(page: Page): Promise<void> {
  await page.getByRole('button', { name: /^Café, ₩4,500/ }).click();
}

test('an edit changes the amount and the category', async ({ page, signIn }) => {
  await createExpense(user, { note: 'Flat white' });
  await signIn(page, user);
  await openLatestExpense(page);

  await saveEntry(page, 'Food', '9000');

  await expect(page.getByTestId('month-total')).toHaveText('₩9,000');
  await expect(page.getByRole('button', { name: /^Food, ₩9,000.*Flat white/ })).toBeVisible();
  await expect.poll(() => listExpenses(user)).toMatchObject([{ amount: '9000' }]);
});

test('an edit keeps a field that another device changed while the form was open', async ({
  page,
  signIn,
}) => {
  const { id } = await createExpense(user);
  await signIn(page, user);
  await openLatestExpense(page);
  await typeAmount(page, '7');
  await readBody(
    user.api.PATCH('/expenses/{id}', { params: { path: { id } }, body: { note: 'Iced' } }),
  );

  await pressSave(page);

  await expect.poll(() => listExpenses(user)).toMatchObject([{ amount: '7', note: 'Iced' }]);
});

test('an unchanged form closes without a confirmation', async ({ page, signIn }) => {
  await createExpense(user);
  await signIn(page, user);
  await openLatestExpense(page);

  await page.getByRole('button', { name: 'Close' }).click();

  await expect(page.getByTestId('month-total')).toBeVisible();
});

test('an edit replaces the photo and keeps the typed amount', async ({ page, signIn }) => {
  await createPhotoExpense(user);
  await signIn(page, user);
  await openLatestExpense(page);
  await typeAmount(page, '7');
  await page.getByRole('button', { name: 'Photo options' }).click();
  await page.getByRole('button', { name: 'Replace' }).click();
  await pickFromGallery(page, [await createPhotoFile({ width: 500, height: 700 })]);

  await pressSave(page);

  await expect
    .poll(() => listExpenses(user))
    .toMatchObject([{ amount: '7', media: { width: 500, uploadState: 'uploaded' } }]);
});

test('an edit removes the photo', async ({ page, signIn }) => {
  await createPhotoExpense(user);
  await signIn(page, user);
  await openLatestExpense(page);
  await page.getByRole('button', { name: 'Photo options' }).click();
  await page.getByRole('button', { name: 'Remove photo' }).click();

  await pressSave(page);

  await expect.poll(() => listExpenses(user)).toMatchObject([{ media: null }]);
});

test('an edit moves the expense to another ledger', async ({ page, signIn }) => {
  const group = await createGroup(user);
  const { id } = await createExpense(user);
  await signIn(page, user);
  await openLatestExpense(page);
  await switchLedger(page, group.name);
  await expect(page.getByRole('radio', { name: 'Café' })).toBeChecked();

  await pressSave(page);

  await expect.poll(() => listExpenses(user, group.id)).toMatchObject([{ id }]);
  expect(await listExpenses(user)).toEqual([]);
});

test('an edit names the ledger and the date that the expense moved to', async ({
  page,
  signIn,
}) => {
  const group = await createGroup(user);
  await createExpense(user);
  await signIn(page, user);
  await openLatestExpense(page);
  await switchLedger(page, group.name);
  await pickDate(page, 'Date', '2026-03-01');

  await pressSave(page);

  await expect(page.getByText('Moved to Our home, 1 Mar 2026')).toBeVisible();
});

test('Delete removes the expense after the undo window', async ({ page, signIn }) => {
  await createExpense(user);
  await signIn(page, user);
  await openLatestExpense(page);

  await page.getByRole('button', { name: 'Delete expense' }).click();

  await expect(page.getByTestId('month-total')).toHaveText('₩0');
  await expect.poll(() => listExpenses(user)).toEqual([]);
});

test('Undo restores a deleted expense', async ({ page, signIn }) => {
  await createExpense(user);
  await signIn(page, user);
  await openLatestExpense(page);
  await page.getByRole('button', { name: 'Delete expense' }).click();
  await expect(page.getByTestId('month-total')).toHaveText('₩0');

  await page.getByRole('button', { name: 'Undo' }).click();

  await expect(page.getByTestId('month-total')).toHaveText('₩4,500');
  expect(await listExpenses(user)).toHaveLength(1);
});

test('the expense of another member is read-only and names who may change it', async ({
  page,
  createUser,
  signIn,
}) => {
  const [owner, author] = await Promise.all([
    createUser({ displayName: 'Sora' }),
    createUser({ displayName: 'Joon' }),
  ]);
  const group = await createGroup(owner, [author, user]);
  await createExpense(author, { ledgerId: group.id });
  await signIn(page, user);
  await switchLedger(page, group.name);

  await openLatestExpense(page);

  await expect(
    page.getByText('Only Joon, who added it, or the owner, Sora, can change this expense.'),
  ).toBeVisible();
  await expect(page.getByRole('button', { name: /^(Save|Delete expense)$/ })).toHaveCount(0);
});
