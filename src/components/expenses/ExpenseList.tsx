import type { CurrencyCode } from '@daytile/domain/currencies';
import { fromMinorUnits } from '@daytile/domain/money';
import { FlashList, type FlashListRef, type ListRenderItemInfo } from '@shopify/flash-list';
import { XStack } from '@tamagui/stacks';
import { memo, useCallback, useLayoutEffect, useMemo, useRef, type ReactElement } from 'react';
import type { Expense } from '@/api/types';
import { AppText } from '@/components/ui/AppText';
import { CardSegment } from '@/components/ui/CardSegment';
import { PAGE_MARGIN } from '@/constants/theme';
import { useDateFormatter } from '@/hooks/useDateFormatter';
import { useMoneyFormatter } from '@/hooks/useMoneyFormatter';
import { useToday } from '@/hooks/useToday';
import { listDaysNewestFirst } from '@/utils/expense-days';
import { summarizeSpending } from '@/utils/spending-summary';
import { ExpenseRow } from './ExpenseRow';

export interface ExpenseListProps {
  /** In any order; they are shown newest first. */
  expenses: readonly Expense[];
  /** The ledger's currency, for the day totals. */
  currency: CurrencyCode;
  /** Scrolls with the list. */
  header?: ReactElement;
  /** A change returns the list to its top; a `key` would also discard the recycled rows. */
  scrollResetKey?: string;
}

interface DayItem {
  type: 'day';
  date: string;
  expenses: Expense[];
}

interface RowItem {
  type: 'row';
  expense: Expense;
  isFirst: boolean;
  isLast: boolean;
}

type ListItem = DayItem | RowItem;

function createListItems(expenses: readonly Expense[]): ListItem[] {
  return listDaysNewestFirst(expenses).flatMap((day) => [
    { type: 'day' as const, ...day },
    ...day.expenses.map((expense, index) => ({
      type: 'row' as const,
      expense,
      isFirst: index === 0,
      isLast: index === day.expenses.length - 1,
    })),
  ]);
}

function DayHeading({ day, currency }: { day: DayItem; currency: CurrencyCode }): ReactElement {
  const { formatDayTitle } = useDateFormatter();
  const { formatMoney } = useMoneyFormatter();
  const today = useToday();
  const { total } = summarizeSpending(day.expenses, currency);

  return (
    <XStack gap="$3" paddingHorizontal="$1.5" paddingTop="$4" paddingBottom="$2">
      <AppText role="heading" variant="captionStrong" color="textMuted" numberOfLines={1} flex={1}>
        {formatDayTitle(day.date, today)}
      </AppText>
      <AppText variant="captionStrong" color="textMuted" isTabular>
        {formatMoney(fromMinorUnits(total, currency), currency)}
      </AppText>
    </XStack>
  );
}

/** A virtualised list with its own page margins, for a `Screen` that does not scroll. */
export const ExpenseList = memo(function ExpenseList({
  expenses,
  currency,
  header,
  scrollResetKey,
}: ExpenseListProps): ReactElement {
  const listRef = useRef<FlashListRef<ListItem>>(null);
  const items = useMemo(() => createListItems(expenses), [expenses]);
  const renderItem = useCallback(
    ({ item }: ListRenderItemInfo<ListItem>) =>
      item.type === 'day' ? (
        <DayHeading day={item} currency={currency} />
      ) : (
        <CardSegment isFirst={item.isFirst} isLast={item.isLast}>
          <ExpenseRow expense={item.expense} />
        </CardSegment>
      ),
    [currency],
  );

  useLayoutEffect(() => listRef.current?.scrollToTop(), [scrollResetKey]);

  return (
    <FlashList
      ref={listRef}
      data={items}
      keyExtractor={(item) => (item.type === 'day' ? item.date : item.expense.id)}
      getItemType={({ type }) => type}
      renderItem={renderItem}
      ListHeaderComponent={header}
      maintainVisibleContentPosition={{ disabled: true }}
      keyboardShouldPersistTaps="handled"
      keyboardDismissMode="on-drag"
      contentContainerStyle={{ paddingHorizontal: PAGE_MARGIN, paddingBottom: PAGE_MARGIN }}
    />
  );
});
