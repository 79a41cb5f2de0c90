import type { CurrencyCode } from '@daytile/domain/currencies';
import type { ReactElement, ReactNode } from 'react';

import { Sheet } from '@/components/ui/Sheet';

import { AmountInput } from './AmountInput';

export interface AmountSheetProps {
  isOpen: boolean;
  onClose: () => void;
  title: string;
  currency: CurrencyCode;
  value: string | null;
  hint?: string;
  /** Called after `onClose`, with a valid, canonical amount. */
  onSubmit: (amount: string) => void;
  /** Shown below the keypad, such as a button that removes the amount. */
  children?: ReactNode;
}

export function AmountSheet({
  isOpen,
  onClose,
  title,
  currency,
  value,
  hint,
  onSubmit,
  children,
}: AmountSheetProps): ReactElement {
  return (
    <Sheet isOpen={isOpen} onClose={onClose} title={title}>
      <AmountInput
        currency={currency}
        initialAmount={value}
        hint={hint}
        onSubmit={(amount) => {
          onClose();
          onSubmit(amount);
        }}
      />
      {children}
    </Sheet>
  );
}
