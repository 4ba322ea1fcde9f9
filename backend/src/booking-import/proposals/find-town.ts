import type { Coordinates, GazetteerPlace } from '@daybyday/core';
import type { PlacesService } from '../../places/places.service.ts';
import { isSmallTown } from '../../places/storage/place-record.ts';

const LOCAL_RADIUS_M = 80_000;
const NEARBY_RADIUS_M = 300_000;
const REGIONAL_RADIUS_M = 1_000_000;
const MIN_WELL_KNOWN_POPULARITY = 60;
/** "Hotel Bristol" need not be in Bristol, whereas "Hotel Granvia Kyoto" is in Kyoto. */
const MIN_WORDS_BEFORE_TOWN = 2;

/** "Liverpool Street" is not in Liverpool. */
const STREET_NAME = /^\S+ (street|st\.?|road|square|circus|avenue)( station)?$/i;
/** Some towns have these names. */
const GENERIC_STOP = /^(?:the )?(?:home|hotel|airport|station|port|downtown|centre|center)$/i;

interface TownSearch {
  names: string[];
  near?: Coordinates;
  radiusM?: number;
  /** Many small towns share a name with another, or with an ordinary word. */
  isMajorOnly?: boolean;
}

/** A country or a region has the coordinates of one of its cities. */
function isArea({ id, destinationId }: GazetteerPlace): boolean {
  return destinationId === null && /^(country|region):/.test(id);
}

/** Returns the first match, trying every name of one search before the next search. */
async function findFirstTown(
  places: PlacesService,
  searches: TownSearch[],
): Promise<GazetteerPlace | undefined> {
  for (const { names, isMajorOnly, ...area } of searches) {
    // Capitals alone are a country, state or airport code.
    for (const name of names.filter((candidate) => !/^[A-Z]{0,3}$/.test(candidate.trim()))) {
      const town = await places.resolvePlace({ name, categories: ['city'], ...area });
      if (town && !isArea(town) && !(isMajorOnly && isSmallTown(town))) {
        return town;
      }
    }
  }
  return undefined;
}

function splitWords(name: string): string[] {
  return name.split(/[\s,-]+/);
}

/** An address ends with its town and its country, and the town may carry a postal or a province code. */
export function findAddressTown(
  places: PlacesService,
  address: string,
  near: Coordinates | undefined,
): Promise<GazetteerPlace | undefined> {
  const parts = address.split(',');
  const startsWithStreet = parts.length > 2 || /\d/.test(parts[0]);
  const names = parts
    .slice(startsWithStreet ? 1 : 0)
    .slice(-4)
    .map((part) => part.replace(/\S*\d\S*|(?<=\p{Ll}) \(?[A-Z]{2}\)?$/gu, ''));
  return findFirstTown(places, [
    ...names.flatMap((name) =>
      [NEARBY_RADIUS_M, REGIONAL_RADIUS_M].map((radiusM) => ({ names: [name], near, radiusM })),
    ),
    { names, isMajorOnly: true },
  ]);
}

/** Finds the town near the trip that has exactly this name. */
export function findNearbyTown(
  places: PlacesService,
  name: string,
  near: Coordinates | undefined,
): Promise<GazetteerPlace | undefined> {
  return findFirstTown(places, [
    { names: near ? [name] : [], near, radiusM: LOCAL_RADIUS_M },
    { names: [name], near, radiusM: REGIONAL_RADIUS_M, isMajorOnly: true },
  ]);
}

/** Finds the town with exactly this name that is near the trip, or that anybody would know. */
export async function findWellKnownTown(
  places: PlacesService,
  name: string,
  near: Coordinates | undefined,
): Promise<GazetteerPlace | undefined> {
  const nearbyTown = await findNearbyTown(places, name, near);
  const town = nearbyTown ?? (await findFirstTown(places, [{ names: [name] }]));
  return town && town.popularity >= MIN_WELL_KNOWN_POPULARITY ? town : nearbyTown;
}

/** Finds the city that a stay's name is, or with which it ends. */
export function findNameTown(
  places: PlacesService,
  name: string,
  near: Coordinates | undefined,
): Promise<GazetteerPlace | undefined> {
  const words = splitWords(name).slice(MIN_WORDS_BEFORE_TOWN).slice(-2);
  const names = [name, ...words.map((_, index) => words.slice(index).join(' '))];
  return findFirstTown(places, [{ names, near, radiusM: REGIONAL_RADIUS_M, isMajorOnly: true }]);
}

function listLeadingNames(name: string): string[] {
  const words = splitWords(name).slice(0, 3);
  return words.map((_, index) => words.slice(0, words.length - index).join(' '));
}

/** A city comes before a nearer village of the same name. */
function listStationSearches(
  name: string,
  near: Coordinates | undefined,
  townRadiusM: number,
  cityRadiusM: number,
): TownSearch[] {
  const leadingNames = STREET_NAME.test(name) ? [] : listLeadingNames(name);
  return GENERIC_STOP.test(name)
    ? []
    : [
        { names: [name], near, radiusM: cityRadiusM, isMajorOnly: true },
        { names: [name], near, radiusM: townRadiusM },
        { names: leadingNames, near, radiusM: cityRadiusM, isMajorOnly: true },
      ];
}

/** Finds the town of a station such as "Odawara" or "Firenze S.M.N.". */
export function findStationTown(
  places: PlacesService,
  name: string,
  near: Coordinates | undefined,
): Promise<GazetteerPlace | undefined> {
  return findFirstTown(places, listStationSearches(name, near, NEARBY_RADIUS_M, REGIONAL_RADIUS_M));
}

/** Finds a town anywhere with which a name such as "Munich International Terminal 2" starts. */
export function findLeadingTown(
  places: PlacesService,
  name: string,
  near: Coordinates | undefined,
): Promise<GazetteerPlace | undefined> {
  const names = listLeadingNames(name);
  return findFirstTown(places, [{ names, near, radiusM: NEARBY_RADIUS_M }, { names }]);
}

/** Finds the town of an airport. On a trip to London, "Boston" is not the one in Lincolnshire. */
export function findAirportTown(
  places: PlacesService,
  name: string,
  near: Coordinates | undefined,
): Promise<GazetteerPlace | undefined> {
  const names = listLeadingNames(name);
  return findFirstTown(places, [
    { names, near, radiusM: LOCAL_RADIUS_M, isMajorOnly: true },
    { names },
  ]);
}

/** Finds the town of a stop within `radiusM` of a journey's other end. */
export function findTownWithin(
  places: PlacesService,
  name: string,
  near: Coordinates,
  radiusM: number,
): Promise<GazetteerPlace | undefined> {
  return findFirstTown(places, listStationSearches(name, near, radiusM, radiusM));
}
