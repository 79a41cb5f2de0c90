import { formatDate } from './format-date';

test.each([
  ['2027-01-22', 'weekdayDayMonth', 'en', 'Friday, 22 January'],
  ['2027-01-22', 'weekdayDayMonth', 'ko', '1월 22일 금요일'],
  ['2026-09-01', 'fullShort', 'en', '1 Sep 2026'],
  ['2027-01', 'monthYear', 'en', 'January 2027'],
  ['2027-01', 'monthYear', 'ko', '2027년 1월'],
] as const)('formats %s in style %s and language %s as %s', (date, style, language, expected) => {
  expect(formatDate(date, style, language)).toBe(expected);
});
