import type { CurrencyCode } from '@daytile/domain/currencies';
import { toMinorUnits } from '@daytile/domain/money';
import type { Expense, Member, Settlement } from '@/api/types';
import { addToTotal, compareDescending, sumMinorUnits } from './minor-units';

/** Minor units by user id. */
export type AmountsByUser = Map<string, bigint>;

export interface Transfer {
  fromUserId: string;
  toUserId: string;
  minorUnits: bigint;
}

/** Everyone who was a member on some day of `month`, sorted so that all devices agree on shares. */
export function listParticipantIds(
  members: readonly Pick<Member, 'userId' | 'firstMonth' | 'lastMonth'>[],
  month: string,
): string[] {
  const participants = members.filter(
    ({ firstMonth, lastMonth }) =>
      firstMonth <= month && (lastMonth === null || lastMonth >= month),
  );
  return [...new Set(participants.map(({ userId }) => userId))].sort();
}

/** Leaves out expenses whose rate is pending. */
export function sumPaidAmounts(
  expenses: readonly Pick<Expense, 'payerId' | 'amountInLedgerCurrency'>[],
  currency: CurrencyCode,
): AmountsByUser {
  const paidAmounts: AmountsByUser = new Map();
  for (const { payerId, amountInLedgerCurrency } of expenses) {
    if (amountInLedgerCurrency === null) continue;
    addToTotal(paidAmounts, payerId, toMinorUnits(amountInLedgerCurrency, currency));
  }
  return paidAmounts;
}

export function convertToTransfer(
  { fromUserId, toUserId, amount }: Settlement,
  currency: CurrencyCode,
): Transfer {
  return { fromUserId, toUserId, minorUnits: toMinorUnits(amount, currency) };
}

/**
 * A positive balance is owed to the user. The minor units that do not divide evenly go to the first
 * participants. A month without participants, such as one before the group existed, has no shares.
 */
export function getBalances(
  paidAmounts: AmountsByUser,
  participantIds: readonly string[],
  paidTransfers: readonly Transfer[],
): AmountsByUser {
  if (participantIds.length === 0) return new Map();
  const balances = new Map(paidAmounts);
  const total = sumMinorUnits([...paidAmounts.values()]);
  const participantCount = BigInt(participantIds.length);

  participantIds.forEach((userId, index) => {
    const remainderShare = BigInt(index) < total % participantCount ? 1n : 0n;
    addToTotal(balances, userId, -(total / participantCount + remainderShare));
  });
  for (const { fromUserId, toUserId, minorUnits } of paidTransfers) {
    addToTotal(balances, fromUserId, minorUnits);
    addToTotal(balances, toUserId, -minorUnits);
  }
  return balances;
}

/** The users whose balance has `sign`, with its magnitude, largest first. */
function listOpenBalances(
  balances: AmountsByUser,
  sign: 1n | -1n,
): { userId: string; minorUnits: bigint }[] {
  return [...balances.keys()]
    .sort()
    .map((userId) => ({ userId, minorUnits: (balances.get(userId) ?? 0n) * sign }))
    .filter(({ minorUnits }) => minorUnits > 0n)
    .sort((left, right) => compareDescending(left.minorUnits, right.minorUnits));
}

/** Each debtor pays the creditors in turn, which takes fewer transfers than there are users. */
export function listTransfers(balances: AmountsByUser): Transfer[] {
  const creditors = listOpenBalances(balances, 1n);
  const transfers: Transfer[] = [];

  for (const debtor of listOpenBalances(balances, -1n)) {
    for (const creditor of creditors) {
      const minorUnits =
        debtor.minorUnits < creditor.minorUnits ? debtor.minorUnits : creditor.minorUnits;
      if (minorUnits === 0n) continue;
      transfers.push({ fromUserId: debtor.userId, toUserId: creditor.userId, minorUnits });
      debtor.minorUnits -= minorUnits;
      creditor.minorUnits -= minorUnits;
    }
  }
  return transfers;
}
