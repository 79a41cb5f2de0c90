import { createHash } from 'node:crypto';
import { secondsInMinute } from 'date-fns/constants';
import ipaddr from 'ipaddr.js';
import type pg from 'pg';
import { RateLimiterMemory, RateLimiterPostgres, RateLimiterRes } from 'rate-limiter-flexible';
import { ApiError } from './api-error';

export interface RateLimit {
  name: string;
  maxAttemptCount: number;
  windowSec: number;
  /** The key is `request.ip`, and `ADDRESS_RATE_LIMIT_FACTOR` multiplies the limit. */
  isPerAddress?: boolean;
  /** Defaults to `rate_limited`. */
  errorCode?: string;
}

/** Uses its own pooled connection and the system time: call it outside a transaction. */
export interface RateLimiter {
  /** Counts an attempt and throws 429 when it exceeds the limit. */
  consumeAttempt(limit: RateLimit, key: string | undefined): Promise<void>;
  decrementAttemptCount(limit: RateLimit, key: string | undefined): Promise<void>;
  resetKey(limit: RateLimit, key: string | undefined): Promise<void>;
}

/** Counts a request; throws 429 when the user has none left. */
export type UserRequestLimiter = (userId: string) => Promise<void>;

/** One IPv6 subscriber controls a whole /64 network. */
function getNetworkKey(address: string): string {
  if (!ipaddr.isValid(address)) return address;
  const parsedAddress = ipaddr.process(address);
  return parsedAddress.toByteArray().slice(0, 8).join('.');
}

/** Hashed, so that the table holds no email or client address. */
function getStorageKey({ isPerAddress }: RateLimit, key = ''): string {
  return createHash('sha256')
    .update(isPerAddress ? getNetworkKey(key) : key)
    .digest('base64url');
}

function throwRateLimitError(
  rejection: unknown,
  { name, errorCode = 'rate_limited' }: Pick<RateLimit, 'name' | 'errorCode'>,
): never {
  if (!(rejection instanceof RateLimiterRes)) throw rejection;
  const retryAfterSec = Math.max(Math.ceil(rejection.msBeforeNext / 1000), 1);
  const message = `rate limit ${name} exceeded; retry in ${retryAfterSec} s`;
  throw new ApiError(429, errorCode, message, retryAfterSec);
}

/** Counts in the memory of one instance, so that a request needs no further query. */
export function createUserRequestLimiter(requestsPerMinute: number): UserRequestLimiter {
  const store = new RateLimiterMemory({ points: requestsPerMinute, duration: secondsInMinute });
  return async (userId) => {
    await store
      .consume(userId)
      .catch((rejection: unknown) => throwRateLimitError(rejection, { name: 'user-request' }));
  };
}

export function createRateLimiter(pool: pg.Pool, addressFactor: number): RateLimiter {
  function createStore(limit: RateLimit): RateLimiterPostgres {
    return new RateLimiterPostgres({
      storeClient: pool,
      storeType: 'pool',
      tableName: 'rate_limits',
      tableCreated: true,
      clearExpiredByTimeout: false,
      keyPrefix: limit.name,
      points: limit.maxAttemptCount * (limit.isPerAddress ? addressFactor : 1),
      duration: limit.windowSec,
    });
  }

  return {
    async consumeAttempt(limit, key) {
      await createStore(limit)
        .consume(getStorageKey(limit, key))
        .catch((rejection: unknown) => throwRateLimitError(rejection, limit));
    },
    async decrementAttemptCount(limit, key) {
      await createStore(limit).reward(getStorageKey(limit, key));
    },
    async resetKey(limit, key) {
      await createStore(limit).delete(getStorageKey(limit, key));
    },
  };
}
