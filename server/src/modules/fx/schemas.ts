import { z } from 'zod';

const fxRateSchema = z
  .object({
    pair: z.string().describe('"USD/KRW" when one USD costs `rate` KRW.'),
    rate: z.string(),
    fetchedAt: z.iso.datetime(),
  })
  .meta({ id: 'FxRate' });

export const fxRateListSchema = z.object({ rates: z.array(fxRateSchema) });

export type FxRate = z.output<typeof fxRateSchema>;
