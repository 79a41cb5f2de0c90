import { CURRENCIES, type CurrencyCode } from '@daytile/domain/currencies';
import { findAmountError } from '@daytile/domain/money';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { useAmountErrorMessage } from '@/hooks/useAmountErrorMessage';
import { useEntryLayout } from '@/hooks/useEntryLayout';
import { applyKey, createKeypadState, evaluateExpression, getAmountLimits } from '@/utils/keypad';

import { Keypad } from './Keypad';
import { KeypadAmount } from './KeypadAmount';
import { KeypadCaption } from './KeypadCaption';

export interface AmountInputProps {
  currency: CurrencyCode;
  initialAmount: string | null;
  hint?: string;
  /** Receives a valid, canonical amount. */
  onSubmit: (amount: string) => void;
}

export function AmountInput({
  currency,
  initialAmount,
  hint,
  onSubmit,
}: AmountInputProps): ReactElement {
  const { t } = useTranslation();
  const { keyHeight, amountSize } = useEntryLayout();
  const getAmountErrorMessage = useAmountErrorMessage();
  const [keypad, setKeypad] = useState(() => createKeypadState(initialAmount));

  function submitAmount(): void {
    const amount = evaluateExpression(keypad.expression, currency);
    const error = findAmountError(amount, currency);
    if (error) setKeypad({ ...keypad, error });
    else onSubmit(amount);
  }

  return (
    <>
      <KeypadAmount
        expression={keypad.expression}
        currency={currency}
        size={amountSize}
        align="center"
      />
      <KeypadCaption hint={hint} error={getAmountErrorMessage(keypad, currency)} />
      <Keypad
        hasDecimals={CURRENCIES[currency].decimalCount > 0}
        keyHeight={keyHeight}
        onKeyPress={(key) => setKeypad((state) => applyKey(state, key, getAmountLimits(currency)))}
        submitLabel={t('actions.done')}
        onSubmit={submitAmount}
      />
    </>
  );
}
