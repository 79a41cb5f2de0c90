import type { JsonStorage } from './json-storage';
import { waitForAll } from './tasks';

/** Expense id to month. */
type Bucket = Record<string, string>;

/** The part of a ledger's index that covers some expense ids. */
export interface MonthIndex {
  getMonth(expenseId: string): string | null;
  setMonth(expenseId: string, month: string | null): void;
  save(): Promise<void>;
}

/** The last hex digit of the id selects one of 16 buckets. */
export async function readMonthIndex(
  storage: JsonStorage,
  ledgerId: string,
  expenseIds: string[],
): Promise<MonthIndex> {
  const getBucketName = (expenseId: string): string => expenseId.slice(-1);
  const getBucketKey = (name: string): string => `ledger/${ledgerId}/index/${name}`;
  const buckets = new Map<string, Bucket>();
  const changedNames = new Set<string>();

  await Promise.all(
    [...new Set(expenseIds.map(getBucketName))].map(async (name) => {
      buckets.set(name, (await storage.read<Bucket>(getBucketKey(name))) ?? {});
    }),
  );

  return {
    getMonth: (expenseId) => buckets.get(getBucketName(expenseId))?.[expenseId] ?? null,

    setMonth(expenseId, month) {
      const name = getBucketName(expenseId);
      const bucket = buckets.get(name);
      if (!bucket) throw new Error(`expenseId ${expenseId} is not among expenseIds`);
      if (month === null) delete bucket[expenseId];
      else bucket[expenseId] = month;
      changedNames.add(name);
    },

    save: () =>
      waitForAll(
        [...changedNames].map((name) => storage.write(getBucketKey(name), buckets.get(name))),
      ),
  };
}
