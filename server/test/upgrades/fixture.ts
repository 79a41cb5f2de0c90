import { createHash } from 'node:crypto';
import path from 'node:path';
import { fileURLToPath } from 'node:url';

export const FIXTURES_DIRECTORY = fileURLToPath(new URL('../fixtures', import.meta.url));

/** What a device held, and what the API answered, when the database was dumped. */
export interface Manifest {
  tokenSecret: string;
  now: string;
  email: string;
  password: string;
  refreshToken: string;
  ledgerId: string;
  cursor: string;
  /** A deletion that the server has applied under its idempotency key. */
  appliedMutation: object;
  responsesByPath: Record<string, object>;
  /** In the form of `hashBytes`. */
  mediaHashesByKey: Record<string, string>;
}

export function getFixturePaths(name: string): Record<'dump' | 'manifest' | 'media', string> {
  const directory = path.join(FIXTURES_DIRECTORY, name);
  return {
    dump: path.join(directory, 'database.sql'),
    manifest: path.join(directory, 'manifest.json'),
    media: path.join(directory, 'media'),
  };
}

export function hashBytes(bytes: Buffer): string {
  return createHash('sha256').update(bytes).digest('hex');
}
