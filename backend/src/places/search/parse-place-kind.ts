import type { PlaceCategory, PlaceTag } from '@daybyday/core';
import type { QueryWord } from '../names/query-words.ts';
import { findFoodTag } from '../names/tag-words.ts';

const FILLER_WORDS = new Set(
  'a the best good top near nearby me around here in place places'.split(' '),
);

/** Each phrase also matches with a plural "s". */
const CATEGORY_PHRASES: [PlaceCategory[], string[]][] = [
  [['restaurant'], ['restaurant', 'food', 'lunch', 'dinner', 'to eat', 'where to eat']],
  [['cafe'], ['cafe', 'coffee', 'coffee shop', 'breakfast']],
  [['bar'], ['bar', 'pub', 'drink', 'nightlife']],
  [['lodging'], ['hotel', 'lodging', 'accommodation', 'to stay', 'where to stay']],
  [
    ['sight', 'museum', 'viewpoint', 'park'],
    ['sight', 'attraction', 'landmark', 'to see', 'to visit', 'things to do', 'things to see'],
  ],
  [['museum'], ['museum', 'galleries']],
  [['park'], ['park', 'garden']],
  [['viewpoint'], ['viewpoint', 'view']],
  [['beach'], ['beach', 'beaches']],
  [['market'], ['market']],
  [
    ['shop', 'market'],
    ['shop', 'shopping'],
  ],
  [['entertainment'], ['entertainment']],
  [['station'], ['station', 'train station', 'railway station']],
  [['airport'], ['airport']],
];

export interface PlaceKind {
  categories: PlaceCategory[];
  tag?: PlaceTag;
}

/** Returns the category or tag that a whole query names, such as "vegan restaurants near me". */
export function parsePlaceKind(words: QueryWord[]): PlaceKind | undefined {
  const phrase = words
    .map((word) => word.text)
    .filter((text) => !FILLER_WORDS.has(text))
    .join(' ');
  const [categories] =
    CATEGORY_PHRASES.find(([, phrases]) =>
      phrases.some((singular) => [singular, `${singular}s`].includes(phrase)),
    ) ?? [];
  if (categories) {
    return { categories };
  }
  const tag = findFoodTag(phrase);
  return tag && { categories: ['restaurant', 'cafe', 'market'], tag };
}
