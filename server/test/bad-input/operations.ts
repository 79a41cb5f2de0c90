import openApiDocument from '../../openapi.json' with { type: 'json' };

/** The keywords that `openapi.json` uses. */
export interface JsonSchema {
  $ref?: string;
  type?: string | string[];
  enum?: unknown[];
  anyOf?: JsonSchema[];
  oneOf?: JsonSchema[];
  properties?: Record<string, JsonSchema>;
  required?: string[];
  additionalProperties?: JsonSchema;
  items?: JsonSchema;
  format?: string;
  pattern?: string;
  minLength?: number;
  maxLength?: number;
  minimum?: number;
  maximum?: number;
}

interface OpenApiOperation {
  operationId: string;
  parameters?: { name: string; in: string; required: boolean; schema: JsonSchema }[];
  requestBody?: { content: Record<string, { schema: JsonSchema }> };
  /** The description of an error lists its codes. */
  responses: Partial<Record<string, { description: string }>>;
}

export interface Operation extends OpenApiOperation {
  method: string;
  path: string;
  bodyType: string | undefined;
  /** Describes a `RequestInput`. */
  inputSchema: JsonSchema;
}

export interface RequestInput {
  path: Record<string, unknown>;
  query: Record<string, unknown>;
  header: Record<string, unknown>;
  body?: unknown;
}

const { paths, components } = openApiDocument as unknown as {
  paths: Record<string, Record<string, OpenApiOperation>>;
  components: { schemas: Record<string, JsonSchema> };
};

export function resolveReference(schema: JsonSchema): JsonSchema {
  return components.schemas[schema.$ref?.split('/').at(-1) ?? ''] ?? schema;
}

function createParametersSchema(
  { parameters = [] }: OpenApiOperation,
  location: string,
): JsonSchema {
  const matches = parameters.filter((parameter) => parameter.in === location);
  return {
    type: 'object',
    properties: Object.fromEntries(matches.map(({ name, schema }) => [name, schema])),
    required: matches.filter(({ required }) => required).map(({ name }) => name),
  };
}

function createOperation(path: string, method: string, operation: OpenApiOperation): Operation {
  const [bodyType, content] = Object.entries(operation.requestBody?.content ?? {})[0] ?? [];
  const properties = {
    path: createParametersSchema(operation, 'path'),
    query: createParametersSchema(operation, 'query'),
    header: createParametersSchema(operation, 'header'),
    ...(content && { body: content.schema }),
  };
  const inputSchema = { type: 'object', properties, required: Object.keys(properties) };
  return { ...operation, method: method.toUpperCase(), path, bodyType, inputSchema };
}

export const OPERATIONS = Object.entries(paths).flatMap(([path, operationsByMethod]) =>
  Object.entries(operationsByMethod).map(([method, operation]) =>
    createOperation(path, method, operation),
  ),
);
