import { expect, test } from '../support/fixtures';
import { SEED_USERS, switchLedger } from '../support/navigation';
import { takeScreenshot } from '../support/screenshots';
import { createGroup } from '../support/test-user';

test('search', async ({ page, t, signIn }) => {
  await signIn(page, SEED_USERS.owner);
  await switchLedger(page, 'Our home');
  await page.getByRole('button', { name: t('home:search') }).click();
  await expect(page.getByTestId('search-total')).toBeVisible();
  await takeScreenshot(page, 'search-list');

  await page.getByRole('button', { name: `${t('search:filters.period')}: ` }).click();
  await takeScreenshot(page, 'search-period');

  await page.getByRole('radio', { name: t('search:periods.lastMonth') }).click();
  await page.getByRole('button', { name: `${t('search:filters.category')}: ` }).click();
  await takeScreenshot(page, 'search-categories');

  await page.getByRole('checkbox').nth(0).click();
  await page.getByRole('checkbox').nth(1).click();
  await page.getByRole('button', { name: t('common:actions.done') }).click();
  await page.getByRole('button', { name: t('search:showGrid') }).click();
  await takeScreenshot(page, 'search-grid');

  await page.getByRole('searchbox').fill('helicopter');
  await takeScreenshot(page, 'search-no-results');
});

test('search in an empty ledger', async ({ page, t, createUser, signIn }) => {
  await signIn(page, await createUser());
  await page.getByRole('button', { name: t('home:search') }).click();
  await expect(page.getByText(t('search:empty.title'))).toBeVisible();
  await takeScreenshot(page, 'search-empty');
});

test('search before the ledger has downloaded', async ({
  page,
  context,
  t,
  createUser,
  signIn,
}) => {
  const user = await createUser();
  await signIn(page, user);
  await page.route('**/changes*', () => undefined);
  await createGroup(user);
  await switchLedger(page, 'Our home');
  await page.getByRole('button', { name: t('home:search') }).click();
  await takeScreenshot(page, 'search-loading');

  await context.setOffline(true);
  await expect(page.getByText(t('search:incomplete'))).toBeVisible();
  await takeScreenshot(page, 'search-offline');
});
