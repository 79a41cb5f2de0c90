import { IsoBoxReadView, readMvhd } from '@svta/cml-iso-bmff';
import { lightFormat } from 'date-fns/lightFormat';

import type { FileReader } from '@/services/files';
import type { Coordinates } from '@/services/location';

import { type CaptureMetadata, createCoordinates, parseLocalTime } from './capture-metadata';
import { MIN_HEADER_BYTES, readMovieBox } from './movie-box';

export interface VideoMetadata extends CaptureMetadata {
  durationSec: number | null;
}

const NO_METADATA: VideoMetadata = { capturedAt: null, coordinates: null, durationSec: null };
const MP4_EPOCH_MS = Date.UTC(1904, 0, 1);
/** Decimal degrees in ISO 6709, as in `+37.5665+126.9780+038.000/`. */
const LOCATION_PATTERN = /([+-]\d+(?:\.\d+)?)([+-]\d+(?:\.\d+)?)/;

type Box = ReturnType<IsoBoxReadView['readBox']>;

/** The library's own iterator never ends at a box whose 64-bit size is 0. */
function listBoxes(view: IsoBoxReadView | undefined): Box[] {
  const boxes: Box[] = [];
  while (view && view.bytesRemaining >= MIN_HEADER_BYTES) {
    const box = view.readBox();
    if (box.largesize === 0) break;
    boxes.push(box);
  }
  return boxes;
}

function findPayload(boxes: Box[], type: string): IsoBoxReadView | undefined {
  return boxes.find((box) => box.type === type)?.view;
}

function readText(view: IsoBoxReadView | undefined): string | undefined {
  return view?.readString(view.bytesRemaining);
}

/** In an MP4, 4 zero bytes of version and flags precede the children of `meta`; in QuickTime none do. */
function listMetadataBoxes(view: IsoBoxReadView | undefined): Box[] {
  if (!view) return [];
  const bytes = view.readData(view.bytesRemaining);
  const hasVersion = bytes.subarray(0, 4).every((byte) => byte === 0);
  return listBoxes(new IsoBoxReadView(bytes.subarray(hasVersion ? 4 : 0)));
}

/** iOS lists the names in `keys`; the type of each box in `ilst` is the 1-based index of its name. */
function readKeyedTags(metadataBoxes: Box[]): Map<string | undefined, string | undefined> {
  const keys = findPayload(metadataBoxes, 'keys');
  const items = listBoxes(findPayload(metadataBoxes, 'ilst'));
  // A version, flags and a count precede the names; a type and a locale precede each value.
  keys?.jump(8);
  return new Map(
    listBoxes(keys).map(({ view }, index) => {
      const item = findPayload(items, String.fromCharCode(0, 0, 0, index + 1));
      const data = findPayload(listBoxes(item), 'data');
      data?.jump(8);
      return [readText(view), readText(data)];
    }),
  );
}

function parseCoordinates(text = ''): Coordinates | null {
  const match = LOCATION_PATTERN.exec(text);
  return match && createCoordinates(Number(match[1]), Number(match[2]));
}

/** Android stores only this UTC instant, which is read in the phone's time zone; 0 is unset. */
function formatCreationTime(creationTimeSec: number): string | null {
  if (creationTimeSec === 0) return null;
  return lightFormat(MP4_EPOCH_MS + creationTimeSec * 1000, "yyyy-MM-dd'T'HH:mm:ss");
}

function parseMovieBox(bytes: Uint8Array): VideoMetadata {
  const boxes = listBoxes(new IsoBoxReadView(bytes).readBox().view);
  const header = findPayload(boxes, 'mvhd');
  if (!header) return NO_METADATA;
  const { creationTime, duration, timescale } = readMvhd(header);
  const userBoxes = listBoxes(findPayload(boxes, 'udta'));
  const tags = readKeyedTags(listMetadataBoxes(findPayload([...boxes, ...userBoxes], 'meta')));
  const androidLocation = readText(findPayload(userBoxes, '©xyz'));
  return {
    capturedAt: parseLocalTime(
      tags.get('com.apple.quicktime.creationdate') ?? formatCreationTime(creationTime),
    ),
    coordinates: parseCoordinates(
      tags.get('com.apple.quicktime.location.ISO6709') ?? androidLocation,
    ),
    // The header of a fragmented file has a duration of 0.
    durationSec: duration > 0 && timescale > 0 ? duration / timescale : null,
  };
}

/** Metadata is optional: a container that cannot be parsed yields nulls. */
export async function readVideoMetadata(file: FileReader): Promise<VideoMetadata> {
  try {
    const movieBox = await readMovieBox(file);
    return movieBox ? parseMovieBox(movieBox) : NO_METADATA;
  } catch {
    return NO_METADATA;
  }
}
