import type { DateRange } from '@daytile/domain/dates';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import Animated, { FadeIn } from 'react-native-reanimated';

import type { Expense } from '@/api/types';
import { ExpenseRow } from '@/components/expenses/ExpenseRow';
import { ListRow } from '@/components/ui/ListRow';
import { ListSection } from '@/components/ui/ListSection';
import { useDateFormatter } from '@/hooks/useDateFormatter';
import { useRangeFormatter } from '@/hooks/useRangeFormatter';
import { isDateInRange } from '@/utils/periods';

const PREVIEW_ROW_COUNT = 4;

export interface BarExpensesCardProps {
  range: DateRange;
  /** The whole period's expenses, oldest first. */
  periodExpenses: readonly Expense[];
  onSeeAll: () => void;
}

export function BarExpensesCard({
  range,
  periodExpenses,
  onSeeAll,
}: BarExpensesCardProps): ReactElement {
  const { t } = useTranslation(['analytics', 'common']);
  const { formatDate } = useDateFormatter();
  const formatRange = useRangeFormatter();
  const expenses = periodExpenses.filter(({ date }) => isDateInRange(date, range)).reverse();
  const count = expenses.length;

  return (
    <Animated.View entering={FadeIn.duration(160)}>
      <ListSection title={formatRange(range)} detail={t('common:expenseCount', { count })}>
        {expenses.slice(0, PREVIEW_ROW_COUNT).map((expense) => (
          <ExpenseRow
            key={expense.id}
            expense={expense}
            dateText={
              range.from === range.to ? undefined : formatDate(expense.date, 'dayMonthShort')
            }
          />
        ))}
        {count > PREVIEW_ROW_COUNT && <ListRow title={t('seeAll', { count })} onPress={onSeeAll} />}
      </ListSection>
    </Animated.View>
  );
}
