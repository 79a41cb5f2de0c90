import type { Coordinates } from '@/services/location';
import type { MapRegion } from '@/services/map';

export interface Size {
  width: number;
  height: number;
}

export interface Point {
  x: number;
  y: number;
}

function wrapLongitude(degrees: number): number {
  return degrees - 360 * Math.round(degrees / 360);
}

/** Widens `region` to the aspect ratio of `size`, with distances true at the centre's latitude. */
export function fitRegion(region: MapRegion, { width, height }: Size): MapRegion {
  const lngPerLat = width / height / Math.cos((region.lat * Math.PI) / 180);
  const latDelta = Math.max(region.latDelta, region.lngDelta / lngPerLat);
  return { ...region, latDelta, lngDelta: latDelta * lngPerLat };
}

export function projectCoordinates(
  { lat, lng }: Coordinates,
  region: MapRegion,
  size: Size,
): Point {
  return {
    x: size.width * (0.5 + wrapLongitude(lng - region.lng) / region.lngDelta),
    y: size.height * (0.5 - (lat - region.lat) / region.latDelta),
  };
}

export function panRegion(region: MapRegion, offset: Point, size: Size): MapRegion {
  return {
    ...region,
    lat: region.lat + (offset.y / size.height) * region.latDelta,
    lng: wrapLongitude(region.lng - (offset.x / size.width) * region.lngDelta),
  };
}

export function scaleRegion(region: MapRegion, spanFactor: number): MapRegion {
  return {
    ...region,
    latDelta: region.latDelta * spanFactor,
    lngDelta: region.lngDelta * spanFactor,
  };
}
