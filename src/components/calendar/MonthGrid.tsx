import { createContext, memo, use, type ReactElement, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { Calendar, type DateData } from 'react-native-calendars';
import { AppText } from '@/components/ui/AppText';
import { useDateFormatter } from '@/hooks/useDateFormatter';
import { MONDAY } from '@/utils/calendar';
import { CELL_GAP, WEEKDAY_ROW_HEIGHT } from '@/utils/calendar-layout';
import { getPeriod, listSubranges } from '@/utils/periods';

export interface MonthGridProps {
  month: string;
  cellHeight: number;
  renderDay: (date: string) => ReactNode;
}

const CALENDAR_THEME = { calendarBackground: 'transparent', weekVerticalMargin: 0 };

/** `Calendar` remounts its cells when `dayComponent` changes, so their data comes by context. */
const GridContext = createContext<MonthGridProps | null>(null);

function GridDay({ date }: { date?: DateData }): ReactElement | null {
  const grid = use(GridContext);
  if (!grid || !date) return null;
  return (
    <View style={[styles.cell, { height: grid.cellHeight }]}>
      {grid.renderDay(date.dateString)}
    </View>
  );
}

function WeekdayRow(): ReactElement | null {
  const grid = use(GridContext);
  const { formatDate } = useDateFormatter();
  if (!grid) return null;

  return (
    <View aria-hidden style={styles.weekdays}>
      {listSubranges(getPeriod('week', `${grid.month}-01`)).map(({ from: date }) => (
        <AppText key={date} variant="micro" color="textMuted" align="center" flex={1}>
          {formatDate(date, 'weekdayNarrow')}
        </AppText>
      ))}
    </View>
  );
}

const MonthCalendar = memo(function MonthCalendar({ month }: { month: string }): ReactElement {
  return (
    <Calendar
      current={`${month}-01`}
      firstDay={MONDAY}
      hideExtraDays
      customHeader={WeekdayRow}
      dayComponent={GridDay}
      theme={CALENDAR_THEME}
      style={styles.calendar}
    />
  );
});

export function MonthGrid(props: MonthGridProps): ReactElement {
  return (
    <GridContext value={props}>
      <MonthCalendar key={props.month} month={props.month} />
    </GridContext>
  );
}

const styles = StyleSheet.create({
  calendar: { paddingLeft: 0, paddingRight: 0 },
  weekdays: { flexDirection: 'row', alignItems: 'center', height: WEEKDAY_ROW_HEIGHT },
  cell: { alignSelf: 'stretch', margin: CELL_GAP / 2 },
});
