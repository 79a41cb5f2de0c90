import { useTranslation } from 'react-i18next';

import type { Recurring } from '@/api/types';
import { showToast } from '@/components/ui/show-toast';
import { useAccount } from '@/hooks/useAccount';
import { useErrorMessage } from '@/hooks/useErrorMessage';

/** Pauses a running rule or resumes a paused one, and reports the result in a toast. */
export function useRulePause(): (rule: Recurring) => Promise<void> {
  const { t } = useTranslation('recurring');
  const { rules } = useAccount();
  const getErrorMessage = useErrorMessage();

  return async ({ ledgerId, id, name, paused }) => {
    try {
      await rules.setRulePaused(ledgerId, id, !paused);
      showToast({ message: t(paused ? 'resumedToast' : 'pausedToast', { name }) });
    } catch (error) {
      showToast({ tone: 'danger', message: getErrorMessage(error) });
    }
  };
}
