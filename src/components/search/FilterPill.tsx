import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Pill } from '@/components/ui/Pill';

export interface FilterPillProps {
  name: string;
  /** The names of the chosen values; empty while the filter is inactive. */
  valueNames: string[];
  onPress: () => void;
}

export function FilterPill({ name, valueNames, onPress }: FilterPillProps): ReactElement {
  const { t } = useTranslation('search');
  const [firstName, ...otherNames] = valueNames;
  const suffix = otherNames.length > 0 ? ` +${otherNames.length}` : '';
  return (
    <Pill
      size="small"
      hasChevron
      variant={firstName === undefined ? 'card' : 'accent'}
      text={(firstName ?? name) + suffix}
      label={`${name}: ${valueNames.join(', ') || t('filters.any')}`}
      onPress={onPress}
    />
  );
}
