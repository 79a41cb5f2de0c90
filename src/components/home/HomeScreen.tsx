import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollView, StyleSheet, useWindowDimensions, View } from 'react-native';
import { BudgetBar } from '@/components/budget/BudgetBar';
import { ExpenseCard } from '@/components/expenses/ExpenseCard';
import { AppText } from '@/components/ui/AppText';
import { InlineMessage } from '@/components/ui/InlineMessage';
import { PeriodPager } from '@/components/ui/PeriodPager';
import { Screen } from '@/components/ui/Screen';
import { ADD_BUTTON_OVERLAP, PAGE_MARGIN } from '@/constants/theme';
import { useActiveLedger } from '@/hooks/useActiveLedger';
import { useCalendarMonth } from '@/hooks/useCalendarMonth';
import { useDateFormatter } from '@/hooks/useDateFormatter';
import { useHomeMonth } from '@/hooks/useHomeMonth';
import { useMeasuredSize } from '@/hooks/useMeasuredSize';
import { findLatestExpense } from '@/utils/calendar';
import { layOutMonth } from '@/utils/calendar-layout';
import { FirstExpenseHint } from './FirstExpenseHint';
import { HomeHeader } from './HomeHeader';
import { MonthPages } from './MonthPages';
import { MonthSummary } from './MonthSummary';
import { useHomeAlert } from './useHomeAlert';

const GRID_MARGIN = 10;
const SECTION_GAP = 8;
const CARD_HEIGHT = 70 + SECTION_GAP;

export function HomeScreen(): ReactElement {
  const { t } = useTranslation('home');
  const { formatDate } = useDateFormatter();
  const { fontScale } = useWindowDimensions();
  const ledger = useActiveLedger();
  const homeMonth = useHomeMonth();
  const { month } = homeMonth;
  const { status, expenses, calendar, retry } = useCalendarMonth(ledger, month);
  const alert = useHomeAlert(status === 'error', retry);
  const [viewport, measureArea] = useMeasuredSize();

  const area = viewport && { ...viewport, width: viewport.width - 2 * GRID_MARGIN };
  const isEmpty = status === 'ready' && expenses.length === 0;
  const hasHint = isEmpty && !ledger.hasExpenses && alert === null;
  const latestExpense = findLatestExpense(expenses);
  const cardHeight = hasHint || alert ? null : CARD_HEIGHT * Math.max(fontScale, 1);
  const hasCard = area !== null && layOutMonth(month, area, cardHeight).hasCard;

  return (
    <Screen isTab isScrollable={false} header={<HomeHeader month={month} />}>
      <MonthSummary
        homeMonth={homeMonth}
        status={status}
        calendar={calendar}
        currency={ledger.currency}
      />
      <View style={styles.budget}>
        <BudgetBar
          ledger={ledger}
          month={month}
          spentAmount={status === 'ready' ? calendar.total : null}
        />
      </View>
      <ScrollView
        testID="calendar-area"
        style={styles.area}
        contentContainerStyle={styles.areaContent}
        alwaysBounceVertical={false}
        showsVerticalScrollIndicator={false}
        onLayout={measureArea}
      >
        {area && (
          <PeriodPager periodKey={month} onStep={homeMonth.stepMonth}>
            <MonthPages
              key={ledger.id}
              ledger={ledger}
              homeMonth={homeMonth}
              getCellHeight={(pageMonth) => layOutMonth(pageMonth, area, cardHeight).cellHeight}
            />
          </PeriodPager>
        )}
        {hasCard && (
          <View style={styles.card}>
            {latestExpense && <ExpenseCard expense={latestExpense} />}
            {isEmpty && (
              <AppText variant="callout" color="textMuted" align="center">
                {t('emptyMonth', { month: formatDate(month, 'month') })}
              </AppText>
            )}
          </View>
        )}
      </ScrollView>
      <View style={styles.footer}>
        {alert && <InlineMessage {...alert} />}
        {hasHint && <FirstExpenseHint />}
      </View>
    </Screen>
  );
}

const styles = StyleSheet.create({
  budget: { paddingHorizontal: PAGE_MARGIN },
  area: { flex: 1, marginTop: 2, marginBottom: SECTION_GAP / 2 },
  areaContent: { flexGrow: 1, paddingHorizontal: GRID_MARGIN },
  card: {
    flex: 1,
    justifyContent: 'center',
    marginHorizontal: PAGE_MARGIN - GRID_MARGIN,
    paddingTop: SECTION_GAP,
  },
  footer: { paddingHorizontal: PAGE_MARGIN, paddingBottom: ADD_BUTTON_OVERLAP + SECTION_GAP / 2 },
});
