import { sumAmounts } from '@daytile/domain/money';
import {
  DEFAULT_SEPARATORS,
  formatCompactAmount,
  formatDecimal,
  formatMoney,
} from './format-money';

const GERMAN_SEPARATORS = { decimal: ',', group: '.' };

describe('formatMoney', () => {
  test.each([
    ['4500', 'KRW', '₩4,500'],
    ['0', 'KRW', '₩0'],
    ['10', 'USD', '$10.00'],
    ['1234.5', 'TWD', 'NT$1,234.50'],
    ['-302600', 'KRW', '−₩302,600'],
    ['12.3', 'CHF', 'CHF\u00A012.30'],
  ] as const)('formats %s %s as %s', (amount, currency, expected) => {
    expect(formatMoney(amount, currency, DEFAULT_SEPARATORS)).toBe(expected);
  });

  test('uses the separators of the region', () => {
    expect(formatMoney('1086.40', 'EUR', GERMAN_SEPARATORS)).toBe('€1.086,40');
  });

  test('shows the total of two maximum IDR amounts without decimals', () => {
    const total = sumAmounts(['999999999999', '999999999999'], 'IDR');

    expect(formatMoney(total, 'IDR', DEFAULT_SEPARATORS)).toBe('Rp\u00A01,999,999,999,998');
  });

  test('keeps digits beyond the precision of a double', () => {
    expect(formatMoney('12345678901234567.89', 'USD', DEFAULT_SEPARATORS)).toBe(
      '$12,345,678,901,234,567.89',
    );
  });
});

describe('formatDecimal', () => {
  test('keeps a trailing separator that is being typed', () => {
    expect(formatDecimal('1086.', GERMAN_SEPARATORS)).toBe('1.086,');
  });

  test('does not group the fraction', () => {
    expect(formatDecimal('0.000740741', DEFAULT_SEPARATORS)).toBe('0.000740741');
  });
});

describe('formatCompactAmount', () => {
  test.each([
    ['0.04', 'en', '0.04'],
    ['4.50', 'en', '4.5'],
    ['86.40', 'en', '86'],
    ['999.60', 'en', '1k'],
    ['4500', 'en', '4.5k'],
    ['9000', 'en', '9k'],
    ['12400', 'en', '12k'],
    ['999600', 'en', '1M'],
    ['1999999999998', 'en', '2T'],
    ['950', 'ko', '950'],
    ['4500', 'ko', '4.5천'],
    ['9990', 'ko', '1만'],
    ['12000', 'ko', '1.2만'],
    ['862000', 'ko', '86만'],
    ['150000000', 'ko', '1.5억'],
  ] as const)('formats %s in %s as %s', (amount, language, expected) => {
    expect(formatCompactAmount(amount, language, DEFAULT_SEPARATORS)).toBe(expected);
  });

  test('uses the decimal separator of the region', () => {
    expect(formatCompactAmount('4500', 'en', GERMAN_SEPARATORS)).toBe('4,5k');
  });
});
