import { getPlaceKey, type EditedRouteStop, type TravelMode } from '@daybyday/core';

export interface RouteFormStop extends EditedRouteStop {
  /** Identifies the row while it is dragged. A loop has one place twice. */
  key: string;
}

/** A route that the user has not saved yet. Its nights need not add up to the trip's. */
export interface RouteForm {
  stops: RouteFormStop[];
  travelMode: TravelMode;
}

export function createRouteForm(
  stops: readonly EditedRouteStop[],
  travelMode: TravelMode,
): RouteForm {
  return {
    stops: stops.map((stop, index) => ({ ...stop, key: `${index} ${getPlaceKey(stop.place)}` })),
    travelMode,
  };
}

/** Returns `timezone` if a stop is in it, else the first stop's zone. */
export function chooseTripTimezone({ stops }: RouteForm, timezone: string): string {
  const timezones = stops.flatMap(({ place }) => place.timezone ?? []);
  return timezones.includes(timezone) ? timezone : (timezones.at(0) ?? timezone);
}
