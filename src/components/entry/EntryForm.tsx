import { XStack, YStack } from '@tamagui/stacks';
import { memo, type ReactElement, type ReactNode } from 'react';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import type { Expense } from '@/api/types';
import { LedgerPicker } from '@/components/ledgers/LedgerPicker';
import { CategoryGrid } from '@/components/pickers/CategoryGrid';
import { ScreenHeader } from '@/components/ui/ScreenHeader';
import { useEntryLayout } from '@/hooks/useEntryLayout';
import { useEntryModel } from '@/hooks/useEntryModel';
import { useLedgers } from '@/hooks/useLedgers';
import { useProfile } from '@/hooks/useProfile';
import type { ExpenseFields } from '@/stores/account';
import type { EntryFormStore } from '@/stores/entryFormStore';

import { EntryBody } from './EntryBody';
import { EntrySummary } from './EntrySummary';
import { MediaPreview } from './MediaPreview';

export interface EntryFormProps {
  store: EntryFormStore;
  /** The expense being edited; null for a new one. */
  original: Expense | null;
  headerAction?: ReactNode;
  /** Shown on the media preview, such as "3 of 12". */
  previewCaption?: string;
  submitLabel: string;
  onSave: (fields: ExpenseFields) => Promise<void>;
}

/** Laid out from the bottom: only the preview resizes, so keys and categories never move. */
export const EntryForm = memo(function EntryForm({
  store,
  original,
  headerAction,
  previewCaption,
  submitLabel,
  onSave,
}: EntryFormProps): ReactElement {
  const insets = useSafeAreaInsets();
  const { categoryRowCount, isCompact } = useEntryLayout();
  const profile = useProfile();
  const ledgers = useLedgers();
  const model = useEntryModel(store, original);
  const { setLedger, updateDraft } = store.getState();
  const canChangeLedger = original === null || original.authorId === profile.id;

  function selectLedger(ledgerId: string): void {
    const ledger = ledgers.find(({ id }) => id === ledgerId);
    if (ledger) setLedger(ledger);
  }

  return (
    <YStack flex={1} backgroundColor="$background" paddingTop={insets.top}>
      <ScreenHeader
        leading="close"
        center={
          <LedgerPicker
            ledgerId={model.ledger.id}
            onChange={selectLedger}
            disabled={!canChangeLedger}
          />
        }
        trailing={headerAction}
      />
      <EntryBody
        model={model}
        submitLabel={submitLabel}
        onSave={onSave}
        summary={
          <YStack
            flex={1}
            justifyContent="center"
            paddingHorizontal="$page"
            marginTop={isCompact ? -4 : 0}
          >
            <XStack flex={1} maxHeight={isCompact ? 156 : 176} gap="$3">
              <MediaPreview model={model} caption={previewCaption} />
              <EntrySummary model={model} />
            </XStack>
          </YStack>
        }
        categoryPicker={
          <YStack paddingBottom={isCompact ? '$1' : '$2'}>
            <CategoryGrid
              categories={model.categories}
              selectedId={model.category?.id ?? null}
              rowCount={categoryRowCount}
              onSelect={(category) => updateDraft({ category })}
            />
          </YStack>
        }
      />
    </YStack>
  );
});
