import { router } from 'expo-router';
import GripVertical from 'lucide-react-native/icons/grip-vertical';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Pressable, StyleSheet, View } from 'react-native';
import { useIsActive, useReorderableDrag } from 'react-native-reorderable-list';
import type { Category } from '@/api/types';
import { CardSegment } from '@/components/ui/CardSegment';
import { CategoryIcon } from '@/components/ui/CategoryIcon';
import { Icon } from '@/components/ui/Icon';
import { ListRow } from '@/components/ui/ListRow';
import { MIN_TARGET_SIZE, RADII, SHADOWS } from '@/constants/theme';
import { useCategoryName } from '@/hooks/useCategoryName';
import { useServices } from '@/hooks/useServices';

export interface CategoryRowProps {
  category: Category;
  isFirst: boolean;
  isLast: boolean;
  onMove: (indexOffset: -1 | 1) => void;
}

/** The handle or a long press drags the row; screen readers move it with the row's actions instead. */
export function CategoryRow({ category, isFirst, isLast, onMove }: CategoryRowProps): ReactElement {
  const { t } = useTranslation(['categories', 'common']);
  const { haptics } = useServices();
  const dragRow = useReorderableDrag();
  const isDragged = useIsActive();
  const getCategoryName = useCategoryName();
  const name = getCategoryName(category);
  const moveActions = [
    ...(isFirst ? [] : [{ name: 'moveUp', label: t('moveUp', { name }) }]),
    ...(isLast ? [] : [{ name: 'moveDown', label: t('moveDown', { name }) }]),
  ];

  function startDrag(): void {
    haptics.play('selection');
    dragRow();
  }

  return (
    <View style={isDragged && styles.dragged}>
      <CardSegment isFirst={isFirst || isDragged} isLast={isLast || isDragged}>
        <ListRow
          title={name}
          leading={<CategoryIcon category={category} />}
          value={category.defaultFixed ? t('common:fixed') : undefined}
          trailing={<View style={styles.handleSpacer} />}
          onPress={() => router.push(`/categories/${category.id}`)}
          onLongPress={startDrag}
          accessibilityActions={moveActions}
          onAccessibilityAction={({ nativeEvent }) =>
            onMove(nativeEvent.actionName === 'moveUp' ? -1 : 1)
          }
        />
        <Pressable
          aria-hidden
          testID={`drag-handle-${name}`}
          onPressIn={startDrag}
          style={styles.handle}
        >
          <Icon icon={GripVertical} color="textMuted" />
        </Pressable>
      </CardSegment>
    </View>
  );
}

const styles = StyleSheet.create({
  dragged: { borderRadius: RADII.card, boxShadow: SHADOWS.floating },
  handleSpacer: { width: MIN_TARGET_SIZE / 2 },
  handle: {
    position: 'absolute',
    top: 0,
    right: 0,
    bottom: 0,
    width: MIN_TARGET_SIZE + 8,
    alignItems: 'center',
    justifyContent: 'center',
  },
});
