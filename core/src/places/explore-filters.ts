import type { GazetteerPlace } from '../schemas/index.ts';
import { isVisitable } from './visit-defaults.ts';

export const EXPLORE_FILTERS = [
  'sights',
  'food',
  'cafes',
  'indoors',
  'children',
  'nightlife',
] as const;
export type ExploreFilter = (typeof EXPLORE_FILTERS)[number];

function isSight({ category }: GazetteerPlace): boolean {
  return !['restaurant', 'cafe', 'bar'].includes(category);
}

const PREDICATES: Record<ExploreFilter, (place: GazetteerPlace) => boolean> = {
  sights: isSight,
  food: ({ category, interests }) =>
    category === 'restaurant' || (category === 'market' && interests.includes('food')),
  cafes: ({ category }) => category === 'cafe',
  indoors: (place) =>
    isSight(place) &&
    (place.tags.includes('indoor') ||
      (place.category === 'museum' && !place.tags.includes('outdoor'))),
  children: ({ interests }) => interests.includes('kids'),
  nightlife: ({ category, interests }) => category === 'bar' || interests.includes('nightlife'),
};

/** Keeps the order of `places`, and leaves out terminals, lodgings and places that have closed. */
export function filterExplorePlaces(
  places: readonly GazetteerPlace[],
  filter: ExploreFilter,
): GazetteerPlace[] {
  return places.filter(
    (place) => place.isSuggestible && isVisitable(place) && PREDICATES[filter](place),
  );
}
