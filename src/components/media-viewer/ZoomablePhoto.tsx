import { Image, type ImageSource } from 'expo-image';
import { useState, type ReactElement } from 'react';
import { StyleSheet, useWindowDimensions, View } from 'react-native';
import { fitContainer, ResumableZoom } from 'react-native-zoom-toolkit';
import type { Media } from '@/api/types';
import { MediaImage } from '@/components/expenses/MediaImage';
import { navigateBack } from '@/utils/navigation';
import { MediaLoadError } from './MediaLoadError';

export interface ZoomablePhotoProps {
  media: Media;
  source: ImageSource;
  label: string;
  onTap: () => void;
}

const MAX_ZOOM = 5;

export function ZoomablePhoto({ media, source, label, onTap }: ZoomablePhotoProps): ReactElement {
  const window = useWindowDimensions();
  const [hasFailed, setHasFailed] = useState(false);

  if (hasFailed) return <MediaLoadError onRetry={() => setHasFailed(false)} />;
  return (
    <ResumableZoom
      maxScale={MAX_ZOOM}
      extendGestures
      onTap={onTap}
      onSwipe={(direction) => direction === 'down' && navigateBack()}
    >
      <View style={fitContainer(Math.max(media.width, 1) / Math.max(media.height, 1), window)}>
        <MediaImage media={media} />
        <Image
          accessible
          accessibilityLabel={label}
          source={source}
          contentFit="contain"
          allowDownscaling={false}
          onError={() => setHasFailed(true)}
          style={StyleSheet.absoluteFill}
        />
      </View>
    </ResumableZoom>
  );
}
