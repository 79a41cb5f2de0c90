import type { Logger } from 'pino';
import { isTransientDatabaseError } from './db/errors';
import { describeError } from './logger';

/** Prints a failure as one message without a stack trace and exits with status 1. */
export async function runProgram(program: () => Promise<void>): Promise<void> {
  try {
    await program();
  } catch (error) {
    const prefix = isTransientDatabaseError(error) ? 'DATABASE_URL: cannot reach PostgreSQL: ' : '';
    console.error(prefix + describeError(error).message);
    process.exit(1);
  }
}

/** Node's own report prints every property of the error, SQL parameters included. */
export function exitOnUncaughtError(logger: Logger): void {
  process.on('uncaughtException', (error) => {
    logger.fatal({ err: error }, 'uncaught error');
    process.exit(1);
  });
}

/** The listeners stay, because npm and the terminal can each deliver the same Ctrl-C. */
export function waitForTerminationSignal(): Promise<void> {
  return new Promise((resolve) => {
    process.on('SIGINT', () => resolve());
    process.on('SIGTERM', () => resolve());
  });
}
