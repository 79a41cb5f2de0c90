import type { RequestHandler } from 'express';
import type { Logger } from 'pino';

/** Logs no header, query string or body: these carry tokens, notes and coordinates. */
export function createRequestLogger(logger: Logger): RequestHandler {
  return (request, response, next) => {
    const { method, path } = request;
    const startMs = performance.now();
    response.once('close', () => {
      const status = response.writableEnded ? response.statusCode : 'aborted';
      const durationMs = Math.round(performance.now() - startMs);
      logger.info({ method, path, status, durationMs }, 'request');
    });
    next();
  };
}
