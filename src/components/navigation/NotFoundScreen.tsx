import { router } from 'expo-router';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { EmptyState } from '@/components/ui/EmptyState';
import { Screen } from '@/components/ui/Screen';
import { useStartPath } from '@/hooks/useStartPath';

export function NotFoundScreen(): ReactElement {
  const { t } = useTranslation();
  const startPath = useStartPath();

  return (
    <Screen>
      <EmptyState
        illustration="search"
        title={t('notFound.title')}
        message={t('notFound.message')}
        action={{
          label: t('notFound.action'),
          onPress: () => router.dismissTo(startPath),
        }}
      />
    </Screen>
  );
}
