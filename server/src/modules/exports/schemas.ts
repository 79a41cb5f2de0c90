import { dateSchema } from '@daytile/domain/fields';
import { MAX_EXPENSE_DATE, MIN_EXPENSE_DATE } from '@daytile/domain/limits';
import { z } from 'zod';
import { ledgerQuerySchema } from '../ledgers/fields';

export const exportQuerySchema = ledgerQuerySchema
  .extend({
    from: dateSchema.default(MIN_EXPENSE_DATE),
    to: dateSchema.default(MAX_EXPENSE_DATE),
    format: z.enum(['csv', 'zip']).default('csv'),
    language: z.enum(['en', 'ko']).default('en').describe('Of the default category names.'),
  })
  .refine(({ from, to }) => from <= to, { path: ['from'], message: 'must not be after to' });

export type ExportQuery = z.output<typeof exportQuerySchema>;
