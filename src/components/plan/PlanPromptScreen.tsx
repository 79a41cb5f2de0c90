import { router } from 'expo-router';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Button } from '@/components/ui/Button';
import { EmptyState } from '@/components/ui/EmptyState';
import { Screen } from '@/components/ui/Screen';
import { ScreenHeader } from '@/components/ui/ScreenHeader';
import { useProfile } from '@/hooks/useProfile';
import { navigateBack } from '@/utils/navigation';

export function PlanPromptScreen(): ReactElement {
  const { t } = useTranslation('plan', { keyPrefix: 'prompt' });
  const { planExpiresAt } = useProfile();

  return (
    <Screen
      header={<ScreenHeader leading="close" />}
      footer={
        <>
          <Button label={t('seePlans')} onPress={() => router.replace('/plan')} />
          <Button label={t('notNow')} variant="plain" onPress={navigateBack} />
        </>
      }
    >
      <EmptyState
        illustration="lock"
        title={t(planExpiresAt === null ? 'trialTitle' : 'planTitle')}
        message={t('message')}
      />
    </Screen>
  );
}
