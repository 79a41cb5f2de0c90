import type { Expense } from '@/api/types';

type DatedExpense = Pick<Expense, 'date' | 'createdAt'>;

/** Keeps the order of `expenses` within each date. */
export function groupExpensesByDate<T extends DatedExpense>(
  expenses: readonly T[],
): Map<string, T[]> {
  const expensesByDate = new Map<string, T[]>();
  for (const expense of expenses) {
    const dayExpenses = expensesByDate.get(expense.date);
    if (dayExpenses) dayExpenses.push(expense);
    else expensesByDate.set(expense.date, [expense]);
  }
  return expensesByDate;
}

/** Orders ISO dates or instants ascending; `localeCompare` is slow on Hermes. */
export function compareIsoText(left: string, right: string): number {
  return Number(left > right) - Number(left < right);
}

/** Dates descending, and each date's expenses from the last created to the first. */
export function listDaysNewestFirst<T extends DatedExpense>(
  expenses: readonly T[],
): { date: string; expenses: T[] }[] {
  return [...groupExpensesByDate(expenses)]
    .sort(([left], [right]) => compareIsoText(right, left))
    .map(([date, dayExpenses]) => ({
      date,
      expenses: dayExpenses.sort((left, right) => compareIsoText(right.createdAt, left.createdAt)),
    }));
}
