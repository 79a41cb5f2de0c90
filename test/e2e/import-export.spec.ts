import { text } from 'node:stream/consumers';
import type { Page } from '@playwright/test';
import { expect, test } from '../support/fixtures';
import {
  AMBIGUOUS_ENCODING_FILE,
  chooseCsvFile,
  limitThroughput,
  LONG_HISTORY_LINES,
} from '../support/import-file';
import { openProfileRow } from '../support/profile';
import { createExpense, getToday, listExpenses } from '../support/test-user';

const HISTORY_LINES = [
  'Date,Category,Amount,Note',
  `${getToday()},Café,"4,500",Latte`,
  `${getToday()},Pets,"20,000",Cat food`,
  'someday,Café,3000,Tea',
];

async function pressButton(page: Page, name: string | RegExp): Promise<void> {
  await page.getByRole('button', { name, exact: true }).click();
}

async function importHistory(page: Page): Promise<void> {
  await chooseCsvFile(page, 'Choose a file', HISTORY_LINES);
  await pressButton(page, 'Import 2 expenses');
  await pressButton(page, 'Done');
}

test('imported expenses appear in the calendar', async ({ page, createUser, signIn }) => {
  await signIn(page, await createUser());
  await openProfileRow(page, 'Import & export');

  await importHistory(page);
  await pressButton(page, 'Back');
  await page.getByRole('tab', { name: 'Calendar' }).click();

  await expect(page.getByTestId('month-total')).toContainText('24,500');
});

test('the preview shows the total and the new category', async ({ page, createUser, signIn }) => {
  await signIn(page, await createUser());
  await openProfileRow(page, 'Import & export');

  await chooseCsvFile(page, 'Choose a file', HISTORY_LINES);

  await expect(page.getByTestId('import-total')).toContainText('24,500');
  await expect(page.getByText('Pets', { exact: true })).toBeVisible();
});

test('the preview lists a skipped row under its reason', async ({ page, createUser, signIn }) => {
  await signIn(page, await createUser());
  await openProfileRow(page, 'Import & export');
  await chooseCsvFile(page, 'Choose a file', HISTORY_LINES);

  await pressButton(page, 'Date missing or unreadable, 1');

  await expect(page.getByRole('dialog')).toContainText('Row 4');
});

test('undoing a past import removes its expenses', async ({ page, createUser, signIn }) => {
  const user = await createUser();
  await signIn(page, user);
  await openProfileRow(page, 'Import & export');
  await importHistory(page);

  await pressButton(page, 'Undo import of history.csv');
  await pressButton(page, 'Undo import');

  await expect(page.getByText('Import undone')).toBeVisible();
  expect(await listExpenses(user)).toEqual([]);
});

test('a sheet imports after the user maps its columns and picks the date order', async ({
  page,
  createUser,
  signIn,
}) => {
  const user = await createUser();
  await signIn(page, user);
  await openProfileRow(page, 'Import & export');
  await chooseCsvFile(page, 'Choose a file', ['When,How much', '03/04/2025,7000']);

  await pressButton(page, 'Date, Choose');
  await page.getByRole('radio', { name: /^When/ }).click();
  await expect(page.getByRole('dialog')).toBeHidden();
  await pressButton(page, 'Amount, Choose');
  await page.getByRole('radio', { name: /^How much/ }).click();
  await pressButton(page, 'Continue');
  await pressButton(page, /^4 March 2025/);
  await pressButton(page, 'Import 1 expense');

  await expect(page.getByText('1 expense imported')).toBeVisible();
  expect(await listExpenses(user)).toMatchObject([{ date: '2025-03-04', amount: '7000' }]);
});

test('a file imports in the encoding that the user picks', async ({ page, createUser, signIn }) => {
  const user = await createUser();
  await signIn(page, user);
  await openProfileRow(page, 'Import & export');
  await chooseCsvFile(page, 'Choose a file', AMBIGUOUS_ENCODING_FILE);

  await pressButton(page, 'Change');
  await page.getByRole('radio', { name: /^밥/ }).click();
  await expect(page.getByText('Read as Korean text')).toBeVisible();
  await pressButton(page, 'Import 1 expense');

  await expect(page.getByText('1 expense imported')).toBeVisible();
  expect(await listExpenses(user)).toMatchObject([{ note: '밥' }]);
});

test('a slow upload shows how much is sent', async ({ page, createUser, signIn }) => {
  await signIn(page, await createUser());
  await openProfileRow(page, 'Import & export');
  await limitThroughput(page, { upload: 20_000 });

  await chooseCsvFile(page, 'Choose a file', LONG_HISTORY_LINES);

  await expect(page.getByText(/^Step 1 of 2 · [1-9]\d?%$/)).toBeVisible();
});

test('closing during an upload lets the user choose another file', async ({
  page,
  createUser,
  signIn,
}) => {
  await signIn(page, await createUser());
  await openProfileRow(page, 'Import & export');
  await page.route('**/imports/preview', () => undefined, { times: 1 });
  await chooseCsvFile(page, 'Choose a file', LONG_HISTORY_LINES);

  await pressButton(page, 'Close');
  await chooseCsvFile(page, 'Choose a file', HISTORY_LINES);

  await expect(page.getByTestId('import-total')).toContainText('24,500');
});

test('a refused file shows its cause', async ({ page, createUser, signIn }) => {
  await signIn(page, await createUser());
  await openProfileRow(page, 'Import & export');

  await chooseCsvFile(page, 'Choose a file', ['Date,Amount']);

  await expect(page.getByText('No rows were found in this file.')).toBeVisible();
});

test('export shares a CSV file with the expenses', async ({ page, createUser, signIn }) => {
  const user = await createUser();
  await createExpense(user, { note: '아이스 라떼' });
  await signIn(page, user);
  await openProfileRow(page, 'Import & export');

  const download = page.waitForEvent('download');
  await pressButton(page, 'Export 1 expense');

  expect(await text(await (await download).createReadStream())).toContain(
    `${getToday()},Café,4500,KRW,아이스 라떼`,
  );
});
