import {
  Accuracy,
  getCurrentPositionAsync,
  getForegroundPermissionsAsync,
  getLastKnownPositionAsync,
} from 'expo-location';

import type { Coordinates, Location } from '../location';
import { applyTimeout } from '../timeout';

const MAX_FIX_AGE_MS = 60_000;
const MAX_FIX_RADIUS_METERS = 75;
const FIX_TIMEOUT_MS = 5000;

async function findCoordinates(): Promise<Coordinates | null> {
  if (!(await getForegroundPermissionsAsync()).granted) return null;
  const recentFix = await getLastKnownPositionAsync({
    maxAge: MAX_FIX_AGE_MS,
    requiredAccuracy: MAX_FIX_RADIUS_METERS,
  });
  const { coords } =
    recentFix ??
    (await getCurrentPositionAsync({
      accuracy: Accuracy.Balanced,
      mayShowUserSettingsDialog: false,
    }));
  return { lat: coords.latitude, lng: coords.longitude };
}

export const location: Location = {
  getCoordinates: () => applyTimeout(findCoordinates(), FIX_TIMEOUT_MS).catch(() => null),
};
