import { createApiClient, readData } from './client';

function createClientWith(fetch: typeof globalThis.fetch) {
  return createApiClient({ apiUrl: 'http://api.test', fetch });
}

afterEach(() => {
  jest.useRealTimers();
});

test('a problem response rejects with its status, code and retry time', async () => {
  const problem = { code: 'join_locked', detail: 'locked', retryAfterSec: 900 };
  const client = createClientWith(
    async () => new Response(JSON.stringify(problem), { status: 429 }),
  );

  await expect(client.POST('/groups/join', { body: { code: '123456' } })).rejects.toMatchObject({
    status: 429,
    code: 'join_locked',
    retryAfterSec: 900,
  });
});

test('a 200 page of a captive portal rejects with unexpected_response', async () => {
  const client = createClientWith(async () => new Response('<h1>Welcome</h1>'));

  await expect(readData(client.GET('/ledgers'))).rejects.toMatchObject({
    code: 'unexpected_response',
  });
});

test('a request without a response rejects at its timeout', async () => {
  jest.useFakeTimers({ doNotFake: ['nextTick', 'queueMicrotask'] });
  const client = createClientWith(
    (_url, init) =>
      new Promise((_resolve, reject) => init?.signal?.addEventListener('abort', reject)),
  );

  const result = client.GET('/ledgers').catch((error: unknown) => error);
  await jest.runAllTimersAsync();

  expect(await result).toMatchObject({ code: 'network_unreachable' });
});
