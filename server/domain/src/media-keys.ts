export const MEDIA_TYPES = ['photo', 'video'] as const;

export type MediaType = (typeof MEDIA_TYPES)[number];

/** Keys derive from a client-generated UUID, so an expense can name its media before the upload. */
export function getMediaKeys(mediaId: string, type: MediaType): { key: string; thumbKey: string } {
  return {
    key: `${mediaId}.${type === 'photo' ? 'jpg' : 'mp4'}`,
    thumbKey: `${mediaId}.thumb.jpg`,
  };
}

/** Accepts a `key` or a `thumbKey`. */
export function getMediaId(key: string): string {
  return key.slice(0, key.indexOf('.'));
}
