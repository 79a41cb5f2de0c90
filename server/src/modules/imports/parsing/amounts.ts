import Big from 'big.js';
import type { Cell } from './table';

export const DECIMAL_SEPARATORS = ['.', ','] as const;

export type DecimalSeparator = (typeof DECIMAL_SEPARATORS)[number];

export interface AmountReadings {
  /** The unsigned value under each decimal separator; null where the digits contradict it. */
  values: Record<DecimalSeparator, string | null>;
  isNegative: boolean;
  /** The sign, code or word beside the digits, such as `₩`, `EUR` or `원`. */
  currencyText: string;
}

const AMOUNT = /^(\D*?)([.,]?\d(?:[\d.,]*\d)?(?:e[+-]?\d{1,2})?)(\D*)$/i;
const IGNORED_CHARACTERS = /[\s'’]/g;
const MINUS_SIGN = /[-−–]/;
const SIGN_CHARACTERS = /[-−–+().,]/g;

/** The Swiss and German `12.-` and `12,-` stand for a whole amount, not a negative one. */
const WHOLE_AMOUNT_SUFFIX = /(?<=\d)[.,][-–]+/;
const DECIMAL_POINT_NUMBER = /^(\d*|[1-9]\d{0,2}(,\d{2,3})*,\d{3})(\.\d+)?(e[+-]?\d+)?$/i;

/** A double holds 15 digits; those beyond are the noise in values such as 4.4999999999999996. */
const SIGNIFICANT_DIGIT_COUNT = 15;
const MAX_AMOUNT_TEXT_LENGTH = 60;

function parseDecimalPointNumber(digits: string): string | null {
  if (!DECIMAL_POINT_NUMBER.test(digits)) return null;
  return new Big(digits.replaceAll(',', '')).prec(SIGNIFICANT_DIGIT_COUNT).toFixed();
}

function swapSeparators(digits: string): string {
  return digits.replace(/[.,]/g, (separator) => (separator === '.' ? ',' : '.'));
}

/** Returns null when `cell` holds no number. */
export function parseAmountReadings(cell: Cell): AmountReadings | null {
  const text = String(cell)
    .normalize('NFKC')
    .replace(IGNORED_CHARACTERS, '')
    .replace(WHOLE_AMOUNT_SUFFIX, '')
    .replace(/(?<=\p{L})\.(?=\d)/u, '');
  const match = text.length <= MAX_AMOUNT_TEXT_LENGTH ? AMOUNT.exec(text) : null;
  if (!match) return null;
  const [, prefix = '', digits = '', suffix = ''] = match;
  const decimalCommaDigits = typeof cell === 'number' ? digits : swapSeparators(digits);
  return {
    values: {
      '.': parseDecimalPointNumber(digits),
      ',': parseDecimalPointNumber(decimalCommaDigits),
    },
    isNegative: MINUS_SIGN.test(prefix + suffix) || (prefix.includes('(') && suffix.includes(')')),
    currencyText: (prefix + suffix).replace(SIGN_CHARACTERS, ''),
  };
}

/** The separator that the column's unambiguous cells agree on, such as `,` from `4,50`. */
export function findDecimalSeparator(
  column: readonly (AmountReadings | null)[],
): DecimalSeparator | undefined {
  const separators = DECIMAL_SEPARATORS.filter((separator) =>
    column.some((readings) => readings?.values[separator] && !isValidWithEitherSeparator(readings)),
  );
  return separators.length === 1 ? separators[0] : undefined;
}

function isValidWithEitherSeparator({ values }: AmountReadings): boolean {
  return values['.'] !== null && values[','] !== null;
}

/** True for `1,250` and `1.250`. */
export function isAmbiguousAmount(readings: AmountReadings | null): boolean {
  return (
    readings !== null &&
    isValidWithEitherSeparator(readings) &&
    readings.values['.'] !== readings.values[',']
  );
}

/** For a currency without decimals: `4,500` then shows that `,` groups thousands. */
export function dropFractionalReading(readings: AmountReadings | null): AmountReadings | null {
  if (!readings || !isAmbiguousAmount(readings)) return readings;
  const keepWhole = (value: string | null): string | null => (value?.includes('.') ? null : value);
  const { '.': pointValue, ',': commaValue } = readings.values;
  return { ...readings, values: { '.': keepWhole(pointValue), ',': keepWhole(commaValue) } };
}

/** Without a `separator`, an ambiguous cell reads as grouped thousands. */
export function resolveAmount(
  { values }: AmountReadings,
  separator: DecimalSeparator | undefined,
): string | null {
  const { '.': pointValue, ',': commaValue } = values;
  if (pointValue === null || commaValue === null) return pointValue ?? commaValue;
  if (separator) return values[separator];
  return new Big(pointValue).gt(commaValue) ? pointValue : commaValue;
}
