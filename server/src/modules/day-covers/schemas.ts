import { dateSchema } from '@daytile/domain/fields';
import { z } from 'zod';
import { idSchema } from '../ledgers/fields';

export const dayCoverSchema = z
  .object({ ledgerId: z.uuid(), date: z.iso.date(), expenseId: z.uuid() })
  .meta({ id: 'DayCover' });

export const dayCoverParamsSchema = z.object({ id: idSchema, date: dateSchema });

export const dayCoverInputSchema = z.object({ expenseId: idSchema });

export type DayCover = z.output<typeof dayCoverSchema>;
