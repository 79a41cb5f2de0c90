import { findCategoryByName, findCounterpartCategory } from '@daytile/domain/categories';
import { expect, test } from 'vitest';

const CAFE = { name: 'Café', defaultKey: 'cafe', isOther: false } as const;
const OTHER = { name: 'Other', defaultKey: 'other', isOther: true } as const;

test.each(['CAFE', 'Cafe\u0301', '카페', '카페'.normalize('NFD')])(
  'finds Café by the name %s',
  (name) => {
    expect(findCategoryByName([OTHER, CAFE], name)).toBe(CAFE);
  },
);

test('takes the category of the same name in another ledger', () => {
  expect(findCounterpartCategory([OTHER, CAFE], { name: 'café', defaultKey: null })).toBe(CAFE);
});

test('takes Other when the other ledger lacks the name', () => {
  expect(findCounterpartCategory([CAFE, OTHER], { name: 'Pets', defaultKey: null })).toBe(OTHER);
});
