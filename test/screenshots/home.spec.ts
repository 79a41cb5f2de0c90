import { getMonthOfDate } from '@daytile/domain/dates';
import type { Page } from '@playwright/test';
import { saveExpenseWithFailedUpload } from '../support/failed-upload';
import { expect, test } from '../support/fixtures';
import { swipeLeft } from '../support/gestures';
import { SEED_USERS, switchLedger } from '../support/navigation';
import { createExpenseAwaitingPhoto } from '../support/photo-expense';
import { takeScreenshot } from '../support/screenshots';
import { createExpense, createGroup, getToday } from '../support/test-user';

async function pressButton(page: Page, name: string | RegExp): Promise<void> {
  await page.getByRole('button', { name, exact: true }).first().click();
}

test('household calendar', async ({ page, signIn, t }) => {
  await signIn(page, SEED_USERS.owner);
  await switchLedger(page, 'Our home');
  await expect(page.getByTestId(/^day-/).locator('img').first()).toBeVisible();
  await takeScreenshot(page, 'home');

  await pressButton(page, t('common:ledger.switch', { name: 'Our home' }));
  await takeScreenshot(page, 'home-ledger-sheet');
  await pressButton(page, t('common:actions.close'));

  await pressButton(page, t('home:previousMonth'));
  await takeScreenshot(page, 'home-previous-month');

  await pressButton(page, t('home:shareMonth'));
  await takeScreenshot(page, 'month-image');
  await page.getByRole('switch').click();
  await takeScreenshot(page, 'month-image-amounts');
});

test('household day', async ({ page, signIn, t }) => {
  await signIn(page, SEED_USERS.owner);
  await switchLedger(page, 'Our home');
  await pressButton(page, t('home:previousMonth'));
  const busyDay = page.getByRole('button', { name: /[3-9]( expenses|건)/ });
  await busyDay
    .filter({ has: page.locator('img') })
    .first()
    .click();
  await takeScreenshot(page, 'day');

  await pressButton(page, t('day:viewCover'));
  await takeScreenshot(page, 'media-viewer');
  await pressButton(page, t('common:actions.close'));

  await page.getByRole('button', { name: / · ₩/ }).nth(1).click();
  await takeScreenshot(page, 'day-menu');
  await pressButton(page, t('common:actions.close'));
  await expect(page.getByRole('dialog')).toBeHidden();

  await swipeLeft(page.getByRole('button', { name: /, ₩/ }).nth(1));
  await takeScreenshot(page, 'day-swipe');
});

test('new account', async ({ page, createUser, signIn, t }) => {
  await signIn(page, await createUser());
  await takeScreenshot(page, 'home-empty');

  await pressButton(page, t('home:shareMonth'));
  await takeScreenshot(page, 'month-image-empty');
  await pressButton(page, t('common:actions.close'));

  await page.getByTestId(`day-${getToday()}`).click();
  await takeScreenshot(page, 'day-empty');

  await page.goto('/unknown');
  await expect(page.getByRole('heading')).toBeVisible();
  await takeScreenshot(page, 'not-found');
});

test('pending and offline states', async ({ page, context, createUser, signIn, t }) => {
  const user = await createUser();
  const month = getMonthOfDate(getToday());
  for (const dayNumber of [1, 2, 3, 4]) {
    await createExpense(user, { date: `${month}-0${dayNumber}`, amount: `${dayNumber ** 3}100` });
  }
  await createExpense(user, {
    categoryName: 'Shopping',
    amount: '10.00',
    currency: 'USD',
    fxRate: '1350',
  });
  await createExpense(user, {
    categoryName: 'Fun',
    amount: '250.00',
    currency: 'THB',
    fxRate: null,
  });
  await createExpenseAwaitingPhoto(user, { note: 'Two flat whites and a cardamom bun to share' });
  await signIn(page, user);
  await expect(page.getByTestId('month-total')).not.toHaveText('₩0');
  await context.setOffline(true);
  await takeScreenshot(page, 'home-offline');

  await page.getByTestId(`day-${getToday()}`).click();
  await takeScreenshot(page, 'day-pending');

  await page.getByRole('button', { name: / · ₩4,500/ }).click();
  await pressButton(page, t('day:viewPhoto'));
  await takeScreenshot(page, 'media-viewer-not-uploaded');
  await pressButton(page, t('common:actions.close'));

  await page.getByRole('button', { name: / · ₩4,500/ }).click();
  await pressButton(page, t('common:actions.delete'));
  await takeScreenshot(page, 'day-undo');
});

test('loading and failed download', async ({ page, context, createUser, signIn }) => {
  const user = await createUser();
  await signIn(page, user);
  // Requests for the content of the group below get no response.
  await page.route(/\/changes|\/expenses\/packed/, () => undefined);
  const group = await createGroup(user);
  await switchLedger(page, group.name);
  await takeScreenshot(page, 'home-loading');

  await context.setOffline(true);
  await takeScreenshot(page, 'home-error');

  await page.getByTestId(`day-${getToday()}`).click();
  await takeScreenshot(page, 'day-error');
});

test('failed upload', async ({ page, createUser, signIn }) => {
  await page.clock.install();
  await signIn(page, await createUser());
  await saveExpenseWithFailedUpload(page);
  await takeScreenshot(page, 'home-upload-failed');

  await page.getByTestId(`day-${getToday()}`).click();
  await takeScreenshot(page, 'day-upload-failed');
});

test('expired access', async ({ page, signIn }) => {
  await signIn(page, SEED_USERS.expired);
  await takeScreenshot(page, 'home-expired');
});
