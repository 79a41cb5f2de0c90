import type { Ledger, Member } from '@/api/types';

export function listActiveMembers({ members }: Pick<Ledger, 'members'>): Member[] {
  return members.filter(({ leftAt }) => leftAt === null);
}
