import { and, eq, sql } from 'drizzle-orm';
import { defineBulkWrite, selectRecords } from '../../db/bulk';
import type { Transaction } from '../../db/client';
import { tombstones } from '../../db/schema/ledgers';
import { createRowDeletedError } from './errors';
import type { LockedLedger } from './lock';

export type Tombstone = typeof tombstones.$inferSelect;

export function createTombstone(
  ledger: LockedLedger,
  entity: Tombstone['entity'],
  id: string,
): Tombstone {
  return { ledgerId: ledger.id, id, entity, version: ledger.version };
}

export const saveTombstones = defineBulkWrite<typeof tombstones>((executor) =>
  executor
    .insert(tombstones)
    .select(selectRecords(tombstones))
    .onConflictDoUpdate({
      target: [tombstones.ledgerId, tombstones.id, tombstones.entity],
      set: { version: sql`excluded.version` },
    }),
);

/** A deletion beats a late creation. */
export async function assertNotDeleted(
  tx: Transaction,
  ledgerId: string,
  id: string,
): Promise<void> {
  const count = await tx.$count(
    tombstones,
    and(eq(tombstones.ledgerId, ledgerId), eq(tombstones.id, id)),
  );
  if (count > 0) throw createRowDeletedError(id);
}
