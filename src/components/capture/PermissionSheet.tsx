import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { ConfirmSheet } from '@/components/ui/ConfirmSheet';

export interface PermissionSheetProps {
  name: 'location' | 'microphone';
  isOpen: boolean;
  onAnswer: (isAccepted: boolean) => void;
}

/** Gives the reason before the system's prompt, which shows none on Android. */
export function PermissionSheet({ name, isOpen, onAnswer }: PermissionSheetProps): ReactElement {
  const { t } = useTranslation('capture');

  return (
    <ConfirmSheet
      isOpen={isOpen}
      title={t(`${name}.title`)}
      message={t(`${name}.message`)}
      confirmLabel={t(`${name}.allow`)}
      cancelLabel={t('notNow')}
      isDestructive={false}
      onConfirm={() => onAnswer(true)}
      onClose={() => onAnswer(false)}
    />
  );
}
