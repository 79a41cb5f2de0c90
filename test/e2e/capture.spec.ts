import type { Page } from '@playwright/test';

import type { Expense } from '@/api/types';

import { createVideoFile } from '../fakes/video-file';
import { openCapture, saveEntry } from '../support/entry';
import { expect, test } from '../support/fixtures';
import { createPhotoFile, pickFromGallery } from '../support/gallery';
import { setPermission } from '../support/permissions';
import { getToday, listExpenses, type TestUser } from '../support/test-user';

const DEVICE_POSITION = { latitude: 37.5665, longitude: 126.978 };
const UNREADABLE_FILE = {
  name: 'broken.jpg',
  mimeType: 'image/jpeg',
  buffer: Buffer.from('broken'),
};

let user: TestUser;

test.use({ geolocation: DEVICE_POSITION });

test.beforeEach(async ({ page, createUser, signIn }) => {
  user = await createUser();
  await signIn(page, user);
});

async function pressButton(page: Page, name: string): Promise<void> {
  await page.getByRole('button', { name, exact: true }).click();
}

/** Completes Entry and returns the server's row once its media has uploaded. */
async function saveExpense(page: Page): Promise<Expense | undefined> {
  await saveEntry(page, 'Café', '4500');
  await expect
    .poll(() => listExpenses(user))
    .toMatchObject([{ media: { uploadState: 'uploaded' } }]);
  return (await listExpenses(user))[0];
}

test('a gallery photo gives the expense its EXIF date and coordinates', async ({ page }) => {
  const coordinates = { lat: 37.7749, lng: -122.4194 };
  const photo = await createPhotoFile({ dateTimeOriginal: '2025:12:31 23:04:21', coordinates });
  await openCapture(page);

  await pickFromGallery(page, [photo]);

  expect(await saveExpense(page)).toMatchObject({ date: '2025-12-31', ...coordinates });
});

test('a gallery photo without metadata is dated today and does not take the device location', async ({
  page,
}) => {
  await setPermission(page, 'geolocation', 'granted');
  await openCapture(page);

  await pickFromGallery(page, [await createPhotoFile()]);

  expect(await saveExpense(page)).toMatchObject({ date: getToday(), lat: null, lng: null });
});

test('a 4032×3024 photo with orientation 6 is stored upright at 1200×1600', async ({ page }) => {
  const photo = await createPhotoFile({ width: 4032, height: 3024, orientation: 6 });
  await openCapture(page);

  await pickFromGallery(page, [photo]);

  expect((await saveExpense(page))?.media).toMatchObject({ width: 1200, height: 1600 });
});

test('the first camera photo gives the reason for location and takes the device location', async ({
  page,
}) => {
  await setPermission(page, 'geolocation', 'prompt');
  await openCapture(page);

  await pressButton(page, 'Take photo');
  await expect(page.getByRole('dialog', { name: 'Put it on your map?' })).toBeVisible();
  await setPermission(page, 'geolocation', 'granted');
  await pressButton(page, 'Allow location');

  expect(await saveExpense(page)).toMatchObject({
    lat: DEVICE_POSITION.latitude,
    lng: DEVICE_POSITION.longitude,
  });
});

test('a declined location prompt does not return', async ({ page }) => {
  await setPermission(page, 'geolocation', 'prompt');
  await openCapture(page);
  await pressButton(page, 'Take photo');
  await pressButton(page, 'Not now');
  await saveExpense(page);

  await openCapture(page);
  await pressButton(page, 'Take photo');

  await expect(page.getByRole('button', { name: 'Photo options' })).toBeVisible();
});

test('a recording stops automatically at 15 seconds and is saved as a video', async ({ page }) => {
  await openCapture(page);
  await page.getByRole('radio', { name: 'Video' }).click();

  await pressButton(page, 'Start recording');
  await expect(page.getByRole('timer')).toHaveText(/^0:1\d \/ 0:15$/);

  expect((await saveExpense(page))?.media).toMatchObject({
    type: 'video',
    width: 1280,
    height: 720,
  });
});

test('a video is recorded without sound when the microphone prompt is declined', async ({
  page,
}) => {
  await setPermission(page, 'microphone', 'prompt');
  await openCapture(page);
  await page.getByRole('radio', { name: 'Video' }).click();

  await pressButton(page, 'Not now');
  await expect(page.getByText('Up to 15 seconds, no sound')).toBeVisible();
  await pressButton(page, 'Start recording');
  await expect(page.getByRole('timer')).not.toHaveText('0:00 / 0:15');
  await pressButton(page, 'Stop recording');

  expect((await saveExpense(page))?.media?.type).toBe('video');
});

test('a gallery video over 60 seconds is refused with the limit', async ({ page }) => {
  const buffer = await createVideoFile({ durationSec: 75 });
  await openCapture(page);

  await pickFromGallery(page, [{ name: 'long.mp4', mimeType: 'video/mp4', buffer }]);

  await expect(page.getByRole('alert')).toHaveText(/up to 60 seconds/);
});

test('an unreadable file is refused on Capture', async ({ page }) => {
  await openCapture(page);

  await pickFromGallery(page, [UNREADABLE_FILE]);

  await expect(page.getByRole('alert')).toHaveText(/couldn’t be opened/);
});

test('a selection with an unreadable file starts a batch of the others', async ({ page }) => {
  const photos = await Promise.all(['red', 'blue'].map((color) => createPhotoFile({ color })));
  await openCapture(page);

  await pickFromGallery(page, [UNREADABLE_FILE, ...photos]);

  await expect(page.getByText('1 file couldn’t be opened and was left out.')).toBeVisible();
  await expect(page.getByText('1 of 2')).toBeVisible();
});

test('denied camera permission offers the gallery and Settings', async ({ page }) => {
  await setPermission(page, 'camera', 'denied');

  await openCapture(page);

  await expect(page.getByRole('button', { name: 'Open Settings' })).toBeVisible();
  await expect(page.getByRole('button', { name: 'Open gallery' })).toBeVisible();
  await expect(page.getByRole('button', { name: 'Take photo' })).toBeDisabled();
});
