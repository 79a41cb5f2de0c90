import { useMemo } from 'react';
import { useStore } from 'zustand';

import type { Category, Expense, Ledger } from '@/api/types';
import type { Coordinates } from '@/services/location';
import type { EntryFormStore } from '@/stores/entryFormStore';
import {
  getCapturedMedia,
  getHistoryRange,
  getRetainedRate,
  resolveChosenCategory,
  resolveCoordinates,
  resolveEntryValues,
  type EntryDraft,
  type EntryValues,
} from '@/utils/entry-draft';
import { findNearbyExpenses, getSuggestion, type SuggestedAmount } from '@/utils/suggestions';

import { useAccount } from './useAccount';
import { useActiveLedger } from './useActiveLedger';
import { useCategories } from './useCategories';
import { useLedger } from './useLedger';
import { useProfile } from './useProfile';
import { usePromiseState, type PromiseState } from './usePromiseState';
import { useRate } from './useRate';

/** `fetchedAt` belongs to a rate from the server's table. */
export type EntryRate =
  | { origin: 'typed' | 'retained'; rate: string }
  | { origin: 'server'; rate: string; fetchedAt: string };

/** Everything that the form shows apart from the amount. */
export interface EntryModel extends EntryValues {
  store: EntryFormStore;
  draft: EntryDraft;
  /** The expense being edited; null for a new one. */
  original: Expense | null;
  ledger: Ledger;
  categories: Category[];
  coordinates: Coordinates | null;
  compressionStatus: PromiseState<unknown>['status'];
  /** Null while the rate is pending. */
  rate: EntryRate | null;
  suggestedAmounts: SuggestedAmount[];
  /** An expense that already has this gallery file. */
  duplicate: Expense | null;
}

/** Null until it has loaded, and after a failure: the form works without it. */
function useEntryHistory(ledgerId: string, draft: EntryDraft, isNeeded: boolean): Expense[] | null {
  const { expenses } = useAccount();
  const { from, to } = getHistoryRange(draft);
  const request = useMemo(
    () => (isNeeded ? expenses.loadExpenses(ledgerId, { from, to }) : null),
    [expenses, isNeeded, ledgerId, from, to],
  );
  return usePromiseState(request).value;
}

function useEntryRate(
  ledgerId: string,
  draft: EntryDraft,
  original: Expense | null,
): EntryRate | null {
  const cachedRate = useRate(ledgerId, draft.currency);
  const retainedRate = getRetainedRate(draft, original);
  if (draft.typedRate !== null) return { origin: 'typed', rate: draft.typedRate };
  if (retainedRate !== null) return { origin: 'retained', rate: retainedRate };
  return cachedRate && { ...cachedRate, origin: cachedRate.isTyped ? 'typed' : 'server' };
}

export function useEntryModel(store: EntryFormStore, original: Expense | null): EntryModel {
  const draft = useStore(store, (state) => state.draft);
  const { id: userId } = useProfile();
  const activeLedger = useActiveLedger();
  // The user can be removed from the chosen group while the form is open.
  const ledger = useLedger(draft.ledgerId) ?? activeLedger;
  const categories = useCategories(ledger.id);

  const capturedMedia = getCapturedMedia(draft);
  const compression = usePromiseState(capturedMedia?.prepared ?? null);
  const mediaCoordinates = usePromiseState(capturedMedia?.coordinates ?? null).value;
  const fingerprint = compression.value?.fingerprint ?? null;

  const hasLookupKey = mediaCoordinates !== null || fingerprint !== null;
  const history = useEntryHistory(ledger.id, draft, original === null && hasLookupKey);
  const nearbyExpenses = useMemo(
    () => (history && mediaCoordinates ? findNearbyExpenses(history, mediaCoordinates) : []),
    [history, mediaCoordinates],
  );
  const duplicate = useMemo(
    () => history?.find(({ media }) => fingerprint && media?.fingerprint === fingerprint) ?? null,
    [history, fingerprint],
  );
  const suggestion = getSuggestion(
    nearbyExpenses,
    resolveChosenCategory(draft, categories)?.id ?? null,
  );

  return {
    ...resolveEntryValues(draft, { ledger, categories, userId, suggestion }),
    store,
    draft,
    original,
    ledger,
    categories,
    coordinates: resolveCoordinates(draft, mediaCoordinates),
    compressionStatus: compression.status,
    rate: useEntryRate(ledger.id, draft, original),
    suggestedAmounts: suggestion?.amounts ?? [],
    duplicate,
  };
}
