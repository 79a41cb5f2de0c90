import type { ReactElement } from 'react';

import { AppText } from '@/components/ui/AppText';

export interface FieldErrorProps {
  message: string | undefined;
}

export function FieldError({ message }: FieldErrorProps): ReactElement | null {
  if (message === undefined) return null;
  return (
    <AppText
      role="alert"
      aria-live="polite"
      variant="caption"
      color="danger"
      style={{ paddingHorizontal: 6 }}
    >
      {message}
    </AppText>
  );
}
