import { getDateInTimeZone } from '@daytile/domain/dates';
import { MAX_RULE_COUNT } from '@daytile/domain/limits';
import { getLastGeneratedDateAfterChange } from '@daytile/domain/recurrence';
import { eq } from 'drizzle-orm';
import { getFirstRow, type Executor, type Transaction } from '../../db/client';
import { getApiColumns } from '../../db/columns';
import { recurringRules } from '../../db/schema/recurring-rules';
import { users, type User } from '../../db/schema/users';
import { ApiError } from '../../http/api-error';
import { assertCanCreate } from '../billing/access';
import { loadCategoryLookup } from '../categories/lookup';
import { createIdConflictError, createNotFoundError } from '../ledgers/errors';
import { lockLedgerOfRow, lockMemberLedger, type MemberLedger } from '../ledgers/lock';
import { assertNotDeleted, createTombstone, saveTombstones } from '../ledgers/tombstones';
import {
  assertCanModifyRow,
  assertParticipant,
  parseAmount,
  resolveCreatedAt,
} from '../ledgers/validation';
import { clampToServerTomorrow, generateOccurrences } from './generation';
import type { Rule, RuleChanges, RuleInput } from './schemas';

const ruleColumns = getApiColumns(recurringRules);

export function listRules(executor: Executor, ledgerId: string): Promise<Rule[]> {
  return executor
    .select(ruleColumns)
    .from(recurringRules)
    .where(eq(recurringRules.ledgerId, ledgerId))
    .orderBy(recurringRules.startDate, recurringRules.id);
}

async function lockModifiableRule(
  tx: Transaction,
  userId: string,
  id: string,
): Promise<{ ledger: MemberLedger; row: Rule }> {
  const locked = await lockLedgerOfRow(tx, userId, () =>
    tx.select(ruleColumns).from(recurringRules).where(eq(recurringRules.id, id)),
  );
  if (!locked) throw createNotFoundError('recurring', id);
  assertCanModifyRow(userId, locked.row, locked.ledger);
  return locked;
}

/** Returns the rule with its canonical amount and its resolved category. */
async function validateRule(tx: Transaction, ledger: MemberLedger, rule: Rule): Promise<Rule> {
  assertParticipant(rule.payerId, ledger);
  if (rule.endDate !== null && rule.endDate < rule.startDate)
    throw new ApiError(
      422,
      'end_before_start',
      `endDate ${rule.endDate} is before startDate ${rule.startDate}`,
    );
  if (!rule.paused && !ledger.memberIds.includes(rule.authorId))
    throw new ApiError(
      409,
      'author_departed',
      `rule ${rule.id} cannot resume: its author has left`,
    );
  const lookup = await loadCategoryLookup(tx, [ledger.id], [rule.categoryId]);
  return {
    ...rule,
    amount: parseAmount(rule.amount, rule.currency),
    categoryId: lookup.resolveCategoryId(ledger.id, rule.categoryId),
  };
}

export async function createRule(
  tx: Transaction,
  user: User,
  { createdAt, ...input }: RuleInput,
  now: Date,
): Promise<Rule> {
  const ledger = await lockMemberLedger(tx, user.id, input.ledgerId);
  const rules = await listRules(tx, ledger.id);
  const existing = rules.find(({ id, authorId }) => id === input.id && authorId === user.id);
  if (existing) return existing;
  await assertNotDeleted(tx, ledger.id, input.id);
  assertCanCreate(user, now, resolveCreatedAt(createdAt, now));
  if (rules.length >= MAX_RULE_COUNT)
    throw new ApiError(
      409,
      'rule_limit',
      `ledger ${ledger.id} can have at most ${MAX_RULE_COUNT} rules`,
    );

  const defaults = { payerId: user.id, endDate: null, paused: false };
  const rule = await validateRule(tx, ledger, {
    ...defaults,
    ...input,
    authorId: user.id,
    lastGeneratedDate: null,
  });
  const { rowCount } = await tx
    .insert(recurringRules)
    .values({ ...rule, version: ledger.version })
    .onConflictDoNothing();
  if (rowCount === 0) throw createIdConflictError(input.id);
  return rule;
}

async function resolveEffectiveDate(
  tx: Transaction,
  rule: Rule,
  deviceDate: string | undefined,
  now: Date,
): Promise<string> {
  if (deviceDate !== undefined) return clampToServerTomorrow(deviceDate, now);
  const author = getFirstRow(
    await tx.select({ timeZone: users.timeZone }).from(users).where(eq(users.id, rule.authorId)),
  );
  return getDateInTimeZone(now, author.timeZone);
}

/** Occurrences that were due at the change keep the rule's old values. */
export async function updateRule(
  tx: Transaction,
  userId: string,
  id: string,
  { effectiveDate: deviceDate, ...changes }: RuleChanges,
  now: Date,
): Promise<Rule> {
  const { ledger, row } = await lockModifiableRule(tx, userId, id);
  const effectiveDate = await resolveEffectiveDate(tx, row, deviceDate, now);
  const previous = await generateOccurrences(tx, ledger, row, effectiveDate, now);
  const rule = await validateRule(tx, ledger, { ...previous, ...changes });
  rule.lastGeneratedDate = getLastGeneratedDateAfterChange(previous, rule, effectiveDate);
  await tx
    .update(recurringRules)
    .set({ ...rule, version: ledger.version })
    .where(eq(recurringRules.id, id));
  return rule;
}

export async function deleteRule(
  tx: Transaction,
  userId: string,
  id: string,
  deviceDate: string | undefined,
  now: Date,
): Promise<void> {
  const { ledger, row } = await lockModifiableRule(tx, userId, id);
  await generateOccurrences(
    tx,
    ledger,
    row,
    await resolveEffectiveDate(tx, row, deviceDate, now),
    now,
  );
  await tx.delete(recurringRules).where(eq(recurringRules.id, id));
  await saveTombstones(tx, [createTombstone(ledger, 'recurring', id)]);
}

export async function generateRuleOccurrences(
  tx: Transaction,
  userId: string,
  id: string,
  throughDate: string,
  now: Date,
): Promise<Rule> {
  const { ledger, row } = await lockModifiableRule(tx, userId, id);
  return generateOccurrences(tx, ledger, row, throughDate, now);
}
