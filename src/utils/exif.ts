import type { GalleryAsset } from '@/services/gallery';

import { type CaptureMetadata, createCoordinates, parseLocalTime } from './capture-metadata';

/** iOS returns unsigned degrees and Android signed ones; both return the hemisphere. */
function applyHemisphere(degrees: unknown, hemisphere: unknown): number {
  if (typeof degrees !== 'number') return NaN;
  return hemisphere === 'S' || hemisphere === 'W' ? -Math.abs(degrees) : degrees;
}

export function parseExif(exif: GalleryAsset['exif']): CaptureMetadata {
  return {
    capturedAt: parseLocalTime(exif?.DateTimeOriginal),
    coordinates: createCoordinates(
      applyHemisphere(exif?.GPSLatitude, exif?.GPSLatitudeRef),
      applyHemisphere(exif?.GPSLongitude, exif?.GPSLongitudeRef),
    ),
  };
}
