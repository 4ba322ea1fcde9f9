import { describe, expect, it } from 'vitest';
import { buildTripState, commitOps } from '../../test/build-trip.ts';
import { CASTLE, MADRID_AIRPORT } from '../../test/places.ts';
import { buildPlanAfter } from '../../test/plan-summary.ts';
import type { GazetteerPlace } from '../schemas/index.ts';
import {
  buildSavePlaceOps,
  buildUnsavePlaceOps,
  convertGazetteerPlace,
  findNearbyTimezone,
  listSavedPlaces,
} from './place-ops.ts';

const MARKET: GazetteerPlace = {
  id: 'test:market',
  name: 'Time Out Market',
  lat: 38.7071,
  lng: -9.1459,
  address: 'Av. 24 de Julho',
  openingHours: { mon: '10:00-00:00' },
  category: 'market',
  timezone: 'Europe/Lisbon',
  currency: null,
  interests: ['food'],
  visitMinutes: 60,
  popularity: 80,
};

describe('buildSavePlaceOps', () => {
  it('copies a gazetteer place into the trip', () => {
    const state = buildTripState();

    const ops = buildSavePlaceOps(state, convertGazetteerPlace(MARKET));

    expect(listSavedPlaces(commitOps(state, ops).state)).toMatchObject([
      { providerPlaceId: MARKET.id, name: MARKET.name, openingHours: MARKET.openingHours },
    ]);
  });

  it.each([CASTLE.providerPlaceId, null])(
    'marks the existing copy with providerPlaceId %s',
    (providerPlaceId) => {
      const place = { ...CASTLE, providerPlaceId };

      expect(buildSavePlaceOps(buildTripState({ events: [{ place }] }), place)).toMatchObject([
        { op: 'update', after: { savedByUser: true } },
      ]);
    },
  );
});

describe('a place that two companions saved while offline', () => {
  const place = { ...CASTLE, savedByUser: true };
  const state = buildTripState({ events: [{ place }, { place }] });

  it('is listed once', () => {
    expect(listSavedPlaces(state)).toHaveLength(1);
  });

  it('is unsaved in one step', () => {
    const ops = buildUnsavePlaceOps(state, listSavedPlaces(state)[0].id);

    expect(listSavedPlaces(commitOps(state, ops).state)).toEqual([]);
  });
});

describe('buildUnsavePlaceOps', () => {
  it('leaves the place on its events', () => {
    const state = buildTripState({ events: [{ place: { ...CASTLE, savedByUser: true } }] });

    const plan = buildPlanAfter(state, buildUnsavePlaceOps(state, listSavedPlaces(state)[0].id));

    expect(plan.days[0].events[0].place).toMatchObject({ name: 'Castle', savedByUser: false });
  });
});

describe('findNearbyTimezone', () => {
  const state = buildTripState({ events: [{ place: CASTLE }, { place: MADRID_AIRPORT }] });

  it("returns the zone of the trip's place in the same region", () => {
    expect(findNearbyTimezone(state, { lat: 40.42, lng: -3.7 })).toBe('Europe/Madrid');
  });

  it('returns null far from every place of the trip', () => {
    expect(findNearbyTimezone(state, { lat: 48.86, lng: 2.35 })).toBeNull();
  });
});

describe('convertGazetteerPlace', () => {
  it('keeps the interest in nature as a tag, which the drive time reads', () => {
    const place = convertGazetteerPlace({
      ...MARKET,
      interests: ['nature', 'views'],
      tags: ['outdoor'],
    });

    expect(place.tags).toEqual(['outdoor', 'nature']);
  });
});
