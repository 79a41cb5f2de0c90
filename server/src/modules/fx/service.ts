import { sql } from 'drizzle-orm';
import type { Database } from '../../db/client';
import { fxRates } from '../../db/schema/fx-rates';
import { convertPendingExpenses } from './pending';
import type { RateEntry } from './rate-file';

/** Stores at least one rate, keeps other pairs, and returns the count of converted expenses. */
export async function importRates(
  db: Database,
  entries: readonly RateEntry[],
  now: Date,
): Promise<number> {
  await db
    .insert(fxRates)
    .values(entries.map((entry) => ({ ...entry, fetchedAt: now })))
    .onConflictDoUpdate({
      target: fxRates.pair,
      set: { rate: sql`excluded.rate`, fetchedAt: now },
    });
  return convertPendingExpenses(db, now);
}
