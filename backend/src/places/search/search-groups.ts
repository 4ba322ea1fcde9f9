import { isSameRegion } from '@daybyday/core';
import type { NodePgDatabase } from 'drizzle-orm/node-postgres';
import { correctWords } from './correct-words.ts';
import { findCandidates, type SearchFilter } from './find-candidates.ts';
import { findNamedCity } from './find-named-city.ts';
import { loosenWords, parseQueryWords, type QueryWord } from './query-words.ts';
import { rankCandidates, type RankedCandidate } from './rank-candidates.ts';

const MAX_SHORT_WORD_LENGTH = 6;
const MIN_CONVINCING_MATCH_COUNT = 10;
const MIN_CONVINCING_POPULARITY = 35;

/** A short word with only a few obscure matches, such as "roem", may still be a typo. */
function needsCorrection(words: QueryWord[], matches: RankedCandidate[]): boolean {
  const isShortWord = words.length === 1 && words[0].text.length <= MAX_SHORT_WORD_LENGTH;
  const isConvincing =
    matches.length >= MIN_CONVINCING_MATCH_COUNT ||
    matches.some((match) => match.popularity >= MIN_CONVINCING_POPULARITY);
  return matches.length === 0 || (isShortWord && !isConvincing);
}

async function findMatches(
  orm: NodePgDatabase,
  words: QueryWord[],
  filter: SearchFilter,
): Promise<RankedCandidate[]> {
  if (words.length === 0) {
    return [];
  }
  const matches = rankCandidates(await findCandidates(orm, words, filter), words, filter.near);
  if (!needsCorrection(words, matches)) {
    return matches;
  }
  const looseWords = loosenWords(await correctWords(orm, words));
  const looseMatches = await findCandidates(orm, looseWords, filter);
  return rankCandidates([...matches, ...looseMatches], looseWords, filter.near);
}

/** Reads the query as a place and its city, as in "Hotel Avenida, Lisboa". */
async function findMatchesInNamedCity(
  orm: NodePgDatabase,
  words: QueryWord[],
  filter: SearchFilter,
): Promise<RankedCandidate[]> {
  const city = await findNamedCity(orm, words);
  if (!city) {
    return [];
  }
  const matches = await findMatches(orm, parseQueryWords(city.remainingQuery), {
    ...filter,
    near: city,
  });
  return matches.filter((match) => isSameRegion(match, city));
}

/** Returns the ids of the groups that match `query`, best first. */
export async function searchGroups(
  orm: NodePgDatabase,
  query: string,
  filter: SearchFilter,
): Promise<string[]> {
  const words = parseQueryWords(query);
  let matches = await findMatches(orm, words, filter);
  if (matches.length === 0) {
    matches = await findMatchesInNamedCity(orm, words, filter);
  }
  if (matches.length === 0 && query.includes(',')) {
    // What follows the name is a street address.
    matches = await findMatches(orm, parseQueryWords(query.split(',')[0]), filter);
  }
  // "LIS" is an IATA code, whereas "lis" may be the start of "Lisbon".
  const codeMatches = matches.filter((match) => match.groupId === `airport:${query.trim()}`);
  return [...codeMatches, ...matches].map((match) => match.groupId);
}
