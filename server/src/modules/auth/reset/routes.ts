import { passwordSchema } from '@daytile/domain/fields';
import type { Request, Response } from 'express';
import { z } from 'zod';
import type { Dependencies } from '../../../dependencies';
import { defineRoute } from '../../../http/route';
import { enqueueJob } from '../../../jobs/job';
import { AUTH_ADDRESS_LIMIT, RESET_EMAIL_LIMIT } from '../rate-limits';
import { resetRequestSchema } from '../schemas';
import { LANGUAGES, type Language } from './messages';
import { renderResetForm, renderResetOutcome } from './page';
import { isResetTokenValid, resetPassword, sendResetMailJob } from './service';

/** Lenient, so that a link that a mail client has cut gets a page rather than problem JSON. */
const linkSchema = z.object({ token: z.string().default(''), language: z.string().optional() });

const formSchema = linkSchema.extend({ password: z.string(), confirmation: z.string() });

function chooseLanguage(request: Request, preferredLanguage: string | undefined): Language {
  const candidate = preferredLanguage ?? request.acceptsLanguages(...LANGUAGES);
  return LANGUAGES.find((language) => language === candidate) ?? 'en';
}

function sendPage(response: Response, html: string): void {
  response.set('Cache-Control', 'no-store').type('html').send(html);
}

async function submitForm(
  dependencies: Dependencies,
  { token, password, confirmation }: z.output<typeof formSchema>,
  language: Language,
): Promise<string> {
  if (!(await isResetTokenValid(dependencies, token)))
    return renderResetOutcome(language, 'expired');
  if (!passwordSchema.safeParse(password).success)
    return renderResetForm(language, token, 'lengthError');
  if (password !== confirmation) return renderResetForm(language, token, 'mismatchError');
  const isReset = await resetPassword(dependencies, token, password);
  return renderResetOutcome(language, isReset ? 'done' : 'expired');
}

export const resetRoutes = [
  defineRoute({
    method: 'post',
    path: '/auth/reset',
    operationId: 'requestPasswordReset',
    summary: 'Send a password reset link if the address has an account',
    isPublic: true,
    body: resetRequestSchema,
    errors: { 429: ['rate_limited'] },
    async handle({ body: { email, language }, dependencies: { db, rateLimiter }, request }) {
      await rateLimiter.consumeAttempt(AUTH_ADDRESS_LIMIT, request.ip);
      await rateLimiter.consumeAttempt(RESET_EMAIL_LIMIT, email);
      await enqueueJob(db, sendResetMailJob, {
        email,
        language: chooseLanguage(request, language),
      });
    },
  }),
  defineRoute({
    method: 'get',
    path: '/auth/reset/form',
    operationId: 'getPasswordResetForm',
    summary: 'Show the page of a password reset link',
    isPublic: true,
    query: linkSchema,
    rawResponseTypes: ['text/html'],
    async handle({ query, dependencies, request, response }) {
      const language = chooseLanguage(request, query.language);
      const html = (await isResetTokenValid(dependencies, query.token))
        ? renderResetForm(language, query.token)
        : renderResetOutcome(language, 'expired');
      sendPage(response, html);
    },
  }),
  defineRoute({
    method: 'post',
    path: '/auth/reset/form',
    operationId: 'submitPasswordResetForm',
    summary: 'Set a new password and end all sessions',
    isPublic: true,
    body: formSchema,
    bodyType: 'application/x-www-form-urlencoded',
    rawResponseTypes: ['text/html'],
    async handle({ body, dependencies, request, response }) {
      const language = chooseLanguage(request, body.language);
      sendPage(response, await submitForm(dependencies, body, language));
    },
  }),
];
