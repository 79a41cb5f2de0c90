import { YStack } from '@tamagui/stacks';
import type { ReactElement } from 'react';

import type { EntryModel } from '@/hooks/useEntryModel';
import { useEntrySave } from '@/hooks/useEntrySave';
import type { ExpenseFields } from '@/stores/account';

import { EntryPanel } from './EntryPanel';
import { EntryStatus } from './EntryStatus';

export interface EntryBodyProps {
  model: EntryModel;
  summary: ReactElement;
  categoryPicker: ReactElement;
  submitLabel: string;
  onSave: (fields: ExpenseFields) => Promise<void>;
}

/** Holds the state of a save, which therefore re-renders neither `summary` nor `categoryPicker`. */
export function EntryBody({
  model,
  summary,
  categoryPicker,
  submitLabel,
  onSave,
}: EntryBodyProps): ReactElement {
  const { save, isSaving, error } = useEntrySave(model, onSave);

  return (
    <YStack flex={1} pointerEvents={isSaving ? 'none' : 'auto'}>
      {summary}
      <EntryStatus model={model} error={error} />
      {categoryPicker}
      <EntryPanel model={model} submitLabel={submitLabel} isSaving={isSaving} onSave={save} />
    </YStack>
  );
}
