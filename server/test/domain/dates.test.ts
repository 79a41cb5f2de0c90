import {
  addDaysToDate,
  addMonthsToMonth,
  formatLocalDate,
  getDateInTimeZone,
  getMonthRange,
  listMonthsInRange,
  parseLocalDate,
} from '@daytile/domain/dates';
import { afterEach, expect, test, vi } from 'vitest';

afterEach(() => {
  vi.unstubAllEnvs();
});

test.each(['America/Los_Angeles', 'Asia/Seoul'])(
  'keeps a picked date unchanged in %s',
  (timeZone) => {
    vi.stubEnv('TZ', timeZone);

    expect(formatLocalDate(parseLocalDate('2026-09-01'))).toBe('2026-09-01');
  },
);

test('adds a day across the end of daylight saving time', () => {
  vi.stubEnv('TZ', 'America/Los_Angeles');

  expect(addDaysToDate('2026-11-01', 1)).toBe('2026-11-02');
});

test('returns the date of an instant in another time zone', () => {
  expect(getDateInTimeZone(new Date('2025-12-31T15:00:00Z'), 'Asia/Seoul')).toBe('2026-01-01');
});

test('ends February of a leap year on the 29th', () => {
  expect(getMonthRange('2028-02')).toEqual({ from: '2028-02-01', to: '2028-02-29' });
});

test('subtracts a month across a year boundary', () => {
  expect(addMonthsToMonth('2026-01', -1)).toBe('2025-12');
});

test('lists both months of a week that spans two', () => {
  expect(listMonthsInRange({ from: '2025-12-29', to: '2026-01-04' })).toEqual([
    '2025-12',
    '2026-01',
  ]);
});
