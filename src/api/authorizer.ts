import type { Authorize } from './client';
import { AppError, hasErrorCode } from './errors';

export interface Tokens {
  accessToken: string;
  refreshToken: string;
}

interface AuthorizerOptions {
  getTokens(): Tokens;
  /** Exchanges the refresh token and stores the result. */
  refreshTokens(): Promise<void>;
  onSessionExpired(): void;
  /** Aborted when the account closes, after which nothing more is sent. */
  signal: AbortSignal;
}

export function getAuthHeaders({
  accessToken,
}: Pick<Tokens, 'accessToken'>): Record<string, string> {
  return { authorization: `Bearer ${accessToken}` };
}

/** A 401 causes one refresh, shared by concurrent requests, and one retry; then the session ends. */
export function createAuthorizer(options: AuthorizerOptions): Authorize {
  const { getTokens, refreshTokens, onSessionExpired, signal } = options;
  let runningRefresh: Promise<void> | null = null;

  function requireOpenAccount(): void {
    if (signal.aborted) throw new AppError('signed_out', 'the account is closed');
  }

  function expireSession(): never {
    requireOpenAccount();
    onSessionExpired();
    throw new AppError('signed_out', 'the server refused the session');
  }

  function refreshOnce(): Promise<void> {
    runningRefresh ??= refreshTokens()
      .catch((error: unknown) => {
        if (hasErrorCode(error, 'invalid_refresh_token')) expireSession();
        throw error;
      })
      .finally(() => {
        runningRefresh = null;
      });
    return runningRefresh;
  }

  return async (send) => {
    requireOpenAccount();
    const sentTokens = getTokens();
    const response = await send(getAuthHeaders(sentTokens));
    if (response.status !== 401) return response;

    requireOpenAccount();
    if (getTokens() === sentTokens) await refreshOnce();
    const retriedResponse = await send(getAuthHeaders(getTokens()));
    return retriedResponse.status === 401 ? expireSession() : retriedResponse;
  };
}
