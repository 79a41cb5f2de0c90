import { router } from 'expo-router';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { EmptyState } from '@/components/ui/EmptyState';
import { useAccess } from '@/hooks/useAccess';
import { useRangeFormatter } from '@/hooks/useRangeFormatter';
import type { Period } from '@/utils/periods';

export interface MapEmptyStateProps {
  /** Null for all time. */
  period: Period | null;
  onShowAllTime: () => void;
}

export function MapEmptyState({ period, onShowAllTime }: MapEmptyStateProps): ReactElement {
  const { t } = useTranslation('map');
  const { requireAccess } = useAccess();
  const formatRange = useRangeFormatter();

  function openCapture(): void {
    if (requireAccess()) router.navigate('/capture');
  }

  return (
    <EmptyState
      illustration="map"
      title={t('empty.title')}
      message={
        period ? t('empty.periodMessage', { period: formatRange(period) }) : t('empty.message')
      }
      action={
        period
          ? { label: t('empty.showAllTime'), onPress: onShowAllTime }
          : { label: t('empty.addExpense'), onPress: openCapture }
      }
    />
  );
}
