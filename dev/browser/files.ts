import { del, entries, set } from 'idb-keyval';

import type {
  DownloadRequest,
  FileReader,
  FileTransfer,
  FileUploadRequest,
  MediaFiles,
} from '@/services/files';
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

/** `fetch` reports no upload progress, so these transfers use XMLHttpRequest. */
function sendRequest(
  { url, headers, onProgress, signal }: FileUploadRequest | DownloadRequest,
  body?: FormData,
): Promise<Response> {
  return new Promise((resolve, reject) => {
    signal?.throwIfAborted();
    const request = new XMLHttpRequest();
    request.open(body ? 'POST' : 'GET', url);
    request.responseType = 'blob';
    for (const [name, value] of Object.entries(headers)) request.setRequestHeader(name, value);
    (body ? request.upload : request).onprogress = ({ loaded, total }) =>
      onProgress?.({ byteCount: loaded, totalByteCount: total || null });
    request.onloadend = () => {
      if (request.status === 0) reject(new Error(`request to ${url} got no response`));
      else resolve(new Response(request.response as Blob, { status: request.status }));
    };
    signal?.addEventListener('abort', () => request.abort());
    request.send(body);
  });
}

export const fileTransfer: FileTransfer = {
  uploadFiles: (request) => postMultipart(request, readBlob),
  async uploadFile(request) {
    const body = new FormData();
    for (const [name, value] of Object.entries(request.fields)) body.append(name, value);
    body.append('file', await readBlob(request.fileUri));
    return sendRequest(request, body);
  },
  async downloadFile(request) {
    const response = await sendRequest(request);
    if (!response.ok) throw new Error(`download returned status ${response.status}`);
    // The fragment gives `shareFile` the name that a file URI would carry.
    return `${URL.createObjectURL(await response.blob())}#${encodeURIComponent(request.fileName)}`;
  },
};
