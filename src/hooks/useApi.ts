import type { AccountApi } from '@/api/account-api';

import { useAccount } from './useAccount';

/** For calls that need a connection and change no cached row. */
export function useApi(): AccountApi {
  return useAccount().context.api;
}
