import type { DateRange } from '@daytile/domain/dates';
import { dateSchema } from '@daytile/domain/fields';

import type { Expense } from '@/api/types';

export interface ExpenseFilter {
  payerId?: string;
  categoryId?: string;
  isFixed?: boolean;
}

export type ExpenseQuery = DateRange & ExpenseFilter;

/** An `ExpenseQuery` as route parameters. */
export type ExpenseQueryParams = Partial<Record<keyof ExpenseQuery, string>>;

export function filterExpenses<T extends Pick<Expense, keyof ExpenseFilter>>(
  expenses: readonly T[],
  { payerId, categoryId, isFixed }: ExpenseFilter,
): T[] {
  return expenses.filter(
    (expense) =>
      (payerId === undefined || expense.payerId === payerId) &&
      (categoryId === undefined || expense.categoryId === categoryId) &&
      (isFixed === undefined || expense.isFixed === isFixed),
  );
}

export function serializeExpenseQuery(query: ExpenseQuery): ExpenseQueryParams {
  const { from, to, payerId, categoryId, isFixed } = query;
  return { from, to, payerId, categoryId, isFixed: isFixed?.toString() };
}

/** Null unless `from` and `to` are valid dates in order. */
export function parseExpenseQuery(params: ExpenseQueryParams): ExpenseQuery | null {
  const from = dateSchema.safeParse(params.from).data;
  const to = dateSchema.safeParse(params.to).data;
  if (from === undefined || to === undefined || from > to) return null;
  const { payerId, categoryId, isFixed } = params;
  return {
    from,
    to,
    payerId,
    categoryId,
    isFixed: isFixed === undefined ? undefined : isFixed === 'true',
  };
}
