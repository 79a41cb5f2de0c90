import {
  convertAmount,
  findAmountError,
  fromMinorUnits,
  roundAmount,
  sumAmounts,
  toMinorUnits,
} from '@daytile/domain/money';
import fc from 'fast-check';
import { expect, test } from 'vitest';

test('converts 10.00 USD at 1350 to 13500 KRW', () => {
  expect(convertAmount('10.00', '1350', 'KRW')).toBe('13500');
});

test('rounds a converted amount half-up', () => {
  expect(convertAmount('1.15', '1350', 'KRW')).toBe('1553');
});

test('prints an amount with the decimals of its currency', () => {
  expect(roundAmount('86.4', 'EUR')).toBe('86.40');
});

test.each(['0', '-1', '1000000000000'])('reports the amount %s as out of range', (amount) => {
  expect(findAmountError(amount, 'KRW')).toBe('amount_range');
});

test('reports decimals in a currency without decimals', () => {
  expect(findAmountError('10.50', 'KRW')).toBe('amount_precision');
});

test('accepts the largest amount', () => {
  expect(findAmountError('999999999999', 'IDR')).toBeNull();
});

test('sums beyond the largest single amount', () => {
  expect(sumAmounts(['999999999999', '999999999999'], 'IDR')).toBe('1999999999998');
});

test('sums cents without a binary rounding error', () => {
  expect(sumAmounts(['0.10', '0.2'], 'USD')).toBe('0.30');
});

test('restores any signed number of minor units from its decimal string', () => {
  fc.assert(
    fc.property(fc.bigInt({ min: -(10n ** 25n), max: 10n ** 25n }), (minorUnits) => {
      expect(toMinorUnits(fromMinorUnits(minorUnits, 'USD'), 'USD')).toBe(minorUnits);
    }),
    { seed: 1 },
  );
});
