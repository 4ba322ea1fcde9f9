import type { Interest, PlaceCategory } from '@daybyday/core';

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
  city: { visitMinutes: 240, interests: [], families: ['city'], duplicateRadiusM: 2_000 },
  airport: { visitMinutes: 120, interests: [], families: ['airport'], duplicateRadiusM: 4_000 },
  station: { visitMinutes: 15, interests: [], families: ['station'], duplicateRadiusM: 250 },
  sight: {
    visitMinutes: 45,
    interests: ['history'],
    families: ['attraction'],
    duplicateRadiusM: 400,
  },
  museum: {
    visitMinutes: 90,
    interests: ['art', 'history'],
    families: ['attraction'],
    duplicateRadiusM: 400,
  },
  park: {
    visitMinutes: 60,
    interests: ['nature'],
    families: ['attraction'],
    duplicateRadiusM: 1_000,
  },
  viewpoint: {
    visitMinutes: 30,
    interests: ['views'],
    families: ['attraction'],
    duplicateRadiusM: 300,
  },
  beach: {
    visitMinutes: 120,
    interests: ['nature'],
    families: ['attraction'],
    duplicateRadiusM: 1_000,
  },
  market: {
    visitMinutes: 60,
    interests: ['markets'],
    families: ['attraction', 'business'],
    duplicateRadiusM: 300,
  },
  shop: { visitMinutes: 30, interests: ['markets'], families: ['business'], duplicateRadiusM: 100 },
  entertainment: {
    visitMinutes: 120,
    interests: [],
    families: ['attraction'],
    duplicateRadiusM: 300,
  },
  restaurant: {
    visitMinutes: 75,
    interests: ['food'],
    families: ['business'],
    duplicateRadiusM: 100,
  },
  cafe: { visitMinutes: 40, interests: ['food'], families: ['business'], duplicateRadiusM: 100 },
  bar: {
    visitMinutes: 60,
    interests: ['nightlife'],
    families: ['business'],
    duplicateRadiusM: 100,
  },
  lodging: { visitMinutes: 30, interests: [], families: ['lodging'], duplicateRadiusM: 200 },
  other: {
    visitMinutes: 45,
    interests: [],
    families: ['city', 'airport', 'station', 'attraction', 'business', 'lodging'],
    duplicateRadiusM: 2_000,
  },
};
