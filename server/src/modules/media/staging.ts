import { stat, writeFile } from 'node:fs/promises';
import { join } from 'node:path';
import type { MediaType } from '@daytile/domain/media-keys';
import { ApiError } from '../../http/api-error';
import { encodePhoto, encodeThumbnail, openImage } from './photo';
import { isVideoFile, remuxVideo } from './video';

export interface UploadedFiles {
  filePath: string;
  posterPath: string | undefined;
}

interface MediaProperties {
  type: MediaType;
  width: number;
  height: number;
  durationSec: number | null;
}

export interface StagedMedia extends MediaProperties {
  contentPath: string;
  thumbnailPath: string;
  byteCount: number;
}

async function writePhoto(filePath: string, outputPath: string): Promise<MediaProperties> {
  const { bytes, width, height } = await encodePhoto(await openImage(filePath));
  await writeFile(outputPath, bytes);
  return { type: 'photo', width, height, durationSec: null };
}

async function writeVideo(filePath: string, outputPath: string): Promise<MediaProperties> {
  return { type: 'video', ...(await remuxVideo(filePath, outputPath)) };
}

/** Writes the metadata-free file and its thumbnail into `stagingDirectory`. */
export async function stageMedia(
  { filePath, posterPath }: UploadedFiles,
  stagingDirectory: string,
): Promise<StagedMedia> {
  const isVideo = await isVideoFile(filePath);
  const thumbnailSourcePath = isVideo ? posterPath : filePath;
  if (thumbnailSourcePath === undefined) {
    throw new ApiError(422, 'media_poster_missing', 'poster is required when file is a video');
  }
  const contentPath = join(stagingDirectory, 'content');
  const thumbnailPath = join(stagingDirectory, 'thumbnail');
  const thumbnail = await encodeThumbnail(await openImage(thumbnailSourcePath));
  await writeFile(thumbnailPath, thumbnail);
  const properties = await (isVideo ? writeVideo : writePhoto)(filePath, contentPath);
  const { size } = await stat(contentPath);
  return { ...properties, contentPath, thumbnailPath, byteCount: size + thumbnail.length };
}
