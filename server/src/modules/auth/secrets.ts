import { createHash, hkdfSync, randomBytes, webcrypto } from 'node:crypto';

const KEY_BYTE_COUNT = 32;

export interface Keys {
  tokenSigning: webcrypto.CryptoKey;
  providerTokenEncryption: Uint8Array;
  identityHashing: Uint8Array;
}

export async function deriveKeys(tokenSecret: string): Promise<Keys> {
  const deriveKey = (purpose: string): Uint8Array =>
    new Uint8Array(hkdfSync('sha256', tokenSecret, '', purpose, KEY_BYTE_COUNT));
  return {
    tokenSigning: await webcrypto.subtle.importKey(
      'raw',
      deriveKey('token-signing'),
      { name: 'HMAC', hash: 'SHA-256' },
      false,
      ['sign', 'verify'],
    ),
    providerTokenEncryption: deriveKey('provider-token-encryption'),
    identityHashing: deriveKey('identity-hashing'),
  };
}

export function createRandomToken(): string {
  return randomBytes(KEY_BYTE_COUNT).toString('base64url');
}

/** SHA-256 in base64url, which is also PKCE's S256 transformation. */
export function hashToken(token: string): string {
  return createHash('sha256').update(token).digest('base64url');
}
