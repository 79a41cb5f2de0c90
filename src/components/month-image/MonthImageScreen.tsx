import Share from 'lucide-react-native/icons/share';
import { useRef, useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useWindowDimensions, type View } from 'react-native';
import { Button } from '@/components/ui/Button';
import { Card } from '@/components/ui/Card';
import { EmptyState } from '@/components/ui/EmptyState';
import { ErrorState } from '@/components/ui/ErrorState';
import { InlineMessage } from '@/components/ui/InlineMessage';
import { ListRow } from '@/components/ui/ListRow';
import { ListSection } from '@/components/ui/ListSection';
import { Screen } from '@/components/ui/Screen';
import { ScreenHeader } from '@/components/ui/ScreenHeader';
import { Skeleton } from '@/components/ui/Skeleton';
import { Switch } from '@/components/ui/Switch';
import { RADII } from '@/constants/theme';
import { useActiveLedger } from '@/hooks/useActiveLedger';
import { useAsyncAction } from '@/hooks/useAsyncAction';
import { useCalendarMonth } from '@/hooks/useCalendarMonth';
import { useDateFormatter } from '@/hooks/useDateFormatter';
import { useServices } from '@/hooks/useServices';
import { countWeeksInMonth } from '@/utils/calendar';
import { fitCellHeight } from '@/utils/calendar-layout';
import { navigateBack } from '@/utils/navigation';
import { MonthImage } from './MonthImage';

export interface MonthImageScreenProps {
  month: string;
}

/** Gives every month's picture the same proportions, whatever its week count or the phone's height. */
const GRID_HEIGHT_PER_WINDOW_WIDTH = 0.98;

export function MonthImageScreen({ month }: MonthImageScreenProps): ReactElement {
  const { t } = useTranslation(['home', 'common']);
  const { formatDate } = useDateFormatter();
  const { viewSnapshot, sharing } = useServices();
  const { width } = useWindowDimensions();
  const ledger = useActiveLedger();
  const { status, expenses, calendar, retry } = useCalendarMonth(ledger, month);
  const imageRef = useRef<View>(null);
  const [areAmountsShown, setAreAmountsShown] = useState(false);
  const header = <ScreenHeader title={t('monthImage.title')} leading="close" />;

  const imageSharing = useAsyncAction(async () => {
    if (!imageRef.current) return;
    await sharing.shareFile(await viewSnapshot.captureView(imageRef.current), 'image/png');
  });

  if (status !== 'ready' || expenses.length === 0) {
    return (
      <Screen header={header}>
        {status === 'loading' && <Skeleton height={width * 1.25} radius={RADII.card} />}
        {status === 'error' && <ErrorState message={t('loadFailed')} onRetry={retry} />}
        {status === 'ready' && (
          <EmptyState
            illustration="photo"
            title={t('emptyMonth', { month: formatDate(month, 'month') })}
            message={t('monthImage.emptyMessage')}
            action={{ label: t('monthImage.backToCalendar'), onPress: navigateBack }}
          />
        )}
      </Screen>
    );
  }

  return (
    <Screen
      header={header}
      footer={
        <>
          {imageSharing.error && (
            <InlineMessage tone="danger" message={t('monthImage.shareFailed')} />
          )}
          <ListSection>
            <ListRow
              title={t('monthImage.showAmounts')}
              subtitle={t(areAmountsShown ? 'monthImage.amountsShown' : 'monthImage.amountsHidden')}
              trailing={
                <Switch
                  label={t('monthImage.showAmounts')}
                  value={areAmountsShown}
                  onChange={setAreAmountsShown}
                />
              }
            />
          </ListSection>
          <Button
            label={t('monthImage.share')}
            icon={Share}
            isLoading={imageSharing.isPending}
            onPress={imageSharing.run}
          />
        </>
      }
    >
      <Card padding={0} overflow="hidden" marginVertical="auto">
        <MonthImage
          ref={imageRef}
          ledger={ledger}
          month={month}
          calendar={calendar}
          cellHeight={fitCellHeight(
            { width, height: width * GRID_HEIGHT_PER_WINDOW_WIDTH },
            countWeeksInMonth(month),
          )}
          areAmountsShown={areAmountsShown}
        />
      </Card>
    </Screen>
  );
}
