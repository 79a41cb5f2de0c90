import { Mutex } from 'async-mutex';

import { readData } from '@/api/client';
import type { Profile } from '@/api/types';
import { readOptional } from '@/sync/json-storage';

import type { Account } from './create-account';
import type { SessionActions } from './session';

const PROFILE_KEY = 'profile';

type ProfileActions = Pick<
  SessionActions,
  'completeOnboarding' | 'updateProfile' | 'refreshProfile'
>;

function getTimeZone(): string {
  return Intl.DateTimeFormat().resolvedOptions().timeZone;
}

/** The stored profile; only a missing or corrupt one needs a connection. */
export async function loadProfile(account: Account): Promise<Profile> {
  const storedProfile = await readOptional<Profile>(account.context.storage, PROFILE_KEY);
  if (storedProfile) return storedProfile;
  const profile = await readData(account.context.api.client.GET('/profile'));
  await writeProfile(account, profile);
  return profile;
}

export function writeProfile({ context }: Account, profile: Profile): Promise<void> {
  return context.storage.write(PROFILE_KEY, profile);
}

/** The screens after onboarding rely on having a personal ledger. */
export async function ensureLedgers({ context, engine }: Account, profile: Profile): Promise<void> {
  if (profile.onboardedAt === null || context.store.getState().ledgers.length > 0) return;
  await engine.runExclusive(async () => {
    await context.ledgerCache.applyList(await readData(context.api.client.GET('/ledgers')));
  });
}

export function createProfileActions(
  getAccount: () => Account,
  getProfile: () => Profile | null,
  publishProfile: (profile: Profile) => void,
): ProfileActions {
  // One request at a time, so that a slow refresh cannot overwrite a later change.
  const mutex = new Mutex();

  async function saveProfile(request: (account: Account) => Promise<Profile>): Promise<void> {
    const account = getAccount();
    await mutex.runExclusive(async () => {
      const profile = await request(account);
      if (JSON.stringify(profile) === JSON.stringify(getProfile())) return;
      await ensureLedgers(account, profile);
      await writeProfile(account, profile);
      if (!account.context.signal.aborted) publishProfile(profile);
    });
  }

  return {
    completeOnboarding: (fields) =>
      saveProfile(async ({ context, engine }) => {
        const installationId = await context.services.installation.getId();
        const body = { ...fields, timeZone: getTimeZone(), installationId };
        const profile = await readData(context.api.client.POST('/profile/onboarding', { body }));
        await engine.sync();
        return profile;
      }),

    updateProfile: (changes) =>
      saveProfile(async ({ context, engine }) => {
        // A queued expense fixes the personal ledger's currency, so the server must have it first.
        if (changes.defaultCurrency) await engine.sync();
        const profile = await readData(context.api.client.PATCH('/profile', { body: changes }));
        await engine.sync().catch(engine.handleBackgroundError);
        return profile;
      }),

    refreshProfile: () =>
      saveProfile(async ({ context }) => {
        const profile = await readData(context.api.client.GET('/profile'));
        const timeZone = getTimeZone();
        if (profile.timeZone === timeZone) return profile;
        // The server generates occurrences by this time zone; one that it rejects changes nothing.
        return readData(context.api.client.PATCH('/profile', { body: { timeZone } })).catch(
          () => profile,
        );
      }),
  };
}
