/**
 * Mount it to open it and unmount it in `onConfirm` and `onCancel`: Android shows a system dialog
 * and iOS a modal with the two labelled buttons.
 */
export interface DatePickerProps {
  mode: 'date' | 'time';
  /** Local time; `date` mode uses its calendar date and `time` mode its hours and minutes. */
  value: Date;
  minimumDate?: Date;
  maximumDate?: Date;
  title: string;
  confirmLabel: string;
  cancelLabel: string;
  /** BCP 47 tag. */
  locale: string;
  colorScheme: 'light' | 'dark';
  onConfirm: (value: Date) => void;
  onCancel: () => void;
}
