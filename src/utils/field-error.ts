import type { TextFieldSchema } from '@daytile/domain/fields';
import type { TFunction } from 'i18next';

/** The user's text for the first rule of `schema` that `text` breaks, or null when it is valid. */
export function findFieldError(schema: TextFieldSchema, text: string, t: TFunction): string | null {
  const issue = schema.safeParse(text).error?.issues[0];
  if (!issue) return null;
  if (text.trim() === '') return t('validation.required');
  if (issue.code === 'too_small') return t('validation.tooShort', { count: Number(issue.minimum) });
  if (issue.code === 'too_big') return t('validation.tooLong', { count: Number(issue.maximum) });
  if (issue.code === 'invalid_format' && issue.format === 'email') return t('validation.email');
  return t('validation.invalid');
}
