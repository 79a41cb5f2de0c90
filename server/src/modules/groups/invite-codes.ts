import { randomInt } from 'node:crypto';
import { getInviteCodeExpiry, INVITE_CODE_LENGTH } from '@daytile/domain/invites';
import { and, eq } from 'drizzle-orm';
import type { Transaction } from '../../db/client';
import { inviteCodes } from '../../db/schema/groups';

const MAX_DRAW_COUNT = 50;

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

function drawRandomCode(): string {
  return String(randomInt(10 ** INVITE_CODE_LENGTH)).padStart(INVITE_CODE_LENGTH, '0');
}

/** An expired code stays stored, to be reported as expired, until another group draws it. */
async function claimCode(
  tx: Transaction,
  ledgerId: string,
  code: string,
  now: Date,
): Promise<boolean> {
  const holder = await findInviteCode(tx, code);
  if (holder && isInviteCodeExpired(holder, now))
    await tx
      .delete(inviteCodes)
      .where(and(eq(inviteCodes.code, code), eq(inviteCodes.ledgerId, holder.ledgerId)));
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
  drawCode: () => string = drawRandomCode,
): Promise<void> {
  const [previous] = await tx
    .delete(inviteCodes)
    .where(eq(inviteCodes.ledgerId, ledgerId))
    .returning();
  for (let drawCount = 0; drawCount < MAX_DRAW_COUNT; drawCount += 1) {
    const code = drawCode();
    if (code !== previous?.code && (await claimCode(tx, ledgerId, code, now))) return;
  }
  throw new Error(`no unused invite code after ${MAX_DRAW_COUNT} draws`);
}
