import express from 'express';
import supertest, { type Response } from 'supertest';
import { afterAll, afterEach } from 'vitest';
import { createLocalOidcProvider, type LocalOidcProvider } from '../../dev/oidc-provider';
import type { OidcProviderName } from '../../src/db/schema/users';
import { startHttpServer } from '../../src/http/server';
import { createLogger } from '../../src/logger';
import { createRandomToken, hashToken } from '../../src/modules/auth/secrets';
import { createTestClock } from './test-clock';
import { setUpTestServer, type TestServer } from './test-server';

export interface OidcTestServer extends TestServer {
  provider: LocalOidcProvider;
  /** Requests to these paths of the provider answer 503. */
  failingPaths: Set<string>;
}

interface Authorization {
  code: string;
  state: string;
  codeVerifier: string;
}

/** A test server whose three providers are one OIDC server on loopback. */
export async function setUpOidcTestServer(): Promise<OidcTestServer> {
  const app = express();
  const httpServer = await startHttpServer(app, { port: 0, host: '127.0.0.1' });
  const provider = await createLocalOidcProvider(
    createTestClock(),
    `http://127.0.0.1:${httpServer.port}`,
  );
  const failingPaths = new Set<string>();
  app.use((request, response, next) => {
    if (failingPaths.has(request.path)) response.sendStatus(503);
    else next();
  }, provider.router);
  afterEach(() => failingPaths.clear());
  afterAll(() => httpServer.drain());

  const server = await setUpTestServer({
    environment: provider.environment,
    logger: createLogger('silent'),
    overrides: { oidcEndpoints: provider.endpoints },
  });
  return { ...server, provider, failingPaths };
}

/** Does what the app and the browser do, up to the provider's redirect. */
export async function authorizeLogin(
  server: TestServer,
  name: OidcProviderName,
  login: string,
): Promise<Authorization> {
  const codeVerifier = createRandomToken();
  const { body } = await server.anonymous
    .post(`/auth/${name}/start`, { codeChallenge: hashToken(codeVerifier) })
    .expect(200);
  const { origin, search } = new URL(body.authorizationUrl);
  const redirect = await supertest(origin).get(`/authorize${search}&login=${login}`).expect(302);
  const { searchParams } = new URL(redirect.get('Location') ?? '');
  return { code: searchParams.get('code') ?? '', state: body.state, codeVerifier };
}

export async function signInWithProvider(
  server: TestServer,
  name: OidcProviderName,
  login: string,
): Promise<Response> {
  return server.anonymous.post(`/auth/${name}`, await authorizeLogin(server, name, login));
}
