import { addMinutes } from 'date-fns/addMinutes';
import { errors, jwtVerify, SignJWT } from 'jose';
import type { Dependencies } from '../../dependencies';

export const ACCESS_TOKEN_LIFETIME_MIN = 15;

const ALGORITHM = 'HS256';

type TokenDependencies = Pick<Dependencies, 'keys' | 'clock'>;

export interface TokenClaims {
  sessionId: string;
  generation: number;
}

export interface TokenPair {
  accessToken: string;
  refreshToken: string;
}

/** The refresh token has no `exp` claim: it expires with its session row. */
export async function signTokenPair(
  { keys, clock }: TokenDependencies,
  { sessionId, generation }: TokenClaims,
): Promise<TokenPair> {
  const createJwt = (audience: string): SignJWT =>
    new SignJWT({ sessionId, generation })
      .setProtectedHeader({ alg: ALGORITHM })
      .setAudience(audience);
  return {
    accessToken: await createJwt('access')
      .setExpirationTime(addMinutes(clock.getNow(), ACCESS_TOKEN_LIFETIME_MIN))
      .sign(keys.tokenSigning),
    refreshToken: await createJwt('refresh').sign(keys.tokenSigning),
  };
}

export async function verifyToken(
  { keys, clock }: TokenDependencies,
  token: string,
  audience: 'access' | 'refresh',
): Promise<TokenClaims | null> {
  try {
    const options = { algorithms: [ALGORITHM], audience, currentDate: clock.getNow() };
    return (await jwtVerify<TokenClaims>(token, keys.tokenSigning, options)).payload;
  } catch (error) {
    if (error instanceof errors.JOSEError) return null;
    throw error;
  }
}
