import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { AppText } from '@/components/ui/AppText';
import { EmptyState } from '@/components/ui/EmptyState';
import { Screen } from '@/components/ui/Screen';
import { ScreenHeader } from '@/components/ui/ScreenHeader';
import { useFailedCreations } from '@/hooks/useFailedCreations';
import { FailedCreationCard } from './FailedCreationCard';

export function FailedChangesScreen(): ReactElement {
  const { t } = useTranslation('sync');
  const failedCreations = useFailedCreations();

  return (
    <Screen header={<ScreenHeader title={t('failed.title')} />}>
      {failedCreations.length === 0 ? (
        <EmptyState
          illustration="success"
          title={t('failed.emptyTitle')}
          message={t('failed.emptyMessage')}
        />
      ) : (
        <AppText variant="callout" color="textMuted">
          {t('failed.message')}
        </AppText>
      )}
      {failedCreations.map((failedCreation) => (
        <FailedCreationCard key={failedCreation.sequence} failedCreation={failedCreation} />
      ))}
    </Screen>
  );
}
