import { hash, verify } from '@node-rs/argon2';

/** OWASP's parameters for argon2id, which is the library's default algorithm. */
const ARGON2_OPTIONS = { memoryCost: 19_456, timeCost: 2, parallelism: 1 };

/** Keyboards differ in whether they send composed or decomposed Hangul and accents. */
const UNICODE_FORM = 'NFKC';

export function hashPassword(password: string): Promise<string> {
  return hash(password.normalize(UNICODE_FORM), ARGON2_OPTIONS);
}

/** Takes equally long without `passwordHash`, so that timing does not reveal an unknown address. */
export async function verifyPassword(
  password: string,
  passwordHash: string | null | undefined,
): Promise<boolean> {
  if (passwordHash) return verify(passwordHash, password.normalize(UNICODE_FORM));
  await hashPassword(password);
  return false;
}
