/** An expense, a recurring rule or a settlement may be changed by its author or the ledger's owner. */
export function canModifyRow(
  userId: string,
  row: { authorId: string },
  ledger: { ownerId: string },
): boolean {
  return userId === row.authorId || userId === ledger.ownerId;
}
