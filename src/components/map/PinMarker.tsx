import { useThemeName } from '@tamagui/core';
import { useEffect, useReducer, useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import type { Expense } from '@/api/types';
import { useDateFormatter } from '@/hooks/useDateFormatter';
import { useExpenseLabels } from '@/hooks/useExpenseLabels';
import { useServices } from '@/hooks/useServices';
import type { MapPin } from '@/utils/map-pins';

import { PhotoPin } from './PhotoPin';

/** Longer than a thumbnail's fade-in. */
const REDRAW_WINDOW_MS = 400;

export interface PinMarkerProps {
  pin: MapPin<Expense>;
  isSelected: boolean;
  onPress: () => void;
}

/** True for `REDRAW_WINDOW_MS` after mounting and after each change of `contentKey`. */
function useIsContentChanging(contentKey: string): boolean {
  const [settledKey, setSettledKey] = useState<string | null>(null);
  useEffect(() => {
    const timer = setTimeout(() => setSettledKey(contentKey), REDRAW_WINDOW_MS);
    return () => clearTimeout(timer);
  }, [contentKey]);
  return settledKey !== contentKey;
}

export function PinMarker({
  pin: { cover, coordinates, expenseCount },
  isSelected,
  onPress,
}: PinMarkerProps): ReactElement {
  const { t } = useTranslation('map');
  const { Marker } = useServices().maps;
  const { formatDate } = useDateFormatter();
  const { categoryName, amount } = useExpenseLabels(cover);
  const themeName = useThemeName();
  const [imageLoadCount, countImageLoad] = useReducer((count: number) => count + 1, 0);
  const isContentChanging = useIsContentChanging(
    [cover.updatedAt, expenseCount, isSelected, themeName, imageLoadCount].join(),
  );

  return (
    <Marker
      coordinates={coordinates}
      accessibilityLabel={
        expenseCount > 1
          ? t('cluster', { count: expenseCount })
          : t('pin', { category: categoryName, amount, date: formatDate(cover.date, 'full') })
      }
      isContentChanging={isContentChanging}
      zIndex={isSelected ? 1 : 0}
      onPress={onPress}
    >
      <PhotoPin
        cover={cover}
        expenseCount={expenseCount}
        isSelected={isSelected}
        onImageSettled={countImageLoad}
      />
    </Marker>
  );
}
