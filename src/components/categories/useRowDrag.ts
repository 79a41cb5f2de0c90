import { useEffect, useState } from 'react';
import { Gesture, type PanGesture } from 'react-native-gesture-handler';
import type Animated from 'react-native-reanimated';
import {
  clamp,
  scrollTo,
  useAnimatedRef,
  useAnimatedScrollHandler,
  useFrameCallback,
  useSharedValue,
  type AnimatedRef,
  type ScrollHandlerProcessed,
  type SharedValue,
} from 'react-native-reanimated';
import { scheduleOnRN } from 'react-native-worklets';
import { useServices } from '@/hooks/useServices';
import { moveItem } from '@/utils/move-item';

interface RowDragOptions {
  ids: string[];
  rowHeight: number;
  viewportHeight: number;
  onDrop: (id: string, index: number) => void;
}

export interface RowDrag {
  scrollRef: AnimatedRef<Animated.ScrollView>;
  onScroll: ScrollHandlerProcessed;
  draggedId: string | null;
  /** `ids` in the order on screen, which changes during a drag. */
  orderedIds: SharedValue<string[]>;
  /** The dragged row's distance from the top of the list. */
  draggedTop: SharedValue<number>;
  createGesture: (id: string) => PanGesture;
}

const AUTOSCROLL_POINTS_PER_MS = 0.4;

/** Drags one of a scroll view's equally high rows, and scrolls while it is at an edge. */
export function useRowDrag({ ids, rowHeight, viewportHeight, onDrop }: RowDragOptions): RowDrag {
  const { haptics } = useServices();
  const scrollRef = useAnimatedRef<Animated.ScrollView>();
  const scrollOffset = useSharedValue(0);
  const onScroll = useAnimatedScrollHandler(({ contentOffset }) =>
    scrollOffset.set(contentOffset.y),
  );
  const [draggedId, setDraggedId] = useState<string | null>(null);
  const orderedIds = useSharedValue(ids);
  const draggedTop = useSharedValue(0);
  /** `draggedTop` minus the scroll offset, so it follows only the finger. */
  const fingerTop = useSharedValue(0);

  function followFinger(id: string): void {
    'worklet';
    const currentIds = orderedIds.get();
    const top = clamp(fingerTop.get() + scrollOffset.get(), 0, (currentIds.length - 1) * rowHeight);
    const index = Math.round(top / rowHeight);
    draggedTop.set(top);
    if (currentIds[index] !== id) orderedIds.set(moveItem(currentIds, id, index));
  }

  const { setActive: setAutoscrollActive } = useFrameCallback(({ timeSincePreviousFrame }) => {
    const isAtTop = fingerTop.get() < 0;
    const isAtBottom = fingerTop.get() > viewportHeight - 2 * rowHeight;
    if (draggedId === null || isAtTop === isAtBottom) return;
    const distance = (timeSincePreviousFrame ?? 0) * AUTOSCROLL_POINTS_PER_MS;
    scrollTo(scrollRef, 0, scrollOffset.get() + (isAtTop ? -distance : distance), false);
    followFinger(draggedId);
  }, false);

  useEffect(() => {
    setAutoscrollActive(draggedId !== null);
    if (draggedId === null) orderedIds.set(ids);
  }, [draggedId, ids, orderedIds, setAutoscrollActive]);

  function liftRow(id: string): void {
    haptics.play('selection');
    setDraggedId(id);
  }

  function dropRow(id: string, index: number): void {
    setDraggedId(null);
    if (ids[index] !== id) onDrop(id, index);
  }

  function createGesture(id: string): PanGesture {
    return Gesture.Pan()
      .enabled(draggedId === null || draggedId === id)
      .minDistance(1)
      .onStart(() => {
        draggedTop.set(orderedIds.get().indexOf(id) * rowHeight);
        fingerTop.set(draggedTop.get() - scrollOffset.get());
        scheduleOnRN(liftRow, id);
      })
      .onChange(({ changeY }) => {
        fingerTop.set(fingerTop.get() + changeY);
        followFinger(id);
      })
      .onEnd(() => scheduleOnRN(dropRow, id, orderedIds.get().indexOf(id)));
  }

  return { scrollRef, onScroll, draggedId, orderedIds, draggedTop, createGesture };
}
