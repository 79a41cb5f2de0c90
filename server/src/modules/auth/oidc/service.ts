import { addMinutes } from 'date-fns/addMinutes';
import { and, eq, gt, isNull } from 'drizzle-orm';
import type { z } from 'zod';
import { signInAttempts } from '../../../db/schema/auth';
import { users, type OidcProviderName, type User } from '../../../db/schema/users';
import type { Dependencies } from '../../../dependencies';
import { ApiError } from '../../../http/api-error';
import { findOrCreateUser } from '../accounts';
import type { providerCallbackSchema, providerSignInSchema } from '../schemas';
import { createRandomToken, hashToken } from '../secrets';
import { createProviderRefusedError, exchangeCode } from './client';
import type { OidcProvider } from './providers';
import { encryptProviderToken } from './token-encryption';

export const APP_REDIRECT_URL = 'daytile://auth-callback';

const ATTEMPT_LIFETIME_MIN = 10;
const CANCELLATION_ERRORS = ['access_denied', 'user_cancelled_authorize'];

export function getOidcProvider(dependencies: Dependencies, name: OidcProviderName): OidcProvider {
  const provider = dependencies.oidcProviders[name];
  if (!provider)
    throw new ApiError(501, 'provider_not_configured', `provider ${name} has no credentials`);
  return provider;
}

function getCallbackUrl({ config }: Dependencies, name: OidcProviderName): string {
  return `${config.publicUrl}/auth/${name}/callback`;
}

export async function startProviderSignIn(
  dependencies: Dependencies,
  name: OidcProviderName,
  codeChallenge: string,
): Promise<{ authorizationUrl: string; state: string; redirectUrl: string }> {
  const provider = getOidcProvider(dependencies, name);
  const state = createRandomToken();
  const nonce = createRandomToken();
  const expiresAt = addMinutes(dependencies.clock.getNow(), ATTEMPT_LIFETIME_MIN);
  await dependencies.db
    .insert(signInAttempts)
    .values({ state, provider: name, codeChallenge, nonce, expiresAt });

  const query = new URLSearchParams({
    response_type: 'code',
    client_id: provider.clientId,
    redirect_uri: getCallbackUrl(dependencies, name),
    state,
    nonce,
    ...provider.authorizeParameters,
    ...(provider.supportsPkce && { code_challenge: codeChallenge, code_challenge_method: 'S256' }),
  });
  const authorizationUrl = `${provider.authorizeUrl}?${query.toString()}`;
  return { authorizationUrl, state, redirectUrl: APP_REDIRECT_URL };
}

export function createAppRedirectUrl({
  state = '',
  code,
  error = '',
}: z.output<typeof providerCallbackSchema>): string {
  const query = new URLSearchParams({ state });
  if (code) query.set('code', code);
  else query.set('error', CANCELLATION_ERRORS.includes(error) ? 'cancelled' : 'refused');
  return `${APP_REDIRECT_URL}?${query.toString()}`;
}

export async function finishProviderSignIn(
  dependencies: Dependencies,
  name: OidcProviderName,
  { code, state, codeVerifier }: z.output<typeof providerSignInSchema>,
): Promise<User> {
  const { db, clock, keys } = dependencies;
  const provider = getOidcProvider(dependencies, name);
  const now = clock.getNow();
  const [attempt] = await db
    .delete(signInAttempts)
    .where(
      and(
        eq(signInAttempts.state, state),
        eq(signInAttempts.provider, name),
        eq(signInAttempts.codeChallenge, hashToken(codeVerifier)),
        gt(signInAttempts.expiresAt, now),
      ),
    )
    .returning();
  if (!attempt)
    throw createProviderRefusedError('state and codeVerifier match no pending sign-in attempt');

  const { subject, email, refreshToken } = await exchangeCode(provider, {
    code,
    codeVerifier,
    nonce: attempt.nonce,
    redirectUri: getCallbackUrl(dependencies, name),
    now,
  });
  const { user } = await findOrCreateUser(db, { authProvider: name, subject, email }, now);
  const encryptedProviderToken =
    name === 'apple' && refreshToken ? await encryptProviderToken(keys, refreshToken) : undefined;
  const [updatedUser] = await db
    .update(users)
    .set({ email: email ?? user.email, encryptedProviderToken })
    .where(and(eq(users.id, user.id), isNull(users.deletedAt)))
    .returning();
  if (!updatedUser)
    throw createProviderRefusedError(`user ${user.id} was deleted during the sign-in`);
  return updatedUser;
}
