import type { Page } from '@playwright/test';

import { addExpense } from '../support/entry';
import { expect, test } from '../support/fixtures';
import { switchLedger } from '../support/navigation';
import { submitAmountSheet } from '../support/recurring';
import { createExpense, createGroup, readBody, type TestUser } from '../support/test-user';

const JANUARY_22 = '2026-01-22T12:00:00+09:00';

async function openBudget(page: Page): Promise<void> {
  await page.getByRole('tab', { name: 'Profile' }).click();
  await page.getByRole('button', { name: /^Budget/ }).click();
}

async function returnToTab(page: Page, tabName: string): Promise<void> {
  await page.getByRole('button', { name: 'Back' }).click();
  await page.getByRole('tab', { name: tabName }).click();
}

async function createDecemberBudget(
  user: TestUser,
  amount: string,
  id = user.personalLedger.id,
): Promise<void> {
  const params = { path: { id, month: '2025-12' } };
  await readBody(
    user.api.PUT('/ledgers/{id}/budgets/{month}', {
      params,
      body: { amount, categoryAmounts: [] },
    }),
  );
}

test.beforeEach(async ({ page, server }) => {
  await server.setNow(JANUARY_22);
  await page.clock.setSystemTime(JANUARY_22);
});

test('shows what is left and the daily allowance on the calendar', async ({
  page,
  createUser,
  signIn,
}) => {
  const user = await createUser();
  await createExpense(user, { amount: '1419400', date: '2026-01-05' });
  await signIn(page, user);
  await openBudget(page);

  await page.getByRole('button', { name: 'Set a monthly budget' }).click();
  await submitAmountSheet(page, '2000000');
  await returnToTab(page, 'Calendar');

  await expect(
    page.getByRole('button', { name: '₩580,600 left of ₩2,000,000, ₩58,060 a day' }),
  ).toBeVisible();
});

test('shows overspending on the calendar', async ({ page, createUser, signIn }) => {
  const user = await createUser();
  await createDecemberBudget(user, '10000');
  await signIn(page, user);

  await addExpense(page, 'Food', '12500');

  await expect(page.getByRole('button', { name: 'Budget ₩10,000, ₩2,500 over' })).toBeVisible();
});

test('shows the bar of a category in Analytics', async ({ page, createUser, signIn }) => {
  const user = await createUser();
  await createExpense(user, { amount: '64500', date: '2026-01-05' });
  await signIn(page, user);
  await openBudget(page);

  await page.getByRole('button', { name: /^Café.*Not set$/ }).click();
  await submitAmountSheet(page, '60000');
  await returnToTab(page, 'Analytics');

  await expect(
    page.getByRole('button', { name: 'Café, ₩64,500 of ₩60,000, ₩4,500 over' }),
  ).toBeVisible();
});

test('keeps the budget of an earlier month when it is removed', async ({
  page,
  createUser,
  signIn,
}) => {
  const user = await createUser();
  await createDecemberBudget(user, '300000');
  await signIn(page, user);
  await page.getByRole('button', { name: /^Monthly budget/ }).click();

  await page.getByRole('button', { name: 'Change monthly budget' }).click();
  await page.getByRole('button', { name: 'Remove budget' }).click();
  await expect(page.getByText('No monthly budget yet')).toBeVisible();
  await page.getByRole('button', { name: 'Back' }).click();
  await page.getByRole('button', { name: 'Previous month' }).click();

  await expect(page.getByRole('button', { name: '₩300,000 left of ₩300,000' })).toBeVisible();
});

test('lets a member see the budget but not change it', async ({ page, createUser, signIn }) => {
  const [owner, member] = await Promise.all([createUser(), createUser({ displayName: 'Joon' })]);
  await createDecemberBudget(owner, '300000', (await createGroup(owner, [member])).id);
  await signIn(page, member);
  await switchLedger(page, 'Our home');

  await openBudget(page);

  await expect(page.getByTestId('budget-amount')).toHaveText('₩300,000');
  await expect(page.getByRole('button', { name: /Change monthly budget|Not set/ })).toHaveCount(0);
});

test('sends a budget that was set offline after reconnecting', async ({
  page,
  context,
  createUser,
  signIn,
  openDevice,
}) => {
  const user = await createUser();
  await signIn(page, user);
  await openBudget(page);
  await page.getByRole('button', { name: 'Set a monthly budget' }).click();
  await context.setOffline(true);

  await submitAmountSheet(page, '500000');
  await expect(page.getByTestId('budget-amount')).toHaveText('₩500,000');
  await context.setOffline(false);

  const otherPage = await openDevice();
  await signIn(otherPage, user);
  await expect(otherPage.getByRole('button', { name: '₩500,000 left of ₩500,000' })).toBeVisible();
});
