import { addVideoExpense } from '../support/entry';
import { expect, test } from '../support/fixtures';
import { takeScreenshot } from '../support/screenshots';
import { getToday } from '../support/test-user';

test('a video expense', async ({ page, t, createUser, signIn }) => {
  await signIn(page, await createUser());
  await addVideoExpense(page, /^(Café|카페)$/);
  await page.getByTestId(`day-${getToday()}`).click();
  await takeScreenshot(page, 'day-video');

  await page.getByRole('button', { name: t('day:viewCover') }).click();
  await expect(page.locator('video')).toBeVisible();
  await takeScreenshot(page, 'media-viewer-video');
});
