import type { MediaSource } from '@/services/captured-media';

export const MAX_BATCH_MEDIA_COUNT = 30;

/** Sources without a capture time come last, in their original order. */
export function sortByCaptureTime(sources: readonly MediaSource[]): MediaSource[] {
  return [...sources].sort(({ capturedAt: left }, { capturedAt: right }) =>
    left === null || right === null
      ? Number(left === null) - Number(right === null)
      : left.localeCompare(right),
  );
}
