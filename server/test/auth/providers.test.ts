import { randomUUID } from 'node:crypto';
import { decodeJwt, decodeProtectedHeader, generateKeyPair, SignJWT } from 'jose';
import { Events, type MutableResponse, type MutableToken } from 'oauth2-mock-server';
import { describe, expect, onTestFinished, test, vi } from 'vitest';
import { OIDC_PROVIDERS } from '../../src/db/schema/users';
import { createRandomToken, hashToken } from '../../src/modules/auth/secrets';
import { authorizeLogin, setUpOidcTestServer, signInWithProvider } from '../support/oidc';
import { signUp } from '../support/sessions';
import { TEST_START_TIME } from '../support/test-clock';
import { TEST_PUBLIC_URL } from '../support/test-server';

const server = await setUpOidcTestServer();
const { service } = server.provider;

function overrideClaims(claims: Record<string, unknown>): void {
  const listener = ({ payload }: MutableToken): void => void Object.assign(payload, claims);
  service.on(Events.BeforeTokenSigning, listener);
  onTestFinished(() => void service.off(Events.BeforeTokenSigning, listener));
}

function changeNextTokenResponse(change: (body: Record<string, unknown>) => void): void {
  service.once(Events.BeforeResponse, (response: MutableResponse) => {
    if (response.body) change(response.body);
  });
}

async function getAuthorizationParameters(name: string): Promise<Record<string, string>> {
  const codeChallenge = hashToken('verifier');
  const { body } = await server.anonymous.post(`/auth/${name}/start`, { codeChallenge });
  return Object.fromEntries(new URL(body.authorizationUrl).searchParams);
}

describe.each(OIDC_PROVIDERS)('%s', (name) => {
  test('a valid token creates a profile with a trial', async () => {
    const response = await signInWithProvider(server, name, 'first');

    expect(response.body.profile).toMatchObject({
      authProvider: name,
      email: 'first@example.com',
      plan: 'trial',
    });
  });

  test('a second sign-in returns the same account', async () => {
    const first = await signInWithProvider(server, name, 'returning');

    const second = await signInWithProvider(server, name, 'returning');

    expect(second.body.profile.id).toBe(first.body.profile.id);
  });

  test.each([
    ['aud', 'another-client'],
    ['iss', 'https://issuer.example.com'],
    ['nonce', 'another-nonce'],
    ['exp', Date.parse(TEST_START_TIME) / 1000 - 60],
    ['exp', undefined],
  ])('refuses a token whose %s is %s', async (claim, value) => {
    overrideClaims({ [claim]: value });

    const response = await signInWithProvider(server, name, randomUUID());

    expect(response.body).toMatchObject({
      status: 401,
      code: 'provider_refused',
      detail: expect.stringContaining(`"${claim}"`),
    });
  });

  test('refuses a token that another key signed', async () => {
    const { privateKey } = await generateKeyPair('RS256');
    const foreignToken = await new SignJWT().setProtectedHeader({ alg: 'RS256' }).sign(privateKey);
    changeNextTokenResponse((body) => {
      body.id_token = String(body.id_token).replace(/[^.]+$/, foreignToken.split('.')[2] ?? '');
    });

    const response = await signInWithProvider(server, name, randomUUID());

    expect(response.body).toMatchObject({
      status: 401,
      detail: expect.stringMatching(/signature/),
    });
  });

  test('refuses a code without its verifier', async () => {
    const authorization = await authorizeLogin(server, name, randomUUID());

    const body = { ...authorization, codeVerifier: createRandomToken() };
    const response = await server.anonymous.post(`/auth/${name}`, body);

    expect(response.body.code).toBe('provider_refused');
  });

  test('refuses a code from another attempt', async () => {
    const { code } = await authorizeLogin(server, name, randomUUID());
    const otherAttempt = await authorizeLogin(server, name, randomUUID());

    const response = await server.anonymous.post(`/auth/${name}`, { ...otherAttempt, code });

    expect(response.body.code).toBe('provider_refused');
  });
});

test('an attempt works once', async () => {
  const authorization = await authorizeLogin(server, 'google', randomUUID());
  await server.anonymous.post('/auth/google', authorization).expect(200);

  const response = await server.anonymous.post('/auth/google', authorization);

  expect(response.body.detail).toContain('no pending sign-in attempt');
});

test('an attempt expires after 10 minutes', async () => {
  const authorization = await authorizeLogin(server, 'google', randomUUID());

  server.clock.advanceBy({ minutes: 10 });
  const response = await server.anonymous.post('/auth/google', authorization);

  expect(response.status).toBe(401);
});

test('answers 502 when the token endpoint fails', async () => {
  server.failingPaths.add('/token');

  const response = await signInWithProvider(server, 'kakao', randomUUID());

  expect(response.body).toMatchObject({ status: 502, code: 'provider_unreachable' });
});

test('answers 502 when the key set cannot be fetched', async () => {
  server.failingPaths.add('/jwks');
  // The cached key set goes stale by the system time.
  vi.setSystemTime(Date.now() + 3_600_000);
  onTestFinished(() => void vi.useRealTimers());

  const response = await signInWithProvider(server, 'kakao', randomUUID());

  expect(response.body).toMatchObject({ status: 502, code: 'provider_unreachable' });
});

test('does not merge accounts that have the same address', async () => {
  const { profile } = await signUp(server, 'shared@example.com');

  const response = await signInWithProvider(server, 'google', 'shared');

  expect(response.body.profile.email).toBe(profile.email);
  expect(response.body.profile.id).not.toBe(profile.id);
});

test.each([
  ['google', false, null],
  ['apple', 'false', null],
  ['apple', 'true', 'user@example.com'],
  ['kakao', undefined, 'user@example.com'],
] as const)('%s with email_verified %s stores email %s', async (name, isVerified, expected) => {
  overrideClaims({ email: 'user@example.com', email_verified: isVerified });

  const response = await signInWithProvider(server, name, randomUUID());

  expect(response.body.profile.email).toBe(expected);
});

test('asks Google for a code with PKCE', async () => {
  expect(await getAuthorizationParameters('google')).toMatchObject({
    response_type: 'code',
    redirect_uri: `${TEST_PUBLIC_URL}/auth/google/callback`,
    code_challenge: hashToken('verifier'),
    code_challenge_method: 'S256',
  });
});

test('asks Apple for a form post without PKCE', async () => {
  const parameters = await getAuthorizationParameters('apple');

  expect(parameters.response_mode).toBe('form_post');
  expect(parameters).not.toHaveProperty('code_challenge');
});

test('authenticates to Apple with an ES256 client secret', async () => {
  let clientSecret = '';
  service.once(Events.BeforeResponse, (_response, request: { body: { client_secret: string } }) => {
    clientSecret = request.body.client_secret;
  });

  await signInWithProvider(server, 'apple', randomUUID());

  expect(decodeProtectedHeader(clientSecret)).toEqual({ alg: 'ES256', kid: 'apple-key' });
  expect(decodeJwt(clientSecret)).toMatchObject({
    iss: 'apple-team',
    sub: 'apple-client',
    aud: server.provider.endpoints.apple.issuers[0],
  });
});

test.each([
  ['state=s&code=c%26d', 'state=s&code=c%26d'],
  ['state=s&error=access_denied', 'state=s&error=cancelled'],
  ['state=s&error=invalid_scope', 'state=s&error=refused'],
])('the callback redirects %s to the app as %s', async (query, expectedQuery) => {
  const response = await server.anonymous.get(`/auth/kakao/callback?${query}`).expect(303);

  expect(response.get('Location')).toBe(`daytile://auth-callback?${expectedQuery}`);
});

test('the callback accepts the form post of Apple', async () => {
  const form = { state: 's', code: 'c', user: '{"email":"user@example.com"}' };

  const response = await server.anonymous.post('/auth/apple/callback').type('form').send(form);

  expect(response.get('Location')).toBe('daytile://auth-callback?state=s&code=c');
});
