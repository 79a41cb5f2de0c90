import type { ReactElement } from 'react';
import { View } from 'react-native';
import type { Ledger } from '@/api/types';
import type { HomeMonth } from '@/hooks/useHomeMonth';
import { usePreloadedMonths } from '@/hooks/usePreloadedMonths';
import { MonthPage } from './MonthPage';

export interface MonthPagesProps {
  ledger: Ledger;
  homeMonth: HomeMonth;
  getCellHeight: (month: string) => number;
}

/** Keeps the adjacent months rendered but hidden, so that a swipe renders no tile. */
export function MonthPages({
  ledger,
  homeMonth: { month: visibleMonth, savedExpense },
  getCellHeight,
}: MonthPagesProps): ReactElement[] {
  return usePreloadedMonths(ledger.id, visibleMonth).map((month) => (
    <View key={month} style={{ display: month === visibleMonth ? 'flex' : 'none' }}>
      <MonthPage
        ledgerId={ledger.id}
        currency={ledger.currency}
        month={month}
        cellHeight={getCellHeight(month)}
        savedExpense={month === visibleMonth ? savedExpense : null}
      />
    </View>
  ));
}
