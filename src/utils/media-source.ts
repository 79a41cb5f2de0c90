import { MAX_GALLERY_VIDEO_SEC } from '@daytile/domain/limits';
import type { MediaType } from '@daytile/domain/media-keys';

import type { MediaSource } from '@/services/captured-media';
import type { FileReader } from '@/services/files';
import type { GalleryAsset } from '@/services/gallery';
import type { Services } from '@/services/services';

import { MAX_BATCH_MEDIA_COUNT } from './entry-batch';
import { parseExif } from './exif';
import { readVideoMetadata } from './video-metadata';

type MediaServices = Pick<Services, 'mediaProcessor' | 'cryptography'>;

export type RejectionReason = 'unreadable' | 'videoTooLong' | 'overLimit';

export interface GallerySelection {
  sources: MediaSource[];
  /** One for each asset that is not in `sources`. */
  rejectionReasons: RejectionReason[];
}

const FINGERPRINT_SAMPLE_BYTES = 4096;

/** Hashes the size and two samples, so the cost does not grow with the file. */
async function computeFingerprint(file: FileReader, services: MediaServices): Promise<string> {
  const samples = await Promise.all(
    [0, Math.floor(file.byteCount / 2)].map((start) =>
      file.readBytes(start, Math.min(start + FINGERPRINT_SAMPLE_BYTES, file.byteCount)),
    ),
  );
  const text = [file.byteCount, ...samples.map((sample) => sample.join())].join(':');
  return services.cryptography.computeSha256(text);
}

async function readGalleryAsset(
  asset: GalleryAsset,
  services: MediaServices,
): Promise<MediaSource | RejectionReason> {
  const { mediaProcessor } = services;
  const { type, uri } = asset;
  const file = await mediaProcessor.openFile(uri);
  const fingerprint = await computeFingerprint(file, services);

  if (type === 'photo') {
    if (!(await mediaProcessor.canDecodeImage(uri))) return 'unreadable';
    return { type, uri, fingerprint, previewUri: uri, durationSec: null, ...parseExif(asset.exif) };
  }

  const metadata = await readVideoMetadata(file);
  const durationSec = metadata.durationSec ?? asset.durationSec;
  // Rounded as a gallery displays it: a clip shown as 1:00 can last 60.4 s.
  if (Math.round(durationSec ?? 0) > MAX_GALLERY_VIDEO_SEC) return 'videoTooLong';
  const previewUri = await mediaProcessor.extractPoster(uri);
  return { ...metadata, type, uri, fingerprint, previewUri, durationSec };
}

/** Reads one asset at a time, because a phone has few video decoders. */
export async function readGalleryAssets(
  assets: GalleryAsset[],
  services: MediaServices,
): Promise<GallerySelection> {
  // Android's picker does not enforce a selection limit.
  const rejectionReasons = assets.slice(MAX_BATCH_MEDIA_COUNT).map(() => 'overLimit' as const);
  const selection: GallerySelection = { sources: [], rejectionReasons };
  for (const asset of assets.slice(0, MAX_BATCH_MEDIA_COUNT)) {
    const result = await readGalleryAsset(asset, services).catch(() => 'unreadable' as const);
    if (typeof result === 'string') selection.rejectionReasons.push(result);
    else selection.sources.push(result);
  }
  return selection;
}

export async function readCameraFile(
  type: MediaType,
  uri: string,
  { mediaProcessor }: MediaServices,
): Promise<MediaSource> {
  const source = { type, uri, capturedAt: null, coordinates: null, fingerprint: null };
  if (type === 'photo') return { ...source, previewUri: uri, durationSec: null };
  const { durationSec } = await readVideoMetadata(await mediaProcessor.openFile(uri));
  return { ...source, previewUri: await mediaProcessor.extractPoster(uri), durationSec };
}
