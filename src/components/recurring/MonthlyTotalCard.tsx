import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import type { Ledger, Recurring } from '@/api/types';
import { PendingRateBadge } from '@/components/analytics/PendingRateBadge';
import { Amount } from '@/components/ui/Amount';
import { AppText } from '@/components/ui/AppText';
import { Card } from '@/components/ui/Card';
import { useLedgerName } from '@/hooks/useLedgerName';
import { useMonthlyRuleTotal } from '@/hooks/useMonthlyRuleTotal';

export interface MonthlyTotalCardProps {
  ledger: Ledger;
  activeRules: readonly Recurring[];
}

export function MonthlyTotalCard({ ledger, activeRules }: MonthlyTotalCardProps): ReactElement {
  const { t } = useTranslation('recurring');
  const getLedgerName = useLedgerName();
  const { amount, pendingCount } = useMonthlyRuleTotal(ledger, activeRules);

  return (
    <Card gap="$0.5">
      <AppText variant="label" color="textMuted">
        {t('monthlyTotal')}
      </AppText>
      <Amount
        testID="monthly-rule-total"
        amount={amount}
        currency={ledger.currency}
        shouldCountUp
      />
      <AppText variant="caption" color="textMuted">
        {getLedgerName(ledger)} · {t('activeCount', { count: activeRules.length })}
      </AppText>
      <PendingRateBadge count={pendingCount} />
    </Card>
  );
}
