import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { ErrorState } from '@/components/ui/ErrorState';
import { useIsOnline } from '@/hooks/useIsOnline';

export interface MediaLoadErrorProps {
  onRetry: () => void;
}

export function MediaLoadError({ onRetry }: MediaLoadErrorProps): ReactElement {
  const { t } = useTranslation('day');
  const isOnline = useIsOnline();

  return (
    <ErrorState
      title={t('viewer.failedTitle')}
      message={t('viewer.failedMessage')}
      isOffline={!isOnline}
      onRetry={onRetry}
    />
  );
}
