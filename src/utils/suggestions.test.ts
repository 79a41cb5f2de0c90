import { findNearbyExpenses, getSuggestion, type HistoryExpense } from './suggestions';

const CENTER = { lat: 37.5665, lng: 126.978 };

function createHistoryExpense(overrides: Partial<HistoryExpense> = {}): HistoryExpense {
  return {
    ...CENTER,
    categoryId: 'cafe',
    amount: '4500',
    currency: 'KRW',
    date: '2026-01-10',
    placeLabel: null,
    ...overrides,
  };
}

describe('findNearbyExpenses', () => {
  test.each([
    ['70 m north', { lat: CENTER.lat + 0.00063 }, 1],
    ['80 m north', { lat: CENTER.lat + 0.00072 }, 0],
    ['70 m east', { lng: CENTER.lng + 0.00079 }, 1],
    ['80 m east', { lng: CENTER.lng + 0.00091 }, 0],
    ['without coordinates', { lat: null, lng: null }, 0],
  ])('applies the 75 m radius to an expense %s', (_title, location, expectedCount) => {
    const expenses = [createHistoryExpense(location)];

    expect(findNearbyExpenses(expenses, CENTER)).toHaveLength(expectedCount);
  });

  test('keeps the 20 most recent expenses, newest first', () => {
    const expenses = Array.from({ length: 25 }, (_, index) =>
      createHistoryExpense({ date: `${2000 + index}-01-01` }),
    );

    const dates = findNearbyExpenses(expenses, CENTER).map(({ date }) => date);

    expect([dates[0], dates.at(-1)]).toEqual(['2024-01-01', '2005-01-01']);
  });
});

describe('getSuggestion', () => {
  const lunch = createHistoryExpense({ categoryId: 'food', amount: '9000', placeLabel: 'Noodles' });
  const coffee = createHistoryExpense({ placeLabel: 'Corner Café' });

  test('returns null without nearby expenses', () => {
    expect(getSuggestion([], null)).toBeNull();
  });

  test('suggests the most frequent category with its own label and amounts', () => {
    expect(getSuggestion([lunch, coffee, coffee], null)).toEqual({
      categoryId: 'cafe',
      placeLabel: 'Corner Café',
      amounts: [{ amount: '4500', currency: 'KRW' }],
    });
  });

  test('prefers the most recent category when counts are equal', () => {
    expect(getSuggestion([lunch, coffee], null)?.categoryId).toBe('food');
  });

  test('uses the selected category instead of the most frequent one', () => {
    expect(getSuggestion([lunch, coffee, coffee], 'food')?.placeLabel).toBe('Noodles');
  });

  test('returns null when the selected category has no nearby expense', () => {
    expect(getSuggestion([coffee], 'health')).toBeNull();
  });

  test('offers the three most frequent amounts', () => {
    const expenses = ['1', '2', '3', '4', '4'].map((amount) => createHistoryExpense({ amount }));

    const amounts = getSuggestion(expenses, null)?.amounts.map(({ amount }) => amount);

    expect(amounts).toEqual(['4', '1', '2']);
  });

  test('offers an equal amount in another currency separately', () => {
    const expenses = [coffee, createHistoryExpense({ currency: 'JPY' })];

    const currencies = getSuggestion(expenses, null)?.amounts.map(({ currency }) => currency);

    expect(currencies).toEqual(['KRW', 'JPY']);
  });
});
