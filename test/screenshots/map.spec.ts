import type { Page } from '@playwright/test';

import { expect, test } from '../support/fixtures';
import { SEED_USERS, switchLedger } from '../support/navigation';
import { takeScreenshot } from '../support/screenshots';
import { createExpense } from '../support/test-user';

const CITY_HALL = { lat: 37.5665, lng: 126.978 };

/** A cluster zooms in, so it can take several presses to reach a card. */
async function openAnyPin(page: Page): Promise<void> {
  await expect(async () => {
    await page
      .getByTestId(/^marker:/)
      .first()
      .dispatchEvent('click');
    await expect(page.getByTestId('pin-card')).toBeVisible({ timeout: 1000 });
  }).toPass();
}

test('map of a household', async ({ page, signIn, t }) => {
  await signIn(page, SEED_USERS.owner);
  await switchLedger(page, 'Our home');
  await page.getByRole('tab', { name: t('common:tabs.map') }).click();
  await expect(page.getByTestId(/^marker:/).first()).toBeVisible();
  await takeScreenshot(page, 'map');

  await openAnyPin(page);
  await takeScreenshot(page, 'map-card');

  await page.getByRole('button', { name: t('map:period.button', { period: '' }) }).click();
  await takeScreenshot(page, 'map-period-sheet');

  await page.getByRole('radio', { name: t('map:period.all'), exact: true }).click();
  await page.getByRole('button', { name: t('common:actions.done') }).click();
  await takeScreenshot(page, 'map-all-time');
});

test('map without locations, then with several at one location', async ({
  page,
  createUser,
  signIn,
  t,
}) => {
  const user = await createUser();
  await signIn(page, user);
  await page.getByRole('tab', { name: t('common:tabs.map') }).click();
  await expect(page.getByText(t('map:empty.title'))).toBeVisible();
  await takeScreenshot(page, 'map-empty');

  for (const note of ['Flat white', 'Croissant', 'Cold brew', 'Espresso']) {
    await createExpense(user, { ...CITY_HALL, note });
  }
  await page.getByRole('button', { name: t('map:cluster', { count: 4 }) }).click();
  await takeScreenshot(page, 'map-one-location');
});

test('list on a device without a map', async ({ page, signIn, t }) => {
  await page.addInitScript(() => Object.assign(globalThis, { DAYTILE_IS_MAP_AVAILABLE: false }));
  await signIn(page, SEED_USERS.owner);
  await switchLedger(page, 'Our home');
  await page.getByRole('tab', { name: t('common:tabs.map') }).click();
  await expect(page.getByText(t('map:unavailable'))).toBeVisible();
  await takeScreenshot(page, 'map-list');
});
