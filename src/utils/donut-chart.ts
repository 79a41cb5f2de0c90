import { getFillRatio, sumMinorUnits } from './minor-units';

/** Distances along the circumference, clockwise from the top. */
export interface DonutArc {
  offset: number;
  length: number;
}

/** One arc per total, separated by `gapLength`; a share narrower than the gap keeps half its length. */
export function layOutDonutArcs(
  totals: readonly bigint[],
  circumference: number,
  gapLength: number,
): DonutArc[] {
  const sum = sumMinorUnits(totals);
  let shareOffset = 0;
  return totals.map((total) => {
    const shareLength = getFillRatio(total, sum) * circumference;
    const gap = totals.length > 1 ? Math.min(gapLength, shareLength / 2) : 0;
    const arc = { offset: shareOffset + gap / 2, length: shareLength - gap };
    shareOffset += shareLength;
    return arc;
  });
}
