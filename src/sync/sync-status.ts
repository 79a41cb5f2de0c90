import { getMediaId } from '@daytile/domain/media-keys';

import type { AccountState } from './account-state';
import { getRowId, isExpenseMutation, type QueueEntry } from './mutations';

export interface SyncStatus {
  isSyncing: boolean;
  hasError: boolean;
  /** Null until the first sync of this launch. */
  lastSyncedAt: string | null;
  /** The rows and media that only this device has, failed ones included; a sign-out loses them. */
  unsyncedCount: number;
  failedCount: number;
}

/** The ids of the media that the queued expenses use. */
export function collectQueuedMediaIds(queue: QueueEntry[]): Set<string> {
  return new Set(
    queue.flatMap(({ mutation }) =>
      isExpenseMutation(mutation) && mutation.row.media ? [getMediaId(mutation.row.media.key)] : [],
    ),
  );
}

export function getSyncStatus({
  queue,
  uploads,
  isSyncing,
  hasSyncError,
  lastSyncedAt,
}: AccountState): SyncStatus {
  const unsentEntries = queue.filter(
    ({ status, mutation }) => status !== 'accepted' && mutation.type !== 'rule.generate',
  );
  const unsentRowIds = new Set(
    unsentEntries.map(({ mutation, sequence }) => getRowId(mutation) ?? sequence),
  );
  const countedMediaIds = collectQueuedMediaIds(unsentEntries);
  const unsentUploads = Object.values(uploads).filter(
    ({ id, state }) => state !== 'uploaded' && !countedMediaIds.has(id),
  );
  return {
    isSyncing,
    hasError: hasSyncError,
    lastSyncedAt,
    unsyncedCount: unsentRowIds.size + unsentUploads.length,
    failedCount: queue.filter(({ status }) => status === 'failed').length,
  };
}
