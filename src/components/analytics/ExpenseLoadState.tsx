import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Card } from '@/components/ui/Card';
import { ErrorState } from '@/components/ui/ErrorState';
import { ListSkeleton } from '@/components/ui/ListSkeleton';
import { useIsOnline } from '@/hooks/useIsOnline';

export interface ExpenseLoadStateProps {
  status: 'loading' | 'error';
  onRetry: () => void;
}

export function ExpenseLoadState({ status, onRetry }: ExpenseLoadStateProps): ReactElement {
  const { t } = useTranslation('analytics');
  const isOnline = useIsOnline();
  if (status === 'loading') return <ListSkeleton rowCount={3} />;
  return (
    <Card>
      <ErrorState
        isCompact
        isOffline={!isOnline}
        title={t('loadErrorTitle')}
        message={t('loadError')}
        onRetry={onRetry}
      />
    </Card>
  );
}
