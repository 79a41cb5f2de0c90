import type { CurrencyCode } from '@daytile/domain/currencies';
import { getImpliedRate } from '@daytile/domain/fx';
import { convertAmount, findAmountError } from '@daytile/domain/money';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { AmountInput } from '@/components/keypad/AmountInput';
import { SegmentedControl } from '@/components/ui/SegmentedControl';
import { Sheet } from '@/components/ui/Sheet';
import { useMoneyFormatter } from '@/hooks/useMoneyFormatter';

import { RateInput } from './RateInput';

export interface RateSheetProps {
  isOpen: boolean;
  onClose: () => void;
  /** In the currency `from`. */
  amount: string;
  from: CurrencyCode;
  to: CurrencyCode;
  rate: string | null;
  /** Called after `onClose`. */
  onSubmit: (rate: string) => void;
}

const INPUT_MODES = ['rate', 'charged'] as const;

export function RateSheet({
  isOpen,
  onClose,
  amount,
  from,
  to,
  rate,
  onSubmit,
}: RateSheetProps): ReactElement {
  const { t } = useTranslation('entry');
  const { formatMoney } = useMoneyFormatter();
  const [inputMode, setInputMode] = useState<(typeof INPUT_MODES)[number]>('rate');
  const canImplyRate = findAmountError(amount, from) === null;

  function submitRate(typedRate: string): void {
    onClose();
    onSubmit(typedRate);
  }

  return (
    <Sheet isOpen={isOpen} onClose={onClose} title={t('rate.title')}>
      {canImplyRate && (
        <SegmentedControl
          isOnCard
          label={t('rate.title')}
          value={inputMode}
          options={INPUT_MODES.map((value) => ({ value, label: t(`rate.modes.${value}`) }))}
          onChange={setInputMode}
        />
      )}
      {canImplyRate && inputMode === 'charged' ? (
        <AmountInput
          currency={to}
          initialAmount={rate && convertAmount(amount, rate, to)}
          hint={t('rate.chargedHint', { amount: formatMoney(amount, from) })}
          onSubmit={(chargedAmount) => submitRate(getImpliedRate(amount, chargedAmount))}
        />
      ) : (
        <RateInput from={from} to={to} initialRate={rate} onSubmit={submitRate} />
      )}
    </Sheet>
  );
}
