import type { DownloadRequest, FileUploadRequest } from '@/services/files';
import type { Services } from '@/services/services';

import { type ApiClient, type Authorize, createApiClient, requireSuccess } from './client';
import { AppError } from './errors';

/** The server, called as the signed-in account. */
export interface AccountApi {
  client: ApiClient;
  /** Streams a response into the cache directory and resolves to the file's URI. */
  downloadFile(path: string, options: Omit<DownloadRequest, 'url' | 'headers'>): Promise<string>;
  /** A multipart POST of one file, with progress. Rejects like `client`. */
  uploadFile(path: string, options: Omit<FileUploadRequest, 'url' | 'headers'>): Promise<Response>;
  /** A multipart POST; `fileUris` maps part names to local files. Rejects like `client`. */
  uploadFiles(
    path: string,
    fields: Record<string, string>,
    fileUris: Record<string, string>,
  ): Promise<Response>;
}

export function createAccountApi(
  { apiUrl, fetch, fileTransfer }: Pick<Services, 'apiUrl' | 'fetch' | 'fileTransfer'>,
  authorize: Authorize,
  getAuthHeaders: () => Record<string, string>,
): AccountApi {
  const client = createApiClient({ apiUrl, fetch, authorize });
  return {
    client,

    uploadFile: (path, options) =>
      requireSuccess(
        authorize((headers) =>
          fileTransfer.uploadFile({ ...options, url: apiUrl + path, headers }),
        ),
      ),

    uploadFiles: (path, fields, fileUris) =>
      requireSuccess(
        authorize((headers) =>
          fileTransfer.uploadFiles({ url: apiUrl + path, headers, fields, fileUris }),
        ),
      ),

    async downloadFile(path, options) {
      // A failed download reports no status, so another request renews an expired token first.
      await client.GET('/profile');
      try {
        return await fileTransfer.downloadFile({
          ...options,
          url: apiUrl + path,
          headers: getAuthHeaders(),
        });
      } catch (cause) {
        throw new AppError('download_failed', `downloading ${path} failed`, { cause });
      }
    },
  };
}
