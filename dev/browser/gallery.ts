import { type ImagePickerAsset, launchImageLibraryAsync } from 'expo-image-picker';
import ExifReader from 'exifreader';

import type { Gallery, GalleryAsset } from '@/services/gallery';

/** Returns the tags in Android's shape, with signed decimal degrees. */
async function readExif(file: File): Promise<GalleryAsset['exif']> {
  try {
    const { exif, gps } = ExifReader.load(await file.arrayBuffer(), { expanded: true });
    return {
      DateTimeOriginal: exif?.DateTimeOriginal?.description,
      GPSLatitude: gps?.Latitude,
      GPSLongitude: gps?.Longitude,
    };
  } catch {
    return null;
  }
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
