import { randomUUID } from 'node:crypto';
import { foldText } from '@daytile/domain/text';
import { isAnyOf } from '../../db/bulk';
import type { Transaction } from '../../db/client';
import { imports } from '../../db/schema/imports';
import { type User, users } from '../../db/schema/users';
import type { Dependencies } from '../../dependencies';
import { ApiError } from '../../http/api-error';
import { assertCanCreate } from '../billing/access';
import { insertCategories } from '../categories/service';
import { type ExpenseRow, insertExpenses } from '../expenses/rows';
import { createIdConflictError } from '../ledgers/errors';
import { lockMemberLedger, type MemberLedger } from '../ledgers/lock';
import { getMemberLedgerRow } from '../ledgers/queries';
import { findImport } from './history';
import { loadLedgerState } from './ledger-state';
import { memoize } from './memoize';
import { parseFile } from './parsing/parse-file';
import { type ImportPlan, planImport, type PlannedExpense } from './plan';
import { createPreview } from './preview';
import type { Import, ImportFields, ImportPreview, PreviewFields } from './schemas';
import { cleanText, truncateText } from './text';

const MAX_FILE_NAME_LENGTH = 100;

/** Rows are built one batch at a time, which bounds their memory. */
const INSERT_BATCH_ROW_COUNT = 1000;

export async function previewImport(
  { db }: Dependencies,
  userId: string,
  fields: PreviewFields,
  bytes: Buffer,
): Promise<ImportPreview> {
  const ledger = await getMemberLedgerRow(db, userId, fields.ledgerId);
  const file = await parseFile(bytes, ledger.currency, fields.options ?? {});
  const plan = await planImport(file.rows, await loadLedgerState(db, ledger));
  return createPreview(file, plan, ledger.currency, fields);
}

/** A name that two members share identifies neither. */
async function loadPayerLookup(
  tx: Transaction,
  ledger: MemberLedger,
): Promise<(name: string) => string | undefined> {
  const members = await tx.select().from(users).where(isAnyOf(users.id, ledger.participantIds));
  const idsByName = new Map<string, string | undefined>();
  for (const { id, displayName } of members) {
    if (displayName === null) continue;
    const name = foldText(displayName);
    idsByName.set(name, idsByName.has(name) ? undefined : id);
  }
  return memoize((name) => idsByName.get(foldText(name)));
}

async function writePlan(
  tx: Transaction,
  ledger: MemberLedger,
  record: Import,
  { expenses, newCategories }: ImportPlan,
): Promise<void> {
  const now = new Date(record.createdAt);
  const findPayerId = await loadPayerLookup(tx, ledger);
  const createRow = ({ fields, payerName }: PlannedExpense, index: number): ExpenseRow => ({
    id: randomUUID(),
    ledgerId: ledger.id,
    authorId: record.authorId,
    payerId: findPayerId(payerName) ?? record.authorId,
    mediaId: null,
    recurringId: null,
    importId: record.id,
    // One millisecond apart, which keeps the file's order within a day.
    createdAt: new Date(now.getTime() - expenses.length + index),
    updatedAt: now,
    version: ledger.version,
    ...fields,
  });
  await insertCategories(tx, ledger, newCategories);
  for (let start = 0; start < expenses.length; start += INSERT_BATCH_ROW_COUNT) {
    const batch = expenses.slice(start, start + INSERT_BATCH_ROW_COUNT);
    await insertExpenses(
      tx,
      batch.map((expense, index) => createRow(expense, start + index)),
    );
  }
  await tx.insert(imports).values({
    ...record,
    rowHashes: expenses.map(({ rowHash }) => rowHash),
    createdCategoryIds: newCategories.map(({ id }) => id),
    createdAt: now,
  });
}

/** An import that adds no expense is not stored. */
export async function confirmImport(
  { db, clock }: Dependencies,
  user: User,
  { id = randomUUID(), ledgerId, options = {}, fileName }: ImportFields & { fileName: string },
  bytes: Buffer,
): Promise<Import> {
  const now = clock.getNow();
  const { currency } = await getMemberLedgerRow(db, user.id, ledgerId);
  assertCanCreate(user, now);
  const { question, rows } = await parseFile(bytes, currency, options);
  if (question) throw new ApiError(422, 'import_ambiguous', `options.${question.kind} is required`);

  return db.transaction(async (tx) => {
    const ledger = await lockMemberLedger(tx, user.id, ledgerId);
    if (ledger.currency !== currency) {
      throw new ApiError(
        503,
        'unavailable',
        `currency of ledger ${ledgerId} changed during parsing`,
      );
    }
    const earlierRecord = await findImport(tx, id);
    if (earlierRecord?.ledgerId === ledgerId) return earlierRecord;
    if (earlierRecord) throw createIdConflictError(id);

    const plan = await planImport(rows, await loadLedgerState(tx, ledger));
    const record = {
      id,
      ledgerId,
      authorId: user.id,
      fileName: truncateText(cleanText(fileName), MAX_FILE_NAME_LENGTH),
      expenseCount: plan.expenses.length,
      createdAt: now.toISOString(),
    };
    if (record.expenseCount > 0) await writePlan(tx, ledger, record, plan);
    return record;
  });
}
