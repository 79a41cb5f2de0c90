import { useEvent } from 'expo';
import { useVideoPlayer, VideoView } from 'expo-video';
import { useEffect, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { ActivityIndicator, StyleSheet } from 'react-native';
import type { MediaFileSource } from '@/hooks/useMediaSource';
import { useThemeColors } from '@/hooks/useThemeColors';
import { useVideoFile } from '@/hooks/useVideoFile';
import { MediaLoadError } from './MediaLoadError';

export interface VideoPlayerProps {
  source: MediaFileSource;
  label: string;
  /** Must mount the player again. */
  onRetry: () => void;
}

export function VideoPlayer({ source, label, onRetry }: VideoPlayerProps): ReactElement {
  const { t } = useTranslation();
  const colors = useThemeColors();
  const { fileUri, hasFailed } = useVideoFile(source);
  const player = useVideoPlayer(fileUri, (newPlayer) => {
    newPlayer.loop = true;
  });
  const { status } = useEvent(player, 'statusChange', { status: player.status });

  useEffect(() => {
    if (fileUri !== null) player.play();
  }, [player, fileUri]);

  if (hasFailed || status === 'error') return <MediaLoadError onRetry={onRetry} />;
  if (fileUri === null) {
    return (
      <ActivityIndicator aria-label={t('loading')} color={colors.onFill} style={styles.fill} />
    );
  }
  return (
    <VideoView
      aria-label={label}
      player={player}
      contentFit="contain"
      nativeControls
      playsInline
      style={styles.fill}
    />
  );
}

const styles = StyleSheet.create({ fill: { width: '100%', height: '100%' } });
