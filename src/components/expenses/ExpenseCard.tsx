import type { ReactElement } from 'react';
import type { Expense } from '@/api/types';
import { Card } from '@/components/ui/Card';
import { useDateFormatter } from '@/hooks/useDateFormatter';
import { useToday } from '@/hooks/useToday';
import { ExpenseRow } from './ExpenseRow';

export interface ExpenseCardProps {
  expense: Expense;
  /** Opens the expense by default. */
  onPress?: () => void;
}

/** One expense on its own, with its date. */
export function ExpenseCard({ expense, onPress }: ExpenseCardProps): ReactElement {
  const { formatRelativeDate } = useDateFormatter();
  const today = useToday();

  return (
    <Card padding={0} overflow="hidden">
      <ExpenseRow
        expense={expense}
        dateText={formatRelativeDate(expense.date, today)}
        onPress={onPress}
      />
    </Card>
  );
}
