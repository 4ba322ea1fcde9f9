import { computeStraightDistanceM, type Coordinates, type Town } from '@daybyday/core';
import type { ListEntry } from '../booking-import/place-lists/place-list.ts';
import { buildNameKey } from '../places/names/name-keys.ts';
import { normalizeName } from '../places/names/normalize-name.ts';
import { isGenericWord, STOP_WORDS } from '../places/names/synonyms.ts';
import { CATEGORY_TRAITS } from '../places/storage/category-traits.ts';
import { METERS_PER_DEGREE } from '../places/storage/geography.ts';
import type { NamedRow, NameLookup } from './gazetteer-queries.ts';

/** How far from a centre a business, or a place with a common name, may be. */
const LOCAL_RADIUS_M = 15_000;
/** How far from a centre a town or a well-known sight may be. */
const DAY_TRIP_RADIUS_M = 100_000;
const MAX_POINT_RADIUS_M = CATEGORY_TRAITS.airport.duplicateRadiusM;
const MIN_LANDMARK_POPULARITY = 35;
/** The lead in popularity by which a landmark wins over its namesakes. */
const MIN_POPULARITY_LEAD = 30;

export interface LocatedEntry extends ListEntry {
  /** The points around which the entry is sought. */
  centers: readonly Coordinates[];
  town: Town | null;
  hasTownInAddress?: boolean;
}

/** A country or a region has the coordinates of one of its cities. */
export function isAtPoint({ groupId }: NamedRow): boolean {
  return !/^(?:country|region):/.test(groupId);
}

function isBusiness({ category }: NamedRow): boolean {
  return CATEGORY_TRAITS[category].families.every((family) =>
    ['business', 'lodging'].includes(family),
  );
}

function isLandmark(row: NamedRow): boolean {
  return !isBusiness(row) && row.popularity >= MIN_LANDMARK_POPULARITY;
}

function listDistinctiveWords(text: string): string[] {
  return normalizeName(text)
    .split(' ')
    .filter((word) => !isGenericWord(word) && !STOP_WORDS.has(word));
}

/** Compares with the category's words, so "Rossio" is not the full name of "Rossio Station". */
function hasFullName({ searchNames }: NamedRow, name: string): boolean {
  const key = buildNameKey(normalizeName(name), 'other');
  return searchNames.split('|').some((searchName) => buildNameKey(searchName, 'other') === key);
}

/** Stations and hotels are named after the squares and districts that a bare name means. */
function isNamedAfter(row: NamedRow, name: string): boolean {
  const normalizedName = normalizeName(name);
  const lacksCategoryWord =
    buildNameKey(normalizedName, row.category) === buildNameKey(normalizedName, 'other');
  return (
    ['station', 'lodging'].includes(row.category) && lacksCategoryWord && !hasFullName(row, name)
  );
}

/** If `address` has a house number, only a business known to be in that street is the same branch. */
function mayBeOtherBranch(row: NamedRow, address: string): boolean {
  const addressWords = listDistinctiveWords(address);
  const streetWords = listDistinctiveWords(row.address.split(',')[0]).filter(
    (word) => word.length > 3,
  );
  return (
    isBusiness(row) &&
    /\d/.test(address) &&
    !streetWords.some((word) => addressWords.includes(word))
  );
}

function isWithinRadius(row: NamedRow, { centers }: LocatedEntry, radiusM: number): boolean {
  return centers.some((center) => computeStraightDistanceM(center, row) <= radiusM);
}

function getMatchRadiusM(row: NamedRow, { name, coordinates }: LocatedEntry): number {
  if (coordinates) {
    // A row without a category may be as small as a shop.
    return CATEGORY_TRAITS[row.category === 'other' ? 'shop' : row.category].duplicateRadiusM;
  }
  const isDayTrip =
    (row.category === 'city' || isLandmark(row)) && listDistinctiveWords(name).length > 0;
  return isDayTrip ? DAY_TRIP_RADIUS_M : LOCAL_RADIUS_M;
}

/** Returns the only place among `rows`, or a landmark that is far better known than the others. */
function chooseUnambiguousRow(rows: NamedRow[]): NamedRow | undefined {
  const [bestRow, ...otherRows] = rows.toSorted(
    (first, second) => second.popularity - first.popularity,
  );
  const rival = otherRows.find(({ groupId }) => groupId !== bestRow.groupId);
  return !rival ||
    (isLandmark(bestRow) && bestRow.popularity - rival.popularity >= MIN_POPULARITY_LEAD)
    ? bestRow
    : undefined;
}

/** Returns the lookup that covers every row that `matchEntry` could accept. */
export function createLookup({ name, centers, coordinates }: LocatedEntry): NameLookup {
  const latRadius = (coordinates ? MAX_POINT_RADIUS_M : DAY_TRIP_RADIUS_M) / METERS_PER_DEGREE;
  const latitudes = centers.map(({ lat }) => lat);
  return {
    name,
    minLat: Math.min(90, ...latitudes) - latRadius,
    maxLat: Math.max(-90, ...latitudes) + latRadius,
  };
}

/** Returns the row that is surely the entry's place, among `rows` that have its name. */
export function matchEntry(entry: LocatedEntry, rows: NamedRow[]): NamedRow | undefined {
  const { name, address, coordinates } = entry;
  const candidates = rows.filter(
    (row) =>
      isAtPoint(row) &&
      isWithinRadius(row, entry, getMatchRadiusM(row, entry)) &&
      !isNamedAfter(row, name) &&
      (coordinates !== null || !mayBeOtherBranch(row, address)),
  );
  const fullMatches = candidates.filter((row) => hasFullName(row, name));
  return chooseUnambiguousRow(fullMatches.length > 0 ? fullMatches : candidates);
}
