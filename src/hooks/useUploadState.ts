import { getMediaId } from '@daytile/domain/media-keys';

import type { Media, UploadState } from '@/api/types';

import { useAccountState } from './useAccountState';

/** This device's own upload decides; for other media it is the server's report. */
export function useUploadState(media: Media | null): UploadState | null {
  return useAccountState(
    ({ uploads }) => media && (uploads[getMediaId(media.key)]?.state ?? media.uploadState),
  );
}
