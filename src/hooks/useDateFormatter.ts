import { addDaysToDate } from '@daytile/domain/dates';
import { useMemo } from 'react';
import { i18n } from '@/i18n/i18n';
import { formatDate, isSameYear, type DateStyle } from '@/utils/format-date';
import { useLanguage } from './useLanguage';

interface DateFormatter {
  formatDate: (date: string, style: DateStyle) => string;
  /** "Today", "Yesterday", "22 Jan", or "22 Jan 2025" in another year. */
  formatRelativeDate: (date: string, today: string) => string;
  /** "Friday, 22 January", or "Wed, 22 Jan 2025" in another year. */
  formatDayTitle: (date: string, today: string) => string;
}

export function useDateFormatter(): DateFormatter {
  const language = useLanguage();

  return useMemo(
    () => ({
      formatDate: (date, style) => formatDate(date, style, language),
      formatRelativeDate: (date, today) => {
        if (date === today) return i18n.t('today', { lng: language });
        if (date === addDaysToDate(today, -1)) return i18n.t('yesterday', { lng: language });
        return formatDate(date, isSameYear(date, today) ? 'dayMonthShort' : 'fullShort', language);
      },
      formatDayTitle: (date, today) =>
        formatDate(date, isSameYear(date, today) ? 'weekdayDayMonth' : 'weekdayFull', language),
    }),
    [language],
  );
}
