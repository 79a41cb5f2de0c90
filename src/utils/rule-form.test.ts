import {
  adaptAmountToCurrency,
  canFallOnMonthEnd,
  createRuleFormValues,
  isEndDateValid,
  parseRuleFields,
} from './rule-form';

test.each([
  ['10.50', 'KRW', '11'],
  ['4500', 'USD', '4500.00'],
  ['0.40', 'KRW', null],
  [null, 'USD', null],
] as const)('adaptAmountToCurrency turns %s in %s into %s', (amount, currency, expected) => {
  expect(adaptAmountToCurrency(amount, currency)).toBe(expected);
});

test.each([
  [null, true],
  ['2026-01-31', true],
  ['2026-01-30', false],
])('isEndDateValid of %s after a start on 2026-01-31 is %s', (endDate, expected) => {
  expect(isEndDateValid({ startDate: '2026-01-31', endDate })).toBe(expected);
});

test.each([
  ['monthly', '2026-01-29', true],
  ['monthly', '2026-01-28', false],
  ['weekly', '2026-01-31', false],
] as const)('canFallOnMonthEnd of a %s rule from %s is %s', (interval, startDate, expected) => {
  expect(canFallOnMonthEnd({ interval, startDate })).toBe(expected);
});

test('parseRuleFields trims the name', () => {
  const values = {
    ...createRuleFormValues('KRW', 'mina', '2026-01-31'),
    name: ' Rent ',
    amount: '850000',
    categoryId: 'housing',
  };

  expect(parseRuleFields(values).name).toBe('Rent');
});
