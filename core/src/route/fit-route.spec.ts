import { describe, expect, it } from 'vitest';
import type { CatalogueRoute } from '../schemas/index.ts';
import { fitRoute } from './fit-route.ts';
import { sumNights } from './route-stops.ts';

/** Each stop is `[id, nightCount, priority, minNightCount, typicalNightCount]`. */
function buildRoute(travelMode: string, stops: [string, number, number, number, number][]) {
  return {
    travelMode,
    stops: stops.map(([id, nightCount, priority, minNightCount, typicalNightCount]) => ({
      destination: { id, minNightCount, typicalNightCount },
      nightCount,
      priority,
    })),
  } as CatalogueRoute;
}

const JAPAN = buildRoute('transit', [
  ['tokyo', 4, 1, 3, 5],
  ['hakone', 1, 2, 1, 1],
  ['kyoto', 4, 1, 2, 4],
  ['nara', 1, 3, 0, 1],
  ['hiroshima', 2, 2, 1, 2],
  ['osaka', 2, 1, 2, 3],
]);
const RING_ROAD = buildRoute('car', [
  ['reykjavik', 2, 1, 2, 3],
  ['vik', 2, 1, 1, 2],
  ['hofn', 1, 2, 1, 1],
  ['myvatn', 2, 2, 1, 2],
  ['akureyri', 1, 2, 1, 1],
  ['reykjavik', 1, 1, 2, 3],
]);

function summarizeFit(route: CatalogueRoute, nightCount: number) {
  return fitRoute(route, nightCount)
    .map((stop) => `${stop.destination.id} ${stop.nightCount}`)
    .join(', ');
}

describe('fitRoute', () => {
  it.each([
    [0, 'tokyo 0'],
    [3, 'tokyo 3'],
    [6, 'tokyo 3, kyoto 3'],
    [10, 'tokyo 4, kyoto 4, osaka 2'],
    [12, 'tokyo 5, hakone 1, kyoto 4, osaka 2'],
    [13, 'tokyo 4, hakone 1, kyoto 4, hiroshima 2, osaka 2'],
    [14, 'tokyo 4, hakone 1, kyoto 4, nara 1, hiroshima 2, osaka 2'],
  ])('fits %i nights as %s', (nightCount, expectedRoute) => {
    expect(summarizeFit(JAPAN, nightCount)).toBe(expectedRoute);
  });

  it('places every night of any trip', () => {
    const nightCounts = Array.from({ length: 60 }, (_, nightCount) => nightCount);

    expect(nightCounts.map((count) => sumNights(fitRoute(RING_ROAD, count)))).toEqual(nightCounts);
  });

  it('drives a whole loop in fewer nights, not a part of it', () => {
    expect(summarizeFit(RING_ROAD, 7)).toBe(
      'reykjavik 2, vik 1, hofn 1, myvatn 1, akureyri 1, reykjavik 1',
    );
  });

  it('leaves the catalogue route unchanged', () => {
    const route = structuredClone(JAPAN);

    fitRoute(route, 30);

    expect(route).toEqual(JAPAN);
  });
});
