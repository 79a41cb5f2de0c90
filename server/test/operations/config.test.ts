import { expect, test } from 'vitest';
import { loadConfig } from '../../src/config';

const ENVIRONMENT = {
  DATABASE_URL: 'postgres://localhost/daytile',
  PUBLIC_URL: 'https://api.daytile.test/',
  TOKEN_SECRET: 'rH3k9VwZp1Lq7TnYc5XbJ0mDf8GsA2uE',
  MEDIA_DIRECTORY: 'media',
  SMTP_URL: 'smtp://localhost:25',
};

test('defaults to no trusted proxy, no provider and the published stamp cut-off', () => {
  expect(loadConfig(ENVIRONMENT)).toMatchObject({
    publicUrl: 'https://api.daytile.test',
    trustedProxyCount: 0,
    providerCredentials: { kakao: undefined, google: undefined, apple: undefined },
    stampOfferEndsAt: new Date('2026-07-31T14:59:59Z'),
  });
});

test('names every missing variable', () => {
  expect(() => loadConfig({})).toThrow(
    /DATABASE_URL.*PUBLIC_URL.*TOKEN_SECRET.*MEDIA_DIRECTORY.*SMTP_URL/s,
  );
});

test.each(['', 'short', 'ab'.repeat(32)])('refuses the TOKEN_SECRET "%s"', (secret) => {
  expect(() => loadConfig({ ...ENVIRONMENT, TOKEN_SECRET: secret })).toThrow('TOKEN_SECRET');
});

test('refuses incomplete provider credentials', () => {
  expect(() => loadConfig({ ...ENVIRONMENT, GOOGLE_CLIENT_ID: 'client' })).toThrow(
    /^GOOGLE_CLIENT_SECRET:/,
  );
});
