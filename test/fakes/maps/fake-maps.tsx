import {
  createContext,
  type ReactElement,
  use,
  useEffect,
  useEffectEvent,
  useImperativeHandle,
  useMemo,
  useState,
  type WheelEvent,
} from 'react';
import {
  type GestureResponderEvent,
  Pressable,
  StyleSheet,
  useWindowDimensions,
  View,
} from 'react-native';

import type { Coordinates } from '@/services/location';
import type { MapMarkerProps, Maps, MapViewProps } from '@/services/map';

import { MapBackdrop } from './MapBackdrop';
import {
  fitRegion,
  panRegion,
  type Point,
  projectCoordinates,
  scaleRegion,
  type Size,
} from './projection';

const ORIGIN: Point = { x: 0, y: 0 };
const WHEEL_PX_PER_ZOOM_LEVEL = 300;
const MAX_TAP_DISTANCE_PX = 4;

const ProjectionContext = createContext<(coordinates: Coordinates) => Point>(() => ORIGIN);

function getTouchPoint({ nativeEvent }: GestureResponderEvent): Point {
  return { x: nativeEvent.pageX, y: nativeEvent.pageY };
}

/** Drag pans and the wheel zooms. */
function FakeMapView({
  ref,
  initialRegion,
  colorScheme,
  onRegionChange,
  onPress,
  children,
}: MapViewProps): ReactElement {
  const [size, setSize] = useState<Size>(useWindowDimensions());
  const [requestedRegion, setRequestedRegion] = useState(initialRegion);
  const [backdropOffset, setBackdropOffset] = useState(ORIGIN);
  const [drag, setDrag] = useState({ start: ORIGIN, end: ORIGIN });
  const region = useMemo(() => fitRegion(requestedRegion, size), [requestedRegion, size]);
  const dragOffset = { x: drag.end.x - drag.start.x, y: drag.end.y - drag.start.y };
  const draggedRegion = panRegion(region, dragOffset, size);
  const draggedBackdropOffset = {
    x: backdropOffset.x + dragOffset.x,
    y: backdropOffset.y + dragOffset.y,
  };

  const reportRegion = useEffectEvent(onRegionChange);
  useEffect(() => reportRegion(region), [region]);
  useImperativeHandle(ref, () => ({ animateToRegion: setRequestedRegion }));

  function endDrag(): void {
    setDrag({ start: ORIGIN, end: ORIGIN });
    if (Math.hypot(dragOffset.x, dragOffset.y) <= MAX_TAP_DISTANCE_PX) return onPress?.();
    setRequestedRegion(draggedRegion);
    setBackdropOffset(draggedBackdropOffset);
  }

  // React Native's types omit the browser-only `onWheel`.
  const browserProps = {
    onWheel: ({ deltaY }: WheelEvent) =>
      setRequestedRegion(scaleRegion(region, 2 ** (deltaY / WHEEL_PX_PER_ZOOM_LEVEL))),
  };

  return (
    <View
      {...browserProps}
      testID="map"
      style={styles.map}
      onLayout={({ nativeEvent: { layout } }) => layout.height > 0 && setSize(layout)}
      onStartShouldSetResponder={() => true}
      onResponderGrant={(event) =>
        setDrag({ start: getTouchPoint(event), end: getTouchPoint(event) })
      }
      onResponderMove={(event) => setDrag({ ...drag, end: getTouchPoint(event) })}
      onResponderRelease={endDrag}
    >
      <MapBackdrop colorScheme={colorScheme} offset={draggedBackdropOffset} />
      <ProjectionContext
        value={(coordinates) => projectCoordinates(coordinates, draggedRegion, size)}
      >
        {children}
      </ProjectionContext>
    </View>
  );
}

function FakeMarker({
  coordinates,
  accessibilityLabel,
  zIndex,
  onPress,
  children,
}: MapMarkerProps): ReactElement {
  const { x, y } = use(ProjectionContext)(coordinates);
  return (
    <View style={[styles.anchor, { left: x, top: y, zIndex }]}>
      <Pressable
        role="button"
        aria-label={accessibilityLabel}
        testID={`marker:${coordinates.lat.toFixed(4)},${coordinates.lng.toFixed(4)}`}
        onPress={onPress}
      >
        {children}
      </Pressable>
    </View>
  );
}

export const fakeMaps: Maps = { isAvailable: true, MapView: FakeMapView, Marker: FakeMarker };

const styles = StyleSheet.create({
  map: { position: 'absolute', inset: 0, overflow: 'hidden' },
  anchor: {
    position: 'absolute',
    width: 0,
    height: 0,
    alignItems: 'center',
    justifyContent: 'center',
  },
});
