import type { Tokens } from '@/api/authorizer';
import type { SecureStorage } from '@/services/storage';
import { runStorageWrite } from '@/sync/json-storage';

const CREDENTIALS_KEY = 'v1.credentials';

export interface Credentials extends Tokens {
  userId: string;
}

export async function readCredentials(storage: SecureStorage): Promise<Credentials | null> {
  const text = await storage.getItem(CREDENTIALS_KEY);
  return text === null ? null : (JSON.parse(text) as Credentials);
}

export function writeCredentials(storage: SecureStorage, credentials: Credentials): Promise<void> {
  return runStorageWrite('credentials', () =>
    storage.setItem(CREDENTIALS_KEY, JSON.stringify(credentials)),
  );
}

export function removeCredentials(storage: SecureStorage): Promise<void> {
  return runStorageWrite('credentials', () => storage.removeItem(CREDENTIALS_KEY));
}
