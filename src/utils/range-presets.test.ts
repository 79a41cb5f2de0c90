import { getPresetRange, setRangeBound } from './range-presets';

const TODAY = '2026-01-15';
const JANUARY = { from: '2026-01-01', to: '2026-01-31' };

test('last month crosses the year boundary', () => {
  expect(getPresetRange('lastMonth', TODAY)).toEqual({
    from: '2025-12-01',
    to: '2025-12-31',
  });
});

test('last month is all of February on 31 March', () => {
  expect(getPresetRange('lastMonth', '2026-03-31')).toEqual({
    from: '2026-02-01',
    to: '2026-02-28',
  });
});

test('a first start date gives a range that ends today', () => {
  expect(setRangeBound(null, 'from', '2025-06-01', TODAY)).toEqual({
    from: '2025-06-01',
    to: TODAY,
  });
});

test('a start date after the end date moves the end date', () => {
  expect(setRangeBound(JANUARY, 'from', '2026-02-10', TODAY)).toEqual({
    from: '2026-02-10',
    to: '2026-02-10',
  });
});

test('an end date before the start date moves the start date', () => {
  expect(setRangeBound(JANUARY, 'to', '2025-12-20', TODAY)).toEqual({
    from: '2025-12-20',
    to: '2025-12-20',
  });
});
