import type { MediaType } from '@daytile/domain/media-keys';

export interface GalleryAsset {
  uri: string;
  type: MediaType;
  durationSec: number | null;
  /** Flat EXIF tags of a photo, in the platform's own conventions. */
  exif: Record<string, unknown> | null;
}

export interface Gallery {
  /** Empty when the user cancels. */
  pickAssets(maxCount: number): Promise<GalleryAsset[]>;
  /** The selection of a pick during which Android destroyed the activity; returned once. */
  getPendingAssets(): Promise<GalleryAsset[]>;
}
