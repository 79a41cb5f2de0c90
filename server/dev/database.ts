import { randomBytes } from 'node:crypto';
import pg from 'pg';
import { ConfigError } from '../src/config';
import { describeError } from '../src/logger';

const DEFAULT_DATABASE_URL = 'postgres://postgres:postgres@localhost:5432/daytile';
const UNKNOWN_DATABASE_SQLSTATE = '3D000';

export interface TemporaryDatabase {
  url: string;
  drop: () => Promise<void>;
}

export function getDevDatabaseUrl(): string {
  return process.env.DATABASE_URL || DEFAULT_DATABASE_URL;
}

function replaceDatabaseName(databaseUrl: string, name: string): string {
  const url = new URL(databaseUrl);
  url.pathname = `/${name}`;
  return url.href;
}

export async function runStatement(databaseUrl: string, statement: string): Promise<void> {
  const client = new pg.Client({ connectionString: databaseUrl, connectionTimeoutMillis: 10_000 });
  try {
    await client.connect();
  } catch (error) {
    throw new ConfigError(
      `Cannot connect to PostgreSQL at ${new URL(databaseUrl).host} (${describeError(error).message}). Start it, or set DATABASE_URL=postgres://USER:PASSWORD@HOST:PORT/daytile.`,
      { cause: error },
    );
  }
  try {
    await client.query(statement);
  } finally {
    await client.end();
  }
}

function runMaintenanceStatement(databaseUrl: string, statement: string): Promise<void> {
  return runStatement(replaceDatabaseName(databaseUrl, 'postgres'), statement);
}

export async function createDatabaseIfMissing(databaseUrl: string): Promise<void> {
  try {
    await runStatement(databaseUrl, 'SELECT 1');
  } catch (error) {
    const cause = error instanceof ConfigError ? error.cause : error;
    if (!(cause instanceof pg.DatabaseError && cause.code === UNKNOWN_DATABASE_SQLSTATE))
      throw error;
    const name = decodeURIComponent(new URL(databaseUrl).pathname.slice(1));
    await runMaintenanceStatement(databaseUrl, `CREATE DATABASE ${pg.escapeIdentifier(name)}`);
  }
}

/** Creates an empty database on the server that `DATABASE_URL` names. */
export async function createTemporaryDatabase(): Promise<TemporaryDatabase> {
  const name = `daytile_test_${randomBytes(8).toString('hex')}`;
  const url = replaceDatabaseName(getDevDatabaseUrl(), name);
  await runMaintenanceStatement(url, `CREATE DATABASE ${name}`);
  return { url, drop: () => runMaintenanceStatement(url, `DROP DATABASE ${name} WITH (FORCE)`) };
}
