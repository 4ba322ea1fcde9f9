import { describe, expect, it } from 'vitest';
import { buildTrip, buildTripState, type EventInput } from '../../test/build-trip.ts';
import { buildPlanAfter } from '../../test/plan-summary.ts';
import { buildUpdateEventOps } from '../events/index.ts';
import { getTripPlan } from '../plan/index.ts';
import { checkTrip, countBadgeIssues, listNewOrWorseIssues } from './check-trip.ts';

const events: EventInput[] = [
  { startTime: '10:00' },
  { startTime: '10:30' },
  { type: 'flight', startTime: '18:00' },
];

function listIssuesAfterMove(startTime: string) {
  const state = buildTripState({ events });
  const plan = getTripPlan(state);
  const ops = buildUpdateEventOps(state, plan.days[0].events[1].id, { startTime });
  return listNewOrWorseIssues(checkTrip(plan), checkTrip(buildPlanAfter(state, ops)));
}

describe('checkTrip', () => {
  it('lists the most severe issues first', () => {
    const issues = checkTrip(buildTrip({ dayCount: 2, events }));

    expect(issues.map(({ kind }) => kind)).toEqual(['no_lodging', 'overlap', 'dangling_flight']);
  });
});

describe('countBadgeIssues', () => {
  it('counts errors and warnings only', () => {
    expect(countBadgeIssues(checkTrip(buildTrip({ dayCount: 2, events })))).toBe(2);
  });
});

describe('listNewOrWorseIssues', () => {
  it('lists a new issue', () => {
    expect(listIssuesAfterMove('17:10')).toMatchObject([{ kind: 'overlap', excessMinutes: 10 }]);
  });

  it('lists an issue that got worse', () => {
    expect(listIssuesAfterMove('10:15')).toMatchObject([{ kind: 'overlap', excessMinutes: 45 }]);
  });

  it('omits an overlap that got smaller, even if its events changed order', () => {
    expect(listIssuesAfterMove('09:15')).toEqual([]);
  });
});
