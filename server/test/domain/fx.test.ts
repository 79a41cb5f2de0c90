import { getImpliedRate, resolveRate } from '@daytile/domain/fx';
import { convertAmount, fromMinorUnits } from '@daytile/domain/money';
import fc from 'fast-check';
import { expect, test } from 'vitest';

const OLDER = '2026-01-01T00:00:00.000Z';
const NEWER = '2026-02-01T00:00:00.000Z';
const RATES = [
  { pair: 'USD/KRW', rate: '1350', fetchedAt: NEWER },
  { pair: 'USD/JPY', rate: '155', fetchedAt: OLDER },
];

test('returns a stored rate with its date', () => {
  expect(resolveRate(RATES, 'USD', 'KRW')).toEqual({ rate: '1350', fetchedAt: NEWER });
});

test('derives an inverse rate with 12 significant digits', () => {
  expect(resolveRate(RATES, 'KRW', 'USD')?.rate).toBe('0.000740740740741');
});

test('derives a cross rate with 12 significant digits', () => {
  expect(resolveRate(RATES, 'JPY', 'KRW')?.rate).toBe('8.70967741935');
});

test('dates a cross rate by its older source', () => {
  expect(resolveRate(RATES, 'JPY', 'KRW')?.fetchedAt).toBe(OLDER);
});

test('prefers a newer inverse rate to an older direct rate', () => {
  const rates = [...RATES, { pair: 'JPY/USD', rate: '0.00625', fetchedAt: NEWER }];

  expect(resolveRate(rates, 'USD', 'JPY')?.rate).toBe('160');
});

test('returns null when no rate connects the currencies', () => {
  expect(resolveRate(RATES, 'EUR', 'KRW')).toBeNull();
});

test('reproduces any charged amount from its implied rate', () => {
  const amountArbitrary = fc
    .bigInt({ min: 1n, max: 99_999_999_999_900n })
    .map((minorUnits) => fromMinorUnits(minorUnits, 'USD'));

  fc.assert(
    fc.property(amountArbitrary, amountArbitrary, (amount, chargedAmount) => {
      expect(convertAmount(amount, getImpliedRate(amount, chargedAmount), 'USD')).toBe(
        chargedAmount,
      );
    }),
    { seed: 1, numRuns: 1000 },
  );
});
