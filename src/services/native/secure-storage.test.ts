import { createMemoryStorage } from '../../../test/fakes/memory-storage';
import { createSecureStorage } from './secure-storage';

const mockKeychain = new Map<string, string>();

jest.mock('expo-secure-store', () => ({
  getItemAsync: async (key: string) => mockKeychain.get(key) ?? null,
  setItemAsync: async (key: string, value: string) => mockKeychain.set(key, value),
  deleteItemAsync: async (key: string) => mockKeychain.delete(key),
}));

test('keeps a value across a restart', async () => {
  const storage = createMemoryStorage();
  await createSecureStorage(storage).setItem('session', 'token');

  expect(await createSecureStorage(storage).getItem('session')).toBe('token');
});

test('deletes a keychain entry that survived a reinstall', async () => {
  await createSecureStorage(createMemoryStorage()).setItem('session', 'token');

  const value = await createSecureStorage(createMemoryStorage()).getItem('session');

  expect(value).toBeNull();
  expect(mockKeychain.has('session')).toBe(false);
});
