import { FlashList } from '@shopify/flash-list';
import { XStack } from '@tamagui/stacks';
import { router } from 'expo-router';
import { memo, type ReactElement } from 'react';
import { useSafeAreaFrame } from 'react-native-safe-area-context';

import type { Expense } from '@/api/types';
import { ExpenseThumbnail } from '@/components/expenses/ExpenseThumbnail';
import { AppText } from '@/components/ui/AppText';
import { Touchable } from '@/components/ui/Touchable';
import { PAGE_MARGIN, RADII } from '@/constants/theme';
import { useDateFormatter } from '@/hooks/useDateFormatter';
import { useExpenseLabels } from '@/hooks/useExpenseLabels';
import { useToday } from '@/hooks/useToday';

export interface PhotoGridProps {
  expenses: readonly Expense[];
}

const COLUMN_COUNT = 3;
const TILE_MARGIN = 2;
const GRID_PADDING = PAGE_MARGIN - TILE_MARGIN;

function PhotoTile({ expense, size }: { expense: Expense; size: number }): ReactElement {
  const { categoryName, amount, details } = useExpenseLabels(expense);
  const date = useDateFormatter().formatRelativeDate(expense.date, useToday());
  return (
    <Touchable
      label={[categoryName, amount, date, ...details].join(', ')}
      onPress={() => router.push(`/expenses/${expense.id}`)}
      style={{ width: size, margin: TILE_MARGIN }}
    >
      <ExpenseThumbnail expense={expense} size={size} radius={RADII.button} />
      <XStack position="absolute" left="$1.5" right="$1.5" bottom="$1.5">
        <XStack
          flexShrink={1}
          paddingHorizontal="$2"
          paddingVertical="$1"
          borderRadius="$full"
          backgroundColor="$card"
        >
          <AppText variant="micro" isTabular numberOfLines={1}>
            {amount}
          </AppText>
        </XStack>
      </XStack>
    </Touchable>
  );
}

export const PhotoGrid = memo(function PhotoGrid({ expenses }: PhotoGridProps): ReactElement {
  const { width } = useSafeAreaFrame();
  const tileSize = (width - 2 * GRID_PADDING) / COLUMN_COUNT - 2 * TILE_MARGIN;
  return (
    <FlashList
      data={expenses}
      numColumns={COLUMN_COUNT}
      keyExtractor={({ id }) => id}
      renderItem={({ item }) => <PhotoTile expense={item} size={tileSize} />}
      maintainVisibleContentPosition={{ disabled: true }}
      keyboardShouldPersistTaps="handled"
      keyboardDismissMode="on-drag"
      contentContainerStyle={{ paddingHorizontal: GRID_PADDING, paddingVertical: 8 }}
    />
  );
});
