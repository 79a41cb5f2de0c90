import { addDaysToDate } from '@daytile/domain/dates';
import { isExists } from 'date-fns/isExists';
import type { Cell } from './table';

export const DATE_ORDERS = ['dmy', 'mdy', 'ymd'] as const;

export type DateOrder = (typeof DATE_ORDERS)[number];

/** What a cell means under each order; null where it is no date in that order. */
export type DateReadings = Record<DateOrder, string | null>;

const MONTH_NAME = /\b(jan|feb|mar|apr|may|jun|jul|aug|sep|oct|nov|dec)[a-z]*/;
const MONTH_PREFIXES = 'jan feb mar apr may jun jul aug sep oct nov dec'.split(' ');
const TIME_OF_DAY = /t?\d{1,2}:\d{2}(:\d{2}([.,]\d+)?)?(\s*(z|utc|gmt)?[+-]\d{2}:?\d{0,2}\b)?/;
/** `10 am` and `15시 30분`, but not the day in `07/21 pm 3:05`. */
const TIME_WITH_UNIT = /\b\d{1,2} ?([ap]m\b(?! ?\d{1,2}:)|시|분|초)/;
const ANY_TIME = new RegExp(`${TIME_OF_DAY.source}|${TIME_WITH_UNIT.source}`, 'g');
const NUMERIC_DATE = /\d+[/.-]\d+[/.-]\d+/;
const COMPACT_DATE = /^(\d{4})(\d{2})(\d{2})$/;
const SERIAL_DATE = /^\d{5}([.,]\d+)?$/;
const SERIAL_DATE_EPOCH = '1899-12-30';
const FIRST_TWO_DIGIT_YEAR_OF_1900S = 90;

function expandYear(year: string): number {
  if (year.length === 4) return Number(year);
  return Number(year) + (Number(year) >= FIRST_TWO_DIGIT_YEAR_OF_1900S ? 1900 : 2000);
}

function formatDate(year = '', month = '', day = ''): string | null {
  if (![2, 4].includes(year.length) || month.length > 2 || day.length > 2) return null;
  const fullYear = expandYear(year);
  if (!isExists(fullYear, Number(month) - 1, Number(day))) return null;
  return `${fullYear}-${month.padStart(2, '0')}-${day.padStart(2, '0')}`;
}

function createUnambiguousReadings(date: string | null): DateReadings {
  return { dmy: date, mdy: date, ymd: date };
}

/** The date is taken as written: a time of day or a UTC offset never moves it. */
export function parseDateReadings(cell: Cell): DateReadings {
  const text = String(cell).toLowerCase().replace(ANY_TIME, ' ').trim();
  if (SERIAL_DATE.test(text)) {
    return createUnambiguousReadings(addDaysToDate(SERIAL_DATE_EPOCH, Number.parseInt(text, 10)));
  }
  const [first = '', second, third] = text.replace(COMPACT_DATE, '$1-$2-$3').match(/\d+/g) ?? [];
  // Beside a numeric date, `mar.` is Tuesday in French or Spanish.
  const monthPrefix = NUMERIC_DATE.test(text) ? undefined : MONTH_NAME.exec(text)?.[1];
  if (monthPrefix !== undefined) {
    const month = String(MONTH_PREFIXES.indexOf(monthPrefix) + 1);
    return createUnambiguousReadings(
      first.length === 4 ? formatDate(first, month, second) : formatDate(second, month, first),
    );
  }
  if (first.length === 4 || text.includes('년')) {
    return createUnambiguousReadings(formatDate(first, second, third));
  }
  return {
    dmy: formatDate(third, second, first),
    mdy: formatDate(third, first, second),
    ymd: formatDate(first, second, third),
  };
}

/** The orders that read the most cells. More than one remains only if they disagree on a cell. */
export function listPlausibleDateOrders(column: readonly DateReadings[]): DateOrder[] {
  const counts = DATE_ORDERS.map((order) => column.filter((readings) => readings[order]).length);
  const orders = DATE_ORDERS.filter((_, index) => counts[index] === Math.max(...counts));
  return column.some((readings) => isAmbiguousDate(readings, orders)) ? orders : orders.slice(0, 1);
}

export function isAmbiguousDate(readings: DateReadings, orders: readonly DateOrder[]): boolean {
  const [firstOrder = 'ymd'] = orders;
  return orders.some((order) => readings[order] !== readings[firstOrder]);
}
