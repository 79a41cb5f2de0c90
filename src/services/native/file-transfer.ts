import { File, Paths } from 'expo-file-system';

import type { FileTransfer } from '../files';
import { postMultipart } from '../multipart';

export const fileTransfer: FileTransfer = {
  // File.upload sends one file and a video has two; expo/fetch throws on `{ uri }` parts.
  uploadFiles: (request) => postMultipart(request, (uri) => new File(uri)),
  async downloadFile({ url, headers, fileName, onProgress, signal }) {
    const file = await File.downloadFileAsync(url, new File(Paths.cache, fileName), {
      headers,
      signal,
      idempotent: true,
      onProgress: onProgress && (({ bytesWritten }) => onProgress(bytesWritten)),
    });
    return file.uri;
  },
};
