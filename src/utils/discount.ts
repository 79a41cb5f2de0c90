import { fromMinorUnits, toMinorUnits } from '@daytile/domain/money';
import type { Price } from '@/services/billing';
import { divideRounded } from './minor-units';

export function applyDiscount({ amount, currency }: Price, discountPercent: number): Price {
  const minorUnits = divideRounded(
    toMinorUnits(amount, currency) * BigInt(100 - discountPercent),
    100n,
  );
  return { amount: fromMinorUnits(minorUnits, currency), currency };
}
