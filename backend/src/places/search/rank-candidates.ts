import { computeStraightDistanceM, type Coordinates, type PlaceCategory } from '@daybyday/core';
import { collapseDoubleLetters } from '../names/normalize-name.ts';
import { listMatchingWords } from '../names/synonyms.ts';
import { isSmallTown } from '../storage/place-record.ts';
import type { Candidate, SearchFilter } from './find-candidates.ts';
import { joinWords, type QueryWord } from '../names/query-words.ts';

// A candidate's score is the sum of up to 75 points for its name, 60 for its popularity and 45 for
// its proximity. A word that is `elsewhere` is in the candidate's area or in another of its names.
const WORD_POINTS = { whole: 35, prefix: 27, typo: 16, elsewhere: 15 };
const NAME_COVERAGE_POINTS = 20;
const FIRST_WORD_POINTS = 5;
const TYPO_PENALTY = 25;
/** A city has names in dozens of languages, most of which the user does not mean. */
const ALTERNATE_NAME_PENALTIES = { place: 3, city: 8, smallTown: 28 };
/** For a name with the query's key, whatever its words score. */
const SAME_NAME_POINTS = 60;
const EXACT_NAME_POINTS = 75;
/** A shorter query is more likely the start of a name than the whole of one. */
const MIN_WHOLE_NAME_LENGTH = 4;
const POINTS_PER_POPULARITY = 0.6;
/** Ranks a catalogue destination above a larger city of the same name. */
const DESTINATION_POINTS = 10;
const PROXIMITY_STEPS = [
  { points: 10, halvingDistanceM: 3_000 },
  { points: 25, halvingDistanceM: 60_000 },
  { points: 10, halvingDistanceM: 600_000 },
];
/** A trip may continue to a distant city or airport, but rarely to a distant museum. */
const DISTANT_PLACE_PENALTY = 20;
const DISTANT_PLACE_RADIUS_M = 500_000;

export interface RankedCandidate extends Candidate {
  score: number;
}

function scoreWord(word: QueryWord, nameWord: string, indexWord: string): number {
  if (listMatchingWords(word.text).includes(nameWord)) {
    return WORD_POINTS.whole;
  }
  if (nameWord.startsWith(word.text)) {
    return WORD_POINTS.prefix;
  }
  const isVariant = word.variants.some((variant) =>
    variant.isPrefix ? indexWord.startsWith(variant.indexWord) : indexWord === variant.indexWord,
  );
  return isVariant ? WORD_POINTS.typo : WORD_POINTS.elsewhere;
}

function scoreName(words: QueryWord[], name: string, indexName: string): number {
  const nameWords = name.split(' ');
  const indexWords = indexName.split(' ');
  let points = 0;
  let coveredLength = 0;
  for (const word of words) {
    const scores = nameWords.map((nameWord, index) => scoreWord(word, nameWord, indexWords[index]));
    const bestScore = Math.max(...scores);
    points += bestScore / words.length;
    points -= bestScore === WORD_POINTS.typo ? TYPO_PENALTY / words.length : 0;
    points += word === words[0] && scores[0] > WORD_POINTS.elsewhere ? FIRST_WORD_POINTS : 0;
    coveredLength += bestScore > WORD_POINTS.elsewhere ? word.text.length + 1 : 0;
  }
  return points + NAME_COVERAGE_POINTS * Math.min(1, coveredLength / (name.length + 1));
}

function hasWordPrefix(name: string, prefix: string): boolean {
  return name.startsWith(prefix) || name.includes(` ${prefix}`);
}

function getAlternateNamePenalty(candidate: Candidate): number {
  const { place, city, smallTown } = ALTERNATE_NAME_PENALTIES;
  if (candidate.category !== 'city') {
    return place;
  }
  return isSmallTown(candidate) ? smallTown : city;
}

function scoreMatch(words: QueryWord[], candidate: Candidate): number {
  const query = joinWords(words);
  const canBeWholeName = query.length >= MIN_WHOLE_NAME_LENGTH;
  const names = candidate.searchNames.split('|');
  const indexNames = collapseDoubleLetters(candidate.searchNames).split('|');
  const alternatePenalty = getAlternateNamePenalty(candidate);
  let bestScore = canBeWholeName && candidate.hasSameName ? SAME_NAME_POINTS - alternatePenalty : 0;
  names.forEach((name, index) => {
    if (words[0].variants.some(({ indexWord }) => hasWordPrefix(indexNames[index], indexWord))) {
      const isExact = canBeWholeName && name === query;
      const score = isExact ? EXACT_NAME_POINTS : scoreName(words, name, indexNames[index]);
      bestScore = Math.max(bestScore, score - (index > 0 ? alternatePenalty : 0));
    }
  });
  return bestScore;
}

function isJourneyEndpoint(category: PlaceCategory): boolean {
  return category === 'city' || category === 'airport';
}

function isDistant(point: Coordinates, near: Coordinates | undefined): boolean {
  return near !== undefined && computeStraightDistanceM(near, point) > DISTANT_PLACE_RADIUS_M;
}

export function isDistantPlace(candidate: Candidate, near: Coordinates | undefined): boolean {
  return !isJourneyEndpoint(candidate.category) && isDistant(candidate, near);
}

/** An inexact match counts only around `near`, unless the search is for cities or airports. */
export function isInFuzzyRange(point: Coordinates, { near, categories }: SearchFilter): boolean {
  return (
    !isDistant(point, near) || Boolean(categories?.length && categories.every(isJourneyEndpoint))
  );
}

function scoreProximity(candidate: Candidate, near: Coordinates): number {
  const distanceM = computeStraightDistanceM(near, candidate);
  const penalty = isDistantPlace(candidate, near) ? DISTANT_PLACE_PENALTY : 0;
  return PROXIMITY_STEPS.reduce(
    (sum, step) => sum + step.points * 0.5 ** (distanceM / step.halvingDistanceM),
    -penalty,
  );
}

/** Returns the part of the score that does not depend on the query's words. */
export function scorePlace(candidate: Candidate, near: Coordinates | undefined): number {
  return (
    candidate.popularity * POINTS_PER_POPULARITY +
    (candidate.isInCatalogue && candidate.category === 'city' ? DESTINATION_POINTS : 0) +
    (near ? scoreProximity(candidate, near) : 0)
  );
}

export function sortByScore(candidates: RankedCandidate[]): RankedCandidate[] {
  return candidates.toSorted((first, second) => second.score - first.score);
}

/** Scores candidates by match, popularity and distance, and returns them best first. */
export function rankCandidates(
  candidates: Candidate[],
  words: QueryWord[],
  near: Coordinates | undefined,
): RankedCandidate[] {
  return sortByScore(
    candidates.map((candidate) => ({
      ...candidate,
      score: scoreMatch(words, candidate) + scorePlace(candidate, near),
    })),
  );
}
