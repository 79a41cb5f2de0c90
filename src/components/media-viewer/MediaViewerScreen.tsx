import { Theme } from '@tamagui/core';
import { StatusBar } from 'expo-status-bar';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { ActivityIndicator } from 'react-native';
import { EmptyState } from '@/components/ui/EmptyState';
import { Screen } from '@/components/ui/Screen';
import { ScreenHeader } from '@/components/ui/ScreenHeader';
import { useExpense } from '@/hooks/useExpense';
import { MediaViewer } from './MediaViewer';

export interface MediaViewerScreenProps {
  expenseId: string;
}

export function MediaViewerScreen({ expenseId }: MediaViewerScreenProps): ReactElement {
  const { t } = useTranslation(['day', 'common']);
  const { status, expense } = useExpense(expenseId);

  return (
    <Theme name="dark">
      <StatusBar style="light" />
      {expense?.media ? (
        <MediaViewer expense={expense} media={expense.media} />
      ) : (
        <Screen header={<ScreenHeader leading="close" />}>
          {status === 'loading' ? (
            <ActivityIndicator aria-label={t('common:loading')} style={{ flex: 1 }} />
          ) : (
            <EmptyState
              illustration="photo"
              title={t('viewer.missingTitle')}
              message={t('viewer.missingMessage')}
            />
          )}
        </Screen>
      )}
    </Theme>
  );
}
