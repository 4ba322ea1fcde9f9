import { describe, expect, it } from 'vitest';
import { buildTrip, type EventInput, type TripInput } from '../../test/build-trip.ts';
import type { MonthlyClimate } from '../schemas/index.ts';
import { collectPackingNeeds } from './packing-needs.ts';

const BEACH = { place: { category: 'beach' } };
const TRAIL = { tags: ['outdoor', 'strenuous'] };

/** Leaves out the needs of every trip of several days. */
function listNeeds(trip: TripInput, climate?: MonthlyClimate) {
  const plan = buildTrip(trip);
  const needs = collectPackingNeeds(plan, {
    dayClimates: plan.days.map(() => climate),
    isAbroad: false,
  });
  return [...needs].filter((need) => need !== 'basic' && need !== 'overnight');
}

describe('collectPackingNeeds', () => {
  it.each([
    [1, ['basic']],
    [7, ['basic', 'overnight']],
    [8, ['basic', 'overnight', 'long_trip']],
  ])('gives a trip of %i days %j', (dayCount, expected) => {
    const needs = collectPackingNeeds(buildTrip({ dayCount }), {
      dayClimates: [],
      isAbroad: false,
    });

    expect([...needs]).toEqual(expected);
  });

  it.each([
    ['Lisbon in July', { highC: 28, lowC: 18, rainMm: 4 }, ['hot']],
    ['London in October', { highC: 15, lowC: 9, rainMm: 65 }, ['cool', 'rain']],
    ['Bangkok in September', { highC: 33, lowC: 25, rainMm: 330 }, ['hot', 'rain', 'tropical']],
    ['Tromsø in January', { highC: -1, lowC: -6, rainMm: 100 }, ['cool', 'cold', 'freezing']],
  ])('follows the climate of %s', (_name, climate, expected) => {
    expect(listNeeds({}, climate)).toEqual(expected);
  });

  it.each<[string, EventInput]>([
    ['flight', { type: 'flight' }],
    ['car', { type: 'transport', booking: { checkOutTime: '2027-06-05T10:00:00.000Z' } }],
    ['beach', BEACH],
    ['beach', { title: 'Snorkelling trip' }],
    ['hike', { place: TRAIL, durationMin: 240 }],
    ['hike', { title: 'Hike to the lake' }],
    ['religious', { place: { tags: ['religious'] } }],
  ])('finds the need %s in %j', (need, event) => {
    expect(listNeeds({ events: [event] })).toEqual([need]);
  });

  it.each<EventInput>([
    { type: 'lodging', title: 'Beach Hotel' },
    { type: 'meal', title: 'Surf and turf' },
    { title: 'Omaha Beach Museum', place: { providerPlaceId: 'test:museum', category: 'museum' } },
    { place: TRAIL, durationMin: 35 },
    { type: 'transport', booking: {} },
  ])('finds no need in %j', (event) => {
    expect(listNeeds({ events: [event] })).toEqual([]);
  });

  it('takes a beach in a cold climate for a walk', () => {
    expect(listNeeds({ events: [BEACH] }, { highC: 13, lowC: 8, rainMm: 0 })).not.toContain(
      'beach',
    );
  });
});
