import type { CurrencyCode } from '@daytile/domain/currencies';
import { useTranslation } from 'react-i18next';

import { useMinorUnitsFormatter } from '@/hooks/useMinorUnitsFormatter';
import type { BudgetUsage } from '@/utils/budget';

/** Formats a usage as "₩500 left" or "₩500 over". */
export function useBalanceFormatter(currency: CurrencyCode): (usage: BudgetUsage) => string {
  const { t } = useTranslation('budget');
  const formatMinorUnits = useMinorUnitsFormatter(currency);

  return ({ overspent, remaining }) =>
    overspent > 0n
      ? t('over', { amount: formatMinorUnits(overspent) })
      : t('left', { amount: formatMinorUnits(remaining) });
}
