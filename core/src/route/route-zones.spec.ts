import { describe, expect, it } from 'vitest';
import { buildTripState } from '../../test/build-trip.ts';
import { buildPlanAfter } from '../../test/plan-summary.ts';
import { buildRouteState, buildRouteTrip, CITIES, parseStops } from '../../test/routes.ts';
import { buildAddEventOps } from '../events/index.ts';
import { getTripPlan } from '../plan/index.ts';
import { buildTodayView } from '../today/index.ts';
import { buildLayoutOps, createRouteLayout } from './index.ts';

describe('a route across zones, with no journey entered', () => {
  const state = buildRouteState('Tokyo 1, Taipei 3', {
    events: [{ startTime: '10:00', place: CITIES.Tokyo }],
  });
  const plan = getTripPlan(state);

  it("gives an event without a place its destination's zone", () => {
    const ops = buildAddEventOps(state, {
      dayId: plan.days[2].id,
      title: 'Lunch',
      startTime: '12:00',
    });

    expect(buildPlanAfter(state, ops).days[2].events[0].startZone).toBe('Asia/Taipei');
  });

  it("starts the next day at the destination's midnight", () => {
    expect(buildTodayView(plan, Date.parse('2027-04-03T23:30:00+08:00'))).toMatchObject({
      date: '2027-04-03',
    });
  });
});

describe('an event without a place, when its day gets a destination in another zone', () => {
  const LUNCH = { dayIndex: 2, startTime: '12:00' };

  function findLunchAfterRouteChange(events) {
    const state = buildRouteState('Tokyo 3', { events });
    const layout = createRouteLayout(getTripPlan(state), [], parseStops('Tokyo 1, Taipei 2'));
    return buildPlanAfter(state, buildLayoutOps(state, layout).ops).days[2].events[0];
  }

  it('keeps its clock time in that zone', () => {
    expect(findLunchAfterRouteChange([LUNCH]).startInstant).toBe(
      Date.parse('2027-04-03T12:00:00+08:00'),
    );
  });

  it("takes the zone from the trip's first route too", () => {
    const { trip, buildOps } = buildRouteTrip('Tokyo 1, Taipei 2', { events: [LUNCH] });
    const state = buildTripState(trip);

    expect(buildPlanAfter(state, buildOps(state)).days[2].events[0].startZone).toBe('Asia/Taipei');
  });

  it('keeps its zone before the flight there', () => {
    const flight = { dayIndex: 2, type: 'flight', startTime: '17:00' };

    expect(findLunchAfterRouteChange([LUNCH, flight]).startZone).toBe('Asia/Tokyo');
  });

  it('keeps a zone that the user chose', () => {
    const lunch = { ...LUNCH, startTimezone: 'Europe/London' };

    expect(findLunchAfterRouteChange([lunch]).startZone).toBe('Europe/London');
  });
});
