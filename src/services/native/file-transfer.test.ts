import { File, UploadType } from 'expo-file-system';

import { fileTransfer } from './file-transfer';

const UPLOAD_REQUEST = {
  url: 'http://api.invalid/imports',
  headers: { authorization: 'Bearer token' },
  fields: { ledgerId: 'ledger' },
  fileUri: 'file:///cache/history.csv',
};
const UPLOAD_RESULT = { status: 413, body: '{"code":"import_size_limit"}', headers: {} };

test('uploads the file as the part "file" beside the fields', async () => {
  const upload = jest.spyOn(File.prototype, 'upload').mockResolvedValue(UPLOAD_RESULT);

  await fileTransfer.uploadFile(UPLOAD_REQUEST);

  expect(upload).toHaveBeenCalledWith(
    UPLOAD_REQUEST.url,
    expect.objectContaining({
      uploadType: UploadType.MULTIPART,
      fieldName: 'file',
      parameters: UPLOAD_REQUEST.fields,
      headers: UPLOAD_REQUEST.headers,
    }),
  );
});

test('resolves with the status and body of a refused upload', async () => {
  jest.spyOn(File.prototype, 'upload').mockResolvedValue(UPLOAD_RESULT);

  const response = await fileTransfer.uploadFile(UPLOAD_REQUEST);

  expect([response.status, await response.text()]).toEqual([413, UPLOAD_RESULT.body]);
});

test('reports the progress of an upload', async () => {
  const onProgress = jest.fn();
  jest.spyOn(File.prototype, 'upload').mockImplementation(async (_url, options) => {
    options?.onProgress?.({ bytesSent: 25, totalBytes: 100 });
    return UPLOAD_RESULT;
  });

  await fileTransfer.uploadFile({ ...UPLOAD_REQUEST, onProgress });

  expect(onProgress).toHaveBeenCalledWith({ byteCount: 25, totalByteCount: 100 });
});

test('reports no total for a download of unknown size', async () => {
  const onProgress = jest.fn();
  jest.spyOn(File, 'downloadFileAsync').mockImplementation(async (_url, _destination, options) => {
    options?.onProgress?.({ bytesWritten: 25, totalBytes: -1 });
    return new File('file:///cache/daytile.csv');
  });

  await fileTransfer.downloadFile({
    url: 'http://api.invalid/exports',
    headers: {},
    fileName: 'daytile.csv',
    onProgress,
  });

  expect(onProgress).toHaveBeenCalledWith({ byteCount: 25, totalByteCount: null });
});
