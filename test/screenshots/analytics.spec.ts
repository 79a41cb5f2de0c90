import { expect, test } from '../support/fixtures';
import { SEED_USERS, switchLedger } from '../support/navigation';
import { takeScreenshot } from '../support/screenshots';
import { createExpense, createGroup } from '../support/test-user';

test('analytics of a household', async ({ page, signIn, t }) => {
  const bars = page.getByRole('group').getByRole('button');
  await signIn(page, SEED_USERS.owner);
  await switchLedger(page, 'Our home');
  await page.getByRole('tab', { name: t('common:tabs.analytics') }).click();
  await expect(page.getByTestId('period-total')).toBeVisible();
  await takeScreenshot(page, 'analytics-month');

  await page.getByRole('button', { name: t('analytics:previous.month') }).click();
  await bars.nth(11).click();
  await takeScreenshot(page, 'analytics-selected-bar');

  await bars.nth(11).click();
  await page.getByRole('button', { name: /^(Show all|카테고리 \d+개)/ }).click();
  await page
    .getByRole('img', { name: /%$/ })
    .evaluate((donut) => donut.scrollIntoView({ block: 'center' }));
  await takeScreenshot(page, 'analytics-categories');

  const cafeBudgetRow = page.getByRole('button', { name: /^(Café|카페), ₩/ }).last();
  await page.mouse.wheel(0, 2000);
  await takeScreenshot(page, 'analytics-budget');

  await cafeBudgetRow.click();
  await takeScreenshot(page, 'analytics-expenses');

  await page.getByRole('button', { name: t('common:actions.back') }).click();
  await page.getByRole('radio', { name: t('analytics:units.week') }).click();
  await takeScreenshot(page, 'analytics-week');

  await page.getByRole('radio', { name: t('analytics:units.year') }).click();
  await page.getByRole('button', { name: t('analytics:payer.filter') }).click();
  await takeScreenshot(page, 'analytics-payer-sheet');

  await page.getByRole('radio', { name: 'Joon' }).click();
  await takeScreenshot(page, 'analytics-year-by-payer');
});

test('analytics without spending', async ({ page, createUser, signIn, t }) => {
  await signIn(page, await createUser());
  await page.getByRole('tab', { name: t('common:tabs.analytics') }).click();
  await expect(page.getByText(t('analytics:empty.title'))).toBeVisible();
  await takeScreenshot(page, 'analytics-empty');
});

test('analytics with the largest amounts and a pending rate', async ({
  page,
  createUser,
  signIn,
  t,
}) => {
  const user = await createUser({ defaultCurrency: 'IDR' });
  const largest = { amount: '999999999999', currency: 'IDR' } as const;
  await createExpense(user, { ...largest, categoryName: 'Groceries' });
  await createExpense(user, { ...largest, categoryName: 'Housing', isFixed: true });
  await createExpense(user, { amount: '10.00', currency: 'CHF' });
  await signIn(page, user);
  await page.getByRole('tab', { name: t('common:tabs.analytics') }).click();
  await takeScreenshot(page, 'analytics-large-amounts');
});

test('analytics while history downloads and when offline before it has', async ({
  page,
  context,
  createUser,
  signIn,
  t,
}) => {
  const user = await createUser();
  await signIn(page, user);
  await page.route('**/changes*', () => undefined);
  await createGroup(user);
  await page.getByRole('tab', { name: t('common:tabs.analytics') }).click();
  await switchLedger(page, 'Our home');
  await page.getByRole('radio', { name: t('analytics:units.year') }).click();
  await takeScreenshot(page, 'analytics-loading');

  await context.setOffline(true);
  await expect(page.getByText(t('analytics:loadError'))).toBeVisible();
  await takeScreenshot(page, 'analytics-offline');
});
