import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import type { Media } from '@/api/types';
import { EmptyState } from '@/components/ui/EmptyState';
import { useMediaSource } from '@/hooks/useMediaSource';
import { VideoPlayer } from './VideoPlayer';
import { ZoomablePhoto } from './ZoomablePhoto';

export interface MediaContentProps {
  media: Media;
  /** What the media shows, for screen readers. */
  name: string;
  onPhotoTap: () => void;
}

export function MediaContent({ media, name, onPhotoTap }: MediaContentProps): ReactElement {
  const { t } = useTranslation('day');
  const source = useMediaSource(media, 'full');
  const [attemptCount, setAttemptCount] = useState(0);
  const label = t(`viewer.${media.type}`, { name });

  if (!source) {
    return (
      <EmptyState
        illustration="photo"
        title={t('viewer.notUploadedTitle')}
        message={t('viewer.notUploadedMessage')}
      />
    );
  }
  if (media.type === 'photo') {
    return <ZoomablePhoto media={media} source={source} label={label} onTap={onPhotoTap} />;
  }
  return (
    <VideoPlayer
      key={`${source.uri} ${attemptCount}`}
      source={source}
      label={label}
      onRetry={() => setAttemptCount(attemptCount + 1)}
    />
  );
}
