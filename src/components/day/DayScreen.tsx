import { getMonthOfDate } from '@daytile/domain/dates';
import { FlashList } from '@shopify/flash-list';
import { View } from '@tamagui/core';
import { YStack } from '@tamagui/stacks';
import { router } from 'expo-router';
import Plus from 'lucide-react-native/icons/plus';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { CardSegment } from '@/components/ui/CardSegment';
import { EmptyState } from '@/components/ui/EmptyState';
import { ErrorState } from '@/components/ui/ErrorState';
import { IconButton } from '@/components/ui/IconButton';
import { ListSkeleton } from '@/components/ui/ListSkeleton';
import { Screen } from '@/components/ui/Screen';
import { ScreenHeader } from '@/components/ui/ScreenHeader';
import { Skeleton } from '@/components/ui/Skeleton';
import { PAGE_MARGIN, RADII } from '@/constants/theme';
import { useAccess } from '@/hooks/useAccess';
import { useActiveLedger } from '@/hooks/useActiveLedger';
import { useCalendarMonth } from '@/hooks/useCalendarMonth';
import { useDateFormatter } from '@/hooks/useDateFormatter';
import { useIsOnline } from '@/hooks/useIsOnline';
import { useToday } from '@/hooks/useToday';
import { DayExpenseRow } from './DayExpenseRow';
import { DayHero } from './DayHero';

export interface DayScreenProps {
  date: string;
}

export function DayScreen({ date }: DayScreenProps): ReactElement {
  const { t } = useTranslation('day');
  const { formatDayTitle } = useDateFormatter();
  const { requireAccess } = useAccess();
  const isOnline = useIsOnline();
  const today = useToday();
  const ledger = useActiveLedger();
  const { status, calendar, retry } = useCalendarMonth(ledger, getMonthOfDate(date));
  const day = calendar.daysByDate.get(date);

  function addExpense(): void {
    if (requireAccess()) router.navigate({ pathname: '/capture', params: { date } });
  }

  function renderContent(): ReactElement {
    if (status === 'error' && !day) {
      return (
        <ErrorState
          title={t('loadFailedTitle')}
          message={t(isOnline ? 'loadFailed' : 'loadOffline')}
          isOffline={!isOnline}
          onRetry={retry}
        />
      );
    }
    if (status === 'loading') {
      return (
        <YStack gap="$3.5" paddingHorizontal="$page" paddingTop="$1">
          <Skeleton height={240} radius={RADII.card} />
          <ListSkeleton rowCount={3} />
        </YStack>
      );
    }
    if (!day) {
      return (
        <EmptyState
          illustration="photo"
          title={t('emptyTitle')}
          message={t('emptyMessage')}
          action={{ label: t('emptyAction'), icon: Plus, onPress: addExpense }}
        />
      );
    }
    return (
      <FlashList
        data={day.expenses}
        keyExtractor={({ id }) => id}
        // The key stops a recycled row from inheriting another's swipe position or open menu.
        renderItem={({ item: expense, index }) => (
          <CardSegment
            key={expense.id}
            isFirst={index === 0}
            isLast={index === day.expenses.length - 1}
          >
            <DayExpenseRow
              expense={expense}
              ledger={ledger}
              isCover={expense.id === day.cover?.id}
            />
          </CardSegment>
        )}
        ListHeaderComponent={
          <View paddingTop="$1" paddingBottom="$3.5">
            <DayHero date={date} day={day} currency={ledger.currency} />
          </View>
        }
        maintainVisibleContentPosition={{ disabled: true }}
        contentContainerStyle={{ paddingHorizontal: PAGE_MARGIN, paddingBottom: PAGE_MARGIN }}
      />
    );
  }

  return (
    <Screen
      isScrollable={false}
      header={
        <ScreenHeader
          title={formatDayTitle(date, today)}
          trailing={<IconButton icon={Plus} label={t('addExpense')} onPress={addExpense} />}
        />
      }
    >
      {renderContent()}
    </Screen>
  );
}
