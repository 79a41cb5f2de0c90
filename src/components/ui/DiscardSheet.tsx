import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import type { DiscardGuard } from '@/hooks/useDiscardGuard';

import { ConfirmSheet } from './ConfirmSheet';

export interface DiscardSheetProps {
  guard: DiscardGuard;
  title: string;
  /** Names what is lost. */
  message: string;
}

export function DiscardSheet({ guard, title, message }: DiscardSheetProps): ReactElement {
  const { t } = useTranslation();
  return (
    <ConfirmSheet
      isOpen={guard.isConfirming}
      onClose={guard.keepEditing}
      title={title}
      message={message}
      confirmLabel={t('actions.discard')}
      cancelLabel={t('actions.keepEditing')}
      onConfirm={guard.discard}
    />
  );
}
