import type { Budget } from '@/api/types';

import {
  findBudgetForMonth,
  getBudgetUsage,
  getDailyAllowance,
  getOverallocatedAmount,
  resolveBudget,
  setCategoryAmount,
} from './budget';

const MARCH_BUDGET: Budget = {
  ledgerId: 'home',
  month: '2026-03',
  amount: '2000000',
  categoryAmounts: [{ categoryId: 'cafe', amount: '50000' }],
};

describe('findBudgetForMonth', () => {
  const budgets = [{ month: '2026-03' }, { month: '2026-09' }, { month: '2026-06' }];

  test.each([
    ['2026-02', undefined],
    ['2026-03', '2026-03'],
    ['2026-08', '2026-06'],
    ['2027-01', '2026-09'],
  ])('applies to %s the budget of %s', (month, expectedMonth) => {
    expect(findBudgetForMonth(budgets, month)?.month).toBe(expectedMonth);
  });
});

describe('getBudgetUsage', () => {
  test('reports what is left', () => {
    expect(getBudgetUsage(2_000_000n, 1_419_400n)).toMatchObject({
      remaining: 580_600n,
      overspent: 0n,
      fillRatio: 0.7097,
    });
  });

  test('does not treat an exactly spent budget as overspent', () => {
    expect(getBudgetUsage(1000n, 1000n)).toMatchObject({
      remaining: 0n,
      overspent: 0n,
      fillRatio: 1,
    });
  });

  test('reports overspending with a full bar', () => {
    expect(getBudgetUsage(1000n, 1250n)).toMatchObject({
      remaining: 0n,
      overspent: 250n,
      fillRatio: 1,
    });
  });
});

describe('getDailyAllowance', () => {
  test('counts today among the days left', () => {
    expect(getDailyAllowance(580_600n, '2027-01', '2027-01-22')).toBe(58_060n);
  });

  test('rounds down so that the days never exceed the budget', () => {
    expect(getDailyAllowance(200n, '2027-01', '2027-01-29')).toBe(66n);
  });

  test('spreads a future month over all its days', () => {
    expect(getDailyAllowance(2800n, '2027-02', '2027-01-22')).toBe(100n);
  });

  test('returns null for a finished month', () => {
    expect(getDailyAllowance(2800n, '2026-12', '2027-01-01')).toBeNull();
  });
});

describe('resolveBudget', () => {
  const june = { ledgerId: 'home', month: '2026-06' };

  test('carries an earlier budget into the requested month', () => {
    expect(resolveBudget([MARCH_BUDGET], [{ id: 'cafe' }], june)).toEqual({
      ...MARCH_BUDGET,
      ...june,
    });
  });

  test('omits the amount of a deleted category', () => {
    expect(resolveBudget([MARCH_BUDGET], [{ id: 'food' }], june).categoryAmounts).toEqual([]);
  });

  test('has no amounts before the first budget', () => {
    expect(resolveBudget([], [], june)).toEqual({ ...june, amount: null, categoryAmounts: [] });
  });
});

describe('setCategoryAmount', () => {
  test('replaces the amount of a category', () => {
    expect(setCategoryAmount(MARCH_BUDGET, 'cafe', '70000').categoryAmounts).toEqual([
      { categoryId: 'cafe', amount: '70000' },
    ]);
  });

  test('removes the category for a null amount', () => {
    expect(setCategoryAmount(MARCH_BUDGET, 'cafe', null).categoryAmounts).toEqual([]);
  });
});

test.each([
  ['30000', 20_000n],
  ['50000', 0n],
  [null, 0n],
])(
  'getOverallocatedAmount of 50,000 in categories under a budget of %s is %s',
  (amount, expected) => {
    expect(getOverallocatedAmount({ ...MARCH_BUDGET, amount }, 'KRW')).toBe(expected);
  },
);
