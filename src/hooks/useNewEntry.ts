import { useState } from 'react';

import { createEntryFormStore, type EntryFormStore } from '@/stores/entryFormStore';
import { createNewDraft, type NewDraftOptions } from '@/utils/entry-draft';

import { useActiveLedger } from './useActiveLedger';
import { useProfile } from './useProfile';
import { useServices } from './useServices';
import { useToday } from './useToday';

interface NewEntry {
  /** Created once, so that a repeated save stores one expense. */
  expenseId: string;
  store: EntryFormStore;
}

type NewEntryOptions = Partial<Pick<NewDraftOptions, 'media' | 'date'>> & {
  fallbackDate?: string | null;
};

/** `getOptions` is called on the first render only. */
export function useNewEntry(getOptions: () => NewEntryOptions): NewEntry {
  const { cryptography } = useServices();
  const { id: userId } = useProfile();
  const ledger = useActiveLedger();
  const today = useToday();
  const [entry] = useState(() => {
    const { media = null, date = null, fallbackDate } = getOptions();
    const draft = createNewDraft({
      ledger,
      userId,
      media,
      date,
      fallbackDate: fallbackDate ?? today,
    });
    return { expenseId: cryptography.createUuid(), store: createEntryFormStore(draft, null) };
  });
  return entry;
}
