import type { Request, Response } from 'express';

import type { paths } from '@/api/schema';
import type { Problem } from '@/api/types';

import type { Refusal } from './fake-database';

type RequestBody<Operation> = Operation extends {
  requestBody: { content: { 'application/json': infer Body } };
}
  ? Body
  : never;

/** A request whose body has the type that the OpenAPI file declares for the operation. */
export type ApiRequest<Path extends keyof paths, Method extends keyof paths[Path]> = Request<
  Record<'id' | 'date' | 'month' | 'settlementId', string>,
  unknown,
  RequestBody<paths[Path][Method]>
>;

export function sendProblem(response: Response, { status, code }: Refusal): void {
  const problem: Problem = { type: 'about:blank', title: code, status, detail: code, code };
  response.status(status).json(problem);
}

export function getUserId(response: Response): string {
  return String(response.locals.userId);
}
