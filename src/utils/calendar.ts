import type { CurrencyCode } from '@daytile/domain/currencies';
import { parseLocalDate } from '@daytile/domain/dates';
import { fromMinorUnits } from '@daytile/domain/money';
import { getWeeksInMonth } from 'date-fns/getWeeksInMonth';
import { shallow } from 'zustand/vanilla/shallow';
import type { DayCover, Expense } from '@/api/types';
import { compareIsoText, groupExpensesByDate } from './expense-days';
import { summarizeSpending } from './spending-summary';

export type TintStep = 1 | 2 | 3 | 4;

export interface CalendarDay {
  /** Leaves out expenses whose rate is pending. */
  total: string;
  pendingCount: number;
  tintStep: TintStep;
  /** A chosen cover without media shows as the day's tint. */
  cover: Expense | null;
  expenses: Expense[];
}

export interface CalendarMonth {
  total: string;
  pendingCount: number;
  /** Holds only the dates that have an expense. */
  daysByDate: ReadonlyMap<string, CalendarDay>;
}

export const MONDAY = 1;

const TINT_STEPS = [1, 2, 3, 4] as const;

/** The quartile of `total` among `nonZeroTotals`; a total of zero takes the lightest step. */
export function getTintStep(total: bigint, nonZeroTotals: readonly bigint[]): TintStep {
  const rank = nonZeroTotals.filter((otherTotal) => otherTotal <= total).length;
  const step = Math.ceil((TINT_STEPS.length * rank) / nonZeroTotals.length);
  return TINT_STEPS[step - 1] ?? 1;
}

/** The chosen expense while it is still on this day, else the earliest created one with media. */
export function selectCover(
  dayExpenses: readonly Expense[],
  chosenExpenseId: string | undefined,
): Expense | null {
  const [earliestWithMedia = null] = dayExpenses
    .filter(({ media }) => media !== null)
    .sort((left, right) => compareIsoText(left.createdAt, right.createdAt));
  return dayExpenses.find(({ id }) => id === chosenExpenseId) ?? earliestWithMedia;
}

export function buildCalendarMonth(
  monthExpenses: readonly Expense[],
  dayCovers: readonly DayCover[],
  currency: CurrencyCode,
): CalendarMonth {
  const { total, totalsByDate, pendingCount } = summarizeSpending(monthExpenses, currency);
  const nonZeroTotals = [...totalsByDate.values()].filter((dayTotal) => dayTotal > 0n);
  const coverIdsByDate = new Map(dayCovers.map(({ date, expenseId }) => [date, expenseId]));
  const daysByDate = new Map<string, CalendarDay>();

  groupExpensesByDate(monthExpenses).forEach((expenses, date) => {
    const dayTotal = totalsByDate.get(date) ?? 0n;
    daysByDate.set(date, {
      total: fromMinorUnits(dayTotal, currency),
      pendingCount: expenses.filter((expense) => expense.amountInLedgerCurrency === null).length,
      tintStep: getTintStep(dayTotal, nonZeroTotals),
      cover: selectCover(expenses, coverIdsByDate.get(date)),
      expenses,
    });
  });
  return { total: fromMinorUnits(total, currency), pendingCount, daysByDate };
}

/** Compares the values that a tile shows or announces. */
export function isSameTile(left: CalendarDay | undefined, right: CalendarDay | undefined): boolean {
  if (!left || !right) return left === right;
  return (
    left.total === right.total &&
    left.pendingCount === right.pendingCount &&
    left.tintStep === right.tintStep &&
    left.expenses.length === right.expenses.length &&
    shallow(left.cover?.media, right.cover?.media)
  );
}

export function countWeeksInMonth(month: string): number {
  return getWeeksInMonth(parseLocalDate(month), { weekStartsOn: MONDAY });
}

/** The one that a person entered last; an occurrence of a rule only when there is no other. */
export function findLatestExpense(expenses: readonly Expense[]): Expense | null {
  const enteredExpenses = expenses.filter(({ recurringId }) => recurringId === null);
  return (enteredExpenses.length > 0 ? enteredExpenses : expenses).reduce<Expense | null>(
    (latest, expense) => (latest && latest.createdAt > expense.createdAt ? latest : expense),
    null,
  );
}
