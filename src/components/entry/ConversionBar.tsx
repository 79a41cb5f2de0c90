import { convertAmount } from '@daytile/domain/money';
import ArrowRightLeft from 'lucide-react-native/icons/arrow-right-left';
import Clock from 'lucide-react-native/icons/clock';
import Pencil from 'lucide-react-native/icons/pencil';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useStore } from 'zustand';

import { Icon } from '@/components/ui/Icon';
import { Touchable } from '@/components/ui/Touchable';
import { useDateFormatter } from '@/hooks/useDateFormatter';
import type { EntryModel, EntryRate } from '@/hooks/useEntryModel';
import { useMoneyFormatter } from '@/hooks/useMoneyFormatter';
import { useRateEquation } from '@/hooks/useRateEquation';
import { selectAmount } from '@/stores/entryFormStore';

import { RateSheet } from './RateSheet';
import { StatusRow } from './StatusRow';

export interface ConversionBarProps {
  model: EntryModel;
}

export function ConversionBar({
  model: { store, draft, ledger, rate },
}: ConversionBarProps): ReactElement {
  const { t } = useTranslation(['entry', 'common']);
  const { formatMoney } = useMoneyFormatter();
  const { formatDate } = useDateFormatter();
  const formatEquation = useRateEquation();
  const amount = useStore(store, selectAmount);
  const [isSheetOpen, setIsSheetOpen] = useState(false);

  function describeRate(knownRate: EntryRate): string {
    const origin =
      knownRate.origin === 'server'
        ? formatDate(knownRate.fetchedAt, 'fullShort')
        : t(`rate.${knownRate.origin}`);
    return `${formatEquation(knownRate.rate, draft.currency, ledger.currency)} · ${origin}`;
  }

  const title = rate
    ? formatMoney(convertAmount(amount, rate.rate, ledger.currency), ledger.currency)
    : t('common:expense.ratePending');
  const caption = rate ? describeRate(rate) : t('rate.pendingHint');

  return (
    <>
      <Touchable
        label={t('rate.change', { summary: `${title}, ${caption}` })}
        feedback="fade"
        onPress={() => setIsSheetOpen(true)}
      >
        <StatusRow
          tone={rate ? 'neutral' : 'warning'}
          icon={rate ? ArrowRightLeft : Clock}
          title={title}
          caption={caption}
          trailing={<Icon icon={Pencil} size={15} color="textMuted" />}
        />
      </Touchable>
      <RateSheet
        isOpen={isSheetOpen}
        onClose={() => setIsSheetOpen(false)}
        amount={amount}
        from={draft.currency}
        to={ledger.currency}
        rate={rate?.rate ?? null}
        onSubmit={(typedRate) => store.getState().updateDraft({ typedRate })}
      />
    </>
  );
}
