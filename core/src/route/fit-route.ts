import { convertGazetteerPlace } from '../places/index.ts';
import type { CatalogueRoute, CatalogueRouteStop } from '../schemas/index.ts';
import { mergeAdjacentStops, sumNights, type RouteStop } from './route-stops.ts';

const OPTIONAL_PRIORITIES = [2, 3];

type FittableRoute = Pick<CatalogueRoute, 'stops' | 'travelMode'>;

function getMinNightCount({ destination, nightCount }: CatalogueRouteStop): number {
  return Math.max(1, Math.min(destination.minNightCount, nightCount));
}

/** Of the stops with the highest score, returns the first. */
function findBestStop(
  stops: readonly CatalogueRouteStop[],
  getScore: (stop: CatalogueRouteStop) => number,
): CatalogueRouteStop {
  return stops.reduce((bestStop, stop) => (getScore(stop) > getScore(bestStop) ? stop : bestStop));
}

/** Returns the stops of priority 1, without the shortest ones if `nightCount` is too low for all. */
function selectEssentialStops({ stops }: FittableRoute, nightCount: number): CatalogueRouteStop[] {
  const essentialStops = stops
    .filter(({ priority }) => priority === 1)
    .sort((first, second) => second.nightCount - first.nightCount);
  let requiredNightCount = 0;
  return essentialStops.filter((stop, index) => {
    requiredNightCount += getMinNightCount(stop);
    return index === 0 || requiredNightCount <= nightCount;
  });
}

function selectStops(route: FittableRoute, nightCount: number): CatalogueRouteStop[] {
  const selectedStops = selectEssentialStops(route, nightCount);
  const countFreeNights = (): number => nightCount - sumNights(selectedStops);
  for (const priority of OPTIONAL_PRIORITIES) {
    if (route.stops.some((stop) => stop.priority < priority && !selectedStops.includes(stop))) {
      break;
    }
    const candidates = route.stops.filter((stop) => stop.priority === priority);
    if (route.travelMode === 'transit') {
      for (const stop of candidates) {
        if (stop.nightCount <= countFreeNights()) {
          selectedStops.push(stop);
        }
      }
    } else if (countFreeNights() > 0 && selectedStops.length + candidates.length <= nightCount) {
      // A road trip takes all or none, since half a loop would end in a day-long drive back.
      selectedStops.push(...candidates);
    }
  }
  return route.stops.filter((stop) => selectedStops.includes(stop));
}

/**
 * Returns the stops of `route` that a trip of `nightCount` nights has time for, in order, with
 * nights that add up to `nightCount`. `route` must have a stop of priority 1.
 */
export function fitRoute(route: FittableRoute, nightCount: number): CatalogueRouteStop[] {
  const stops = mergeAdjacentStops(selectStops(route, nightCount), (stop) => stop.destination.id);
  const getSurplus = (stop: CatalogueRouteStop): number =>
    (stop.nightCount - 1) / Math.max(1, stop.destination.minNightCount);
  const getShortage = ({ destination }: CatalogueRouteStop): number =>
    destination.typicalNightCount /
    (sumNights(stops.filter((stop) => stop.destination.id === destination.id)) + 1);

  while (sumNights(stops) > nightCount) {
    findBestStop(stops, getSurplus).nightCount--;
  }
  while (sumNights(stops) < nightCount) {
    findBestStop(stops, getShortage).nightCount++;
  }
  return stops;
}

export function convertCatalogueStop({ destination, nightCount }: CatalogueRouteStop): RouteStop {
  return { place: convertGazetteerPlace(destination.place), nightCount };
}
