import { sql } from 'drizzle-orm';
import type { Database } from '../../db/client';
import { ledgers } from '../../db/schema/ledgers';
import { lockLedgers } from '../ledgers/lock';

/**
 * Makes every device pull its ledgers from the start, and returns the ledger count. Versions rise
 * to the current time in milliseconds, so that none equals a version seen before the restore.
 */
export function resetSyncEpoch(db: Database, now: Date): Promise<number> {
  return db.transaction(async (tx) => {
    const rows = await tx.select({ id: ledgers.id }).from(ledgers);
    await lockLedgers(
      tx,
      rows.map(({ id }) => id),
    );
    await tx.update(ledgers).set({
      epoch: sql`gen_random_uuid()`,
      version: sql`greatest(${ledgers.version}, ${now.getTime()})`,
    });
    return rows.length;
  });
}
