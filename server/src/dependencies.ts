import type { Clock } from '@daytile/domain/clock';
import type pg from 'pg';
import type { Logger } from 'pino';
import type { Config } from './config';
import type { Database } from './db/client';
import type { HandlerTracker } from './http/handler-tracker';
import type { RateLimiter } from './http/rate-limiter';
import type { Mailer } from './mailer';
import type { OidcProviders } from './modules/auth/oidc/providers';
import type { Keys } from './modules/auth/secrets';
import type { PurchaseVerifier } from './modules/billing/purchase-verifier';
import type { ChangeListener } from './modules/changes/listener';

export interface Dependencies {
  config: Config;
  clock: Clock;
  logger: Logger;
  pool: pg.Pool;
  db: Database;
  changeListener: ChangeListener;
  keys: Keys;
  mailer: Mailer;
  oidcProviders: OidcProviders;
  handlerTracker: HandlerTracker;
  rateLimiter: RateLimiter;
  /** Null while no store is bound. */
  purchaseVerifier: PurchaseVerifier | null;
  /** Aborts when the server starts to shut down. */
  shutdownSignal: AbortSignal;
}
