import {
  getTotalInRange,
  listCategoryShares,
  summarizeSpending,
  type SummableExpense,
} from './spending-summary';

function buildExpense(
  amountInLedgerCurrency: string | null,
  overrides: Partial<SummableExpense> = {},
): SummableExpense {
  return {
    date: '2026-01-30',
    categoryId: 'food',
    isFixed: false,
    amountInLedgerCurrency,
    ...overrides,
  };
}

test('adds cents without floating-point error', () => {
  const summary = summarizeSpending([buildExpense('0.10'), buildExpense('0.20')], 'USD');

  expect(summary.total).toBe(30n);
});

test('adds two maximum amounts exactly', () => {
  const expense = buildExpense('999999999999');

  expect(summarizeSpending([expense, expense], 'IDR').total).toBe(1_999_999_999_998n);
});

test('counts an expense with a pending rate and omits it from the total', () => {
  const summary = summarizeSpending([buildExpense('4500'), buildExpense(null)], 'KRW');

  expect(summary).toMatchObject({ total: 4500n, pendingCount: 1 });
});

test('totals fixed expenses separately', () => {
  const expenses = [buildExpense('500000', { isFixed: true }), buildExpense('100000')];

  expect(summarizeSpending(expenses, 'KRW').fixedTotal).toBe(500_000n);
});

test('includes both ends of a range in its total', () => {
  const expenses = ['2026-08-31', '2026-09-01', '2026-09-30', '2026-10-01'].map((date) =>
    buildExpense('1000', { date }),
  );

  const total = getTotalInRange(summarizeSpending(expenses, 'KRW'), {
    from: '2026-09-01',
    to: '2026-09-30',
  });

  expect(total).toBe(2000n);
});

test('lists category shares from the largest', () => {
  const expenses = [
    buildExpense('1000', { categoryId: 'cafe' }),
    buildExpense('1000'),
    buildExpense('2000'),
  ];

  expect(listCategoryShares(summarizeSpending(expenses, 'KRW'))).toEqual([
    { categoryId: 'food', total: 3000n, percent: 75 },
    { categoryId: 'cafe', total: 1000n, percent: 25 },
  ]);
});
