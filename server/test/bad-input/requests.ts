import { isDeepStrictEqual } from 'node:util';
import { ROUTES } from '../../src/routes';
import type { Operation, RequestInput } from './operations';

export interface HttpRequest {
  /** The path and the query string. */
  target: string;
  headers: Record<string, string>;
  body?: string | Buffer<ArrayBuffer> | FormData | URLSearchParams;
}

export interface Outcome {
  status: number;
  /** Describes how the response departs from the operation's declaration. */
  violation?: string;
}

const MAX_REPORTED_LENGTH = 600;

function formatText(value: unknown): string {
  return typeof value === 'string' ? value : JSON.stringify(value);
}

/** The buffer replaces an unpaired surrogate, on which `encodeURIComponent` throws. */
function encodeText(value: unknown): string {
  return encodeURIComponent(Buffer.from(formatText(value)).toString());
}

/** An array repeats its field. */
function listEntries(fields: unknown): [string, unknown][] {
  return Object.entries(fields ?? {})
    .flatMap(([name, value]) => [value].flat().map((item): [string, unknown] => [name, item]))
    .filter(([, value]) => value !== undefined);
}

function createSearchParams(fields: unknown): URLSearchParams {
  return new URLSearchParams(
    listEntries(fields).map(([name, value]): [string, string] => [name, formatText(value)]),
  );
}

function createFormData(fields: unknown): FormData {
  const form = new FormData();
  for (const [name, value] of listEntries(fields))
    form.append(name, Buffer.isBuffer(value) ? new Blob([Buffer.from(value)]) : formatText(value));
  return form;
}

export function encodeRequest({ path, bodyType }: Operation, input: RequestInput): HttpRequest {
  const pathname = path.replace(/\{(\w+)\}/g, (_match, name: string) =>
    encodeText(input.path[name]),
  );
  const target = `${pathname}?${createSearchParams(input.query).toString()}`;
  const headers = Object.fromEntries(
    listEntries(input.header).map(([name, value]) => [name, encodeText(value)]),
  );
  if (bodyType === undefined) return { target, headers };
  if (bodyType === 'multipart/form-data')
    return { target, headers, body: createFormData(input.body) };
  if (bodyType === 'application/x-www-form-urlencoded')
    return { target, headers, body: createSearchParams(input.body) };
  return {
    target,
    headers: { ...headers, 'content-type': bodyType },
    body: JSON.stringify(input.body),
  };
}

function isDeclared({ operationId, responses }: Operation, status: number, text: string): boolean {
  const declaration = responses[status];
  if (!declaration || status === 500) return false;
  if (status >= 400) return declaration.description.split(', ').includes(JSON.parse(text).code);
  const schema = ROUTES.find((route) => route.operationId === operationId)?.response;
  if (!schema) return true;
  // Parsing strips unknown fields, so equality also shows that the response has none.
  const body: unknown = JSON.parse(text);
  return isDeepStrictEqual(schema.safeParse(body).data, body);
}

export async function sendRequest(
  url: string,
  accessToken: string,
  operation: Operation,
  { target, headers, body }: HttpRequest,
): Promise<Outcome> {
  const response = await fetch(url + target, {
    method: operation.method,
    headers: { authorization: `Bearer ${accessToken}`, ...headers },
    body,
    redirect: 'manual',
  });
  const { status } = response;
  const text = await response.text();
  if (isDeclared(operation, status, text)) return { status };
  const requestText = JSON.stringify([
    target,
    headers,
    body instanceof FormData ? [...body] : body,
  ]);
  const parts = [requestText, text].map((part) => part.slice(0, MAX_REPORTED_LENGTH));
  return { status, violation: `${status} for ${parts.join(': ')}` };
}
