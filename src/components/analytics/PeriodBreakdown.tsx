import { getMonthOfDate } from '@daytile/domain/dates';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import type { Ledger } from '@/api/types';
import { BudgetSection } from '@/components/budget/BudgetSection';
import { Card } from '@/components/ui/Card';
import { EmptyState } from '@/components/ui/EmptyState';
import type { Spending } from '@/hooks/useSpending';
import type { ExpenseFilter } from '@/utils/expense-filter';
import type { Period } from '@/utils/periods';

import { CategoryCard } from './CategoryCard';
import { FixedSplitCard } from './FixedSplitCard';
import { openExpenseList } from './open-expense-list';

export interface PeriodBreakdownProps {
  ledger: Ledger;
  period: Period;
  payerId: string | undefined;
  spending: Spending;
}

export function PeriodBreakdown({
  ledger,
  period,
  payerId,
  spending: { expenses, summary },
}: PeriodBreakdownProps): ReactElement {
  const { t } = useTranslation('analytics');
  const isEmpty = expenses.length === 0;
  // A budget covers the whole ledger for one month.
  const hasBudgetScope = period.unit === 'month' && payerId === undefined;

  function openFilteredList(filter: ExpenseFilter): void {
    openExpenseList({ ...period, payerId, ...filter });
  }

  return (
    <>
      {isEmpty && (
        <Card>
          <EmptyState
            isCompact
            illustration="chart"
            title={t('empty.title')}
            message={t('empty.message')}
          />
        </Card>
      )}
      <FixedSplitCard
        summary={summary}
        currency={ledger.currency}
        onSelect={(isFixed) => openFilteredList({ isFixed })}
      />
      <CategoryCard
        ledger={ledger}
        summary={summary}
        onSelect={(categoryId) => openFilteredList({ categoryId })}
      />
      {hasBudgetScope && !isEmpty && (
        <BudgetSection
          ledger={ledger}
          month={getMonthOfDate(period.from)}
          summary={summary}
          onSelectCategory={(categoryId) => openFilteredList({ categoryId })}
        />
      )}
    </>
  );
}
