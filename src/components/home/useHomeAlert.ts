import { router } from 'expo-router';
import Lock from 'lucide-react-native/icons/lock';
import { useTranslation } from 'react-i18next';
import type { InlineMessageProps } from '@/components/ui/InlineMessage';
import { useAccess } from '@/hooks/useAccess';
import { useFailedCreations } from '@/hooks/useFailedCreations';

/** The most urgent thing that needs the user's action, if any. */
export function useHomeAlert(
  hasLoadFailed: boolean,
  retryLoad: () => void,
): InlineMessageProps | null {
  const { t } = useTranslation(['home', 'common']);
  const { hasAccess } = useAccess();
  const failedCount = useFailedCreations().length;

  if (hasLoadFailed) {
    return {
      tone: 'danger',
      message: t('loadFailed'),
      action: { label: t('common:actions.retry'), onPress: retryLoad },
    };
  }
  if (failedCount > 0) {
    return {
      tone: 'warning',
      message: t('failedChanges', { count: failedCount }),
      action: { label: t('review'), onPress: () => router.navigate('/failed-changes') },
    };
  }
  if (!hasAccess) {
    return {
      icon: Lock,
      message: t('accessExpired'),
      action: { label: t('seePlans'), onPress: () => router.navigate('/plan') },
    };
  }
  return null;
}
