import {
  getDestinationCoordinates,
  isSameRegion,
  type CatalogueRoute,
  type GazetteerPlace,
  type RouteStop,
  type Trip,
} from '@daybyday/core';
import { useQuery, useQueryClient } from '@tanstack/react-query';
import { useState } from 'react';
import { searchPlaces } from '../../api/places';
import { fetchRoutes } from '../../api/routes';
import { useAppServices } from '../../context/AppServicesContext';
import { buildRouteCatalogue, type RouteCatalogue } from './route-catalogue';

type TripDestination = Pick<Trip, 'destination' | 'destinationLat' | 'destinationLng'>;

/** Returns `fetchRoutes` behind the query cache. */
export function useLoadRoutes(): (placeId: string) => Promise<CatalogueRoute[]> {
  const { apiClient } = useAppServices();
  const queryClient = useQueryClient();
  return (placeId) =>
    queryClient.fetchQuery({
      queryKey: ['routes', placeId],
      queryFn: () => fetchRoutes(apiClient, placeId),
    });
}

/** Downloads the catalogue around a trip's destination and `stops`. Returns the last that arrived. */
export function useRouteCatalogue(
  trip: TripDestination,
  stops: readonly RouteStop[],
): RouteCatalogue | undefined {
  const { apiClient } = useAppServices();
  const queryClient = useQueryClient();
  const loadRoutes = useLoadRoutes();
  const [catalogue, setCatalogue] = useState<RouteCatalogue>();
  const coordinates = getDestinationCoordinates(trip);
  const stopPlaceIds = stops.flatMap(({ place }) => place.providerPlaceId ?? []).sort();

  /** A trip stores its destination's text and coordinates, not its id. */
  async function findDestinationPlace(): Promise<GazetteerPlace | null> {
    if (!coordinates) {
      return null;
    }
    const search = { query: trip.destination, category: 'city' } as const;
    const places = await queryClient.fetchQuery({
      queryKey: ['places', search],
      queryFn: () => searchPlaces(apiClient, search),
    });
    return places.find((place) => isSameRegion(place, coordinates)) ?? null;
  }

  async function loadCatalogue(): Promise<RouteCatalogue> {
    const place = await findDestinationPlace();
    const routes = place ? await loadRoutes(place.id) : [];
    const knownIds = routes.flatMap((route) =>
      route.stops.map((stop) => stop.destination.place.id),
    );
    const otherRoutes = await Promise.all(
      stopPlaceIds.filter((id) => !knownIds.includes(id)).map(loadRoutes),
    );
    return buildRouteCatalogue(place, routes, otherRoutes.flat());
  }

  const { data } = useQuery({
    queryKey: ['routeCatalogue', trip.destination, coordinates, stopPlaceIds],
    queryFn: loadCatalogue,
  });
  if (data && data !== catalogue) {
    setCatalogue(data);
  }
  return catalogue;
}
