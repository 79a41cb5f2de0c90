import { useState, type ReactElement, type ReactNode } from 'react';
import { ListRow } from '@/components/ui/ListRow';
import { OptionSheet } from '@/components/ui/OptionSheet';

export interface ChoiceRowProps<Value extends string> {
  title: string;
  leading: ReactNode;
  options: readonly Value[];
  value: Value;
  getLabel: (value: Value) => string;
  onChange: (value: Value) => void;
}

export function ChoiceRow<Value extends string>({
  title,
  leading,
  options,
  value,
  getLabel,
  onChange,
}: ChoiceRowProps<Value>): ReactElement {
  const [isOpen, setIsOpen] = useState(false);

  return (
    <>
      <ListRow
        title={title}
        value={getLabel(value)}
        leading={leading}
        onPress={() => setIsOpen(true)}
      />
      <OptionSheet
        isOpen={isOpen}
        onClose={() => setIsOpen(false)}
        title={title}
        options={options.map((option) => ({ value: option, label: getLabel(option) }))}
        value={value}
        onSelect={onChange}
      />
    </>
  );
}
