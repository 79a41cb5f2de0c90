import type { DateRange } from '@daytile/domain/dates';

import { isSameYear } from '@/utils/format-date';
import { getPeriod, isSameRange } from '@/utils/periods';

import { useDateFormatter } from './useDateFormatter';
import { useToday } from './useToday';

/** Names a range as a day, a month or a year when it is one, and otherwise by its two ends. */
export function useRangeFormatter(): (range: DateRange) => string {
  const { formatDate, formatDayTitle } = useDateFormatter();
  const today = useToday();

  return (range) => {
    const { from, to } = range;
    if (from === to) return formatDayTitle(from, today);
    if (isSameRange(range, getPeriod('month', from))) return formatDate(from, 'monthYear');
    if (isSameRange(range, getPeriod('year', from))) return formatDate(from, 'year');
    const style = isSameYear(to, today) ? 'dayMonthShort' : 'fullShort';
    return `${formatDate(from, style)} – ${formatDate(to, style)}`;
  };
}
