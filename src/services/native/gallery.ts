import { millisecondsInSecond } from 'date-fns/constants';
import {
  getPendingResultAsync,
  type ImagePickerAsset,
  launchImageLibraryAsync,
  UIImagePickerPreferredAssetRepresentationMode,
} from 'expo-image-picker';
import { Platform } from 'react-native';

import type { Gallery, GalleryAsset } from '../gallery';
import { mediaLocationPermission } from './media-location-permission';

const NO_SELECTION_LIMIT = 0;

function convertAsset({ uri, type, duration, exif }: ImagePickerAsset): GalleryAsset {
  return {
    uri,
    type: type === 'video' ? 'video' : 'photo',
    durationSec: duration ? duration / millisecondsInSecond : null,
    exif: exif ?? null,
  };
}

export const gallery: Gallery = {
  async pickAssets(maxCount) {
    if (Platform.OS === 'android') await mediaLocationPermission.request();
    const { assets } = await launchImageLibraryAsync({
      mediaTypes: ['images', 'videos'],
      allowsMultipleSelection: maxCount > 1,
      // Android's picker shows no limit, and the library would drop the excess without a message.
      selectionLimit: Platform.OS === 'android' ? NO_SELECTION_LIMIT : maxCount,
      exif: true,
      // Android's default picker strips GPS tags.
      legacy: true,
      // iOS otherwise transcodes, which is slow and changes the fingerprint.
      preferredAssetRepresentationMode: UIImagePickerPreferredAssetRepresentationMode.Current,
      shouldDownloadFromNetwork: true,
    });
    return assets?.map(convertAsset) ?? [];
  },
  async getPendingAssets() {
    const result = await getPendingResultAsync();
    const assets = result !== null && 'assets' in result ? result.assets : null;
    return assets?.map(convertAsset) ?? [];
  },
};
