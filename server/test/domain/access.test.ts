import {
  canAcceptCreation,
  getEffectivePlan,
  getTrialDaysLeft,
  type Entitlement,
} from '@daytile/domain/access';
import { getDiscountPercent } from '@daytile/domain/stamps';
import { expect, test } from 'vitest';

const TRIAL: Entitlement = {
  plan: 'trial',
  trialEndsAt: '2026-01-08T00:00:00Z',
  planExpiresAt: null,
};
const MONTHLY: Entitlement = { ...TRIAL, plan: 'monthly', planExpiresAt: '2026-03-01T00:00:00Z' };

test.each([
  [TRIAL, '2026-01-07T23:59:59Z', 'trial'],
  [TRIAL, '2026-01-08T00:00:00Z', 'expired'],
  [MONTHLY, '2026-02-28T00:00:00Z', 'monthly'],
  [MONTHLY, '2026-03-01T00:00:00Z', 'expired'],
  [{ ...TRIAL, plan: 'lifetime' } as const, '2099-01-01T00:00:00Z', 'lifetime'],
])('treats %o at %s as %s', (entitlement, now, expectedPlan) => {
  expect(getEffectivePlan(entitlement, new Date(now))).toBe(expectedPlan);
});

test('counts a started trial day', () => {
  expect(getTrialDaysLeft(TRIAL, new Date('2026-01-01T00:00:01Z'))).toBe(7);
});

test('accepts a row saved before expiry for 30 days after it', () => {
  expect(canAcceptCreation(TRIAL, new Date('2026-01-07'), new Date('2026-02-06'))).toBe(true);
});

test('refuses a row saved before expiry once 30 days have passed', () => {
  expect(canAcceptCreation(TRIAL, new Date('2026-01-07'), new Date('2026-02-07'))).toBe(false);
});

test('refuses a row saved after expiry', () => {
  expect(canAcceptCreation(TRIAL, new Date('2026-01-09'), new Date('2026-01-09'))).toBe(false);
});

test.each([
  [0, 0],
  [3, 30],
  [6, 50],
])('discounts %i stamps by %i percent', (stampCount, expectedPercent) => {
  expect(getDiscountPercent(stampCount)).toBe(expectedPercent);
});
