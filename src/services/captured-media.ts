import type { MediaType } from '@daytile/domain/media-keys';

import type { Coordinates } from './location';

/** An uncompressed camera or gallery file with its metadata. Serialisable; the files are temporary. */
export interface MediaSource {
  type: MediaType;
  uri: string;
  /** An image: the photo itself, or the video's first frame. */
  previewUri: string;
  durationSec: number | null;
  /** Local `YYYY-MM-DDTHH:mm:ss` at the place of capture. Null for the camera and without metadata. */
  capturedAt: string | null;
  coordinates: Coordinates | null;
  /** Equal for two picks of the same gallery file. Null for the camera. */
  fingerprint: string | null;
}

/** Compressed temporary files, ready to store and upload. */
export interface PreparedMedia {
  type: MediaType;
  uri: string;
  /** A small JPEG; for a video it is also the upload's `poster`. */
  thumbnailUri: string;
  width: number;
  height: number;
  durationSec: number | null;
  fingerprint: string | null;
}

/** What Capture hands to Entry, which opens while both promises are pending. */
export interface CapturedMedia {
  type: MediaType;
  previewUri: string;
  /** `YYYY-MM-DD` from the metadata. */
  date: string | null;
  /** Never rejects. */
  coordinates: Promise<Coordinates | null>;
  /** Rejects when the file cannot be decoded or written. */
  prepared: Promise<PreparedMedia>;
}
