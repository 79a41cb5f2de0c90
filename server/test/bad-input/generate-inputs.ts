import { MAX_EXPENSE_DATE, MIN_EXPENSE_DATE } from '@daytile/domain/limits';
import fc, { type Arbitrary } from 'fast-check';
import { resolveReference, type JsonSchema, type Operation, type RequestInput } from './operations';
import { SEED } from './settings';

const MAX_ARRAY_LENGTH = 4;

/** By field name: values such as existing ids, without which few requests would reach a write. */
export type KnownValues = Partial<Record<string, unknown[]>>;

interface GeneratorOptions {
  knownValues: KnownValues;
  /** The odds of a known value against a generated one, and of a present optional field. */
  knownValueWeight: number;
}

function createInstantArbitrary(min: string, max: string): Arbitrary<string> {
  return fc
    .date({ min: new Date(min), max: new Date(max), noInvalidDate: true })
    .map((instant) => instant.toISOString());
}

function createStringArbitrary(schema: JsonSchema): Arbitrary<unknown> {
  const { format, pattern, minLength, maxLength } = schema;
  if (format === 'uuid') return fc.uuid();
  if (format === 'email') return fc.emailAddress();
  if (format === 'binary') return fc.uint8Array().map((bytes) => Buffer.from(bytes));
  if (format === 'date-time') return createInstantArbitrary('0000-01-01', '9999-12-31');
  if (format === 'date')
    return createInstantArbitrary(MIN_EXPENSE_DATE, MAX_EXPENSE_DATE).map((text) =>
      text.slice(0, 10),
    );
  if (pattern !== undefined) return fc.stringMatching(new RegExp(pattern));
  return fc.string({ unit: 'binary', minLength, maxLength });
}

function createObjectArbitrary(
  { properties = {}, required = [], additionalProperties }: JsonSchema,
  options: GeneratorOptions,
): Arbitrary<unknown> {
  if (additionalProperties)
    return fc.dictionary(fc.uuid(), createArbitrary(additionalProperties, options));
  const entries = Object.entries(properties).map(([name, schema]) => {
    const arbitrary = createFieldArbitrary(name, schema, options);
    const optional = fc.option(arbitrary, { nil: undefined, freq: options.knownValueWeight });
    return [name, required.includes(name) ? arbitrary : optional] as const;
  });
  return fc.record(Object.fromEntries(entries), { noNullPrototype: true });
}

function createFieldArbitrary(
  name: string,
  schema: JsonSchema,
  options: GeneratorOptions,
): Arbitrary<unknown> {
  const generated = createArbitrary(schema, options);
  const values = options.knownValues[name];
  if (!values) return generated;
  return fc.oneof(
    { arbitrary: fc.constantFrom(...values), weight: options.knownValueWeight },
    generated,
  );
}

function createArbitrary(reference: JsonSchema, options: GeneratorOptions): Arbitrary<unknown> {
  const schema = resolveReference(reference);
  const { type, minimum: min, maximum: max, items = {} } = schema;
  if (schema.enum) return fc.constantFrom(...schema.enum);
  const alternatives = Array.isArray(type)
    ? type.map((member) => ({ ...schema, type: member }))
    : (schema.anyOf ?? schema.oneOf);
  if (alternatives)
    return fc.oneof(...alternatives.map((member) => createArbitrary(member, options)));

  switch (type) {
    case 'null':
      return fc.constant(null);
    case 'boolean':
      return fc.boolean();
    case 'integer':
      return fc.integer({ min, max });
    case 'number':
      return fc.double({ min, max, noNaN: true, noDefaultInfinity: true });
    case 'string':
      return createStringArbitrary(schema);
    case 'array':
      return fc.array(createArbitrary(items, options), { maxLength: MAX_ARRAY_LENGTH });
    case 'object':
      return createObjectArbitrary(schema, options);
    default:
      throw new Error(`no arbitrary for schema ${JSON.stringify(schema)}`);
  }
}

/** Samples without shrinking, because each request can change the server's state. */
export function generateInputs(
  { inputSchema, operationId }: Operation,
  options: GeneratorOptions,
  inputCount: number,
): RequestInput[] {
  // Distinct seeds keep two operations from generating the same ids.
  const seed = SEED + fc.hash(`${operationId}/${inputCount}`);
  const arbitrary = createArbitrary(inputSchema, options) as Arbitrary<RequestInput>;
  return fc.sample(arbitrary, { seed, numRuns: inputCount });
}
