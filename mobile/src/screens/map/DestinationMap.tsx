import { getPlaceKey, type RouteStop } from '@daybyday/core';
import { useMemo, type ReactElement } from 'react';
import type { MapPin, MapRoute } from '../../platform/platform-components';
import { usePlatform } from '../../platform/PlatformContext';
import { getDayColor } from '../../theme';
import { MapCard } from './MapCard';

function buildOverlays(stops: readonly RouteStop[]): { pins: MapPin[]; routes: MapRoute[] } {
  const pins = stops.map(({ place }, index) => ({
    id: getPlaceKey(place),
    lat: place.lat,
    lng: place.lng,
    title: place.name,
    color: getDayColor(index),
  }));
  return {
    pins: pins.filter((pin) => pin === pins.find(({ id }) => id === pin.id)),
    routes: pins.length > 1 ? [{ id: 'route', color: getDayColor(0), points: pins }] : [],
  };
}

/** The destinations of a route, joined in order. */
export function DestinationMap({ stops }: { stops: readonly RouteStop[] }): ReactElement {
  const { MapView } = usePlatform();
  const overlays = useMemo(() => buildOverlays(stops), [stops]);
  return (
    <MapCard>
      <MapView {...overlays} initialCenter={null} />
    </MapCard>
  );
}
