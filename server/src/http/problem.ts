import { STATUS_CODES } from 'node:http';
import type { ErrorRequestHandler } from 'express';
import type { Logger } from 'pino';
import { isTransientDatabaseError } from '../db/errors';
import { ApiError } from './api-error';

const DATABASE_RETRY_AFTER_SEC = 2;

/** RFC 9457 problem details. */
function createProblem({ status, code, message, retryAfterSec }: ApiError): object {
  const title = STATUS_CODES[status] ?? 'Error';
  return { type: 'about:blank', title, status, detail: message, code, retryAfterSec };
}

/** Express and its body parsers report a bad request as an error with a 4xx `status`. */
function getClientErrorStatus(error: unknown): number | undefined {
  if (!(error instanceof Error && 'status' in error && typeof error.status === 'number')) return;
  return error.status >= 400 && error.status < 500 ? error.status : undefined;
}

function convertToApiError(error: unknown): ApiError {
  if (error instanceof ApiError) return error;
  const clientErrorStatus = getClientErrorStatus(error);
  if (clientErrorStatus === 413)
    return new ApiError(413, 'payload_too_large', 'request body exceeds the limit of this route');
  if (clientErrorStatus !== undefined)
    return new ApiError(400, 'invalid_request', 'request URL or body cannot be parsed');
  if (isTransientDatabaseError(error))
    return new ApiError(503, 'unavailable', 'database is unavailable', DATABASE_RETRY_AFTER_SEC);
  return new ApiError(500, 'internal_error', 'unexpected server error');
}

export function createErrorHandler(logger: Logger): ErrorRequestHandler {
  // Express recognises an error handler by its four parameters.
  return (error: unknown, _request, response, _next) => {
    const apiError = convertToApiError(error);
    // 501 reports a feature that the operator has left unconfigured, which is not a fault.
    if (apiError.status >= 500 && apiError.status !== 501)
      logger.error({ err: error }, 'request failed');
    if (response.headersSent) {
      response.destroy();
      return;
    }
    if (apiError.status === 401) response.set('WWW-Authenticate', 'Bearer');
    if (apiError.retryAfterSec !== undefined)
      response.set('Retry-After', String(apiError.retryAfterSec));
    response
      .status(apiError.status)
      .set('Cache-Control', 'no-store')
      .type('application/problem+json')
      .json(createProblem(apiError));
  };
}
