import type { ReactElement, ReactNode } from 'react';
import { ListRow } from './ListRow';
import { Sheet } from './Sheet';

export interface SheetOption<Value> {
  value: Value;
  label: string;
  description?: string;
  leading?: ReactNode;
  isDestructive?: boolean;
}

export interface OptionSheetProps<Value> {
  isOpen: boolean;
  onClose: () => void;
  title: string;
  options: readonly SheetOption<Value>[];
  /** The checked option. Leave it out for a menu of actions. */
  value?: Value;
  /** Called after `onClose`. */
  onSelect: (value: Value) => void;
  /** Shown below the options. */
  children?: ReactNode;
}

export function OptionSheet<Value extends string | number | null>({
  isOpen,
  onClose,
  title,
  options,
  value,
  onSelect,
  children,
}: OptionSheetProps<Value>): ReactElement {
  return (
    <Sheet isOpen={isOpen} onClose={onClose} title={title} isPadded={false}>
      {options.map((option) => (
        <ListRow
          key={String(option.value)}
          title={option.label}
          subtitle={option.description}
          leading={option.leading}
          isDestructive={option.isDestructive}
          isSelected={value === undefined ? undefined : option.value === value}
          hasChevron={false}
          onPress={() => {
            onClose();
            onSelect(option.value);
          }}
        />
      ))}
      {children}
    </Sheet>
  );
}
