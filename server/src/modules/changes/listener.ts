import { EventEmitter } from 'node:events';
import { sql } from 'drizzle-orm';
import pg from 'pg';
import type { Logger } from 'pino';
import type { Transaction } from '../../db/client';

/** The payload is the id of a changed ledger, or of a user who has gained a ledger. */
export const CHANGE_CHANNEL = 'ledger_changes';

const CONNECTED_EVENT = Symbol('connected');
const CONNECTION_TIMEOUT_MS = 10_000;
const RECONNECT_DELAY_MS = 500;

export interface ChangeListener {
  /**
   * Calls `onChange` when one of `ids` is notified, and after each connection, since notifications
   * are lost while there is none. Returns the function that unsubscribes.
   */
  subscribe(ids: readonly string[], onChange: () => void): () => void;
  close(): Promise<void>;
}

export async function notifyUser(tx: Transaction, userId: string): Promise<void> {
  await tx.execute(sql`select pg_notify(${CHANGE_CHANNEL}, ${userId})`);
}

/** Holds one connection outside the pool, opened at the first subscription. */
export function createChangeListener(databaseUrl: string, logger: Logger): ChangeListener {
  const emitter = new EventEmitter().setMaxListeners(0);
  let client: pg.Client | undefined;
  let reconnectTimer: NodeJS.Timeout | undefined;
  let isClosed = false;

  async function connect(): Promise<void> {
    const newClient = new pg.Client({
      connectionString: databaseUrl,
      connectionTimeoutMillis: CONNECTION_TIMEOUT_MS,
      keepAlive: true,
    });
    client = newClient;
    newClient.on('notification', ({ payload }) => emitter.emit(`id:${payload}`));
    newClient.on('error', (error) =>
      logger.warn({ err: error }, 'change listener connection lost'),
    );
    newClient.once('end', () => {
      if (!isClosed) reconnectTimer = setTimeout(() => void connect(), RECONNECT_DELAY_MS);
    });
    try {
      await newClient.connect();
      await newClient.query(`LISTEN ${CHANGE_CHANNEL}`);
      emitter.emit(CONNECTED_EVENT);
    } catch (error) {
      logger.debug({ err: error }, 'change listener cannot connect');
      await newClient.end();
    }
  }

  return {
    subscribe(ids, onChange) {
      if (!client && !isClosed) void connect();
      const events = [CONNECTED_EVENT, ...ids.map((id) => `id:${id}`)];
      for (const event of events) emitter.on(event, onChange);
      return () => {
        for (const event of events) emitter.off(event, onChange);
      };
    },
    async close() {
      isClosed = true;
      clearTimeout(reconnectTimer);
      await client?.end();
    },
  };
}
