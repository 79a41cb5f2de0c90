import type { CurrencyCode } from '@daytile/domain/currencies';
import { createContext, use, useMemo } from 'react';
import {
  DEFAULT_SEPARATORS,
  formatCompactAmount,
  formatDecimal,
  formatMoney,
  type NumberSeparators,
} from '@/utils/format-money';
import { useLanguage } from './useLanguage';

export const NumberSeparatorsContext = createContext(DEFAULT_SEPARATORS);

interface MoneyFormatter {
  separators: NumberSeparators;
  formatMoney: (amount: string, currency: CurrencyCode) => string;
  formatCompactAmount: (amount: string) => string;
  formatDecimal: (decimal: string) => string;
}

/** Separators follow the device's region; compact suffixes follow the app's language. */
export function useMoneyFormatter(): MoneyFormatter {
  const separators = use(NumberSeparatorsContext);
  const language = useLanguage();

  return useMemo(
    () => ({
      separators,
      formatMoney: (amount, currency) => formatMoney(amount, currency, separators),
      formatCompactAmount: (amount) => formatCompactAmount(amount, language, separators),
      formatDecimal: (decimal) => formatDecimal(decimal, separators),
    }),
    [language, separators],
  );
}
