import { expect, type Page } from '@playwright/test';
import { UPLOAD_RETRY_DELAYS_MS } from '@/sync/uploader';
import { openCapture, pressSave, typeAmount } from './entry';
import { createPhotoFile, pickFromGallery } from './gallery';

const CLOCK_STEP_MS = 10_000;

/** Saves a photo expense and answers its upload and every automatic retry with 500. Needs `page.clock`. */
export async function saveExpenseWithFailedUpload(page: Page): Promise<void> {
  let attemptCount = 0;
  await page.route('**/media', (route) => {
    attemptCount += 1;
    return route.fulfill({ status: 500, headers: { 'Access-Control-Allow-Origin': '*' } });
  });
  await openCapture(page);
  await pickFromGallery(page, [await createPhotoFile()]);
  await page.getByRole('radio', { name: /^(Café|카페)$/ }).click();
  await typeAmount(page, '4500');
  await pressSave(page);
  await expect.poll(() => attemptCount).toBeGreaterThan(0);

  await expect(async () => {
    await page.clock.fastForward(CLOCK_STEP_MS);
    expect(attemptCount).toBeGreaterThan(UPLOAD_RETRY_DELAYS_MS.length);
  }).toPass();
  await page.unrouteAll({ behavior: 'wait' });
}
