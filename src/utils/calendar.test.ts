import type { Expense, Media } from '@/api/types';
import {
  buildCalendarMonth,
  countWeeksInMonth,
  findLatestExpense,
  getTintStep,
  isSameTile,
  selectCover,
} from './calendar';

const PHOTO: Media = {
  key: 'photo.jpg',
  thumbKey: 'photo.thumb.jpg',
  type: 'photo',
  width: 1200,
  height: 1600,
  durationSec: null,
  uploadState: 'uploaded',
  fingerprint: null,
};

function buildExpense(fields: Partial<Expense>): Expense {
  return {
    id: 'expense',
    ledgerId: 'ledger',
    authorId: 'user',
    payerId: 'user',
    categoryId: 'cafe',
    amount: '4500',
    currency: 'KRW',
    amountInLedgerCurrency: '4500',
    fxRate: '1',
    date: '2026-01-30',
    note: null,
    isFixed: false,
    media: null,
    lat: null,
    lng: null,
    placeLabel: null,
    recurringId: null,
    createdAt: '2026-01-30T09:00:00.000Z',
    updatedAt: '2026-01-30T09:00:00.000Z',
    ...fields,
  };
}

const morningPhoto = buildExpense({
  id: 'morning',
  media: PHOTO,
  createdAt: '2026-01-30T08:00:00.000Z',
});
const eveningPhoto = buildExpense({
  id: 'evening',
  media: PHOTO,
  createdAt: '2026-01-30T19:00:00.000Z',
});
const earlyFare = buildExpense({ id: 'fare', createdAt: '2026-01-30T06:00:00.000Z' });
const pendingExpense = buildExpense({
  amount: '10.00',
  currency: 'USD',
  amountInLedgerCurrency: null,
  fxRate: null,
});

describe('getTintStep', () => {
  test('gives each quarter of the totals its own step', () => {
    const totals = [1n, 2n, 3n, 4n, 5n, 6n, 7n, 800n];

    expect(totals.map((total) => getTintStep(total, totals))).toEqual([1, 1, 2, 2, 3, 3, 4, 4]);
  });

  test('gives equal totals the step of the last of them', () => {
    const totals = [5n, 5n, 5n, 9n];

    expect(totals.map((total) => getTintStep(total, totals))).toEqual([3, 3, 3, 4]);
  });

  test('gives the only day with spending the darkest step', () => {
    expect(getTintStep(4500n, [4500n])).toBe(4);
  });

  test('gives a zero total the lightest step in a month without totals', () => {
    expect(getTintStep(0n, [])).toBe(1);
  });
});

describe('selectCover', () => {
  test('defaults to the earliest created expense with media', () => {
    expect(selectCover([earlyFare, eveningPhoto, morningPhoto], undefined)).toBe(morningPhoto);
  });

  test('prefers the chosen expense', () => {
    expect(selectCover([morningPhoto, eveningPhoto], eveningPhoto.id)).toBe(eveningPhoto);
  });

  test('falls back to the default when the chosen expense has left the day', () => {
    expect(selectCover([morningPhoto], eveningPhoto.id)).toBe(morningPhoto);
  });

  test('returns null for a day without media', () => {
    expect(selectCover([earlyFare], undefined)).toBeNull();
  });
});

describe('buildCalendarMonth', () => {
  test('sums each day separately', () => {
    const expenses = [morningPhoto, eveningPhoto, buildExpense({ date: '2026-01-31' })];

    const { daysByDate } = buildCalendarMonth(expenses, [], 'KRW');

    expect([...daysByDate].map(([date, { total }]) => [date, total])).toEqual([
      ['2026-01-30', '9000'],
      ['2026-01-31', '4500'],
    ]);
  });

  test('leaves a pending rate out of the total and counts it', () => {
    const calendar = buildCalendarMonth([earlyFare, pendingExpense], [], 'KRW');

    expect(calendar).toMatchObject({ total: '4500', pendingCount: 1 });
  });

  test('keeps a day whose only expense has a pending rate', () => {
    const { daysByDate } = buildCalendarMonth([pendingExpense], [], 'KRW');

    expect(daysByDate.get('2026-01-30')).toMatchObject({
      total: '0',
      pendingCount: 1,
      tintStep: 1,
    });
  });

  test('sums two maximum amounts exactly', () => {
    const expense = buildExpense({ currency: 'IDR', amountInLedgerCurrency: '999999999999' });

    expect(buildCalendarMonth([expense, expense], [], 'IDR').total).toBe('1999999999998');
  });

  test('applies a day cover to its date', () => {
    const dayCover = { ledgerId: 'ledger', date: '2026-01-30', expenseId: eveningPhoto.id };

    const { daysByDate } = buildCalendarMonth([morningPhoto, eveningPhoto], [dayCover], 'KRW');

    expect(daysByDate.get('2026-01-30')?.cover).toBe(eveningPhoto);
  });
});

test.each([
  ['2027-02', 4],
  ['2027-01', 5],
  ['2026-08', 6],
])('countWeeksInMonth gives %s %i weeks from Monday', (month, weekCount) => {
  expect(countWeeksInMonth(month)).toBe(weekCount);
});

test('findLatestExpense returns the one created last', () => {
  expect(findLatestExpense([morningPhoto, eveningPhoto, earlyFare])).toBe(eveningPhoto);
});

test('findLatestExpense prefers an entered expense to a later occurrence of a rule', () => {
  const occurrence = buildExpense({ recurringId: 'rent', createdAt: '2026-01-31T00:00:00.000Z' });

  expect(findLatestExpense([morningPhoto, occurrence])).toBe(morningPhoto);
});

describe('isSameTile', () => {
  function buildDay(...fieldsList: Partial<Expense>[]): Parameters<typeof isSameTile>[0] {
    const expenses = fieldsList.map(buildExpense);
    return buildCalendarMonth(expenses, [], 'KRW').daysByDate.get('2026-01-30');
  }

  test('ignores a change that the tile does not show', () => {
    const day = buildDay({ media: PHOTO });

    expect(isSameTile(day, buildDay({ media: { ...PHOTO }, note: 'Latte' }))).toBe(true);
  });

  test.each<[string, Partial<Expense>[]]>([
    ['the total', [{ media: PHOTO, amountInLedgerCurrency: '5000' }]],
    ['the count', [{ media: PHOTO }, { amountInLedgerCurrency: '0' }]],
    ["the cover's upload state", [{ media: { ...PHOTO, uploadState: 'uploading' } }]],
    ['the removal of every expense', []],
  ])('detects %s', (_change, fieldsList) => {
    expect(isSameTile(buildDay({ media: PHOTO }), buildDay(...fieldsList))).toBe(false);
  });
});
