import { secondsInHour, secondsInMinute } from 'date-fns/constants';
import type { RateLimit } from '../../http/rate-limiter';

export const AUTH_ADDRESS_LIMIT: RateLimit = {
  name: 'auth-address',
  maxAttemptCount: 100,
  windowSec: 15 * secondsInMinute,
  isPerAddress: true,
};

/** A correct password resets the count. */
export const SIGN_IN_EMAIL_LIMIT: RateLimit = {
  name: 'sign-in-email',
  maxAttemptCount: 10,
  windowSec: 15 * secondsInMinute,
};

export const RESET_EMAIL_LIMIT: RateLimit = {
  name: 'reset-email',
  maxAttemptCount: 5,
  windowSec: secondsInHour,
};
