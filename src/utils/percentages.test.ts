import fc from 'fast-check';

import { sumMinorUnits } from './minor-units';
import { allocatePercentages, getChangePercent } from './percentages';

const PROPERTY_OPTIONS = { seed: 20260131, numRuns: 300 };
const totalsArbitrary = fc.array(fc.bigInt(1n, 10n ** 18n), { minLength: 1, maxLength: 200 });

describe('allocatePercentages', () => {
  test('gives three equal categories 34, 33 and 33', () => {
    expect(allocatePercentages([10_000n, 10_000n, 10_000n])).toEqual([34, 33, 33]);
  });

  test('splits 500,000 and 100,000 into 83 and 17', () => {
    expect(allocatePercentages([500_000n, 100_000n])).toEqual([83, 17]);
  });

  test('returns zeros when nothing was spent', () => {
    expect(allocatePercentages([0n, 0n])).toEqual([0, 0]);
  });

  test('always totals 100', () => {
    fc.assert(
      fc.property(totalsArbitrary, (totals) => {
        expect(allocatePercentages(totals).reduce((sum, percent) => sum + percent)).toBe(100);
      }),
      PROPERTY_OPTIONS,
    );
  });

  test('rounds every exact share either down or up', () => {
    fc.assert(
      fc.property(totalsArbitrary, (totals) => {
        const sum = sumMinorUnits(totals);
        const percentages = allocatePercentages(totals);

        const increments = totals.map(
          (total, index) => Number(percentages[index]) - Number((total * 100n) / sum),
        );

        expect(increments.filter((increment) => increment !== 0 && increment !== 1)).toEqual([]);
      }),
      PROPERTY_OPTIONS,
    );
  });
});

describe('getChangePercent', () => {
  test.each([
    [92n, 100n, -8],
    [250n, 100n, 150],
    [1015n, 1000n, 2],
    [999n, 1000n, 0],
    [0n, 100n, -100],
  ])('reports %s against %s as %i', (current, previous, expected) => {
    expect(getChangePercent(current, previous)).toBe(expected);
  });

  test('returns null without previous spending', () => {
    expect(getChangePercent(100n, 0n)).toBeNull();
  });
});
