import { z } from 'zod';

export const stampCardSchema = z
  .object({
    referralCode: z.string(),
    stampCount: z.int(),
    discountPercent: z.int().meta({ description: '0 once the offer has ended' }),
    offerEndsAt: z.iso.datetime(),
    isOfferEnded: z.boolean(),
  })
  .meta({ id: 'StampCard' });

export type StampCard = z.output<typeof stampCardSchema>;
