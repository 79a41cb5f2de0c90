import { addDaysToDate } from '@daytile/domain/dates';
import { useMemo } from 'react';
import { useTranslation } from 'react-i18next';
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
  const { t } = useTranslation();
  const language = useLanguage();

  return useMemo(
    () => ({
      formatDate: (date, style) => formatDate(date, style, language),
      formatRelativeDate: (date, today) => {
        if (date === today) return t('today');
        if (date === addDaysToDate(today, -1)) return t('yesterday');
        return formatDate(date, isSameYear(date, today) ? 'dayMonthShort' : 'fullShort', language);
      },
      formatDayTitle: (date, today) =>
        formatDate(date, isSameYear(date, today) ? 'weekdayDayMonth' : 'weekdayFull', language),
    }),
    [language, t],
  );
}
