/** A file repeats its dates, amounts and categories, so each distinct value is read and held once. */
export function memoize<Key, Result>(compute: (key: Key) => Result): (key: Key) => Result {
  const entries = new Map<Key, { result: Result }>();
  return (key) => {
    const entry = entries.get(key) ?? { result: compute(key) };
    entries.set(key, entry);
    return entry.result;
  };
}
