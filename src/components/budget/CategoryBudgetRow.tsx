import type { CurrencyCode } from '@daytile/domain/currencies';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import type { Budget, Category } from '@/api/types';
import { CategoryIcon } from '@/components/ui/CategoryIcon';
import { ListRow } from '@/components/ui/ListRow';
import { useCategoryName } from '@/hooks/useCategoryName';
import { useMinorUnitsFormatter } from '@/hooks/useMinorUnitsFormatter';
import { findCategoryAmount } from '@/utils/budget';
import type { SpendingSummary } from '@/utils/spending-summary';

import { BudgetRow } from './BudgetRow';

export interface CategoryBudgetRowProps {
  category: Category;
  budget: Budget;
  summary: SpendingSummary;
  currency: CurrencyCode;
  onPress?: () => void;
}

export function CategoryBudgetRow({
  category,
  budget,
  summary,
  currency,
  onPress,
}: CategoryBudgetRowProps): ReactElement {
  const { t } = useTranslation('budget');
  const getCategoryName = useCategoryName();
  const formatMinorUnits = useMinorUnitsFormatter(currency);
  const limitAmount = findCategoryAmount(budget, category.id);
  const spent = summary.totalsByCategoryId.get(category.id) ?? 0n;
  const rowProps = {
    title: getCategoryName(category),
    leading: <CategoryIcon category={category} />,
    onPress,
  };

  if (limitAmount === null) {
    const subtitle = spent > 0n ? t('spent', { amount: formatMinorUnits(spent) }) : undefined;
    return <ListRow {...rowProps} subtitle={subtitle} value={t('notSet')} />;
  }
  return (
    <BudgetRow
      {...rowProps}
      limitAmount={limitAmount}
      spent={spent}
      currency={currency}
      color={category.color}
    />
  );
}
