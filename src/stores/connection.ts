import { createAccountApi } from '@/api/account-api';
import { createAuthorizer, getAuthHeaders } from '@/api/authorizer';
import { type ApiClient, readData } from '@/api/client';
import { AppError } from '@/api/errors';
import type { DataServices } from '@/sync/context';
import type { Notify } from '@/sync/notices';
import { openAccountContext } from '@/sync/open-context';

import { type Account, createAccount } from './create-account';
import { type Credentials, writeCredentials } from './credentials';

/** An open account with the tokens that only it uses, so nothing of it is sent as another account. */
export interface Connection {
  account: Account;
  getCredentials(): Credentials;
  /** Stops its requests, timers and writes. Its stored data stays. */
  close(): Promise<void>;
}

interface ConnectionOptions {
  services: DataServices;
  anonymousClient: ApiClient;
  notify: Notify;
  onTokenChange(accessToken: string): void;
  onSessionExpired(): void;
}

export async function openConnection(
  initialCredentials: Credentials,
  { services, anonymousClient, notify, onTokenChange, onSessionExpired }: ConnectionOptions,
): Promise<Connection> {
  const { userId } = initialCredentials;
  const controller = new AbortController();
  const { signal } = controller;
  let credentials = initialCredentials;

  async function refreshTokens(): Promise<void> {
    const body = { refreshToken: credentials.refreshToken };
    const { accessToken, refreshToken } = await readData(
      anonymousClient.POST('/auth/refresh', { body }),
    );
    if (signal.aborted)
      throw new AppError('signed_out', `account ${userId} closed during a refresh`);
    const nextCredentials = { userId, accessToken, refreshToken };
    await writeCredentials(services.secureStorage, nextCredentials);
    credentials = nextCredentials;
    onTokenChange(accessToken);
  }

  const authorize = createAuthorizer({
    getTokens: () => credentials,
    refreshTokens,
    onSessionExpired,
    signal,
  });
  const api = createAccountApi(services, authorize, () => getAuthHeaders(credentials));
  const context = await openAccountContext({ userId, services, api, notify, signal });

  return {
    account: createAccount(context),
    getCredentials: () => credentials,
    close() {
      controller.abort();
      return context.storage.close();
    },
  };
}
