import { useMemo, useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useWindowDimensions } from 'react-native';
import Animated from 'react-native-reanimated';
import type { Category } from '@/api/types';
import { Card } from '@/components/ui/Card';
import { ListFootnote, ListTitle } from '@/components/ui/ListCaption';
import { PAGE_MARGIN } from '@/constants/theme';
import { CategoryRow } from './CategoryRow';
import { DraggableRow } from './DraggableRow';
import { useRowDrag } from './useRowDrag';

export interface CategoryListProps {
  title: string;
  categories: Category[];
  onMove: (categoryId: string, index: number) => void;
}

const BASE_ROW_HEIGHT = 55;

export function CategoryList({ title, categories, onMove }: CategoryListProps): ReactElement {
  const { t } = useTranslation('categories');
  const { fontScale } = useWindowDimensions();
  const [viewportHeight, setViewportHeight] = useState(0);
  const rowHeight = Math.round(BASE_ROW_HEIGHT * Math.max(1, fontScale));
  const ids = useMemo(() => categories.map(({ id }) => id), [categories]);
  const drag = useRowDrag({ ids, rowHeight, viewportHeight, onDrop: onMove });
  const { scrollRef, onScroll } = drag;

  return (
    <Animated.ScrollView
      ref={scrollRef}
      onScroll={onScroll}
      scrollEventThrottle={16}
      onLayout={({ nativeEvent }) => setViewportHeight(nativeEvent.layout.height)}
      showsVerticalScrollIndicator={false}
      contentContainerStyle={{ padding: PAGE_MARGIN, paddingTop: 4 }}
    >
      <ListTitle title={title} />
      <Card height={categories.length * rowHeight - 1} padding={0} overflow="hidden">
        {categories.map((category, index) => (
          <DraggableRow key={category.id} id={category.id} height={rowHeight} drag={drag}>
            <CategoryRow
              category={category}
              isFirst={index === 0}
              isLast={index === categories.length - 1}
              onMove={(indexOffset) => onMove(category.id, index + indexOffset)}
            />
          </DraggableRow>
        ))}
      </Card>
      <ListFootnote text={t('footnote')} />
    </Animated.ScrollView>
  );
}
