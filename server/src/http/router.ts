import express, { Router, type RequestHandler, type Response } from 'express';
import type { Dependencies } from '../dependencies';
import { createAuthenticator, type Authenticator } from '../modules/auth/authenticator';
import { parseInput, runMiddleware } from './input';
import { createUserRequestLimiter, type UserRequestLimiter } from './rate-limiter';
import { getSuccessStatus, type Route } from './route';

const DEFAULT_MAX_BODY_BYTES = 64 * 1024;

function createAbortSignal(response: Response, shutdownSignal: AbortSignal): AbortSignal {
  if (shutdownSignal.aborted || response.closed) return AbortSignal.abort();
  const controller = new AbortController();
  const abort = (): void => controller.abort();
  shutdownSignal.addEventListener('abort', abort, { signal: controller.signal });
  response.once('close', abort);
  return controller.signal;
}

function createBodyParser({ bodyType, maxBodyBytes }: Route): RequestHandler {
  const options = { limit: maxBodyBytes ?? DEFAULT_MAX_BODY_BYTES };
  return bodyType === 'application/x-www-form-urlencoded'
    ? express.urlencoded(options)
    : express.json(options);
}

function createHandler(
  route: Route,
  dependencies: Dependencies,
  authenticate: Authenticator,
  countUserRequest: UserRequestLimiter,
): RequestHandler {
  const parseBody = createBodyParser(route);
  return async (request, response) => {
    const user = route.isPublic ? undefined : await authenticate(request.headers.authorization);
    if (user) await countUserRequest(user.id);
    if (route.body) await runMiddleware(parseBody, request, response);
    const result = await route.handle({
      params: route.params && parseInput(route.params, request.params, 'params'),
      query: route.query && parseInput(route.query, request.query, 'query'),
      headers: route.headers && parseInput(route.headers, request.headers, 'headers'),
      body: route.body && parseInput(route.body, request.body, 'body'),
      user,
      dependencies,
      request,
      response,
      createAbortSignal: () => createAbortSignal(response, dependencies.shutdownSignal),
    });
    if (route.rawResponseTypes) return;
    response.status(getSuccessStatus(route)).set('Cache-Control', 'no-store');
    if (route.response) response.json(result);
    else response.end();
  };
}

export function createRouter(routes: readonly Route[], dependencies: Dependencies): Router {
  const router = Router();
  const authenticate = createAuthenticator(dependencies);
  const countUserRequest = createUserRequestLimiter(dependencies.config.userRequestsPerMinute);
  for (const route of routes) {
    const expressPath = route.path.replace(/\{(\w+)\}/g, ':$1');
    const handler = createHandler(route, dependencies, authenticate, countUserRequest);
    router[route.method](expressPath, dependencies.handlerTracker.trackHandler(handler));
  }
  return router;
}
