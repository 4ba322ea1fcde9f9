import { getTripPlan } from '@daybyday/core';
import { buildTripState } from '@daybyday/core/test/build-trip';
import { describe, expect, it } from 'vitest';
import { parseConstraints } from './parse-constraints.ts';

const plan = getTripPlan(buildTripState({ destination: 'Lisbon, Portugal' }));

describe('parseConstraints', () => {
  it.each([
    ['We like to sleep in', { earliestStart: '10:30' }],
    ['No early starts', { earliestStart: '10:30' }],
    ['Nothing before 11', { earliestStart: '11:00' }],
    ['Early nights', { latestEnd: '21:00' }],
    ['Travelling with two children', { hasChildren: true }],
    ['My father uses a wheelchair', { hasLimitedMobility: true }],
    ['We are vegetarians', { diet: 'vegetarian' }],
    ['We love castles and seafood', { mustSees: ['seafood', 'castle'] }],
    ['We’d like to visit Lisbon and Sintra', { mustSees: ['Sintra'] }],
    ['Art, but no beaches', { interests: ['art'], excludedCategories: ['beach'] }],
    ['Two kids, 5 and 8', { hasChildren: true, unmetWishes: [] }],
    ['We are renting a car', { travelMode: 'car' }],
    ['We won’t have a car', { travelMode: 'transit' }],
    ['We’re not keen on churches', { excludedTags: ['religious'] }],
    ['We’ve had enough of churches', { mustSees: [], unmetWishes: [expect.any(String)] }],
    ['We’ve already seen Belém Tower', { excludedNames: ['Belém Tower'] }],
    ['Skip Belém', { excludedNames: ['Belém'] }],
    [
      'Don’t want to miss the Vatican Museums',
      { mustSees: ['Vatican Museums'], excludedCategories: [] },
    ],
    ['We land at 3pm… No churches', { arrivalTime: '15:00', excludedTags: ['religious'] }],
    ['We arrive at 11:30 and fly home at 6pm', { arrivalTime: '11:30', departureTime: '18:00' }],
    ['Lisbon, then Porto', { route: [{ name: 'Lisbon' }, { name: 'Porto' }], unmetWishes: [] }],
    [
      '3 nights in Lisbon and two nights in Porto',
      { route: [{ nightCount: 3 }, { nightCount: 2 }], unmetWishes: [] },
    ],
    ['Food, a ride in a balloon', { interests: ['food'], unmetWishes: ['a ride in a balloon'] }],
  ])('reads "%s"', (description, expected) => {
    expect(parseConstraints(description, plan)).toMatchObject(expected);
  });
});
