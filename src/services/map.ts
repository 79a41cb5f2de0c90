import type { ComponentType, ReactNode, Ref } from 'react';

import type { Coordinates } from './location';

/** A centre and the visible span, in degrees. */
export interface MapRegion extends Coordinates {
  latDelta: number;
  lngDelta: number;
}

export interface MapHandle {
  animateToRegion(region: MapRegion): void;
}

/** The view fills its parent and widens a region to its own aspect ratio. */
export interface MapViewProps {
  ref?: Ref<MapHandle>;
  initialRegion: MapRegion;
  colorScheme: 'light' | 'dark';
  /** Called with the visible region after layout and after each movement. */
  onRegionChange: (region: MapRegion) => void;
  /** A press outside every marker. */
  onPress?: () => void;
  /** `Marker` elements. */
  children: ReactNode;
}

export interface MapMarkerProps {
  coordinates: Coordinates;
  accessibilityLabel: string;
  /** Android rasterises `children`; keep this true until their images have loaded. */
  isContentChanging: boolean;
  zIndex?: number;
  onPress: () => void;
  /** Centred on `coordinates`. */
  children: ReactNode;
}

export interface Maps {
  /** False on Android without a Google Maps key, where mounting `MapView` crashes. */
  isAvailable: boolean;
  MapView: ComponentType<MapViewProps>;
  Marker: ComponentType<MapMarkerProps>;
}
