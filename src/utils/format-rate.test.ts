import { truncateRate } from './format-rate';

test.each([
  ['1350', '1350'],
  ['1350.000', '1350'],
  ['1371.428571428571', '1371.4285'],
  ['0.000740740740741', '0.0007407'],
])('truncates the rate %s to %s', (rate, expectedText) => {
  expect(truncateRate(rate)).toBe(expectedText);
});
