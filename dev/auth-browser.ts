import { createURL } from 'expo-linking';

import type { AuthBrowser } from '@/services/auth-browser';
import { authBrowser } from '@/services/native/auth-browser';

/** A browser and Expo Go cannot open `daytile://`, so the dev server redirects to `return_url`. */
export const devAuthBrowser: AuthBrowser = {
  openSession: (authorizeUrl) =>
    authBrowser.openSession(
      `${authorizeUrl}&return_url=${encodeURIComponent(createURL('auth-callback'))}`,
    ),
};
