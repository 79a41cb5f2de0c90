const RATE_FRACTION_DIGIT_COUNT = 4;

/** Cuts a rate for display to four decimals, or to four significant digits below 1. */
export function truncateRate(rate: string): string {
  const [integerDigits = '', fractionDigits = ''] = rate.split('.');
  const leadingZeroCount = integerDigits === '0' ? fractionDigits.search(/[1-9]/) : 0;
  const shownDigits = fractionDigits
    .slice(0, leadingZeroCount + RATE_FRACTION_DIGIT_COUNT)
    .replace(/0+$/, '');
  return shownDigits === '' ? integerDigits : `${integerDigits}.${shownDigits}`;
}
