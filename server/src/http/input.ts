import type { Request, RequestHandler, Response } from 'express';
import type { z } from 'zod';
import { ApiError } from './api-error';

const MAX_REPORTED_ISSUE_COUNT = 5;

/** Throws 400 `invalid_request`; `location` (such as `body`) prefixes each path in the message. */
export function parseInput<Schema extends z.ZodType>(
  schema: Schema,
  input: unknown,
  location: string,
): z.output<Schema> {
  const result = schema.safeParse(input);
  if (result.success) return result.data;
  const descriptions = result.error.issues
    .slice(0, MAX_REPORTED_ISSUE_COUNT)
    .map(({ path, message }) => `${[location, ...path].join('.')}: ${message}`);
  throw new ApiError(400, 'invalid_request', descriptions.join('; '));
}

/** Runs a body parser, such as multer, from inside a handler. */
export function runMiddleware(
  middleware: RequestHandler,
  request: Request,
  response: Response,
): Promise<void> {
  return new Promise((resolve, reject) => {
    void middleware(request, response, (error?: unknown) => {
      if (error instanceof Error) reject(error);
      else resolve();
    });
  });
}
