import { describe, expect, it } from 'vitest';
import { commitOps, tryOps } from '../../test/build-trip.ts';
import { buildPlanAfter, getOps, summarizeDay } from '../../test/plan-summary.ts';
import { buildRouteState, CITIES, parseStops, summarizeRoute } from '../../test/routes.ts';
import { buildDeleteOp, buildUpdateOps, type TripState } from '../change-sets/index.ts';
import { createId } from '../create-id.ts';
import { getTripPlan } from '../plan/index.ts';
import { buildLayoutOps } from './layout-ops.ts';
import { createRouteLayout, type EditedRouteStop } from './route-layout.ts';
import { listRouteStops } from './route-stops.ts';

function buildPlannedState(routeText = 'Tokyo 2, Kyoto 2') {
  return buildRouteState(routeText, {
    events: [...'ABCDE'].map((title, dayIndex) => ({ title, dayIndex })),
  });
}

function changeRoute(state: TripState, stops: EditedRouteStop[]) {
  const plan = getTripPlan(state);
  const layout = createRouteLayout(plan, listRouteStops(plan), stops);
  return buildPlanAfter(state, getOps(buildLayoutOps(state, layout)));
}

function listTitles(state: TripState, stops: EditedRouteStop[]) {
  return changeRoute(state, stops).days.map((day) => summarizeDay(day).join(''));
}

describe('buildRouteOps', () => {
  it('stores a loop with one copy of its first place', () => {
    const state = buildRouteState('Tokyo 2, Kyoto 3, Tokyo 1');

    expect(summarizeRoute(getTripPlan(state))).toBe('Tokyo 2, Kyoto 3, Tokyo 1');
    expect(state.place.size).toBe(2);
  });

  it('keeps a destination whose place a companion deletes', () => {
    const state = buildRouteState('Tokyo 2');
    const [placeId] = state.place.keys();

    const commit = commitOps(state, [buildDeleteOp(state, 'place', placeId)]);

    expect(commit.state.place.get(placeId)?.isDeleted).toBe(false);
  });

  it('rejects a destination that is not a place of the trip', () => {
    const state = buildRouteState('Tokyo 2');
    const [dayId] = state.day.keys();

    const ops = buildUpdateOps(state, 'day', dayId, { destinationPlaceId: createId() });

    expect(tryOps(state, ops)).toMatchObject({ errorCode: 'unknown_record' });
  });
});

describe('the locations of a route', () => {
  function listLatitudes(state: TripState) {
    return getTripPlan(state).dayLocations.map(({ start, end }) => [start?.lat, end?.lat]);
  }

  it("start at the first stop, not at the country's capital", () => {
    expect(listLatitudes(buildRouteState('Kyoto 1, Hiroshima 1'))).toEqual([
      [CITIES.Kyoto.lat, CITIES.Kyoto.lat],
      [CITIES.Kyoto.lat, CITIES.Hiroshima.lat],
      [CITIES.Hiroshima.lat, CITIES.Hiroshima.lat],
    ]);
  });

  it('prefer the stay, until the last day ends', () => {
    const state = buildRouteState('Kyoto 1', {
      events: [{ type: 'lodging', place: { lat: 34.98, lng: 135.76 } }],
    });

    expect(listLatitudes(state)[1]).toEqual([34.98, 34.98]);
  });

  it('do not take a train between two stops for the journey from or to home', () => {
    const state = buildRouteState('Tokyo 1, Kyoto 1, Hiroshima 1', {
      events: [{ type: 'transport', dayIndex: 2, place: CITIES.Kyoto, endPlace: CITIES.Hiroshima }],
    });

    const regionCounts = getTripPlan(state).dayLocations.map(({ regions }) => regions.length);

    expect(regionCounts).toEqual([1, 1, 2, 1]);
  });
});

describe('createRouteLayout', () => {
  it.each([
    ['Kyoto 2, Tokyo 2', ['C', 'D', 'A', 'B', 'E']],
    ['Tokyo 3, Kyoto 1', ['A', 'B', '', 'CD', 'E']],
    ['Tokyo 2, Hiroshima 1, Kyoto 2', ['A', 'B', '', 'C', 'D', 'E']],
    ['Tokyo 2, Hiroshima 2', ['A', 'B', 'C', 'D', 'E']],
    ['Tokyo 2', ['A', 'B', 'CDE']],
  ])('moves the days of Tokyo 2, Kyoto 2 along to %s', (routeText, expectedTitles) => {
    expect(listTitles(buildPlannedState(), parseStops(routeText))).toEqual(expectedTitles);
  });

  it('makes the trip as long as the route', () => {
    const plan = changeRoute(buildPlannedState(), parseStops('Kyoto 3, Tokyo 4'));

    expect([summarizeRoute(plan), plan.endDate]).toEqual(['Kyoto 3, Tokyo 4', '2027-04-08']);
  });

  it("tells a loop's two visits to a place apart", () => {
    const [kyoto, tokyo] = parseStops('Kyoto 3, Tokyo 1');

    const titles = listTitles(buildPlannedState('Tokyo 1, Kyoto 2, Tokyo 1'), [
      kyoto,
      { ...tokyo, previousIndex: 2 },
    ]);

    expect(titles).toEqual(['AB', 'C', '', 'D', 'E']);
  });

  it("gives a stay that is not booked its stop's new nights", () => {
    const state = buildRouteState('Tokyo 2, Kyoto 2', {
      events: [{ type: 'lodging', nightCount: 2 }],
    });

    const { days } = changeRoute(state, parseStops('Kyoto 1, Tokyo 3'));

    expect(days[1].events).toMatchObject([{ nightCount: 3 }]);
  });
});
