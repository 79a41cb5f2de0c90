import { loadDatabaseUrl } from './config';
import { createDatabase, createPool, type Database } from './db/client';
import { createLogger } from './logger';
import { runProgram } from './process';

/** Runs an operator command against `DATABASE_URL` and prints the message that it returns. */
export function runCommand(command: (db: Database) => Promise<string>): Promise<void> {
  return runProgram(async () => {
    const pool = createPool(loadDatabaseUrl(process.env), 2, createLogger('error'));
    console.log(await command(createDatabase(pool)));
    await pool.end();
  });
}
