import Supercluster from 'supercluster';

import type { Coordinates } from '@/services/location';
import type { MapRegion } from '@/services/map';

import {
  getOverscannedBounds,
  getRegionAtZoomLevel,
  getZoomLevel,
  MAP_TILE_SIZE,
} from './map-region';

/** Expenses that still share a pin at this level, within about 30 m, count as one location. */
const MAX_CLUSTER_ZOOM_LEVEL = 18;
/** In points; a little wider than a pin. */
const CLUSTER_RADIUS = 56;

export interface MappableExpense {
  id: string;
  date: string;
  lat: number | null;
  lng: number | null;
  media: object | null;
}

export type Located<T extends MappableExpense> = T & Coordinates;

export interface MapPin<T> {
  coordinates: Coordinates;
  /** The expense whose thumbnail the pin shows. */
  cover: T;
  expenseCount: number;
  clusterId: number | null;
}

/** A type alias, because GeoJSON properties need an implicit index signature. */
type PinProperties<T> = { cover: T };

export type PinIndex<T> = Supercluster<PinProperties<T>, PinProperties<T>>;

export function hasCoordinates<T extends MappableExpense>(expense: T): expense is Located<T> {
  return expense.lat !== null && expense.lng !== null;
}

/** The latest expense with media, else the latest expense. */
function pickCover<T extends MappableExpense>(left: T, right: T): T {
  if ((left.media === null) !== (right.media === null)) return left.media ? left : right;
  return right.date > left.date ? right : left;
}

export function createPinIndex<T extends MappableExpense & Coordinates>(
  expenses: readonly T[],
): PinIndex<T> {
  const index: PinIndex<T> = new Supercluster({
    extent: MAP_TILE_SIZE,
    radius: CLUSTER_RADIUS,
    maxZoom: MAX_CLUSTER_ZOOM_LEVEL,
    reduce: (cluster, { cover }) => {
      cluster.cover = pickCover(cluster.cover, cover);
    },
  });
  return index.load(
    expenses.map((expense) => ({
      type: 'Feature',
      geometry: { type: 'Point', coordinates: [expense.lng, expense.lat] },
      properties: { cover: expense },
    })),
  );
}

export function listPins<T>(index: PinIndex<T>, region: MapRegion, viewWidth: number): MapPin<T>[] {
  // Above the maximum level, supercluster returns points of one location stacked on each other.
  const zoomLevel = Math.min(getZoomLevel(region, viewWidth), MAX_CLUSTER_ZOOM_LEVEL);
  return index
    .getClusters(getOverscannedBounds(region), Math.floor(zoomLevel))
    .map(({ geometry, properties }) => {
      const [lng = 0, lat = 0] = geometry.coordinates;
      const isCluster = 'cluster' in properties;
      return {
        coordinates: { lat, lng },
        cover: properties.cover,
        expenseCount: isCluster ? properties.point_count : 1,
        clusterId: isCluster ? properties.cluster_id : null,
      };
    });
}

/** The region in which `pin` splits into several, or null when no zoom level separates it. */
export function findExpansionRegion<T>(
  index: PinIndex<T>,
  { clusterId, coordinates }: MapPin<T>,
  viewWidth: number,
): MapRegion | null {
  if (clusterId === null) return null;
  const zoomLevel = index.getClusterExpansionZoom(clusterId);
  if (zoomLevel > MAX_CLUSTER_ZOOM_LEVEL) return null;
  // A map settles only near the requested span; the fraction keeps it within the same level.
  return getRegionAtZoomLevel(coordinates, zoomLevel + 0.3, viewWidth);
}

export function listPinExpenses<T>(index: PinIndex<T>, { clusterId, cover }: MapPin<T>): T[] {
  if (clusterId === null) return [cover];
  return index.getLeaves(clusterId, Infinity).map(({ properties }) => properties.cover);
}
