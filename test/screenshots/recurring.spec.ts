import { addMonthsToDate } from '@daytile/domain/dates';

import { pickDate, pressSave } from '../support/entry';
import { expect, test } from '../support/fixtures';
import { SEED_USERS, switchLedger } from '../support/navigation';
import { fillRuleForm } from '../support/recurring';
import { takeScreenshot } from '../support/screenshots';
import { getToday } from '../support/test-user';

test('rules of a household', async ({ page, signIn }) => {
  await signIn(page, SEED_USERS.member);
  await switchLedger(page, 'Our home');
  await page.goto('/recurring');
  await expect(page.getByTestId('monthly-rule-total')).toBeVisible();
  await takeScreenshot(page, 'recurring');

  await page.getByRole('button', { name: /^Rent/ }).click();
  await takeScreenshot(page, 'recurring-read-only');
});

test('a rule from creation to deletion', async ({ page, createUser, signIn, t }) => {
  await signIn(page, await createUser());
  await page.goto('/recurring');
  await expect(page.getByText(t('recurring:empty.title'))).toBeVisible();
  await takeScreenshot(page, 'recurring-empty');

  await page.getByRole('button', { name: t('recurring:add') }).click();
  await takeScreenshot(page, 'recurring-new');

  await pressSave(page);
  await takeScreenshot(page, 'recurring-errors');

  await fillRuleForm(page, 'Rent', /^(Housing|주거)$/, '850000');
  await pickDate(page, t('recurring:form.startDate'), addMonthsToDate(getToday(), -3));
  await takeScreenshot(page, 'recurring-missed-occurrences');

  await pressSave(page);
  await page.getByRole('button', { name: /^Rent/ }).click();
  await page.getByRole('button', { name: t('recurring:pause') }).click();
  await page.mouse.wheel(0, 2000);
  await takeScreenshot(page, 'recurring-paused');

  await page.getByRole('button', { name: t('common:actions.delete'), exact: true }).click();
  await takeScreenshot(page, 'recurring-delete');
});

test('rules after access has expired', async ({ page, signIn, t }) => {
  await signIn(page, SEED_USERS.expired);
  await page.goto('/recurring');
  await expect(page.getByText(t('recurring:expired'))).toBeVisible();
  await takeScreenshot(page, 'recurring-expired');
});

test('a link to a deleted rule', async ({ page, signIn, t }) => {
  await signIn(page, SEED_USERS.owner);
  await page.goto('/recurring/deleted');
  await expect(page.getByText(t('recurring:notFound.title'))).toBeVisible();
  await takeScreenshot(page, 'recurring-not-found');
});
