import type { Page } from '@playwright/test';

import { openCapture, saveEntry } from '../support/entry';
import { expect, test } from '../support/fixtures';
import { createPhotoFile, pickFromGallery, type GalleryFile } from '../support/gallery';
import { listExpenses, type TestUser } from '../support/test-user';

const BUSAN = { lat: 35.1796, lng: 129.0756 };

let user: TestUser;
let photos: GalleryFile[];

test.beforeEach(async ({ page, createUser, signIn }) => {
  user = await createUser();
  photos = await Promise.all([
    createPhotoFile({ dateTimeOriginal: '2026:03:03 09:00:00', color: '#3366CC' }),
    createPhotoFile({
      dateTimeOriginal: '2026:03:01 09:00:00',
      color: '#CC6633',
      coordinates: BUSAN,
    }),
    createPhotoFile({ dateTimeOriginal: '2026:03:02 09:00:00', color: '#33CC66' }),
  ]);
  await signIn(page, user);
  await openCapture(page);
  await pickFromGallery(page, photos);
  await expect(page.getByText('1 of 3')).toBeVisible();
});

async function saveFirstItem(page: Page): Promise<void> {
  await saveEntry(page, 'Café', '1');
  await expect(page.getByText('2 of 3')).toBeVisible();
}

async function discardBatch(page: Page): Promise<void> {
  await page.getByRole('button', { name: 'Close' }).click();
  await page.getByRole('button', { name: 'Discard' }).click();
  await expect(page.getByTestId('month-total')).toBeVisible();
}

test('a batch follows the capture order, and Skip drops an item', async ({ page }) => {
  await saveFirstItem(page);
  await page.getByRole('button', { name: 'Skip' }).click();
  await expect(page.getByText('3 of 3')).toBeVisible();

  await saveEntry(page, 'Food', '3');

  await expect(page.getByText('March 2026')).toBeVisible();
  await expect
    .poll(async () =>
      (await listExpenses(user)).sort((left, right) => left.date.localeCompare(right.date)),
    )
    .toMatchObject([
      { amount: '1', date: '2026-03-01', ...BUSAN },
      { amount: '3', date: '2026-03-03', lat: null },
    ]);
});

test('an interrupted batch resumes with its photos after a restart', async ({ page }) => {
  await saveFirstItem(page);

  await page.goto('/');

  await expect(page.getByText('2 of 3')).toBeVisible();
  await saveEntry(page, 'Food', '2');
  await expect
    .poll(async () => (await listExpenses(user)).find(({ amount }) => amount === '2'))
    .toMatchObject({ date: '2026-03-02', media: { uploadState: 'uploaded' } });
});

test('a discarded batch does not resume', async ({ page }) => {
  await discardBatch(page);

  await page.goto('/entry-batch');

  await expect(page.getByTestId('month-total')).toBeVisible();
});

test('a photo that is already recorded is flagged', async ({ page }) => {
  await saveFirstItem(page);
  await discardBatch(page);
  await openCapture(page);

  await pickFromGallery(page, photos);

  await expect(page.getByText('Already saved: ₩1, 1 Mar')).toBeVisible();
});
