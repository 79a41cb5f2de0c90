import { addMinutes } from 'date-fns/addMinutes';
import { createRemoteJWKSet, importPKCS8, SignJWT, type JWTPayload } from 'jose';
import { ConfigError, type ProviderCredentials } from '../../../config';
import type { OidcProviderName } from '../../../db/schema/users';
import type { OidcEndpoints, OidcEndpointsByProvider } from './endpoints';

const APPLE_SECRET_LIFETIME_MIN = 5;

type Credentials = Required<ProviderCredentials>;

export interface OidcProvider extends OidcEndpoints {
  clientId: string;
  authorizeParameters: Record<string, string>;
  supportsPkce: boolean;
  keySet: ReturnType<typeof createRemoteJWKSet>;
  getClientSecret(now: Date): Promise<string> | string;
  isEmailVerified(claims: JWTPayload): boolean;
}

export type OidcProviders = Partial<Record<OidcProviderName, OidcProvider>>;

/** Apple sends the claim as a boolean or as a string. */
function hasVerifiedEmailClaim(claims: JWTPayload): boolean {
  return claims.email_verified === true || claims.email_verified === 'true';
}

function createKakaoProvider(
  { clientId, clientSecret }: Credentials['kakao'],
  endpoints: OidcEndpoints,
): OidcProvider {
  return {
    ...endpoints,
    clientId,
    authorizeParameters: { scope: 'openid' },
    supportsPkce: true,
    keySet: createRemoteJWKSet(new URL(endpoints.jwksUrl)),
    getClientSecret: () => clientSecret,
    // Kakao has no `email_verified` claim; it omits an unverified address.
    isEmailVerified: () => true,
  };
}

function createGoogleProvider(
  { clientId, clientSecret }: Credentials['google'],
  endpoints: OidcEndpoints,
): OidcProvider {
  return {
    ...endpoints,
    clientId,
    authorizeParameters: { scope: 'openid email', prompt: 'select_account' },
    supportsPkce: true,
    keySet: createRemoteJWKSet(new URL(endpoints.jwksUrl)),
    getClientSecret: () => clientSecret,
    isEmailVerified: hasVerifiedEmailClaim,
  };
}

async function createAppleProvider(
  { clientId, teamId, keyId, privateKey }: Credentials['apple'],
  endpoints: OidcEndpoints,
): Promise<OidcProvider> {
  const signingKey = await importPKCS8(privateKey, 'ES256').catch(() => {
    throw new ConfigError('APPLE_PRIVATE_KEY: must be the PEM text of the .p8 key file');
  });
  return {
    ...endpoints,
    clientId,
    // Apple requires `form_post` whenever a scope is requested.
    authorizeParameters: { scope: 'email', response_mode: 'form_post' },
    supportsPkce: false,
    keySet: createRemoteJWKSet(new URL(endpoints.jwksUrl)),
    getClientSecret: (now) =>
      new SignJWT({ iss: teamId, sub: clientId, aud: endpoints.issuers[0] })
        .setProtectedHeader({ alg: 'ES256', kid: keyId })
        .setIssuedAt(now)
        .setExpirationTime(addMinutes(now, APPLE_SECRET_LIFETIME_MIN))
        .sign(signingKey),
    isEmailVerified: hasVerifiedEmailClaim,
  };
}

/** A provider without credentials is absent from the result. */
export async function createOidcProviders(
  { kakao, google, apple }: ProviderCredentials,
  endpoints: OidcEndpointsByProvider,
): Promise<OidcProviders> {
  return {
    kakao: kakao && createKakaoProvider(kakao, endpoints.kakao),
    google: google && createGoogleProvider(google, endpoints.google),
    apple: apple && (await createAppleProvider(apple, endpoints.apple)),
  };
}
