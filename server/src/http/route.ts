import type { Request, Response } from 'express';
import type { z } from 'zod';
import type { User } from '../db/schema/users';
import type { Dependencies } from '../dependencies';

type Awaitable<Value> = Value | Promise<Value>;
type Parsed<Schema> = Schema extends z.ZodType ? z.output<Schema> : undefined;
type OptionalObjectSchema = z.ZodObject | undefined;
type OptionalSchema = z.ZodType | undefined;

export type ErrorCodesByStatus = Record<number, readonly string[]>;

interface RouteContext<Params, Query, Headers, Body, IsPublic> {
  params: Parsed<Params>;
  query: Parsed<Query>;
  headers: Parsed<Headers>;
  body: Parsed<Body>;
  user: IsPublic extends true ? undefined : User;
  dependencies: Dependencies;
  request: Request;
  response: Response;
  /** The signal aborts when the client disconnects or the server starts to shut down. */
  createAbortSignal: () => AbortSignal;
}

export interface Route<
  Params extends OptionalObjectSchema = OptionalObjectSchema,
  Query extends OptionalObjectSchema = OptionalObjectSchema,
  Headers extends OptionalObjectSchema = OptionalObjectSchema,
  Body extends OptionalSchema = OptionalSchema,
  Result extends OptionalSchema = OptionalSchema,
  IsPublic extends boolean = boolean,
> {
  method: 'get' | 'post' | 'put' | 'patch' | 'delete';
  /** In OpenAPI syntax: `/ledgers/{id}`. */
  path: string;
  operationId: string;
  summary: string;
  /** A route requires a bearer token unless this is true. */
  isPublic?: IsPublic;
  params?: Params;
  query?: Query;
  /** Keys are lower-case header names. */
  headers?: Headers;
  body?: Body;
  /** Replaces `body` in the OpenAPI document when the handler validates parts of it itself. */
  documentedBody?: z.ZodType;
  /** Defaults to JSON. */
  bodyType?: 'application/json' | 'application/x-www-form-urlencoded';
  /** Defaults to 64 KiB. */
  maxBodyBytes?: number;
  /** The handler reads this body itself, with `runMiddleware` and `parseInput`. */
  multipartBody?: z.ZodObject;
  /** Defaults to 200, or to 204 for a route without a response body. */
  status?: number;
  response?: Result;
  /** The schema of a JSON response that the handler writes itself. */
  documentedResponse?: z.ZodType;
  /** Media types of a response that the handler writes itself; empty for a redirect. */
  rawResponseTypes?: readonly string[];
  /** Validation, authentication, request-rate and server errors are added where they can occur. */
  errors?: ErrorCodesByStatus;
  handle(
    context: RouteContext<Params, Query, Headers, Body, IsPublic>,
  ): NoInfer<Result extends z.ZodType ? Awaitable<z.output<Result>> : Awaitable<void>>;
}

/** One definition validates the request, types the handler and produces the OpenAPI operation. */
export function defineRoute<
  Params extends OptionalObjectSchema = undefined,
  Query extends OptionalObjectSchema = undefined,
  Headers extends OptionalObjectSchema = undefined,
  Body extends OptionalSchema = undefined,
  Result extends OptionalSchema = undefined,
  IsPublic extends boolean = false,
>(route: Route<Params, Query, Headers, Body, Result, IsPublic>): Route {
  return route;
}

export function getSuccessStatus({ status, response, rawResponseTypes }: Route): number {
  return status ?? (response || rawResponseTypes ? 200 : 204);
}
