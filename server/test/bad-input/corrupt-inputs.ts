import type { RequestInput } from './operations';

type Corruption = (value: unknown) => unknown;

interface Field {
  /** Array indexes are left out, so that all items of an array count as one field. */
  name: string;
  value: unknown;
  replaceValue: (value: unknown) => unknown;
}

const DATE_PREFIX = /^\d{4}-\d{2}/;

const TYPE_CORRUPTIONS: Corruption[] = [
  () => null,
  () => ({ toString: 1 }),
  (value) => [value, value],
];

const TEXT_CORRUPTIONS: Corruption[] = [
  (text) => `${String(text)}\0`,
  (text) => `${String(text)}\ud800`,
  (text) => String(text).toUpperCase(),
  () => ' ',
  () => '9'.repeat(5000),
];

const DATE_CORRUPTIONS: Corruption[] = ['0000-01', '9999-12', '2026-13', '+275760-09'].map(
  (month) => (text) => String(text).replace(DATE_PREFIX, month),
);

const NUMBER_CORRUPTIONS: Corruption[] = [-1, 0.5, 2 ** 31, 2 ** 63, Number.MAX_VALUE].map(
  (number) => () => number,
);

const FILE_CORRUPTIONS: Corruption[] = [
  () => Buffer.alloc(0),
  ...[0.2, 0.5, 0.9].flatMap((fraction): Corruption[] => [
    (file) => (file as Buffer).subarray(0, (file as Buffer).length * fraction),
    (file) =>
      Buffer.from(file as Buffer).fill(0xff, Math.floor((file as Buffer).length * fraction)),
  ]),
];

function listCorruptions(value: unknown): Corruption[] {
  if (Buffer.isBuffer(value)) return FILE_CORRUPTIONS;
  if (typeof value === 'number') return [...TYPE_CORRUPTIONS, ...NUMBER_CORRUPTIONS];
  if (typeof value !== 'string') return TYPE_CORRUPTIONS;
  const dateCorruptions = DATE_PREFIX.test(value) ? DATE_CORRUPTIONS : [];
  return [...TYPE_CORRUPTIONS, ...TEXT_CORRUPTIONS, ...dateCorruptions];
}

function listNestedFields({ name, value: parent, replaceValue }: Field): Field[] {
  if (typeof parent !== 'object' || parent === null || Buffer.isBuffer(parent)) return [];
  const isArray = Array.isArray(parent);
  return Object.entries(parent).flatMap(([key, value]) => {
    const field: Field = {
      name: isArray || name.endsWith('versions') ? `${name}[]` : `${name}.${key}`,
      value,
      replaceValue: (newValue) =>
        replaceValue(Object.assign(isArray ? [] : {}, parent, { [key]: newValue })),
    };
    return [field, ...listNestedFields(field)];
  });
}

/**
 * Applies each corruption to each field once, with one corruption per result. The results derive
 * from different inputs, since a repeated id or idempotency key would return before any write.
 */
export function corruptInputs(inputs: RequestInput[]): RequestInput[] {
  const coveredPairs = new Map<string, Set<Corruption>>();
  return inputs.flatMap((input) => {
    const root = { name: '', value: input, replaceValue: (value: unknown) => value };
    const fields = listNestedFields(root).filter(
      ({ name, value }) => value !== undefined && !/^\.(path|query|header)$/.test(name),
    );
    for (const { name, value, replaceValue } of fields) {
      const applied = coveredPairs.get(name) ?? new Set();
      const corrupt = listCorruptions(value).find((corruption) => !applied.has(corruption));
      if (!corrupt) continue;
      coveredPairs.set(name, applied.add(corrupt));
      return [replaceValue(corrupt(value)) as RequestInput];
    }
    return [];
  });
}
