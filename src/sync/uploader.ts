import { getMediaKeys } from '@daytile/domain/media-keys';

import type { AccountContext } from './context';
import { collectQueuedMediaIds } from './sync-status';
import { coalesceRuns, scheduleCallback } from './tasks';
import type { Upload } from './upload-store';

/** The wait before each retry; the failure after the last one shows the retry badge. */
export const UPLOAD_RETRY_DELAYS_MS = [2000, 8000, 30_000];

export interface Uploader {
  /** Uploads, one at a time, the media whose expense has reached the server. */
  uploadPending(): Promise<void>;
}

export function createUploader(
  context: AccountContext,
  onError: (error: unknown) => void,
): Uploader {
  const { api, services, store, uploadStore, signal } = context;
  const backingOffIds = new Set<string>();
  const uploadPending = coalesceRuns(uploadReadyMedia);

  function findReadyUpload(): Upload | undefined {
    const { uploads, queue, hasSyncError } = store.getState();
    if (signal.aborted || hasSyncError || !services.network.isOnline()) return undefined;
    const unsyncedIds = collectQueuedMediaIds(queue);
    return Object.values(uploads).find(
      ({ id, state }) =>
        ['local', 'uploading'].includes(state) && !backingOffIds.has(id) && !unsyncedIds.has(id),
    );
  }

  async function sendFiles({ id, type }: Upload): Promise<void> {
    const { key, thumbKey } = getMediaKeys(id, type);
    const getFileUri = (fileKey: string): string => {
      const uri = uploadStore.getFileUri(fileKey);
      if (uri === null) throw new Error(`key ${fileKey} has no local file`);
      return uri;
    };
    const file = getFileUri(key);
    await api.uploadFiles(
      '/media',
      { id },
      type === 'video' ? { file, poster: getFileUri(thumbKey) } : { file },
    );
  }

  function recordFailure(upload: Upload): Upload {
    const delayMs = UPLOAD_RETRY_DELAYS_MS[upload.failureCount];
    if (delayMs === undefined) return { ...upload, state: 'failed' };
    backingOffIds.add(upload.id);
    const endBackoff = (): void => {
      backingOffIds.delete(upload.id);
      uploadPending().catch(onError);
    };
    scheduleCallback(endBackoff, delayMs, signal);
    return { ...upload, state: 'local', failureCount: upload.failureCount + 1 };
  }

  /** Resolves to the upload's next state. A failure that coincides with being offline is not counted. */
  async function attemptUpload(upload: Upload): Promise<Upload> {
    let wasOffline = false;
    const unsubscribe = services.network.subscribe((isOnline) => {
      wasOffline ||= !isOnline;
    });
    try {
      await sendFiles(upload);
      return { ...upload, state: 'uploaded' };
    } catch {
      return wasOffline ? { ...upload, state: 'local' } : recordFailure(upload);
    } finally {
      unsubscribe();
    }
  }

  async function uploadReadyMedia(): Promise<void> {
    for (let upload = findReadyUpload(); upload; upload = findReadyUpload()) {
      uploadStore.markUploading(upload);
      const result = await attemptUpload(upload);
      const isRemoved = !store.getState().uploads[upload.id];
      if (!isRemoved) await uploadStore.save(result);
    }
  }

  return { uploadPending };
}
