import { compareByCreation, type Landscape } from '@daybyday/core';
import type { LandscapeProps } from '../../components';
import type { TripSummary } from '../../database/trip-types';
import { LANDSCAPE_PALETTE_COUNT } from '../../theme/landscape-palettes';
import { findTripLandscape } from './find-landscape';

type CoverSource = Pick<TripSummary, 'trip' | 'stopNames'>;

const MAX_TROPICAL_LATITUDE = 27;

/** An edit replaces only the summary of its own trip, so the others are not looked up again. */
const landscapeCache = new WeakMap<CoverSource, Landscape>();

function getLandscape(source: CoverSource): Landscape {
  const landscape = landscapeCache.get(source) ?? findTripLandscape(source.trip, source.stopNames);
  landscapeCache.set(source, landscape);
  return landscape;
}

function getSeed({ trip }: CoverSource): number {
  return parseInt(trip.id.slice(-6), 16);
}

/** Trips of one landscape take its palettes in turn, in order of creation, so that they differ. */
export function chooseCover(source: CoverSource, sources: readonly CoverSource[]): LandscapeProps {
  const kind = getLandscape(source);
  const similarSources = sources
    .filter((other) => getLandscape(other) === kind)
    .sort((first, second) => compareByCreation(first.trip, second.trip));
  const { destinationLat } = source.trip;
  return {
    kind,
    paletteIndex:
      (getSeed(similarSources[0]) + similarSources.indexOf(source)) % LANDSCAPE_PALETTE_COUNT,
    seed: getSeed(source),
    isTropical: destinationLat !== null && Math.abs(destinationLat) <= MAX_TROPICAL_LATITUDE,
  };
}
