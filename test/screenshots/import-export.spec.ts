import type { Page } from '@playwright/test';
import { expect, test } from '../support/fixtures';
import {
  AMBIGUOUS_ENCODING_FILE,
  chooseCsvFile,
  limitThroughput,
  LONG_HISTORY_LINES,
} from '../support/import-file';
import { SEED_USERS, switchLedger } from '../support/navigation';
import { takeScreenshot } from '../support/screenshots';

const MONEFY_LINES = [
  'date,account,category,amount,currency,converted amount,currency,description',
  '18/02/2024,Card,Café,"-5,200",KRW,"-5,200",KRW,Flat white',
  '19/02/2024,Card,Pets,"-46,000",KRW,"-46,000",KRW,Cat food',
  '02/06/2024,Card,Shopping,-24.90,USD,,,Headphone case',
  '25/06/2024,Bank,Salary,"2,800,000",KRW,"2,800,000",KRW,',
  '25/07/2024,Bank,Salary,"2,800,000",KRW,"2,800,000",KRW,',
  `26/07/2024,Bank,To 'Cash',"-100,000",KRW,"-100,000",KRW,`,
  '14/11/2025,Card,Travel,"-412,000",KRW,"-412,000",KRW,Flights to Jeju',
];

async function pressButton(page: Page, name: string): Promise<void> {
  await page.getByRole('button', { name }).first().click();
}

test('export', async ({ page, context, signIn, t }) => {
  await signIn(page, SEED_USERS.owner);
  await switchLedger(page, 'Our home');
  await page.goto('/import-export');
  await expect(page.getByText(t('importExport:import.title'))).toBeVisible();
  await takeScreenshot(page, 'import-export');

  await pressButton(page, t('importExport:export.period'));
  await takeScreenshot(page, 'export-period');
  await page.getByRole('radio', { name: t('importExport:export.periods.custom') }).click();
  await page.getByRole('radio', { name: t('importExport:export.zip') }).click();
  await limitThroughput(page, { download: 100_000 });
  await page.getByRole('button', { name: /^Export \d|건 내보내기$/ }).click();
  await expect(page.getByText(t('importExport:export.downloading'))).toBeVisible();
  await takeScreenshot(page, 'export-progress');

  await pressButton(page, t('common:actions.cancel'));
  await context.setOffline(true);
  await page.getByText(t('importExport:offline')).scrollIntoViewIfNeeded();
  await takeScreenshot(page, 'import-export-offline');
});

test('import', async ({ page, createUser, signIn, t }) => {
  await signIn(page, await createUser());
  await page.goto('/import-export');
  await chooseCsvFile(page, t('importExport:import.chooseFile'), MONEFY_LINES, 'Monefy.Data.csv');
  await expect(page.getByTestId('import-total')).toBeVisible();
  await takeScreenshot(page, 'import-preview');

  await page.getByText(t('importExport:columns.title'), { exact: true }).scrollIntoViewIfNeeded();
  await takeScreenshot(page, 'import-preview-end');
  await pressButton(page, t('importExport:reasons.income'));
  await takeScreenshot(page, 'import-skipped-rows');
  await page
    .getByRole('dialog')
    .getByRole('button', { name: t('common:actions.close') })
    .click();

  await pressButton(page, t('importExport:import.confirm', { count: 4 }));
  await takeScreenshot(page, 'import-done');
  await pressButton(page, t('common:actions.done'));
  const undoLabel = t('importExport:history.undoFile', { fileName: 'Monefy.Data.csv' });
  await page.getByRole('button', { name: undoLabel }).scrollIntoViewIfNeeded();
  await takeScreenshot(page, 'import-history');
  await pressButton(page, undoLabel);
  await takeScreenshot(page, 'import-undo');
  await page
    .getByRole('dialog')
    .getByRole('button', { name: t('common:actions.cancel') })
    .click();

  await chooseCsvFile(page, t('importExport:import.chooseFile'), MONEFY_LINES, 'Monefy.Data.csv');
  await takeScreenshot(page, 'import-nothing-new');
});

test('import questions and failure', async ({ page, createUser, signIn, t }) => {
  const chooseLabel = t('importExport:import.chooseFile');
  await signIn(page, await createUser());
  await page.goto('/import-export');

  for (const [name, lines] of Object.entries({
    'import-columns': ['When,Category,How much,Memo', '2025-04-03,Food,7000,Noodles'],
    'import-date-order': ['Date,Amount', '03/04/2025,7000'],
    'import-decimal-separator': ['Date,Amount,Currency', '2025-04-03,1.250,EUR'],
    'import-failed': ['Date,Amount', '2025-04-03,"7000'],
  })) {
    await chooseCsvFile(page, chooseLabel, lines);
    await takeScreenshot(page, name);
    await pressButton(page, t('common:actions.close'));
  }

  await chooseCsvFile(page, chooseLabel, AMBIGUOUS_ENCODING_FILE);
  await expect(page.getByTestId('import-total')).toBeVisible();
  await takeScreenshot(page, 'import-encoding');
  await pressButton(page, t('importExport:encoding.change'));
  await takeScreenshot(page, 'import-encoding-choices');
});

test('import progress', async ({ page, createUser, signIn, t }) => {
  await signIn(page, await createUser());
  await page.goto('/import-export');
  await expect(page.getByText(t('importExport:import.title'))).toBeVisible();

  await limitThroughput(page, { upload: 100_000 });
  await chooseCsvFile(page, t('importExport:import.chooseFile'), LONG_HISTORY_LINES);
  await takeScreenshot(page, 'import-sending');

  const count = LONG_HISTORY_LINES.length - 1;
  await expect(page.getByTestId('import-total')).toBeVisible();
  await pressButton(page, t('importExport:import.confirm', { count }));
  await takeScreenshot(page, 'import-confirming');
});

test('expired access', async ({ page, signIn, t }) => {
  await signIn(page, SEED_USERS.expired);
  await page.goto('/import-export');
  await expect(page.getByText(t('importExport:import.expired'))).toBeVisible();
  await takeScreenshot(page, 'import-export-expired');
});
