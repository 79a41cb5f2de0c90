import type { CurrencyCode } from '@daytile/domain/currencies';
import { rateSchema } from '@daytile/domain/fields';
import { YStack } from '@tamagui/stacks';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Keypad } from '@/components/keypad/Keypad';
import { KeypadCaption } from '@/components/keypad/KeypadCaption';
import { Amount } from '@/components/ui/Amount';
import { useEntryLayout } from '@/hooks/useEntryLayout';
import { useMoneyFormatter } from '@/hooks/useMoneyFormatter';
import { truncateRate } from '@/utils/format-rate';
import { applyKey, createKeypadState, RATE_LIMITS, type KeypadKey } from '@/utils/keypad';

export interface RateInputProps {
  from: CurrencyCode;
  to: CurrencyCode;
  initialRate: string | null;
  onSubmit: (rate: string) => void;
}

export function RateInput({ from, to, initialRate, onSubmit }: RateInputProps): ReactElement {
  const { t } = useTranslation(['entry', 'common']);
  const { keyHeight, amountSize } = useEntryLayout();
  const { formatDecimal } = useMoneyFormatter();
  const [keypad, setKeypad] = useState(createKeypadState(initialRate && truncateRate(initialRate)));
  const [isRejected, setIsRejected] = useState(false);
  const keyError = keypad.error && t('rate.tooLong');

  function pressKey(key: KeypadKey): void {
    setKeypad((state) => applyKey(state, key, RATE_LIMITS));
    setIsRejected(false);
  }

  function submitRate(): void {
    // An untouched rate keeps the digits that the display has cut.
    const rate = keypad.isPrefilled ? initialRate : keypad.expression.replace(/\.$/, '');
    const result = rateSchema.safeParse(rate);
    if (result.success) onSubmit(result.data);
    else setIsRejected(true);
  }

  return (
    <>
      <YStack accessible aria-live="polite" paddingTop="$1">
        <Amount
          amount="0"
          currency={to}
          digits={formatDecimal(keypad.expression || '0')}
          color={keypad.expression === '' ? 'textMuted' : 'text'}
          size={amountSize}
          align="center"
        />
      </YStack>
      <KeypadCaption
        hint={t('rate.rateHint', { from, to })}
        error={isRejected ? t('rate.notPositive') : keyError}
      />
      <Keypad
        hasDecimals
        areOperatorsDisabled
        keyHeight={keyHeight}
        onKeyPress={pressKey}
        submitLabel={t('common:actions.done')}
        onSubmit={submitRate}
      />
    </>
  );
}
