import { emailSchema, passwordSchema } from '@daytile/domain/fields';
import { z } from 'zod';
import { OIDC_PROVIDERS } from '../../db/schema/users';
import { profileSchema } from '../profile/schemas';
import { LANGUAGES } from './reset/messages';

const MAX_TOKEN_LENGTH = 2048;

export const tokenSchema = z
  .string()
  .max(MAX_TOKEN_LENGTH)
  .regex(/^[!-~]+$/);

export const sessionSchema = z
  .object({ accessToken: z.string(), refreshToken: z.string(), profile: profileSchema })
  .meta({ id: 'Session' });

export type Session = z.output<typeof sessionSchema>;

export const emailSignInSchema = z.object({
  intent: z.enum(['sign-up', 'sign-in']),
  email: emailSchema,
  password: passwordSchema,
});

export const refreshTokenBodySchema = z.object({ refreshToken: tokenSchema });

export const resetRequestSchema = z.object({
  email: emailSchema,
  language: z.enum(LANGUAGES).optional(),
});

export const providerParamsSchema = z.object({ provider: z.enum(OIDC_PROVIDERS) });

export const providerStartSchema = z.object({
  codeChallenge: z
    .string()
    .regex(/^[\w-]{43}$/)
    .meta({ description: 'SHA-256 of `codeVerifier`, in base64url without padding' }),
});

export const providerCallbackSchema = z.object({
  state: tokenSchema.optional(),
  code: tokenSchema.optional(),
  error: tokenSchema.optional(),
});

export const providerSignInSchema = z.object({
  code: tokenSchema,
  state: tokenSchema,
  codeVerifier: z.string().regex(/^[\w.~-]{43,128}$/),
});
