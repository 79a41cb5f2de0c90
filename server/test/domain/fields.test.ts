import { dateSchema, emailSchema, noteSchema } from '@daytile/domain/fields';
import { expect, test } from 'vitest';

test('ignores case and surrounding spaces in an email address', () => {
  expect(emailSchema.parse(' Mina@Example.com ')).toBe('mina@example.com');
});

test.each(['1989-12-31', '2101-01-01', '2026-02-30', '2026-1-1'])('refuses the date %s', (date) => {
  expect(dateSchema.safeParse(date).success).toBe(false);
});

test.each([
  ['201 characters', 'a'.repeat(201)],
  ['NUL', 'a\0b'],
  ['an unpaired surrogate', 'a\ud83d'],
])('refuses a note with %s', (_description, note) => {
  expect(noteSchema.safeParse(note).success).toBe(false);
});

test('accepts an emoji in a note', () => {
  expect(noteSchema.parse('Cake 🎂')).toBe('Cake 🎂');
});
