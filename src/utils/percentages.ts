import { compareDescending, divideRounded, sumMinorUnits } from './minor-units';

/**
 * Whole percentages that total 100, by the largest remainder method; the earlier value wins a tie.
 * All are 0 when the values total 0.
 */
export function allocatePercentages(values: readonly bigint[]): number[] {
  const total = sumMinorUnits(values);
  if (total === 0n) return values.map(() => 0);

  const shares = values.map((value, index) => ({
    index,
    floor: Number((value * 100n) / total),
    remainder: (value * 100n) % total,
  }));
  const unallocatedCount = shares.reduce((count, { floor }) => count - floor, 100);
  const roundedUpShares = [...shares]
    .sort(
      (left, right) =>
        compareDescending(left.remainder, right.remainder) || left.index - right.index,
    )
    .slice(0, unallocatedCount);
  return shares.map((share) => share.floor + (roundedUpShares.includes(share) ? 1 : 0));
}

/** The signed change in whole percent, or null when `previous` is 0. */
export function getChangePercent(current: bigint, previous: bigint): number | null {
  if (previous === 0n) return null;
  return current >= previous
    ? Number(divideRounded((current - previous) * 100n, previous))
    : Number(-divideRounded((previous - current) * 100n, previous));
}
