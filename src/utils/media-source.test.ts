import type { GalleryAsset } from '@/services/gallery';

import { createFakeServices } from '../../test/fakes/services';
import { readGalleryAssets } from './media-source';

const services = createFakeServices();

function createPhoto(uri: string): GalleryAsset {
  return { uri, type: 'photo', durationSec: null, exif: null };
}

function createVideo(durationSec: number): GalleryAsset {
  return { uri: 'file:///clip.mov', type: 'video', durationSec, exif: null };
}

test('gives equal fingerprints only to equal files', async () => {
  const assets = ['file:///a.jpg', 'file:///a.jpg', 'file:///b.jpg'].map(createPhoto);

  const [first, repeated, other] = (await readGalleryAssets(assets, services)).sources;

  expect(repeated?.fingerprint).toBe(first?.fingerprint);
  expect(other?.fingerprint).not.toBe(first?.fingerprint);
});

test('accepts a video that a gallery shows as 1:00', async () => {
  const { sources } = await readGalleryAssets([createVideo(60.4)], services);

  expect(sources).toMatchObject([{ durationSec: 60.4, previewUri: 'file:///clip.mov.poster.jpg' }]);
});

test('rejects a video of 61 seconds', async () => {
  const selection = await readGalleryAssets([createVideo(61)], services);

  expect(selection).toEqual({ sources: [], rejectionReasons: ['videoTooLong'] });
});

test('keeps the other photos when one cannot be decoded', async () => {
  const canDecodeImage = async (uri: string) => uri !== 'file:///broken.jpg';
  const assets = ['file:///broken.jpg', 'file:///a.jpg'].map(createPhoto);

  const selection = await readGalleryAssets(assets, {
    ...services,
    mediaProcessor: { ...services.mediaProcessor, canDecodeImage },
  });

  expect(selection).toMatchObject({
    sources: [{ uri: 'file:///a.jpg' }],
    rejectionReasons: ['unreadable'],
  });
});

test('rejects a video without a decodable frame', async () => {
  const extractPoster = () => Promise.reject(new Error('no frame'));

  const { rejectionReasons } = await readGalleryAssets([createVideo(5)], {
    ...services,
    mediaProcessor: { ...services.mediaProcessor, extractPoster },
  });

  expect(rejectionReasons).toEqual(['unreadable']);
});

test('rejects the assets after the thirtieth', async () => {
  const assets = Array.from({ length: 32 }, (_, index) => createPhoto(`file:///${index}.jpg`));

  const { sources, rejectionReasons } = await readGalleryAssets(assets, services);

  expect(sources).toHaveLength(30);
  expect(rejectionReasons).toEqual(['overLimit', 'overLimit']);
});
