import { XStack, YStack } from '@tamagui/stacks';
import { useMemo, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollView } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { ExpenseLoadState } from '@/components/analytics/ExpenseLoadState';
import { ExpenseList } from '@/components/expenses/ExpenseList';
import { LedgerSwitcher } from '@/components/ledgers/LedgerSwitcher';
import { InlineMessage } from '@/components/ui/InlineMessage';
import { PAGE_MARGIN } from '@/constants/theme';
import { useActiveLedger } from '@/hooks/useActiveLedger';
import { useLocatedExpenses } from '@/hooks/useLocatedExpenses';
import { useServices } from '@/hooks/useServices';
import { fitRegion } from '@/utils/map-region';

import { ExpenseMap } from './ExpenseMap';
import { FloatingSurface } from './FloatingSurface';
import { MapEmptyState } from './MapEmptyState';
import { MapPeriodPicker } from './MapPeriodPicker';

/** The map extends under the status bar and the controls; the other states start below them. */
export function MapScreen(): ReactElement {
  const { t } = useTranslation('map');
  const insets = useSafeAreaInsets();
  const { maps } = useServices();
  const ledger = useActiveLedger();
  const { status, retry, expenses, period, setPeriod, setUnit } = useLocatedExpenses(ledger.id);
  const isReady = status === 'ready';
  const fittedRegion = useMemo(() => (isReady ? fitRegion(expenses) : null), [isReady, expenses]);

  return (
    <YStack flex={1} backgroundColor="$background">
      <XStack
        zIndex={1}
        justifyContent="space-between"
        gap="$2"
        marginTop={insets.top}
        paddingHorizontal="$page"
        paddingVertical="$2"
        pointerEvents="box-none"
      >
        <FloatingSurface>
          <LedgerSwitcher />
        </FloatingSurface>
        <FloatingSurface flexShrink={0} maxWidth="60%">
          <MapPeriodPicker period={period} onChange={setPeriod} onChangeUnit={setUnit} />
        </FloatingSurface>
      </XStack>
      {fittedRegion && maps.isAvailable && (
        <ExpenseMap expenses={expenses} fittedRegion={fittedRegion} currency={ledger.currency} />
      )}
      {fittedRegion && !maps.isAvailable && (
        <ExpenseList
          expenses={expenses}
          currency={ledger.currency}
          header={<InlineMessage tone="neutral" message={t('unavailable')} />}
        />
      )}
      {!fittedRegion && (
        <ScrollView contentContainerStyle={{ flexGrow: 1, paddingHorizontal: PAGE_MARGIN }}>
          {isReady ? (
            <MapEmptyState period={period} onShowAllTime={() => setPeriod(null)} />
          ) : (
            <ExpenseLoadState status={status} onRetry={retry} />
          )}
        </ScrollView>
      )}
    </YStack>
  );
}
