import { isSameRegion } from '@daybyday/core';
import type { NodePgDatabase } from 'drizzle-orm/node-postgres';
import { correctWords } from './correct-words.ts';
import { findCandidates, type SearchFilter } from './find-candidates.ts';
import { findNamedCity } from './find-named-city.ts';
import { loosenWords, parseQueryWords, type QueryWord } from '../names/query-words.ts';
import { rankCandidates, type RankedCandidate } from './rank-candidates.ts';
import { listSplitQueries } from './split-words.ts';

const MAX_SHORT_WORD_LENGTH = 6;
const MIN_CONVINCING_MATCH_COUNT = 10;
const MIN_CONVINCING_POPULARITY = 35;
const MIN_FAMOUS_POPULARITY = 72;

/** Towns have so many alternate names that a mistake, such as "barcalona", is often one of them. */
function isAlternateTownName(word: QueryWord, match: RankedCandidate): boolean {
  const [mainName] = match.searchNames.split('|', 1);
  return (
    match.category === 'city' &&
    match.popularity < MIN_FAMOUS_POPULARITY &&
    !mainName.includes(word.text)
  );
}

/** A short word with only a few obscure matches, such as "roem", may still be a typo. */
function needsCorrection(words: QueryWord[], matches: RankedCandidate[]): boolean {
  const isShortWord = words.length === 1 && words[0].text.length <= MAX_SHORT_WORD_LENGTH;
  const isConvincing =
    matches.length >= MIN_CONVINCING_MATCH_COUNT ||
    matches.some((match) => match.popularity >= MIN_CONVINCING_POPULARITY);
  return (
    (isShortWord && !isConvincing) || matches.every((match) => isAlternateTownName(words[0], match))
  );
}

/** Reads the query as if a space were missing, as in "newyork". */
async function findSplitMatches(
  orm: NodePgDatabase,
  words: QueryWord[],
  filter: SearchFilter,
): Promise<RankedCandidate[]> {
  const matches: RankedCandidate[] = [];
  for (const splitWords of await listSplitQueries(orm, words)) {
    const candidates = await findCandidates(orm, splitWords, filter);
    matches.push(...rankCandidates(candidates, splitWords, filter.near));
  }
  return matches;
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
  const hasCorrection = looseMatches.some(
    ({ groupId }) => !matches.some((match) => match.groupId === groupId),
  );
  return [
    ...rankCandidates([...matches, ...looseMatches], looseWords, filter.near),
    ...(hasCorrection ? [] : await findSplitMatches(orm, words, filter)),
  ].sort((first, second) => second.score - first.score);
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
