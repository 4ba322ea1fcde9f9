import { PLACE_CATEGORIES, type EventType, type PlaceCategory } from '../schemas/index.ts';
import type { PlaceInput } from './place-input.ts';

/** The typical length of a visit to a place that has no figure of its own. */
export const CATEGORY_VISIT_MINUTES: Record<PlaceCategory, number> = {
  city: 240,
  airport: 120,
  station: 15,
  sight: 45,
  museum: 90,
  park: 60,
  viewpoint: 30,
  beach: 120,
  market: 60,
  shop: 30,
  entertainment: 120,
  restaurant: 75,
  cafe: 40,
  bar: 60,
  lodging: 30,
  other: 45,
};

const CATEGORY_EVENT_TYPES: Partial<Record<PlaceCategory, EventType>> = {
  restaurant: 'meal',
  cafe: 'meal',
  lodging: 'lodging',
};

const UNVISITABLE_CATEGORIES: PlaceCategory[] = ['city', 'airport', 'station', 'lodging'];

export interface VisitDefaults {
  type: EventType;
  durationMin: number;
}

export function getPlaceCategory(place: Pick<PlaceInput, 'category'>): PlaceCategory {
  return PLACE_CATEGORIES.find((category) => category === place.category) ?? 'other';
}

/** False for a town, a terminal or a lodging, which the route, a journey or a stay plans. */
export function isVisitable(place: Pick<PlaceInput, 'category'>): boolean {
  return !UNVISITABLE_CATEGORIES.includes(getPlaceCategory(place));
}

export function getVisitDefaults(place: PlaceInput): VisitDefaults {
  const category = getPlaceCategory(place);
  const type = CATEGORY_EVENT_TYPES[category] ?? 'activity';
  return {
    type,
    durationMin: type === 'lodging' ? 0 : (place.visitMinutes ?? CATEGORY_VISIT_MINUTES[category]),
  };
}
