import { setImmediate } from 'node:timers/promises';

const CHUNK_ITEM_COUNT = 1000;

/** `Array.map` that yields to the event loop, so that a large file does not stall other requests. */
export async function mapInChunks<Item, Result>(
  items: readonly Item[],
  mapItem: (item: Item, index: number) => Result,
): Promise<Result[]> {
  const results: Result[] = [];
  for (const [index, item] of items.entries()) {
    if (index % CHUNK_ITEM_COUNT === 0) await setImmediate();
    results.push(mapItem(item, index));
  }
  return results;
}
