export const MAX_STAMP_COUNT = 5;
export const REFERRAL_CODE_LENGTH = 8;

const DISCOUNT_PERCENT_PER_STAMP = 10;

export function getDiscountPercent(stampCount: number): number {
  return Math.min(stampCount, MAX_STAMP_COUNT) * DISCOUNT_PERCENT_PER_STAMP;
}
