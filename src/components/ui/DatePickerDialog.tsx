import { formatLocalDate, parseLocalDate } from '@daytile/domain/dates';
import { MAX_EXPENSE_DATE, MIN_EXPENSE_DATE } from '@daytile/domain/limits';
import type { ReactElement } from 'react';
import { SystemPicker } from './SystemPicker';

/** Dates are `YYYY-MM-DD`. */
export interface DatePickerDialogProps {
  isOpen: boolean;
  onClose: () => void;
  title: string;
  value: string;
  /** Called after `onClose`. */
  onSelect: (date: string) => void;
  minDate?: string;
  maxDate?: string;
}

export function DatePickerDialog({
  isOpen,
  onClose,
  title,
  value,
  onSelect,
  minDate = MIN_EXPENSE_DATE,
  maxDate = MAX_EXPENSE_DATE,
}: DatePickerDialogProps): ReactElement | null {
  if (!isOpen) return null;
  return (
    <SystemPicker
      mode="date"
      title={title}
      value={parseLocalDate(value)}
      minimumDate={parseLocalDate(minDate)}
      maximumDate={parseLocalDate(maxDate)}
      onCancel={onClose}
      onConfirm={(date) => {
        onClose();
        onSelect(formatLocalDate(date));
      }}
    />
  );
}
