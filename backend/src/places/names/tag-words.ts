import { CUISINE_TAGS, type PlaceTag } from '@daybyday/core';

const FOOD_TAGS: PlaceTag[] = [...CUISINE_TAGS, 'vegetarian', 'vegan'];

const TAG_SYNONYMS: Partial<Record<PlaceTag, string[]>> = {
  local: ['regional', 'traditional'],
  fine_dining: ['haute cuisine'],
  seafood: ['fish'],
  grill: ['barbecue', 'bbq', 'steak', 'steak house', 'steakhouse'],
  pizza: ['pizzeria'],
  noodles: ['noodle', 'ramen'],
  bakery: ['bakeries', 'pastry'],
  sweets: ['dessert', 'gelato', 'ice cream'],
  spanish: ['tapas'],
  middle_eastern: ['lebanese'],
  vegetarian: ['veggie'],
};

const TAGS_BY_PHRASE = new Map(
  FOOD_TAGS.flatMap((tag) =>
    [tag.replaceAll('_', ' '), ...(TAG_SYNONYMS[tag] ?? [])].map(
      (phrase) => [phrase, tag] as const,
    ),
  ),
);

/** Returns the tag of a lower-case cuisine or diet, such as "steak house" or "thai_restaurant". */
export function findFoodTag(phrase: string): PlaceTag | undefined {
  const words = phrase.replaceAll('_', ' ');
  return (
    TAGS_BY_PHRASE.get(words) ??
    TAGS_BY_PHRASE.get(words.replace(/ (restaurant|food|shop|room)s?$/, ''))
  );
}

export function listFoodTags(phrases: string[]): PlaceTag[] {
  const tags = phrases.flatMap((phrase) => findFoodTag(phrase) ?? []);
  return [...new Set<PlaceTag>(tags.includes('vegan') ? [...tags, 'vegetarian'] : tags)];
}
