import { getDateInTimeZone, getMonthOfDate } from '@daytile/domain/dates';
import { and, desc, eq, sql } from 'drizzle-orm';
import { isAnyOf } from '../../db/bulk';
import type { Executor } from '../../db/client';
import { defineQuery } from '../../db/query';
import { expenses } from '../../db/schema/expenses';
import { groupDeletionNotices, inviteCodes } from '../../db/schema/groups';
import { ledgers, memberships } from '../../db/schema/ledgers';
import { users } from '../../db/schema/users';
import { createNotFoundError } from './errors';
import { isLedgerOfUser } from './lock';
import type { Ledger, LedgerList } from './schemas';

/** The ordering selects the index; `exists` can scan the rows of every other ledger first. */
export const hasExpenses = sql<boolean>`(
  select true from ${expenses} where ${eq(expenses.ledgerId, ledgers.id)} order by date limit 1
) is not null`;

const userIdPlaceholder = sql.placeholder('userId');

const selectUserLedgers = defineQuery((executor) =>
  executor
    .select({ ledger: ledgers, invite: inviteCodes, hasExpenses, timeZone: users.timeZone })
    .from(ledgers)
    .innerJoin(users, eq(users.id, ledgers.ownerId))
    .leftJoin(
      inviteCodes,
      and(eq(inviteCodes.ledgerId, ledgers.id), eq(ledgers.ownerId, userIdPlaceholder)),
    )
    .where(isLedgerOfUser(userIdPlaceholder))
    .orderBy(desc(eq(ledgers.kind, 'personal')), ledgers.createdAt, ledgers.id),
);

const selectPeriods = defineQuery((executor) =>
  executor
    .select({ period: memberships, displayName: users.displayName })
    .from(memberships)
    .leftJoin(users, eq(users.id, memberships.userId))
    .where(isAnyOf(memberships.ledgerId, sql.placeholder('ledgerIds')))
    .orderBy(memberships.id),
);

const selectDeletedGroups = defineQuery((executor) =>
  executor
    .select({ id: groupDeletionNotices.ledgerId, name: groupDeletionNotices.name })
    .from(groupDeletionNotices)
    .where(eq(groupDeletionNotices.userId, userIdPlaceholder)),
);

const selectMemberLedgerRow = defineQuery((executor) =>
  executor
    .select()
    .from(ledgers)
    .where(and(eq(ledgers.id, sql.placeholder('ledgerId')), isLedgerOfUser(userIdPlaceholder))),
);

function getMonthInTimeZone(instant: Date, timeZone: string): string {
  return getMonthOfDate(getDateInTimeZone(instant, timeZone));
}

async function selectLedgers(executor: Executor, userId: string): Promise<Ledger[]> {
  const rows = await selectUserLedgers(executor, { userId });
  const periods = await selectPeriods(executor, { ledgerIds: rows.map(({ ledger }) => ledger.id) });

  return rows.map(({ ledger, invite, hasExpenses, timeZone }) => ({
    id: ledger.id,
    kind: ledger.kind,
    name: ledger.name,
    currency: ledger.currency,
    ownerId: ledger.ownerId,
    inviteCode: invite?.code ?? null,
    inviteCodeCreatedAt: invite?.createdAt.toISOString() ?? null,
    createdAt: ledger.createdAt.toISOString(),
    version: ledger.version,
    hasExpenses,
    members: periods
      .filter(({ period }) => period.ledgerId === ledger.id)
      .map(({ period, displayName }) => ({
        userId: period.userId,
        displayName,
        role: period.userId === ledger.ownerId && period.leftAt === null ? 'owner' : 'member',
        joinedAt: period.joinedAt.toISOString(),
        leftAt: period.leftAt?.toISOString() ?? null,
        firstMonth: getMonthInTimeZone(period.joinedAt, timeZone),
        lastMonth: period.leftAt && getMonthInTimeZone(period.leftAt, timeZone),
      })),
  }));
}

export async function getLedger(
  executor: Executor,
  userId: string,
  ledgerId: string,
): Promise<Ledger> {
  const ledger = (await selectLedgers(executor, userId)).find(({ id }) => id === ledgerId);
  if (!ledger) throw createNotFoundError('ledger', ledgerId);
  return ledger;
}

/** Notices are read last, so a group is never missing from both lists. */
export async function listLedgers(executor: Executor, userId: string): Promise<LedgerList> {
  return {
    ledgers: await selectLedgers(executor, userId),
    deletedGroups: await selectDeletedGroups(executor, { userId }),
  };
}

/** For reads. Throws 404 `ledger_not_found` unless the user is a member. */
export async function getMemberLedgerRow(
  executor: Executor,
  userId: string,
  ledgerId: string,
): Promise<typeof ledgers.$inferSelect> {
  const [ledger] = await selectMemberLedgerRow(executor, { userId, ledgerId });
  if (!ledger) throw createNotFoundError('ledger', ledgerId);
  return ledger;
}
