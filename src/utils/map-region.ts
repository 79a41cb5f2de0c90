import type { Coordinates } from '@/services/location';
import type { MapRegion } from '@/services/map';

export const MAP_TILE_SIZE = 256;
/** Leaves room for the pins themselves and, vertically, for the controls over the map. */
const LAT_PADDING_FACTOR = 1.6;
const LNG_PADDING_FACTOR = 1.35;
/** About 400 m, so that a single pin shows its neighbourhood. */
const MIN_FIT_DELTA = 0.004;
const MAX_LAT_DELTA = 160;
/** Width over height of the narrowest phone; no map shows a narrower region. */
const MIN_ASPECT_RATIO = 0.45;
/** Markers are mounted this fraction of the span beyond each edge, so that a pan reveals them. */
const OVERSCAN_RATIO = 0.25;

interface Extent {
  center: number;
  span: number;
}

function getExtent(values: readonly number[]): Extent {
  const minimum = values.reduce((left, right) => Math.min(left, right));
  const maximum = values.reduce((left, right) => Math.max(left, right));
  return { center: (minimum + maximum) / 2, span: maximum - minimum };
}

/** Crosses the antimeridian when that is shorter, as between Seoul and San Francisco. */
function getLongitudeExtent(longitudes: readonly number[]): Extent {
  const direct = getExtent(longitudes);
  if (direct.span <= 180) return direct;
  const wrapped = getExtent(longitudes.map((lng) => (lng < 0 ? lng + 360 : lng)));
  if (wrapped.span >= direct.span) return direct;
  return { ...wrapped, center: wrapped.center > 180 ? wrapped.center - 360 : wrapped.center };
}

function clampDelta(delta: number, maximumDelta: number): number {
  return Math.min(Math.max(delta, MIN_FIT_DELTA), maximumDelta);
}

/** The region that shows every point, or null when there is none. */
export function fitRegion(points: readonly Coordinates[]): MapRegion | null {
  if (points.length === 0) return null;
  const latExtent = getExtent(points.map(({ lat }) => lat));
  const lngExtent = getLongitudeExtent(points.map(({ lng }) => lng));
  const latDelta = clampDelta(latExtent.span * LAT_PADDING_FACTOR, MAX_LAT_DELTA);
  const lngDelta = Math.max(lngExtent.span * LNG_PADDING_FACTOR, latDelta * MIN_ASPECT_RATIO);
  return {
    lat: latExtent.center,
    lng: lngExtent.center,
    latDelta,
    lngDelta: clampDelta(lngDelta, 360),
  };
}

/** The fractional Web Mercator zoom level of `region` in a view `viewWidth` points wide. */
export function getZoomLevel({ lngDelta }: MapRegion, viewWidth: number): number {
  return Math.log2((360 * viewWidth) / (lngDelta * MAP_TILE_SIZE));
}

/** The square region around `center` that fills the view's width at `zoomLevel`. */
export function getRegionAtZoomLevel(
  { lat, lng }: Coordinates,
  zoomLevel: number,
  viewWidth: number,
): MapRegion {
  const lngDelta = (360 * viewWidth) / (2 ** zoomLevel * MAP_TILE_SIZE);
  return { lat, lng, lngDelta, latDelta: lngDelta * Math.cos((lat * Math.PI) / 180) };
}

/** `[west, south, east, north]` in degrees. */
export function getOverscannedBounds({
  lat,
  lng,
  latDelta,
  lngDelta,
}: MapRegion): [number, number, number, number] {
  const latRadius = latDelta * (0.5 + OVERSCAN_RATIO);
  const lngRadius = lngDelta * (0.5 + OVERSCAN_RATIO);
  return [lng - lngRadius, lat - latRadius, lng + lngRadius, lat + latRadius];
}
