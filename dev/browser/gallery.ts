import { type ImagePickerAsset, launchImageLibraryAsync } from 'expo-image-picker';
import { parse } from 'exifr';

import type { Gallery, GalleryAsset } from '@/services/gallery';

/** Returns the tags in Android's shape, with signed decimal degrees. */
async function readExif(file: File): Promise<GalleryAsset['exif']> {
  const tags = await parse(file, { reviveValues: false }).catch(() => undefined);
  return tags ? { ...tags, GPSLatitude: tags.latitude, GPSLongitude: tags.longitude } : null;
}

async function convertAsset({
  uri,
  type,
  duration,
  file,
}: ImagePickerAsset): Promise<GalleryAsset> {
  // A browser reports `duration` in seconds.
  if (type === 'video') return { uri, type, durationSec: duration || null, exif: null };
  return { uri, type: 'photo', durationSec: null, exif: file ? await readExif(file) : null };
}

export const gallery: Gallery = {
  async pickAssets(maxCount) {
    const { assets } = await launchImageLibraryAsync({
      mediaTypes: ['images', 'videos'],
      allowsMultipleSelection: maxCount > 1,
    });
    return Promise.all(assets?.map(convertAsset) ?? []);
  },
  getPendingAssets: async () => [],
};
