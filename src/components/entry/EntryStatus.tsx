import { YStack } from '@tamagui/stacks';
import ChevronRight from 'lucide-react-native/icons/chevron-right';
import CircleAlert from 'lucide-react-native/icons/circle-alert';
import CopyCheck from 'lucide-react-native/icons/copy-check';
import Lock from 'lucide-react-native/icons/lock';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useStore } from 'zustand';

import { Icon } from '@/components/ui/Icon';
import { Touchable } from '@/components/ui/Touchable';
import { useAccess } from '@/hooks/useAccess';
import { useAmountErrorMessage } from '@/hooks/useAmountErrorMessage';
import { useDateFormatter } from '@/hooks/useDateFormatter';
import { useEntryLayout } from '@/hooks/useEntryLayout';
import type { EntryModel } from '@/hooks/useEntryModel';
import { useMoneyFormatter } from '@/hooks/useMoneyFormatter';

import { AmountChips } from './AmountChips';
import { ConversionBar } from './ConversionBar';
import { StatusRow } from './StatusRow';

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
    if (message !== null) return <StatusRow tone="danger" icon={CircleAlert} title={message} />;
    if (original === null && !hasAccess) {
      return (
        <Touchable
          label={`${t('accessExpired')}, ${t('seePlans')}`}
          feedback="fade"
          onPress={requireAccess}
        >
          <StatusRow
            tone="accent"
            icon={Lock}
            title={t('accessExpired')}
            trailing={<Icon icon={ChevronRight} size={18} color="onAccentSubtle" />}
          />
        </Touchable>
      );
    }
    if (draft.currency !== ledger.currency) return <ConversionBar model={model} />;
    if (duplicate) {
      const amount = formatMoney(duplicate.amount, duplicate.currency);
      const date = formatDate(duplicate.date, 'dayMonthShort');
      return (
        <StatusRow
          tone="warning"
          icon={CopyCheck}
          title={t('media.alreadyRecorded', { amount, date })}
        />
      );
    }
    if (suggestedAmounts.length === 0) return null;
    return <AmountChips amounts={suggestedAmounts} onSelect={store.getState().setAmount} />;
  }

  return (
    <YStack paddingHorizontal="$page" paddingVertical={isCompact ? '$0.5' : '$2'}>
      {renderStatus()}
    </YStack>
  );
}
