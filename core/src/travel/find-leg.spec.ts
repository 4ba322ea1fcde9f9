import { describe, expect, it } from 'vitest';
import { CASTLE, PORTO_STATION, TOWER } from '../../test/places.ts';
import { estimateTravelMinutes, findLeg } from './find-leg.ts';

const APPROXIMATE_HOTEL = { ...CASTLE, isApproximate: true };

describe('findLeg', () => {
  it('has no estimate to an event without a place', () => {
    expect(findLeg(CASTLE, { place: null }, 'car')).toBeNull();
  });

  it("has no estimate within an approximate place's town", () => {
    expect(findLeg(APPROXIMATE_HOTEL, { place: TOWER }, 'transit')).toBeNull();
  });

  it('estimates the way from an approximate place to another town', () => {
    expect(findLeg(APPROXIMATE_HOTEL, { place: PORTO_STATION }, 'car')?.mode).toBe('drive');
  });
});

describe('estimateTravelMinutes', () => {
  it("measures from the centre of an approximate place's town", () => {
    expect(estimateTravelMinutes(APPROXIMATE_HOTEL, TOWER, 'transit')).toBe(34);
  });
});
