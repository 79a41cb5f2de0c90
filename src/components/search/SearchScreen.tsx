import { XStack, YStack } from '@tamagui/stacks';
import ChevronLeft from 'lucide-react-native/icons/chevron-left';
import Search from 'lucide-react-native/icons/search';
import X from 'lucide-react-native/icons/x';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { IconButton } from '@/components/ui/IconButton';
import { Screen } from '@/components/ui/Screen';
import { TextField } from '@/components/ui/TextField';
import { useActiveLedger } from '@/hooks/useActiveLedger';
import { useExpenseSearch } from '@/hooks/useExpenseSearch';
import { useLedgerName } from '@/hooks/useLedgerName';
import { navigateBack } from '@/utils/navigation';
import { EMPTY_SEARCH_FILTERS, hasActiveFilter } from '@/utils/search';

import { SearchFilterBar } from './SearchFilterBar';
import { SearchResults } from './SearchResults';

export function SearchScreen(): ReactElement {
  const { t } = useTranslation(['search', 'common']);
  const ledger = useActiveLedger();
  const getLedgerName = useLedgerName();
  const [query, setQuery] = useState('');
  const [filters, setFilters] = useState(EMPTY_SEARCH_FILTERS);
  const search = useExpenseSearch(ledger, query, filters);

  const header = (
    <YStack gap="$1" paddingTop="$1">
      <XStack alignItems="center" gap="$2" paddingHorizontal="$page">
        <IconButton icon={ChevronLeft} label={t('common:actions.back')} onPress={navigateBack} />
        <YStack flex={1}>
          <TextField
            autoFocus
            isLabelHidden
            label={t('label', { ledger: getLedgerName(ledger) })}
            placeholder={t('placeholder')}
            icon={Search}
            role="searchbox"
            returnKeyType="search"
            autoCapitalize="none"
            autoCorrect={false}
            value={query}
            onChangeText={setQuery}
            trailing={
              query !== '' && (
                <IconButton
                  icon={X}
                  variant="plain"
                  color="textMuted"
                  label={t('clearQuery')}
                  onPress={() => setQuery('')}
                />
              )
            }
          />
        </YStack>
      </XStack>
      <SearchFilterBar ledger={ledger} filters={filters} onChange={setFilters} />
    </YStack>
  );

  return (
    <Screen header={header} isScrollable={false}>
      <SearchResults
        search={search}
        currency={ledger.currency}
        onClearFilters={hasActiveFilter(filters) ? () => setFilters(EMPTY_SEARCH_FILTERS) : null}
      />
    </Screen>
  );
}
