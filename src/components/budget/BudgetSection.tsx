import { router } from 'expo-router';
import Target from 'lucide-react-native/icons/target';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import type { Ledger } from '@/api/types';
import { IconCircle } from '@/components/ui/IconCircle';
import { ListSection } from '@/components/ui/ListSection';
import { useCategories } from '@/hooks/useCategories';
import { useMonthBudget } from '@/hooks/useMonthBudget';
import { findCategoryAmount } from '@/utils/budget';
import type { SpendingSummary } from '@/utils/spending-summary';

import { BudgetRow } from './BudgetRow';
import { CategoryBudgetRow } from './CategoryBudgetRow';

export interface BudgetSectionProps {
  ledger: Ledger;
  month: string;
  summary: SpendingSummary;
  onSelectCategory: (categoryId: string) => void;
}

/** A bar for each amount of the month's budget; nothing when the month has none. */
export function BudgetSection({
  ledger,
  month,
  summary,
  onSelectCategory,
}: BudgetSectionProps): ReactElement | null {
  const { t } = useTranslation('budget');
  const budget = useMonthBudget(ledger.id, month);
  const categories = useCategories(ledger.id).filter(
    ({ id }) => findCategoryAmount(budget, id) !== null,
  );
  if (budget.amount === null && categories.length === 0) return null;

  return (
    <ListSection title={t('title')}>
      {budget.amount !== null && (
        <BudgetRow
          title={t('monthlyBudget')}
          leading={<IconCircle icon={Target} />}
          limitAmount={budget.amount}
          spent={summary.total}
          currency={ledger.currency}
          onPress={() => router.push('/budget')}
        />
      )}
      {categories.map((category) => (
        <CategoryBudgetRow
          key={category.id}
          category={category}
          budget={budget}
          summary={summary}
          currency={ledger.currency}
          onPress={() => onSelectCategory(category.id)}
        />
      ))}
    </ListSection>
  );
}
