import type { Ledger, Member } from '@/api/types';

/** A user who left and joined again has several membership periods; the last one counts. */
export function listLatestMemberships({ members }: Pick<Ledger, 'members'>): Member[] {
  return [...new Map(members.map((member) => [member.userId, member])).values()];
}

export function listActiveMembers({ members }: Pick<Ledger, 'members'>): Member[] {
  return members.filter(({ leftAt }) => leftAt === null);
}

/** Active members come first, so their indexes stay below the member limit. -1 for a non-member. */
export function getMemberIndex(ledger: Pick<Ledger, 'members'>, userId: string): number {
  const departedMembers = listLatestMemberships(ledger).filter(({ leftAt }) => leftAt !== null);
  return [...listActiveMembers(ledger), ...departedMembers].findIndex(
    (member) => member.userId === userId,
  );
}
