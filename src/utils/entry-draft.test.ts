import type { Category } from '@/api/types';
import type { CapturedMedia } from '@/services/captured-media';

import { createCategoryRows, createExpenseRow, createLedgerRow } from '../../test/fakes/api/rows';
import { PREPARED_PHOTO } from '../../test/fakes/test-device';
import {
  createEditDraft,
  createNewDraft,
  getRetainedRate,
  resolveEntryValues,
  type DraftContext,
  type EntryDraft,
  type EntryValues,
} from './entry-draft';

const TODAY = '2026-05-15';
const ledger = createLedgerRow('mina');
const categories = createCategoryRows(ledger.id);
const newDraft = createNewDraft({
  ledger,
  userId: 'mina',
  media: null,
  date: null,
  fallbackDate: TODAY,
});

function getCategory(name: string, source = categories): Category {
  const category = source.find((candidate) => candidate.name === name);
  if (!category) throw new Error(`no category is named ${name}`);
  return category;
}

function createMedia(date: string): CapturedMedia {
  return {
    type: 'photo',
    previewUri: 'photo.jpg',
    date,
    coordinates: Promise.resolve(null),
    prepared: Promise.resolve(PREPARED_PHOTO),
  };
}

function resolveValues(
  changes: Partial<EntryDraft>,
  context: Partial<DraftContext> = {},
): EntryValues {
  return resolveEntryValues(
    { ...newDraft, ...changes },
    { ledger, categories, userId: 'mina', suggestion: null, ...context },
  );
}

describe('resolveEntryValues', () => {
  const suggestion = { categoryId: getCategory('Café').id, placeLabel: 'Corner', amounts: [] };

  test.each<[string, Partial<EntryDraft>, string]>([
    ['the fallback date without media', {}, TODAY],
    ['the date of the media', { media: createMedia('2025-12-31') }, '2025-12-31'],
    ['the fallback date for a media date before 1990', { media: createMedia('1980-01-01') }, TODAY],
    [
      'a chosen date over the media date',
      { media: createMedia('2025-12-31'), date: '2026-01-02' },
      '2026-01-02',
    ],
  ])('uses %s', (_title, changes, expectedDate) => {
    expect(resolveValues(changes).date).toBe(expectedDate);
  });

  test('takes the fixed flag from the category', () => {
    expect(resolveValues({ category: getCategory('Housing') }).isFixed).toBe(true);
  });

  test('keeps a chosen fixed flag over the category default', () => {
    expect(resolveValues({ category: getCategory('Housing'), isFixed: false }).isFixed).toBe(false);
  });

  test('applies a suggestion to untouched fields', () => {
    expect(resolveValues({}, { suggestion })).toMatchObject({
      category: { name: 'Café' },
      placeLabel: 'Corner',
    });
  });

  test('keeps a cleared place label over a suggestion', () => {
    expect(resolveValues({ placeLabel: '' }, { suggestion }).placeLabel).toBe('');
  });

  test('drops the suggested place label when the location is removed', () => {
    expect(resolveValues({ isLocationRemoved: true }, { suggestion }).placeLabel).toBe('');
  });

  test('maps a category of another ledger by its name', () => {
    const category = getCategory('Café', createCategoryRows('other-ledger'));

    expect(resolveValues({ category }).category).toBe(getCategory('Café'));
  });

  test('falls back to Other when the chosen category is deleted', () => {
    const category = getCategory('Café');

    const values = resolveValues(
      { category },
      { categories: categories.filter(({ id }) => id !== category.id) },
    );

    expect(values.category).toBe(getCategory('Other'));
  });

  test('replaces a payer who is not in the ledger with the user', () => {
    expect(resolveValues({ payerId: 'joon' }).payerId).toBe('mina');
  });
});

describe('getRetainedRate', () => {
  const original = createExpenseRow({
    ledgerId: ledger.id,
    authorId: 'mina',
    categoryId: getCategory('Café').id,
    currency: 'USD',
    fxRate: '1200',
  });

  test.each<[string, Partial<EntryDraft>, string | null]>([
    ['keeps the rate when the note changes', { note: 'Iced' }, '1200'],
    ['drops the rate when the currency changes', { currency: 'EUR' }, null],
    ['drops the rate when the ledger changes', { ledgerId: 'other-ledger' }, null],
  ])('%s', (_title, changes, expectedRate) => {
    const draft = { ...createEditDraft(original, categories), ...changes };

    expect(getRetainedRate(draft, original)).toBe(expectedRate);
  });
});
