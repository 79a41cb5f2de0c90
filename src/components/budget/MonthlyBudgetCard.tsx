import type { CurrencyCode } from '@daytile/domain/currencies';
import { toMinorUnits } from '@daytile/domain/money';
import { XStack, YStack } from '@tamagui/stacks';
import CalendarDays from 'lucide-react-native/icons/calendar-days';
import Pencil from 'lucide-react-native/icons/pencil';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import type { Budget } from '@/api/types';
import { PendingRateBadge } from '@/components/analytics/PendingRateBadge';
import { Amount } from '@/components/ui/Amount';
import { AppText } from '@/components/ui/AppText';
import { Card } from '@/components/ui/Card';
import { EmptyState } from '@/components/ui/EmptyState';
import { IconButton } from '@/components/ui/IconButton';
import { InlineMessage } from '@/components/ui/InlineMessage';
import { useDateFormatter } from '@/hooks/useDateFormatter';
import { useMinorUnitsFormatter } from '@/hooks/useMinorUnitsFormatter';
import { useToday } from '@/hooks/useToday';
import { getBudgetUsage, getDailyAllowance } from '@/utils/budget';
import type { SpendingSummary } from '@/utils/spending-summary';

import { BudgetProgress } from './BudgetProgress';
import { useBalanceFormatter } from './useBalanceFormatter';

export interface MonthlyBudgetCardProps {
  budget: Budget;
  summary: SpendingSummary;
  currency: CurrencyCode;
  /** Undefined for a member who cannot change the budget. */
  onEdit: (() => void) | undefined;
}

export function MonthlyBudgetCard({
  budget: { amount, month },
  summary,
  currency,
  onEdit,
}: MonthlyBudgetCardProps): ReactElement {
  const { t } = useTranslation('budget');
  const today = useToday();
  const { formatDate } = useDateFormatter();
  const formatMinorUnits = useMinorUnitsFormatter(currency);
  const formatBalance = useBalanceFormatter(currency);

  if (amount === null) {
    return (
      <Card>
        <EmptyState
          isCompact
          illustration="budget"
          title={t('empty.title')}
          message={t(onEdit ? 'empty.message' : 'empty.memberMessage')}
          action={onEdit && { label: t('set'), onPress: onEdit }}
        />
      </Card>
    );
  }

  const usage = getBudgetUsage(toMinorUnits(amount, currency), summary.total);
  const allowance = getDailyAllowance(usage.remaining, month, today);

  return (
    <Card gap="$3">
      <XStack alignItems="center" gap="$3">
        <YStack flex={1}>
          <AppText variant="label" color="textMuted">
            {t('monthBudget', { month: formatDate(month, 'month') })}
          </AppText>
          <Amount testID="budget-amount" amount={amount} currency={currency} shouldCountUp />
        </YStack>
        {onEdit && <IconButton icon={Pencil} variant="fill" label={t('change')} onPress={onEdit} />}
      </XStack>
      <BudgetProgress
        usage={usage}
        caption={t('spent', { amount: formatMinorUnits(usage.spent) })}
        detail={formatBalance(usage)}
      />
      <PendingRateBadge count={summary.pendingCount} />
      {allowance !== null && allowance > 0n && (
        <InlineMessage
          icon={CalendarDays}
          message={t('allowance', { amount: formatMinorUnits(allowance) })}
        />
      )}
    </Card>
  );
}
