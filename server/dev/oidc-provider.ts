import { generateKeyPairSync } from 'node:crypto';
import type { Clock } from '@daytile/domain/clock';
import { getUnixTime } from 'date-fns/getUnixTime';
import express, { Router, type Request } from 'express';
import {
  Events,
  OAuth2Issuer,
  OAuth2Service,
  type MutableRedirectUri,
  type MutableToken,
  type TokenRequestIncomingMessage,
} from 'oauth2-mock-server';
import type { Environment } from '../src/config';
import type { OidcEndpoints, OidcEndpointsByProvider } from '../src/modules/auth/oidc/endpoints';
import { renderConsentPage } from './consent-page';

const TOKEN_LIFETIME_SEC = 3600;

export interface LocalOidcProvider {
  /** Mount it at the base URL that was passed to `createLocalOidcProvider`. */
  router: Router;
  service: OAuth2Service;
  endpoints: OidcEndpointsByProvider;
  /** Credentials that make the server offer all three providers. */
  environment: Environment;
}

function createCredentials(): Environment {
  const { privateKey } = generateKeyPairSync('ec', { namedCurve: 'P-256' });
  return {
    KAKAO_CLIENT_ID: 'kakao-client',
    KAKAO_CLIENT_SECRET: 'kakao-secret',
    KAKAO_ADMIN_KEY: 'kakao-admin-key',
    GOOGLE_CLIENT_ID: 'google-client',
    GOOGLE_CLIENT_SECRET: 'google-secret',
    APPLE_CLIENT_ID: 'apple-client',
    APPLE_TEAM_ID: 'apple-team',
    APPLE_KEY_ID: 'apple-key',
    APPLE_PRIVATE_KEY: privateKey.export({ type: 'pkcs8', format: 'pem' }).toString(),
  };
}

/** The `login` parameter of an authorization request becomes the subject of its ID token. */
function configureClaims(service: OAuth2Service, clock: Clock): void {
  const loginsByCode = new Map<string | null | undefined, unknown>();
  service.on(Events.BeforeAuthorizeRedirect, ({ url }: MutableRedirectUri, request: Request) => {
    loginsByCode.set(url.searchParams.get('code'), request.query.login);
  });
  service.on(
    Events.BeforeTokenSigning,
    ({ payload }: MutableToken, request: TokenRequestIncomingMessage) => {
      const login = String(loginsByCode.get(request.body.code));
      const nowSec = getUnixTime(clock.getNow());
      Object.assign(payload, {
        sub: login,
        email: `${login}@example.com`,
        email_verified: true,
        iat: nowSec,
        nbf: nowSec,
        exp: nowSec + TOKEN_LIFETIME_SEC,
      });
    },
  );
}

/** Stands in for Kakao, Google and Apple. Browsers use `publicUrl`, the server `internalUrl`. */
export async function createLocalOidcProvider(
  clock: Clock,
  publicUrl: string,
  internalUrl: string = publicUrl,
): Promise<LocalOidcProvider> {
  const issuer = new OAuth2Issuer();
  issuer.url = publicUrl;
  await issuer.keys.generate('RS256');
  const service = new OAuth2Service(issuer);
  configureClaims(service, clock);

  const router = Router();
  router.get('/consent', (request, response) => {
    response.send(renderConsentPage(new URL(request.url, publicUrl).searchParams));
  });
  router.use(express.urlencoded(), service.requestHandler);

  const endpoints: OidcEndpoints = {
    issuers: [publicUrl],
    authorizeUrl: `${publicUrl}/consent`,
    tokenUrl: `${internalUrl}/token`,
    jwksUrl: `${internalUrl}/jwks`,
    revokeUrl: `${internalUrl}/revoke`,
  };
  return {
    router,
    service,
    endpoints: { kakao: endpoints, google: endpoints, apple: endpoints },
    environment: createCredentials(),
  };
}
