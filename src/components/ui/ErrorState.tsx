import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { EmptyState } from './EmptyState';

export interface ErrorStateProps {
  title?: string;
  /** The cause, in the user's words. */
  message: string;
  onRetry: () => void;
  isOffline?: boolean;
  isCompact?: boolean;
}

export function ErrorState({
  title,
  message,
  onRetry,
  isOffline = false,
  isCompact,
}: ErrorStateProps): ReactElement {
  const { t } = useTranslation();

  return (
    <EmptyState
      illustration={isOffline ? 'offline' : 'error'}
      title={title ?? t(isOffline ? 'offlineTitle' : 'errorTitle')}
      message={message}
      action={{ label: t('actions.retry'), onPress: onRetry }}
      isCompact={isCompact}
    />
  );
}
