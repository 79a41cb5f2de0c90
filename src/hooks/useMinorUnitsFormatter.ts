import type { CurrencyCode } from '@daytile/domain/currencies';
import { fromMinorUnits } from '@daytile/domain/money';

import { useMoneyFormatter } from './useMoneyFormatter';

export function useMinorUnitsFormatter(currency: CurrencyCode): (minorUnits: bigint) => string {
  const { formatMoney } = useMoneyFormatter();
  return (minorUnits) => formatMoney(fromMinorUnits(minorUnits, currency), currency);
}
