import type { NodePgDatabase } from 'drizzle-orm/node-postgres';
import type { QueryWord } from '../names/query-words.ts';
import { isGenericWord, listSynonyms, STOP_WORDS } from '../names/synonyms.ts';
import { isSmallTown } from '../storage/place-record.ts';
import { findOverlappingCandidates, type Candidate, type SearchFilter } from './find-candidates.ts';
import {
  isInFuzzyRange,
  scorePlace,
  sortByScore,
  type RankedCandidate,
} from './rank-candidates.ts';

const MAX_WORD_COUNT = 7;
const MAX_OVERLAP_POINTS = 150;
/** For a name with words that the query lacks. Two of three words on each side reach it. */
const MIN_PARTIAL_OVERLAP = 0.55;

/** Returns the share of the words of `name` and the query that both have, or 0 if it is no match. */
function computeOverlap(words: QueryWord[], name: string): number {
  const nameWords = name.split(' ').filter((word) => !STOP_WORDS.has(word));
  const sharedWords = nameWords.filter((nameWord) =>
    words.some(({ text }) => listSynonyms(text).includes(nameWord)),
  );
  const overlap = (2 * sharedWords.length) / (nameWords.length + words.length);
  const isDistinctive = !sharedWords.every(isGenericWord);
  const isMatch =
    sharedWords.length === nameWords.length
      ? isDistinctive || sharedWords.length > 1
      : isDistinctive && overlap >= MIN_PARTIAL_OVERLAP;
  return isMatch ? overlap : 0;
}

/** "Osaka Castle" is not a longer name for Osaka, nor "Costa Brava" for a small town called Brava. */
function canMatchPartially(
  candidate: Candidate,
  words: QueryWord[],
  { categories }: SearchFilter,
): boolean {
  if (candidate.category === 'city' && !categories?.includes('city')) {
    return false;
  }
  const distinctiveWords = words.filter(({ text }) => !isGenericWord(text));
  return candidate.isInCatalogue || !isSmallTown(candidate) || distinctiveWords.length === 1;
}

/** Finds the places whose name lacks some words of the query, as for "Hagia Sophia Grand Mosque". */
export async function findPartialMatches(
  orm: NodePgDatabase,
  queryWords: QueryWord[],
  filter: SearchFilter,
): Promise<RankedCandidate[]> {
  const words = queryWords.filter(({ text }) => !STOP_WORDS.has(text)).slice(0, MAX_WORD_COUNT);
  if (words.length < 2) {
    return [];
  }
  const candidates = (await findOverlappingCandidates(orm, words, filter)).filter((candidate) =>
    canMatchPartially(candidate, words, filter),
  );
  return sortByScore(
    candidates.flatMap((candidate) => {
      const overlap = Math.max(
        ...candidate.searchNames.split('|').map((name) => computeOverlap(words, name)),
      );
      const score = overlap * MAX_OVERLAP_POINTS + scorePlace(candidate, filter.near);
      return overlap > 0 && isInFuzzyRange(candidate, filter) ? { ...candidate, score } : [];
    }),
  );
}
