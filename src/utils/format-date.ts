import { parseLocalDate } from '@daytile/domain/dates';
import { format } from 'date-fns/format';
import { enUS } from 'date-fns/locale/en-US';
import { ko } from 'date-fns/locale/ko';
import type { Language } from '@/i18n/language';

const DATE_LOCALES = { en: enUS, ko };

const DATE_PATTERNS = {
  year: { en: 'yyyy', ko: 'yyyy년' },
  month: { en: 'MMMM', ko: 'M월' },
  monthShort: { en: 'MMM', ko: 'M월' },
  monthYear: { en: 'MMMM yyyy', ko: 'yyyy년 M월' },
  dayMonth: { en: 'd MMMM', ko: 'M월 d일' },
  dayMonthShort: { en: 'd MMM', ko: 'M월 d일' },
  full: { en: 'd MMMM yyyy', ko: 'yyyy년 M월 d일' },
  fullShort: { en: 'd MMM yyyy', ko: 'yyyy년 M월 d일' },
  weekday: { en: 'EEEE', ko: 'EEEE' },
  weekdayShort: { en: 'EEE', ko: 'EEE' },
  weekdayNarrow: { en: 'EEEEE', ko: 'EEEEE' },
  weekdayDayMonth: { en: 'EEEE, d MMMM', ko: 'M월 d일 EEEE' },
  weekdayFull: { en: 'EEE, d MMM yyyy', ko: 'yyyy년 M월 d일 (EEE)' },
  time: { en: 'h:mm a', ko: 'a h:mm' },
} satisfies Record<string, Record<Language, string>>;

export type DateStyle = keyof typeof DATE_PATTERNS;

/** `date` is `YYYY-MM-DD`, `YYYY-MM`, or an ISO instant, which is shown in the device's time zone. */
export function formatDate(date: string, style: DateStyle, language: Language): string {
  return format(parseLocalDate(date), DATE_PATTERNS[style][language], {
    locale: DATE_LOCALES[language],
  });
}

export function isSameYear(date: string, otherDate: string): boolean {
  return date.slice(0, 4) === otherDate.slice(0, 4);
}
