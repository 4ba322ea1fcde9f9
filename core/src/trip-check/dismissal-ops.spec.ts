import { describe, expect, it } from 'vitest';
import { buildTripState, commitOps, type TripInput } from '../../test/build-trip.ts';
import { buildPlanAfter } from '../../test/plan-summary.ts';
import { buildAddEventOps, buildDeleteEventOps, buildUpdateEventOps } from '../events/index.ts';
import { getTripPlan } from '../plan/index.ts';
import { checkTrip, listDismissedIssues } from './check-trip.ts';
import { buildDismissIssueOps, buildRestoreIssueOps } from './dismissal-ops.ts';

const OVERLAP = { dayCount: 1, events: [{ startTime: '10:00' }, { startTime: '10:30' }] };

function dismissFirstIssue(trip: TripInput) {
  const initialState = buildTripState(trip);
  const [issue] = checkTrip(getTripPlan(initialState));
  const { state } = commitOps(initialState, buildDismissIssueOps(initialState, issue));
  return { state, issue, plan: getTripPlan(state) };
}

describe('a dismissed issue', () => {
  it('moves from the check to the dismissed issues', () => {
    const { plan } = dismissFirstIssue(OVERLAP);

    expect(checkTrip(plan)).toEqual([]);
    expect(listDismissedIssues(plan)).toMatchObject([{ kind: 'overlap' }]);
  });

  it.each([
    ['returns when it gets worse', '10:15', 1],
    ['stays hidden when it gets better', '10:45', 0],
  ])('%s', (_, startTime, expectedCount) => {
    const { state, issue } = dismissFirstIssue(OVERLAP);

    const ops = buildUpdateEventOps(state, issue.eventIds[1], { startTime });

    expect(checkTrip(buildPlanAfter(state, ops))).toHaveLength(expectedCount);
  });

  it('can be brought back after two members dismissed it', () => {
    const { state: firstState, issue } = dismissFirstIssue(OVERLAP);
    const { state } = commitOps(firstState, buildDismissIssueOps(firstState, issue));

    expect(checkTrip(buildPlanAfter(state, buildRestoreIssueOps(state, issue)))).toHaveLength(1);
  });
});

describe('dismissed nights', () => {
  it('stay hidden when a stay splits them', () => {
    const { state, plan } = dismissFirstIssue({ dayCount: 5 });

    const ops = buildAddEventOps(state, { dayId: plan.days[1].id, type: 'lodging', title: 'Inn' });

    expect(checkTrip(buildPlanAfter(state, ops))).toEqual([]);
  });

  it('return when another night joins them', () => {
    const { state, plan } = dismissFirstIssue({ events: [{ type: 'lodging' }] });

    const ops = buildDeleteEventOps(state, plan.days[0].events[0].id);

    expect(checkTrip(buildPlanAfter(state, ops))).toMatchObject([{ kind: 'no_lodging' }]);
  });
});
