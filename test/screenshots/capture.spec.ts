import { createVideoFile } from '../fakes/video-file';
import { openCapture, openEntryWithoutMedia } from '../support/entry';
import { expect, test } from '../support/fixtures';
import { pickFromGallery } from '../support/gallery';
import { SEED_USERS } from '../support/navigation';
import { setPermission } from '../support/permissions';
import { takeScreenshot } from '../support/screenshots';

test.beforeEach(({ page, signIn }) => signIn(page, SEED_USERS.owner));

test('capture with the camera', async ({ page, t }) => {
  await setPermission(page, 'microphone', 'prompt');
  await setPermission(page, 'geolocation', 'prompt');
  await openCapture(page);
  await expect(page.getByRole('button', { name: t('capture:takePhoto') })).toBeEnabled();
  await takeScreenshot(page, 'capture-photo');

  await pickFromGallery(page, [
    { name: 'a.jpg', mimeType: 'image/jpeg', buffer: Buffer.from('a') },
  ]);
  await expect(page.getByRole('alert')).toBeVisible();
  await takeScreenshot(page, 'capture-unreadable-file');

  await page.getByRole('radio', { name: t('capture:modes.video') }).click();
  await takeScreenshot(page, 'capture-microphone-reason');

  await page.getByRole('button', { name: t('capture:notNow') }).click();
  await takeScreenshot(page, 'capture-video');

  await page.getByRole('button', { name: t('capture:startRecording') }).click();
  await expect(page.getByRole('timer')).toHaveText(/^0:0[3-9]/);
  await takeScreenshot(page, 'capture-recording');

  await expect(page.getByRole('dialog', { name: t('capture:location.title') })).toBeVisible();
  await takeScreenshot(page, 'capture-location-reason');
});

for (const setting of ['prompt', 'denied'] as const) {
  test(`capture with camera permission ${setting}`, async ({ page, t }) => {
    await setPermission(page, 'camera', setting);
    await openCapture(page);
    await expect(page.getByRole('button', { name: t('capture:camera.openGallery') })).toBeVisible();
    await takeScreenshot(page, `capture-permission-${setting}`);
  });
}

test('capture when the camera fails to start', async ({ page, t }) => {
  await page.evaluate(() => {
    navigator.mediaDevices.getUserMedia = () => Promise.reject(new Error('camera is in use'));
  });
  await openCapture(page);
  await expect(page.getByRole('heading', { name: t('capture:camera.failedTitle') })).toBeVisible();
  await takeScreenshot(page, 'capture-camera-failed');
});

test('capture to replace media', async ({ page, t }) => {
  await openEntryWithoutMedia(page);
  await page.getByRole('button', { name: t('entry:media.add') }).click();
  await expect(page.getByRole('button', { name: t('capture:takePhoto') })).toBeEnabled();
  await takeScreenshot(page, 'capture-replace');

  await pickFromGallery(page, [
    { name: 'a.mp4', mimeType: 'video/mp4', buffer: await createVideoFile({ durationSec: 75 }) },
  ]);
  await expect(page.getByRole('alert')).toBeVisible();
  await takeScreenshot(page, 'capture-video-too-long');
});
