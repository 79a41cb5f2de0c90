import { addMonthsToDate } from '@daytile/domain/dates';
import type { Page } from '@playwright/test';

import { openCapture, saveEntry } from '../support/entry';
import { expect, test } from '../support/fixtures';
import { createPhotoFile, pickFromGallery } from '../support/gallery';
import { switchLedger } from '../support/navigation';
import { createExpense, createGroup, getToday } from '../support/test-user';

const CITY_HALL = { lat: 37.5665, lng: 126.978 };
const BUSAN = { lat: 35.1796, lng: 129.0756 };
const CITY_HALL_MARKER = 'marker:37.5665,126.9780';
const BUSAN_MARKER = 'marker:35.1796,129.0756';

async function openMap(page: Page): Promise<void> {
  await page.getByRole('tab', { name: 'Map' }).click();
}

test('acceptance check 3: a gallery photo with GPS gets a pin at that spot', async ({
  page,
  createUser,
  signIn,
}) => {
  const photo = await createPhotoFile({
    dateTimeOriginal: '2025:12:31 23:04:21',
    coordinates: { lat: 37.7749, lng: -122.4194 },
  });
  await signIn(page, await createUser());
  await openCapture(page);
  await pickFromGallery(page, [photo]);
  await saveEntry(page, 'Café', '4500');

  await openMap(page);

  const pin = page.getByTestId('marker:37.7749,-122.4194');
  await expect(pin).toBeInViewport();
  await expect(pin).toHaveAccessibleName('Café, ₩4,500, 31 December 2025');
  await expect(pin.locator('img')).toBeVisible();
});

test('says "No locations yet" when no expense has coordinates', async ({
  page,
  createUser,
  signIn,
}) => {
  const user = await createUser();
  await createExpense(user);
  await signIn(page, user);

  await openMap(page);

  await expect(page.getByText('No locations yet')).toBeVisible();
});

test('opens the entry from the card of a pin while offline', async ({
  page,
  context,
  createUser,
  signIn,
}) => {
  const user = await createUser();
  const expense = await createExpense(user, { ...CITY_HALL, note: 'Flat white' });
  await signIn(page, user);
  await openMap(page);
  await expect(page.getByTestId(CITY_HALL_MARKER)).toBeVisible();
  await context.setOffline(true);

  await page.getByTestId(CITY_HALL_MARKER).click();
  await page
    .getByTestId('pin-card')
    .getByRole('button', { name: /Flat white/ })
    .click();

  await expect(page).toHaveURL(`/expenses/${expense.id}`);
});

test('reaches every expense at one location', async ({ page, createUser, signIn }) => {
  const user = await createUser();
  const earliestExpense = await createExpense(user, { ...CITY_HALL, note: 'First visit' });
  await Promise.all(Array.from({ length: 7 }, () => createExpense(user, CITY_HALL)));
  await signIn(page, user);
  await openMap(page);

  await page.getByRole('button', { name: '8 expenses in this area' }).click();
  await expect(page.getByRole('heading', { name: '8 expenses here' })).toBeVisible();
  await page
    .getByTestId('pin-card')
    .getByRole('button', { name: /First visit/ })
    .click();

  await expect(page).toHaveURL(`/expenses/${earliestExpense.id}`);
});

test('zooms into a cluster until it splits', async ({ page, createUser, signIn }) => {
  const user = await createUser();
  for (const coordinates of [CITY_HALL, { ...CITY_HALL, lng: 126.985 }, BUSAN]) {
    await createExpense(user, coordinates);
  }
  await signIn(page, user);
  await openMap(page);
  await expect(page.getByTestId(BUSAN_MARKER)).toBeInViewport();

  await page.getByRole('button', { name: '2 expenses in this area' }).click();

  await expect(page.getByTestId(CITY_HALL_MARKER)).toBeInViewport();
  await expect(page.getByTestId('marker:37.5665,126.9850')).toBeInViewport();
});

test('filters by period and fits the camera to its pins', async ({ page, createUser, signIn }) => {
  const user = await createUser();
  await createExpense(user, CITY_HALL);
  await createExpense(user, { ...BUSAN, date: addMonthsToDate(getToday(), -1) });
  await signIn(page, user);
  await openMap(page);
  await expect(page.getByTestId(CITY_HALL_MARKER)).toBeInViewport();

  await page.getByRole('button', { name: /^Period: / }).click();
  await page.getByRole('dialog').getByRole('button', { name: 'Previous month' }).click();
  await page.getByRole('button', { name: 'Done' }).click();

  await expect(page.getByTestId(BUSAN_MARKER)).toBeInViewport();
  await expect(page.getByTestId(/^marker:/)).toHaveCount(1);
});

test('filters by ledger', async ({ page, createUser, signIn }) => {
  const user = await createUser();
  const group = await createGroup(user);
  await createExpense(user, CITY_HALL);
  await createExpense(user, { ...BUSAN, ledgerId: group.id });
  await signIn(page, user);
  await openMap(page);

  await switchLedger(page, 'Our home');

  await expect(page.getByTestId(BUSAN_MARKER)).toBeInViewport();
  await expect(page.getByTestId(/^marker:/)).toHaveCount(1);
});

test('lists the located expenses when the device has no map', async ({
  page,
  createUser,
  signIn,
}) => {
  const user = await createUser();
  await createExpense(user, { ...CITY_HALL, placeLabel: 'City Hall' });
  await createExpense(user, { categoryName: 'Bills' });
  await page.addInitScript(() => Object.assign(globalThis, { DAYTILE_IS_MAP_AVAILABLE: false }));
  await signIn(page, user);

  await openMap(page);

  await expect(page.getByText('The map isn’t available on this phone')).toBeVisible();
  await expect(page.getByRole('button', { name: /₩4,500, / })).toHaveText([/City Hall/]);
});
