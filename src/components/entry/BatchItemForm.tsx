import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import type { Expense } from '@/api/types';
import { Pill } from '@/components/ui/Pill';
import { useAccount } from '@/hooks/useAccount';
import { useEntryBatchStorage } from '@/hooks/useEntryBatchStorage';
import { useNewEntry } from '@/hooks/useNewEntry';
import { useServices } from '@/hooks/useServices';
import type { EntryBatch } from '@/stores/entry-batch-storage';
import { createCapturedMedia } from '@/utils/prepare-media';

import { EntryForm } from './EntryForm';

export interface BatchItemFormProps {
  batch: EntryBatch;
  onSaved: (expense: Expense) => Promise<void>;
  onSkip: () => void;
}

/** The form of the batch's current item; give it `batch.index` as its key. */
export function BatchItemForm({ batch, onSaved, onSkip }: BatchItemFormProps): ReactElement {
  const { t } = useTranslation(['entry', 'common']);
  const { expenses } = useAccount();
  const { mediaProcessor } = useServices();
  const batchStorage = useEntryBatchStorage();
  const { expenseId, store } = useNewEntry(() => {
    const source = batchStorage.getCurrentSource(batch);
    return {
      media: source && createCapturedMedia(source, mediaProcessor),
      fallbackDate: batch.fallbackDate,
    };
  });
  const position = { number: batch.index + 1, total: batch.items.length };
  const isLast = position.number === position.total;

  return (
    <EntryForm
      store={store}
      original={null}
      headerAction={<Pill text={t('common:actions.skip')} onPress={onSkip} />}
      previewCaption={t('batch.position', position)}
      submitLabel={isLast ? t('common:actions.save') : t('batch.saveAndNext')}
      onSave={async (fields) => onSaved(await expenses.createExpense(expenseId, fields))}
    />
  );
}
