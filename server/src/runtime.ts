import { setMaxListeners } from 'node:events';
import { mkdir } from 'node:fs/promises';
import { createDatabase, createPool } from './db/client';
import { migrateDatabase } from './db/migrate';
import type { Dependencies } from './dependencies';
import { createHandlerTracker } from './http/handler-tracker';
import { createRateLimiter } from './http/rate-limiter';
import { createSmtpMailer } from './mailer';
import type { OidcEndpointsByProvider } from './modules/auth/oidc/endpoints';
import { createOidcProviders } from './modules/auth/oidc/providers';
import { deriveKeys } from './modules/auth/secrets';
import { createChangeListener } from './modules/changes/listener';

/** What differs between production, development and tests. */
export interface RuntimeOptions extends Pick<
  Dependencies,
  'config' | 'clock' | 'logger' | 'purchaseVerifier'
> {
  oidcEndpoints: OidcEndpointsByProvider;
}

export interface Runtime {
  dependencies: Dependencies;
  /** Aborts `shutdownSignal`, which makes long polls answer. */
  beginShutdown(): void;
  close(): Promise<void>;
}

/** Connects to the database, applies pending migrations and creates the remaining dependencies. */
export async function openRuntime({ oidcEndpoints, ...options }: RuntimeOptions): Promise<Runtime> {
  const { config, logger } = options;
  const oidcProviders = await createOidcProviders(config.providerCredentials, oidcEndpoints);
  await mkdir(config.mediaDirectory, { recursive: true });
  const pool = createPool(config.databaseUrl, config.databasePoolSize, logger);
  await migrateDatabase(pool, logger);

  const changeListener = createChangeListener(config.databaseUrl, logger);
  const handlerTracker = createHandlerTracker();
  const shutdownController = new AbortController();
  // Every open long poll adds a listener.
  setMaxListeners(Infinity, shutdownController.signal);

  return {
    dependencies: {
      ...options,
      pool,
      db: createDatabase(pool),
      changeListener,
      handlerTracker,
      keys: await deriveKeys(config.tokenSecret),
      mailer: createSmtpMailer(config.smtpUrl, config.mailFrom),
      oidcProviders,
      rateLimiter: createRateLimiter(pool, config.addressRateLimitFactor),
      shutdownSignal: shutdownController.signal,
    },
    beginShutdown: () => shutdownController.abort(),
    async close() {
      await handlerTracker.waitUntilIdle();
      await Promise.all([changeListener.close(), pool.end()]);
    },
  };
}
