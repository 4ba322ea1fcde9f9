import { describe, expect, it } from 'vitest';
import { buildTripState, type EventInput, type TripInput } from '../../test/build-trip.ts';
import { CASTLE, TOWER } from '../../test/places.ts';
import { buildPlanAfter, getOps, summarizeDay } from '../../test/plan-summary.ts';
import { getTripPlan, listEventsInDisplayOrder } from '../plan/index.ts';
import { buildReorderOps } from './reorder-event.ts';

/** Titles the events A, B, C and so on. */
function dragEvent(events: EventInput[], fromIndex: number, toIndex: number, trip?: TripInput) {
  const state = buildTripState({
    ...trip,
    events: events.map((event, index) => ({ title: 'ABCDEF'[index], ...event })),
  });
  return {
    state,
    result: buildReorderOps(state, getTripPlan(state).days[0].events[fromIndex].id, toIndex),
  };
}

function summarizeDrag(...parameters: Parameters<typeof dragEvent>) {
  const { state, result } = dragEvent(...parameters);
  const [day] = buildPlanAfter(state, getOps(result)).days;
  return summarizeDay({ ...day, events: listEventsInDisplayOrder(day) });
}

function buildEvents(...startTimes: (string | null)[]): EventInput[] {
  return startTimes.map((startTime) => ({ startTime }));
}

describe('buildReorderOps', () => {
  it('starts the event after its predecessor and the travel, rounded up to 5 minutes', () => {
    const events = [
      { startTime: '09:00', place: TOWER },
      { startTime: '10:00', place: CASTLE },
    ];

    expect(summarizeDrag(events, 0, 1)).toEqual(['09:00 B', '10:35 A']);
  });

  it.each([
    ['down', 0, 1],
    ['up', 1, 0],
  ])('swaps the times of two visits when one is dragged %s', (_, fromIndex, toIndex) => {
    expect(summarizeDrag(buildEvents('09:00', '15:00'), fromIndex, toIndex)).toEqual([
      '09:00 B',
      '15:00 A',
    ]);
  });

  it('moves the events that it passes into the freed slots', () => {
    expect(summarizeDrag(buildEvents('09:00', '11:00', '15:00'), 0, 2)).toEqual([
      '09:00 B',
      '11:00 C',
      '15:00 A',
    ]);
  });

  it('keeps lunch at lunchtime', () => {
    const events: EventInput[] = [{ startTime: '09:00' }, { type: 'meal', startTime: '12:30' }];

    expect(summarizeDrag(events, 0, 1)).toEqual(['12:30 B', '13:30 A']);
  });

  it('shifts later events only as far as a collision requires', () => {
    const events = [
      { startTime: '09:00', place: TOWER },
      { startTime: '10:35', place: CASTLE },
      { startTime: '11:35', place: CASTLE },
      { startTime: '18:00' },
    ];

    expect(summarizeDrag(events, 1, 0)).toEqual(['09:00 B', '10:35 A', '12:10 C', '18:00 D']);
  });

  it.each(['flight', 'transport'] as const)('never moves an unbooked %s', (type) => {
    const events = [
      { startTime: '09:00', durationMin: 120, place: TOWER },
      { startTime: '11:40', durationMin: 30, place: CASTLE },
      { type, startTime: '13:30' },
    ];

    expect(summarizeDrag(events, 0, 1).at(-1)).toBe('13:30 C');
  });

  it('leaves the time at the airport before a flight', () => {
    const events: EventInput[] = [{ type: 'flight', startTime: '13:30' }, { startTime: '18:00' }];

    expect(summarizeDrag(events, 1, 0)).toEqual(['10:30 B', '13:30 A']);
  });

  it('refuses a drop that does not fit before an unbooked train', () => {
    const events: EventInput[] = [
      { startTime: '09:00' },
      { type: 'transport', startTime: '10:30' },
      { startTime: '15:00' },
    ];

    expect(dragEvent(events, 2, 1).result).toMatchObject({
      error: { code: 'journey_collision', journeyTitle: 'B' },
    });
  });

  it('refuses to retime an unbooked flight', () => {
    const events: EventInput[] = [{ type: 'flight', startTime: '09:00' }, { startTime: '15:00' }];

    expect(dragEvent(events, 0, 1).result).toMatchObject({
      error: { code: 'event_is_timetabled' },
    });
  });

  it('leaves an unrelated overlap as it is', () => {
    expect(summarizeDrag(buildEvents('09:00', '10:00', '18:00', '18:30'), 1, 0)).toEqual([
      '09:00 B',
      '10:00 A',
      '18:00 C',
      '18:30 D',
    ]);
  });

  it('changes no time when an untimed event is dragged', () => {
    expect(summarizeDrag(buildEvents('09:00', '15:00', null), 2, 1)).toEqual([
      '09:00 A',
      'C',
      '15:00 B',
    ]);
  });

  it('changes no time when an event passes only untimed events', () => {
    expect(summarizeDrag(buildEvents('09:00', null, '15:00'), 2, 1)).toEqual([
      '09:00 A',
      '15:00 C',
      'B',
    ]);
  });

  it('writes only the events that change their index', () => {
    expect(getOps(dragEvent(buildEvents('09:00', '15:00', '18:00'), 2, 1).result)).toHaveLength(2);
  });

  it('writes nothing for a drop at the same index', () => {
    expect(getOps(dragEvent(buildEvents('09:00', '15:00'), 1, 1).result)).toEqual([]);
  });

  it('keeps the time of a booked train when a visit is dropped ahead of it', () => {
    const events: EventInput[] = [
      { startTime: '09:00' },
      { type: 'transport', startTime: '12:00', booking: {} },
      { startTime: '15:00' },
    ];

    expect(summarizeDrag(events, 2, 1)).toEqual(['09:00 A', '11:00 C', '12:00 B']);
  });

  it('lets an event run across a booked check-in', () => {
    const events: EventInput[] = [
      { startTime: '13:00' },
      { type: 'lodging', startTime: '15:00', booking: {} },
      { startTime: '17:00', durationMin: 180 },
    ];

    expect(summarizeDrag(events, 2, 1)).toEqual(['13:00 A', '14:00 C', '15:00 B']);
  });

  it('shifts no event for a dragged check-in', () => {
    const events: EventInput[] = [
      { startTime: '09:00', place: CASTLE },
      { startTime: '10:15' },
      { type: 'lodging', startTime: '15:00', place: TOWER },
    ];

    expect(summarizeDrag(events, 2, 1)).toEqual(['09:00 A', '10:15 C', '10:15 B']);
  });

  it('drops an untimed event between a flight and the check-in shown after it', () => {
    const events: EventInput[] = [
      { type: 'lodging', startTime: '15:00' },
      { type: 'flight', startTime: '18:00' },
      {},
    ];

    expect(summarizeDrag(events, 2, 1)).toEqual(['18:00 B', 'C', '15:00 A']);
  });

  it("writes the new time on the event's own wall clock", () => {
    const events = [{ startTime: '08:00', startTimezone: 'Europe/Madrid' }, { startTime: '12:00' }];

    expect(summarizeDrag(events, 0, 1)).toEqual(['07:00 B', '13:00 A']);
  });

  it('skips the repeated hour when the clocks go back', () => {
    const trip = { startDate: '2027-10-31', timezone: 'Europe/Madrid' };

    expect(summarizeDrag(buildEvents('02:15', '02:30'), 0, 1, trip)).toEqual([
      '02:15 B',
      '03:00 A',
    ]);
  });

  it('refuses a drop that does not fit before a booked event', () => {
    const events = [
      { startTime: '09:00' },
      { startTime: '10:30', booking: {} },
      { startTime: '15:00' },
    ];

    expect(dragEvent(events, 2, 1).result).toEqual({
      status: 'refused',
      error: { code: 'booked_event_collision', title: 'C', bookedTitle: 'B' },
    });
  });

  it('refuses a drop that does not fit before midnight', () => {
    expect(dragEvent(buildEvents('22:15', '22:30'), 0, 1).result).toMatchObject({
      error: { code: 'past_midnight' },
    });
  });

  it('refuses to retime a booked event', () => {
    const events = [{ startTime: '09:00', booking: {} }, { startTime: '15:00' }];

    expect(dragEvent(events, 0, 1).result).toMatchObject({ error: { code: 'event_is_booked' } });
  });
});
