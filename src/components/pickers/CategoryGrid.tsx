import { XStack } from '@tamagui/stacks';
import { useEffect, useRef, useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollView, View } from 'react-native';
import { useSafeAreaFrame } from 'react-native-safe-area-context';

import type { Category } from '@/api/types';

import { CATEGORY_COLUMN_COUNT, CategoryOption } from './CategoryOption';

export interface CategoryGridProps {
  categories: readonly Category[];
  selectedId: string | null;
  onSelect: (category: Category) => void;
  /** One row also has smaller icons. */
  rowCount?: 1 | 2;
}

const MAX_DOT_COUNT = 20;

/** Pages sideways when the categories do not fit in `rowCount` rows. */
export function CategoryGrid({
  categories,
  selectedId,
  onSelect,
  rowCount = 2,
}: CategoryGridProps): ReactElement {
  const { t } = useTranslation('entry');
  const scrollRef = useRef<ScrollView>(null);
  const [pageWidth, setPageWidth] = useState(useSafeAreaFrame().width);
  const [visiblePageIndex, setVisiblePageIndex] = useState(0);
  const pageSize = rowCount * CATEGORY_COLUMN_COUNT;
  const pages = Array.from({ length: Math.ceil(categories.length / pageSize) }, (_, index) =>
    categories.slice(index * pageSize, (index + 1) * pageSize),
  );
  const selectedPageIndex = pages.findIndex((page) => page.some(({ id }) => id === selectedId));
  const dotCount = pages.length > 1 ? Math.min(pages.length, MAX_DOT_COUNT) : 0;

  useEffect(() => {
    if (selectedPageIndex < 0) return;
    scrollRef.current?.scrollTo({ x: selectedPageIndex * pageWidth, animated: false });
  }, [selectedPageIndex, pageWidth]);

  return (
    <View role="radiogroup" aria-label={t('category.label')}>
      <ScrollView
        ref={scrollRef}
        horizontal
        pagingEnabled
        scrollEnabled={pages.length > 1}
        showsHorizontalScrollIndicator={false}
        keyboardShouldPersistTaps="handled"
        scrollEventThrottle={50}
        onLayout={({ nativeEvent: { layout } }) => layout.width > 0 && setPageWidth(layout.width)}
        onScroll={({ nativeEvent }) =>
          setVisiblePageIndex(Math.round(nativeEvent.contentOffset.x / pageWidth))
        }
      >
        {pages.map((page, pageIndex) => (
          <XStack key={pageIndex} width={pageWidth} flexWrap="wrap" paddingHorizontal="$2">
            {page.map((category) => (
              <CategoryOption
                key={category.id}
                role="radio"
                category={category}
                isSelected={category.id === selectedId}
                isCompact={rowCount === 1}
                onPress={() => onSelect(category)}
              />
            ))}
          </XStack>
        ))}
      </ScrollView>
      <XStack aria-hidden justifyContent="center" gap="$1" height="$1">
        {Array.from({ length: dotCount }, (_, dotIndex) => {
          const isCurrent = dotIndex === Math.min(visiblePageIndex, dotCount - 1);
          return (
            <XStack
              key={dotIndex}
              width={isCurrent ? '$3' : '$1'}
              borderRadius="$full"
              backgroundColor={isCurrent ? '$textMuted' : '$borderStrong'}
            />
          );
        })}
      </XStack>
    </View>
  );
}
