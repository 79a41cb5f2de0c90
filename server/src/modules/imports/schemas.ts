import { currencySchema } from '@daytile/domain/fields';
import { z } from 'zod';
import { categorySchema } from '../categories/schemas';
import { idSchema, ledgerQuerySchema } from '../ledgers/fields';
import { DECIMAL_SEPARATORS } from './parsing/amounts';
import { DATE_ORDERS } from './parsing/dates';
import { SELECTABLE_ENCODINGS } from './parsing/encoding';
import { EXPENSE_SIGNS, FORMAT_NAMES } from './parsing/formats';
import { SKIP_REASONS } from './parsing/skip-reasons';

const columnIndexSchema = z.int().min(0).nullable();

const columnSelectionSchema = z
  .object({
    date: columnIndexSchema,
    amount: columnIndexSchema,
    currency: columnIndexSchema,
    category: columnIndexSchema,
    note: columnIndexSchema,
  })
  .meta({ id: 'ImportColumnSelection' });

const encodingSchema = z.enum(SELECTABLE_ENCODINGS);

const optionsSchema = z
  .object({
    encoding: encodingSchema,
    sheetIndex: z.int().min(0),
    columns: columnSelectionSchema,
    dateOrder: z.enum(DATE_ORDERS),
    decimalSeparator: z.enum(DECIMAL_SEPARATORS),
    expenseSign: z.enum(EXPENSE_SIGNS),
  })
  .partial();

/** Text that is not JSON stays a string, which `optionsSchema` then refuses. */
function parseJson(text: string): unknown {
  try {
    return JSON.parse(text);
  } catch {
    return text;
  }
}

const fileFieldsSchema = ledgerQuerySchema.extend({
  options: z
    .string()
    .transform(parseJson)
    .pipe(optionsSchema)
    .optional()
    .describe(
      'JSON in the shape of ImportPreview.options. What it leaves out is read from the file.',
    ),
});

export const previewFieldsSchema = fileFieldsSchema.extend({
  maxExpenseCount: z.coerce.number().int().min(0).optional().describe('Shortens `expenses`.'),
});

export const importFieldsSchema = fileFieldsSchema.extend({
  id: idSchema.optional().describe('A retry with the same id returns the first result.'),
  fileName: z.string().optional().describe("Defaults to the file part's name."),
});

const ambiguousCellSchema = z.object({ rowNumber: z.int(), text: z.string() });

const questionSchema = z.discriminatedUnion('kind', [
  z.object({ kind: z.literal('columns') }),
  ambiguousCellSchema.extend({
    kind: z.literal('dateOrder'),
    choices: z.array(z.object({ value: z.enum(DATE_ORDERS), reading: z.string() })),
  }),
  ambiguousCellSchema.extend({
    kind: z.literal('decimalSeparator'),
    choices: z.array(z.object({ value: z.enum(DECIMAL_SEPARATORS), reading: z.string() })),
  }),
]);

const previewExpenseSchema = z.object({
  rowNumber: z.int(),
  date: z.iso.date(),
  amount: z.string(),
  currency: currencySchema,
  fxRate: z.string().nullable(),
  amountInLedgerCurrency: z.string().nullable(),
  categoryId: z.uuid().nullable().describe('Null for a category that the import creates.'),
  categoryName: z.string(),
  note: z.string().nullable(),
});

const skippedRowSchema = z
  .object({ rowNumber: z.int(), reason: z.enum(SKIP_REASONS), text: z.string() })
  .meta({ id: 'ImportSkippedRow' });

export const NOTICE_CODES = [
  'current_rate',
  'rate_pending',
  'text_truncated',
  'category_limit',
] as const;

export const previewSchema = z
  .object({
    format: z.enum(FORMAT_NAMES),
    encoding: z
      .object({
        value: encodingSchema,
        choices: z.array(z.object({ value: encodingSchema, reading: z.string() })),
      })
      .nullable()
      .describe('The encoding that was read, and one cell in each. Null when only one fits.'),
    sheetNames: z.array(z.string()),
    columns: z.array(z.object({ name: z.string(), sample: z.string() })),
    options: optionsSchema.describe('The options in effect.'),
    question: z
      .union([questionSchema, z.null()])
      .describe('Names the option that must be set before any row is read.'),
    expenses: z.array(previewExpenseSchema),
    expenseCount: z.int(),
    total: z.string().describe("In the ledger's currency, without rows whose rate is pending."),
    dateRange: z.object({ from: z.iso.date(), to: z.iso.date() }).nullable(),
    newCategories: z.array(categorySchema.pick({ name: true, color: true, icon: true })),
    notices: z.array(z.object({ code: z.enum(NOTICE_CODES), rowCount: z.int() })),
    skippedRowCount: z.int(),
    skippedRows: z.array(skippedRowSchema),
  })
  .meta({ id: 'ImportPreview' });

export const importSchema = z
  .object({
    id: z.uuid(),
    ledgerId: z.uuid(),
    authorId: z.uuid(),
    fileName: z.string(),
    expenseCount: z.int(),
    createdAt: z.iso.datetime(),
  })
  .meta({ id: 'Import' });

export const importListSchema = z.object({ imports: z.array(importSchema) });

export type PreviewFields = z.output<typeof previewFieldsSchema>;
export type ImportFields = z.output<typeof importFieldsSchema>;
export type ImportPreview = z.output<typeof previewSchema>;
export type Import = z.output<typeof importSchema>;
export type NoticeCode = (typeof NOTICE_CODES)[number];
