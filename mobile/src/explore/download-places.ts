import { listDestinationAreas, MS_PER_DAY, type Instant, type TownPlaces } from '@daybyday/core';
import type { AxiosInstance } from 'axios';
import { fetchTownPlaces } from '../api/explore';
import {
  putDeviceValue,
  removeDeviceValue,
  type DeviceValueKind,
  type DeviceValueStore,
} from '../database/device-values';
import type { TripStore } from '../database/trip-store';
import type { TripSummary } from '../database/trip-types';

interface DownloadDependencies {
  apiClient: AxiosInstance;
  trips: TripStore;
  deviceValues: DeviceValueStore;
  signal: AbortSignal;
}

/** By the id of the destination's `ExploreArea`. A value stays in use after `refreshAt`. */
export const TOWN_PLACES: DeviceValueKind<TownPlaces & { refreshAt: Instant }> = {
  name: 'townPlaces',
};

/** Describes the last complete download, so that a launch reads neither the trip nor its places. */
const MANIFEST: DeviceValueKind<{ routeKey: string; refreshAt: Instant }> = {
  name: 'townPlacesManifest',
};

const REFRESH_INTERVAL_MS = 7 * MS_PER_DAY;

/** Changes whenever the trip's destinations do. */
export function getRouteKey({ trip, stopNames }: TripSummary): string {
  return [trip.destinationLat, trip.destinationLng, ...stopNames].join();
}

/** Stores the places of each destination that is missing or stale, and removes former ones. */
export async function downloadTripPlaces(
  { apiClient, trips, deviceValues, signal }: DownloadDependencies,
  tripId: string,
  routeKey: string,
): Promise<void> {
  const now = Date.now();
  const manifest = (await deviceValues.loadValues(tripId, MANIFEST)).get(tripId);
  const isLoaded = trips.store.getState().openTripsById.has(tripId);
  const isCurrent = !isLoaded && manifest?.routeKey === routeKey && manifest.refreshAt > now;
  const plan = isCurrent ? undefined : (await trips.loadTrip(tripId))?.plan;
  if (!plan || signal.aborted) {
    return;
  }

  const areas = listDestinationAreas(plan);
  const storedTowns = await deviceValues.loadValues(tripId, TOWN_PLACES);
  let refreshAt = now + REFRESH_INTERVAL_MS;
  for (const area of areas) {
    const storedRefreshAt = storedTowns.get(area.id)?.refreshAt ?? now;
    if (storedRefreshAt > now) {
      refreshAt = Math.min(refreshAt, storedRefreshAt);
    } else {
      const townPlaces = await fetchTownPlaces(apiClient, area, plan.startDate, signal);
      const value = { ...townPlaces, refreshAt: now + REFRESH_INTERVAL_MS };
      await deviceValues.writeValues(tripId, [putDeviceValue(TOWN_PLACES, area.id, value)]);
    }
  }
  const formerIds = [...storedTowns.keys()].filter((id) => !areas.some((area) => area.id === id));
  await deviceValues.writeValues(tripId, [
    ...formerIds.map((id) => removeDeviceValue(TOWN_PLACES, id)),
    putDeviceValue(MANIFEST, tripId, { routeKey, refreshAt }),
  ]);
}
