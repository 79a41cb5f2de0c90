import { Image } from 'expo-image';
import { memo, type ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import type { Media } from '@/api/types';
import { useMediaSource } from '@/hooks/useMediaSource';

export interface MediaImageProps {
  media: Media;
  /** A video has only its thumbnail, whatever the quality. */
  quality?: 'thumbnail' | 'full';
  /** Called once the image has been drawn or has failed. */
  onSettled?: () => void;
}

const FADE_DURATION_MS = 150;

/** Covers its parent, whose own content shows until the image is available. */
export const MediaImage = memo(function MediaImage({
  media,
  quality = 'thumbnail',
  onSettled,
}: MediaImageProps): ReactElement | null {
  const source = useMediaSource(media, media.type === 'video' ? 'thumbnail' : quality);

  if (!source) return null;
  return (
    <Image
      aria-hidden
      accessibilityLabel=""
      source={source}
      recyclingKey={media.key}
      contentFit="cover"
      cachePolicy="memory-disk"
      transition={FADE_DURATION_MS}
      onLoadEnd={onSettled}
      style={StyleSheet.absoluteFill}
    />
  );
});
