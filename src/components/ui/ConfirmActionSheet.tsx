import type { ReactElement } from 'react';
import { useAsyncAction } from '@/hooks/useAsyncAction';
import { ConfirmSheet, type ConfirmSheetProps } from './ConfirmSheet';

export interface ConfirmActionSheetProps extends Omit<
  ConfirmSheetProps,
  'onConfirm' | 'isLoading' | 'error'
> {
  action: () => Promise<unknown>;
}

/** Runs `action` on confirmation, then closes; a failure is shown and the sheet stays open. */
export function ConfirmActionSheet({
  action,
  onClose,
  ...sheetProps
}: ConfirmActionSheetProps): ReactElement {
  const confirmation = useAsyncAction(async () => {
    await action();
    onClose();
  });

  return (
    <ConfirmSheet
      {...sheetProps}
      isLoading={confirmation.isPending}
      error={confirmation.error}
      onConfirm={confirmation.run}
      onClose={() => {
        confirmation.clearError();
        onClose();
      }}
    />
  );
}
