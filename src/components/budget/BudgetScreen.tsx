import { getMonthOfDate, getMonthRange } from '@daytile/domain/dates';
import Lock from 'lucide-react-native/icons/lock';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import type { Category } from '@/api/types';
import { ExpenseLoadState } from '@/components/analytics/ExpenseLoadState';
import { InlineMessage } from '@/components/ui/InlineMessage';
import { ListSection } from '@/components/ui/ListSection';
import { Screen } from '@/components/ui/Screen';
import { ScreenHeader } from '@/components/ui/ScreenHeader';
import { useActiveLedger } from '@/hooks/useActiveLedger';
import { useCategories } from '@/hooks/useCategories';
import { useDateFormatter } from '@/hooks/useDateFormatter';
import { useMemberName } from '@/hooks/useMemberName';
import { useMinorUnitsFormatter } from '@/hooks/useMinorUnitsFormatter';
import { useMonthBudget } from '@/hooks/useMonthBudget';
import { useProfile } from '@/hooks/useProfile';
import { useSpending } from '@/hooks/useSpending';
import { useToday } from '@/hooks/useToday';
import { findCategoryAmount, getOverallocatedAmount } from '@/utils/budget';

import { BudgetAmountSheet } from './BudgetAmountSheet';
import { CategoryBudgetRow } from './CategoryBudgetRow';
import { MonthlyBudgetCard } from './MonthlyBudgetCard';

export function BudgetScreen(): ReactElement {
  const { t } = useTranslation('budget');
  const ledger = useActiveLedger();
  const isOwner = useProfile().id === ledger.ownerId;
  const month = getMonthOfDate(useToday());
  const budget = useMonthBudget(ledger.id, month);
  const categories = useCategories(ledger.id).filter(
    ({ id }) => isOwner || findCategoryAmount(budget, id) !== null,
  );
  const { status, retry, summary } = useSpending(ledger, getMonthRange(month));
  const { formatDate } = useDateFormatter();
  const formatMinorUnits = useMinorUnitsFormatter(ledger.currency);
  const getMemberName = useMemberName();
  const [editTarget, setEditTarget] = useState<{ category: Category | null } | null>(null);
  const overallocatedAmount = getOverallocatedAmount(budget, ledger.currency);
  const budgetProps = { budget, summary, currency: ledger.currency };
  const header = <ScreenHeader title={t('title')} />;

  if (status !== 'ready') {
    return (
      <Screen header={header}>
        <ExpenseLoadState status={status} onRetry={retry} />
      </Screen>
    );
  }

  return (
    <Screen header={header}>
      {!isOwner && (
        <InlineMessage
          tone="neutral"
          icon={Lock}
          message={t('ownerOnly', { name: getMemberName(ledger, ledger.ownerId) })}
        />
      )}
      <MonthlyBudgetCard
        {...budgetProps}
        onEdit={isOwner ? () => setEditTarget({ category: null }) : undefined}
      />
      {overallocatedAmount > 0n && (
        <InlineMessage
          tone="warning"
          message={t('overallocated', { amount: formatMinorUnits(overallocatedAmount) })}
        />
      )}
      {categories.length > 0 && (
        <ListSection
          title={t('categories')}
          detail={isOwner ? t('optional') : undefined}
          footnote={isOwner ? t('appliesFrom', { month: formatDate(month, 'month') }) : undefined}
        >
          {categories.map((category) => (
            <CategoryBudgetRow
              key={category.id}
              {...budgetProps}
              category={category}
              onPress={isOwner ? () => setEditTarget({ category }) : undefined}
            />
          ))}
        </ListSection>
      )}
      {editTarget && (
        <BudgetAmountSheet
          budget={budget}
          category={editTarget.category}
          currency={ledger.currency}
          onClose={() => setEditTarget(null)}
        />
      )}
    </Screen>
  );
}
