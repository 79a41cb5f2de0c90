import { CATEGORY_ICONS, DEFAULT_CATEGORY_KEYS } from '@daytile/domain/categories';
import { categoryNameSchema, colorSchema } from '@daytile/domain/fields';
import { MAX_CATEGORY_COUNT } from '@daytile/domain/limits';
import { z } from 'zod';
import { idSchema } from '../ledgers/fields';

export const categorySchema = z
  .object({
    id: z.uuid(),
    ledgerId: z.uuid(),
    name: z.string(),
    defaultKey: z.enum(DEFAULT_CATEGORY_KEYS).nullable(),
    color: z.string(),
    icon: z.enum(CATEGORY_ICONS),
    defaultFixed: z.boolean(),
    sortOrder: z.int(),
    isOther: z.boolean(),
  })
  .meta({ id: 'Category' });

export const categoryListSchema = z.object({ categories: z.array(categorySchema) });

const editableFieldsSchema = z.object({
  name: categoryNameSchema,
  color: colorSchema,
  icon: z.enum(CATEGORY_ICONS),
  defaultFixed: z.boolean(),
});

export const categoryInputSchema = editableFieldsSchema
  .extend({ id: idSchema, ledgerId: idSchema })
  .meta({ id: 'CategoryInput' });

export const categoryChangesSchema = editableFieldsSchema.partial().meta({ id: 'CategoryChanges' });

export const categoryOrderSchema = z.object({
  categoryIds: z
    .array(idSchema)
    .max(MAX_CATEGORY_COUNT)
    .describe('Unlisted categories follow in their previous order; unknown ids are ignored.'),
});

export type Category = z.output<typeof categorySchema>;
export type CategoryInput = z.output<typeof categoryInputSchema>;
export type CategoryChanges = z.output<typeof categoryChangesSchema>;
