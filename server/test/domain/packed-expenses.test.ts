import {
  packExpense,
  unpackExpense,
  type PackedExpense,
  type UnpackedExpense,
} from '@daytile/domain/packed-expenses';
import { expect, test } from 'vitest';

// Devices store this form, so every later release must read these positions.
const PACKED: PackedExpense = [
  'expense',
  'author',
  'payer',
  'category',
  '10.00',
  'USD',
  '1350',
  '13500',
  '2026-05-15',
  'Latte',
  true,
  ['media', 'video', 720, 1280, 4.5, 'hash', true],
  37.5,
  127,
  'Seoul',
  'rule',
  '2026-05-15T01:00:00.000Z',
  '2026-05-16T02:00:00.000Z',
];

const EXPENSE: UnpackedExpense = {
  id: 'expense',
  ledgerId: 'ledger',
  authorId: 'author',
  payerId: 'payer',
  categoryId: 'category',
  amount: '10.00',
  currency: 'USD',
  fxRate: '1350',
  amountInLedgerCurrency: '13500',
  date: '2026-05-15',
  note: 'Latte',
  isFixed: true,
  media: {
    key: 'media.mp4',
    thumbKey: 'media.thumb.jpg',
    type: 'video',
    width: 720,
    height: 1280,
    durationSec: 4.5,
    fingerprint: 'hash',
    uploadState: 'uploaded',
  },
  lat: 37.5,
  lng: 127,
  placeLabel: 'Seoul',
  recurringId: 'rule',
  createdAt: '2026-05-15T01:00:00.000Z',
  updatedAt: '2026-05-16T02:00:00.000Z',
};

test('reads each field from its position', () => {
  expect(unpackExpense('ledger', PACKED)).toEqual(EXPENSE);
});

test('writes each field to its position', () => {
  expect(packExpense(EXPENSE)).toEqual(PACKED);
});

test('restores a payer who is the author', () => {
  const expense = { ...EXPENSE, payerId: 'author' };

  expect(unpackExpense('ledger', packExpense(expense))).toEqual(expense);
});
