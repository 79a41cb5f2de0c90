import { drizzle, type NodePgDatabase } from 'drizzle-orm/node-postgres';
import pg from 'pg';
import type { Logger } from 'pino';

export type Database = NodePgDatabase;
export type Transaction = Parameters<Parameters<Database['transaction']>[0]>[0];
export type Executor = Database | Transaction;

const CONNECTION_TIMEOUT_MS = 10_000;
/** Frees the ledger locks of an instance whose host vanished without closing its connections. */
const IDLE_TRANSACTION_TIMEOUT_MS = 120_000;

const databasesByTransaction = new WeakMap<Executor, Database>();

/** Uses a statement, because poolers refuse the equivalent startup parameter. */
async function configureConnection(client: pg.ClientBase): Promise<void> {
  // The pool's `connect` event comes later; a connection lost before it rejects the query.
  client.on('error', () => undefined);
  await client.query(`SET idle_in_transaction_session_timeout = ${IDLE_TRANSACTION_TIMEOUT_MS}`);
}

export function createPool(databaseUrl: string, poolSize: number, logger: Logger): pg.Pool {
  const pool = new pg.Pool({
    connectionString: databaseUrl,
    max: poolSize,
    connectionTimeoutMillis: CONNECTION_TIMEOUT_MS,
    keepAlive: true,
    // Queries that a transaction starts together share one round trip.
    pipeline: true,
    // eslint-disable-next-line @typescript-eslint/no-misused-promises -- pg-pool awaits the result
    onConnect: configureConnection,
  });
  // An `error` event without a listener ends the process, on the pool and on a checked-out client.
  pool.on('error', (error) => logger.debug({ err: error }, 'idle database connection removed'));
  pool.on('connect', (client) => {
    client.on('error', (error) => logger.warn({ err: error }, 'database connection lost'));
  });
  return pool;
}

export function wrapClient(client: pg.Pool | pg.PoolClient): Database {
  return drizzle({ client, casing: 'snake_case' });
}

/**
 * Checks out the connection of a transaction itself. Drizzle 0.45 does not release it when `BEGIN`
 * fails, so each PostgreSQL restart would shrink the pool.
 */
export function createDatabase(pool: pg.Pool): Database {
  const db = wrapClient(pool);
  const databasesByClient = new WeakMap<pg.PoolClient, Database>();
  db.transaction = async (callback, config) => {
    const client = await pool.connect();
    const clientDatabase = databasesByClient.get(client) ?? wrapClient(client);
    databasesByClient.set(client, clientDatabase);
    try {
      return await clientDatabase.transaction((transaction) => {
        databasesByTransaction.set(transaction, clientDatabase);
        return callback(transaction);
      }, config);
    } finally {
      client.release();
    }
  };
  return db;
}

/** Every transaction on one connection maps to the same object, which can key prepared queries. */
export function getExecutorDatabase(executor: Executor): Executor {
  return databasesByTransaction.get(executor) ?? executor;
}

/** For a statement that always returns a row, such as `INSERT … RETURNING`. */
export function getFirstRow<Row>(rows: Row[]): Row {
  const [row] = rows;
  if (row === undefined) throw new Error('expected at least 1 row, received 0');
  return row;
}
