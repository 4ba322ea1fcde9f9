import { describe, expect, it } from 'vitest';
import { CITIES, parseStops } from '../../test/routes.ts';
import { findShortestDetourIndex, fitNights, insertStop } from './edit-stops.ts';

describe('fitNights', () => {
  it.each([
    [9, 'Tokyo 6, Kyoto 3'],
    [4, 'Tokyo 2, Kyoto 2'],
    [1, 'Tokyo 1, Kyoto 1'],
  ])('fits Tokyo 4, Kyoto 2 to %i nights as %s', (nightCount, expectedRoute) => {
    expect(fitNights(parseStops('Tokyo 4, Kyoto 2'), nightCount)).toEqual(
      parseStops(expectedRoute),
    );
  });
});

describe('insertStop', () => {
  it.each([
    ['the nights that are left', 8, 'Tokyo 5, Kyoto 2, Hiroshima 1'],
    ['no more than its usual nights', 14, 'Tokyo 5, Kyoto 2, Hiroshima 3'],
    ['a share from the longest stop', 7, 'Tokyo 3, Kyoto 2, Hiroshima 2'],
  ])('gives a new stop %s', (_, tripNightCount, expectedRoute) => {
    const [stop] = parseStops('Hiroshima 3');

    expect(insertStop(parseStops('Tokyo 5, Kyoto 2'), stop, 2, tripNightCount)).toEqual(
      parseStops(expectedRoute),
    );
  });
});

describe('findShortestDetourIndex', () => {
  it.each([
    ['Kyoto', 'Tokyo 1, Hiroshima 1', 1],
    ['Hiroshima', 'Tokyo 1, Kyoto 1', 2],
    ['Taipei', 'Tokyo 1, Kyoto 1, Hiroshima 1, Tokyo 1', 3],
  ] as const)('puts %s into %s at index %i', (name, routeText, expectedIndex) => {
    expect(findShortestDetourIndex(parseStops(routeText), CITIES[name])).toBe(expectedIndex);
  });
});
