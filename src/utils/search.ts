import { getCategoryName } from '@daytile/domain/categories';
import { CURRENCIES } from '@daytile/domain/currencies';
import type { DateRange } from '@daytile/domain/dates';
import type { MediaType } from '@daytile/domain/media-keys';
import { foldText } from '@daytile/domain/text';

import type { Category, Expense } from '@/api/types';

import type { NumberSeparators } from './format-money';
import { isDateInRange } from './periods';

/** Null or an empty list matches every expense. */
export interface SearchFilters {
  range: DateRange | null;
  categoryIds: string[];
  authorId: string | null;
  costType: 'fixed' | 'variable' | null;
  mediaType: MediaType | 'none' | null;
}

export const EMPTY_SEARCH_FILTERS: SearchFilters = {
  range: null,
  categoryIds: [],
  authorId: null,
  costType: null,
  mediaType: null,
};

/** Takes expenses ascending by date and returns the matches newest first. */
export type ExpenseSearcher = (
  expenses: readonly Expense[],
  query: string,
  filters: SearchFilters,
) => Expense[];

interface SearchTerm {
  text: string;
  /** `text` as a decimal string, when it is a number. */
  decimal: string | null;
}

const CURRENCY_SYMBOLS = Object.values(CURRENCIES).map(({ symbol }) => foldText(symbol));

/** Every word of the query must match a text or an amount. Keep the searcher between queries. */
export function createExpenseSearcher(
  categories: readonly Category[],
  separators: NumberSeparators,
): ExpenseSearcher {
  const namesByCategoryId = new Map(
    categories.map((category) => [
      category.id,
      foldText(`${getCategoryName(category, 'en')} ${getCategoryName(category, 'ko')}`),
    ]),
  );

  // Folding is the slowest step, so it runs on first use and once per distinct text.
  const foldedTexts = new Map<string, string>();

  function containsText(field: string | null, text: string): boolean {
    if (field === null) return false;
    let foldedField = foldedTexts.get(field);
    if (foldedField === undefined) {
      foldedField = foldText(field);
      foldedTexts.set(field, foldedField);
    }
    return foldedField.includes(text);
  }

  function matchesTerm(expense: Expense, { text, decimal }: SearchTerm): boolean {
    const hasText =
      containsText(expense.note, text) ||
      containsText(expense.placeLabel, text) ||
      namesByCategoryId.get(expense.categoryId)?.includes(text);
    if (hasText) return true;
    if (decimal === null) return false;
    return (
      matchesAmount(expense.amount, decimal) ||
      matchesAmount(expense.amountInLedgerCurrency ?? '', decimal)
    );
  }

  return (expenses, query, filters) => {
    const terms = parseQuery(query, separators);
    return expenses
      .filter(
        (expense) =>
          matchesFilters(expense, filters) && terms.every((term) => matchesTerm(expense, term)),
      )
      .reverse();
  };
}

export function hasActiveFilter(filters: SearchFilters): boolean {
  return Object.values(filters).some((value) =>
    Array.isArray(value) ? value.length > 0 : value !== null,
  );
}

function parseQuery(query: string, separators: NumberSeparators): SearchTerm[] {
  return foldText(query)
    .split(/\s+/)
    .filter((text) => text !== '')
    .map((text) => ({ text, decimal: parseDecimal(text, separators) }));
}

function parseDecimal(text: string, separators: NumberSeparators): string | null {
  const symbol = CURRENCY_SYMBOLS.find((candidate) => text.startsWith(candidate)) ?? '';
  const decimal = text
    .slice(symbol.length)
    .replaceAll(separators.group, '')
    .replace(separators.decimal, '.');
  return /^\d+(\.\d*)?$/.test(decimal) ? decimal : null;
}

/** The integer part must be equal: 10 matches 10.00 and 10.50, but not 100. */
function matchesAmount(amount: string, decimal: string): boolean {
  return amount === decimal || amount.startsWith(decimal.includes('.') ? decimal : `${decimal}.`);
}

function matchesFilters(expense: Expense, filters: SearchFilters): boolean {
  const { range, categoryIds, authorId, costType, mediaType } = filters;
  return (
    (range === null || isDateInRange(expense.date, range)) &&
    (categoryIds.length === 0 || categoryIds.includes(expense.categoryId)) &&
    (authorId === null || authorId === expense.authorId) &&
    (costType === null || expense.isFixed === (costType === 'fixed')) &&
    (mediaType === null || mediaType === (expense.media?.type ?? 'none'))
  );
}
