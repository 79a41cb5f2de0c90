import {
  changePeriodUnit,
  countDaysInRange,
  getComparisonRanges,
  getPeriod,
  listSubranges,
  shiftPeriod,
} from './periods';

describe('getPeriod', () => {
  test.each(['2026-08-31', '2026-09-01', '2026-09-06'])(
    'starts the week of %s on Monday',
    (date) => {
      expect(getPeriod('week', date)).toMatchObject({ from: '2026-08-31', to: '2026-09-06' });
    },
  );

  test('ends February of a leap year on the 29th', () => {
    expect(getPeriod('month', '2028-02-10')).toMatchObject({ to: '2028-02-29' });
  });

  test('spans a calendar year', () => {
    expect(getPeriod('year', '2026-12-31')).toMatchObject({ from: '2026-01-01', to: '2026-12-31' });
  });
});

describe('shiftPeriod', () => {
  test('moves a week across a year boundary', () => {
    expect(shiftPeriod(getPeriod('week', '2027-01-05'), -1)).toMatchObject({
      from: '2026-12-28',
      to: '2027-01-03',
    });
  });

  test('moves from January 31 to February', () => {
    expect(shiftPeriod(getPeriod('month', '2026-01-31'), 1)).toMatchObject({
      from: '2026-02-01',
      to: '2026-02-28',
    });
  });
});

describe('changePeriodUnit', () => {
  test('keeps today in view when the period contains it', () => {
    const period = changePeriodUnit(getPeriod('year', '2026-05-20'), 'month', '2026-05-20');

    expect(period.from).toBe('2026-05-01');
  });

  test('keeps the start of a past period in view', () => {
    const period = changePeriodUnit(getPeriod('month', '2025-03-15'), 'year', '2026-05-20');

    expect(period.from).toBe('2025-01-01');
  });
});

describe('getComparisonRanges', () => {
  test.each([
    ['week', '2026-09-02', { from: '2026-08-24', to: '2026-08-26' }],
    ['month', '2026-02-04', { from: '2026-01-01', to: '2026-01-04' }],
    ['month', '2026-03-30', { from: '2026-02-01', to: '2026-02-28' }],
    ['year', '2028-02-29', { from: '2027-01-01', to: '2027-02-28' }],
  ] as const)('compares a %s in progress on %s with the same span', (unit, today, expected) => {
    expect(getComparisonRanges(getPeriod(unit, today), today)?.previous).toEqual(expected);
  });

  test('compares a finished month with the whole previous month', () => {
    const ranges = getComparisonRanges(getPeriod('month', '2026-02-01'), '2026-06-15');

    expect(ranges?.previous).toMatchObject({ from: '2026-01-01', to: '2026-01-31' });
  });

  test('returns null for a future period', () => {
    expect(getComparisonRanges(getPeriod('month', '2026-07-01'), '2026-06-15')).toBeNull();
  });
});

test.each([
  ['week', 7],
  ['month', 31],
  ['year', 12],
] as const)('listSubranges divides a %s into %i ranges', (unit, expectedCount) => {
  expect(listSubranges(getPeriod(unit, '2026-03-08'))).toHaveLength(expectedCount);
});

test('countDaysInRange includes both ends', () => {
  expect(countDaysInRange({ from: '2027-01-22', to: '2027-01-31' })).toBe(10);
});
