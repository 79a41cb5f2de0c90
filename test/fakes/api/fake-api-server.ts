import { once } from 'node:events';
import type { AddressInfo } from 'node:net';

import express, { type RequestHandler } from 'express';

import { createAccountRoutes } from './account-routes';
import { FakeDatabase, type Refusal } from './fake-database';
import { sendProblem } from './http';
import { createLedgerRoutes } from './ledger-routes';
import { createRowRoutes } from './row-routes';

/** `lost-response` applies the request and then closes the connection; `proxy-page` is HTML. */
export type Failure = Refusal | 'lost-request' | 'lost-response' | 'proxy-page';

interface RecordedRequest {
  /** Method and path, such as `POST /expenses/batch`. */
  route: string;
  query: Record<string, unknown>;
  body: unknown;
}

/** An in-memory server with the real routes. It stores rows and enforces no rule but the bearer token. */
export interface FakeApiServer {
  url: string;
  database: FakeDatabase;
  requests: RecordedRequest[];
  listRequests(route: string): RecordedRequest[];
  /** Makes the next `count` requests for `route` fail. */
  injectFailure(route: string, failure: Failure, count?: number): void;
  stop(): Promise<void>;
}

export async function startFakeApiServer(): Promise<FakeApiServer> {
  const database = new FakeDatabase();
  const requests: RecordedRequest[] = [];
  const failures: { route: string; failure: Failure; count: number }[] = [];

  const interceptRequest: RequestHandler = (request, response, next) => {
    const route = `${request.method} ${request.path}`;
    requests.push({ route, query: { ...request.query }, body: request.body });
    const injection = failures.find(
      (candidate) => candidate.route === route && candidate.count > 0,
    );
    if (!injection) return next();
    injection.count -= 1;
    switch (injection.failure) {
      case 'lost-request':
        return request.socket.destroy();
      case 'lost-response':
        response.end = () => response.destroy();
        return next();
      case 'proxy-page':
        return response.status(403).send('<h1>Sign in to this network</h1>');
      default:
        return sendProblem(response, injection.failure);
    }
  };

  const server = express()
    .use(express.json({ limit: '10mb' }), interceptRequest)
    .use(createAccountRoutes(database), createLedgerRoutes(database), createRowRoutes(database))
    .listen(0, '127.0.0.1');
  await once(server, 'listening');

  return {
    url: `http://127.0.0.1:${(server.address() as AddressInfo).port}`,
    database,
    requests,
    listRequests: (route) => requests.filter((request) => request.route === route),
    injectFailure: (route, failure, count = 1) => void failures.push({ route, failure, count }),
    async stop() {
      server.close();
      server.closeAllConnections();
      await once(server, 'close');
    },
  };
}
