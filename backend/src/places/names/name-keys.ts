import { PLACE_CATEGORIES, type PlaceCategory } from '@daybyday/core';
import { normalizeNames } from './normalize-name.ts';
import { listSynonyms, STOP_WORDS } from './synonyms.ts';

/** Words that only repeat the category: "Rossio Station" is the station named "Rossio". */
const CATEGORY_WORDS: Partial<Record<PlaceCategory, string[]>> = {
  // "Airport" itself stays, because airports are named after the places that they serve.
  airport: ['international', 'intl'],
  station: 'station railway train metro subway estacao estacion stazione gare bahnhof'.split(' '),
  restaurant: ['restaurant', 'restaurante', 'ristorante'],
  cafe: ['cafe', 'caffe'],
  bar: ['bar', 'pub'],
  lodging: ['hotel'],
};

/**
 * Returns a key that is equal for two names of one place. It ignores word order, stop words,
 * synonyms and the words for `category`, and tolerates nothing else.
 */
export function buildNameKey(normalizedName: string, category: PlaceCategory): string {
  const words = normalizedName.split(' ');
  const distinctiveWords = words.filter(
    (word) => !STOP_WORDS.has(word) && !CATEGORY_WORDS[category]?.includes(word),
  );
  return (distinctiveWords.length > 0 ? distinctiveWords : words)
    .map((word) => listSynonyms(word)[0])
    .sort()
    .join(' ');
}

/** Returns the keys of a place's `names`, which need not be normalised. */
export function listNameKeys(names: string[], category: PlaceCategory): string[] {
  return [...new Set(normalizeNames(names).map((name) => buildNameKey(name, category)))];
}

/** Returns each key that `normalizedName` can have, with the categories in which it has it. */
export function groupCategoriesByNameKey(normalizedName: string): Map<string, PlaceCategory[]> {
  const categoriesByKey = new Map<string, PlaceCategory[]>();
  for (const category of PLACE_CATEGORIES) {
    const key = buildNameKey(normalizedName, category);
    categoriesByKey.set(key, [...(categoriesByKey.get(key) ?? []), category]);
  }
  return categoriesByKey;
}
