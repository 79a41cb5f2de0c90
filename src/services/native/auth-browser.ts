import { createURL } from 'expo-linking';
import { openAuthSessionAsync } from 'expo-web-browser';

import type { AuthBrowser } from '../auth-browser';

export const authBrowser: AuthBrowser = {
  async openSession(authorizeUrl) {
    const result = await openAuthSessionAsync(authorizeUrl, createURL('auth-callback'));
    return result.type === 'success' ? result.url : null;
  },
};
