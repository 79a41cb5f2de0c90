import { randomUUID } from 'node:crypto';
import type { Test } from 'supertest';
import type { Session } from '../../src/modules/auth/schemas';
import type { Onboarding } from '../../src/modules/profile/schemas';
import { createApiClient, type ApiClient } from './api-client';
import type { TestServer } from './test-server';

export const TEST_PASSWORD = 'correct horse battery';

type ReachableServer = Pick<TestServer, 'url' | 'anonymous'>;

export interface EmailAccount extends Session, ApiClient {
  email: string;
}

export function createUniqueEmail(): string {
  return `${randomUUID()}@example.com`;
}

/** Signs up through the API; the account has a password and is not onboarded. */
export async function signUp(
  server: ReachableServer,
  email = createUniqueEmail(),
): Promise<EmailAccount> {
  const response = await server.anonymous
    .post('/auth/email', { intent: 'sign-up', email, password: TEST_PASSWORD })
    .expect(200);
  const session = response.body as Session;
  return { email, ...session, ...createApiClient(server.url, session.accessToken) };
}

export async function signUpAndOnboard(
  server: ReachableServer,
  fields: Partial<Onboarding> & { email?: string } = {},
): Promise<EmailAccount> {
  const { email, ...onboarding } = fields;
  const account = await signUp(server, email);
  const defaults = { displayName: 'Mina', defaultCurrency: 'KRW', timeZone: 'Asia/Seoul' };
  await account.post('/profile/onboarding', { ...defaults, ...onboarding }).expect(200);
  return account;
}

export function signIn(server: ReachableServer, email: string, password = TEST_PASSWORD): Test {
  return server.anonymous.post('/auth/email', { intent: 'sign-in', email, password });
}

export function refreshTokens(server: ReachableServer, refreshToken: string): Test {
  return server.anonymous.post('/auth/refresh', { refreshToken });
}
