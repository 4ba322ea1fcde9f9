import fc from 'fast-check';
import { describe, expect, it } from 'vitest';
import { buildTripState } from '../../test/build-trip.ts';
import {
  buildDailyHours,
  CASTLE,
  LISBON_AIRPORT,
  MADRID_AIRPORT,
  PORTO_STATION,
} from '../../test/places.ts';
import { buildPlanAfter } from '../../test/plan-summary.ts';
import { timeArbitrary } from '../../test/random-edits.ts';
import type { TripState } from '../change-sets/index.ts';
import { createId } from '../create-id.ts';
import { EventBatch } from '../events/index.ts';
import { getTripPlan } from '../plan/index.ts';
import { PACES, type Op } from '../schemas/index.ts';
import { checkTrip, listNewOrWorseIssues } from '../trip-check/index.ts';
import { findIssueFix } from './find-issue-fix.ts';
import { optimizeDay } from './optimize-day.ts';
import { scheduleDay } from './schedule-day.ts';
import { MEALS } from './stop.ts';

const degreeOffset = fc.integer({ min: -50, max: 50 }).map((step) => step / 1_000);
const dayHours = fc.constantFrom(
  '00:00-24:00',
  '10:00-18:00',
  '09:32-13:00,15:00-19:00',
  '18:00-02:00',
  'closed',
);
const place = fc
  .tuple(degreeOffset, degreeOffset, fc.option(dayHours, { freq: 2 }))
  .map(([latOffset, lngOffset, hours]) => ({
    ...CASTLE,
    providerPlaceId: `${latOffset} ${lngOffset} ${hours}`,
    lat: CASTLE.lat + latOffset,
    lng: CASTLE.lng + lngOffset,
    openingHours: hours === null ? null : buildDailyHours(hours),
  }));
const terminal = fc.constantFrom(LISBON_AIRPORT, MADRID_AIRPORT, PORTO_STATION, undefined);
const visit = fc.record({
  dayIndex: fc.constantFrom(1, 1, 1, 0, 2),
  type: fc.constantFrom('activity', 'activity', 'activity', 'meal', 'lodging'),
  startTime: fc.option(timeArbitrary),
  durationMin: fc.nat(150),
  place: fc.option(place, { nil: undefined }),
  booking: fc.constantFrom(undefined, undefined, undefined, {}),
});
const journey = fc.record({
  dayIndex: fc.nat(2),
  type: fc.constantFrom('flight', 'transport'),
  startTime: fc.option(timeArbitrary),
  startTimezone: fc.constantFrom(null, 'America/New_York', 'Asia/Tokyo'),
  durationMin: fc.nat(700),
  place: terminal,
  endPlace: terminal,
});
/** With the March and October dates, the clocks change on the second day. */
const trips = fc.record({
  startDate: fc.constantFrom('2027-06-03', '2027-03-27', '2027-10-30'),
  pace: fc.constantFrom(...PACES),
  events: fc.array(fc.oneof({ arbitrary: visit, weight: 6 }, journey), { maxLength: 10 }),
});
const stopLists = fc.array(
  fc.record({
    durationMin: fc.nat(180),
    place: fc.option(place),
    meal: fc.constantFrom(undefined, undefined, undefined, ...MEALS),
  }),
  { minLength: 1, maxLength: 10 },
);
const dayLimits = fc.record(
  { earliestStart: timeArbitrary, latestEnd: timeArbitrary },
  { requiredKeys: [] },
);

function listRaisedIssueIds(state: TripState, ops: Op[]) {
  return listNewOrWorseIssues(
    checkTrip(getTripPlan(state)),
    checkTrip(buildPlanAfter(state, ops)),
  ).map(({ id }) => id);
}

describe('on any trip', () => {
  it('scheduleDay raises no issue', () => {
    const property = fc.property(trips, stopLists, dayLimits, (trip, stops, limits) => {
      const state = buildTripState(trip);
      const plan = getTripPlan(state);
      const { scheduled } = scheduleDay(
        plan,
        1,
        stops.map((stop) => ({ ...stop, id: createId() })),
        limits,
      );
      fc.pre(scheduled.length > 0);

      const batch = new EventBatch(state);
      for (const { stop, startTime, timezone } of scheduled) {
        batch.addEvent({
          ...stop,
          dayId: plan.days[1].id,
          title: 'Stop',
          startTime,
          startTimezone: timezone,
        });
      }

      expect(listRaisedIssueIds(state, batch.buildOps())).toEqual([]);
    });

    fc.assert(property, { seed: 6, numRuns: 500 });
  });

  it('a fix removes its issue and raises none', () => {
    const property = fc.property(trips, (trip) => {
      const state = buildTripState(trip);
      const issue = checkTrip(getTripPlan(state)).find(({ severity }) => severity === 'warn');
      const fix = issue && findIssueFix(state, issue, 0);
      fc.pre(!!fix);

      expect(checkTrip(buildPlanAfter(state, fix.ops)).map(({ id }) => id)).not.toContain(issue.id);
      expect(listRaisedIssueIds(state, fix.ops)).toEqual([]);
    });

    fc.assert(property, { seed: 7, numRuns: 150 });
  });

  it('optimizeDay raises no issue', () => {
    const property = fc.property(trips, (trip) => {
      const state = buildTripState(trip);
      const optimization = optimizeDay(state, getTripPlan(state).days[1].id, 0);
      fc.pre(optimization !== null);

      expect(listRaisedIssueIds(state, optimization.ops)).toEqual([]);
    });

    fc.assert(property, { seed: 8, numRuns: 50 });
  });
});
