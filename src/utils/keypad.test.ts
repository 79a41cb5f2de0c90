import type { CurrencyCode } from '@daytile/domain/currencies';
import {
  adaptToCurrency,
  applyKey,
  createKeypadState,
  evaluateExpression,
  formatExpression,
  getAmountLimits,
  type KeypadKey,
  type KeypadState,
} from './keypad';

function applyKeys(
  keys: KeypadKey[],
  currency: CurrencyCode,
  initialState = createKeypadState(),
): KeypadState {
  return keys.reduce((state, key) => applyKey(state, key, getAmountLimits(currency)), initialState);
}

describe('applyKey', () => {
  test.each<[string, KeypadKey[], string]>([
    ['appends digits', ['4', '5', '0', '0'], '4500'],
    ['appends three zeros for 000', ['4', '000'], '4000'],
    ['drops leading zeros', ['000', '0', '7'], '7'],
    ['drops leading zeros of a later operand', ['1', '+', '0', '7'], '1+7'],
    ['prefixes a leading separator with zero', ['.', '5'], '0.5'],
    ['ignores a second separator', ['1', '.', '5', '.'], '1.5'],
    ['ignores a leading operator', ['-', '5'], '5'],
    ['replaces a trailing operator', ['5', '+', '-'], '5-'],
    ['replaces a trailing separator with an operator', ['5', '.', '+'], '5+'],
    ['deletes across an operator', ['1', '2', '+', 'backspace', 'backspace'], '1'],
    ['ignores backspace when empty', ['backspace'], ''],
    ['clears every operand', ['1', '+', '2', 'clear'], ''],
  ])('%s', (_title, keys, expectedExpression) => {
    expect(applyKeys(keys, 'USD').expression).toBe(expectedExpression);
  });

  test('rejects a third decimal and keeps the typed digits', () => {
    const state = applyKeys(['1', '.', '2', '3', '4'], 'USD');

    expect(state).toMatchObject({ expression: '1.23', error: 'amount_precision' });
  });

  test('rejects a separator for a currency without decimals', () => {
    const state = applyKeys(['1', '.'], 'KRW');

    expect(state).toMatchObject({ expression: '1', error: 'amount_precision' });
  });

  test('rejects a thirteenth digit and keeps the largest amount', () => {
    const state = applyKeys(Array<KeypadKey>(13).fill('9'), 'IDR');

    expect(state).toMatchObject({ expression: '999999999999', error: 'amount_range' });
  });

  test('clears the error on the next accepted key', () => {
    expect(applyKeys(['1', '.', '2'], 'KRW').error).toBeNull();
  });

  test('replaces a prefilled value with the first digit', () => {
    expect(applyKeys(['7', '0'], 'USD', createKeypadState('10.00')).expression).toBe('70');
  });

  test('keeps a prefilled value as the operand of an operator', () => {
    expect(applyKeys(['+', '5'], 'KRW', createKeypadState('4500')).expression).toBe('4500+5');
  });
});

describe('evaluateExpression', () => {
  test.each<[string, CurrencyCode, string]>([
    ['', 'KRW', '0'],
    ['86.4', 'EUR', '86.40'],
    ['12.', 'USD', '12.00'],
    ['0.1+0.2', 'USD', '0.30'],
    ['4500+300-800', 'KRW', '4000'],
    ['4500+', 'KRW', '4500'],
    ['100-250', 'KRW', '-150'],
    ['999999999999+999999999999', 'IDR', '1999999999998'],
  ])('evaluates "%s" %s to %s', (expression, currency, expectedAmount) => {
    expect(evaluateExpression(expression, currency)).toBe(expectedAmount);
  });
});

describe('adaptToCurrency', () => {
  test('rounds 10.50 USD to a whole number for KRW', () => {
    const state = applyKeys(['1', '0', '.', '5', '0'], 'USD');

    expect(adaptToCurrency(state, 'USD', 'KRW').expression).toBe('11');
  });

  test('rounds the result of an expression once', () => {
    const state = applyKeys(['1', '.', '5', '+', '1', '.', '5'], 'USD');

    expect(adaptToCurrency(state, 'USD', 'KRW').expression).toBe('3');
  });

  test('keeps an expression that the new currency can represent', () => {
    const state = applyKeys(['1', '0', '+', '5'], 'KRW');

    expect(adaptToCurrency(state, 'KRW', 'USD').expression).toBe('10+5');
  });
});

test('formatExpression uses the separators of the locale', () => {
  expect(formatExpression('1086.4+2-3.', { decimal: ',', group: '.' })).toBe('1.086,4 + 2 − 3,');
});
