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

  it('reports 2,000 events at one time as one overlap', () => {
    const trip = buildTrip({ dayCount: 1, events: Array(2_000).fill({ startTime: '10:00' }) });

    expect(checkTrip(trip).map(({ kind }) => kind)).toEqual(['overlap', 'overloaded_day']);
  });

  it('reports at most 20 issues of one kind on one day', () => {
    const closedVisit = { durationMin: 0, place: { openingHours: { thu: 'closed' } } };

    expect(checkTrip(buildTrip({ dayCount: 1, events: Array(50).fill(closedVisit) }))).toHaveLength(
      20,
    );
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
