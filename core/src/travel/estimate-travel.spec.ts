import { describe, expect, it } from 'vitest';
import { estimateTravel } from './estimate-travel.ts';

describe('estimateTravel', () => {
  // One degree of latitude is 111,195 m, so the route is 144,553 m.
  it.each([
    [0, { mode: 'walk', minutes: 0, distanceM: 0 }],
    [0.005, { mode: 'walk', minutes: 10, distanceM: 723 }],
    [0.05, { mode: 'transit', minutes: 28, distanceM: 7_228 }],
    [1, { mode: 'transit', minutes: 127, distanceM: 144_553 }],
  ])('takes the fastest mode over %d degrees', (lat, expectedEstimate) => {
    expect(estimateTravel({ lat: 0, lng: 0 }, { lat, lng: 0 }, 'transit')).toEqual(
      expectedEstimate,
    );
  });

  it('drives from Geysir to Gullfoss in a quarter of an hour', () => {
    const geysir = { lat: 64.3104, lng: -20.3024 };
    const gullfoss = { lat: 64.3271, lng: -20.1199 };

    expect(estimateTravel(geysir, gullfoss, 'car')).toMatchObject({ mode: 'drive', minutes: 16 });
  });

  it('walks where that is faster than the car', () => {
    const estimate = estimateTravel({ lat: 0, lng: 0 }, { lat: 0.001, lng: 0 }, 'car');

    expect(estimate).toMatchObject({ mode: 'walk', minutes: 2 });
  });

  it('takes the short way across the antimeridian', () => {
    expect(
      estimateTravel({ lat: 0, lng: 179.5 }, { lat: 0, lng: -179.5 }, 'transit').distanceM,
    ).toBe(144_553);
  });
});
