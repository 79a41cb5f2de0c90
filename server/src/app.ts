import { constants } from 'node:zlib';
import compression from 'compression';
import express, { type Express } from 'express';
import helmet from 'helmet';
import type { Dependencies } from './dependencies';
import { ApiError } from './http/api-error';
import { createErrorHandler } from './http/problem';
import { createRequestLogger } from './http/request-logger';
import { createRouter } from './http/router';
import { ROUTES } from './routes';

/** The fastest levels, because the first pull of a large ledger is tens of megabytes of JSON. */
const COMPRESSION_OPTIONS = {
  level: constants.Z_BEST_SPEED,
  brotli: { params: { [constants.BROTLI_PARAM_QUALITY]: 1 } },
};

export function createApp(dependencies: Dependencies): Express {
  const { config, logger } = dependencies;
  const app = express();
  app.set('trust proxy', config.trustedProxyCount);
  // JSON responses are `no-store`, so hashing their bodies would be wasted work.
  app.set('etag', false);
  app.use(createRequestLogger(logger));
  app.use(
    helmet({
      // The TLS proxy redirects to https; on plain http this directive breaks the reset form.
      contentSecurityPolicy: { directives: { upgradeInsecureRequests: null } },
      // This header would cut a sign-in popup off from its opener, and no page here runs a script.
      crossOriginOpenerPolicy: false,
    }),
  );
  app.use(compression(COMPRESSION_OPTIONS));
  app.use(createRouter(ROUTES, dependencies));
  app.use(({ method, path }) => {
    throw new ApiError(404, 'route_not_found', `no route matches ${method} ${path}`);
  });
  app.use(createErrorHandler(logger));
  return app;
}
