import type { UploadRequest } from './files';

export async function postMultipart(
  { url, headers, fields, fileUris, signal }: UploadRequest,
  openBlob: (uri: string) => Blob | Promise<Blob>,
): Promise<Response> {
  const body = new FormData();
  for (const [name, value] of Object.entries(fields)) body.append(name, value);
  for (const [name, uri] of Object.entries(fileUris)) body.append(name, await openBlob(uri));
  return fetch(url, { method: 'POST', headers, body, signal });
}
