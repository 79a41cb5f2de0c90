import { XStack, YStack } from '@tamagui/stacks';
import { router } from 'expo-router';
import Lock from 'lucide-react-native/icons/lock';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import type { Expense, Ledger } from '@/api/types';
import { MediaImage } from '@/components/expenses/MediaImage';
import { Amount } from '@/components/ui/Amount';
import { AppText } from '@/components/ui/AppText';
import { CategoryIcon } from '@/components/ui/CategoryIcon';
import { InlineMessage } from '@/components/ui/InlineMessage';
import { ListRow } from '@/components/ui/ListRow';
import { ListSection } from '@/components/ui/ListSection';
import { Screen } from '@/components/ui/Screen';
import { ScreenHeader } from '@/components/ui/ScreenHeader';
import { Touchable } from '@/components/ui/Touchable';
import { RADII } from '@/constants/theme';
import { useDateFormatter } from '@/hooks/useDateFormatter';
import { useExpenseCategory } from '@/hooks/useExpenseCategory';
import { useExpenseLabels } from '@/hooks/useExpenseLabels';
import { useMemberName } from '@/hooks/useMemberName';
import { useRateEquation } from '@/hooks/useRateEquation';
import { useThemeColors } from '@/hooks/useThemeColors';
import { listActiveMembers } from '@/utils/members';

export interface ReadOnlyExpenseProps {
  expense: Expense;
  ledger: Ledger;
}

export function ReadOnlyExpense({ expense, ledger }: ReadOnlyExpenseProps): ReactElement {
  const { t } = useTranslation(['entry', 'common']);
  const colors = useThemeColors();
  const { formatDate } = useDateFormatter();
  const formatEquation = useRateEquation();
  const getMemberName = useMemberName();
  const category = useExpenseCategory(expense);
  const labels = useExpenseLabels(expense);
  const { media, authorId, currency, fxRate } = expense;
  const author = getMemberName(ledger, authorId);
  const owner = getMemberName(ledger, ledger.ownerId);
  const isOwnerOnly =
    authorId === ledger.ownerId ||
    !listActiveMembers(ledger).some(({ userId }) => userId === authorId);

  return (
    <Screen header={<ScreenHeader title={t('readOnly.title')} />}>
      {media && (
        <Touchable
          label={t('media.view')}
          feedback="fade"
          onPress={() => router.push(`/media/${expense.id}`)}
          style={[styles.media, { backgroundColor: colors.border }]}
        >
          <MediaImage media={media} quality="full" />
        </Touchable>
      )}
      <XStack alignItems="center" gap="$3">
        <CategoryIcon category={category} size={56} />
        <YStack flex={1}>
          <AppText variant="label" color="textMuted">
            {labels.categoryName}
          </AppText>
          <Amount amount={expense.amount} currency={currency} size={36} />
        </YStack>
      </XStack>
      <InlineMessage
        tone="neutral"
        icon={Lock}
        message={
          isOwnerOnly
            ? t('readOnly.reasonOwner', { owner })
            : t('readOnly.reason', { author, owner })
        }
      />
      <ListSection>
        {expense.note ? <ListRow title={t('details.note')} subtitle={expense.note} /> : null}
        {expense.placeLabel ? (
          <ListRow title={t('details.place')} subtitle={expense.placeLabel} />
        ) : null}
        {currency !== ledger.currency && (
          <ListRow
            title={t('rate.title')}
            subtitle={fxRate ? formatEquation(fxRate, currency, ledger.currency) : undefined}
            value={fxRate ? labels.amount : t('common:expense.ratePending')}
          />
        )}
        <ListRow title={t('date.title')} value={formatDate(expense.date, 'fullShort')} />
        <ListRow
          title={t('readOnly.type')}
          value={expense.isFixed ? t('common:fixed') : t('common:variable')}
        />
        <ListRow title={t('payer.field')} value={getMemberName(ledger, expense.payerId)} />
        <ListRow title={t('readOnly.author')} value={author} />
      </ListSection>
    </Screen>
  );
}

const styles = StyleSheet.create({
  media: { aspectRatio: 1.5, borderRadius: RADII.card, overflow: 'hidden' },
});
