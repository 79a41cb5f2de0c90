import { useState } from 'react';
import type { LayoutChangeEvent } from 'react-native';
import type { Size } from '@/utils/calendar-layout';

/** Null until the view that takes the `onLayout` handler has been measured. */
export function useMeasuredSize(): [Size | null, (event: LayoutChangeEvent) => void] {
  const [size, setSize] = useState<Size | null>(null);

  function handleLayout({ nativeEvent: { layout } }: LayoutChangeEvent): void {
    // A screen that is hidden behind another can report a width of zero.
    if (layout.width > 0) setSize({ width: layout.width, height: layout.height });
  }

  return [size, handleLayout];
}
