import {
  currencySchema,
  dateSchema,
  decimalSchema,
  noteSchema,
  placeLabelSchema,
  rateSchema,
} from '@daytile/domain/fields';
import { MAX_BATCH_ITEM_COUNT } from '@daytile/domain/limits';
import { MEDIA_TYPES } from '@daytile/domain/media-keys';
import { z } from 'zod';
import { idempotencyKeySchema } from '../idempotency/schemas';
import { deviceTimeSchema, idSchema, ledgerQuerySchema } from '../ledgers/fields';
import { mediaInputSchema, mediaSchema } from '../media/schemas';

export const expenseSchema = z
  .object({
    id: z.uuid(),
    ledgerId: z.uuid(),
    authorId: z.uuid(),
    payerId: z.uuid(),
    categoryId: z.uuid(),
    amount: z.string(),
    currency: currencySchema,
    fxRate: z.string().nullable().describe('Null while the rate is pending.'),
    amountInLedgerCurrency: z.string().nullable(),
    date: z.iso.date(),
    note: z.string().nullable(),
    isFixed: z.boolean(),
    media: z.union([mediaSchema, z.null()]),
    lat: z.number().nullable(),
    lng: z.number().nullable(),
    placeLabel: z.string().nullable(),
    recurringId: z.uuid().nullable(),
    createdAt: z.iso.datetime(),
    updatedAt: z.iso.datetime(),
  })
  .meta({ id: 'Expense' });

export const expenseListSchema = z.object({ expenses: z.array(expenseSchema) });

const packedMediaSchema = z
  .tuple([
    z.uuid(),
    z.enum(MEDIA_TYPES),
    z.int(),
    z.int(),
    z.number().nullable(),
    z.string().nullable(),
    z.boolean(),
  ])
  .describe('id, type, width, height, durationSec, fingerprint, isUploaded');

const fields = expenseSchema.shape;

const packedExpenseSchema = z
  .tuple([
    fields.id,
    fields.authorId,
    fields.payerId.nullable(),
    fields.categoryId,
    fields.amount,
    fields.currency,
    fields.fxRate,
    fields.amountInLedgerCurrency,
    fields.date,
    fields.note,
    fields.isFixed,
    z.union([packedMediaSchema, z.null()]),
    fields.lat,
    fields.lng,
    fields.placeLabel,
    fields.recurringId,
    fields.createdAt,
    fields.updatedAt,
  ])
  .meta({
    id: 'PackedExpense',
    description:
      'The fields of Expense in order, without ledgerId. payerId is null when the author paid.',
  });

export const packedExpenseListSchema = z.object({ expenses: z.array(packedExpenseSchema) });

export const expenseQuerySchema = ledgerQuerySchema.extend({
  from: dateSchema.optional(),
  to: dateSchema.optional(),
});

const editableFieldsSchema = z.object({
  ledgerId: idSchema,
  categoryId: idSchema,
  amount: decimalSchema,
  currency: currencySchema,
  date: dateSchema,
  isFixed: z.boolean(),
  payerId: idSchema.optional(),
  fxRate: rateSchema
    .nullish()
    .describe("Without it the server's rate applies, else the rate is pending."),
  ledgerCurrency: currencySchema
    .optional()
    .describe("The currency that fxRate converts to; fxRate is ignored unless it is the ledger's."),
  note: noteSchema.nullish(),
  media: z.union([mediaInputSchema, z.null()]).optional(),
  lat: z.number().min(-90).max(90).nullish(),
  lng: z.number().min(-180).max(180).nullish(),
  placeLabel: placeLabelSchema.nullish(),
});

export const expenseInputSchema = editableFieldsSchema
  .extend({ id: idSchema, createdAt: deviceTimeSchema.optional() })
  .meta({ id: 'ExpenseInput' });

export const expenseChangesSchema = editableFieldsSchema.partial().meta({ id: 'ExpenseChanges' });

const idempotencyKey = idempotencyKeySchema.optional();

export const expenseMutationSchema = z
  .discriminatedUnion('type', [
    z.object({ type: z.literal('create'), idempotencyKey, expense: expenseInputSchema }),
    z.object({
      type: z.literal('update'),
      idempotencyKey,
      id: idSchema,
      changes: expenseChangesSchema,
    }),
    z.object({ type: z.literal('delete'), idempotencyKey, id: idSchema }),
  ])
  .meta({ id: 'ExpenseMutation' });

export const batchInputSchema = z.object({
  mutations: z.array(expenseMutationSchema).max(MAX_BATCH_ITEM_COUNT),
});

/** Items are validated one by one, so that an invalid item does not refuse the others. */
export const batchEnvelopeSchema = z.object({
  mutations: z.array(z.unknown()).max(MAX_BATCH_ITEM_COUNT),
});

const outcomeSchema = z
  .object({
    status: z.int().describe('The status of the equivalent single request.'),
    code: z.string().nullable().describe('The problem code of a refusal.'),
    detail: z.string().nullable(),
  })
  .meta({ id: 'MutationOutcome' });

export const batchResultSchema = z.object({ outcomes: z.array(outcomeSchema) });

export type Expense = z.output<typeof expenseSchema>;
export type ExpenseQuery = z.output<typeof expenseQuerySchema>;
export type ExpenseInput = z.output<typeof expenseInputSchema>;
export type ExpenseChanges = z.output<typeof expenseChangesSchema>;
export type ExpenseMutation = z.output<typeof expenseMutationSchema>;
export type MutationOutcome = z.output<typeof outcomeSchema>;
