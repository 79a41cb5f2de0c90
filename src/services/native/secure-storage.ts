import * as SecureStore from 'expo-secure-store';

import type { KeyValueStorage, SecureStorage } from '../storage';

// The background task reads the session while the phone is locked.
const OPTIONS = { keychainAccessible: SecureStore.AFTER_FIRST_UNLOCK_THIS_DEVICE_ONLY };

function getMarkerKey(key: string): string {
  return `secure-storage.${key}`;
}

/** The iOS keychain survives a reinstall and `storage` does not, so an unmarked entry is stale. */
export function createSecureStorage(storage: KeyValueStorage): SecureStorage {
  return {
    async getItem(key) {
      if ((await storage.getItem(getMarkerKey(key))) !== null) {
        return SecureStore.getItemAsync(key, OPTIONS);
      }
      await SecureStore.deleteItemAsync(key, OPTIONS);
      return null;
    },
    async setItem(key, value) {
      await SecureStore.setItemAsync(key, value, OPTIONS);
      await storage.setItem(getMarkerKey(key), 'true');
    },
    removeItem: (key) => SecureStore.deleteItemAsync(key, OPTIONS),
  };
}
