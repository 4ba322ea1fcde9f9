import type { NodePgDatabase } from 'drizzle-orm/node-postgres';
import { loosenWords, type QueryWord } from '../names/query-words.ts';
import { correctWords } from './correct-words.ts';
import { findCandidates, type SearchFilter } from './find-candidates.ts';
import {
  isInFuzzyRange,
  rankCandidates,
  sortByScore,
  type RankedCandidate,
} from './rank-candidates.ts';
import { listRespacedQueries } from './respace-words.ts';

const MAX_SHORT_WORD_LENGTH = 6;
const MATCH_COUNT_THRESHOLD = 10;
const MEDIUM_POPULARITY_THRESHOLD = 35;
const HIGH_POPULARITY_THRESHOLD = 72;

/** Towns have so many alternate names that a typo, such as "barcalona", is often one of them. */
function isAlternateTownName(word: QueryWord, match: RankedCandidate): boolean {
  const [mainName] = match.searchNames.split('|', 1);
  return (
    match.category === 'city' &&
    match.popularity < HIGH_POPULARITY_THRESHOLD &&
    !mainName.includes(word.text)
  );
}

/** A short word with only a few matches of low popularity, such as "roem", may still be a typo. */
function needsCorrection(words: QueryWord[], matches: RankedCandidate[]): boolean {
  const isShortWord = words.length === 1 && words[0].text.length <= MAX_SHORT_WORD_LENGTH;
  const meetsThreshold =
    matches.length >= MATCH_COUNT_THRESHOLD ||
    matches.some((match) => match.popularity >= MEDIUM_POPULARITY_THRESHOLD);
  return (
    (isShortWord && !meetsThreshold) ||
    matches.every((match) => isAlternateTownName(words[0], match))
  );
}

/** Reads the query as if a space were missing or extra, as in "newyork" and "sky tree". */
export async function findRespacedMatches(
  orm: NodePgDatabase,
  words: QueryWord[],
  filter: SearchFilter,
): Promise<RankedCandidate[]> {
  const matches: RankedCandidate[] = [];
  for (const respacedWords of await listRespacedQueries(orm, words)) {
    const candidates = await findCandidates(orm, respacedWords, filter);
    matches.push(...rankCandidates(candidates, respacedWords, filter.near));
  }
  return sortByScore(matches.filter((match) => match.hasSameName || isInFuzzyRange(match, filter)));
}

/** Finds the places that match every word, with typos corrected if the words match too little. */
export async function findNameMatches(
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
  const looseMatches = (await findCandidates(orm, looseWords, filter)).filter(
    (match) => match.hasSameName || isInFuzzyRange(match, filter),
  );
  const hasCorrection = looseMatches.some(
    ({ groupId }) => !matches.some((match) => match.groupId === groupId),
  );
  const respacedMatches =
    hasCorrection || words.length > 1 ? [] : await findRespacedMatches(orm, words, filter);
  return sortByScore([
    ...rankCandidates([...matches, ...looseMatches], looseWords, filter.near),
    ...respacedMatches,
  ]);
}
