import { router, type ErrorBoundaryProps } from 'expo-router';
import { useEffect, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { EmptyState } from '@/components/ui/EmptyState';
import { Screen } from '@/components/ui/Screen';
import { useServices } from '@/hooks/useServices';
import { useStartPath } from '@/hooks/useStartPath';

export function CrashScreen({ error, retry }: ErrorBoundaryProps): ReactElement {
  const { t } = useTranslation(['settings', 'common']);
  const { crashReporter } = useServices();
  const startPath = useStartPath();

  useEffect(() => crashReporter.reportError(error), [crashReporter, error]);

  function returnToStart(): void {
    router.replace(startPath);
    void retry();
  }

  return (
    <Screen>
      <EmptyState
        illustration="error"
        title={t('common:errorTitle')}
        message={t('crash.message')}
        action={{ label: t('crash.action'), onPress: returnToStart }}
      />
    </Screen>
  );
}
