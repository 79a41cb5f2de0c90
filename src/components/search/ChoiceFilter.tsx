import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { OptionSheet, type SheetOption } from '@/components/ui/OptionSheet';

import { FilterPill } from './FilterPill';

export interface ChoiceFilterProps<Value extends string> {
  name: string;
  options: SheetOption<Value>[];
  value: Value | null;
  onChange: (value: Value | null) => void;
}

export function ChoiceFilter<Value extends string>({
  name,
  options,
  value,
  onChange,
}: ChoiceFilterProps<Value>): ReactElement {
  const { t } = useTranslation('search');
  const [isOpen, setIsOpen] = useState(false);
  return (
    <>
      <FilterPill
        name={name}
        valueNames={options.filter((option) => option.value === value).map(({ label }) => label)}
        onPress={() => setIsOpen(true)}
      />
      <OptionSheet<Value | null>
        isOpen={isOpen}
        onClose={() => setIsOpen(false)}
        title={name}
        options={[{ value: null, label: t('filters.any') }, ...options]}
        value={value}
        onSelect={onChange}
      />
    </>
  );
}
