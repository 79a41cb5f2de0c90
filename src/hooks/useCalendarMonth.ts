import { useMemo } from 'react';
import type { Ledger } from '@/api/types';
import { buildCalendarMonth, type CalendarMonth } from '@/utils/calendar';
import { useDayCovers } from './useDayCovers';
import { useMonthExpenses } from './useMonthExpenses';

export function useCalendarMonth(
  { id, currency }: Pick<Ledger, 'id' | 'currency'>,
  month: string,
): ReturnType<typeof useMonthExpenses> & { calendar: CalendarMonth } {
  const result = useMonthExpenses(id, month);
  const { expenses } = result;
  const dayCovers = useDayCovers(id);
  const calendar = useMemo(
    () => buildCalendarMonth(expenses, dayCovers, currency),
    [expenses, dayCovers, currency],
  );
  return { ...result, calendar };
}
