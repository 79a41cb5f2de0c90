import { formatLocalDate } from '@daytile/domain/dates';
import { getMediaId } from '@daytile/domain/media-keys';
import { Mutex } from 'async-mutex';

import { AppError, hasErrorCode } from '@/api/errors';
import type { LedgerUpdate } from '@/api/types';

import type { AccountContext } from './context';
import { createGenerationRequester } from './generation-requests';
import { pullChanges, waitForUpdate } from './pull';
import { pushMutations } from './push';
import { coalesceRuns } from './tasks';
import { createUploader } from './uploader';

/** Runs sync on request and has no timers of its own; `live-sync.ts` decides when to call it. */
export interface SyncEngine {
  /** One cycle: push, pull, then drop the entries whose results the pull stored. */
  sync(): Promise<void>;
  /** One long poll, then one cycle unless another has run since the poll began. */
  waitAndSync(signal: AbortSignal): Promise<void>;
  uploadPending(): Promise<void>;
  /** Keeps cycles out while `task` changes the list of ledgers. */
  runExclusive<T>(task: () => Promise<T>): Promise<T>;
  refreshToday(): void;
  /** For a failure that no screen awaits. */
  handleBackgroundError(error: unknown): void;
}

export function createSyncEngine(context: AccountContext): SyncEngine {
  const { services, store, queue, ledgerCache, uploadStore, notify } = context;
  const mutex = new Mutex();
  const requestGeneration = createGenerationRequester(context);
  const { uploadPending } = createUploader(context, handleBackgroundError);
  const earlierUploads = Object.values(store.getState().uploads).filter(
    ({ state }) => state === 'uploaded',
  );
  let isStorageFailureShown = false;
  let finishedRunCount = 0;

  function handleBackgroundError(error: unknown): void {
    if (!(error instanceof AppError)) services.crashReporter.reportError(error);
    if (hasErrorCode(error, 'storage_write_failed') && !isStorageFailureShown) {
      isStorageFailureShown = true;
      notify({ type: 'storage-failed' });
    }
  }

  function refreshToday(): void {
    const today = formatLocalDate(services.clock.getNow());
    if (today !== store.getState().today) store.setState({ today });
  }

  async function pullAndSettle(update: LedgerUpdate | null): Promise<void> {
    const acceptedEntries = store.getState().queue.filter(({ status }) => status === 'accepted');
    await pullChanges(context, acceptedEntries.length === 0 ? update : null);
    for (const { mutation } of acceptedEntries) {
      if (mutation.type === 'expense.delete' && mutation.row.media) {
        await uploadStore.remove(getMediaId(mutation.row.media.key));
      }
    }
    await queue.remove(acceptedEntries.map(({ sequence }) => sequence));
  }

  async function runCycle(update: LedgerUpdate | null): Promise<void> {
    refreshToday();
    store.setState({ isSyncing: true });
    try {
      await requestGeneration();
      // A queue that cannot be sent must not hide the changes of other members.
      await pushMutations(context).finally(() => pullAndSettle(update));
      // The server is reachable, so media uploaded before this launch can load from it.
      for (const { id } of earlierUploads.splice(0)) await uploadStore.remove(id);
      isStorageFailureShown = false;
      store.setState({
        isSyncing: false,
        hasSyncError: false,
        lastSyncedAt: services.clock.getNow().toISOString(),
      });
    } catch (error) {
      store.setState({ isSyncing: false, hasSyncError: true });
      throw error;
    }
  }

  function countRun<T>(task: () => Promise<T>): Promise<T> {
    return task().finally(() => {
      finishedRunCount += 1;
    });
  }

  function runExclusive<T>(task: () => Promise<T>): Promise<T> {
    return mutex.runExclusive(() => countRun(task));
  }

  async function waitAndSync(signal: AbortSignal): Promise<void> {
    const runCountAtStart = finishedRunCount;
    const update = await waitForUpdate(context, signal);
    await runExclusive(async () => {
      if (finishedRunCount === runCountAtStart) return runCycle(update);
      // `update` can be older than the stored rows. The next poll detects missing rows by version,
      // but the other run can have stored a version without its name or member change.
      if (!ledgerCache.hasSameDetails(update.ledgers)) await runCycle(null);
    });
  }

  return {
    sync: coalesceRuns(() => countRun(() => runCycle(null)), mutex),
    waitAndSync,
    uploadPending,
    runExclusive,
    refreshToday,
    handleBackgroundError,
  };
}
