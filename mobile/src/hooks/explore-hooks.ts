import { listExploreAreas, MS_PER_MINUTE, type ExploreArea, type TripPlan } from '@daybyday/core';
import {
  useQueries,
  useQuery,
  type UseQueryOptions,
  type UseQueryResult,
} from '@tanstack/react-query';
import pLimit from 'p-limit';
import { useMemo } from 'react';
import { useShallow } from 'zustand/react/shallow';
import { useAppServices } from '../context/AppServicesContext';
import { downloadTripPlaces, getRouteKey, TOWN_PLACES } from '../explore/download-places';
import { useUserData } from './session-hooks';
import { useTripStore } from './trip-list-hooks';
import { useDeviceDate } from './useDeviceDate';
import { useDeviceValues } from './useDeviceValues';

const RETRY_INTERVAL_MS = 2 * MS_PER_MINUTE;
/** An account with many trips must leave the connection and SQLite free for sync and screens. */
const enqueueDownload = pLimit(2);

function useBuildDownloadQuery(): (tripId: string, routeKey: string) => UseQueryOptions<null> {
  const { apiClient } = useAppServices();
  const { trips, deviceValues } = useUserData();
  return (tripId, routeKey) => ({
    queryKey: ['tripPlaces', tripId, routeKey],
    queryFn: async ({ signal }) => {
      const dependencies = { apiClient, trips, deviceValues, signal };
      await enqueueDownload(() => downloadTripPlaces(dependencies, tripId, routeKey));
      return null;
    },
    // Undo can bring back a route whose places have been removed in the meantime.
    gcTime: 0,
    refetchInterval: ({ state }) => state.status === 'error' && RETRY_INTERVAL_MS,
  });
}

/** Keeps the places of every current and upcoming trip on the device. */
export function useUpcomingPlaceDownloads(): void {
  const buildQuery = useBuildDownloadQuery();
  const today = useDeviceDate();
  const routeKeyByTripId = useTripStore(
    useShallow(({ summaries }) =>
      Object.fromEntries(
        summaries
          .filter(({ trip }) => trip.endDate >= today)
          .map((summary) => [summary.id, getRouteKey(summary)]),
      ),
    ),
  );
  useQueries({
    queries: Object.entries(routeKeyByTripId).map(([tripId, key]) => buildQuery(tripId, key)),
  });
}

/** Downloads the places of one trip, also of a past one, and returns the download's state. */
export function usePlaceDownload(tripId: string): UseQueryResult<null> {
  const buildQuery = useBuildDownloadQuery();
  const routeKey = useTripStore(({ summariesById }) => {
    const summary = summariesById.get(tripId);
    return summary ? getRouteKey(summary) : '';
  });
  return useQuery(buildQuery(tripId, routeKey));
}

/** Returns the trip's destinations and day trips, with the places that the device has stored. */
export function useExploreAreas(plan: TripPlan): ExploreArea[] {
  const townPlacesByAreaId = useDeviceValues(plan.id, TOWN_PLACES);
  return useMemo(() => listExploreAreas(plan, townPlacesByAreaId), [plan, townPlacesByAreaId]);
}
