import type { Ledger, Member } from '@/api/types';

/** A user who left and joined again has several membership periods; the last one counts. */
export function listLatestMemberships({ members }: Pick<Ledger, 'members'>): Member[] {
  return [...new Map(members.map((member) => [member.userId, member])).values()];
}

export function listActiveMembers({ members }: Pick<Ledger, 'members'>): Member[] {
  return members.filter(({ leftAt }) => leftAt === null);
}
