import { errors, jwtVerify, type JWTPayload } from 'jose';
import { z } from 'zod';
import { ApiError } from '../../../http/api-error';
import type { OidcProvider } from './providers';

const REQUEST_TIMEOUT_MS = 10_000;
const CLOCK_TOLERANCE_SEC = 30;

const tokenResponseSchema = z.object({
  id_token: z.string(),
  refresh_token: z.string().optional(),
});

interface CodeExchange {
  code: string;
  codeVerifier: string;
  nonce: string;
  redirectUri: string;
  now: Date;
}

interface ProviderIdentity {
  subject: string;
  email: string | null;
  refreshToken: string | undefined;
}

export function createProviderRefusedError(reason: string): ApiError {
  return new ApiError(401, 'provider_refused', reason);
}

function createUnreachableError(url: string): ApiError {
  return new ApiError(502, 'provider_unreachable', `request to ${url} failed`);
}

/** Resolves for a success or a refusal; throws 502 when a retry could succeed. */
export async function postForm(
  url: string,
  fields: Record<string, string>,
  headers?: Record<string, string>,
): Promise<{ isSuccess: boolean; status: number; body: unknown }> {
  const response = await fetch(url, {
    method: 'POST',
    headers,
    body: new URLSearchParams(fields),
    signal: AbortSignal.timeout(REQUEST_TIMEOUT_MS),
  }).catch(() => null);
  if (!response || response.status >= 500 || response.status === 429)
    throw createUnreachableError(url);
  const body: unknown = await response.json().catch(() => null);
  return { isSuccess: response.ok, status: response.status, body };
}

/** jose reports a failed key-set download as a timeout, a plain `JOSEError` or a fetch error. */
function isTokenError(error: unknown): error is errors.JOSEError {
  return (
    error instanceof errors.JOSEError &&
    ![errors.JOSEError.code, errors.JWKSTimeout.code, errors.JWKSInvalid.code].includes(error.code)
  );
}

async function verifyIdToken(
  provider: OidcProvider,
  idToken: string,
  now: Date,
): Promise<JWTPayload> {
  try {
    const { payload } = await jwtVerify(idToken, provider.keySet, {
      algorithms: ['RS256'],
      issuer: provider.issuers,
      audience: provider.clientId,
      requiredClaims: ['exp'],
      currentDate: now,
      clockTolerance: CLOCK_TOLERANCE_SEC,
    });
    return payload;
  } catch (error) {
    if (isTokenError(error))
      throw createProviderRefusedError(`id_token is invalid: ${error.message}`);
    throw createUnreachableError(provider.jwksUrl);
  }
}

/** Redeems an authorization code and verifies the ID token that the provider returns. */
export async function exchangeCode(
  provider: OidcProvider,
  { code, codeVerifier, nonce, redirectUri, now }: CodeExchange,
): Promise<ProviderIdentity> {
  const { status, body } = await postForm(provider.tokenUrl, {
    grant_type: 'authorization_code',
    code,
    redirect_uri: redirectUri,
    client_id: provider.clientId,
    client_secret: await provider.getClientSecret(now),
    ...(provider.supportsPkce && { code_verifier: codeVerifier }),
  });
  const { data: tokens } = tokenResponseSchema.safeParse(body);
  if (!tokens)
    throw createProviderRefusedError(`token endpoint answered ${status} without an id_token`);

  const claims = await verifyIdToken(provider, tokens.id_token, now);
  if (claims.nonce !== nonce)
    throw createProviderRefusedError('id_token has an unexpected "nonce" claim value');
  if (!claims.sub) throw createProviderRefusedError('id_token has no "sub" claim');
  const { email } = claims;
  return {
    subject: claims.sub,
    email:
      typeof email === 'string' && provider.isEmailVerified(claims) ? email.toLowerCase() : null,
    refreshToken: tokens.refresh_token,
  };
}
