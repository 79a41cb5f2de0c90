import { dateSchema } from '@daytile/domain/fields';

import type { MediaSource } from '@/services/captured-media';
import type { Coordinates } from '@/services/location';

export type CaptureMetadata = Pick<MediaSource, 'capturedAt' | 'coordinates'>;

/** EXIF writes `2025:12:31 23:04:21` and QuickTime `2025-12-31T23:04:21+0900`. */
const LOCAL_TIME_PATTERN = /^(\d{4})[:-](\d{2})[:-](\d{2})[ T](\d{2}:\d{2}:\d{2})/;

/** Keeps the wall-clock time as text, so the phone's time zone cannot move the date. */
export function parseLocalTime(text: unknown): string | null {
  const match = typeof text === 'string' ? LOCAL_TIME_PATTERN.exec(text) : null;
  if (match === null) return null;
  const [, year, month, day, time] = match;
  const date = `${year}-${month}-${day}`;
  return dateSchema.safeParse(date).success ? `${date}T${time}` : null;
}

/** Null for NaN, for degrees out of range, and for 0,0, which stands for a missing or redacted fix. */
export function createCoordinates(lat: number, lng: number): Coordinates | null {
  const isInRange = Math.abs(lat) <= 90 && Math.abs(lng) <= 180;
  return isInRange && (lat !== 0 || lng !== 0) ? { lat, lng } : null;
}
