import type { Coordinates } from '../schemas/index.ts';
import { computeStraightDistanceM } from '../travel/index.ts';
import { sumNights, type RouteStop } from './route-stops.ts';

/**
 * Takes nights from the longest stops, or gives nights in proportion, until they add up to
 * `nightCount`. Each stop keeps a night, so the sum stays higher if there are too many stops.
 */
export function fitNights<Stop extends RouteStop>(
  stops: readonly Stop[],
  nightCount: number,
): Stop[] {
  const fittedStops = stops.map((stop) => ({ ...stop }));
  while (sumNights(fittedStops) > Math.max(nightCount, stops.length)) {
    const nightCounts = fittedStops.map((stop) => stop.nightCount);
    fittedStops[nightCounts.indexOf(Math.max(...nightCounts))].nightCount--;
  }
  while (stops.length > 0 && sumNights(fittedStops) < nightCount) {
    const ratios = fittedStops.map(
      (stop, index) => stops[index].nightCount / (stop.nightCount + 1),
    );
    fittedStops[ratios.indexOf(Math.max(...ratios))].nightCount++;
  }
  return fittedStops;
}

/**
 * Inserts `stop` into a trip of `tripNightCount` nights. It gets nights that are not placed yet or,
 * if there are none, at most an equal share, which the longest stops give up.
 */
export function insertStop<Stop extends RouteStop>(
  stops: readonly Stop[],
  stop: Stop,
  index: number,
  tripNightCount: number,
): Stop[] {
  const placedNightCount = sumNights(stops);
  const availableNightCount =
    tripNightCount > placedNightCount
      ? tripNightCount - placedNightCount
      : Math.floor(placedNightCount / (stops.length + 1));
  const nightCount = Math.max(1, Math.min(stop.nightCount, availableNightCount));
  const otherStops =
    tripNightCount === placedNightCount ? fitNights(stops, tripNightCount - nightCount) : stops;
  return [...otherStops.slice(0, index), { ...stop, nightCount }, ...otherStops.slice(index)];
}

/** Returns the index at which `place` adds the least distance. The first stop and a loop's last stay. */
export function findShortestDetourIndex(stops: readonly RouteStop[], place: Coordinates): number {
  const places = stops.map((stop) => stop.place);
  const detoursM = places.map((previousPlace, index) => {
    const nextPlace = places.at(index + 1);
    const distanceM = computeStraightDistanceM(previousPlace, place);
    if (nextPlace) {
      return (
        distanceM +
        computeStraightDistanceM(place, nextPlace) -
        computeStraightDistanceM(previousPlace, nextPlace)
      );
    }
    const isLoop = index > 0 && computeStraightDistanceM(places[0], previousPlace) === 0;
    return isLoop ? Infinity : distanceM;
  });
  return detoursM.indexOf(Math.min(...detoursM)) + 1;
}
