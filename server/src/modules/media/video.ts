import { open, stat } from 'node:fs/promises';
import { MAX_GALLERY_VIDEO_SEC } from '@daytile/domain/limits';
import { fileTypeFromFile } from 'file-type';
import {
  Conversion,
  EncodedPacketSink,
  FilePathSource,
  Input,
  MP4,
  Mp4OutputFormat,
  Output,
  QTFF,
  WEBM,
  type InputTrack,
} from 'mediabunny';
import { ApiError } from '../../http/api-error';
import { isSystemError } from '../../system-error';
import { createFileTarget } from './video-target';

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

/** 60 s at 240 frames a second, with sound, has about 17,000. */
const MAX_PACKET_COUNT = 50_000;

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

/** A sample table can name the same bytes many times, so a small file could fill the memory or disk. */
async function assertPacketsFit(tracks: InputTrack[], fileByteCount: number): Promise<void> {
  let packetCount = 0;
  let byteCount = 0;
  for (const track of tracks) {
    const sink = new EncodedPacketSink(track);
    for await (const packet of sink.packets(undefined, undefined, { metadataOnly: true })) {
      packetCount += 1;
      byteCount += packet.byteLength;
      if (packetCount > MAX_PACKET_COUNT) throw new Error(`more than ${MAX_PACKET_COUNT} packets`);
      if (byteCount > fileByteCount)
        throw new Error(`packets exceed the file's ${fileByteCount} bytes`);
    }
  }
}

/** Copies the primary tracks into a new MP4 without re-encoding, and leaves every tag behind. */
export async function remuxVideo(inputPath: string, outputPath: string): Promise<VideoProperties> {
  const outputFile = await open(outputPath, 'w');
  const input = new Input({ source: new FilePathSource(inputPath), formats: [MP4, QTFF, WEBM] });
  try {
    const properties = await readVideoProperties(input);
    const conversion = await Conversion.init({
      input,
      output: new Output({ format: new Mp4OutputFormat(), target: createFileTarget(outputFile) }),
      tracks: 'primary',
      tags: {},
      showWarnings: false,
    });
    if (!conversion.utilizedTracks.some((track) => track.isVideoTrack())) {
      throw new Error('unsupported video codec');
    }
    await assertPacketsFit(conversion.utilizedTracks, (await stat(inputPath)).size);
    await conversion.execute();
    return properties;
  } catch (error) {
    if (error instanceof ApiError || isSystemError(error)) throw error;
    throw new ApiError(422, 'media_unreadable', `video cannot be read: ${String(error)}`);
  } finally {
    input.dispose();
    await outputFile.close();
  }
}
