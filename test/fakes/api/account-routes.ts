import { randomUUID } from 'node:crypto';

import { Router } from 'express';

import type { Profile, ServerSession } from '@/api/types';

import type { FakeDatabase } from './fake-database';
import { type ApiRequest, getUserId, sendProblem } from './http';

export const PROVIDER_STATE = 'provider-state';

/** The public routes, then the bearer check that covers every later route, then the profile. */
export function createAccountRoutes(database: FakeDatabase): Router {
  const router = Router();

  function createSession(profile: Profile): ServerSession {
    const session = { accessToken: randomUUID(), refreshToken: randomUUID(), profile };
    database.accessTokens.set(session.accessToken, profile.id);
    database.refreshTokens.set(session.refreshToken, profile.id);
    return session;
  }

  function updateProfile(userId: string, changes: Partial<Profile>): Profile | undefined {
    const profile = database.profiles.get(userId);
    if (profile) database.profiles.set(userId, { ...profile, ...changes });
    return database.profiles.get(userId);
  }

  router.post('/auth/email', ({ body }: ApiRequest<'/auth/email', 'post'>, response) => {
    response.json(createSession(database.getProfile(body.email)));
  });
  router.post('/auth/refresh', ({ body }: ApiRequest<'/auth/refresh', 'post'>, response) => {
    const profile = database.profiles.get(database.refreshTokens.get(body.refreshToken) ?? '');
    if (profile) response.json(createSession(profile));
    else sendProblem(response, { status: 401, code: 'invalid_refresh_token' });
  });
  router.post(['/auth/sign-out', '/auth/reset'], (_request, response) => {
    response.sendStatus(204);
  });
  router.post('/auth/:provider/start', (_request, response) => {
    response.json({ authorizationUrl: 'https://provider.test/authorize', state: PROVIDER_STATE });
  });
  router.post('/auth/:provider', ({ params }, response) => {
    response.json(createSession(database.getProfile(`${params.provider}@example.com`)));
  });

  router.use((request, response, next) => {
    response.locals.userId = database.accessTokens.get(
      request.get('authorization')?.replace('Bearer ', '') ?? '',
    );
    if (response.locals.userId) next();
    else sendProblem(response, { status: 401, code: 'unauthenticated' });
  });

  router.get('/profile', (_request, response) => {
    response.json(database.profiles.get(getUserId(response)));
  });
  router.patch('/profile', ({ body }: ApiRequest<'/profile', 'patch'>, response) => {
    response.json(updateProfile(getUserId(response), body));
  });
  router.post(
    '/profile/onboarding',
    ({ body }: ApiRequest<'/profile/onboarding', 'post'>, response) => {
      const userId = getUserId(response);
      const { details } = database.addLedger(userId, { currency: body.defaultCurrency });
      response.json(
        updateProfile(userId, { displayName: body.displayName, onboardedAt: details.createdAt }),
      );
    },
  );
  router.delete('/profile', (_request, response) => {
    database.profiles.delete(getUserId(response));
    response.sendStatus(204);
  });
  return router;
}
