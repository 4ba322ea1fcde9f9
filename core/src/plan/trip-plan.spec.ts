import { describe, expect, it } from 'vitest';
import { buildTrip, buildTripState, commitOps } from '../../test/build-trip.ts';
import { buildCreateOp, buildDeleteOp, buildUpdateOps } from '../change-sets/index.ts';
import { createId } from '../index.ts';
import { buildTripPlan } from './trip-plan.ts';

describe('buildTripPlan', () => {
  it('has one day per date, in order', () => {
    const trip = buildTrip();

    expect(trip.days.map((day) => day.date)).toEqual(['2027-06-03', '2027-06-04', '2027-06-05']);
  });

  it("computes instants in the event's zone", () => {
    const trip = buildTrip({ events: [{ startTime: '22:00', startTimezone: 'America/New_York' }] });

    expect(trip.days[0].events[0].startInstant).toBe(Date.parse('2027-06-04T02:00Z'));
  });

  it('orders timed events chronologically and keeps the index of an untimed event', () => {
    const trip = buildTrip({ events: [{ startTime: '15:00' }, {}, { startTime: '09:00' }] });

    expect(trip.days[0].events.map((event) => event.startTime)).toEqual(['09:00', null, '15:00']);
  });

  it('omits deleted events', () => {
    const state = buildTripState({ events: [{}] });
    const [eventId] = state.event.keys();

    const plan = buildTripPlan(commitOps(state, [buildDeleteOp(state, 'event', eventId)]).state);

    expect(plan.days[0].events).toEqual([]);
  });

  it('keeps the identity of the days that an edit does not touch', () => {
    const state = buildTripState({ events: [{ dayIndex: 0 }, { dayIndex: 1 }] });
    const previousPlan = buildTripPlan(state);
    const ops = buildUpdateOps(state, 'event', previousPlan.days[1].events[0].id, {
      title: 'Tram',
    });

    const plan = buildTripPlan(commitOps(state, ops).state, previousPlan);

    expect(plan.days.map((day) => previousPlan.days.includes(day))).toEqual([true, false, true]);
  });

  it('returns the previous plan after an edit of the packing list', () => {
    const state = buildTripState({ events: [{}] });
    const previousPlan = buildTripPlan(state);
    const op = buildCreateOp(state, 'packingItem', createId(), { text: 'Passport' });

    expect(buildTripPlan(commitOps(state, [op]).state, previousPlan)).toBe(previousPlan);
  });

  it("has the trip's new title although no day has changed", () => {
    const state = buildTripState();
    const previousPlan = buildTripPlan(state);
    const ops = buildUpdateOps(state, 'trip', previousPlan.id, { title: 'Porto' });

    expect(buildTripPlan(commitOps(state, ops).state, previousPlan).title).toBe('Porto');
  });
});
