import { currencySchema, dateSchema, decimalSchema, ruleNameSchema } from '@daytile/domain/fields';
import { RECURRENCE_INTERVALS } from '@daytile/domain/recurrence';
import { z } from 'zod';
import { deviceTimeSchema, idSchema } from '../ledgers/fields';

export const ruleSchema = z
  .object({
    id: z.uuid(),
    ledgerId: z.uuid(),
    authorId: z.uuid(),
    payerId: z.uuid(),
    categoryId: z.uuid(),
    name: z.string(),
    amount: z.string(),
    currency: currencySchema,
    interval: z.enum(RECURRENCE_INTERVALS),
    startDate: z.iso.date(),
    endDate: z.iso.date().nullable(),
    isFixed: z.boolean(),
    paused: z.boolean(),
    lastGeneratedDate: z.iso.date().nullable(),
  })
  .meta({ id: 'Recurring' });

export const ruleListSchema = z.object({ recurring: z.array(ruleSchema) });

const editableFieldsSchema = z.object({
  categoryId: idSchema,
  name: ruleNameSchema,
  amount: decimalSchema,
  currency: currencySchema,
  interval: z.enum(RECURRENCE_INTERVALS),
  startDate: dateSchema,
  isFixed: z.boolean(),
  endDate: dateSchema.nullish(),
  payerId: idSchema.optional(),
  paused: z.boolean().optional(),
});

export const effectiveDateSchema = z.object({
  effectiveDate: dateSchema
    .optional()
    .describe(
      "The device's date at the change; by default the author's today. Occurrences due by then are generated first.",
    ),
});

export const ruleInputSchema = editableFieldsSchema
  .extend({ id: idSchema, ledgerId: idSchema, createdAt: deviceTimeSchema.optional() })
  .meta({ id: 'RecurringInput' });

export const ruleChangesSchema = editableFieldsSchema
  .partial()
  .extend(effectiveDateSchema.shape)
  .meta({ id: 'RecurringChanges' });

export const generateInputSchema = z.object({ throughDate: dateSchema });

export type Rule = z.output<typeof ruleSchema>;
export type RuleInput = z.output<typeof ruleInputSchema>;
export type RuleChanges = z.output<typeof ruleChangesSchema>;
