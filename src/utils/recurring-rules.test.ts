import type { Schedule } from '@daytile/domain/recurrence';

import { getMonthlyRuleTotal, getRuleStatus, listScheduledRules } from './recurring-rules';

const RENT: Schedule = {
  interval: 'monthly',
  startDate: '2026-01-31',
  endDate: null,
  paused: false,
  lastGeneratedDate: null,
};

describe('getRuleStatus', () => {
  test.each([
    ['active', {}],
    ['paused', { paused: true }],
    ['ended', { endDate: '2026-04-29' }],
    ['ended', { endDate: '2026-03-31', paused: true }],
  ])('is %s for %j', (expectedStatus, overrides) => {
    expect(getRuleStatus({ ...RENT, ...overrides }, '2026-04-10')).toBe(expectedStatus);
  });
});

test('listScheduledRules orders rules by next due date', () => {
  const rules = [
    { ...RENT, name: 'Rent' },
    { ...RENT, name: 'Transit pass', startDate: '2026-01-15' },
  ];

  expect(listScheduledRules(rules, '2026-04-10')).toMatchObject([
    { rule: { name: 'Transit pass' }, nextDueDate: '2026-04-15' },
    { rule: { name: 'Rent' }, nextDueDate: '2026-04-30' },
  ]);
});

describe('getMonthlyRuleTotal', () => {
  const dollarRule = { amount: '10.00', currency: 'USD', interval: 'monthly' } as const;

  test.each([
    ['weekly', '52000'],
    ['monthly', '12000'],
    ['yearly', '1000'],
  ] as const)('counts a %s rule of 12,000 as %s', (interval, expectedAmount) => {
    const rule = { amount: '12000', currency: 'KRW', interval } as const;

    expect(getMonthlyRuleTotal([rule], 'KRW', () => null).amount).toBe(expectedAmount);
  });

  test('converts a rule in another currency', () => {
    expect(getMonthlyRuleTotal([dollarRule], 'KRW', () => '1350').amount).toBe('13500');
  });

  test('counts a rule without a rate as pending', () => {
    expect(getMonthlyRuleTotal([dollarRule], 'KRW', () => null)).toEqual({
      amount: '0',
      pendingCount: 1,
    });
  });
});
