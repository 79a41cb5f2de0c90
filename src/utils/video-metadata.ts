import { lightFormat } from 'date-fns/lightFormat';

import type { FileReader } from '@/services/files';
import type { Coordinates } from '@/services/location';

import { type CaptureMetadata, createCoordinates, parseLocalTime } from './capture-metadata';
import { findBox, listBoxes, type Mp4Box, readText, readUint64, readView } from './mp4-boxes';

export interface VideoMetadata extends CaptureMetadata {
  durationSec: number | null;
}

const NO_METADATA: VideoMetadata = { capturedAt: null, coordinates: null, durationSec: null };
const MP4_EPOCH_MS = Date.UTC(1904, 0, 1);
const CREATION_DATE_KEY = 'com.apple.quicktime.creationdate';
const LOCATION_KEY = 'com.apple.quicktime.location.ISO6709';
/** Decimal degrees in ISO 6709, as in `+37.5665+126.9780+038.000/`. */
const LOCATION_PATTERN = /([+-]\d+(?:\.\d+)?)([+-]\d+(?:\.\d+)?)/;

function parseCoordinates(text: string | null): Coordinates | null {
  const match = LOCATION_PATTERN.exec(text ?? '');
  return match && createCoordinates(Number(match[1]), Number(match[2]));
}

/** The `mvhd` box. Its time is a UTC instant, which is read in the phone's time zone. */
function parseMovieHeader(view: DataView): Omit<VideoMetadata, 'coordinates'> {
  const has64BitFields = view.getUint8(0) === 1;
  const [creationSec, timescale, duration] = has64BitFields
    ? [readUint64(view, 4), view.getUint32(20), readUint64(view, 24)]
    : [view.getUint32(4), view.getUint32(12), view.getUint32(16)];
  const localTime = lightFormat(MP4_EPOCH_MS + creationSec * 1000, "yyyy-MM-dd'T'HH:mm:ss");
  return {
    capturedAt: creationSec > 0 ? parseLocalTime(localTime) : null,
    // The header of a fragmented file has a duration of 0.
    durationSec: duration > 0 && timescale > 0 ? duration / timescale : null,
  };
}

/** QuickTime writes `meta` into `moov`; MP4 writes it into `udta`, with 4 bytes of version and flags. */
async function findMetadataBox(file: FileReader, movie: Mp4Box): Promise<Mp4Box | undefined> {
  const box =
    (await findBox(file, movie, 'meta')) ??
    (await findBox(file, await findBox(file, movie, 'udta'), 'meta'));
  const hasVersion = box && (await readView(file, box.start, box.start + 4)).getUint32(0) === 0;
  return hasVersion ? { ...box, start: box.start + 4 } : box;
}

/** iOS lists names in `keys`. The type of a value's box in `ilst` is its name's 1-based index. */
async function readKeyedValue(
  file: FileReader,
  metadata: Mp4Box | undefined,
  key: string,
): Promise<string | null> {
  const keys = await findBox(file, metadata, 'keys');
  if (!keys) return null;
  // The names follow 4 bytes of version and flags and a 4-byte count.
  const keyBoxes = await listBoxes(file, keys.start + 8, keys.end);
  const names = await Promise.all(keyBoxes.map(({ start, end }) => readText(file, start, end)));
  const itemType = String.fromCharCode(0, 0, 0, names.indexOf(key) + 1);
  const item = await findBox(file, await findBox(file, metadata, 'ilst'), itemType);
  const data = await findBox(file, item, 'data');
  // The value follows a 4-byte type and a 4-byte locale.
  return data ? readText(file, data.start + 8, data.end) : null;
}

async function readAndroidLocation(file: FileReader, movie: Mp4Box): Promise<string | null> {
  const box = await findBox(file, await findBox(file, movie, 'udta'), '©xyz');
  return box ? readText(file, box.start, box.end) : null;
}

async function readMovieMetadata(file: FileReader): Promise<VideoMetadata> {
  const movie = await findBox(file, { start: 0, end: file.byteCount }, 'moov');
  const headerBox = await findBox(file, movie, 'mvhd');
  if (!movie || !headerBox) return NO_METADATA;
  const header = parseMovieHeader(await readView(file, headerBox.start, headerBox.end));
  const metadata = await findMetadataBox(file, movie);
  const creationDate = await readKeyedValue(file, metadata, CREATION_DATE_KEY);
  const location =
    (await readKeyedValue(file, metadata, LOCATION_KEY)) ??
    (await readAndroidLocation(file, movie));
  return {
    capturedAt: parseLocalTime(creationDate) ?? header.capturedAt,
    coordinates: parseCoordinates(location),
    durationSec: header.durationSec,
  };
}

/** Metadata is optional: a container that cannot be parsed yields nulls. */
export function readVideoMetadata(file: FileReader): Promise<VideoMetadata> {
  return readMovieMetadata(file).catch(() => NO_METADATA);
}
