import { CURRENCIES, type CurrencyCode } from '@daytile/domain/currencies';
import { MAX_AMOUNT } from '@daytile/domain/limits';
import { toMinorUnits } from '@daytile/domain/money';
import { useTranslation } from 'react-i18next';

import { evaluateExpression, type KeypadState } from '@/utils/keypad';

import { useMoneyFormatter } from './useMoneyFormatter';

/** The user's text for `keypad.error`, or null without an error. */
export function useAmountErrorMessage(): (
  keypad: KeypadState,
  currency: CurrencyCode,
) => string | null {
  const { t } = useTranslation('entry');
  const { formatDecimal } = useMoneyFormatter();
  return ({ error, expression }, currency) => {
    if (error === null) return null;
    if (error === 'amount_precision') {
      return t('amount.tooPrecise', { currency, decimalCount: CURRENCIES[currency].decimalCount });
    }
    const isPositive = toMinorUnits(evaluateExpression(expression, currency), currency) > 0n;
    return isPositive
      ? t('amount.tooLarge', { limit: formatDecimal(MAX_AMOUNT) })
      : t('amount.notPositive');
  };
}
