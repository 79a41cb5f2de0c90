import { createHash } from 'node:crypto';

import { PROVIDER_STATE } from '../../test/fakes/api/account-routes';
import { createProfileRow } from '../../test/fakes/api/rows';
import {
  createSyncFixture,
  EMAIL,
  type SyncFixture,
  waitUntil,
} from '../../test/fakes/sync-fixture';
import { PREPARED_PHOTO } from '../../test/fakes/test-device';

async function forceSignOut({ device, server }: SyncFixture): Promise<void> {
  server.database.accessTokens.clear();
  server.database.refreshTokens.clear();
  await Promise.allSettled([device.sync()]);
  await waitUntil(() => device.session.status === 'signed-out');
}

test('a stored session is restored offline', async () => {
  const { device } = await createSyncFixture();
  device.network.setOnline(false);

  await device.restart();

  expect(device.session).toMatchObject({ status: 'signed-in', profile: { email: EMAIL } });
});

test('tokens are kept out of the unencrypted storage', async () => {
  const { device, server } = await createSyncFixture();
  const { accessTokens, refreshTokens } = server.database;

  const storedText = [...device.storedValues.values()].join();

  expect(
    [...accessTokens.keys(), ...refreshTokens.keys()].map((token) => storedText.includes(token)),
  ).toEqual([false, false]);
});

test('three calls that get 401 together share one refresh and stay signed in', async () => {
  const { device, server } = await createSyncFixture();
  server.database.accessTokens.clear();

  await Promise.all([1, 2, 3].map(() => device.account.context.api.client.GET('/fx')));

  expect(server.listRequests('POST /auth/refresh')).toHaveLength(1);
  expect(server.listRequests('GET /fx')).toHaveLength(6);
  expect(device.session.status).toBe('signed-in');
});

test('a refresh whose response is lost keeps the session', async () => {
  const { device, server } = await createSyncFixture();
  server.database.accessTokens.clear();
  server.injectFailure('POST /auth/refresh', 'lost-response');

  await expect(device.session.refreshProfile()).rejects.toMatchObject({
    code: 'network_unreachable',
  });

  await device.sync();
  expect(device.session.status).toBe('signed-in');
});

test('a second 401 after the refresh signs out with a notice', async () => {
  const { device, server } = await createSyncFixture();
  server.injectFailure('GET /profile', { status: 401, code: 'unauthenticated' }, 2);

  await expect(device.session.refreshProfile()).rejects.toMatchObject({ code: 'signed_out' });
  await waitUntil(() => device.session.status === 'signed-out');

  expect(device.notices).toEqual([{ type: 'session-expired' }]);
});

test('the queued entries of a forced-out account are not shown to or sent as the next account', async () => {
  const fixture = await createSyncFixture();
  await fixture.device.saveExpense();
  await forceSignOut(fixture);
  fixture.server.requests.length = 0;

  await fixture.device.signIn('jun@example.com');
  await fixture.device.sync();

  expect(await fixture.device.listExpenses(fixture.ledger.id)).toEqual([]);
  expect(fixture.server.listRequests('POST /expenses/batch')).toEqual([]);
});

test('the queued entries of a forced-out account sync when it returns after another account', async () => {
  const fixture = await createSyncFixture();
  const { device, ledger } = fixture;
  const { id } = await device.saveExpense();
  await forceSignOut(fixture);
  await device.signIn('jun@example.com');
  await device.session.signOut();

  await device.signIn(EMAIL);
  await device.sync();

  expect(ledger.listRows('expenses')).toMatchObject([{ id }]);
});

test.each(['signOut', 'deleteAccount'] as const)(
  '%s erases the stored data, files and tokens',
  async (action) => {
    const { device } = await createSyncFixture();
    await device.saveExpense({ media: PREPARED_PHOTO });
    await device.account.values.write('draft', { note: 'latte' });

    await device.session[action]();
    await device.restart();

    expect(device.storedValues.size).toBe(0);
    expect(await device.services.mediaFiles.listNames()).toEqual([]);
    expect(device.session.status).toBe('signed-out');
  },
);

test('a sign-out succeeds although the caches cannot be cleared', async () => {
  const { device } = await createSyncFixture();
  const error = new Error('cache directory is locked');
  jest.spyOn(device.services, 'clearCaches').mockRejectedValue(error);
  const reportError = jest.spyOn(device.services.crashReporter, 'reportError');

  await device.session.signOut();

  expect(reportError).toHaveBeenCalledWith(error);
});

test('a sync that is running during a sign-out stores nothing afterwards', async () => {
  const { device, putServerExpense } = await createSyncFixture();
  putServerExpense();
  const runningSync = device.account.sync.syncNow();

  await Promise.allSettled([device.session.signOut(), runningSync]);

  expect(device.storedValues.size).toBe(0);
});

test('an account deletion that cannot reach the server keeps the session', async () => {
  const { device } = await createSyncFixture();
  device.network.setOnline(false);

  await expect(device.session.deleteAccount()).rejects.toMatchObject({
    code: 'network_unreachable',
  });

  expect(device.session.status).toBe('signed-in');
});

test('onboarding ends with a personal ledger that has its categories', async () => {
  const { server, createDevice } = await createSyncFixture();
  const profile = { ...createProfileRow('new@example.com'), onboardedAt: null };
  server.database.profiles.set(profile.id, profile);
  const device = createDevice();
  await device.signIn('new@example.com');
  expect(device.session.status).toBe('onboarding');

  await device.session.completeOnboarding({ displayName: 'Jun', defaultCurrency: 'USD' });

  expect(device.session.status).toBe('signed-in');
  expect(device.view.getCategories(device.personalLedger.id)).toHaveLength(10);
});

describe('provider sign-in', () => {
  async function createProviderFixture(redirectQuery: string | null) {
    const { server, createDevice } = await createSyncFixture();
    const redirectUrl = redirectQuery && `daytile://auth-callback?${redirectQuery}`;
    return {
      server,
      device: createDevice({ authBrowser: { openSession: async () => redirectUrl } }),
    };
  }

  test('sends the verifier of the challenge that started it', async () => {
    const { server, device } = await createProviderFixture(`state=${PROVIDER_STATE}&code=abc`);
    jest.spyOn(device.services.cryptography, 'createRandomHex').mockReturnValue('ab'.repeat(32));

    await device.session.signInWithProvider('kakao');

    expect(
      server.requests.filter(({ route }) => route.startsWith('POST /auth/kakao')),
    ).toMatchObject([
      { body: { codeChallenge: createHash('sha256').update('ab'.repeat(32)).digest('base64url') } },
      { body: { code: 'abc', codeVerifier: 'ab'.repeat(32) } },
    ]);
    expect(device.session.status).toBe('signed-in');
  });

  test.each([null, `state=${PROVIDER_STATE}&error=cancelled`])(
    'resolves to false for the redirect %s',
    async (query) => {
      const { device } = await createProviderFixture(query);

      expect(await device.session.signInWithProvider('google')).toBe(false);
    },
  );

  test('rejects a redirect with the state of another attempt', async () => {
    const { device } = await createProviderFixture('state=other&code=abc');

    await expect(device.session.signInWithProvider('apple')).rejects.toMatchObject({
      code: 'provider_refused',
    });
  });
});
