import type { CurrencyCode } from '@daytile/domain/currencies';
import { YStack } from '@tamagui/stacks';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollView } from 'react-native';

import { ExpenseList } from '@/components/expenses/ExpenseList';
import { EmptyState } from '@/components/ui/EmptyState';
import { ErrorState } from '@/components/ui/ErrorState';
import { InlineMessage } from '@/components/ui/InlineMessage';
import { ListSkeleton } from '@/components/ui/ListSkeleton';
import type { ExpenseSearch } from '@/hooks/useExpenseSearch';
import { useIsOnline } from '@/hooks/useIsOnline';

import { PhotoGrid } from './PhotoGrid';
import { SearchSummary } from './SearchSummary';

export interface SearchResultsProps {
  search: ExpenseSearch;
  currency: CurrencyCode;
  /** Null while no filter is active. */
  onClearFilters: (() => void) | null;
}

export function SearchResults({
  search,
  currency,
  onClearFilters,
}: SearchResultsProps): ReactElement {
  const { status, results, resultsKey, isLedgerEmpty, retry } = search;
  const { t } = useTranslation(['search', 'common']);
  const isOnline = useIsOnline();
  const [isGrid, setIsGrid] = useState(false);

  function renderPlaceholder(): ReactElement {
    if (status === 'loading') return <ListSkeleton />;
    if (status === 'error') {
      return <ErrorState isOffline={!isOnline} message={t('incomplete')} onRetry={retry} />;
    }
    if (isLedgerEmpty) {
      return (
        <EmptyState illustration="photo" title={t('empty.title')} message={t('empty.message')} />
      );
    }
    return (
      <EmptyState
        illustration="search"
        title={t('noResults.title')}
        message={t('noResults.message')}
        action={onClearFilters ? { label: t('clearFilters'), onPress: onClearFilters } : undefined}
      />
    );
  }

  if (results.length === 0) {
    return (
      <ScrollView keyboardShouldPersistTaps="handled" keyboardDismissMode="on-drag">
        <YStack padding="$page">{renderPlaceholder()}</YStack>
      </ScrollView>
    );
  }

  return (
    <>
      <YStack gap="$2" paddingHorizontal="$page" paddingTop="$3" paddingBottom="$1">
        <SearchSummary
          search={search}
          currency={currency}
          isGrid={isGrid}
          onToggleLayout={() => setIsGrid(!isGrid)}
        />
        {status === 'error' && (
          <InlineMessage
            tone="warning"
            message={t('incomplete')}
            action={{ label: t('common:actions.retry'), onPress: retry }}
          />
        )}
      </YStack>
      {isGrid ? (
        <PhotoGrid key={resultsKey} expenses={results} />
      ) : (
        <ExpenseList scrollResetKey={resultsKey} expenses={results} currency={currency} />
      )}
    </>
  );
}
