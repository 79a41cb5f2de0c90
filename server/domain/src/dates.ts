import { addDays } from 'date-fns/addDays';
import { addMonths } from 'date-fns/addMonths';
import { eachMonthOfInterval } from 'date-fns/eachMonthOfInterval';
import { lastDayOfMonth } from 'date-fns/lastDayOfMonth';
import { lightFormat } from 'date-fns/lightFormat';
import { parseISO } from 'date-fns/parseISO';

/** Both ends are inclusive `YYYY-MM-DD` dates. */
export interface DateRange {
  from: string;
  to: string;
}

/** Local midnight of a `YYYY-MM-DD` date or `YYYY-MM` month; `new Date(text)` would give UTC. */
export function parseLocalDate(date: string): Date {
  return parseISO(date);
}

/** The calendar date of `instant` in the process's time zone. */
export function formatLocalDate(instant: Date): string {
  return lightFormat(instant, 'yyyy-MM-dd');
}

/** A formatter is slow to create and holds native memory. Zone names are case-insensitive. */
const formattersByTimeZone = new Map<string, Intl.DateTimeFormat>();

export function getDateInTimeZone(instant: Date, timeZone: string): string {
  const key = timeZone.toLowerCase();
  const formatter =
    formattersByTimeZone.get(key) ??
    new Intl.DateTimeFormat('en-US', {
      timeZone,
      year: 'numeric',
      month: '2-digit',
      day: '2-digit',
    });
  formattersByTimeZone.set(key, formatter);
  const [month, day, year] = formatter.format(instant).split('/');
  return `${year}-${month}-${day}`;
}

export function addDaysToDate(date: string, dayCount: number): string {
  return formatLocalDate(addDays(parseLocalDate(date), dayCount));
}

/** Falls on the last day of a target month that lacks the day of `date`. */
export function addMonthsToDate(date: string, monthCount: number): string {
  return formatLocalDate(addMonths(parseLocalDate(date), monthCount));
}

export function getMonthOfDate(date: string): string {
  return date.slice(0, 7);
}

export function addMonthsToMonth(month: string, monthCount: number): string {
  return getMonthOfDate(addMonthsToDate(`${month}-01`, monthCount));
}

export function getMonthRange(month: string): DateRange {
  return { from: `${month}-01`, to: formatLocalDate(lastDayOfMonth(parseLocalDate(month))) };
}

export function listMonthsInRange({ from, to }: DateRange): string[] {
  return eachMonthOfInterval({ start: parseLocalDate(from), end: parseLocalDate(to) }).map(
    (firstDay) => getMonthOfDate(formatLocalDate(firstDay)),
  );
}
