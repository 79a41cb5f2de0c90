import { useCallback } from 'react';
import { useTranslation } from 'react-i18next';

import { AppError } from '@/api/errors';

/** Returns a function that gives the user's text for any thrown value. */
export function useErrorMessage(): (error: unknown) => string {
  const { t } = useTranslation('errors');
  return useCallback(
    // A newer server can send a code that this release does not know.
    (error) => (error instanceof AppError ? t([error.code, 'unknown']) : t('unknown')),
    [t],
  );
}
