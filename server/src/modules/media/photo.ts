import { MAX_PHOTO_SIDE_PX, THUMBNAIL_SIDE_PX } from '@daytile/domain/limits';
import { fileTypeFromFile } from 'file-type';
import sharp, { type Sharp } from 'sharp';
import { ApiError } from '../../http/api-error';

export const MAX_PHOTO_PIXEL_COUNT = 64_000_000;
export const MAX_THUMBNAIL_BYTES = 30_000;

const PHOTO_MIME_TYPES = ['image/jpeg', 'image/png', 'image/webp'];
const PHOTO_QUALITY = 80;
const THUMBNAIL_QUALITY = 75;
const THUMBNAIL_QUALITY_STEP = 20;

export interface EncodedPhoto {
  bytes: Buffer;
  width: number;
  height: number;
}

function throwUnreadableError(error: Error): never {
  throw new ApiError(422, 'media_unreadable', `image cannot be decoded: ${error.message}`);
}

/** Checks the type and the pixel count from the header, before any pixel is decoded. */
export async function openImage(path: string): Promise<Sharp> {
  const mimeType = (await fileTypeFromFile(path))?.mime ?? 'unknown';
  if (!PHOTO_MIME_TYPES.includes(mimeType)) {
    throw new ApiError(
      415,
      'media_type_unsupported',
      `content type ${mimeType} is not one of ${PHOTO_MIME_TYPES.join(', ')}`,
    );
  }
  const image = sharp(path, { autoOrient: true, limitInputPixels: false, failOn: 'error' });
  const { width, height } = await image.metadata().catch(throwUnreadableError);
  if (width * height > MAX_PHOTO_PIXEL_COUNT) {
    throw new ApiError(
      413,
      'media_pixel_limit',
      `image of ${width}x${height} pixels exceeds ${MAX_PHOTO_PIXEL_COUNT} pixels`,
    );
  }
  return image.flatten({ background: 'white' });
}

/** sharp writes no EXIF, XMP or IPTC data unless asked to. */
export async function encodePhoto(image: Sharp): Promise<EncodedPhoto> {
  const { data, info } = await image
    .clone()
    .resize(MAX_PHOTO_SIDE_PX, MAX_PHOTO_SIDE_PX, { fit: 'inside', withoutEnlargement: true })
    .jpeg({ quality: PHOTO_QUALITY })
    .toBuffer({ resolveWithObject: true })
    .catch(throwUnreadableError);
  return { bytes: data, width: info.width, height: info.height };
}

/** A square crop, at the first quality step that fits `MAX_THUMBNAIL_BYTES`. */
export async function encodeThumbnail(image: Sharp, quality = THUMBNAIL_QUALITY): Promise<Buffer> {
  const bytes = await image
    .clone()
    .resize(THUMBNAIL_SIDE_PX, THUMBNAIL_SIDE_PX)
    .jpeg({ quality })
    .toBuffer()
    .catch(throwUnreadableError);
  return bytes.length <= MAX_THUMBNAIL_BYTES || quality <= THUMBNAIL_QUALITY_STEP
    ? bytes
    : encodeThumbnail(image, quality - THUMBNAIL_QUALITY_STEP);
}
