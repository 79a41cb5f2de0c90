import { and, eq, isNull } from 'drizzle-orm';
import type { Transaction } from '../../db/client';
import { ledgers, memberships } from '../../db/schema/ledgers';
import { recurringRules } from '../../db/schema/recurring-rules';
import { ApiError } from '../../http/api-error';
import { lockUser } from '../auth/accounts';
import { isLedgerOfUser, type LockedLedger } from '../ledgers/lock';

export const MAX_LEDGER_COUNT = 100;

/** Serialises one user's joins and group creations with each other and with account deletion. */
export async function lockOnboardedUser(tx: Transaction, userId: string): Promise<void> {
  const { onboardedAt } = await lockUser(tx, userId);
  if (!onboardedAt)
    throw new ApiError(409, 'onboarding_required', `user ${userId} has not finished onboarding`);
}

export async function assertBelowLedgerLimit(tx: Transaction, userId: string): Promise<void> {
  if ((await tx.$count(ledgers, isLedgerOfUser(userId))) >= MAX_LEDGER_COUNT)
    throw new ApiError(
      409,
      'ledger_limit',
      `user ${userId} already has ${MAX_LEDGER_COUNT} ledgers`,
    );
}

/** Pauses the member's rules; other rules that the member paid fall back to their authors. */
export async function endMembership(
  tx: Transaction,
  ledger: LockedLedger,
  userId: string,
  now: Date,
): Promise<void> {
  const { id: ledgerId, version } = ledger;
  await tx
    .update(memberships)
    .set({ leftAt: now })
    .where(
      and(
        eq(memberships.ledgerId, ledgerId),
        eq(memberships.userId, userId),
        isNull(memberships.leftAt),
      ),
    );
  await tx
    .update(recurringRules)
    .set({ paused: true, version })
    .where(and(eq(recurringRules.ledgerId, ledgerId), eq(recurringRules.authorId, userId)));
  await tx
    .update(recurringRules)
    .set({ payerId: recurringRules.authorId, version })
    .where(and(eq(recurringRules.ledgerId, ledgerId), eq(recurringRules.payerId, userId)));
}
