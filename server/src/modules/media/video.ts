import { MAX_GALLERY_VIDEO_SEC } from '@daytile/domain/limits';
import { fileTypeFromFile } from 'file-type';
import {
  Conversion,
  FilePathSource,
  FilePathTarget,
  Input,
  MP4,
  Mp4OutputFormat,
  Output,
  QTFF,
  WEBM,
} from 'mediabunny';
import { ApiError } from '../../http/api-error';
import { isSystemError } from '../../http/multipart';

/** Some Android cameras write MP4 files with a 3GPP brand. */
const VIDEO_MIME_TYPES = [
  'video/mp4',
  'video/3gpp',
  'video/quicktime',
  'video/x-m4v',
  'video/webm',
];

/** Encoders pad a clip by a few frames, and pickers round its duration. */
const DURATION_TOLERANCE_SEC = 1;

export interface VideoProperties {
  width: number;
  height: number;
  durationSec: number;
}

export async function isVideoFile(path: string): Promise<boolean> {
  const fileType = await fileTypeFromFile(path);
  return fileType !== undefined && VIDEO_MIME_TYPES.includes(fileType.mime);
}

async function readVideoProperties(input: Input): Promise<VideoProperties> {
  const track = await input.getPrimaryVideoTrack();
  if (!track) throw new Error('no video track');
  const durationSec = await input.computeDuration();
  if (durationSec > MAX_GALLERY_VIDEO_SEC + DURATION_TOLERANCE_SEC) {
    throw new ApiError(
      422,
      'media_duration_limit',
      `video of ${durationSec} s exceeds ${MAX_GALLERY_VIDEO_SEC} s`,
    );
  }
  return {
    width: await track.getDisplayWidth(),
    height: await track.getDisplayHeight(),
    durationSec,
  };
}

/** Copies the primary tracks into a new MP4 without re-encoding, and leaves every tag behind. */
export async function remuxVideo(inputPath: string, outputPath: string): Promise<VideoProperties> {
  const input = new Input({ source: new FilePathSource(inputPath), formats: [MP4, QTFF, WEBM] });
  try {
    const properties = await readVideoProperties(input);
    const conversion = await Conversion.init({
      input,
      output: new Output({ format: new Mp4OutputFormat(), target: new FilePathTarget(outputPath) }),
      tracks: 'primary',
      tags: {},
      showWarnings: false,
    });
    if (!conversion.utilizedTracks.some((track) => track.isVideoTrack())) {
      throw new Error('unsupported video codec');
    }
    await conversion.execute();
    return properties;
  } catch (error) {
    if (error instanceof ApiError || isSystemError(error)) throw error;
    throw new ApiError(422, 'media_unreadable', `video cannot be read: ${String(error)}`);
  } finally {
    input.dispose();
  }
}
