import { del, entries, set } from 'idb-keyval';

import type { FileReader, FileTransfer, MediaFiles } from '@/services/files';
import { postMultipart } from '@/services/multipart';

/** Reads a `blob:` or `data:` URI, which needs no network. */
async function readBlob(uri: string): Promise<Blob> {
  return (await fetch(uri)).blob();
}

export async function openFile(uri: string): Promise<FileReader> {
  const blob = await readBlob(uri);
  return {
    byteCount: blob.size,
    readBytes: async (start, end) => new Uint8Array(await blob.slice(start, end).arrayBuffer()),
  };
}

/** Files persist in IndexedDB. Their object URLs are created up front, as `getUri` is synchronous. */
export async function loadMediaFiles(): Promise<MediaFiles> {
  const storedFiles = await entries<string, Blob>();
  const uriByName = new Map(storedFiles.map(([name, blob]) => [name, URL.createObjectURL(blob)]));

  return {
    async saveFile(sourceUri, name) {
      const blob = await readBlob(sourceUri);
      await set(name, blob);
      uriByName.set(name, URL.createObjectURL(blob));
    },
    getUri: (name) => uriByName.get(name) ?? null,
    async deleteFile(name) {
      await del(name);
      uriByName.delete(name);
    },
    listNames: async () => [...uriByName.keys()],
  };
}

export const fileTransfer: FileTransfer = {
  uploadFiles: (request) => postMultipart(request, readBlob),
  async downloadFile({ url, headers, fileName, onProgress, signal }) {
    const response = await fetch(url, { headers, signal });
    if (!response.ok) throw new Error(`download returned status ${response.status}`);
    const blob = await response.blob();
    onProgress?.(blob.size);
    // The fragment gives `shareFile` the name that a file URI would carry.
    return `${URL.createObjectURL(blob)}#${encodeURIComponent(fileName)}`;
  },
};
