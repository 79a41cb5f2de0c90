import { eq, getTableColumns, sql } from 'drizzle-orm';
import { sessions } from '../../db/schema/auth';
import { users, type User } from '../../db/schema/users';
import type { Dependencies } from '../../dependencies';
import { ApiError } from '../../http/api-error';
import { verifyToken } from './tokens';

export type Authenticator = (authorizationHeader: string | undefined) => Promise<User>;

/** One prepared query loads the plan and makes sign-out, reset and deletion take effect at once. */
export function createAuthenticator(dependencies: Dependencies): Authenticator {
  const sessionUserQuery = dependencies.db
    .select(getTableColumns(users))
    .from(sessions)
    .innerJoin(users, eq(users.id, sessions.userId))
    .where(eq(sessions.id, sql.placeholder('sessionId')))
    .prepare('select_session_user');

  return async (authorizationHeader) => {
    const token = authorizationHeader?.match(/^Bearer (\S+)$/i)?.[1];
    const claims = token && (await verifyToken(dependencies, token, 'access'));
    const [user] = claims ? await sessionUserQuery.execute({ sessionId: claims.sessionId }) : [];
    if (!user || user.deletedAt)
      throw new ApiError(401, 'unauthenticated', 'access token is missing, invalid or expired');
    return user;
  };
}
