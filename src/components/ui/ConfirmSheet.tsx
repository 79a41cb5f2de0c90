import { YStack } from '@tamagui/stacks';
import type { ReactElement, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { AppText } from './AppText';
import { Button } from './Button';
import { InlineMessage } from './InlineMessage';
import { Sheet } from './Sheet';

export interface ConfirmSheetProps {
  isOpen: boolean;
  onClose: () => void;
  title: string;
  /** Names what is lost. */
  message: string;
  confirmLabel: string;
  /** The sheet stays open until the caller closes it. */
  onConfirm: () => void;
  cancelLabel?: string;
  isDestructive?: boolean;
  isLoading?: boolean;
  error?: string | null;
  /** Shown between the message and the buttons. */
  children?: ReactNode;
}

export function ConfirmSheet({
  isOpen,
  onClose,
  title,
  message,
  confirmLabel,
  onConfirm,
  cancelLabel,
  isDestructive = true,
  isLoading,
  error,
  children,
}: ConfirmSheetProps): ReactElement {
  const { t } = useTranslation();

  return (
    <Sheet isOpen={isOpen} onClose={onClose} title={title}>
      <AppText color="textMuted">{message}</AppText>
      {children}
      {error ? <InlineMessage tone="danger" message={error} /> : null}
      <YStack gap="$2" paddingTop="$1">
        <Button
          label={confirmLabel}
          variant={isDestructive ? 'danger' : 'primary'}
          isLoading={isLoading}
          onPress={onConfirm}
        />
        <Button label={cancelLabel ?? t('actions.cancel')} variant="neutral" onPress={onClose} />
      </YStack>
    </Sheet>
  );
}
