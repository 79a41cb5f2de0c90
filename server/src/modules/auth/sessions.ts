import { addDays } from 'date-fns/addDays';
import { and, eq, gt, lte } from 'drizzle-orm';
import { getFirstRow, type Executor } from '../../db/client';
import { passwordResetTokens, sessions } from '../../db/schema/auth';
import { users, type User } from '../../db/schema/users';
import type { Dependencies } from '../../dependencies';
import { ApiError } from '../../http/api-error';
import { serializeProfile } from '../profile/schemas';
import { lockUser } from './accounts';
import type { Session } from './schemas';
import { signTokenPair, verifyToken } from './tokens';

export const SESSION_IDLE_DAY_COUNT = 180;

async function createSessionResponse(
  dependencies: Dependencies,
  { id, generation }: typeof sessions.$inferSelect,
  user: User,
): Promise<Session> {
  const tokens = await signTokenPair(dependencies, { sessionId: id, generation });
  return { ...tokens, profile: serializeProfile(user, dependencies.clock.getNow()) };
}

export async function createSession(dependencies: Dependencies, user: User): Promise<Session> {
  const expiresAt = addDays(dependencies.clock.getNow(), SESSION_IDLE_DAY_COUNT);
  const rows = await dependencies.db.transaction(async (tx) => {
    // A sign-in that verified the old password during a reset must not outlive the reset.
    const { passwordHash } = await lockUser(tx, user.id);
    if (passwordHash !== user.passwordHash)
      throw new ApiError(401, 'invalid_credentials', 'password changed during the sign-in');
    return tx.insert(sessions).values({ userId: user.id, expiresAt }).returning();
  });
  return createSessionResponse(dependencies, getFirstRow(rows), user);
}

/**
 * A refresh token stays valid until its successor is used, so a client that lost the response
 * receives the same successor again. An older token indicates theft and ends the session.
 */
export async function refreshSession(
  dependencies: Dependencies,
  refreshToken: string,
): Promise<Session> {
  const { db, clock } = dependencies;
  const now = clock.getNow();
  const claims = await verifyToken(dependencies, refreshToken, 'refresh');
  if (claims) {
    const generation = claims.generation + 1;
    const [session] = await db
      .update(sessions)
      .set({ generation, expiresAt: addDays(now, SESSION_IDLE_DAY_COUNT) })
      .where(
        and(
          eq(sessions.id, claims.sessionId),
          lte(sessions.generation, generation),
          gt(sessions.expiresAt, now),
        ),
      )
      .returning();
    if (session) {
      const user = getFirstRow(await db.select().from(users).where(eq(users.id, session.userId)));
      return createSessionResponse(dependencies, session, user);
    }
    await db.delete(sessions).where(eq(sessions.id, claims.sessionId));
  }
  throw new ApiError(401, 'invalid_refresh_token', 'refreshToken is invalid, expired or revoked');
}

export async function endSession(dependencies: Dependencies, refreshToken: string): Promise<void> {
  const claims = await verifyToken(dependencies, refreshToken, 'refresh');
  if (claims) await dependencies.db.delete(sessions).where(eq(sessions.id, claims.sessionId));
}

/** Ends every session of the user and invalidates every reset link. */
export async function revokeUserTokens(executor: Executor, userId: string): Promise<void> {
  await executor.delete(sessions).where(eq(sessions.userId, userId));
  await executor.delete(passwordResetTokens).where(eq(passwordResetTokens.userId, userId));
}
