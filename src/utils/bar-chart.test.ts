import { buildBarChartData, type BarChartData } from './bar-chart';
import { getPeriod, type Period } from './periods';
import { summarizeSpending } from './spending-summary';

const JANUARY = getPeriod('month', '2026-01-01');

function buildChart(
  amountsByDate: Record<string, string>,
  today: string,
  period: Period = JANUARY,
): BarChartData {
  const expenses = Object.entries(amountsByDate).map(([date, amountInLedgerCurrency]) => ({
    date,
    amountInLedgerCurrency,
    categoryId: 'food',
    isFixed: false,
  }));
  return buildBarChartData(period, summarizeSpending(expenses, 'KRW'), today);
}

test('includes January 30 in the January chart when today is February 4', () => {
  const { bars } = buildChart({ '2026-01-30': '4500' }, '2026-02-04');

  expect(bars[29]).toMatchObject({ from: '2026-01-30', total: 4500n, heightRatio: 1 });
});

test('counts the first day of a month in that month of the year chart', () => {
  const year = getPeriod('year', '2026-09-01');

  const { bars } = buildChart({ '2026-09-01': '4500' }, '2026-12-31', year);

  expect(bars.filter(({ total }) => total > 0n)).toMatchObject([{ from: '2026-09-01' }]);
});

test('scales similar totals linearly to the largest', () => {
  const { bars } = buildChart({ '2026-01-01': '40000', '2026-01-02': '20000' }, '2026-02-04');

  expect(bars.slice(0, 3).map(({ heightRatio }) => heightRatio)).toEqual([1, 0.5, 0]);
});

test('truncates a rent day so that the other bars stay readable', () => {
  const amountsByDate = { '2026-01-01': '850000', '2026-01-02': '20000', '2026-01-03': '15000' };

  const { bars } = buildChart(amountsByDate, '2026-02-04');

  expect(bars[0]).toMatchObject({ heightRatio: 1, isTruncated: true });
  expect(bars[2]).toMatchObject({ heightRatio: 0.6, isTruncated: false });
});

test('averages a month in progress over its elapsed days', () => {
  const { average } = buildChart({ '2026-01-01': '40000', '2026-01-20': '9000' }, '2026-01-04');

  expect(average).toBe(10_000n);
});

test('averages a finished month over all its days', () => {
  expect(buildChart({ '2026-01-01': '31000' }, '2026-02-04').average).toBe(1000n);
});

test('returns zeros for an empty period', () => {
  const { bars, average } = buildChart({}, '2025-06-01');

  expect(average).toBe(0n);
  expect(bars.filter(({ heightRatio }) => heightRatio !== 0)).toEqual([]);
});
