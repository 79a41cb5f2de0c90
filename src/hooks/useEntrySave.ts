import { noteSchema, placeLabelSchema } from '@daytile/domain/fields';
import { useEffect, useRef, useState } from 'react';
import { useTranslation } from 'react-i18next';

import type { ExpenseFields } from '@/stores/account';
import { getCapturedMedia, getStoredMedia, resolveCoordinates } from '@/utils/entry-draft';
import { findFieldError } from '@/utils/field-error';

import { useAccess } from './useAccess';
import { useAsyncAction } from './useAsyncAction';
import type { EntryModel } from './useEntryModel';
import { useServices } from './useServices';

export interface EntrySave {
  save: () => void;
  isSaving: boolean;
  /** Why the entry cannot be saved, in the user's words. An amount error is in the keypad state. */
  error: string | null;
}

/** Waits for the compression and the location fix, if they are still running. */
async function collectFields(
  model: EntryModel,
  categoryId: string,
  amount: string,
): Promise<ExpenseFields> {
  const { draft, rate, original } = model;
  const capturedMedia = getCapturedMedia(draft);
  const coordinates = resolveCoordinates(draft, (await capturedMedia?.coordinates) ?? null);
  const offeredRate = original?.fxRate === null && rate?.origin === 'typed' ? rate.rate : null;
  return {
    ledgerId: model.ledger.id,
    categoryId,
    payerId: model.payerId,
    amount,
    currency: draft.currency,
    date: model.date,
    note: noteSchema.parse(draft.note) || null,
    isFixed: model.isFixed,
    lat: coordinates?.lat ?? null,
    lng: coordinates?.lng ?? null,
    placeLabel: placeLabelSchema.parse(model.placeLabel) || null,
    media: capturedMedia ? await capturedMedia.prepared : getStoredMedia(draft),
    typedRate: draft.typedRate ?? offeredRate,
  };
}

function useInputError({ draft, placeLabel, compressionStatus }: EntryModel): string | null {
  const { t } = useTranslation();
  const { t: translateEntry } = useTranslation('entry');
  const noteError = findFieldError(noteSchema, draft.note, t);
  const placeError = findFieldError(placeLabelSchema, placeLabel, t);
  if (compressionStatus === 'rejected') return translateEntry('media.unreadable');
  if (noteError) return `${translateEntry('details.note')}: ${noteError}`;
  if (placeError) return `${translateEntry('details.place')}: ${placeError}`;
  return null;
}

/** `onSave` succeeds at most once; after a failure the form keeps its input. */
export function useEntrySave(
  model: EntryModel,
  onSave: (fields: ExpenseFields) => Promise<void>,
): EntrySave {
  const { t } = useTranslation('entry');
  const { haptics } = useServices();
  const { requireAccess } = useAccess();
  const inputError = useInputError(model);
  const [isSubmitted, setIsSubmitted] = useState(false);
  const isSavedRef = useRef(false);
  const isMountedRef = useRef(false);

  useEffect(() => {
    isMountedRef.current = true;
    return () => {
      isMountedRef.current = false;
    };
  }, []);

  const action = useAsyncAction(async () => {
    if (isSavedRef.current || (model.original === null && !requireAccess())) return;
    setIsSubmitted(true);
    const amount = model.store.getState().validateAmount();
    if (amount === null || model.category === null || inputError !== null) {
      haptics.play('error');
      return;
    }
    const fields = await collectFields(model, model.category.id, amount);
    // The user can discard or skip the entry while a video is still compressing.
    if (!isMountedRef.current) return;
    await onSave(fields);
    isSavedRef.current = true;
    haptics.play('success');
  });

  const categoryError = isSubmitted && model.category === null ? t('category.required') : null;
  return {
    save: action.run,
    isSaving: action.isPending,
    error: inputError ?? categoryError ?? action.error,
  };
}
