import { getMediaId } from '@daytile/domain/media-keys';
import { useMemo } from 'react';

import { getAuthHeaders } from '@/api/authorizer';
import type { Media } from '@/api/types';

import { useAccount } from './useAccount';
import { useAccountState } from './useAccountState';
import { useSession } from './useSession';

export interface MediaFileSource {
  uri: string;
  /** Present for a file on the server. */
  headers?: Record<string, string>;
  /** Independent of the access token, so a refresh keeps the image cache valid. */
  cacheKey: string;
}

/** Null without media, and while another device has not finished its upload. */
export function useMediaSource(
  media: Media | null,
  size: 'thumbnail' | 'full',
): MediaFileSource | null {
  const { uploadStore, services } = useAccount().context;
  const accessToken = useSession((session) => session.accessToken);
  const key = media && (size === 'thumbnail' ? media.thumbKey : media.key);
  const isLocal = useAccountState(({ uploads }) => key !== null && getMediaId(key) in uploads);
  const isUploaded = media?.uploadState === 'uploaded';

  return useMemo(() => {
    if (key === null) return null;
    const localUri = isLocal ? uploadStore.getFileUri(key) : null;
    if (localUri !== null) return { uri: localUri, cacheKey: key };
    if (!isUploaded || accessToken === null) return null;
    return {
      uri: `${services.apiUrl}/media/${key}`,
      headers: getAuthHeaders({ accessToken }),
      cacheKey: key,
    };
  }, [key, isLocal, isUploaded, accessToken, uploadStore, services]);
}
