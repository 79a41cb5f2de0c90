import { filterExpenses, parseExpenseQuery, serializeExpenseQuery } from './expense-filter';

const RENT = { payerId: 'mina', categoryId: 'housing', isFixed: true };
const COFFEE = { payerId: 'joon', categoryId: 'cafe', isFixed: false };

test.each([
  [{}, [RENT, COFFEE]],
  [{ payerId: 'joon' }, [COFFEE]],
  [{ categoryId: 'housing' }, [RENT]],
  [{ isFixed: false }, [COFFEE]],
  [{ payerId: 'joon', isFixed: true }, []],
])('filterExpenses applies %j', (filter, expected) => {
  expect(filterExpenses([RENT, COFFEE], filter)).toEqual(expected);
});

test('parseExpenseQuery restores a serialised query', () => {
  const query = { from: '2026-01-01', to: '2026-01-31', payerId: 'mina', isFixed: false };

  expect(parseExpenseQuery(serializeExpenseQuery(query))).toEqual(query);
});

test.each([{}, { from: '2026-02-30', to: '2026-03-01' }, { from: '2026-03-02', to: '2026-03-01' }])(
  'parseExpenseQuery rejects %j',
  (params) => {
    expect(parseExpenseQuery(params)).toBeNull();
  },
);
