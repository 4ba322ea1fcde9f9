import { describe, expect, it } from 'vitest';
import { buildTripState, commitOps, type EventInput } from '../../test/build-trip.ts';
import { CASTLE, CATHEDRAL, LISBON_HOTEL, TOWER } from '../../test/places.ts';
import { buildPlanAfter } from '../../test/plan-summary.ts';
import {
  buildDayTimelines,
  buildTodayView,
  checkTrip,
  findIssueFix,
  getTripPlan,
  type TripState,
} from '../index.ts';
import { buildUpdateEventOps } from './event-ops.ts';
import { buildLegOverrideOps, type LegChoice } from './leg-override-ops.ts';

/** 20 minutes apart, where the estimate is 34. */
const EVENTS: EventInput[] = [
  { startTime: '10:00', place: CASTLE },
  { startTime: '11:20', place: TOWER },
];

function getLastEntry(state: TripState, dayIndex = 0) {
  return buildDayTimelines(getTripPlan(state))[dayIndex].entries.at(-1)!;
}

function overrideLastLeg(
  choice: LegChoice | null,
  state = buildTripState({ dayCount: 1, events: EVENTS }),
  dayIndex = 0,
) {
  const { event, travel } = getLastEntry(state, dayIndex);
  return commitOps(state, buildLegOverrideOps(state, event.id, travel!, choice)).state;
}

describe('buildLegOverrideOps', () => {
  it('estimates the leg in the chosen mode', () => {
    const state = overrideLastLeg({ mode: 'drive', minutes: null });

    expect(getLastEntry(state).travel).toMatchObject({ mode: 'drive', minutes: 16 });
  });

  it("gives the trip check the user's minutes", () => {
    expect(checkTrip(getTripPlan(overrideLastLeg({ mode: 'transit', minutes: 20 })))).toEqual([]);
  });

  it("gives a fix the user's minutes", () => {
    const state = overrideLastLeg({ mode: 'transit', minutes: 90 });

    const fix = findIssueFix(state, checkTrip(getTripPlan(state))[0], 0);

    expect(fix?.moves[0].after.startTime).toBe('12:30');
  });

  it("gives Today the user's minutes", () => {
    const plan = getTripPlan(overrideLastLeg({ mode: 'transit', minutes: 10 }));

    expect(buildTodayView(plan, Date.parse('2027-06-03T10:30+01:00'))).toMatchObject({
      next: { leaveBy: { time: '11:10' } },
    });
  });

  it("lapses when the leg's origin changes", () => {
    const state = overrideLastLeg({ mode: 'drive', minutes: 5 });
    const [origin] = getTripPlan(state).days[0].events;

    const plan = buildPlanAfter(state, buildUpdateEventOps(state, origin.id, { place: CATHEDRAL }));

    expect(buildDayTimelines(plan)[0].entries[1].travel).toMatchObject({
      mode: 'transit',
      override: null,
    });
  });

  it('restores the estimate', () => {
    const state = overrideLastLeg(null, overrideLastLeg({ mode: 'drive', minutes: 5 }));

    expect(getLastEntry(state).travel?.minutes).toBe(34);
  });

  it("keeps an override for each of a stay's days", () => {
    let state = buildTripState({
      events: [
        { place: CASTLE },
        { type: 'lodging', nightCount: 2, place: LISBON_HOTEL },
        { dayIndex: 1, place: TOWER },
      ],
    });

    state = overrideLastLeg({ mode: 'walk', minutes: 5 }, state, 0);
    state = overrideLastLeg({ mode: 'walk', minutes: 50 }, state, 1);

    expect([0, 1].map((index) => getLastEntry(state, index).travel?.minutes)).toEqual([5, 50]);
  });
});
