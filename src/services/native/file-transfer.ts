import { File, Paths, UploadType } from 'expo-file-system';

import type { FileTransfer, TransferProgress } from '../files';
import { postMultipart } from '../multipart';

/** `totalBytes` is -1 when the size is unknown. */
function createProgress(byteCount: number, totalBytes: number): TransferProgress {
  return { byteCount, totalByteCount: totalBytes > 0 ? totalBytes : null };
}

export const fileTransfer: FileTransfer = {
  // File.upload sends one file and a video has two; expo/fetch throws on `{ uri }` parts.
  uploadFiles: (request) => postMultipart(request, (uri) => new File(uri)),
  async uploadFile({ url, headers, fields, fileUri, onProgress, signal }) {
    const { body, status } = await new File(fileUri).upload(url, {
      uploadType: UploadType.MULTIPART,
      fieldName: 'file',
      parameters: fields,
      headers,
      signal,
      // A background session on iOS waits for a connection instead of failing.
      sessionType: 'foreground',
      onProgress: ({ bytesSent, totalBytes }) =>
        onProgress?.(createProgress(bytesSent, totalBytes)),
    });
    return new Response(body, { status });
  },
  async downloadFile({ url, headers, fileName, onProgress, signal }) {
    const file = await File.downloadFileAsync(url, new File(Paths.cache, fileName), {
      headers,
      signal,
      idempotent: true,
      onProgress:
        onProgress &&
        (({ bytesWritten, totalBytes }) => onProgress(createProgress(bytesWritten, totalBytes))),
    });
    return file.uri;
  },
};
