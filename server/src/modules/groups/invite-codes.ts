import { randomInt } from 'node:crypto';
import { getInviteCodeExpiry, INVITE_CODE_LENGTH } from '@daytile/domain/invites';
import { and, eq } from 'drizzle-orm';
import type { Transaction } from '../../db/client';
import { inviteCodes } from '../../db/schema/groups';

const MAX_ATTEMPT_COUNT = 50;

export type InviteCode = typeof inviteCodes.$inferSelect;

export function isInviteCodeExpired({ createdAt }: InviteCode, now: Date): boolean {
  return now >= getInviteCodeExpiry(createdAt);
}

export async function findInviteCode(
  tx: Transaction,
  code: string,
): Promise<InviteCode | undefined> {
  const [inviteCode] = await tx.select().from(inviteCodes).where(eq(inviteCodes.code, code));
  return inviteCode;
}

function createRandomCode(): string {
  return String(randomInt(10 ** INVITE_CODE_LENGTH)).padStart(INVITE_CODE_LENGTH, '0');
}

/** An expired code stays stored, to be reported as expired, until it is generated for another group. */
async function insertCodeIfUnused(
  tx: Transaction,
  ledgerId: string,
  code: string,
  now: Date,
): Promise<boolean> {
  const existingCode = await findInviteCode(tx, code);
  if (existingCode && isInviteCodeExpired(existingCode, now))
    await tx
      .delete(inviteCodes)
      .where(and(eq(inviteCodes.code, code), eq(inviteCodes.ledgerId, existingCode.ledgerId)));
  const { rowCount } = await tx
    .insert(inviteCodes)
    .values({ code, ledgerId, createdAt: now })
    .onConflictDoNothing();
  return rowCount === 1;
}

export async function replaceInviteCode(
  tx: Transaction,
  ledgerId: string,
  now: Date,
  createCode: () => string = createRandomCode,
): Promise<void> {
  const [previous] = await tx
    .delete(inviteCodes)
    .where(eq(inviteCodes.ledgerId, ledgerId))
    .returning();
  for (let attemptIndex = 0; attemptIndex < MAX_ATTEMPT_COUNT; attemptIndex += 1) {
    const code = createCode();
    if (code !== previous?.code && (await insertCodeIfUnused(tx, ledgerId, code, now))) return;
  }
  throw new Error(`no unused invite code after ${MAX_ATTEMPT_COUNT} attempts`);
}
