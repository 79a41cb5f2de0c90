import sharp from 'sharp';
import { expect, test } from '../support/fixtures';
import { createPhotoExpense } from '../support/photo-expense';

const PICTURE = { name: /^Picture of / };

test.beforeEach(async ({ page, createUser, signIn }) => {
  const user = await createUser();
  await createPhotoExpense(user, { color: '#00FF00' });
  await signIn(page, user);
  await page.getByRole('button', { name: 'Share this month' }).click();
  await expect(page.getByRole('img', PICTURE).locator('img')).toBeVisible();
});

test('the picture has no amounts by default', async ({ page }) => {
  await expect(page.getByRole('img', PICTURE)).not.toContainText(/₩|4\.5k/);
});

test('Show amounts adds the month total and the day totals', async ({ page }) => {
  await page.getByRole('switch', { name: 'Show amounts' }).click();

  await expect(page.getByRole('img', PICTURE)).toContainText(/₩4,500.*4\.5k/);
});

test("sharing yields a PNG that contains the day's photo", async ({ page }) => {
  const download = page.waitForEvent('download');

  await page.getByRole('button', { name: 'Share picture' }).click();

  const image = sharp(await (await download).path());
  const pixels = await image.removeAlpha().raw().toBuffer();
  const hasGreenPixel = pixels.some(
    (red, index) => index % 3 === 0 && red < 10 && Number(pixels[index + 1]) > 200,
  );
  expect(await image.metadata()).toMatchObject({ format: 'png' });
  expect(hasGreenPixel).toBe(true);
});
