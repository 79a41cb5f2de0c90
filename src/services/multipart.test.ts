import { postMultipart } from './multipart';

function waitForAbort(_url: unknown, init?: RequestInit): Promise<Response> {
  return new Promise((_resolve, reject) => {
    init?.signal?.addEventListener('abort', () => reject(new Error('aborted')));
  });
}

test('rejects when the server never answers', async () => {
  jest.useFakeTimers();
  jest.spyOn(globalThis, 'fetch').mockImplementation(waitForAbort);
  const request = { url: 'http://api.invalid/media', headers: {}, fields: {}, fileUris: {} };

  const upload = postMultipart(request, (uri) => new Blob([uri]));
  jest.runAllTimers();

  await expect(upload).rejects.toThrow('aborted');
});
