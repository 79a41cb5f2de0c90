import type { CurrencyCode } from '@daytile/domain/currencies';
import { MAX_AMOUNT } from '@daytile/domain/limits';
import { findAmountError, roundAmount } from '@daytile/domain/money';
import { canModifyRow } from '@daytile/domain/permissions';
import { clamp } from 'date-fns/clamp';
import { ApiError } from '../../http/api-error';
import type { LockedLedger, MemberLedger } from './lock';

export function assertOwner(userId: string, ledger: LockedLedger): void {
  if (userId !== ledger.ownerId)
    throw new ApiError(403, 'forbidden', `user ${userId} is not the owner of ledger ${ledger.id}`);
}

export function assertCanModifyRow(
  userId: string,
  row: { id: string; authorId: string },
  ledger: LockedLedger,
): void {
  if (!canModifyRow(userId, row, ledger))
    throw new ApiError(
      403,
      'forbidden',
      `user ${userId} is neither the author of ${row.id} nor the owner`,
    );
}

/** A departed member is accepted: a device can save offline before it learns of the departure. */
export function assertParticipant(userId: string, ledger: MemberLedger): void {
  if (!ledger.participantIds.includes(userId))
    throw new ApiError(
      422,
      'user_not_member',
      `user ${userId} was never a member of ledger ${ledger.id}`,
    );
}

/** Returns the canonical form of a valid amount. */
export function parseAmount(amount: string, currency: CurrencyCode): string {
  const code = findAmountError(amount, currency);
  if (code === 'amount_range')
    throw new ApiError(422, code, `amount must be greater than 0 and at most ${MAX_AMOUNT}`);
  if (code === 'amount_precision')
    throw new ApiError(
      422,
      code,
      `amount ${amount} has too many decimals for currency ${currency}`,
    );
  return roundAmount(amount, currency);
}

/** The device's time of saving, limited to the past. */
export function resolveCreatedAt(deviceTime: string | undefined, now: Date): Date {
  return deviceTime === undefined ? now : clamp(new Date(deviceTime), { start: 0, end: now });
}
