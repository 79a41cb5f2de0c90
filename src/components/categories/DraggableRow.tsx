import GripVertical from 'lucide-react-native/icons/grip-vertical';
import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { GestureDetector } from 'react-native-gesture-handler';
import Animated, { useAnimatedStyle, withTiming } from 'react-native-reanimated';
import { Divider } from '@/components/ui/Divider';
import { Icon } from '@/components/ui/Icon';
import { MIN_TARGET_SIZE, SHADOWS } from '@/constants/theme';
import { useThemeColors } from '@/hooks/useThemeColors';
import type { RowDrag } from './useRowDrag';

export interface DraggableRowProps {
  id: string;
  height: number;
  drag: RowDrag;
  children: ReactNode;
}

const SHIFT_ANIMATION = { duration: 180 };

/** Screen readers skip the handle, so `children` must offer actions that move the row. */
export function DraggableRow({ id, height, drag, children }: DraggableRowProps): ReactElement {
  const colors = useThemeColors();
  const { orderedIds, draggedTop } = drag;
  const isDragged = drag.draggedId === id;
  const positionStyle = useAnimatedStyle(() => {
    const restingTop = orderedIds.get().indexOf(id) * height;
    const translateY = isDragged ? draggedTop.get() : withTiming(restingTop, SHIFT_ANIMATION);
    return { transform: [{ translateY }] };
  });

  return (
    <Animated.View
      style={[
        styles.row,
        { height, backgroundColor: colors.card },
        isDragged && styles.draggedRow,
        positionStyle,
      ]}
    >
      {!isDragged && <Divider position="absolute" top={0} left="$3.5" right="$3.5" />}
      {children}
      <GestureDetector gesture={drag.createGesture(id)}>
        <View aria-hidden testID="drag-handle" collapsable={false} style={styles.handle}>
          <Icon icon={GripVertical} color={isDragged ? 'accent' : 'textMuted'} />
        </View>
      </GestureDetector>
    </Animated.View>
  );
}

const styles = StyleSheet.create({
  // The offset hides the first row's divider behind the edge of the card.
  row: { position: 'absolute', top: -1, left: 0, right: 0, justifyContent: 'center' },
  draggedRow: { zIndex: 1, boxShadow: SHADOWS.floating },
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
