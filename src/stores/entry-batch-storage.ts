import { AppError } from '@/api/errors';
import type { MediaSource } from '@/services/captured-media';
import type { Cryptography } from '@/services/cryptography';
import type { MediaFiles } from '@/services/files';
import { MAX_BATCH_MEDIA_COUNT, sortByCaptureTime } from '@/utils/entry-batch';

import type { StoredValues } from './account';

interface BatchItem extends Omit<MediaSource, 'uri' | 'previewUri'> {
  fileName: string;
  previewFileName: string;
}

export interface EntryBatch {
  items: BatchItem[];
  index: number;
  /** For items without a capture date; null means today. */
  fallbackDate: string | null;
}

/** Keeps an unfinished batch and copies of its files, so that it resumes after a restart. */
export interface EntryBatchStorage {
  create(sources: readonly MediaSource[], fallbackDate: string | null): Promise<void>;
  load(): Promise<EntryBatch | null>;
  /** Stores the next index and deletes the item's files; the last item ends the batch. */
  completeCurrentItem(batch: EntryBatch): Promise<void>;
  discard(): Promise<void>;
  /** Null when the current item's files are missing. */
  getCurrentSource(batch: EntryBatch): MediaSource | null;
}

interface EntryBatchDependencies {
  userId: string;
  values: StoredValues;
  mediaFiles: MediaFiles;
  cryptography: Pick<Cryptography, 'createUuid'>;
}

const VALUE_NAME = 'entry-batch';
const DEFAULT_EXTENSIONS = { photo: '.jpg', video: '.mp4' };

/** iOS selects a video decoder by the file extension, so a copy keeps it. */
function getExtension({ uri, type }: MediaSource): string {
  return /\.\w{3,4}$/.exec(uri)?.[0] ?? DEFAULT_EXTENSIONS[type];
}

export function createEntryBatchStorage({
  userId,
  values,
  mediaFiles,
  cryptography,
}: EntryBatchDependencies): EntryBatchStorage {
  const filePrefix = `batch-${userId}-`;

  async function copySource(source: MediaSource, baseName: string): Promise<BatchItem> {
    const { uri, previewUri, ...metadata } = source;
    const fileName = baseName + getExtension(source);
    const previewFileName = previewUri === uri ? fileName : `${baseName}.preview.jpg`;
    await mediaFiles.saveFile(uri, fileName);
    if (previewFileName !== fileName) await mediaFiles.saveFile(previewUri, previewFileName);
    return { ...metadata, fileName, previewFileName };
  }

  async function discard(): Promise<void> {
    await values.remove(VALUE_NAME);
    const names = (await mediaFiles.listNames()).filter((name) => name.startsWith(filePrefix));
    await Promise.all(names.map((name) => mediaFiles.deleteFile(name)));
  }

  return {
    async create(sources, fallbackDate) {
      await discard();
      try {
        const items: BatchItem[] = [];
        for (const source of sortByCaptureTime(sources).slice(0, MAX_BATCH_MEDIA_COUNT)) {
          items.push(await copySource(source, filePrefix + cryptography.createUuid()));
        }
        await values.write(VALUE_NAME, { items, index: 0, fallbackDate } satisfies EntryBatch);
      } catch (cause) {
        await discard();
        const message = `failed to store a batch of ${sources.length} sources`;
        throw new AppError('storage_write_failed', message, { cause });
      }
    },

    load: () => values.read<EntryBatch>(VALUE_NAME),

    async completeCurrentItem(batch) {
      const item = batch.items[batch.index];
      if (!item || batch.index === batch.items.length - 1) return discard();
      await values.write(VALUE_NAME, { ...batch, index: batch.index + 1 });
      await mediaFiles.deleteFile(item.fileName);
      await mediaFiles.deleteFile(item.previewFileName);
    },

    discard,

    getCurrentSource({ items, index }) {
      const item = items[index];
      if (!item) return null;
      const { fileName, previewFileName, ...metadata } = item;
      const uri = mediaFiles.getUri(fileName);
      const previewUri = mediaFiles.getUri(previewFileName);
      return uri === null || previewUri === null ? null : { ...metadata, uri, previewUri };
    },
  };
}
