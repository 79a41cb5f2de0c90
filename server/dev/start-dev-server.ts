import { fileURLToPath } from 'node:url';
import { systemClock, type Clock } from '@daytile/domain/clock';
import cors from 'cors';
import express from 'express';
import { createApp } from '../src/app';
import { loadConfig, type Environment } from '../src/config';
import type { Dependencies } from '../src/dependencies';
import { startHttpServer } from '../src/http/server';
import { runJobsUntilShutdown } from '../src/jobs/runner';
import { createLogger } from '../src/logger';
import { openRuntime } from '../src/runtime';
import { createDatabaseIfMissing, getDevDatabaseUrl } from './database';
import { DEV_ENVIRONMENT } from './environment';
import { fakePurchaseVerifier } from './fake-purchase-verifier';
import { createLocalOidcProvider } from './oidc-provider';
import { createReturnUrlRouter } from './return-url';
import { seedDatabase } from './seed/seed-database';
import { startSmtpInbox, type ReceivedMail, type SmtpInbox } from './smtp-inbox';

const DEFAULT_MEDIA_DIRECTORY = fileURLToPath(new URL('../.data/media', import.meta.url));
const OIDC_PATH = '/dev/oidc';

export interface DevServerOptions {
  databaseUrl?: string;
  /** Defaults to a free port. */
  port?: number;
  /** The address by which phones reach this machine; without it the server is loopback-only. */
  publicHost?: string;
  mediaDirectory?: string;
  clock?: Clock;
  shouldSeed?: boolean;
  /** Overrides configuration variables, such as `STAMP_OFFER_ENDS_AT` or `LOG_LEVEL`. */
  environment?: Environment;
  onMail?: (mail: ReceivedMail) => void;
}

export interface DevServer {
  url: string;
  dependencies: Dependencies;
  inbox: SmtpInbox;
  stop: () => Promise<void>;
}

/** The production app with local stand-ins for the sign-in providers, SMTP and the store. */
export async function startDevServer(options: DevServerOptions = {}): Promise<DevServer> {
  const { databaseUrl = getDevDatabaseUrl(), port = 0, publicHost, clock = systemClock } = options;
  await createDatabaseIfMissing(databaseUrl);

  // The configuration contains the port, so the server listens before its routes are mounted.
  const app = express();
  const httpServer = await startHttpServer(app, {
    port,
    host: publicHost ? undefined : '127.0.0.1',
  });
  const url = `http://127.0.0.1:${httpServer.port}`;
  const publicUrl = publicHost ? `http://${publicHost}:${httpServer.port}` : url;

  const inbox = await startSmtpInbox(options.onMail);
  const oidcProvider = await createLocalOidcProvider(clock, publicUrl + OIDC_PATH, url + OIDC_PATH);
  const config = loadConfig({
    ...DEV_ENVIRONMENT,
    ...oidcProvider.environment,
    DATABASE_URL: databaseUrl,
    MEDIA_DIRECTORY: options.mediaDirectory ?? DEFAULT_MEDIA_DIRECTORY,
    PUBLIC_URL: publicUrl,
    SMTP_URL: inbox.url,
    LOG_LEVEL: 'warn',
    ...options.environment,
  });
  const runtime = await openRuntime({
    config,
    clock,
    logger: createLogger(config.logLevel),
    oidcEndpoints: oidcProvider.endpoints,
    purchaseVerifier: fakePurchaseVerifier,
  });
  const { dependencies } = runtime;
  if (options.shouldSeed) await seedDatabase(dependencies);

  app.set('etag', false);
  app.use(cors({ exposedHeaders: ['Content-Disposition', 'Retry-After'], maxAge: 7200 }));
  app.use(createReturnUrlRouter(`${OIDC_PATH}/consent`));
  app.use(OIDC_PATH, oidcProvider.router);
  app.use(createApp(dependencies));
  const jobsFinished = runJobsUntilShutdown(dependencies);

  async function stop(): Promise<void> {
    runtime.beginShutdown();
    await Promise.all([httpServer.drain(), jobsFinished]);
    await Promise.all([runtime.close(), inbox.stop()]);
  }

  return { url, dependencies, inbox, stop };
}
