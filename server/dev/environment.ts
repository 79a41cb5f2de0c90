import type { Environment } from '../src/config';

/** Settings shared by the development server and the tests. */
export const DEV_ENVIRONMENT = {
  TOKEN_SECRET: 'development-only-secret-0123456789abcdef',
  // Every local client has the same address.
  ADDRESS_RATE_LIMIT_FACTOR: '10000',
  // Simulations and benchmarks send the requests of many days at once.
  USER_REQUESTS_PER_MINUTE: '100000000',
} satisfies Environment;
