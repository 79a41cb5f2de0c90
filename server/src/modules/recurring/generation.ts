import { addDaysToDate, getDateInTimeZone } from '@daytile/domain/dates';
import { getOccurrenceFields, getOccurrenceId, listDueDates } from '@daytile/domain/recurrence';
import { and, eq, getTableColumns, gt } from 'drizzle-orm';
import { NIL as NIL_UUID } from 'uuid';
import type { Database, Transaction } from '../../db/client';
import { getApiColumns } from '../../db/columns';
import { recurringRules } from '../../db/schema/recurring-rules';
import { users } from '../../db/schema/users';
import { insertExpenses, type ExpenseRow } from '../expenses/rows';
import { createConversion, loadRateLookup } from '../fx/rates';
import { lockLedgers, type LockedLedger } from '../ledgers/lock';
import type { Rule } from './schemas';

const RULE_PAGE_SIZE = 200;

/** Tomorrow in UTC is today or later in every time zone. */
function getServerTomorrow(now: Date): string {
  return addDaysToDate(getDateInTimeZone(now, 'UTC'), 1);
}

/** Keeps a wrong device clock from filling a ledger with future occurrences. */
export function clampToServerTomorrow(date: string, now: Date): string {
  const tomorrow = getServerTomorrow(now);
  return date < tomorrow ? date : tomorrow;
}

/** `lastGeneratedDate` never decreases, so a deleted or moved occurrence is not stored again. */
export async function generateOccurrences(
  tx: Transaction,
  ledger: LockedLedger,
  rule: Rule,
  throughDate: string,
  now: Date,
): Promise<Rule> {
  const dueDates = listDueDates(rule, clampToServerTomorrow(throughDate, now));
  const lastGeneratedDate = dueDates.at(-1);
  if (lastGeneratedDate === undefined) return rule;

  const findRate = await loadRateLookup(tx);
  const conversion = createConversion(
    rule.amount,
    findRate(rule.currency, ledger.currency),
    ledger.currency,
  );
  const rows = dueDates.map((date): ExpenseRow => ({
    ...getOccurrenceFields(rule, date),
    ...conversion,
    mediaId: null,
    lat: null,
    lng: null,
    placeLabel: null,
    importId: null,
    createdAt: now,
    updatedAt: now,
    version: ledger.version,
  }));
  await insertExpenses(tx, rows);
  await tx
    .update(recurringRules)
    .set({ lastGeneratedDate, version: ledger.version })
    .where(eq(recurringRules.id, rule.id));
  return { ...rule, lastGeneratedDate };
}

/** For a rule that was read without the lock: it can have been changed or deleted since. */
function lockAndGenerate(
  db: Database,
  { id, ledgerId }: Rule,
  throughDate: string,
  now: Date,
): Promise<void> {
  return db.transaction(async (tx) => {
    const [ledger] = await lockLedgers(tx, [ledgerId]);
    const [rule] = await tx
      .select(getApiColumns(recurringRules))
      .from(recurringRules)
      .where(and(eq(recurringRules.id, id), eq(recurringRules.ledgerId, ledgerId)));
    if (ledger && rule) await generateOccurrences(tx, ledger, rule, throughDate, now);
  });
}

/** Stores those of `expenseIds` that a device derived from the author's rules before they existed. */
export async function generateDerivedOccurrences(
  db: Database,
  authorId: string,
  expenseIds: ReadonlySet<string>,
  now: Date,
): Promise<void> {
  const rules = await db
    .select()
    .from(recurringRules)
    .where(and(eq(recurringRules.authorId, authorId), eq(recurringRules.paused, false)));
  for (const rule of rules) {
    const throughDate = listDueDates(rule, getServerTomorrow(now))
      .filter((date) => expenseIds.has(getOccurrenceId(rule.id, date)))
      .at(-1);
    if (throughDate !== undefined) await lockAndGenerate(db, rule, throughDate, now);
  }
}

/** Generates every rule through today in its author's time zone. */
export async function generateDueOccurrences(db: Database, now: Date): Promise<void> {
  let lastRuleId: string | undefined = NIL_UUID;
  while (lastRuleId !== undefined) {
    const rules: (Rule & { timeZone: string })[] = await db
      .select({ ...getTableColumns(recurringRules), timeZone: users.timeZone })
      .from(recurringRules)
      .innerJoin(users, eq(users.id, recurringRules.authorId))
      .where(and(eq(recurringRules.paused, false), gt(recurringRules.id, lastRuleId)))
      .orderBy(recurringRules.id)
      .limit(RULE_PAGE_SIZE);
    for (const rule of rules) {
      const today = getDateInTimeZone(now, rule.timeZone);
      if (listDueDates(rule, today).length > 0) await lockAndGenerate(db, rule, today, now);
    }
    lastRuleId = rules.at(-1)?.id;
  }
}
