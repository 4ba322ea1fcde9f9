import { describe, expect, it } from 'vitest';
import { buildTripState, type EventInput } from '../../test/build-trip.ts';
import { CASTLE, TOWER } from '../../test/places.ts';
import { buildPlanAfter, summarizeDay } from '../../test/plan-summary.ts';
import { getTripPlan } from '../plan/index.ts';
import { optimizeDay } from './optimize-day.ts';

/** The events A to D go back and forth between the castle and the tower. */
function optimizeAlternatingDay(overrides: Record<string, EventInput> = {}, now = 0) {
  const events = ['09:00', '11:00', '13:00', '15:00'].map((startTime, index) => ({
    title: 'ABCD'[index],
    startTime,
    place: index % 2 === 0 ? CASTLE : TOWER,
    ...overrides['ABCD'[index]],
  }));
  const state = buildTripState({ events });
  const optimization = optimizeDay(state, getTripPlan(state).days[0].id, now);
  return {
    optimization,
    summary: summarizeDay(buildPlanAfter(state, optimization?.ops ?? []).days[0]),
  };
}

describe('optimizeDay', () => {
  it('reports the travel that grouping nearby places saves', () => {
    expect(optimizeAlternatingDay().optimization).toMatchObject({
      travelMinutesBefore: 102,
      savedMinutes: 68,
    });
  });

  it('plans around a booked event', () => {
    const { summary } = optimizeAlternatingDay({ A: { booking: {} }, D: { booking: {} } });

    expect(summary).toEqual(['09:00 A', '10:00 C', '11:35 B', '15:00 D']);
  });

  it('keeps a meal in its window', () => {
    const { summary } = optimizeAlternatingDay({ A: { booking: {} }, C: { type: 'meal' } });

    expect(summary[1]).toBe('12:00 C');
  });

  it('keeps an evening event in the evening', () => {
    const { summary } = optimizeAlternatingDay({ D: { startTime: '21:00' } });

    expect(summary[3]).toBe('21:00 D');
  });

  it('returns null for a day that is already in the best order', () => {
    expect(
      optimizeAlternatingDay({ B: { place: CASTLE }, C: { place: TOWER } }).optimization,
    ).toBeNull();
  });

  it('returns null for an empty day', () => {
    const state = buildTripState();

    expect(optimizeDay(state, getTripPlan(state).days[0].id, 0)).toBeNull();
  });

  it('leaves the events that have started as they are', () => {
    const { summary } = optimizeAlternatingDay({}, Date.parse('2027-06-03T11:30+01:00'));

    expect(summary).toEqual(['09:00 A', '11:00 B', '12:00 D', '13:35 C']);
  });
});
