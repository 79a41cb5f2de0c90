import { DEFAULT_CATEGORIES } from '@daytile/domain/categories';
import { XStack, YStack } from '@tamagui/stacks';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, useWindowDimensions } from 'react-native';

import type { Ledger } from '@/api/types';
import { AppText } from '@/components/ui/AppText';
import { Button } from '@/components/ui/Button';
import { Card } from '@/components/ui/Card';
import { CategoryIcon } from '@/components/ui/CategoryIcon';
import { Touchable } from '@/components/ui/Touchable';
import { MIN_TARGET_SIZE } from '@/constants/theme';
import { useCategories } from '@/hooks/useCategories';
import { useCategoryName } from '@/hooks/useCategoryName';
import { useMinorUnitsFormatter } from '@/hooks/useMinorUnitsFormatter';
import { listCategoryShares, type SpendingSummary } from '@/utils/spending-summary';

import { DonutChart } from './DonutChart';

const COLLAPSED_ROW_COUNT = 4;
/** With less room than this, at the default text size, the legend moves below the donut. */
const MIN_LEGEND_WIDTH = 156;

export interface CategoryCardProps {
  ledger: Ledger;
  summary: SpendingSummary;
  onSelect: (categoryId: string) => void;
}

export function CategoryCard({
  ledger,
  summary,
  onSelect,
}: CategoryCardProps): ReactElement | null {
  const { t } = useTranslation('analytics');
  const { fontScale } = useWindowDimensions();
  const categories = useCategories(ledger.id);
  const getCategoryName = useCategoryName();
  const formatMinorUnits = useMinorUnitsFormatter(ledger.currency);
  const [isExpanded, setIsExpanded] = useState(false);

  const shares = listCategoryShares(summary).map((share) => {
    const category = categories.find(({ id }) => id === share.categoryId);
    const { color } = category ?? DEFAULT_CATEGORIES.other;
    return { ...share, category, color, name: getCategoryName(category) };
  });
  const [largestShare] = shares;
  if (!largestShare) return null;
  const isCollapsible = shares.length > COLLAPSED_ROW_COUNT + 1;
  const visibleShares =
    isCollapsible && !isExpanded ? shares.slice(0, COLLAPSED_ROW_COUNT) : shares;

  return (
    <Card paddingTop="$2" paddingBottom={isCollapsible ? '$1' : '$2'}>
      <XStack flexWrap="wrap" justifyContent="center" columnGap="$4">
        <YStack paddingVertical="$2" justifyContent="center">
          <DonutChart
            segments={shares}
            label={t('categories.chartLabel', {
              name: largestShare.name,
              percent: largestShare.percent,
            })}
            centerValue={`${largestShare.percent}%`}
            centerCaption={largestShare.name}
          />
        </YStack>
        <YStack
          justifyContent="center"
          flexGrow={1}
          flexShrink={1}
          flexBasis={isCollapsible && isExpanded ? '100%' : MIN_LEGEND_WIDTH * fontScale}
        >
          {visibleShares.map((share) => (
            <Touchable
              key={share.categoryId}
              label={`${share.name}, ${share.percent}%, ${formatMinorUnits(share.total)}`}
              feedback="fade"
              onPress={() => onSelect(share.categoryId)}
              style={styles.legendRow}
            >
              <CategoryIcon category={share.category} size={28} />
              <YStack flex={1}>
                <XStack gap="$1.5">
                  <AppText variant="label" weight="medium" numberOfLines={1} flex={1}>
                    {share.name}
                  </AppText>
                  <AppText variant="label" isTabular>
                    {share.percent}%
                  </AppText>
                </XStack>
                <AppText variant="caption" color="textMuted" numberOfLines={1} adjustsFontSizeToFit>
                  {formatMinorUnits(share.total)}
                </AppText>
              </YStack>
            </Touchable>
          ))}
        </YStack>
      </XStack>
      {isCollapsible && (
        <Button
          variant="plain"
          size="small"
          label={
            isExpanded
              ? t('categories.showFewer')
              : t('categories.showAll', { count: shares.length })
          }
          onPress={() => setIsExpanded(!isExpanded)}
        />
      )}
    </Card>
  );
}

const styles = StyleSheet.create({
  legendRow: { flexDirection: 'row', alignItems: 'center', gap: 8, minHeight: MIN_TARGET_SIZE },
});
