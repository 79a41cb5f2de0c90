import { createStore, type StoreApi } from 'zustand/vanilla';

import { createApiClient, readData } from '@/api/client';
import { AppError } from '@/api/errors';
import type { Profile, ServerSession } from '@/api/types';
import type { DataServices } from '@/sync/context';
import type { Notify } from '@/sync/notices';
import { eraseAccountData } from '@/sync/open-context';

import { type Connection, openConnection } from './connection';
import type { Account } from './create-account';
import {
  type Credentials,
  readCredentials,
  removeCredentials,
  writeCredentials,
} from './credentials';
import { createProfileActions, ensureLedgers, loadProfile, writeProfile } from './profile-actions';
import { requestProviderSession } from './provider-sign-in';
import type { Session } from './session';

export interface SessionState extends Session {
  /** Stays set, but closed, after a sign-out, while the account's screens unmount. */
  account: Account | null;
  /** The profile of `account`, which stays set for the same reason. */
  accountProfile: Profile | null;
  accessToken: string | null;
  /** Opens the stored session; it needs no connection and never rejects. */
  restore(): Promise<void>;
  /** Stops the account's work and keeps the stored session. */
  close(): Promise<void>;
}

export function createSessionStore(services: DataServices, notify: Notify): StoreApi<SessionState> {
  const { secureStorage, crashReporter } = services;
  const anonymousClient = createApiClient(services);

  return createStore<SessionState>((set, get) => {
    let connection: Connection | null = null;

    function requireConnection(): Connection {
      if (!connection) throw new AppError('signed_out', 'no account is signed in');
      return connection;
    }

    function publishProfile(profile: Profile): void {
      set({
        profile,
        accountProfile: profile,
        status: profile.onboardedAt === null ? 'onboarding' : 'signed-in',
      });
    }

    async function close(): Promise<void> {
      const closedConnection = connection;
      connection = null;
      await closedConnection?.close();
    }

    async function endSession(): Promise<void> {
      await close();
      try {
        await removeCredentials(secureStorage);
      } finally {
        set({ status: 'signed-out', profile: null, accessToken: null });
      }
    }

    /** Keeps the account's data, unsynced entries included, for its next sign-in. */
    function expireSession(): void {
      notify({ type: 'session-expired' });
      endSession().catch(crashReporter.reportError);
    }

    async function openSession(
      credentials: Credentials,
      getProfile: (account: Account) => Promise<Profile>,
    ): Promise<void> {
      await close();
      const openedConnection = await openConnection(credentials, {
        services,
        anonymousClient,
        notify,
        onTokenChange: (accessToken) => set({ accessToken }),
        onSessionExpired: expireSession,
      });
      const { account } = openedConnection;
      try {
        const profile = await getProfile(account);
        await ensureLedgers(account, profile);
        connection = openedConnection;
        set({ account, accessToken: connection.getCredentials().accessToken });
        publishProfile(profile);
      } catch (error) {
        await openedConnection.close();
        throw error;
      }
    }

    async function startSession({
      accessToken,
      refreshToken,
      profile,
    }: ServerSession): Promise<void> {
      const credentials = { userId: profile.id, accessToken, refreshToken };
      await openSession(credentials, async (account) => {
        await writeProfile(account, profile);
        await writeCredentials(secureStorage, credentials);
        return profile;
      });
    }

    async function restoreSession(): Promise<void> {
      const credentials = await readCredentials(secureStorage);
      if (!credentials) return set({ status: 'signed-out' });
      await openSession(credentials, loadProfile);
    }

    async function eraseSession({ account }: Connection): Promise<void> {
      await endSession();
      await eraseAccountData(services, account.context.userId);
      await services.clearCaches().catch(crashReporter.reportError);
    }

    return {
      status: 'restoring',
      profile: null,
      account: null,
      accountProfile: null,
      accessToken: null,
      close,
      ...createProfileActions(
        () => requireConnection().account,
        () => get().profile,
        publishProfile,
      ),

      restore: () =>
        restoreSession().catch((error: unknown) => {
          if (!(error instanceof AppError)) crashReporter.reportError(error);
          set({ status: 'signed-out' });
        }),

      async signInWithEmail(intent, email, password) {
        const body = { intent, email, password };
        await startSession(await readData(anonymousClient.POST('/auth/email', { body })));
      },

      async signInWithProvider(provider) {
        const session = await requestProviderSession(anonymousClient, services, provider);
        if (session) await startSession(session);
        return session !== null;
      },

      async requestPasswordReset(email, language) {
        await anonymousClient.POST('/auth/reset', { body: { email, language } });
      },

      async signOut() {
        const endedConnection = requireConnection();
        const body = { refreshToken: endedConnection.getCredentials().refreshToken };
        await eraseSession(endedConnection);
        // Not awaited: sign-out works offline, and an unused refresh token expires on the server.
        void Promise.allSettled([anonymousClient.POST('/auth/sign-out', { body })]);
      },

      async deleteAccount() {
        const endedConnection = requireConnection();
        await endedConnection.account.context.api.client.DELETE('/profile');
        await eraseSession(endedConnection);
      },
    };
  });
}
