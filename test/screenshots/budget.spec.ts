import { expect, test } from '../support/fixtures';
import { SEED_USERS, switchLedger } from '../support/navigation';
import { submitAmountSheet } from '../support/recurring';
import { takeScreenshot } from '../support/screenshots';
import { createExpense } from '../support/test-user';

for (const role of ['owner', 'member'] as const) {
  test(`household budget of the ${role}`, async ({ page, signIn, t }) => {
    await signIn(page, SEED_USERS[role]);
    await switchLedger(page, 'Our home');
    await page.getByRole('button', { name: t('budget:monthlyBudget') }).click();
    await expect(page.getByTestId('budget-amount')).toBeVisible();
    await takeScreenshot(page, `budget-${role}`);
  });
}

test('budget from unset to overspent', async ({ page, createUser, signIn, t }) => {
  const user = await createUser();
  await createExpense(user, { amount: '364500' });
  await signIn(page, user);
  await page.goto('/budget');
  await expect(page.getByText(t('budget:empty.title'))).toBeVisible();
  await takeScreenshot(page, 'budget-empty');

  await page.getByRole('button', { name: t('budget:set') }).click();
  await submitAmountSheet(page, '300000');
  await page.getByRole('button', { name: /^(Café|카페)/ }).click();
  await submitAmountSheet(page, '350000');
  await takeScreenshot(page, 'budget-overspent');

  await page.getByRole('button', { name: t('budget:change') }).click();
  await takeScreenshot(page, 'budget-amount-sheet');

  await page.goto('/');
  await expect(page.getByRole('button', { name: t('budget:monthlyBudget') })).toBeVisible();
  await takeScreenshot(page, 'budget-overspent-on-calendar');
});
