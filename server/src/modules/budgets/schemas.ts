import { decimalSchema, monthSchema } from '@daytile/domain/fields';
import { MAX_CATEGORY_COUNT } from '@daytile/domain/limits';
import { z } from 'zod';
import { idSchema } from '../ledgers/fields';

export const budgetSchema = z
  .object({
    ledgerId: z.uuid(),
    month: z.string().describe('The first month to which the budget applies.'),
    amount: z.string().nullable(),
    categoryAmounts: z.array(z.object({ categoryId: z.uuid(), amount: z.string() })),
  })
  .meta({ id: 'Budget' });

export const budgetParamsSchema = z.object({ id: idSchema, month: monthSchema });

export const budgetInputSchema = z
  .object({
    amount: decimalSchema.nullable(),
    categoryAmounts: z
      .array(z.object({ categoryId: idSchema, amount: decimalSchema }))
      .max(MAX_CATEGORY_COUNT)
      .refine(
        (entries) => new Set(entries.map(({ categoryId }) => categoryId)).size === entries.length,
        'must not repeat a categoryId',
      ),
  })
  .meta({ id: 'BudgetInput' });

export type Budget = z.output<typeof budgetSchema>;
