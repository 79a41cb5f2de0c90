import Constants from 'expo-constants';
import { type ReactElement, useImperativeHandle, useRef } from 'react';
import { Platform, StyleSheet } from 'react-native';
import MapView, { Marker, type Region } from 'react-native-maps';

import type { MapMarkerProps, MapRegion, Maps, MapViewProps } from '../map';

const CENTER_ANCHOR = { x: 0.5, y: 0.5 };

function convertToNativeRegion({ lat, lng, latDelta, lngDelta }: MapRegion): Region {
  return { latitude: lat, longitude: lng, latitudeDelta: latDelta, longitudeDelta: lngDelta };
}

function convertFromNativeRegion(region: Region): MapRegion {
  return {
    lat: region.latitude,
    lng: region.longitude,
    latDelta: region.latitudeDelta,
    // Android reports a negative span across the antimeridian.
    lngDelta: region.longitudeDelta < 0 ? region.longitudeDelta + 360 : region.longitudeDelta,
  };
}

function NativeMapView({
  ref,
  initialRegion,
  colorScheme,
  onRegionChange,
  onPress,
  children,
}: MapViewProps): ReactElement {
  const mapRef = useRef<MapView>(null);

  useImperativeHandle(ref, () => ({
    animateToRegion: (region) => mapRef.current?.animateToRegion(convertToNativeRegion(region)),
  }));

  return (
    <MapView
      ref={mapRef}
      style={StyleSheet.absoluteFill}
      initialRegion={convertToNativeRegion(initialRegion)}
      userInterfaceStyle={colorScheme}
      rotateEnabled={false}
      pitchEnabled={false}
      toolbarEnabled={false}
      moveOnMarkerPress={false}
      onRegionChangeComplete={(region) => onRegionChange(convertFromNativeRegion(region))}
      onPress={({ nativeEvent }) => {
        if (nativeEvent.action !== 'marker-press') onPress?.();
      }}
    >
      {children}
    </MapView>
  );
}

function NativeMarker({
  coordinates,
  accessibilityLabel,
  isContentChanging,
  zIndex,
  onPress,
  children,
}: MapMarkerProps): ReactElement {
  return (
    <Marker
      coordinate={{ latitude: coordinates.lat, longitude: coordinates.lng }}
      anchor={CENTER_ANCHOR}
      accessibilityRole="button"
      accessibilityLabel={accessibilityLabel}
      tracksViewChanges={isContentChanging}
      zIndex={zIndex}
      stopPropagation
      onPress={onPress}
    >
      {children}
    </Marker>
  );
}

export function createMaps(): Maps {
  return {
    isAvailable:
      Platform.OS !== 'android' || Constants.expoConfig?.extra?.hasGoogleMapsKey === true,
    MapView: NativeMapView,
    Marker: NativeMarker,
  };
}
