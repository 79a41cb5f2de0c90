import { mkdtemp, rm } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import path from 'node:path';
import type { Logger } from 'pino';
import { afterAll, beforeEach } from 'vitest';
import { createTemporaryDatabase } from '../../dev/database';
import { DEV_ENVIRONMENT } from '../../dev/environment';
import { fakePurchaseVerifier } from '../../dev/fake-purchase-verifier';
import { startSmtpInbox, type SmtpInbox } from '../../dev/smtp-inbox';
import { createApp } from '../../src/app';
import { loadConfig, type Environment } from '../../src/config';
import type { Dependencies } from '../../src/dependencies';
import { startHttpServer } from '../../src/http/server';
import { createLogger } from '../../src/logger';
import { OIDC_ENDPOINTS } from '../../src/modules/auth/oidc/endpoints';
import { openRuntime, type RuntimeOptions } from '../../src/runtime';
import { createApiClient, type ApiClient } from './api-client';
import { createTestClock, TEST_START_TIME, type TestClock } from './test-clock';

export const TEST_PUBLIC_URL = 'https://api.daytile.test';

interface TestServerOptions {
  /** Overrides variables; another server's `DATABASE_URL` gives a second instance. */
  environment?: Environment;
  logger?: Logger;
  overrides?: Partial<RuntimeOptions>;
}

export interface TestServer {
  url: string;
  dependencies: Dependencies;
  clock: TestClock;
  inbox: SmtpInbox;
  anonymous: ApiClient;
  stop: () => Promise<void>;
}

/** Runs no job by itself: call `runDueJobs(server.dependencies)` or a job's `run`. */
export async function startTestServer(options: TestServerOptions = {}): Promise<TestServer> {
  const database = options.environment?.DATABASE_URL ? null : await createTemporaryDatabase();
  const mediaDirectory = await mkdtemp(path.join(tmpdir(), 'daytile-media-'));
  const inbox = await startSmtpInbox();
  const clock = createTestClock();
  const config = loadConfig({
    ...DEV_ENVIRONMENT,
    DATABASE_URL: database?.url,
    DATABASE_POOL_SIZE: '8',
    MEDIA_DIRECTORY: mediaDirectory,
    PUBLIC_URL: TEST_PUBLIC_URL,
    SMTP_URL: inbox.url,
    ...options.environment,
  });
  const runtime = await openRuntime({
    config,
    clock,
    logger: options.logger ?? createLogger('error'),
    purchaseVerifier: fakePurchaseVerifier,
    oidcEndpoints: OIDC_ENDPOINTS,
    ...options.overrides,
  });
  const { dependencies } = runtime;
  const httpServer = await startHttpServer(createApp(dependencies), { port: 0, host: '127.0.0.1' });
  const url = `http://127.0.0.1:${httpServer.port}`;

  async function stop(): Promise<void> {
    runtime.beginShutdown();
    await httpServer.drain();
    await runtime.close();
    await Promise.all([inbox.stop(), database?.drop(), rm(mediaDirectory, { recursive: true })]);
  }

  return { url, dependencies, clock, inbox, anonymous: createApiClient(url), stop };
}

/** Await it at the top level of a test file. The clock is reset before each test. */
export async function setUpTestServer(options?: TestServerOptions): Promise<TestServer> {
  const server = await startTestServer(options);
  beforeEach(() => server.clock.setNow(TEST_START_TIME));
  afterAll(server.stop);
  return server;
}
