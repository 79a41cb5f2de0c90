import type { components } from '@/api/schema';

export type ImportRecord = components['schemas']['Import'];
export type ImportPreview = components['schemas']['ImportPreview'];
export type ImportQuestion = NonNullable<ImportPreview['question']>;
export type ImportEncoding = NonNullable<ImportPreview['encoding']>;
export type ImportOptions = ImportPreview['options'];
export type ColumnSelection = components['schemas']['ImportColumnSelection'];
export type SkippedRow = components['schemas']['ImportSkippedRow'];
