import { openAuthSessionAsync, WebBrowserResultType } from 'expo-web-browser';

import { authBrowser } from './auth-browser';

jest.mock('expo-web-browser');
jest.mock('expo-linking', () => ({ createURL: (path: string) => `daytile://${path}` }));

test('returns the callback URL', async () => {
  const url = 'daytile://auth-callback?state=a&code=b';
  jest.mocked(openAuthSessionAsync).mockResolvedValue({ type: 'success', url });

  expect(await authBrowser.openSession('https://example.com/authorize')).toBe(url);
});

test.each([
  ['iOS', WebBrowserResultType.CANCEL],
  ['Android', WebBrowserResultType.DISMISS],
])('returns null when the browser is closed on %s', async (_platform, type) => {
  jest.mocked(openAuthSessionAsync).mockResolvedValue({ type });

  expect(await authBrowser.openSession('https://example.com/authorize')).toBeNull();
});
