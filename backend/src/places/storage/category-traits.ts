import { CATEGORY_VISIT_MINUTES, type Interest, type PlaceCategory } from '@daybyday/core';

type Family = 'city' | 'airport' | 'station' | 'attraction' | 'business' | 'lodging';

interface CategoryTraits {
  visitMinutes: number;
  interests: Interest[];
  /** Sources disagree about categories within a family, so duplicates are sought across it. */
  families: Family[];
  /** How far apart two sources may put one place. */
  duplicateRadiusM: number;
}

export const CATEGORY_TRAITS: Record<PlaceCategory, CategoryTraits> = {
  city: {
    visitMinutes: CATEGORY_VISIT_MINUTES.city,
    interests: [],
    families: ['city'],
    duplicateRadiusM: 2_000,
  },
  airport: {
    visitMinutes: CATEGORY_VISIT_MINUTES.airport,
    interests: [],
    families: ['airport'],
    duplicateRadiusM: 4_000,
  },
  station: {
    visitMinutes: CATEGORY_VISIT_MINUTES.station,
    interests: [],
    families: ['station'],
    duplicateRadiusM: 250,
  },
  sight: {
    visitMinutes: CATEGORY_VISIT_MINUTES.sight,
    interests: ['history'],
    families: ['attraction'],
    duplicateRadiusM: 400,
  },
  museum: {
    visitMinutes: CATEGORY_VISIT_MINUTES.museum,
    interests: ['art', 'history'],
    families: ['attraction'],
    duplicateRadiusM: 400,
  },
  park: {
    visitMinutes: CATEGORY_VISIT_MINUTES.park,
    interests: ['nature'],
    families: ['attraction'],
    duplicateRadiusM: 1_000,
  },
  viewpoint: {
    visitMinutes: CATEGORY_VISIT_MINUTES.viewpoint,
    interests: ['views'],
    families: ['attraction'],
    duplicateRadiusM: 300,
  },
  beach: {
    visitMinutes: CATEGORY_VISIT_MINUTES.beach,
    interests: ['nature'],
    families: ['attraction'],
    duplicateRadiusM: 1_000,
  },
  market: {
    visitMinutes: CATEGORY_VISIT_MINUTES.market,
    interests: ['markets'],
    families: ['attraction', 'business'],
    duplicateRadiusM: 300,
  },
  shop: {
    visitMinutes: CATEGORY_VISIT_MINUTES.shop,
    interests: ['markets'],
    families: ['business'],
    duplicateRadiusM: 100,
  },
  entertainment: {
    visitMinutes: CATEGORY_VISIT_MINUTES.entertainment,
    interests: [],
    families: ['attraction'],
    duplicateRadiusM: 300,
  },
  restaurant: {
    visitMinutes: CATEGORY_VISIT_MINUTES.restaurant,
    interests: ['food'],
    families: ['business'],
    duplicateRadiusM: 100,
  },
  cafe: {
    visitMinutes: CATEGORY_VISIT_MINUTES.cafe,
    interests: ['food'],
    families: ['business'],
    duplicateRadiusM: 100,
  },
  bar: {
    visitMinutes: CATEGORY_VISIT_MINUTES.bar,
    interests: ['nightlife'],
    families: ['business'],
    duplicateRadiusM: 100,
  },
  lodging: {
    visitMinutes: CATEGORY_VISIT_MINUTES.lodging,
    interests: [],
    families: ['lodging'],
    duplicateRadiusM: 200,
  },
  other: {
    visitMinutes: CATEGORY_VISIT_MINUTES.other,
    interests: [],
    families: ['city', 'airport', 'station', 'attraction', 'business', 'lodging'],
    duplicateRadiusM: 2_000,
  },
};

/** Tells whether two sources could give one place these two categories. */
export function haveCommonFamily(first: PlaceCategory, second: PlaceCategory): boolean {
  const { families } = CATEGORY_TRAITS[first];
  return CATEGORY_TRAITS[second].families.some((family) => families.includes(family));
}
