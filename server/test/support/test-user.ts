import { randomUUID } from 'node:crypto';
import { findOrCreateUser } from '../../src/modules/auth/accounts';
import { createSession } from '../../src/modules/auth/sessions';
import type { Onboarding, Profile } from '../../src/modules/profile/schemas';
import { completeOnboarding } from '../../src/modules/profile/service';
import { createApiClient, type ApiClient } from './api-client';
import type { TestServer } from './test-server';

/** Signing at this time keeps an access token valid wherever a test moves the clock. */
const FAR_FUTURE_CLOCK = { getNow: () => new Date('2200-01-01') };

export interface TestUser extends ApiClient {
  id: string;
  profile: Profile;
  accessToken: string;
}

/** A signed-in, onboarded user on the first day of the trial. It has no password. */
export async function createTestUser(
  { url, dependencies }: Pick<TestServer, 'url' | 'dependencies'>,
  onboarding: Partial<Onboarding> & { email?: string } = {},
): Promise<TestUser> {
  const { email = `${randomUUID()}@example.com`, ...fields } = onboarding;
  const { user } = await findOrCreateUser(
    dependencies.db,
    { authProvider: 'email', subject: email, email },
    dependencies.clock.getNow(),
  );
  const profile = await completeOnboarding(dependencies, user.id, {
    displayName: 'Mina',
    defaultCurrency: 'KRW',
    timeZone: 'Asia/Seoul',
    ...fields,
  });
  const { accessToken } = await createSession({ ...dependencies, clock: FAR_FUTURE_CLOCK }, user);
  return { id: user.id, profile, accessToken, ...createApiClient(url, accessToken) };
}
