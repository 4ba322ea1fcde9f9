import { describe, expect, it } from 'vitest';
import { buildPlanAfter } from '../../test/plan-summary.ts';
import { buildRouteState, CITIES } from '../../test/routes.ts';
import { buildAddEventOps } from '../events/index.ts';
import { getTripPlan } from '../plan/index.ts';
import { buildTodayView } from '../today/index.ts';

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
