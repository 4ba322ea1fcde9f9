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

  it('drives from Geysir to Gullfoss on open road', () => {
    const geysir = { lat: 64.3104, lng: -20.3024, category: 'sight', tags: ['nature'] };
    const gullfoss = { lat: 64.3271, lng: -20.1199, category: 'sight', tags: ['nature'] };

    expect(estimateTravel(geysir, gullfoss, 'car')).toMatchObject({ mode: 'drive', minutes: 10 });
  });

  it("drives from the Colosseum to a park in Rome at the town's speed", () => {
    const colosseum = { lat: 41.8902, lng: 12.4922, category: 'sight', tags: ['history'] };
    const villaBorghese = { lat: 41.9142, lng: 12.4852, category: 'park', tags: ['nature'] };

    expect(estimateTravel(colosseum, villaBorghese, 'car').minutes).toBe(11);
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
