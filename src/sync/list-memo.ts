import { shallow } from 'zustand/vanilla/shallow';

/** Returns the list stored for `key`, and calls `compute` again only when `inputs` have changed. */
export type ListMemo<T> = (key: string, inputs: unknown[], compute: () => T[]) => T[];

/** A recomputed list whose rows equal the previous ones keeps its identity, so React skips it. */
export function createListMemo<T>(): ListMemo<T> {
  const entries = new Map<string, { inputs: unknown[]; rows: T[] }>();

  return (key, inputs, compute) => {
    const previous = entries.get(key);
    if (previous?.inputs.every((input, index) => input === inputs[index])) return previous.rows;
    const rows = compute();
    const isUnchanged =
      previous?.rows === rows ||
      (previous?.rows.length === rows.length &&
        rows.every((row, index) => shallow(row, previous.rows[index])));
    const entry = { inputs, rows: isUnchanged ? previous.rows : rows };
    entries.set(key, entry);
    return entry.rows;
  };
}
