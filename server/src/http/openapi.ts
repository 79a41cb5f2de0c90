import { STATUS_CODES } from 'node:http';
import {
  OpenApiGeneratorV31,
  OpenAPIRegistry,
  type ResponseConfig,
  type RouteConfig,
} from '@asteasolutions/zod-to-openapi';
import { z } from 'zod';
import { getSuccessStatus, type ErrorCodesByStatus, type Route } from './route';

type OpenApiDocument = ReturnType<OpenApiGeneratorV31['generateDocument']>;

export function listErrorCodesByStatus(route: Route): ErrorCodesByStatus {
  const hasBody = route.body ?? route.multipartBody;
  const hasInput = hasBody ?? route.params ?? route.query ?? route.headers;
  const codesByStatus: ErrorCodesByStatus = { 500: ['internal_error'], 503: ['unavailable'] };
  if (hasInput) codesByStatus[400] = ['invalid_request'];
  if (!route.isPublic) {
    codesByStatus[401] = ['unauthenticated'];
    codesByStatus[429] = ['rate_limited'];
  }
  if (hasBody) codesByStatus[413] = ['payload_too_large'];
  for (const [status, codes] of Object.entries(route.errors ?? {}))
    codesByStatus[+status] = [...new Set([...(codesByStatus[+status] ?? []), ...codes])];
  return codesByStatus;
}

function createProblemSchema(routes: readonly Route[]): z.ZodType {
  const codes = routes.flatMap((route) => Object.values(listErrorCodesByStatus(route)).flat());
  return z
    .object({
      type: z.string(),
      title: z.string(),
      status: z.int(),
      detail: z.string(),
      code: z.enum([...new Set([...codes, 'route_not_found'])].sort()),
      retryAfterSec: z.int().optional(),
    })
    .meta({ id: 'Problem' });
}

function describeResponses(route: Route): Record<string, ResponseConfig> {
  const status = getSuccessStatus(route);
  const jsonSchema = route.documentedResponse ?? route.response;
  const contentEntries = jsonSchema
    ? [['application/json', { schema: jsonSchema }] as const]
    : (route.rawResponseTypes ?? []).map(
        (type) => [type, { schema: z.string().meta({ format: 'binary' }) }] as const,
      );
  const responses: Record<string, ResponseConfig> = {
    [status]: {
      description: STATUS_CODES[status] ?? 'Success',
      content: contentEntries.length > 0 ? Object.fromEntries(contentEntries) : undefined,
    },
  };
  for (const [errorStatus, codes] of Object.entries(listErrorCodesByStatus(route))) {
    responses[errorStatus] = {
      description: codes.join(', '),
      content: { 'application/problem+json': { schema: { $ref: '#/components/schemas/Problem' } } },
    };
  }
  return responses;
}

function describeOperation(route: Route): RouteConfig {
  const { method, path, operationId, summary, params, query, headers } = route;
  const schema = route.multipartBody ?? route.documentedBody ?? route.body;
  const bodyType = route.multipartBody
    ? 'multipart/form-data'
    : (route.bodyType ?? 'application/json');
  const body = schema && { required: true, content: { [bodyType]: { schema } } };
  return {
    method,
    path,
    operationId,
    summary,
    security: route.isPublic ? [] : [{ bearerAuth: [] }],
    request: { params, query, headers, body },
    responses: describeResponses(route),
  };
}

export function createOpenApiDocument(routes: readonly Route[]): OpenApiDocument {
  const registry = new OpenAPIRegistry();
  registry.registerComponent('securitySchemes', 'bearerAuth', { type: 'http', scheme: 'bearer' });
  for (const route of routes) registry.registerPath(describeOperation(route));
  const generator = new OpenApiGeneratorV31([...registry.definitions, createProblemSchema(routes)]);
  return generator.generateDocument({
    openapi: '3.1.0',
    info: { title: 'Daytile API', version: '1.0.0' },
  });
}
