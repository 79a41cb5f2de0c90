import { type JsonStorage, readList } from './json-storage';

/** The last hex digit of an id selects its bucket. */
const BUCKET_NAMES = [...'0123456789abcdef'];

/** Expense id to month; stored as a list of entries. */
type Bucket = Map<string, string>;

/** The part of a ledger's index that covers some expense ids. */
export interface MonthIndex {
  getMonth(expenseId: string): string | null;
  setMonth(expenseId: string, month: string | null): void;
  save(): Promise<void>;
}

/** Reads the buckets of `expenseIds`, or all buckets for null. */
export async function readMonthIndex(
  storage: JsonStorage,
  ledgerId: string,
  expenseIds: string[] | null,
): Promise<MonthIndex> {
  const getBucketName = (expenseId: string): string => expenseId.slice(-1);
  const getBucketKey = (name: string): string => `ledger/${ledgerId}/index/${name}`;
  const buckets = new Map<string, Bucket>();
  const changedNames = new Set<string>();

  await Promise.all(
    [...new Set(expenseIds?.map(getBucketName) ?? BUCKET_NAMES)].map(async (name) => {
      buckets.set(name, new Map(await readList<[string, string]>(storage, getBucketKey(name))));
    }),
  );

  return {
    getMonth: (expenseId) => buckets.get(getBucketName(expenseId))?.get(expenseId) ?? null,

    setMonth(expenseId, month) {
      const name = getBucketName(expenseId);
      const bucket = buckets.get(name);
      if (!bucket) throw new Error(`expenseId ${expenseId} is not among expenseIds`);
      if (month === null) bucket.delete(expenseId);
      else bucket.set(expenseId, month);
      changedNames.add(name);
    },

    save: () =>
      storage.writeAll(
        [...changedNames].map((name) => [getBucketKey(name), [...(buckets.get(name) ?? [])]]),
      ),
  };
}
