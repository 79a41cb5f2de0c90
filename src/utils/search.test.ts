import type { Expense } from '@/api/types';

import { createCategoryRows, createExpenseRow } from '../../test/fakes/api/rows';
import { DEFAULT_SEPARATORS } from './format-money';
import { createExpenseSearcher, EMPTY_SEARCH_FILTERS, type SearchFilters } from './search';

const categories = createCategoryRows('ledger').map((category) => ({
  ...category,
  id: category.name,
}));

const searchExpenses = createExpenseSearcher(categories, DEFAULT_SEPARATORS);

function createRow(fields: Partial<Expense> = {}): Expense {
  return createExpenseRow({ ledgerId: 'ledger', authorId: 'mina', categoryId: 'Café', ...fields });
}

function isMatch(
  fields: Partial<Expense>,
  query: string,
  separators = DEFAULT_SEPARATORS,
): boolean {
  const search = createExpenseSearcher(categories, separators);
  return search([createRow(fields)], query, EMPTY_SEARCH_FILTERS).length === 1;
}

const DOLLAR_FIELDS = {
  amount: '10.50',
  currency: 'USD',
  amountInLedgerCurrency: '14175',
} as const;

test.each<[string, Partial<Expense>, string]>([
  ['a blank query', {}, '  '],
  ['a note without its case or accents', { note: 'Crème Brûlée' }, 'CREME'],
  ['a decomposed Korean note', { note: '김밥'.normalize('NFD') }, '김밥'],
  ['a place label', { placeLabel: 'Noodle Bar' }, 'oodle'],
  ['a category name', {}, 'cafe'],
  ['a default category in the other language', {}, '카페'],
  ['words from different fields', { note: 'Latte', placeLabel: 'Corner' }, 'corner latte 4500'],
  ['an amount with its sign and grouping', {}, '₩4,500'],
  ['the integer part of an amount', DOLLAR_FIELDS, '10'],
  ['an amount without its trailing zero', DOLLAR_FIELDS, '$10.5'],
  ['the converted amount', DOLLAR_FIELDS, '14175'],
  ['a number in a note', { note: 'Bus 472' }, '472'],
])('matches %s', (_title, fields, query) => {
  expect(isMatch(fields, query)).toBe(true);
});

test.each<[string, Partial<Expense>, string]>([
  ['a query with one unmatched word', { note: 'Latte' }, 'latte iced'],
  ['a tenth of the amount', {}, '450'],
  ['another fraction', DOLLAR_FIELDS, '10.6'],
  ['a query read as a regular expression', { note: 'Latte' }, 'l.*e'],
])('does not match %s', (_title, fields, query) => {
  expect(isMatch(fields, query)).toBe(false);
});

test('reads an amount with the separators of the locale', () => {
  expect(isMatch({ amount: '1086.40' }, '1.086,40', { decimal: ',', group: '.' })).toBe(true);
});

test.each<[string, Partial<SearchFilters>, Partial<Expense>]>([
  ['period', { range: { from: '2026-01-01', to: '2026-01-31' } }, { date: '2026-01-31' }],
  ['category', { categoryIds: ['Food', 'Fun'] }, { categoryId: 'Fun' }],
  ['author', { authorId: 'joon' }, { authorId: 'joon' }],
  ['cost type', { costType: 'fixed' }, { isFixed: true }],
])('filters by %s', (_title, filters, matchingFields) => {
  const matchingRow = createRow(matchingFields);
  const expenses = [createRow(), matchingRow];

  const results = searchExpenses(expenses, '', { ...EMPTY_SEARCH_FILTERS, ...filters });

  expect(results).toEqual([matchingRow]);
});

test.each([
  ['none', 1],
  ['photo', 0],
] as const)(
  'applies the media filter "%s" to an expense without media',
  (mediaType, expectedCount) => {
    const expenses = [createRow()];

    const results = searchExpenses(expenses, '', { ...EMPTY_SEARCH_FILTERS, mediaType });

    expect(results).toHaveLength(expectedCount);
  },
);

test('returns the newest expense first', () => {
  const expenses = [createRow({ date: '2025-01-01' }), createRow({ date: '2026-01-01' })];

  const results = searchExpenses(expenses, '', EMPTY_SEARCH_FILTERS);

  expect(results.map(({ date }) => date)).toEqual(['2026-01-01', '2025-01-01']);
});
