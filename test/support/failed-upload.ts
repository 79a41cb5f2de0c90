import { expect, type Page } from '@playwright/test';
import { UPLOAD_RETRY_DELAYS_MS } from '@/sync/uploader';

const RETRIES_TIMEOUT_MS = 70_000;

/** Answers uploads with 500 while `saveExpense` runs and through every automatic retry. */
export async function exhaustUploadRetries(
  page: Page,
  saveExpense: () => Promise<void>,
): Promise<void> {
  let attemptCount = 0;
  await page.route('**/media', (route) => {
    attemptCount += 1;
    return route.fulfill({ status: 500, headers: { 'Access-Control-Allow-Origin': '*' } });
  });
  await saveExpense();
  await expect
    .poll(() => attemptCount, { timeout: RETRIES_TIMEOUT_MS })
    .toBeGreaterThan(UPLOAD_RETRY_DELAYS_MS.length);
  await page.unroute('**/media');
}
