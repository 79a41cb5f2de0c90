import type { Page } from '@playwright/test';

import { openCapture, pressSave } from '../support/entry';
import { expect, test } from '../support/fixtures';
import { setPermission } from '../support/permissions';
import { createExpense, listExpenses, type TestUser } from '../support/test-user';

const CAFE = { lat: 37.5665, lng: 126.978, placeLabel: 'Corner Café' };
const POSITION_40_M_FROM_CAFE = { latitude: CAFE.lat + 0.00036, longitude: CAFE.lng };

let user: TestUser;

test.use({ geolocation: POSITION_40_M_FROM_CAFE });

test.beforeEach(async ({ page, createUser, signIn }) => {
  user = await createUser();
  await createExpense(user, CAFE);
  await createExpense(user, { lat: CAFE.lat + 0.002, lng: CAFE.lng, amount: '3000' });
  await signIn(page, user);
  await setPermission(page, 'geolocation', 'granted');
  await expect(page.getByTestId('month-total')).toHaveText('₩7,500');
});

async function takePhoto(page: Page): Promise<void> {
  await openCapture(page);
  await page.getByRole('button', { name: 'Take photo' }).click();
}

test('a repeat coffee takes four taps: +, shutter, amount chip, Save', async ({ page }) => {
  await takePhoto(page);
  await page.getByRole('button', { name: 'Use ₩4,500' }).click();
  await pressSave(page);

  await expect(page.getByTestId('month-total')).toHaveText('₩12,000');
  await expect
    .poll(async () => (await listExpenses(user)).find(({ media }) => media))
    .toMatchObject({ amount: '4500', placeLabel: CAFE.placeLabel });
});

test('a suggestion preselects the category and leaves the amount empty', async ({ page }) => {
  await takePhoto(page);

  await expect(page.getByRole('radio', { name: 'Café' })).toBeChecked();
  await expect(page.getByTestId('typed-amount')).toHaveText('₩0');
});

test('only the amounts of nearby expenses are offered', async ({ page }) => {
  await takePhoto(page);

  await expect(page.getByRole('button', { name: /^Use / })).toHaveText(['₩4,500']);
});
