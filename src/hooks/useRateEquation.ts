import type { CurrencyCode } from '@daytile/domain/currencies';
import { useTranslation } from 'react-i18next';

import { truncateRate } from '@/utils/format-rate';

import { useMoneyFormatter } from './useMoneyFormatter';

/** Formats a rate as "1 USD = 1,350 KRW". */
export function useRateEquation(): (rate: string, from: CurrencyCode, to: CurrencyCode) => string {
  const { t } = useTranslation('entry');
  const { formatDecimal } = useMoneyFormatter();
  return (rate, from, to) =>
    t('rate.equation', { from, to, rate: formatDecimal(truncateRate(rate)) });
}
