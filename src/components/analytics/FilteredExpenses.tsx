import { fromMinorUnits } from '@daytile/domain/money';
import { YStack } from '@tamagui/stacks';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { ExpenseList } from '@/components/expenses/ExpenseList';
import { Amount } from '@/components/ui/Amount';
import { AppText } from '@/components/ui/AppText';
import { CategoryIcon } from '@/components/ui/CategoryIcon';
import { EmptyState } from '@/components/ui/EmptyState';
import { Screen } from '@/components/ui/Screen';
import { ScreenHeader } from '@/components/ui/ScreenHeader';
import { useActiveLedger } from '@/hooks/useActiveLedger';
import { useCategories } from '@/hooks/useCategories';
import { useCategoryName } from '@/hooks/useCategoryName';
import { useMemberName } from '@/hooks/useMemberName';
import { useRangeFormatter } from '@/hooks/useRangeFormatter';
import { useSpending } from '@/hooks/useSpending';
import type { ExpenseQuery } from '@/utils/expense-filter';

import { ExpenseLoadState } from './ExpenseLoadState';
import { PendingRateBadge } from './PendingRateBadge';

export interface FilteredExpensesProps {
  query: ExpenseQuery;
}

export function FilteredExpenses({ query }: FilteredExpensesProps): ReactElement {
  const { t } = useTranslation(['analytics', 'common']);
  const ledger = useActiveLedger();
  const formatRange = useRangeFormatter();
  const getCategoryName = useCategoryName();
  const getMemberName = useMemberName();
  const category = useCategories(ledger.id).find(({ id }) => id === query.categoryId);
  const { status, retry, expenses, summary } = useSpending(ledger, query, query);

  function getTitle(): string {
    if (category) return getCategoryName(category);
    if (query.isFixed === undefined) return t('expenses');
    return t(query.isFixed ? 'common:fixed' : 'common:variable');
  }

  const details = [
    formatRange(query),
    query.payerId && t('payer.paidBy', { name: getMemberName(ledger, query.payerId) }),
    t('common:expenseCount', { count: expenses.length }),
  ];
  const totalHeader = (
    <YStack alignItems="center" gap="$1" paddingVertical="$2">
      {category && <CategoryIcon category={category} size={52} />}
      <Amount
        amount={fromMinorUnits(summary.total, ledger.currency)}
        currency={ledger.currency}
        align="center"
      />
      <AppText variant="callout" color="textMuted" align="center">
        {details.filter(Boolean).join(' · ')}
      </AppText>
      <PendingRateBadge count={summary.pendingCount} />
    </YStack>
  );
  const hasList = status === 'ready' && expenses.length > 0;

  return (
    <Screen isScrollable={!hasList} header={<ScreenHeader title={getTitle()} />}>
      {hasList && (
        <ExpenseList expenses={expenses} currency={ledger.currency} header={totalHeader} />
      )}
      {status === 'ready' && !hasList && (
        <EmptyState illustration="chart" title={t('empty.title')} message={formatRange(query)} />
      )}
      {status !== 'ready' && <ExpenseLoadState status={status} onRetry={retry} />}
    </Screen>
  );
}
