import { getMediaId, getMediaKeys, type MediaType } from '@daytile/domain/media-keys';

import type { Media, UploadState } from '@/api/types';
import type { PreparedMedia } from '@/services/captured-media';
import type { Services } from '@/services/services';

import type { AccountStore } from './account-state';
import { type JsonStorage, runStorageWrite } from './json-storage';

const KEY_PREFIX = 'upload/';

/** Media whose files are on this device. */
export interface Upload {
  /** The media id. */
  id: string;
  type: MediaType;
  state: UploadState;
  failureCount: number;
}

export interface UploadStore {
  /** Copies the temporary files to durable storage and queues them. */
  add(prepared: PreparedMedia): Promise<Media>;
  save(upload: Upload): Promise<void>;
  /** Not stored: an upload that a restart interrupts is `local` again. */
  markUploading(upload: Upload): void;
  /** Deletes the files too. */
  remove(mediaId: string): Promise<void>;
  /** The local file of a `key` or `thumbKey`, or null. */
  getFileUri(key: string): string | null;
}

export async function openUploadStore(
  storage: JsonStorage,
  store: AccountStore,
  { mediaFiles, cryptography }: Pick<Services, 'mediaFiles' | 'cryptography'>,
  userId: string,
): Promise<UploadStore> {
  const storedUploads = await storage.readValid<Upload>(storage.listKeys(KEY_PREFIX));
  store.setState({
    uploads: Object.fromEntries([...storedUploads.values()].map((upload) => [upload.id, upload])),
  });

  const getFileName = (key: string): string => `${userId}-${key}`;

  function publish(upload: Upload): void {
    store.setState(({ uploads }) => ({ uploads: { ...uploads, [upload.id]: upload } }));
  }

  async function save(upload: Upload): Promise<void> {
    await storage.write(KEY_PREFIX + upload.id, upload);
    publish(upload);
  }

  return {
    save,
    markUploading: (upload) => publish({ ...upload, state: 'uploading' }),

    async add({ uri, thumbnailUri, ...metadata }) {
      const id = cryptography.createUuid();
      const keys = getMediaKeys(id, metadata.type);
      await runStorageWrite(`media ${id}`, async () => {
        await mediaFiles.saveFile(uri, getFileName(keys.key));
        await mediaFiles.saveFile(thumbnailUri, getFileName(keys.thumbKey));
      });
      await save({ id, type: metadata.type, state: 'local', failureCount: 0 });
      return { ...keys, ...metadata, uploadState: 'local' };
    },

    async remove(mediaId) {
      const upload = store.getState().uploads[mediaId];
      if (!upload) return;
      store.setState(({ uploads }) => ({
        uploads: Object.fromEntries(Object.entries(uploads).filter(([id]) => id !== mediaId)),
      }));
      for (const key of Object.values(getMediaKeys(mediaId, upload.type))) {
        await mediaFiles.deleteFile(getFileName(key));
      }
      await storage.remove([KEY_PREFIX + mediaId]);
    },

    getFileUri: (key) =>
      store.getState().uploads[getMediaId(key)] ? mediaFiles.getUri(getFileName(key)) : null,
  };
}
