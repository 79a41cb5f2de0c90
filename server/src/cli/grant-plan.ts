import { systemClock } from '@daytile/domain/clock';
import { addMonths } from 'date-fns/addMonths';
import { z } from 'zod';
import { grantPlan } from '../modules/billing/operator-grant';
import type { PlanGrant } from '../modules/billing/purchase-verifier';
import { runCommand } from '../run-command';

const USAGE = `usage: npm run plan:grant -- ACCOUNT lifetime
       npm run plan:grant -- ACCOUNT monthly [MONTH_COUNT]
ACCOUNT is an email address, a referral code or a user id. MONTH_COUNT is 0 to 120, default 1.`;

const argumentsSchema = z.union([
  z.tuple([z.string(), z.literal('lifetime')]),
  z.tuple([z.string(), z.literal('monthly'), z.coerce.number().int().min(0).max(120).optional()]),
]);

await runCommand(async (db) => {
  const { data } = argumentsSchema.safeParse(process.argv.slice(2));
  if (!data) throw new Error(USAGE);
  const [account, product, monthCount = 1] = data;
  const grant: PlanGrant =
    product === 'lifetime'
      ? { product }
      : { product, expiresAt: addMonths(systemClock.getNow(), monthCount) };

  const { id, plan, planExpiresAt } = await grantPlan(db, account, grant);
  return `user ${id} has plan ${plan}${planExpiresAt ? ` until ${planExpiresAt.toISOString()}` : ''}`;
});
