const RATIO_SCALE = 10_000n;

export function sumMinorUnits(values: readonly bigint[]): bigint {
  return values.reduce((sum, value) => sum + value, 0n);
}

export function addToTotal(totals: Map<string, bigint>, key: string, minorUnits: bigint): void {
  totals.set(key, (totals.get(key) ?? 0n) + minorUnits);
}

/** A comparator that sorts in descending order. */
export function compareDescending(left: bigint, right: bigint): number {
  return Number(right - left);
}

/** Rounds half-up; both operands are non-negative. */
export function divideRounded(dividend: bigint, divisor: bigint): bigint {
  return (dividend * 2n + divisor) / (divisor * 2n);
}

/** `part / whole` clamped to 1, for drawing only; 0 when `whole` is 0. */
export function getFillRatio(part: bigint, whole: bigint): number {
  if (whole === 0n) return 0;
  return Math.min(Number((part * RATIO_SCALE) / whole) / Number(RATIO_SCALE), 1);
}
