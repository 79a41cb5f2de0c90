import { z } from 'zod';
import { defineRoute } from '../../../http/route';
import { AUTH_ADDRESS_LIMIT } from '../rate-limits';
import {
  providerCallbackSchema,
  providerParamsSchema,
  providerSignInSchema,
  providerStartSchema,
  sessionSchema,
} from '../schemas';
import { createSession } from '../sessions';
import { createAppRedirectUrl, finishProviderSignIn, startProviderSignIn } from './service';

export const oidcRoutes = [
  defineRoute({
    method: 'post',
    path: '/auth/{provider}/start',
    operationId: 'startProviderSignIn',
    summary: 'Begin a sign-in with Kakao, Google or Apple',
    isPublic: true,
    params: providerParamsSchema,
    body: providerStartSchema,
    response: z.object({ authorizationUrl: z.url(), state: z.string(), redirectUrl: z.url() }),
    errors: { 429: ['rate_limited'], 501: ['provider_not_configured'] },
    async handle({ params, body, dependencies, request }) {
      await dependencies.rateLimiter.consumeAttempt(AUTH_ADDRESS_LIMIT, request.ip);
      return startProviderSignIn(dependencies, params.provider, body.codeChallenge);
    },
  }),
  defineRoute({
    method: 'get',
    path: '/auth/{provider}/callback',
    operationId: 'redirectProviderQuery',
    summary: 'Redirect the answer of Kakao or Google to the app',
    isPublic: true,
    params: providerParamsSchema,
    query: providerCallbackSchema,
    status: 303,
    rawResponseTypes: [],
    handle: ({ query, response }) => response.redirect(303, createAppRedirectUrl(query)),
  }),
  defineRoute({
    method: 'post',
    path: '/auth/{provider}/callback',
    operationId: 'redirectProviderForm',
    summary: 'Redirect the answer of Apple to the app',
    isPublic: true,
    params: providerParamsSchema,
    body: providerCallbackSchema,
    bodyType: 'application/x-www-form-urlencoded',
    status: 303,
    rawResponseTypes: [],
    handle: ({ body, response }) => response.redirect(303, createAppRedirectUrl(body)),
  }),
  defineRoute({
    method: 'post',
    path: '/auth/{provider}',
    operationId: 'finishProviderSignIn',
    summary: 'Exchange the authorization code of a provider for a session',
    isPublic: true,
    params: providerParamsSchema,
    body: providerSignInSchema,
    response: sessionSchema,
    errors: {
      401: ['provider_refused', 'unauthenticated'],
      501: ['provider_not_configured'],
      502: ['provider_unreachable'],
    },
    async handle({ params, body, dependencies }) {
      const user = await finishProviderSignIn(dependencies, params.provider, body);
      return createSession(dependencies, user);
    },
  }),
];
