export const SKIP_REASONS = [
  'income',
  'transfer',
  'unpaid',
  'total',
  'header',
  'type_unknown',
  'extra_cells',
  'date_invalid',
  'date_range',
  'amount_invalid',
  'amount_range',
  'amount_precision',
  'currency_unsupported',
  'duplicate',
] as const;

export type SkipReason = (typeof SKIP_REASONS)[number];
