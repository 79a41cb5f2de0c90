import pg from 'pg';
import { pino, type DestinationStream, type Logger } from 'pino';
import { unwrapQueryError } from './db/errors';

/** SQLSTATE class 22, data exception: its message quotes the rejected value. */
const DATA_EXCEPTION_CLASS = '22';

function getStackFrames(error: Error): string[] {
  const frames = error.stack?.replace(error.message, '').split('\n').slice(1) ?? [];
  return frames.map((frame) => frame.trim());
}

/** An allowlist: Drizzle's message holds SQL parameters and PostgreSQL's `detail` holds rows. */
export function describeError(error: unknown): Record<string, unknown> & { message: string } {
  const cause = unwrapQueryError(error);
  if (!(error instanceof Error && cause instanceof Error)) return { message: 'unknown error' };
  const code = 'code' in cause ? String(cause.code) : undefined;
  const isQuotingValue =
    cause instanceof pg.DatabaseError && code?.startsWith(DATA_EXCEPTION_CLASS) === true;
  return {
    type: cause.constructor.name,
    code,
    message: isQuotingValue ? 'data exception' : cause.message || (code ?? cause.name),
    stack: getStackFrames(error),
  };
}

/** Log errors as `logger.error({ err: error }, 'message')`; only `err` is redacted. */
export function createLogger(level: string, destination?: DestinationStream): Logger {
  return pino({ level, serializers: { err: describeError } }, destination);
}
