import { randomUUID } from 'node:crypto';
import type { ApiClient } from '../support/api-client';
import { createUniqueEmail } from '../support/sessions';
import { allowAnyone, allowUsers, type OperationRow, type Policy } from './policies';

const PKCE_VALUE = 'a'.repeat(43);

function createRow(
  policy: Policy,
  method: keyof ApiClient,
  path: string,
  createBody?: () => object,
): OperationRow {
  return { policy, prepare: () => (actor) => actor[method](path, createBody?.()) };
}

function createFormRow(policy: Policy, path: string, fields: object): OperationRow {
  return { policy, prepare: () => (actor) => actor.post(path).type('form').send(fields) };
}

/**
 * Operations that name no ledger. A bearer token does not replace the credential in a public
 * operation's input, so an invalid credential is refused to every role.
 */
export const ACCOUNT_OPERATIONS: Record<string, OperationRow> = {
  getHealth: createRow(allowAnyone(200), 'get', '/health'),
  pingServer: createRow(allowAnyone(204), 'get', '/health/ping'),
  authenticateWithEmail: createRow(allowAnyone(401), 'post', '/auth/email', () => ({
    intent: 'sign-in',
    email: createUniqueEmail(),
    password: 'wrong-password',
  })),
  refreshSession: createRow(allowAnyone(401), 'post', '/auth/refresh', () => ({
    refreshToken: 'invalid',
  })),
  signOut: createRow(allowAnyone(204), 'post', '/auth/sign-out', () => ({
    refreshToken: 'invalid',
  })),
  requestPasswordReset: createRow(allowAnyone(204), 'post', '/auth/reset', () => ({
    email: createUniqueEmail(),
  })),
  getPasswordResetForm: createRow(allowAnyone(200), 'get', '/auth/reset/form?token=invalid'),
  submitPasswordResetForm: createFormRow(allowAnyone(200), '/auth/reset/form', {
    token: 'invalid',
    password: 'new-password',
    confirmation: 'new-password',
  }),
  // The test server has no provider credentials.
  startProviderSignIn: createRow(allowAnyone(501), 'post', '/auth/google/start', () => ({
    codeChallenge: PKCE_VALUE,
  })),
  finishProviderSignIn: createRow(allowAnyone(501), 'post', '/auth/google', () => ({
    code: 'invalid',
    state: 'invalid',
    codeVerifier: PKCE_VALUE,
  })),
  redirectProviderQuery: createRow(allowAnyone(303), 'get', '/auth/google/callback?error=denied'),
  redirectProviderForm: createFormRow(allowAnyone(303), '/auth/apple/callback', {
    error: 'denied',
  }),
  getProfile: createRow(allowUsers(200), 'get', '/profile'),
  updateProfile: createRow(allowUsers(200), 'patch', '/profile', () => ({ displayName: 'Sora' })),
  deleteAccount: createRow(allowUsers(204), 'delete', '/profile'),
  completeOnboarding: createRow(allowUsers(200), 'post', '/profile/onboarding', () => ({
    displayName: 'Sora',
    defaultCurrency: 'KRW',
    timeZone: 'Asia/Seoul',
  })),
  getBillingStatus: createRow(allowUsers(200), 'get', '/billing'),
  claimPurchase: createRow(allowUsers(200), 'post', '/billing/purchases', () => ({
    receipt: `fake-receipt/lifetime/${randomUUID()}`,
  })),
  getStampCard: createRow(allowUsers(200), 'get', '/referrals'),
  listFxRates: createRow(allowUsers(200), 'get', '/fx'),
  listLedgers: createRow(allowUsers(200), 'get', '/ledgers'),
  waitForLedgers: createRow(allowUsers(200), 'post', '/ledgers/wait', () => ({ versions: {} })),
};
