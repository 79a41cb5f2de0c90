import { randomUUID } from 'node:crypto';

import { DEFAULT_CATEGORIES, DEFAULT_CATEGORY_KEYS } from '@daytile/domain/categories';

import type { Category, Expense, Ledger, Profile } from '@/api/types';

export const START_TIME = '2026-05-15T03:00:00.000Z';

export function createProfileRow(email: string): Profile {
  return {
    id: randomUUID(),
    authProvider: 'email',
    email,
    displayName: email,
    defaultCurrency: 'KRW',
    timeZone: Intl.DateTimeFormat().resolvedOptions().timeZone,
    referralCode: 'ABCD2345',
    referredBy: null,
    trialEndsAt: '2026-05-22T03:00:00.000Z',
    plan: 'trial',
    planExpiresAt: null,
    onboardedAt: START_TIME,
    createdAt: START_TIME,
  };
}

export function createLedgerRow(ownerId: string, fields: Partial<Ledger> = {}): Ledger {
  return {
    id: randomUUID(),
    kind: 'personal',
    name: 'Personal',
    currency: 'KRW',
    ownerId,
    inviteCode: null,
    inviteCodeCreatedAt: null,
    createdAt: START_TIME,
    version: 0,
    hasExpenses: false,
    members: [
      {
        userId: ownerId,
        displayName: 'Mina',
        role: 'owner',
        joinedAt: START_TIME,
        leftAt: null,
        firstMonth: START_TIME.slice(0, 7),
        lastMonth: null,
      },
    ],
    ...fields,
  };
}

export function createCategoryRows(ledgerId: string): Category[] {
  return DEFAULT_CATEGORY_KEYS.map((defaultKey, sortOrder) => {
    const { names, ...style } = DEFAULT_CATEGORIES[defaultKey];
    return {
      ...style,
      id: randomUUID(),
      ledgerId,
      name: names.en,
      defaultKey,
      sortOrder,
      isOther: defaultKey === 'other',
    };
  });
}

export function createExpenseRow(
  fields: Partial<Expense> & Pick<Expense, 'ledgerId' | 'authorId' | 'categoryId'>,
): Expense {
  return {
    id: randomUUID(),
    payerId: fields.authorId,
    amount: '4500',
    currency: 'KRW',
    fxRate: '1',
    amountInLedgerCurrency: fields.amount ?? '4500',
    date: '2026-05-15',
    note: null,
    isFixed: false,
    media: null,
    lat: null,
    lng: null,
    placeLabel: null,
    recurringId: null,
    createdAt: START_TIME,
    updatedAt: START_TIME,
    ...fields,
  };
}
