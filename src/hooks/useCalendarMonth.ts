import { useMemo } from 'react';
import type { Ledger } from '@/api/types';
import { buildCalendarMonth, type CalendarMonth } from '@/utils/calendar';
import { useDayCovers } from './useDayCovers';
import { useMonthExpenses } from './useMonthExpenses';

export function useCalendarMonth(
  { id, currency }: Ledger,
  month: string,
): ReturnType<typeof useMonthExpenses> & { calendar: CalendarMonth } {
  const { status, expenses, retry } = useMonthExpenses(id, month);
  const dayCovers = useDayCovers(id);
  const calendar = useMemo(
    () => buildCalendarMonth(expenses, dayCovers, currency),
    [expenses, dayCovers, currency],
  );
  return { status, expenses, retry, calendar };
}
