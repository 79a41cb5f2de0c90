import type { UploadRequest } from './files';

/** expo/fetch has no timeout, and a stalled upload blocks the queue. Allows 30 MB at 50 kB/s. */
const UPLOAD_TIMEOUT_MS = 600_000;

export async function postMultipart(
  { url, headers, fields, fileUris }: UploadRequest,
  openBlob: (uri: string) => Blob | Promise<Blob>,
): Promise<Response> {
  const body = new FormData();
  for (const [name, value] of Object.entries(fields)) body.append(name, value);
  for (const [name, uri] of Object.entries(fileUris)) body.append(name, await openBlob(uri));
  const controller = new AbortController();
  const timer = setTimeout(() => controller.abort(), UPLOAD_TIMEOUT_MS);
  try {
    return await fetch(url, { method: 'POST', headers, body, signal: controller.signal });
  } finally {
    clearTimeout(timer);
  }
}
