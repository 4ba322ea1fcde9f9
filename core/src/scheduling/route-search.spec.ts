import fc from 'fast-check';
import { describe, expect, it } from 'vitest';
import type { ScheduleItem } from './compute-start-times.ts';
import { findOptimalOrder } from './route-search.ts';

const ORIGIN = { lat: 0, lng: 0 };
const coordinate = fc.integer({ min: -50, max: 50 });
const itemArbitrary = fc
  .record({ lat: coordinate, lng: coordinate })
  .map((startLocation) => ({ startLocation, timing: { kind: 'free' } }) as ScheduleItem);

function computeTourLength(order: readonly ScheduleItem[]) {
  const points = [ORIGIN, ...order.map(({ startLocation }) => startLocation!), ORIGIN];
  return points
    .slice(1)
    .reduce(
      (total, { lat, lng }, index) =>
        total + Math.abs(lat - points[index].lat) + Math.abs(lng - points[index].lng),
      0,
    );
}

function listPermutations(items: ScheduleItem[]): ScheduleItem[][] {
  return items.length === 0
    ? [[]]
    : items.flatMap((item) =>
        listPermutations(items.filter((other) => other !== item)).map((rest) => [item, ...rest]),
      );
}

describe('findOptimalOrder', () => {
  it('is as cheap as the cheapest permutation', () => {
    fc.assert(
      fc.property(fc.array(itemArbitrary, { maxLength: 6 }), (items) => {
        expect(computeTourLength(findOptimalOrder(items, computeTourLength))).toBe(
          Math.min(...listPermutations(items).map(computeTourLength)),
        );
      }),
    );
  });
});
