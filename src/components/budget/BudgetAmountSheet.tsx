import type { CurrencyCode } from '@daytile/domain/currencies';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import type { Budget, Category } from '@/api/types';
import { AmountSheet } from '@/components/keypad/AmountSheet';
import { Button } from '@/components/ui/Button';
import { showToast } from '@/components/ui/show-toast';
import { useAccount } from '@/hooks/useAccount';
import { useCategoryName } from '@/hooks/useCategoryName';
import { useErrorMessage } from '@/hooks/useErrorMessage';
import { findCategoryAmount, setCategoryAmount } from '@/utils/budget';

export interface BudgetAmountSheetProps {
  budget: Budget;
  /** Null for the monthly amount. */
  category: Category | null;
  currency: CurrencyCode;
  onClose: () => void;
}

export function BudgetAmountSheet({
  budget,
  category,
  currency,
  onClose,
}: BudgetAmountSheetProps): ReactElement {
  const { t } = useTranslation(['budget', 'common']);
  const { budgets } = useAccount();
  const getCategoryName = useCategoryName();
  const getErrorMessage = useErrorMessage();
  const currentAmount = category ? findCategoryAmount(budget, category.id) : budget.amount;

  function saveAmount(amount: string | null): void {
    budgets
      .setBudget(category ? setCategoryAmount(budget, category.id, amount) : { ...budget, amount })
      .catch((error: unknown) =>
        showToast({
          tone: 'danger',
          message: getErrorMessage(error),
          action: { label: t('common:actions.retry'), onPress: () => saveAmount(amount) },
        }),
      );
  }

  return (
    <AmountSheet
      isOpen
      onClose={onClose}
      title={
        category ? t('categoryBudget', { name: getCategoryName(category) }) : t('monthlyBudget')
      }
      currency={currency}
      value={currentAmount}
      onSubmit={saveAmount}
    >
      {currentAmount !== null && (
        <Button
          variant="dangerPlain"
          size="small"
          label={t('remove')}
          onPress={() => {
            onClose();
            saveAmount(null);
          }}
        />
      )}
    </AmountSheet>
  );
}
