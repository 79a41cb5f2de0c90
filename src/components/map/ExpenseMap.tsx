import type { CurrencyCode } from '@daytile/domain/currencies';
import { useThemeName } from '@tamagui/core';
import { YStack } from '@tamagui/stacks';
import Scan from 'lucide-react-native/icons/scan';
import { useEffect, useMemo, useRef, useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useWindowDimensions } from 'react-native';

import { IconButton } from '@/components/ui/IconButton';
import { ADD_BUTTON_OVERLAP, PAGE_MARGIN } from '@/constants/theme';
import type { LocatedExpense } from '@/hooks/useLocatedExpenses';
import { useServices } from '@/hooks/useServices';
import type { MapHandle, MapRegion } from '@/services/map';
import {
  createPinIndex,
  findExpansionRegion,
  listPinExpenses,
  listPins,
  type MapPin,
} from '@/utils/map-pins';

import { FloatingSurface } from './FloatingSurface';
import { PinCard } from './PinCard';
import { PinMarker } from './PinMarker';

const NO_SELECTION: ReadonlySet<string> = new Set();

export interface ExpenseMapProps {
  /** Oldest first. */
  expenses: readonly LocatedExpense[];
  /** Contains every expense; the camera follows its value. */
  fittedRegion: MapRegion;
  currency: CurrencyCode;
}

export function ExpenseMap({ expenses, fittedRegion, currency }: ExpenseMapProps): ReactElement {
  const { t } = useTranslation('map');
  const { maps, haptics } = useServices();
  const { width } = useWindowDimensions();
  const colorScheme = useThemeName() === 'dark' ? 'dark' : 'light';
  const mapRef = useRef<MapHandle>(null);
  const [visibleRegion, setVisibleRegion] = useState(fittedRegion);
  const [selectedIds, setSelectedIds] = useState(NO_SELECTION);
  const pinIndex = useMemo(() => createPinIndex(expenses), [expenses]);
  const selectedExpenses = useMemo(
    () => expenses.filter(({ id }) => selectedIds.has(id)).reverse(),
    [expenses, selectedIds],
  );

  const { lat, lng, latDelta, lngDelta } = fittedRegion;
  useEffect(() => {
    mapRef.current?.animateToRegion({ lat, lng, latDelta, lngDelta });
  }, [lat, lng, latDelta, lngDelta]);

  function openPin(pin: MapPin<LocatedExpense>): void {
    haptics.play('selection');
    const expansionRegion = findExpansionRegion(pinIndex, pin, width);
    if (expansionRegion) {
      setSelectedIds(NO_SELECTION);
      mapRef.current?.animateToRegion(expansionRegion);
    } else {
      setSelectedIds(new Set(listPinExpenses(pinIndex, pin).map(({ id }) => id)));
    }
  }

  return (
    <>
      <maps.MapView
        ref={mapRef}
        initialRegion={fittedRegion}
        colorScheme={colorScheme}
        onRegionChange={setVisibleRegion}
        onPress={() => setSelectedIds(NO_SELECTION)}
      >
        {listPins(pinIndex, visibleRegion, width).map((pin) => (
          <PinMarker
            key={pin.cover.id}
            pin={pin}
            isSelected={selectedIds.has(pin.cover.id)}
            onPress={() => openPin(pin)}
          />
        ))}
      </maps.MapView>
      <YStack
        position="absolute"
        left="$page"
        right="$page"
        bottom={ADD_BUTTON_OVERLAP + PAGE_MARGIN}
        pointerEvents="box-none"
      >
        {selectedExpenses.length > 0 ? (
          <PinCard
            expenses={selectedExpenses}
            currency={currency}
            onClose={() => setSelectedIds(NO_SELECTION)}
          />
        ) : (
          <FloatingSurface alignSelf="flex-end">
            <IconButton
              icon={Scan}
              label={t('fitAll')}
              onPress={() => mapRef.current?.animateToRegion(fittedRegion)}
            />
          </FloatingSurface>
        )}
      </YStack>
    </>
  );
}
