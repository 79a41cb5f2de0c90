import { useAccountState } from './useAccountState';

/** The device's date as `YYYY-MM-DD`; it changes after midnight and on foreground. */
export function useToday(): string {
  return useAccountState(({ today }) => today);
}
