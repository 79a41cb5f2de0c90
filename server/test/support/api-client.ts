import supertest, { type Test } from 'supertest';

/** Each method returns a supertest request, so `.set`, `.query` and `.attach` can be chained. */
export type ApiClient = Record<
  'get' | 'post' | 'put' | 'patch' | 'delete',
  (path: string, body?: object) => Test
>;

export function createApiClient(url: string, accessToken?: string): ApiClient {
  function createMethod(method: keyof ApiClient): ApiClient[keyof ApiClient] {
    return (path, body) => {
      const request = supertest(url)[method](path);
      if (accessToken !== undefined) request.auth(accessToken, { type: 'bearer' });
      return body === undefined ? request : request.send(body);
    };
  }
  return {
    get: createMethod('get'),
    post: createMethod('post'),
    put: createMethod('put'),
    patch: createMethod('patch'),
    delete: createMethod('delete'),
  };
}
