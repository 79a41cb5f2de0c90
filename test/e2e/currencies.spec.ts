import type { Page } from '@playwright/test';

import {
  addExpense,
  openEntryWithoutMedia,
  pressSave,
  saveEntry,
  selectCurrency,
  typeAmount,
} from '../support/entry';
import { expect, test } from '../support/fixtures';
import { createExpense, listExpenses, type TestUser } from '../support/test-user';

let user: TestUser;

test.beforeEach(async ({ createUser }) => {
  user = await createUser();
});

async function startDollarEntry(page: Page, amount: string): Promise<void> {
  await openEntryWithoutMedia(page);
  await selectCurrency(page, 'USD');
  await page.getByRole('radio', { name: 'Café' }).click();
  await typeAmount(page, amount);
}

async function submitRateSheet(page: Page, inputMode: string, keys: string): Promise<void> {
  await page.getByRole('button', { name: /^Change the rate/ }).click();
  await page.getByRole('radio', { name: inputMode, exact: true }).click();
  await typeAmount(page, keys);
  await page.getByRole('button', { name: 'Done' }).click();
  await expect(page.getByRole('dialog')).toBeHidden();
}

test.describe('with a USD/KRW rate of 1350', () => {
  test.beforeEach(({ server }) => server.importRates('USD/KRW,1350'));

  test('acceptance check 8: 10.00 USD at the cached rate is stored as 13,500 KRW', async ({
    page,
    context,
    signIn,
  }) => {
    await signIn(page, user);
    await startDollarEntry(page, '10.00');
    await expect(page.getByRole('button', { name: /₩13,500, 1 USD = 1,350 KRW/ })).toBeVisible();
    await context.setOffline(true);

    await pressSave(page);

    await expect(page.getByTestId('month-total')).toHaveText('₩13,500');
    await context.setOffline(false);
    await expect
      .poll(() => listExpenses(user))
      .toMatchObject([{ amount: '10.00', currency: 'USD', amountInLedgerCurrency: '13500' }]);
  });

  test('1.15 USD is rounded half-up to 1,553 KRW', async ({ page, signIn }) => {
    await signIn(page, user);

    await startDollarEntry(page, '1.15');

    await expect(page.getByRole('button', { name: /^Change the rate: ₩1,553,/ })).toBeVisible();
  });

  test('a typed rate converts the stored amount', async ({ page, signIn }) => {
    await signIn(page, user);
    await startDollarEntry(page, '10');
    await submitRateSheet(page, 'Rate', '1400.5');

    await pressSave(page);

    await expect
      .poll(() => listExpenses(user))
      .toMatchObject([{ amountInLedgerCurrency: '14005' }]);
  });

  test('a typed rate is offered for the next entry', async ({ page, signIn }) => {
    await signIn(page, user);
    await startDollarEntry(page, '10');
    await submitRateSheet(page, 'Rate', '1400.5');
    await pressSave(page);
    await expect(page.getByTestId('month-total')).toHaveText('₩14,005');

    await startDollarEntry(page, '1');

    await expect(page.getByText('1 USD = 1,400.5 KRW · your rate')).toBeVisible();
  });

  test('a charged amount is stored exactly', async ({ page, signIn }) => {
    await signIn(page, user);
    await startDollarEntry(page, '7');
    await submitRateSheet(page, 'Amount charged', '9601');

    await pressSave(page);

    await expect.poll(() => listExpenses(user)).toMatchObject([{ amountInLedgerCurrency: '9601' }]);
  });

  test('an edit of the amount keeps the stored rate', async ({ page, signIn }) => {
    await createExpense(user, { amount: '10.00', currency: 'USD', fxRate: '1200' });
    await signIn(page, user);
    await page.getByRole('button', { name: /^Café, ₩12,000/ }).click();
    await typeAmount(page, '20');

    await pressSave(page);

    await expect
      .poll(() => listExpenses(user))
      .toMatchObject([{ amountInLedgerCurrency: '24000' }]);
  });
});

test('a pending rate is left out of the total and resolves on reconnect', async ({
  page,
  context,
  server,
  signIn,
}) => {
  await createExpense(user);
  await signIn(page, user);
  await expect(page.getByTestId('month-total')).toHaveText('₩4,500');
  await context.setOffline(true);
  await startDollarEntry(page, '10.00');
  await expect(page.getByRole('button', { name: /^Change the rate: Rate pending/ })).toBeVisible();
  await pressSave(page);
  await expect(page.getByText('1 rate pending')).toBeVisible();
  await expect(page.getByTestId('month-total')).toHaveText('₩4,500');

  await server.importRates('USD/KRW,1350');
  await context.setOffline(false);

  await expect(page.getByTestId('month-total')).toHaveText('₩18,000');
  await expect(page.getByText(/rate pending/i)).toHaveCount(0);
});

test('10.50 USD becomes a whole number when the currency changes to KRW', async ({
  page,
  signIn,
}) => {
  await signIn(page, user);
  await startDollarEntry(page, '10.50');

  await selectCurrency(page, 'KRW');

  await expect(page.getByTestId('typed-amount')).toHaveText('₩11');
});

test('the picker lists the ledger’s currency and then the recent ones', async ({
  page,
  signIn,
}) => {
  await signIn(page, user);
  await openEntryWithoutMedia(page);
  await selectCurrency(page, 'THB');
  await selectCurrency(page, 'GBP');
  await selectCurrency(page, 'KRW');

  await page.getByRole('button', { name: /^Currency: / }).click();

  const options = page.getByRole('dialog').getByRole('radio');
  await expect(options.nth(1)).toHaveAccessibleName(/^GBP/);
  await expect(options.nth(2)).toHaveAccessibleName(/^THB/);
});

test('the largest IDR amount saves twice and totals exactly', async ({
  page,
  createUser,
  signIn,
}) => {
  await signIn(page, await createUser({ defaultCurrency: 'IDR' }));

  await addExpense(page, 'Housing', '999999999999');
  await addExpense(page, 'Housing', '999999999999');

  await expect(page.getByTestId('month-total')).toHaveText('Rp 1,999,999,999,998');
});

test.describe('in the German locale', () => {
  test.use({ locale: 'de-DE' });

  test('the keys 8 6 , 4 0 store 86.40 EUR', async ({ page, createUser, signIn }) => {
    const germanUser = await createUser({ defaultCurrency: 'EUR' });
    await signIn(page, germanUser);
    await openEntryWithoutMedia(page);
    await expect(page.getByRole('button', { name: 'Decimal point' })).toHaveText(',');

    await saveEntry(page, 'Groceries', '86.40');

    await expect.poll(() => listExpenses(germanUser)).toMatchObject([{ amount: '86.40' }]);
  });
});
