import type { CurrencyCode } from '@daytile/domain/currencies';
import { memo, type ReactElement } from 'react';
import { MonthGrid } from '@/components/calendar/MonthGrid';
import { Skeleton } from '@/components/ui/Skeleton';
import { RADII } from '@/constants/theme';
import { useCalendarMonth } from '@/hooks/useCalendarMonth';
import type { SavedExpense } from '@/hooks/useHomeMonth';
import { useToday } from '@/hooks/useToday';
import { DayCell } from './DayCell';

export interface MonthPageProps {
  ledgerId: string;
  currency: CurrencyCode;
  month: string;
  cellHeight: number;
  savedExpense: SavedExpense | null;
}

export const MonthPage = memo(function MonthPage({
  ledgerId,
  currency,
  month,
  cellHeight,
  savedExpense,
}: MonthPageProps): ReactElement {
  const today = useToday();
  const { status, calendar } = useCalendarMonth({ id: ledgerId, currency }, month);

  function renderDay(date: string): ReactElement {
    if (status === 'loading') return <Skeleton height="100%" radius={RADII.cell} />;
    return (
      <DayCell
        date={date}
        day={calendar.daysByDate.get(date)}
        today={today}
        currency={currency}
        savedExpenseId={savedExpense?.date === date ? savedExpense.id : null}
      />
    );
  }

  return <MonthGrid month={month} cellHeight={cellHeight} renderDay={renderDay} />;
});
