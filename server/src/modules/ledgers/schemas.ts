import { currencySchema, ledgerNameSchema } from '@daytile/domain/fields';
import { z } from 'zod';

const memberSchema = z
  .object({
    userId: z.uuid(),
    displayName: z.string().nullable().describe('Null after the account was deleted.'),
    role: z.enum(['owner', 'member']),
    joinedAt: z.iso.datetime(),
    leftAt: z.iso.datetime().nullable(),
    firstMonth: z.string().describe("The month of joinedAt in the owner's time zone."),
    lastMonth: z.string().nullable().describe("The month of leftAt in the owner's time zone."),
  })
  .meta({ id: 'Member' });

export const ledgerSchema = z
  .object({
    id: z.uuid(),
    kind: z.enum(['personal', 'group']),
    name: z.string(),
    currency: currencySchema,
    ownerId: z.uuid(),
    inviteCode: z.string().nullable().describe('Null unless the caller is the owner.'),
    inviteCodeCreatedAt: z.iso.datetime().nullable(),
    createdAt: z.iso.datetime(),
    version: z.int(),
    hasExpenses: z.boolean(),
    members: z.array(memberSchema).describe('One row per membership period, oldest first.'),
  })
  .meta({ id: 'Ledger' });

export const ledgerListSchema = z
  .object({
    ledgers: z.array(ledgerSchema),
    deletedGroups: z.array(z.object({ id: z.uuid(), name: z.string() })),
  })
  .meta({ id: 'LedgerList' });

export const groupInputSchema = z.object({ name: ledgerNameSchema, currency: currencySchema });

export const ledgerChangesInputSchema = z.object({ name: ledgerNameSchema });

export type Ledger = z.output<typeof ledgerSchema>;
export type LedgerList = z.output<typeof ledgerListSchema>;
export type GroupInput = z.output<typeof groupInputSchema>;
