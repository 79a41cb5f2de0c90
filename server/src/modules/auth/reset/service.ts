import { addHours } from 'date-fns/addHours';
import { and, eq, gt, type SQL } from 'drizzle-orm';
import { z } from 'zod';
import { getFirstRow } from '../../../db/client';
import { passwordResetTokens } from '../../../db/schema/auth';
import { users } from '../../../db/schema/users';
import type { Dependencies } from '../../../dependencies';
import { defineJob } from '../../../jobs/job';
import { findUserByIdentity } from '../accounts';
import { hashPassword } from '../passwords';
import { SIGN_IN_EMAIL_LIMIT } from '../rate-limits';
import { createRandomToken, hashToken } from '../secrets';
import { revokeUserTokens } from '../sessions';
import { createResetMail } from './mail';
import { LANGUAGES } from './messages';

const LINK_LIFETIME_HOURS = 1;

/** The job looks the address up, so the request does the same work whether or not it exists. */
export const sendResetMailJob = defineJob({
  name: 'send_reset_mail',
  maxAttemptCount: 10,
  payloadSchema: z.object({ email: z.string(), language: z.enum(LANGUAGES) }),
  async run({ db, clock, config, mailer }, { email, language }) {
    const user = await findUserByIdentity(db, { authProvider: 'email', subject: email });
    if (!user) return;
    const token = createRandomToken();
    await db.insert(passwordResetTokens).values({
      tokenHash: hashToken(token),
      userId: user.id,
      expiresAt: addHours(clock.getNow(), LINK_LIFETIME_HOURS),
    });
    const resetUrl = `${config.publicUrl}/auth/reset/form?language=${language}&token=${token}`;
    await mailer.sendMail(createResetMail(email, resetUrl, language));
  },
});

function matchValidToken(token: string, now: Date): SQL | undefined {
  return and(
    eq(passwordResetTokens.tokenHash, hashToken(token)),
    gt(passwordResetTokens.expiresAt, now),
  );
}

export async function isResetTokenValid(
  { db, clock }: Dependencies,
  token: string,
): Promise<boolean> {
  return (await db.$count(passwordResetTokens, matchValidToken(token, clock.getNow()))) > 0;
}

/** Resolves to false when `token` is unknown, used or expired. */
export async function resetPassword(
  { db, clock, rateLimiter }: Dependencies,
  token: string,
  password: string,
): Promise<boolean> {
  const passwordHash = await hashPassword(password);
  const user = await db.transaction(async (tx) => {
    const [link] = await tx
      .delete(passwordResetTokens)
      .where(matchValidToken(token, clock.getNow()))
      .returning();
    if (!link) return null;
    const rows = await tx
      .update(users)
      .set({ passwordHash })
      .where(eq(users.id, link.userId))
      .returning();
    await revokeUserTokens(tx, link.userId);
    return getFirstRow(rows);
  });
  if (user?.email) await rateLimiter.resetKey(SIGN_IN_EMAIL_LIMIT, user.email);
  return user !== null;
}
