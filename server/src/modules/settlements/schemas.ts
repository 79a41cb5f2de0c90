import { decimalSchema, monthSchema } from '@daytile/domain/fields';
import { z } from 'zod';
import { deviceTimeSchema, idSchema } from '../ledgers/fields';

export const settlementSchema = z
  .object({
    id: z.uuid(),
    ledgerId: z.uuid(),
    month: z.string(),
    fromUserId: z.uuid(),
    toUserId: z.uuid(),
    amount: z.string(),
    authorId: z.uuid(),
    createdAt: z.iso.datetime(),
  })
  .meta({ id: 'Settlement' });

export const settlementParamsSchema = z.object({ id: idSchema, settlementId: idSchema });

export const settlementInputSchema = z
  .object({
    id: idSchema,
    month: monthSchema,
    fromUserId: idSchema,
    toUserId: idSchema,
    amount: decimalSchema,
    createdAt: deviceTimeSchema.optional(),
  })
  .refine(({ fromUserId, toUserId }) => fromUserId !== toUserId, {
    path: ['toUserId'],
    message: 'must differ from fromUserId',
  })
  .meta({ id: 'SettlementInput' });

export type Settlement = z.output<typeof settlementSchema>;
export type SettlementInput = z.output<typeof settlementInputSchema>;
