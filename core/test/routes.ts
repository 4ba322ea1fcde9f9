import { buildRouteOps, listRouteStops, type TripPlan, type TripState } from '../src/index.ts';
import { buildTripState, commitOps, type TripInput } from './build-trip.ts';

function buildCity(name: string, lat: number, lng: number, timezone = 'Asia/Tokyo') {
  return { providerPlaceId: `test:${name}`, name, lat, lng, timezone, category: 'city' };
}

export const CITIES = {
  Tokyo: buildCity('Tokyo', 35.6762, 139.763),
  Kyoto: buildCity('Kyoto', 35.0037, 135.7688),
  Hiroshima: buildCity('Hiroshima', 34.3916, 132.4599),
  Taipei: buildCity('Taipei', 25.0478, 121.517, 'Asia/Taipei'),
};

/** Reads a route such as `Tokyo 2, Kyoto 3`. */
export function parseStops(routeText: string) {
  return routeText.split(', ').map((stopText) => {
    const [name, nightCount] = stopText.split(' ');
    return { place: CITIES[name as keyof typeof CITIES], nightCount: Number(nightCount) };
  });
}

export function summarizeRoute(plan: TripPlan) {
  return listRouteStops(plan)
    .map(({ place, nightCount }) => `${place.name} ${nightCount}`)
    .join(', ');
}

/** A trip to Japan from 1 April 2027 that is as long as `routeText`, and the ops of its route. */
export function buildRouteTrip(routeText: string, input: TripInput = {}) {
  const stops = parseStops(routeText);
  const trip = {
    title: 'Japan',
    destination: 'Japan',
    destinationLat: CITIES.Tokyo.lat,
    destinationLng: CITIES.Tokyo.lng,
    timezone: 'Asia/Tokyo',
    startDate: '2027-04-01',
    dayCount: stops.reduce((sum, { nightCount }) => sum + nightCount, 1),
    ...input,
  };
  return { trip, buildOps: (state: TripState) => buildRouteOps(state, stops) };
}

export function buildRouteState(...parameters: Parameters<typeof buildRouteTrip>) {
  const { trip, buildOps } = buildRouteTrip(...parameters);
  const state = buildTripState(trip);
  return commitOps(state, buildOps(state)).state;
}
