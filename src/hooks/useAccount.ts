import type { Account } from '@/stores/create-account';

import { useSession } from './useSession';

/** The signed-in account's actions, whose identities are stable. */
export function useAccount(): Account {
  const account = useSession((session) => session.account);
  if (account === null) throw new Error('useAccount requires a signed-in session');
  return account;
}
