import type { Services } from '@/services/services';
import { writeCredentials } from '@/stores/credentials';

import { createSession } from '../../server/src/modules/auth/sessions';
import { findOrCreateUser } from '../../server/src/modules/auth/accounts';
import type { TestServer } from '../../server/test/support/test-server';
import type { TestUser } from '../../server/test/support/test-user';
import { TestDevice } from '../fakes/test-device';

/** A synced device with its own session of `user`; it skips the password hash of a sign-in. */
export async function createSignedInDevice(
  { url, dependencies, clock }: TestServer,
  { id: userId, profile }: TestUser,
  overrides?: Partial<Services>,
): Promise<TestDevice> {
  const email = profile.email ?? '';
  const { user } = await findOrCreateUser(
    dependencies.db,
    { authProvider: 'email', subject: email, email },
    clock.getNow(),
  );
  const { accessToken, refreshToken } = await createSession(dependencies, user);
  const device = new TestDevice(url, overrides);
  await writeCredentials(device.services.secureStorage, { userId, accessToken, refreshToken });
  await device.sync();
  return device;
}
