import { defineRoute } from '../../http/route';
import { signInWithEmail, signUpWithEmail } from './email';
import { oidcRoutes } from './oidc/routes';
import { AUTH_ADDRESS_LIMIT } from './rate-limits';
import { resetRoutes } from './reset/routes';
import { emailSignInSchema, refreshTokenBodySchema, sessionSchema } from './schemas';
import { createSession, endSession, refreshSession } from './sessions';

export const authRoutes = [
  defineRoute({
    method: 'post',
    path: '/auth/email',
    operationId: 'authenticateWithEmail',
    summary: 'Sign up or sign in with an email address and a password',
    isPublic: true,
    body: emailSignInSchema,
    response: sessionSchema,
    errors: {
      401: ['invalid_credentials', 'unauthenticated'],
      409: ['email_taken'],
      429: ['rate_limited'],
    },
    async handle({ body, dependencies, request }) {
      await dependencies.rateLimiter.consumeAttempt(AUTH_ADDRESS_LIMIT, request.ip);
      const authenticate = body.intent === 'sign-up' ? signUpWithEmail : signInWithEmail;
      return createSession(dependencies, await authenticate(dependencies, body));
    },
  }),
  defineRoute({
    method: 'post',
    path: '/auth/refresh',
    operationId: 'refreshSession',
    summary: 'Exchange a refresh token for a new pair of tokens',
    isPublic: true,
    body: refreshTokenBodySchema,
    response: sessionSchema,
    errors: { 401: ['invalid_refresh_token'] },
    handle: ({ body, dependencies }) => refreshSession(dependencies, body.refreshToken),
  }),
  defineRoute({
    method: 'post',
    path: '/auth/sign-out',
    operationId: 'signOut',
    summary: 'End the session of a refresh token',
    isPublic: true,
    body: refreshTokenBodySchema,
    handle: ({ body, dependencies }) => endSession(dependencies, body.refreshToken),
  }),
  ...resetRoutes,
  // Last, because `/auth/{provider}` also matches the paths above.
  ...oidcRoutes,
];
