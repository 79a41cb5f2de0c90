import type { DateRange } from '@daytile/domain/dates';
import { useState, type ReactElement } from 'react';

import type { Ledger } from '@/api/types';
import { ExpenseLoadState } from './ExpenseLoadState';
import { PeriodPager } from '@/components/ui/PeriodPager';
import { usePeriodReport } from '@/hooks/usePeriodReport';
import { isDateInRange, isSameRange, shiftPeriod, type Period } from '@/utils/periods';

import { BarExpensesCard } from './BarExpensesCard';
import { openExpenseList } from './open-expense-list';
import { PeriodBreakdown } from './PeriodBreakdown';
import { TotalCard } from './TotalCard';

export interface PeriodReportViewProps {
  ledger: Ledger;
  period: Period;
  payerId: string | undefined;
  onChangePeriod: (period: Period) => void;
}

export function PeriodReportView({
  ledger,
  period,
  payerId,
  onChangePeriod,
}: PeriodReportViewProps): ReactElement {
  const report = usePeriodReport(ledger, period, payerId);
  const [selectedRange, setSelectedRange] = useState<DateRange | null>(null);
  const selectedBar =
    report.chartData.bars.find((bar) => selectedRange && isSameRange(bar, selectedRange)) ?? null;
  const hasSelectedExpenses =
    selectedBar !== null && report.expenses.some(({ date }) => isDateInRange(date, selectedBar));

  function changePeriod(nextPeriod: Period): void {
    setSelectedRange(null);
    onChangePeriod(nextPeriod);
  }

  return (
    <PeriodPager
      periodKey={period.from}
      onStep={(step) => changePeriod(shiftPeriod(period, step))}
      style={{ gap: 12 }}
    >
      <TotalCard
        period={period}
        report={report}
        currency={ledger.currency}
        selectedBar={selectedBar}
        onSelectBar={setSelectedRange}
        onChangePeriod={changePeriod}
      />
      {hasSelectedExpenses && (
        <BarExpensesCard
          range={selectedBar}
          periodExpenses={report.expenses}
          onSeeAll={() => openExpenseList({ ...selectedBar, payerId })}
        />
      )}
      {report.status === 'ready' ? (
        <PeriodBreakdown ledger={ledger} period={period} payerId={payerId} spending={report} />
      ) : (
        <ExpenseLoadState status={report.status} onRetry={report.retry} />
      )}
    </PeriodPager>
  );
}
