import type { CurrencyCode } from '@daytile/domain/currencies';
import type { Coordinates } from '@/services/location';

const NEARBY_RADIUS_METERS = 75;
const METERS_PER_DEGREE = 111_195;

/** Older expenses at the same location are ignored, so that a price change takes effect. */
const MAX_NEARBY_EXPENSE_COUNT = 20;
const MAX_SUGGESTED_AMOUNT_COUNT = 3;

export interface SuggestedAmount {
  amount: string;
  currency: CurrencyCode;
}

export interface HistoryExpense extends SuggestedAmount {
  categoryId: string;
  date: string;
  lat: number | null;
  lng: number | null;
  placeLabel: string | null;
}

export interface Suggestion {
  categoryId: string;
  placeLabel: string | null;
  amounts: SuggestedAmount[];
}

/** The most recent expenses within `NEARBY_RADIUS_METERS` of `center`, newest first. */
export function findNearbyExpenses<T extends HistoryExpense>(
  expenses: readonly T[],
  center: Coordinates,
): T[] {
  // An equirectangular projection is accurate to centimetres at this distance.
  const longitudeScale = Math.cos((center.lat * Math.PI) / 180);
  const radiusDegrees = NEARBY_RADIUS_METERS / METERS_PER_DEGREE;
  return expenses
    .filter(
      ({ lat, lng }) =>
        lat !== null &&
        lng !== null &&
        Math.hypot(lat - center.lat, (lng - center.lng) * longitudeScale) <= radiusDegrees,
    )
    .sort((left, right) => right.date.localeCompare(left.date))
    .slice(0, MAX_NEARBY_EXPENSE_COUNT);
}

/**
 * Two shops can share one radius, so the label and the amounts come from a single category:
 * `selectedCategoryId`, or the most frequent one while that is null.
 */
export function getSuggestion(
  nearbyExpenses: readonly HistoryExpense[],
  selectedCategoryId: string | null,
): Suggestion | null {
  const categoryId =
    selectedCategoryId ??
    rankByFrequency(nearbyExpenses, (expense) => expense.categoryId)[0]?.categoryId;
  const expenses = nearbyExpenses.filter((expense) => expense.categoryId === categoryId);
  if (categoryId === undefined || expenses.length === 0) return null;
  return {
    categoryId,
    placeLabel: expenses.find(({ placeLabel }) => placeLabel)?.placeLabel ?? null,
    amounts: rankByFrequency(expenses, ({ amount, currency }) => `${amount} ${currency}`)
      .slice(0, MAX_SUGGESTED_AMOUNT_COUNT)
      .map(({ amount, currency }) => ({ amount, currency })),
  };
}

/** The first item of each key, most frequent key first; equal counts keep the input order. */
function rankByFrequency<T>(items: readonly T[], getKey: (item: T) => string): T[] {
  const groups = new Map<string, { item: T; count: number }>();
  for (const item of items) {
    const group = groups.get(getKey(item)) ?? { item, count: 0 };
    groups.set(getKey(item), { ...group, count: group.count + 1 });
  }
  return [...groups.values()]
    .sort((left, right) => right.count - left.count)
    .map(({ item }) => item);
}
