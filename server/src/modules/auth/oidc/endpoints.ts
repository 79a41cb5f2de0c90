import type { OidcProviderName } from '../../../db/schema/users';

export interface OidcEndpoints {
  issuers: string[];
  authorizeUrl: string;
  tokenUrl: string;
  jwksUrl: string;
  revokeUrl: string;
}

export type OidcEndpointsByProvider = Record<OidcProviderName, OidcEndpoints>;

export const OIDC_ENDPOINTS: OidcEndpointsByProvider = {
  kakao: {
    issuers: ['https://kauth.kakao.com'],
    authorizeUrl: 'https://kauth.kakao.com/oauth/authorize',
    tokenUrl: 'https://kauth.kakao.com/oauth/token',
    jwksUrl: 'https://kauth.kakao.com/.well-known/jwks.json',
    revokeUrl: 'https://kapi.kakao.com/v1/user/unlink',
  },
  google: {
    issuers: ['https://accounts.google.com', 'accounts.google.com'],
    authorizeUrl: 'https://accounts.google.com/o/oauth2/v2/auth',
    tokenUrl: 'https://oauth2.googleapis.com/token',
    jwksUrl: 'https://www.googleapis.com/oauth2/v3/certs',
    revokeUrl: 'https://oauth2.googleapis.com/revoke',
  },
  apple: {
    issuers: ['https://appleid.apple.com'],
    authorizeUrl: 'https://appleid.apple.com/auth/authorize',
    tokenUrl: 'https://appleid.apple.com/auth/token',
    jwksUrl: 'https://appleid.apple.com/auth/keys',
    revokeUrl: 'https://appleid.apple.com/auth/revoke',
  },
};
