import { toMinorUnits } from '@daytile/domain/money';
import { router } from 'expo-router';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import type { Ledger } from '@/api/types';
import { Touchable } from '@/components/ui/Touchable';
import { MIN_TARGET_SIZE } from '@/constants/theme';
import { useMinorUnitsFormatter } from '@/hooks/useMinorUnitsFormatter';
import { useMonthBudget } from '@/hooks/useMonthBudget';
import { useToday } from '@/hooks/useToday';
import { getBudgetUsage, getDailyAllowance } from '@/utils/budget';

import { BudgetProgress } from './BudgetProgress';

export interface BudgetBarProps {
  ledger: Ledger;
  month: string;
  /** Null while the month's expenses are not loaded. */
  spentAmount: string | null;
}

/** What is left of the month's budget; nothing when the month has none. */
export function BudgetBar({ ledger, month, spentAmount }: BudgetBarProps): ReactElement | null {
  const { t } = useTranslation('budget');
  const today = useToday();
  const formatMinorUnits = useMinorUnitsFormatter(ledger.currency);
  const { amount } = useMonthBudget(ledger.id, month);
  if (amount === null) return null;

  const usage = getBudgetUsage(
    toMinorUnits(amount, ledger.currency),
    toMinorUnits(spentAmount ?? '0', ledger.currency),
  );
  const limit = formatMinorUnits(usage.limit);

  function getTexts(): [caption: string, detail: string | null] {
    if (spentAmount === null) return [t('limit', { limit }), null];
    if (usage.overspent > 0n) {
      return [t('limit', { limit }), t('over', { amount: formatMinorUnits(usage.overspent) })];
    }
    const allowance = getDailyAllowance(usage.remaining, month, today);
    return [
      t('leftOf', { remaining: formatMinorUnits(usage.remaining), limit }),
      allowance === null ? null : t('perDay', { amount: formatMinorUnits(allowance) }),
    ];
  }

  const [caption, detail] = getTexts();

  return (
    <Touchable
      label={[t('monthlyBudget'), caption, detail].filter(Boolean).join(', ')}
      feedback="fade"
      onPress={() => router.push('/budget')}
      style={{ minHeight: MIN_TARGET_SIZE, justifyContent: 'center' }}
    >
      <BudgetProgress usage={usage} caption={caption} detail={detail} />
    </Touchable>
  );
}
