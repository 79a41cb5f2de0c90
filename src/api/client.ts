import createClient, { type Client } from 'openapi-fetch';

import { ApiError, AppError } from './errors';
import type { paths } from './schema';
import type { Problem } from './types';

const REQUEST_TIMEOUT_MS = 20_000;

/** For requests that wait or transfer much; the server answers a long poll after 25 s. */
const LONG_REQUEST_TIMEOUT_MS = 60_000;
const LONG_REQUEST_PATH = /\/(wait|changes|batch|imports)\b/;

/** Every call rejects with an `AppError` unless the response's status is 2xx. */
export type ApiClient = Client<paths>;

/** Sends a request with the given extra headers; it can be called again after a token refresh. */
type SendRequest = (headers: Record<string, string>) => Promise<Response>;

export type Authorize = (send: SendRequest) => Promise<Response>;

interface ApiClientOptions {
  apiUrl: string;
  fetch: typeof fetch;
  authorize?: Authorize;
}

async function createApiError(response: Response): Promise<ApiError> {
  const problem = (await response.json().catch(() => null)) as Partial<Problem> | null;
  return new ApiError(
    response.status,
    problem?.code ?? 'unexpected_response',
    problem?.detail ?? `status ${response.status} has no problem body`,
    problem?.retryAfterSec,
  );
}

/** Turns a transport failure or a status other than 2xx into an `AppError`. */
export async function requireSuccess(pendingResponse: Promise<Response>): Promise<Response> {
  const response = await pendingResponse.catch((cause: unknown) => {
    if (cause instanceof AppError) throw cause;
    throw new AppError('network_unreachable', 'the request got no response', { cause });
  });
  if (!response.ok) throw await createApiError(response);
  return response;
}

/** `new Response(text)` would encode and decode the text again, a quarter of a download's CPU time. */
function createTextResponse(text: string, status: number): Response {
  return Object.assign(new Response(null, { status }), {
    text: async () => text,
    json: async (): Promise<unknown> => JSON.parse(text),
  });
}

/** Reads the body before it resolves, so that the timeout also covers a stalled download. */
async function fetchWithTimeout(
  { fetch }: ApiClientOptions,
  request: Request,
  init: RequestInit,
): Promise<Response> {
  const controller = new AbortController();
  const abort = (): void => controller.abort();
  const timeoutMs = LONG_REQUEST_PATH.test(request.url)
    ? LONG_REQUEST_TIMEOUT_MS
    : REQUEST_TIMEOUT_MS;
  const timer = setTimeout(abort, timeoutMs);
  request.signal.addEventListener('abort', abort);
  if (request.signal.aborted) abort();
  try {
    const response = await fetch(request.url, { ...init, signal: controller.signal });
    return createTextResponse(await response.text(), response.status);
  } finally {
    clearTimeout(timer);
    request.signal.removeEventListener('abort', abort);
  }
}

export function createApiClient(options: ApiClientOptions): ApiClient {
  const { apiUrl, authorize = (send) => send({}) } = options;

  async function fetchApi(request: Request): Promise<Response> {
    const body = (await request.text()) || undefined;
    const requestHeaders = Object.fromEntries(request.headers.entries());
    return requireSuccess(
      authorize((headers) =>
        fetchWithTimeout(options, request, {
          method: request.method,
          headers: { ...requestHeaders, ...headers },
          body,
        }),
      ),
    );
  }

  return createClient<paths>({ baseUrl: apiUrl, fetch: fetchApi });
}

/** The JSON body of a successful call. */
export async function readData<T>(call: Promise<{ data?: T }>): Promise<T> {
  const { data } = await call.catch((cause: unknown) => {
    if (!(cause instanceof SyntaxError)) throw cause;
    throw new AppError('unexpected_response', 'the response body is not JSON', { cause });
  });
  if (data === undefined) throw new AppError('unexpected_response', 'the response has no body');
  return data;
}
