import type { Coordinates } from '@daybyday/core';
import { collapseDoubleLetters } from '../names/normalize-name.ts';
import type { QueryWord } from '../names/query-words.ts';

// A term of the full-text index is `<scope>/<word>`. A place's words are indexed in two scopes, its
// popularity tier and its map cell, so a query reads only the popular or the nearby matches of a
// common prefix. Normalised words hold only letters and digits, so terms need no escaping.

const POPULARITY_TIERS = [
  { scope: 'a', minPopularity: 72 },
  { scope: 'b', minPopularity: 52 },
  { scope: 'c', minPopularity: 35 },
  { scope: 'd', minPopularity: 18 },
  { scope: 'e', minPopularity: 0 },
];
const AREA_SCOPE = 'in';
const MIN_AREA_PREFIX_LENGTH = 3;

/** From the most popular tier to the least. */
export const TIER_SCOPES = POPULARITY_TIERS.map((tier) => tier.scope);

function getCellScope(lat: number, lng: number): string {
  return String(Math.floor(lat + 90) * 360 + (Math.floor(lng + 360) % 360));
}

/** Returns the four one-degree cells that cover at least half a degree around a point. */
export function listCellScopes({ lat, lng }: Coordinates): string[] {
  return [-0.5, 0.5].flatMap((latOffset) =>
    [-0.5, 0.5].map((lngOffset) => getCellScope(lat + latOffset, lng + lngOffset)),
  );
}

/** Returns the distinct words of `normalizedNames`, as the indexes hold them. */
export function listIndexWords(normalizedNames: string[]): string[] {
  return [...new Set(collapseDoubleLetters(normalizedNames.join(' ')).split(' '))].filter(Boolean);
}

interface IndexedPlace extends Coordinates {
  popularity: number;
  tierWords: string[];
  cellWords: string[];
  areaWords: string[];
}

/** Returns a place's terms as a `tsvector` literal. */
export function buildSearchVector(place: IndexedPlace): string {
  const tierIndex = POPULARITY_TIERS.findIndex((tier) => place.popularity >= tier.minPopularity);
  const cellScope = getCellScope(place.lat, place.lng);
  return [
    ...place.tierWords.map((word) => `${TIER_SCOPES[tierIndex]}/${word}`),
    ...place.cellWords.map((word) => `${cellScope}/${word}`),
    ...place.areaWords.map((word) => `${AREA_SCOPE}/${word}`),
  ].join(' ');
}

function formatTerm(scope: string, indexWord: string, isPrefix: boolean): string {
  return `${scope}/${indexWord}${isPrefix ? ':*' : ''}`;
}

/**
 * Returns a `tsquery` literal for the places of `scope` that have the first word in a name, and each
 * other word in a name or in the name of their area, as in "Paris Texas".
 */
export function buildSearchQuery(words: QueryWord[], scope: string): string {
  return words
    .map((word, wordIndex) =>
      word.variants.flatMap(({ indexWord, isPrefix }) => {
        const nameTerm = formatTerm(scope, indexWord, isPrefix);
        const isAreaPrefix = isPrefix && indexWord.length >= MIN_AREA_PREFIX_LENGTH;
        return wordIndex === 0
          ? nameTerm
          : [nameTerm, formatTerm(AREA_SCOPE, indexWord, isAreaPrefix)];
      }),
    )
    .map((terms) => `(${terms.join(' | ')})`)
    .join(' & ');
}

/** Returns a `tsquery` literal for the places of `scope` whose names have any two of `words`. */
export function buildOverlapQuery(words: QueryWord[], scope: string): string {
  const terms = words.map(({ variants }) =>
    variants.map(({ indexWord }) => formatTerm(scope, indexWord, false)).join(' | '),
  );
  return terms
    .slice(0, -1)
    .map((term, index) => `(${term}) & (${terms.slice(index + 1).join(' | ')})`)
    .join(' | ');
}
