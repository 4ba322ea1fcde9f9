import { describe, expect, it } from 'vitest';
import { commitOps, tryUndo, type EventInput } from '../../test/build-trip.ts';
import { buildPlanAfter, getOps, summarizeDay } from '../../test/plan-summary.ts';
import { buildRouteState, summarizeRoute } from '../../test/routes.ts';
import { buildUpdateOps, type TripState } from '../change-sets/index.ts';
import { getTripPlan, listPlanEvents, type TripPlan } from '../plan/index.ts';
import {
  createInsertionLayout,
  createMoveLayout,
  createRemovalLayout,
  createSwapLayout,
  type DayLayout,
} from './day-layouts.ts';
import { previewLayout } from './event-placements.ts';
import { buildLayoutOps } from './layout-ops.ts';

type CreateLayout = (plan: TripPlan) => DayLayout;

const LETTERED_EVENTS = [...'ABCDE'].map((title, dayIndex) => ({ title, dayIndex }));

const LAYOUTS = {
  swap: (plan) => createSwapLayout(plan, plan.days[0].id, plan.days[1].id),
  move: (plan) => createMoveLayout(plan, plan.days[0].id, plan.days[3].id),
  insert: (plan) => createInsertionLayout(plan, 1),
  prepend: (plan) => createInsertionLayout(plan, 0),
  remove: (plan) => createRemovalLayout(plan, plan.days[1].id, false),
  merge: (plan) => createRemovalLayout(plan, plan.days[2].id, true),
  removeFirst: (plan) => createRemovalLayout(plan, plan.days[0].id, false),
} satisfies Record<string, CreateLayout>;

function buildState(events: EventInput[] = LETTERED_EVENTS) {
  return buildRouteState('Tokyo 2, Kyoto 2', { events });
}

function applyLayout(state: TripState, createLayout: CreateLayout, options = {}) {
  const layout = createLayout(getTripPlan(state));
  return buildPlanAfter(state, getOps(buildLayoutOps(state, layout, options)));
}

describe('buildLayoutOps', () => {
  it.each([
    ['swap', '2027-04-01', 'B|A|C|D|E', 'Tokyo 2, Kyoto 2'],
    ['move', '2027-04-01', 'B|C|D|A|E', 'Tokyo 1, Kyoto 2, Tokyo 1'],
    ['insert', '2027-04-01', 'A||B|C|D|E', 'Tokyo 3, Kyoto 2'],
    ['prepend', '2027-03-31', '|A|B|C|D|E', 'Tokyo 3, Kyoto 2'],
    ['remove', '2027-04-01', 'A|C|D|E', 'Tokyo 1, Kyoto 2'],
    ['merge', '2027-04-01', 'A|B|CD|E', 'Tokyo 2, Kyoto 1'],
    ['removeFirst', '2027-04-02', 'B|C|D|E', 'Tokyo 1, Kyoto 2'],
  ] as const)('%s gives a trip from %s with %s', (name, ...expectedTrip) => {
    const plan = applyLayout(buildState(), LAYOUTS[name]);

    const titles = plan.days.map((day) => summarizeDay(day).join('')).join('|');
    expect([plan.startDate, titles, summarizeRoute(plan)]).toEqual(expectedTrip);
  });

  it.each(Object.entries(LAYOUTS))('reverts %s with one undo', (_, createLayout) => {
    const state = buildState();
    const commit = commitOps(
      state,
      getOps(buildLayoutOps(state, createLayout(getTripPlan(state)))),
    );

    const undo = tryUndo(commit.state, commit) as { state: TripState };

    expect(getTripPlan(undo.state)).toEqual(getTripPlan(state));
  });

  it("moves a day's note with it", () => {
    const state = buildState();
    const noteOps = buildUpdateOps(state, 'day', getTripPlan(state).days[0].id, { note: 'Cash' });

    const { days } = applyLayout(commitOps(state, noteOps).state, LAYOUTS.swap);

    expect(days.map(({ note }) => note)).toEqual(['', 'Cash', '', '', '']);
  });

  it.each([
    ['swap', 2],
    ['move', 2],
    ['insert', 3],
    ['remove', 1],
    ['removeFirst', 1],
  ] as const)('after %s, a stay of 2 nights that is not booked has %i', (name, nightCount) => {
    const { days } = applyLayout(buildState([{ type: 'lodging', nightCount: 2 }]), LAYOUTS[name]);

    expect(days[0].events).toMatchObject([{ nightCount }]);
  });

  it("keeps a stay's nights after the end of the trip", () => {
    const { days } = applyLayout(buildState([{ type: 'lodging', nightCount: 7 }]), LAYOUTS.swap);

    expect(days[0].events).toMatchObject([{ nightCount: 7 }]);
  });

  it('refuses a 61st day', () => {
    const state = buildRouteState('Tokyo 59');

    expect(buildLayoutOps(state, LAYOUTS.insert(getTripPlan(state)))).toMatchObject({
      error: { code: 'too_many_days' },
    });
  });
});

describe.each<[string, EventInput]>([
  ['a flight that is not booked', { type: 'flight' }],
  ['a timetabled train', { type: 'transport', startTime: '09:00', durationMin: 140 }],
  ['a booked visit', { booking: {} }],
  ['a booked stay', { type: 'lodging', booking: {} }],
])('%s', (_, event) => {
  const state = buildState([{ ...event, dayIndex: 1 }]);

  it.each(['swap', 'move', 'insert', 'remove'] as const)('keeps its date in a %s', (name) => {
    expect(listPlanEvents(applyLayout(state, LAYOUTS[name]))).toMatchObject([
      { date: '2027-04-02' },
    ]);
  });

  it('is named in the preview', () => {
    const plan = getTripPlan(state);

    expect(previewLayout(plan, LAYOUTS.swap(plan)).heldEvents).toEqual(listPlanEvents(plan));
  });

  it('moves on request', () => {
    const plan = applyLayout(state, LAYOUTS.swap, { movesFixedEvents: true });

    expect(listPlanEvents(plan)).toMatchObject([{ date: '2027-04-01' }]);
  });

  it('is not deleted with its day', () => {
    const plan = applyLayout(state, LAYOUTS.remove, { movesFixedEvents: true });

    expect(listPlanEvents(plan)).toHaveLength(1);
  });

  it('stops a removal that would end the trip before it', () => {
    const lastDayState = buildState([{ ...event, title: 'Last', dayIndex: 4 }]);

    expect(buildLayoutOps(lastDayState, LAYOUTS.remove(getTripPlan(lastDayState)))).toMatchObject({
      error: { code: 'event_outside_trip', title: 'Last' },
    });
  });
});

describe('a swap of the day with the evening train to Kyoto and the day before it', () => {
  const train = { title: 'Train', type: 'transport', startTime: '19:00', dayIndex: 2 } as const;
  const state = buildState([...LETTERED_EVENTS, train]);
  const swapDays = (plan) => createSwapLayout(plan, plan.days[1].id, plan.days[2].id);

  it('keeps the route if the train keeps its date', () => {
    const plan = applyLayout(state, swapDays);

    expect([summarizeDay(plan.days[1]), summarizeRoute(plan)]).toEqual([['C'], 'Tokyo 2, Kyoto 2']);
  });

  it('changes the route if the train moves too', () => {
    const plan = applyLayout(state, swapDays, { movesFixedEvents: true });

    expect(plan.days[1].destination.name).toBe('Kyoto');
  });
});
