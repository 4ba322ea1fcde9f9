import { isSameRegion } from '@daybyday/core';
import { arrayContains } from 'drizzle-orm';
import type { NodePgDatabase } from 'drizzle-orm/node-postgres';
import { parseQueryWords, type QueryWord } from '../names/query-words.ts';
import { buildCategorySql, IS_OPERATING_SQL } from '../storage/place-conditions.ts';
import { isSmallTown } from '../storage/place-record.ts';
import { gazetteerPlaces } from '../storage/places.table.ts';
import { buildRelevanceSql, type SearchFilter } from './find-candidates.ts';
import { findNameMatches, findRespacedMatches } from './find-name-matches.ts';
import { findCity, findNamedCity } from './find-named-city.ts';
import { findNearbyGroups } from './find-nearby-groups.ts';
import { findPartialMatches } from './find-partial-matches.ts';
import { parsePlaceKind } from './parse-place-kind.ts';
import { isDistantPlace, isInFuzzyRange, type RankedCandidate } from './rank-candidates.ts';

function listGroupIds(matches: RankedCandidate[]): string[] {
  return matches.map((match) => match.groupId);
}

/** Lists the places of the category or tag that `words` name. Returns null if they name none. */
async function findKindGroups(
  orm: NodePgDatabase,
  words: QueryWord[],
  { near, categories }: SearchFilter,
): Promise<string[] | null> {
  const kind = parsePlaceKind(words);
  const allowedCategories = kind?.categories.filter(
    (category) => !categories?.length || categories.includes(category),
  );
  if (!near || !allowedCategories?.length) {
    return null;
  }
  const tagCondition = kind?.tag && arrayContains(gazetteerPlaces.tags, [kind.tag]);
  return findNearbyGroups(orm, {
    near,
    conditions: [buildCategorySql(allowedCategories), tagCondition, IS_OPERATING_SQL],
    order: buildRelevanceSql(near),
  });
}

/** Reads the query as a kind of place, around `filter.near` or as in "hotels in Porto". */
async function searchByKind(
  orm: NodePgDatabase,
  words: QueryWord[],
  filter: SearchFilter,
): Promise<string[] | null> {
  const prepositionIndex = words.findIndex(({ text }) => text === 'in' || text === 'near');
  const kindWords = words.slice(0, Math.max(0, prepositionIndex));
  const namesCity = parsePlaceKind(kindWords) && !parsePlaceKind(words);
  const city = namesCity && (await findCity(orm, words.slice(prepositionIndex + 1)));
  return city
    ? findKindGroups(orm, kindWords, { ...filter, near: city })
    : findKindGroups(orm, words, filter);
}

/** Reads the query as a place and its city, as in "Hotel Avenida, Lisboa". */
async function findMatchesInNamedCity(
  orm: NodePgDatabase,
  words: QueryWord[],
  filter: SearchFilter,
): Promise<RankedCandidate[]> {
  const city = await findNamedCity(orm, words);
  // Most words are the name of some small town.
  if (!city || (isSmallTown(city) && !isInFuzzyRange(city, filter))) {
    return [];
  }
  const matches = await findNameMatches(orm, city.remainingWords, { ...filter, near: city });
  return matches.filter((match) => isSameRegion(match, city));
}

/** Tries other readings of a query of several words, until one of them matches. */
async function findFallbackMatches(
  orm: NodePgDatabase,
  query: string,
  filter: SearchFilter,
): Promise<RankedCandidate[]> {
  const words = parseQueryWords(query);
  // Without a point, part of a name matches too many places to be tried first.
  const strategies = filter.near
    ? [findPartialMatches, findRespacedMatches, findMatchesInNamedCity]
    : [findRespacedMatches, findMatchesInNamedCity, findPartialMatches];
  for (const findMatches of strategies) {
    const matches = await findMatches(orm, words, filter);
    if (matches.length > 0) {
      return matches;
    }
  }
  // What follows the name is a street address or a remark.
  const [name] = query.split(/[,(]/);
  const matches = name === query ? [] : await findNameMatches(orm, parseQueryWords(name), filter);
  return matches.filter((match) => isInFuzzyRange(match, filter));
}

/** "LIS" and "LPPT" are an airport's codes, whereas "lis" may be the start of "Lisbon". */
function hasAirportCode({ category, searchNames }: RankedCandidate, code: string): boolean {
  return (
    category === 'airport' &&
    /^[A-Z]{3,4}$/.test(code) &&
    searchNames.split('|').includes(code.toLowerCase())
  );
}

/** Returns the ids of the groups that match `query`, best first. */
export async function searchGroups(
  orm: NodePgDatabase,
  query: string,
  filter: SearchFilter,
): Promise<string[]> {
  const words = parseQueryWords(query);
  const [kindGroupIds, matches] = await Promise.all([
    searchByKind(orm, words, filter),
    findNameMatches(orm, words, filter),
  ]);
  const codeMatches = matches.filter((match) => hasAirportCode(match, query.trim()));
  if (kindGroupIds) {
    const nearbyMatches = matches.filter(
      (match) => filter.near && isSameRegion(match, filter.near),
    );
    return [...listGroupIds(codeMatches), ...kindGroupIds, ...listGroupIds(nearbyMatches)];
  }
  const needsFallback =
    words.length > 1 && matches.every((match) => isDistantPlace(match, filter.near));
  const fallbackMatches = needsFallback ? await findFallbackMatches(orm, query, filter) : [];
  const nearbyMatches = fallbackMatches.filter((match) => isInFuzzyRange(match, filter));
  return listGroupIds([...codeMatches, ...nearbyMatches, ...matches, ...fallbackMatches]);
}
