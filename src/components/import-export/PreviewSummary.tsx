import { View } from '@tamagui/core';
import { XStack } from '@tamagui/stacks';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import type { Ledger } from '@/api/types';
import { Amount } from '@/components/ui/Amount';
import { AppText } from '@/components/ui/AppText';
import { Card } from '@/components/ui/Card';
import { CategoryIcon } from '@/components/ui/CategoryIcon';
import { InlineMessage } from '@/components/ui/InlineMessage';
import { ListRow } from '@/components/ui/ListRow';
import { ListSection } from '@/components/ui/ListSection';
import { useCategories } from '@/hooks/useCategories';
import { useCategoryName } from '@/hooks/useCategoryName';
import { useDateFormatter } from '@/hooks/useDateFormatter';
import { useLedgerName } from '@/hooks/useLedgerName';
import { useMoneyFormatter } from '@/hooks/useMoneyFormatter';
import type { ImportPreview } from './types';

export interface PreviewSummaryProps {
  preview: ImportPreview;
  ledger: Ledger;
}

export function PreviewSummary({ preview, ledger }: PreviewSummaryProps): ReactElement {
  const { t } = useTranslation('importExport');
  const { formatDate } = useDateFormatter();
  const { formatMoney } = useMoneyFormatter();
  const getLedgerName = useLedgerName();
  const getCategoryName = useCategoryName();
  const categories = useCategories(ledger.id);
  const { dateRange, newCategories } = preview;
  const rangeEnds = dateRange ? [...new Set([dateRange.from, dateRange.to])] : [];

  return (
    <>
      <Card gap="$1" paddingVertical="$5">
        <AppText role="heading" weight="medium" color="textMuted" align="center">
          {t('preview.summary', { count: preview.expenseCount, ledger: getLedgerName(ledger) })}
        </AppText>
        <Amount
          amount={preview.total}
          currency={ledger.currency}
          align="center"
          testID="import-total"
        />
        <AppText variant="callout" color="textMuted" align="center">
          {rangeEnds.map((date) => formatDate(date, 'fullShort')).join(' – ')}
        </AppText>
      </Card>
      {preview.notices.map(({ code, rowCount }) => (
        <InlineMessage
          key={code}
          tone={code === 'current_rate' ? 'accent' : 'warning'}
          message={t(`notices.${code}`, { count: rowCount })}
        />
      ))}
      <ListSection title={t('preview.firstRows')}>
        {preview.expenses.map(
          ({ rowNumber, categoryId, categoryName, note, date, amount, currency }) => {
            const category = categories.find(({ id }) => id === categoryId);
            const name = category ? getCategoryName(category) : categoryName;
            return (
              <ListRow
                key={rowNumber}
                leading={
                  <CategoryIcon
                    category={
                      category ?? newCategories.find((candidate) => candidate.name === categoryName)
                    }
                  />
                }
                title={note ?? name}
                subtitle={[note && name, formatDate(date, 'fullShort')].filter(Boolean).join(' · ')}
                trailing={
                  <AppText variant="bodyStrong" isTabular>
                    {formatMoney(amount, currency)}
                  </AppText>
                }
              />
            );
          },
        )}
      </ListSection>
      {newCategories.length > 0 && (
        <ListSection title={t('preview.newCategories')} detail={String(newCategories.length)}>
          <XStack flexWrap="wrap" gap="$2" padding="$3.5">
            {newCategories.map(({ name, color }) => (
              <XStack
                key={name}
                alignItems="center"
                gap="$2"
                paddingHorizontal="$3"
                paddingVertical="$1.5"
                borderRadius="$full"
                backgroundColor="$fill"
              >
                <View
                  width={8}
                  height={8}
                  borderRadius="$full"
                  style={{ backgroundColor: color }}
                />
                <AppText variant="label" weight="medium">
                  {name}
                </AppText>
              </XStack>
            ))}
          </XStack>
        </ListSection>
      )}
    </>
  );
}
