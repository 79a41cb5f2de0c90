import { sql } from 'drizzle-orm';
import type { Database } from '../../db/client';
import { defineQuery } from '../../db/query';
import { ledgers } from '../../db/schema/ledgers';
import type { Dependencies } from '../../dependencies';
import { isLedgerOfUser } from '../ledgers/lock';

/** Shorter than the 30 s after which many proxies end a silent request. */
const LONG_POLL_TIMEOUT_MS = 25_000;

type VersionsByLedgerId = Record<string, number>;

const selectVersions = defineQuery((executor) =>
  executor
    .select({ id: ledgers.id, version: ledgers.version })
    .from(ledgers)
    .where(isLedgerOfUser(sql.placeholder('userId'))),
);

async function hasOtherVersions(
  db: Database,
  userId: string,
  versions: VersionsByLedgerId,
): Promise<boolean> {
  const rows = await selectVersions(db, { userId });
  return (
    rows.length !== Object.keys(versions).length ||
    rows.some(({ id, version }) => versions[id] !== version)
  );
}

/** Resolves when the user's ledgers differ from `versions`, at the timeout, or when `signal` aborts. */
export async function waitForLedgerChange(
  { db, changeListener }: Dependencies,
  userId: string,
  versions: VersionsByLedgerId,
  signal: AbortSignal,
): Promise<void> {
  let isEnded = signal.aborted;
  let resolveWait = (): void => {};
  function endWait(): void {
    isEnded = true;
    resolveWait();
  }
  const timer = setTimeout(endWait, LONG_POLL_TIMEOUT_MS);
  signal.addEventListener('abort', endWait);
  const unsubscribe = changeListener.subscribe([userId, ...Object.keys(versions)], () =>
    resolveWait(),
  );

  try {
    while (!isEnded) {
      // Created before the query, so that a notification during the query is not lost.
      const notification = new Promise<void>((resolve) => (resolveWait = resolve));
      if (await hasOtherVersions(db, userId, versions)) return;
      await notification;
    }
  } finally {
    unsubscribe();
    signal.removeEventListener('abort', endWait);
    clearTimeout(timer);
  }
}
