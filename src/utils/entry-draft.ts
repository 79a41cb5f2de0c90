import { findCounterpartCategory } from '@daytile/domain/categories';
import type { CurrencyCode } from '@daytile/domain/currencies';
import { addMonthsToDate, type DateRange } from '@daytile/domain/dates';
import { dateSchema } from '@daytile/domain/fields';
import { MAX_EXPENSE_DATE } from '@daytile/domain/limits';

import type { Category, Expense, Ledger, Media } from '@/api/types';
import type { CapturedMedia } from '@/services/captured-media';
import type { Coordinates } from '@/services/location';

import type { Suggestion } from './suggestions';

/** What the user has chosen. Where a comment names a default, null means "use that default". */
export interface EntryDraft {
  ledgerId: string;
  payerId: string;
  currency: CurrencyCode;
  media: CapturedMedia | Media | null;
  note: string;
  /** Defaults to the suggested category. It can belong to a previously chosen ledger. */
  category: Category | null;
  /** Defaults to the category's `defaultFixed`. */
  isFixed: boolean | null;
  /** Defaults to the media's date, else `fallbackDate`. */
  date: string | null;
  fallbackDate: string;
  /** Defaults to the media's coordinates. */
  coordinates: Coordinates | null;
  isLocationRemoved: boolean;
  /** Defaults to the suggested label. */
  placeLabel: string | null;
  /** Defaults to the stored or cached rate. */
  typedRate: string | null;
}

/** A draft with its defaults applied: what the form shows and saves. */
export interface EntryValues {
  category: Category | null;
  payerId: string;
  isFixed: boolean;
  date: string;
  placeLabel: string;
}

export interface NewDraftOptions {
  ledger: Pick<Ledger, 'id' | 'currency'>;
  userId: string;
  media: CapturedMedia | null;
  date: string | null;
  fallbackDate: string;
}

export interface DraftContext {
  ledger: Pick<Ledger, 'members'>;
  categories: readonly Category[];
  userId: string;
  suggestion: Suggestion | null;
}

export function createNewDraft({ ledger, userId, ...fields }: NewDraftOptions): EntryDraft {
  return {
    ...fields,
    ledgerId: ledger.id,
    payerId: userId,
    currency: ledger.currency,
    note: '',
    category: null,
    isFixed: null,
    coordinates: null,
    isLocationRemoved: false,
    placeLabel: null,
    typedRate: null,
  };
}

export function createEditDraft(expense: Expense, categories: readonly Category[]): EntryDraft {
  const { ledgerId, payerId, currency, media, date, lat, lng } = expense;
  const category = categories.find(({ id }) => id === expense.categoryId) ?? null;
  return {
    ledgerId,
    payerId,
    currency,
    media,
    note: expense.note ?? '',
    category,
    isFixed: expense.isFixed === category?.defaultFixed ? null : expense.isFixed,
    date,
    fallbackDate: date,
    coordinates: lat === null || lng === null ? null : { lat, lng },
    isLocationRemoved: false,
    placeLabel: expense.placeLabel ?? '',
    typedRate: null,
  };
}

export function getCapturedMedia({ media }: Pick<EntryDraft, 'media'>): CapturedMedia | null {
  return media !== null && 'prepared' in media ? media : null;
}

export function getStoredMedia({ media }: Pick<EntryDraft, 'media'>): Media | null {
  return media !== null && 'key' in media ? media : null;
}

export function resolveCoordinates(
  draft: EntryDraft,
  mediaCoordinates: Coordinates | null,
): Coordinates | null {
  return draft.isLocationRemoved ? null : (draft.coordinates ?? mediaCoordinates);
}

/** Takes the category of the same name after a ledger change, and Other after a deletion. */
export function resolveChosenCategory(
  { category }: EntryDraft,
  categories: readonly Category[],
): Category | null {
  if (category === null) return null;
  return (
    categories.find(({ id }) => id === category.id) ??
    findCounterpartCategory(categories, category) ??
    null
  );
}

export function resolveEntryValues(draft: EntryDraft, context: DraftContext): EntryValues {
  const { ledger, categories, userId, suggestion } = context;
  const category =
    resolveChosenCategory(draft, categories) ??
    categories.find(({ id }) => id === suggestion?.categoryId) ??
    null;
  const isPayerInLedger = ledger.members.some((member) => member.userId === draft.payerId);
  const suggestedLabel = draft.isLocationRemoved ? null : suggestion?.placeLabel;
  return {
    category,
    payerId: isPayerInLedger ? draft.payerId : userId,
    isFixed: draft.isFixed ?? category?.defaultFixed ?? false,
    date: draft.date ?? getDefaultDate(draft),
    placeLabel: draft.placeLabel ?? suggestedLabel ?? '',
  };
}

/** The rate that an edit keeps, or null once the currency or the ledger has changed. */
export function getRetainedRate(draft: EntryDraft, original: Expense | null): string | null {
  const isSamePair = original?.currency === draft.currency && original.ledgerId === draft.ledgerId;
  return isSamePair ? original.fxRate : null;
}

/** The expenses that suggestions and the duplicate check read: from one year before the entry. */
export function getHistoryRange(draft: EntryDraft): DateRange {
  return { from: addMonthsToDate(getDefaultDate(draft), -12), to: MAX_EXPENSE_DATE };
}

/** A camera whose clock was never set writes a date outside the accepted range. */
function getDefaultDate(draft: EntryDraft): string {
  return dateSchema.safeParse(getCapturedMedia(draft)?.date).data ?? draft.fallbackDate;
}
