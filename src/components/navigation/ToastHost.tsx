import { router } from 'expo-router';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { Toaster } from 'sonner-native';
import { AppError } from '@/api/errors';
import { useOpenSheetStore } from '@/components/ui/openSheetStore';
import { showToast } from '@/components/ui/show-toast';
import { ADD_BUTTON_OVERLAP, TAB_BAR_HEIGHT } from '@/constants/theme';
import { useErrorMessage } from '@/hooks/useErrorMessage';
import { useNotices } from '@/hooks/useNotices';

const TOAST_GAP = 8;
const NOTICE_DURATION_MS = 7000;

export function ToastHost(): ReactElement {
  const insets = useSafeAreaInsets();
  const { t } = useTranslation();
  const getErrorMessage = useErrorMessage();
  // A sheet's buttons are at the bottom, where a toast would cover them.
  const isSheetOpen = useOpenSheetStore(({ openSheetCount }) => openSheetCount > 0);

  useNotices((notice) => {
    const viewAction = { label: t('actions.view'), onPress: () => router.push('/failed-changes') };
    showToast({
      message: t(`notices.${notice.type}`, {
        name: 'ledgerName' in notice ? notice.ledgerName : '',
        reason: 'code' in notice ? getErrorMessage(new AppError(notice.code, notice.type)) : '',
      }),
      tone: 'ledgerName' in notice || notice.type === 'session-expired' ? 'info' : 'danger',
      action: notice.type === 'creation-failed' ? viewAction : undefined,
      durationMs: NOTICE_DURATION_MS,
    });
  });

  return (
    <Toaster
      // The iOS overlay is modal: VoiceOver could reach nothing else while a toast shows.
      fullWindowOverlay={false}
      position={isSheetOpen ? 'top-center' : 'bottom-center'}
      offset={
        (isSheetOpen ? insets.top : insets.bottom + TAB_BAR_HEIGHT + ADD_BUTTON_OVERLAP) + TOAST_GAP
      }
      gap={TOAST_GAP}
      swipeToDismissDirection="left"
    />
  );
}
