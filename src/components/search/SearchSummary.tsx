import type { CurrencyCode } from '@daytile/domain/currencies';
import { fromMinorUnits } from '@daytile/domain/money';
import { XStack, YStack } from '@tamagui/stacks';
import LayoutGrid from 'lucide-react-native/icons/layout-grid';
import List from 'lucide-react-native/icons/list';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Amount } from '@/components/ui/Amount';
import { AppText } from '@/components/ui/AppText';
import { IconButton } from '@/components/ui/IconButton';
import type { ExpenseSearch } from '@/hooks/useExpenseSearch';

export interface SearchSummaryProps {
  search: ExpenseSearch;
  currency: CurrencyCode;
  isGrid: boolean;
  onToggleLayout: () => void;
}

export function SearchSummary({
  search: { status, results, summary },
  currency,
  isGrid,
  onToggleLayout,
}: SearchSummaryProps): ReactElement {
  const { t } = useTranslation(['search', 'common']);
  const captionParts = [
    t('common:expenseCount', { count: results.length }),
    summary.pendingCount > 0 && t('common:pendingRateCount', { count: summary.pendingCount }),
    status === 'loading' && t('stillLoading'),
  ];
  return (
    <XStack alignItems="center" gap="$3" paddingLeft="$1.5">
      <YStack flex={1} accessible aria-live="polite">
        <AppText variant="label" color="textMuted">
          {captionParts.filter(Boolean).join(' · ')}
        </AppText>
        <Amount
          testID="search-total"
          amount={fromMinorUnits(summary.total, currency)}
          currency={currency}
          size={30}
        />
      </YStack>
      <IconButton
        icon={isGrid ? List : LayoutGrid}
        label={isGrid ? t('showList') : t('showGrid')}
        onPress={onToggleLayout}
      />
    </XStack>
  );
}
