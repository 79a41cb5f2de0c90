import { MAX_PHOTO_SIDE_PX, THUMBNAIL_SIDE_PX } from '@daytile/domain/limits';

import type { CapturedMedia, MediaSource, PreparedMedia } from '@/services/captured-media';
import type { MediaProcessor } from '@/services/media-processor';

const JPEG_QUALITY = 0.8;
/** The longer side of 720p. */
const MAX_VIDEO_SIDE_PX = 1280;

async function prepareMedia(
  source: MediaSource,
  processor: MediaProcessor,
): Promise<PreparedMedia> {
  const isVideo = source.type === 'video';
  // A video's poster at the video's target size gives the upright width and height.
  const image = await processor.encodeJpeg(source.previewUri, {
    maxSidePx: isVideo ? MAX_VIDEO_SIDE_PX : MAX_PHOTO_SIDE_PX,
    quality: JPEG_QUALITY,
  });
  const thumbnail = await processor.encodeJpeg(image.uri, {
    maxSidePx: THUMBNAIL_SIDE_PX,
    quality: JPEG_QUALITY,
  });
  return {
    type: source.type,
    uri: isVideo ? await processor.compressVideo(source.uri, MAX_VIDEO_SIDE_PX) : image.uri,
    thumbnailUri: thumbnail.uri,
    width: image.width,
    height: image.height,
    durationSec: source.durationSec,
    fingerprint: source.fingerprint,
  };
}

/** Starts compressing `source` and returns without waiting. */
export function createCapturedMedia(source: MediaSource, processor: MediaProcessor): CapturedMedia {
  const prepared = prepareMedia(source, processor);
  // Nobody awaits the media of an abandoned entry; its failure is not an unhandled rejection.
  prepared.catch(() => undefined);
  return {
    type: source.type,
    previewUri: source.previewUri,
    date: source.capturedAt?.slice(0, 'YYYY-MM-DD'.length) ?? null,
    coordinates: Promise.resolve(source.coordinates),
    prepared,
  };
}
