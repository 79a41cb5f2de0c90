import Lock from 'lucide-react-native/icons/lock';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { YStack } from 'tamagui';
import { useStore } from 'zustand';

import { InlineMessage } from '@/components/ui/InlineMessage';
import { useAccess } from '@/hooks/useAccess';
import { useAmountErrorMessage } from '@/hooks/useAmountErrorMessage';
import { useDateFormatter } from '@/hooks/useDateFormatter';
import { useEntryLayout } from '@/hooks/useEntryLayout';
import type { EntryModel } from '@/hooks/useEntryModel';
import { useMoneyFormatter } from '@/hooks/useMoneyFormatter';

import { AmountChips } from './AmountChips';
import { ConversionBar } from './ConversionBar';

export interface EntryStatusProps {
  model: EntryModel;
  error: string | null;
}

/** There is room for one row: the most urgent. */
export function EntryStatus({ model, error }: EntryStatusProps): ReactElement {
  const { store, draft, ledger, original, duplicate, suggestedAmounts } = model;
  const { t } = useTranslation('entry');
  const { isCompact } = useEntryLayout();
  const { hasAccess, requireAccess } = useAccess();
  const { formatMoney } = useMoneyFormatter();
  const { formatDate } = useDateFormatter();
  const getAmountErrorMessage = useAmountErrorMessage();
  const amountError = useStore(store, ({ keypad }) =>
    getAmountErrorMessage(keypad, draft.currency),
  );

  function renderStatus(): ReactElement | null {
    const message = amountError ?? error;
    if (message !== null) return <InlineMessage tone="danger" message={message} />;
    if (original === null && !hasAccess) {
      const action = { label: t('seePlans'), onPress: requireAccess };
      return <InlineMessage icon={Lock} message={t('accessExpired')} action={action} />;
    }
    if (draft.currency !== ledger.currency) return <ConversionBar model={model} />;
    if (duplicate) {
      const amount = formatMoney(duplicate.amount, duplicate.currency);
      const date = formatDate(duplicate.date, 'dayMonthShort');
      return (
        <InlineMessage tone="warning" message={t('media.alreadyRecorded', { amount, date })} />
      );
    }
    if (suggestedAmounts.length === 0) return null;
    return <AmountChips amounts={suggestedAmounts} onSelect={store.getState().setAmount} />;
  }

  const status = renderStatus();
  const gap = isCompact ? '$0.5' : '$1.5';
  return (
    <YStack paddingHorizontal="$page" paddingVertical={gap}>
      {status}
    </YStack>
  );
}
