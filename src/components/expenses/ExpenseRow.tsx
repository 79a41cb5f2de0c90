import { router } from 'expo-router';
import CircleAlert from 'lucide-react-native/icons/circle-alert';
import Clock from 'lucide-react-native/icons/clock';
import CloudUpload from 'lucide-react-native/icons/cloud-upload';
import Repeat from 'lucide-react-native/icons/repeat';
import RotateCw from 'lucide-react-native/icons/rotate-cw';
import { memo, type ReactElement, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import type { Expense, Media, UploadState } from '@/api/types';
import { AppText } from '@/components/ui/AppText';
import { Badge } from '@/components/ui/Badge';
import { IconButton } from '@/components/ui/IconButton';
import { showToast } from '@/components/ui/show-toast';
import { Touchable } from '@/components/ui/Touchable';
import { useAccount } from '@/hooks/useAccount';
import { useErrorMessage } from '@/hooks/useErrorMessage';
import { useExpenseLabels } from '@/hooks/useExpenseLabels';
import { useUploadState } from '@/hooks/useUploadState';
import { ExpenseSubtitle } from './ExpenseSubtitle';
import { ExpenseThumbnail } from './ExpenseThumbnail';

export interface ExpenseRowProps {
  expense: Expense;
  /** Starts the second line, where the list does not already show the date. */
  dateText?: string;
  /** Opens the expense by default. */
  onPress?: () => void;
  onLongPress?: () => void;
  /** A separate control at the right edge; Retry upload replaces it while an upload has failed. */
  trailing?: ReactNode;
}

const STATUS_BADGES = {
  uploadFailed: { icon: CircleAlert, tone: 'danger' },
  ratePending: { icon: Clock, tone: 'warning' },
  waitingToUpload: { icon: CloudUpload, tone: 'accent' },
  uploading: { icon: CloudUpload, tone: 'accent' },
  recurring: { icon: Repeat, tone: 'neutral' },
} as const;

const LONG_AMOUNT_LENGTH = 13;

type ExpenseStatus = keyof typeof STATUS_BADGES;

/** A row has room for one badge: the most urgent. */
function getExpenseStatus(expense: Expense, uploadState: UploadState | null): ExpenseStatus | null {
  if (uploadState === 'failed') return 'uploadFailed';
  if (expense.amountInLedgerCurrency === null) return 'ratePending';
  if (uploadState === 'local') return 'waitingToUpload';
  if (uploadState === 'uploading') return 'uploading';
  return expense.recurringId === null ? null : 'recurring';
}

function RetryUploadButton({ media }: { media: Media }): ReactElement {
  const { t } = useTranslation();
  const { uploads } = useAccount();
  const getErrorMessage = useErrorMessage();

  function retryUpload(): void {
    uploads
      .retry(media)
      .catch((error: unknown) => showToast({ tone: 'danger', message: getErrorMessage(error) }));
  }

  return (
    <IconButton
      icon={RotateCw}
      label={t('expense.retryUpload')}
      variant="plain"
      color="danger"
      onPress={retryUpload}
    />
  );
}

export const ExpenseRow = memo(function ExpenseRow({
  expense,
  dateText,
  onPress = () => router.push(`/expenses/${expense.id}`),
  onLongPress,
  trailing,
}: ExpenseRowProps): ReactElement {
  const { t } = useTranslation();
  const { categoryName, description, attribution, details, amount, originalAmount } =
    useExpenseLabels(expense);
  const status = getExpenseStatus(expense, useUploadState(expense.media));
  const statusText = status && t(`expense.${status}`);
  const subtitle = [dateText, ...details].filter(Boolean).join(' · ');
  const isStatusUrgent = status !== null && status !== 'recurring';
  const failedMedia = status === 'uploadFailed' ? expense.media : null;

  return (
    <View style={styles.row}>
      <Touchable
        label={[categoryName, amount, originalAmount, subtitle, statusText]
          .filter(Boolean)
          .join(', ')}
        feedback="highlight"
        onPress={() => onPress()}
        onLongPress={onLongPress}
        style={[styles.content, Boolean(trailing ?? failedMedia) && styles.beforeControl]}
      >
        <ExpenseThumbnail expense={expense} />
        <View style={styles.description}>
          <AppText variant="bodyStrong" numberOfLines={1}>
            {categoryName}
          </AppText>
          {subtitle !== '' && (
            <ExpenseSubtitle
              text={[dateText, description].filter(Boolean).join(' · ')}
              attribution={attribution}
            />
          )}
        </View>
        <View style={styles.figures}>
          <AppText
            variant={amount.length > LONG_AMOUNT_LENGTH ? 'captionStrong' : 'bodyStrong'}
            isTabular
            align="right"
            style={styles.amount}
          >
            {amount}
          </AppText>
          {originalAmount && !isStatusUrgent && (
            <AppText variant="caption" color="textMuted" isTabular numberOfLines={1}>
              {originalAmount}
            </AppText>
          )}
          {statusText && (isStatusUrgent || !originalAmount) && (
            <Badge isPlain text={statusText} {...STATUS_BADGES[status]} />
          )}
        </View>
      </Touchable>
      {failedMedia ? <RetryUploadButton media={failedMedia} /> : trailing}
    </View>
  );
});

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center' },
  content: {
    flex: 1,
    flexDirection: 'row',
    alignItems: 'center',
    gap: 12,
    paddingVertical: 11,
    paddingLeft: 14,
    paddingRight: 14,
  },
  beforeControl: { paddingRight: 0 },
  description: { flex: 1, gap: 1, minWidth: 48 },
  figures: { flexShrink: 1, alignItems: 'flex-end', gap: 1 },
  amount: { letterSpacing: -0.4 },
});
