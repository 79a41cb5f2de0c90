import { z } from 'zod';
import { TOMBSTONE_ENTITIES } from '../../db/schema/ledgers';
import { budgetSchema } from '../budgets/schemas';
import { categorySchema } from '../categories/schemas';
import { dayCoverSchema } from '../day-covers/schemas';
import { expenseSchema } from '../expenses/schemas';
import { idSchema } from '../ledgers/fields';
import { ledgerListSchema } from '../ledgers/schemas';
import { ruleSchema } from '../recurring/schemas';
import { settlementSchema } from '../settlements/schemas';

const DEFAULT_PAGE_ROW_COUNT = 5000;
const MAX_PAGE_ROW_COUNT = 10_000;
const MAX_VERSION_COUNT = 1000;

const cursorSchema = z.string().max(200);

export const changesQuerySchema = z.object({
  cursor: cursorSchema.optional(),
  limit: z.coerce.number().int().min(1).max(MAX_PAGE_ROW_COUNT).default(DEFAULT_PAGE_ROW_COUNT),
  skipHistory: z
    .enum(['true', 'false'])
    .optional()
    .describe(
      'Without a usable cursor, start after the existing expenses and list their months in skippedMonths. Read those months with listPackedExpenses before the next page.',
    ),
});

const tombstoneSchema = z
  .object({ entity: z.enum(TOMBSTONE_ENTITIES), id: z.uuid() })
  .meta({ id: 'Tombstone' });

const monthCountSchema = z
  .object({ month: z.string(), expenseCount: z.int() })
  .meta({ id: 'MonthCount' });

export const changesPageSchema = z
  .object({
    cursor: z.string(),
    version: z.int().describe("The ledger's version in the snapshot of this page."),
    hasMore: z.boolean(),
    isReset: z
      .boolean()
      .describe('The cursor was not usable: discard cached rows; this page is the first.'),
    expenses: z.array(expenseSchema),
    categories: z.array(categorySchema),
    recurring: z.array(ruleSchema),
    dayCovers: z.array(dayCoverSchema),
    budgets: z.array(budgetSchema),
    settlements: z.array(settlementSchema),
    tombstones: z.array(tombstoneSchema),
    skippedMonths: z.array(monthCountSchema).optional().describe('Newest first.'),
  })
  .meta({ id: 'ChangesPage' });

export const waitInputSchema = z.object({
  versions: z
    .record(idSchema, z.int())
    .refine(
      (versions) => Object.keys(versions).length <= MAX_VERSION_COUNT,
      `must have at most ${MAX_VERSION_COUNT} entries`,
    ),
  cursors: z.record(idSchema, cursorSchema).optional(),
});

export const ledgerUpdateSchema = ledgerListSchema
  .extend({
    pages: z
      .record(z.uuid(), changesPageSchema)
      .describe('By ledger id: the page after the given cursor, where the version differs.'),
  })
  .meta({ id: 'LedgerUpdate' });

export type WaitInput = z.output<typeof waitInputSchema>;
export type LedgerUpdate = z.output<typeof ledgerUpdateSchema>;
export type MonthCount = z.output<typeof monthCountSchema>;
export type ChangesQuery = z.output<typeof changesQuerySchema>;
export type ChangesPage = z.output<typeof changesPageSchema>;
