import { and, eq, isNull, sql, type Placeholder, type SQL } from 'drizzle-orm';
import { isAnyOf } from '../../db/bulk';
import type { Transaction } from '../../db/client';
import { aggregateRows, defineCombinedQuery } from '../../db/combined-query';
import { defineQuery, type Query } from '../../db/query';
import { ledgers, memberships } from '../../db/schema/ledgers';
import { CHANGE_CHANNEL } from '../changes/listener';
import { createNotFoundError } from './errors';

/** `version` is the new version, with which the transaction stamps every row that it writes. */
export type LockedLedger = Pick<
  typeof ledgers.$inferSelect,
  'id' | 'kind' | 'name' | 'currency' | 'ownerId' | 'version'
>;

export interface MemberLedger extends LockedLedger {
  /** Current members, oldest first. */
  memberIds: string[];
  /** Current and departed members. */
  participantIds: string[];
}

type MembershipPeriod = Pick<typeof memberships.$inferSelect, 'ledgerId' | 'userId' | 'leftAt'>;

/** Locks in id order to avoid deadlocks, increments the versions and notifies on commit. */
function defineLockQuery(condition: SQL | undefined): Query<LockedLedger[]> {
  const lockedIds = sql`array(select id from ${ledgers} where ${condition} order by id for no key update)`;
  return defineQuery((executor) =>
    executor
      .update(ledgers)
      .set({ version: sql`${ledgers.version} + 1` })
      .where(sql`${ledgers.id} = any(${lockedIds})`)
      .returning({
        id: ledgers.id,
        kind: ledgers.kind,
        name: ledgers.name,
        currency: ledgers.currency,
        ownerId: ledgers.ownerId,
        version: ledgers.version,
        notification: sql`pg_notify(${CHANGE_CHANNEL}, ${ledgers.id}::text)`,
      }),
  );
}

function hasMembership(condition: SQL | undefined): SQL {
  return sql`${ledgers.id} in (select ${memberships.ledgerId} from ${memberships} where ${condition})`;
}

/** A condition on `ledgers`: the user is a current member. */
export function isLedgerOfUser(userId: string | Placeholder): SQL {
  return hasMembership(and(eq(memberships.userId, userId), isNull(memberships.leftAt)));
}

const hasListedId = isAnyOf(ledgers.id, sql.placeholder('ledgerIds'));
const lockByIds = defineLockQuery(hasListedId);
const lockByIdsAndMember = defineLockQuery(
  and(hasListedId, isLedgerOfUser(sql.placeholder('userId'))),
);
const lockByParticipant = defineLockQuery(
  hasMembership(eq(memberships.userId, sql.placeholder('userId'))),
);

/**
 * The membership periods of the `ledgerIds` placeholder. Read them in a statement after the lock,
 * because the locking statement's snapshot predates its wait.
 */
export const periodsSubquery = aggregateRows(
  { ledgerId: memberships.ledgerId, userId: memberships.userId, leftAt: memberships.leftAt },
  memberships,
  isAnyOf(memberships.ledgerId, sql.placeholder('ledgerIds')),
  memberships.id,
);

const selectPeriods = defineCombinedQuery({ periods: periodsSubquery });

/** For writes that no member requests. Every write to a ledger's rows starts with a lock. */
export function lockLedgers(tx: Transaction, ledgerIds: Iterable<string>): Promise<LockedLedger[]> {
  return lockByIds(tx, { ledgerIds: [...ledgerIds] });
}

/** Locks every ledger in which the user is or was a member. */
export function lockLedgersOfParticipant(tx: Transaction, userId: string): Promise<LockedLedger[]> {
  return lockByParticipant(tx, { userId });
}

/**
 * Does not authorise `userId`, whose membership can end during the wait for the lock. Filter the
 * result with `listMemberLedgers`, as `lockMemberLedgers` does.
 */
export function lockCandidateLedgers(
  tx: Transaction,
  userId: string,
  ledgerIds: Iterable<string>,
): Promise<LockedLedger[]> {
  return lockByIdsAndMember(tx, { userId, ledgerIds: [...ledgerIds] });
}

async function readPeriods(tx: Transaction, locked: LockedLedger[]): Promise<MembershipPeriod[]> {
  return (await selectPeriods(tx, { ledgerIds: locked.map(({ id }) => id) })).periods;
}

function addMembers(locked: LockedLedger[], periods: MembershipPeriod[]): MemberLedger[] {
  return locked.map((ledger) => {
    const ledgerPeriods = periods.filter(({ ledgerId }) => ledgerId === ledger.id);
    return {
      ...ledger,
      memberIds: ledgerPeriods.filter(({ leftAt }) => leftAt === null).map(({ userId }) => userId),
      participantIds: ledgerPeriods.map(({ userId }) => userId),
    };
  });
}

export async function loadMembers(
  tx: Transaction,
  locked: LockedLedger[],
): Promise<MemberLedger[]> {
  return addMembers(locked, await readPeriods(tx, locked));
}

/** Omits the ledgers of which the user is not a member. */
export function listMemberLedgers(
  userId: string,
  locked: LockedLedger[],
  periods: MembershipPeriod[],
): MemberLedger[] {
  return addMembers(locked, periods).filter(({ memberIds }) => memberIds.includes(userId));
}

export async function lockMemberLedgers(
  tx: Transaction,
  userId: string,
  ledgerIds: Iterable<string>,
): Promise<MemberLedger[]> {
  const locked = await lockCandidateLedgers(tx, userId, ledgerIds);
  return listMemberLedgers(userId, locked, await readPeriods(tx, locked));
}

/** Throws 404 `ledger_not_found` unless the user is a member. */
export async function lockMemberLedger(
  tx: Transaction,
  userId: string,
  ledgerId: string,
): Promise<MemberLedger> {
  const [ledger] = await lockMemberLedgers(tx, userId, [ledgerId]);
  if (!ledger) throw createNotFoundError('ledger', ledgerId);
  return ledger;
}

/** For a row that never changes its ledger. `selectRow` runs again under the lock. */
export async function lockLedgerOfRow<Row extends { ledgerId: string }>(
  tx: Transaction,
  userId: string,
  selectRow: () => PromiseLike<Row[]>,
): Promise<{ ledger: MemberLedger; row: Row } | undefined> {
  const ledgerIds = (await selectRow()).map(({ ledgerId }) => ledgerId);
  const [ledger] = await lockMemberLedgers(tx, userId, ledgerIds);
  const [row] = await selectRow();
  return ledger && row && { ledger, row };
}
