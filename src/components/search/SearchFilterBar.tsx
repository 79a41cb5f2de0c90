import X from 'lucide-react-native/icons/x';
import { memo, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollView } from 'react-native';

import type { Ledger } from '@/api/types';
import { Avatar } from '@/components/ui/Avatar';
import { Pill } from '@/components/ui/Pill';
import { PAGE_MARGIN } from '@/constants/theme';
import { useMemberName } from '@/hooks/useMemberName';
import { listLatestMemberships } from '@/utils/members';
import { EMPTY_SEARCH_FILTERS, hasActiveFilter, type SearchFilters } from '@/utils/search';

import { CategoryFilter } from './CategoryFilter';
import { ChoiceFilter } from './ChoiceFilter';
import { PeriodFilter } from './PeriodFilter';

export interface SearchFilterBarProps {
  ledger: Ledger;
  filters: SearchFilters;
  onChange: (filters: SearchFilters) => void;
}

const COST_TYPES = ['variable', 'fixed'] as const;
const MEDIA_FILTER_TYPES = ['photo', 'video', 'none'] as const;

export const SearchFilterBar = memo(function SearchFilterBar({
  ledger,
  filters,
  onChange,
}: SearchFilterBarProps): ReactElement {
  const { t } = useTranslation(['search', 'common']);
  const getMemberName = useMemberName();

  return (
    <ScrollView
      horizontal
      showsHorizontalScrollIndicator={false}
      keyboardShouldPersistTaps="handled"
      contentContainerStyle={{ gap: 6, paddingHorizontal: PAGE_MARGIN }}
    >
      <PeriodFilter range={filters.range} onChange={(range) => onChange({ ...filters, range })} />
      <CategoryFilter
        ledgerId={ledger.id}
        selectedIds={filters.categoryIds}
        onChange={(categoryIds) => onChange({ ...filters, categoryIds })}
      />
      {ledger.kind === 'group' && (
        <ChoiceFilter
          name={t('filters.member')}
          options={listLatestMemberships(ledger).map(({ userId, displayName }) => ({
            value: userId,
            label: getMemberName(ledger, userId),
            leading: <Avatar ledger={ledger} userId={userId} name={displayName} size={32} />,
          }))}
          value={filters.authorId}
          onChange={(authorId) => onChange({ ...filters, authorId })}
        />
      )}
      <ChoiceFilter
        name={t('filters.costType')}
        options={COST_TYPES.map((value) => ({ value, label: t(`common:${value}`) }))}
        value={filters.costType}
        onChange={(costType) => onChange({ ...filters, costType })}
      />
      <ChoiceFilter
        name={t('filters.media')}
        options={MEDIA_FILTER_TYPES.map((value) => ({ value, label: t(`mediaTypes.${value}`) }))}
        value={filters.mediaType}
        onChange={(mediaType) => onChange({ ...filters, mediaType })}
      />
      {hasActiveFilter(filters) && (
        <Pill
          size="small"
          variant="plain"
          icon={X}
          text={t('common:actions.clear')}
          onPress={() => onChange(EMPTY_SEARCH_FILTERS)}
        />
      )}
    </ScrollView>
  );
});
