import type { Interest, PlaceCategory } from '@daybyday/core';

interface CategoryTraits {
  visitMinutes: number;
  interests: Interest[];
  /** Sources disagree about categories within a family, so duplicates are sought across it. */
  family: 'city' | 'airport' | 'station' | 'attraction' | 'business' | 'lodging' | 'unknown';
  /** How far apart two sources may put one place. */
  duplicateRadiusM: number;
}

export const CATEGORY_TRAITS: Record<PlaceCategory, CategoryTraits> = {
  city: { visitMinutes: 240, interests: [], family: 'city', duplicateRadiusM: 2_000 },
  airport: { visitMinutes: 120, interests: [], family: 'airport', duplicateRadiusM: 4_000 },
  station: { visitMinutes: 15, interests: [], family: 'station', duplicateRadiusM: 300 },
  sight: { visitMinutes: 45, interests: ['history'], family: 'attraction', duplicateRadiusM: 400 },
  museum: {
    visitMinutes: 90,
    interests: ['art', 'history'],
    family: 'attraction',
    duplicateRadiusM: 400,
  },
  park: { visitMinutes: 60, interests: ['nature'], family: 'attraction', duplicateRadiusM: 1_000 },
  viewpoint: {
    visitMinutes: 30,
    interests: ['views'],
    family: 'attraction',
    duplicateRadiusM: 300,
  },
  beach: {
    visitMinutes: 120,
    interests: ['nature'],
    family: 'attraction',
    duplicateRadiusM: 1_000,
  },
  market: { visitMinutes: 60, interests: ['markets'], family: 'attraction', duplicateRadiusM: 300 },
  shop: { visitMinutes: 30, interests: ['markets'], family: 'business', duplicateRadiusM: 100 },
  entertainment: { visitMinutes: 120, interests: [], family: 'attraction', duplicateRadiusM: 300 },
  restaurant: { visitMinutes: 75, interests: ['food'], family: 'business', duplicateRadiusM: 100 },
  cafe: { visitMinutes: 40, interests: ['food'], family: 'business', duplicateRadiusM: 100 },
  bar: { visitMinutes: 60, interests: ['nightlife'], family: 'business', duplicateRadiusM: 100 },
  lodging: { visitMinutes: 30, interests: [], family: 'lodging', duplicateRadiusM: 200 },
  other: { visitMinutes: 45, interests: [], family: 'unknown', duplicateRadiusM: 1_000 },
};
