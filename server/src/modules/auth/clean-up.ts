import { lte } from 'drizzle-orm';
import { passwordResetTokens, sessions, signInAttempts } from '../../db/schema/auth';
import { rateLimits } from '../../db/schema/rate-limits';
import { defineJob } from '../../jobs/job';

export const deleteExpiredTokensJob = defineJob({
  name: 'delete_expired_tokens',
  schedule: '17 * * * *',
  async run({ db, clock }) {
    const now = clock.getNow();
    for (const table of [sessions, passwordResetTokens, signInAttempts])
      await db.delete(table).where(lte(table.expiresAt, now));
    await db.delete(rateLimits).where(lte(rateLimits.expire, now.getTime()));
  },
});
