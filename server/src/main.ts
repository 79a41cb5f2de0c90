import { systemClock } from '@daytile/domain/clock';
import { createApp } from './app';
import { loadConfig } from './config';
import { startHttpServer } from './http/server';
import { runJobsUntilShutdown } from './jobs/runner';
import { createLogger } from './logger';
import { OIDC_ENDPOINTS } from './modules/auth/oidc/endpoints';
import { exitOnUncaughtError, runProgram, waitForTerminationSignal } from './process';
import { openRuntime } from './runtime';

await runProgram(async () => {
  const config = loadConfig(process.env);
  const logger = createLogger(config.logLevel);
  exitOnUncaughtError(logger);
  const runtime = await openRuntime({
    config,
    logger,
    clock: systemClock,
    oidcEndpoints: OIDC_ENDPOINTS,
    purchaseVerifier: null,
  });
  const terminationRequested = waitForTerminationSignal();
  const jobsFinished = runJobsUntilShutdown(runtime.dependencies);
  const httpServer = await startHttpServer(createApp(runtime.dependencies), { port: config.port });
  logger.info({ port: httpServer.port }, 'listening');

  await terminationRequested;
  logger.info('shutting down');
  runtime.beginShutdown();
  await Promise.all([httpServer.drain(), jobsFinished]);
  await runtime.close();
});
