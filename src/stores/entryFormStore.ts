import type { CurrencyCode } from '@daytile/domain/currencies';
import { findAmountError } from '@daytile/domain/money';
import { shallow } from 'zustand/shallow';
import { createStore, type StoreApi } from 'zustand/vanilla';

import type { Ledger } from '@/api/types';
import type { CapturedMedia } from '@/services/captured-media';
import { getCapturedMedia, type EntryDraft } from '@/utils/entry-draft';
import {
  adaptToCurrency,
  applyKey,
  createKeypadState,
  evaluateExpression,
  getAmountLimits,
  type KeypadKey,
  type KeypadState,
} from '@/utils/keypad';
import type { SuggestedAmount } from '@/utils/suggestions';

type DraftChanges = Partial<Omit<EntryDraft, 'ledgerId' | 'currency'>>;

/** `keypad` is apart from `draft`, so that a key press re-renders only the amount. */
export interface EntryFormState {
  draft: EntryDraft;
  keypad: KeypadState;
  updateDraft(changes: DraftChanges): void;
  setMedia(media: CapturedMedia): void;
  pressKey(key: KeypadKey): void;
  setCurrency(currency: CurrencyCode): void;
  setLedger(ledger: Pick<Ledger, 'id' | 'currency'>): void;
  setAmount(amount: SuggestedAmount): void;
  /** The amount to save; for an invalid one, sets `keypad.error` and returns null. */
  validateAmount(): string | null;
  /** Whether leaving the form would lose new media or a change. */
  hasUnsavedChanges(): boolean;
}

export type EntryFormStore = StoreApi<EntryFormState>;

export function selectAmount({ keypad, draft }: EntryFormState): string {
  return evaluateExpression(keypad.expression, draft.currency);
}

export function createEntryFormStore(
  initialDraft: EntryDraft,
  initialAmount: string | null,
): EntryFormStore {
  return createStore<EntryFormState>((set, get) => ({
    draft: initialDraft,
    keypad: createKeypadState(initialAmount),

    updateDraft: (changes) => set({ draft: { ...get().draft, ...changes } }),

    setMedia: (media) => get().updateDraft({ media }),

    pressKey(key) {
      const { keypad, draft } = get();
      set({ keypad: applyKey(keypad, key, getAmountLimits(draft.currency)) });
    },

    setCurrency(currency) {
      const { keypad, draft } = get();
      if (currency === draft.currency) return;
      set({
        draft: { ...draft, currency, typedRate: null },
        keypad: adaptToCurrency(keypad, draft.currency, currency),
      });
    },

    setLedger(ledger) {
      const { keypad, draft } = get();
      if (ledger.id === draft.ledgerId) return;
      // A typed amount keeps its currency: 4,500 KRW must not become 4,500 USD.
      const currency = keypad.expression === '' ? ledger.currency : draft.currency;
      set({ draft: { ...draft, ledgerId: ledger.id, currency, typedRate: null } });
    },

    setAmount({ amount, currency }) {
      get().setCurrency(currency);
      set({ keypad: createKeypadState(amount) });
    },

    validateAmount() {
      const amount = selectAmount(get());
      const error = findAmountError(amount, get().draft.currency);
      set({ keypad: { ...get().keypad, error } });
      return error === null ? amount : null;
    },

    hasUnsavedChanges() {
      const { draft, keypad } = get();
      return (
        getCapturedMedia(draft) !== null ||
        keypad.expression !== (initialAmount ?? '') ||
        !shallow(draft, initialDraft)
      );
    },
  }));
}
