import { z } from 'zod';
import { CURRENCY_CODES } from './currencies';
import { INVITE_CODE_LENGTH } from './invites';
import {
  MAX_CATEGORY_NAME_LENGTH,
  MAX_DISPLAY_NAME_LENGTH,
  MAX_EXPENSE_DATE,
  MAX_LEDGER_NAME_LENGTH,
  MAX_NOTE_LENGTH,
  MAX_PASSWORD_LENGTH,
  MAX_PLACE_LABEL_LENGTH,
  MAX_RULE_NAME_LENGTH,
  MIN_EXPENSE_DATE,
  MIN_PASSWORD_LENGTH,
} from './limits';
import { REFERRAL_CODE_LENGTH } from './stamps';

/** The rule of one input, used by the app's forms and by the server's routes. */
export type TextFieldSchema = z.ZodType<string, string>;

/** PostgreSQL cannot store NUL or an unpaired surrogate. */
const UNSTORABLE_CHARACTER = /[\0\ud800-\udfff]/u;

export function createTextSchema(minLength: number, maxLength: number): z.ZodString {
  return z
    .string()
    .trim()
    .min(minLength)
    .max(maxLength)
    .refine(
      (text) => !UNSTORABLE_CHARACTER.test(text),
      'must not contain NUL or an unpaired surrogate',
    );
}

export const noteSchema = createTextSchema(0, MAX_NOTE_LENGTH);
export const placeLabelSchema = createTextSchema(0, MAX_PLACE_LABEL_LENGTH);
export const displayNameSchema = createTextSchema(1, MAX_DISPLAY_NAME_LENGTH);
export const ledgerNameSchema = createTextSchema(1, MAX_LEDGER_NAME_LENGTH);
export const categoryNameSchema = createTextSchema(1, MAX_CATEGORY_NAME_LENGTH);
export const ruleNameSchema = createTextSchema(1, MAX_RULE_NAME_LENGTH);

export const emailSchema = z.string().trim().toLowerCase().max(254).check(z.email());
export const passwordSchema = z.string().min(MIN_PASSWORD_LENGTH).max(MAX_PASSWORD_LENGTH);
export const inviteCodeSchema = z.string().length(INVITE_CODE_LENGTH).regex(/^\d+$/);
export const referralCodeSchema = z
  .string()
  .trim()
  .toUpperCase()
  .length(REFERRAL_CODE_LENGTH)
  .regex(/^[A-Z0-9]+$/);

export const currencySchema = z.enum(CURRENCY_CODES);
export const colorSchema = z.string().regex(/^#[0-9A-Fa-f]{6}$/);

/** Syntax only: range and precision depend on the currency, see `findAmountError`. */
export const decimalSchema = z.string().regex(/^-?\d{1,30}(\.\d{1,30})?$/);

export const rateSchema = z
  .string()
  .regex(/^\d{1,15}(\.\d{1,40})?$/)
  .refine((rate) => /[1-9]/.test(rate), 'must be greater than 0');

export const dateSchema = z.iso
  .date()
  .refine(
    (date) => date >= MIN_EXPENSE_DATE && date <= MAX_EXPENSE_DATE,
    `must be from ${MIN_EXPENSE_DATE} to ${MAX_EXPENSE_DATE}`,
  );

export const monthSchema = z
  .string()
  .regex(/^\d{4}-\d{2}$/)
  .refine(
    (month) => dateSchema.safeParse(`${month}-01`).success,
    `must be a month from ${MIN_EXPENSE_DATE} to ${MAX_EXPENSE_DATE}`,
  );
