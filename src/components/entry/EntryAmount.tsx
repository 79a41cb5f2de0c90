import type { ReactElement } from 'react';
import { useStore } from 'zustand';

import { KeypadAmount } from '@/components/keypad/KeypadAmount';
import { useEntryLayout } from '@/hooks/useEntryLayout';
import type { EntryFormStore } from '@/stores/entryFormStore';

export interface EntryAmountProps {
  store: EntryFormStore;
}

/** Subscribes to the keypad itself, so that a key press does not re-render the form. */
export function EntryAmount({ store }: EntryAmountProps): ReactElement {
  const expression = useStore(store, ({ keypad }) => keypad.expression);
  const currency = useStore(store, ({ draft }) => draft.currency);
  const { amountSize } = useEntryLayout();
  return (
    <KeypadAmount expression={expression} currency={currency} size={amountSize} align="right" />
  );
}
