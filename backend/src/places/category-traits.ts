import type { Interest, PlaceCategory } from '@daybyday/core';

type Family = 'city' | 'airport' | 'station' | 'attraction' | 'business' | 'lodging';

interface CategoryTraits {
  interests: Interest[];
  /** Sources disagree about categories within a family, so duplicates are sought across it. */
  families: Family[];
  /** How far apart two sources may put one place. */
  duplicateRadiusM: number;
}

export const CATEGORY_TRAITS: Record<PlaceCategory, CategoryTraits> = {
  city: { interests: [], families: ['city'], duplicateRadiusM: 2_000 },
  airport: { interests: [], families: ['airport'], duplicateRadiusM: 4_000 },
  station: { interests: [], families: ['station'], duplicateRadiusM: 250 },
  sight: { interests: ['history'], families: ['attraction'], duplicateRadiusM: 400 },
  museum: { interests: ['art', 'history'], families: ['attraction'], duplicateRadiusM: 400 },
  park: { interests: ['nature'], families: ['attraction'], duplicateRadiusM: 1_000 },
  viewpoint: { interests: ['views'], families: ['attraction'], duplicateRadiusM: 300 },
  beach: { interests: ['nature'], families: ['attraction'], duplicateRadiusM: 1_000 },
  market: { interests: ['markets'], families: ['attraction', 'business'], duplicateRadiusM: 300 },
  shop: { interests: ['markets'], families: ['business'], duplicateRadiusM: 100 },
  entertainment: { interests: [], families: ['attraction'], duplicateRadiusM: 300 },
  restaurant: { interests: ['food'], families: ['business'], duplicateRadiusM: 100 },
  cafe: { interests: ['food'], families: ['business'], duplicateRadiusM: 100 },
  bar: { interests: ['nightlife'], families: ['business'], duplicateRadiusM: 100 },
  lodging: { interests: [], families: ['lodging'], duplicateRadiusM: 200 },
  other: {
    interests: [],
    families: ['city', 'airport', 'station', 'attraction', 'business', 'lodging'],
    duplicateRadiusM: 2_000,
  },
};
