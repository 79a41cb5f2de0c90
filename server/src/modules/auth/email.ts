import type { User } from '../../db/schema/users';
import type { Dependencies } from '../../dependencies';
import { ApiError } from '../../http/api-error';
import { findOrCreateUser, findUserByIdentity } from './accounts';
import { hashPassword, verifyPassword } from './passwords';
import { SIGN_IN_EMAIL_LIMIT } from './rate-limits';

interface EmailCredentials {
  email: string;
  password: string;
}

export async function signUpWithEmail(
  { db, clock }: Pick<Dependencies, 'db' | 'clock'>,
  { email, password }: EmailCredentials,
): Promise<User> {
  const passwordHash = await hashPassword(password);
  const { user, isCreated } = await findOrCreateUser(
    db,
    { authProvider: 'email', subject: email, email, passwordHash },
    clock.getNow(),
  );
  if (!isCreated) throw new ApiError(409, 'email_taken', 'email already has an account');
  return user;
}

export async function signInWithEmail(
  { db, rateLimiter }: Dependencies,
  { email, password }: EmailCredentials,
): Promise<User> {
  await rateLimiter.consumeAttempt(SIGN_IN_EMAIL_LIMIT, email);
  const user = await findUserByIdentity(db, { authProvider: 'email', subject: email });
  const isPasswordCorrect = await verifyPassword(password, user?.passwordHash);
  if (!user || !isPasswordCorrect)
    throw new ApiError(401, 'invalid_credentials', 'email or password is incorrect');
  await rateLimiter.resetKey(SIGN_IN_EMAIL_LIMIT, email);
  return user;
}
