import type { MediaSource } from '@/services/captured-media';

import { createFakeServices } from '../../test/fakes/services';
import { createCapturedMedia } from './prepare-media';

const { mediaProcessor } = createFakeServices();

const PHOTO: MediaSource = {
  type: 'photo',
  uri: 'photo',
  previewUri: 'photo',
  durationSec: null,
  capturedAt: '2025-12-31T23:04:21',
  coordinates: null,
  fingerprint: null,
};

test('returns the preview and the date while compression is pending', () => {
  const encodeJpeg = () => new Promise<never>(() => undefined);

  const media = createCapturedMedia(PHOTO, { ...mediaProcessor, encodeJpeg });

  expect(media).toMatchObject({ previewUri: 'photo', date: '2025-12-31' });
});

test('compresses a photo to 1600 px at quality 0.8', async () => {
  const encodeJpeg = jest.fn(mediaProcessor.encodeJpeg);

  const prepared = await createCapturedMedia(PHOTO, { ...mediaProcessor, encodeJpeg }).prepared;

  expect(encodeJpeg).toHaveBeenCalledWith('photo', { maxSidePx: 1600, quality: 0.8 });
  expect(prepared).toMatchObject({ uri: 'photo.1600.jpg', thumbnailUri: 'photo.1600.jpg.320.jpg' });
});

test('compresses a video to 720p and takes its thumbnail from the poster', async () => {
  const video: MediaSource = { ...PHOTO, type: 'video', uri: 'video', previewUri: 'poster' };

  const prepared = await createCapturedMedia(video, mediaProcessor).prepared;

  expect(prepared).toMatchObject({
    uri: 'video.1280.mp4',
    thumbnailUri: 'poster.1280.jpg.320.jpg',
  });
});

test('rejects the prepared media when the disk is full', async () => {
  const encodeJpeg = () => Promise.reject(new Error('ENOSPC'));

  const media = createCapturedMedia(PHOTO, { ...mediaProcessor, encodeJpeg });

  await expect(media.prepared).rejects.toThrow('ENOSPC');
});
