import type { ProblemCode } from './types';

/** Failures that the device detects itself. */
type DeviceErrorCode =
  'network_unreachable' | 'storage_write_failed' | 'row_missing' | 'unexpected_response';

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
