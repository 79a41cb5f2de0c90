import { z } from 'zod';

export const idempotencyKeySchema = z.string().regex(/^[!-~]{1,128}$/);

export const idempotencyHeadersSchema = z.object({
  'idempotency-key': idempotencyKeySchema.optional(),
});
