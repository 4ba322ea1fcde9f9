import { getPlaceKey, type EditedRouteStop, type TravelMode } from '@daybyday/core';

export interface DraftStop extends EditedRouteStop {
  /** Identifies the row while it is dragged. A loop has one place twice. */
  key: string;
}

/** A route that the user has not saved yet. Its nights need not add up to the trip's. */
export interface RouteDraft {
  stops: DraftStop[];
  travelMode: TravelMode;
}

export function createRouteDraft(
  stops: readonly EditedRouteStop[],
  travelMode: TravelMode,
): RouteDraft {
  return {
    stops: stops.map((stop, index) => ({ ...stop, key: `${index} ${getPlaceKey(stop.place)}` })),
    travelMode,
  };
}

/** Returns `timezone` if a stop is in it, else the first stop's zone. */
export function chooseTripTimezone({ stops }: RouteDraft, timezone: string): string {
  const timezones = stops.flatMap(({ place }) => place.timezone ?? []);
  return timezones.includes(timezone) ? timezone : (timezones.at(0) ?? timezone);
}
