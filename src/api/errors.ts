import type { ProblemCode } from './types';

/** Failures that the device detects itself. */
type DeviceErrorCode =
  | 'download_failed'
  | 'network_unreachable'
  | 'signed_out'
  | 'storage_write_failed'
  | 'unexpected_response';

export type ErrorCode = ProblemCode | DeviceErrorCode;

/** An expected failure; the user's text is a translation of `code`. */
export class AppError extends Error {
  constructor(
    readonly code: ErrorCode,
    message: string,
    options?: ErrorOptions,
  ) {
    super(message, options);
  }
}

/** A response with a status other than 2xx. */
export class ApiError extends AppError {
  constructor(
    readonly status: number,
    code: ErrorCode,
    message: string,
    readonly retryAfterSec: number | null = null,
  ) {
    super(code, message);
  }
}

export function hasErrorCode(error: unknown, code: ErrorCode): boolean {
  return error instanceof AppError && error.code === code;
}

/** Whether the same request would be refused again; 401, 408, 429 and 5xx can pass later. */
export function isRefusalStatus(status: number): boolean {
  return status >= 400 && status < 500 && ![401, 408, 429].includes(status);
}

/** A 4xx without a problem body comes from a proxy or a captive portal, not from the server. */
export function isRefusal(error: unknown): error is ApiError {
  return (
    error instanceof ApiError &&
    isRefusalStatus(error.status) &&
    error.code !== 'unexpected_response'
  );
}
