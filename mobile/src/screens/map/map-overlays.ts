import type { DayRoute, PlanEvent } from '@daybyday/core';
import type { MapPin, MapRoute } from '../../platform/platform-components';
import { getDayColor } from '../../theme';

export interface PlacePin extends MapPin {
  /** The events at this place, in order. */
  events: PlanEvent[];
}

const APPROXIMATE_PIN_OPACITY = 0.5;

/** Returns one pin per location, in the colour of the first day that goes there. */
export function buildPins(dayRoutes: DayRoute[]): PlacePin[] {
  const hasNearbyPoint = dayRoutes.some(({ points }) => points.some((point) => !point.isDistant));
  const pinByLocation = new Map<string, PlacePin>();
  for (const { day, points } of dayRoutes) {
    for (const { entry, place, isDistant } of points) {
      const location = `${place.lat},${place.lng}`;
      const pin = pinByLocation.get(location) ?? {
        id: location,
        lat: place.lat,
        lng: place.lng,
        title: place.isApproximate ? `${place.name} (approximate)` : place.name,
        opacity: place.isApproximate ? APPROXIMATE_PIN_OPACITY : 1,
        color: getDayColor(day.index),
        isDistant: isDistant && hasNearbyPoint,
        events: [],
      };
      if (!pin.events.includes(entry.event)) {
        pin.events.push(entry.event);
      }
      pinByLocation.set(location, pin);
    }
  }
  return [...pinByLocation.values()];
}

export function buildPolylines(dayRoutes: DayRoute[]): MapRoute[] {
  return dayRoutes
    .filter(({ points }) => points.length > 1)
    .map(({ day, points }) => ({
      id: day.id,
      color: getDayColor(day.index),
      points: points.map(({ place: { lat, lng } }) => ({ lat, lng })),
    }));
}
