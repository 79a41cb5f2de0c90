import { useEffect, useRef, useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import type { Expense } from '@/api/types';
import { DiscardSheet } from '@/components/ui/DiscardSheet';
import { ListSkeleton } from '@/components/ui/ListSkeleton';
import { Screen } from '@/components/ui/Screen';
import { ScreenHeader } from '@/components/ui/ScreenHeader';
import { useAccount } from '@/hooks/useAccount';
import { useAsyncAction } from '@/hooks/useAsyncAction';
import { useDiscardGuard } from '@/hooks/useDiscardGuard';
import { useEntryBatchStorage } from '@/hooks/useEntryBatchStorage';
import { usePromiseState } from '@/hooks/usePromiseState';
import { useServices } from '@/hooks/useServices';
import { useShowSavedExpense } from '@/hooks/useShowSavedExpense';
import type { EntryBatch } from '@/stores/entry-batch-storage';
import { navigateBack } from '@/utils/navigation';

import { BatchItemForm } from './BatchItemForm';

function BatchSequence({ initialBatch }: { initialBatch: EntryBatch }): ReactElement {
  const { t } = useTranslation('entry');
  const { ledgers } = useAccount();
  const { crashReporter } = useServices();
  const batchStorage = useEntryBatchStorage();
  const showSavedExpense = useShowSavedExpense();
  const guard = useDiscardGuard(true);
  const [batch, setBatch] = useState(initialBatch);
  const lastSavedRef = useRef<Expense | null>(null);
  const isFinishedRef = useRef(false);
  const remainingCount = batch.items.length - batch.index;

  function finishBatch(): void {
    isFinishedRef.current = true;
    guard.release();
    if (lastSavedRef.current) showSavedExpense(lastSavedRef.current);
    else navigateBack();
  }

  const advance = useAsyncAction(async () => {
    if (isFinishedRef.current) return;
    // A failed write only makes a restart show this item again, so the batch continues.
    await batchStorage.completeCurrentItem(batch).catch(crashReporter.reportError);
    if (remainingCount === 1) finishBatch();
    else setBatch({ ...batch, index: batch.index + 1 });
  });

  function handleSaved(expense: Expense): Promise<void> {
    lastSavedRef.current = expense;
    // The next item starts in the active ledger.
    ledgers.setActiveLedger(expense.ledgerId);
    return advance.run();
  }

  function discardBatch(): void {
    batchStorage.discard().catch(crashReporter.reportError);
    guard.discard();
  }

  return (
    <>
      <BatchItemForm key={batch.index} batch={batch} onSaved={handleSaved} onSkip={advance.run} />
      <DiscardSheet
        guard={{ ...guard, discard: discardBatch }}
        title={t('discard.batchTitle')}
        message={t('discard.batchMessage', { count: remainingCount })}
      />
    </>
  );
}

export function BatchEntryScreen(): ReactElement {
  const batchStorage = useEntryBatchStorage();
  const [request] = useState(batchStorage.load);
  const { status, value: batch } = usePromiseState(request);
  const isMissing = status !== 'pending' && batch === null;

  useEffect(() => {
    if (isMissing) navigateBack();
  }, [isMissing]);

  if (batch) return <BatchSequence initialBatch={batch} />;
  return (
    <Screen header={<ScreenHeader leading="close" />}>
      <ListSkeleton />
    </Screen>
  );
}
