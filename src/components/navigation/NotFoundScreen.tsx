import { router } from 'expo-router';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { EmptyState } from '@/components/ui/EmptyState';
import { Screen } from '@/components/ui/Screen';
import { useSession } from '@/hooks/useSession';

const START_PATHS = {
  restoring: '/',
  'signed-out': '/sign-in',
  onboarding: '/onboarding',
  'signed-in': '/',
} as const;

export function NotFoundScreen(): ReactElement {
  const { t } = useTranslation();
  const status = useSession((session) => session.status);

  return (
    <Screen>
      <EmptyState
        illustration="search"
        title={t('notFound.title')}
        message={t('notFound.message')}
        action={{
          label: t('notFound.action'),
          onPress: () => router.dismissTo(START_PATHS[status]),
        }}
      />
    </Screen>
  );
}
