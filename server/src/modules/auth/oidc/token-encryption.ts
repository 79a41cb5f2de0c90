import { CompactEncrypt, compactDecrypt } from 'jose';
import type { Keys } from '../secrets';

export function encryptProviderToken(keys: Keys, token: string): Promise<string> {
  return new CompactEncrypt(Buffer.from(token))
    .setProtectedHeader({ alg: 'dir', enc: 'A256GCM' })
    .encrypt(keys.providerTokenEncryption);
}

export async function decryptProviderToken(keys: Keys, encryptedToken: string): Promise<string> {
  const { plaintext } = await compactDecrypt(encryptedToken, keys.providerTokenEncryption);
  return Buffer.from(plaintext).toString();
}
