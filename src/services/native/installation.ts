import { getAndroidId } from 'expo-application';
import { randomUUID } from 'expo-crypto';
import * as SecureStore from 'expo-secure-store';
import { Platform } from 'react-native';

import type { Installation } from '../device-state';

const KEYCHAIN_KEY = 'installation-id';

/** The identifier for vendor changes on reinstall; a keychain entry does not. */
async function getKeychainId(): Promise<string> {
  const storedId = await SecureStore.getItemAsync(KEYCHAIN_KEY);
  if (storedId !== null) return storedId;
  const id = randomUUID();
  await SecureStore.setItemAsync(KEYCHAIN_KEY, id);
  return id;
}

export const installation: Installation = {
  getId: async () => (Platform.OS === 'android' ? getAndroidId() : getKeychainId()),
};
