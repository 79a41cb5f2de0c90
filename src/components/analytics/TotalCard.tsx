import type { CurrencyCode } from '@daytile/domain/currencies';
import { fromMinorUnits } from '@daytile/domain/money';
import { XStack, YStack } from '@tamagui/stacks';
import type { ReactElement } from 'react';

import { Amount } from '@/components/ui/Amount';
import { AppText } from '@/components/ui/AppText';
import { Card } from '@/components/ui/Card';
import { Skeleton } from '@/components/ui/Skeleton';
import type { PeriodReport } from '@/hooks/usePeriodReport';
import { useRangeFormatter } from '@/hooks/useRangeFormatter';
import type { ChartBar } from '@/utils/bar-chart';
import type { Period } from '@/utils/periods';

import { BarChart } from './BarChart';
import { ChangeCaption } from './ChangeCaption';
import { PendingRateBadge } from './PendingRateBadge';
import { PeriodArrows } from './PeriodArrows';

const AMOUNT_SIZE = 34;

export interface TotalCardProps {
  period: Period;
  report: PeriodReport;
  currency: CurrencyCode;
  selectedBar: ChartBar | null;
  onSelectBar: (bar: ChartBar | null) => void;
  onChangePeriod: (period: Period) => void;
}

export function TotalCard({
  period,
  report: { status, summary, chartData, changePercent },
  currency,
  selectedBar,
  onSelectBar,
  onChangePeriod,
}: TotalCardProps): ReactElement {
  const formatRange = useRangeFormatter();

  return (
    <Card gap="$3">
      <YStack gap="$0.5">
        <XStack alignItems="flex-start" marginRight={-10}>
          <YStack flex={1}>
            <AppText role="heading" aria-live="polite" variant="label" color="textMuted">
              {formatRange(period)}
            </AppText>
            {status === 'ready' && (
              <Amount
                testID="period-total"
                amount={fromMinorUnits(summary.total, currency)}
                currency={currency}
                size={AMOUNT_SIZE}
                shouldCountUp
              />
            )}
            {status === 'loading' && (
              <YStack paddingTop="$2">
                <Skeleton width="70%" height={AMOUNT_SIZE} />
              </YStack>
            )}
          </YStack>
          <PeriodArrows period={period} onChange={onChangePeriod} />
        </XStack>
        {changePercent !== null && <ChangeCaption period={period} changePercent={changePercent} />}
        <PendingRateBadge count={summary.pendingCount} />
      </YStack>
      {status === 'loading' && <Skeleton height={144} />}
      {status === 'ready' && (
        <BarChart
          period={period}
          data={chartData}
          currency={currency}
          selectedBar={selectedBar}
          onSelectBar={onSelectBar}
        />
      )}
    </Card>
  );
}
