import type { ReactElement } from 'react';

import { AppText } from '@/components/ui/AppText';
import { TEXT_VARIANTS } from '@/constants/typography';

export interface KeypadCaptionProps {
  hint?: string;
  error: string | null;
}

/** Keeps its line while empty, so that an error does not resize the sheet. */
export function KeypadCaption({ hint, error }: KeypadCaptionProps): ReactElement {
  return (
    <AppText
      role={error ? 'alert' : undefined}
      aria-live="polite"
      variant="caption"
      color={error ? 'danger' : 'textMuted'}
      align="center"
      style={{ minHeight: TEXT_VARIANTS.caption.lineHeight, marginTop: -12 }}
    >
      {error ?? hint}
    </AppText>
  );
}
