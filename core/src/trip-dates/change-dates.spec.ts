import { describe, expect, it } from 'vitest';
import { buildTripState, commitOps, tryUndo } from '../../test/build-trip.ts';
import { buildPlanAfter, getOps, summarizeDay } from '../../test/plan-summary.ts';
import { buildRouteState } from '../../test/routes.ts';
import {
  buildCreateOp,
  buildUpdateOps,
  listLiveRecords,
  type TripState,
} from '../change-sets/index.ts';
import { createId } from '../create-id.ts';
import { getTripPlan } from '../plan/index.ts';
import { buildDateChangeOps } from './change-dates.ts';
import { previewDateChange, type DateChange } from './preview-date-change.ts';

const FIRST_THREE_DAYS: DateChange = {
  startDate: '2027-06-01',
  endDate: '2027-06-03',
  mode: 'keep_dates',
};
const LAST_THREE_DAYS: DateChange = {
  startDate: '2027-06-03',
  endDate: '2027-06-05',
  mode: 'keep_dates',
};
const ONE_WEEK_LATER: DateChange = {
  startDate: '2027-04-08',
  endDate: '2027-04-28',
  mode: 'move_plan',
};

/** 1 to 5 June, with the events A to E, a note on each day and an expense on the last. */
function buildFiveDayState(notePrefix = 'Note') {
  const state = buildTripState({
    startDate: '2027-06-01',
    dayCount: 5,
    events: [...'ABCDE'].map((title, dayIndex) => ({ title, dayIndex })),
  });
  const { days } = getTripPlan(state);
  return commitOps(state, [
    ...days.flatMap(({ id, index }) =>
      buildUpdateOps(state, 'day', id, { note: `${notePrefix} ${index + 1}` }),
    ),
    buildCreateOp(state, 'expense', createId(), { amountMinor: 500, dayId: days[4].id }),
  ]).state;
}

function buildAprilState() {
  return buildTripState({
    startDate: '2027-04-01',
    dayCount: 21,
    events: [{ booking: {} }, { dayIndex: 9 }, { dayIndex: 20 }],
  });
}

function changeDates(...parameters: Parameters<typeof buildDateChangeOps>) {
  const commit = commitOps(parameters[0], getOps(buildDateChangeOps(...parameters)));
  return {
    commit,
    days: getTripPlan(commit.state).days,
    expenses: listLiveRecords(commit.state.expense),
  };
}

describe('buildDateChangeOps', () => {
  it('keeps each event on its day number when the plan moves', () => {
    const state = buildAprilState();

    expect(changeDates(state, ONE_WEEK_LATER).days.map(summarizeDay)).toEqual(
      getTripPlan(state).days.map(summarizeDay),
    );
  });

  it('is restored by one undo', () => {
    const state = buildAprilState();
    const { commit } = changeDates(state, ONE_WEEK_LATER);

    const undo = tryUndo(commit.state, commit) as { state: TripState };

    expect(getTripPlan(undo.state)).toEqual(getTripPlan(state));
  });

  it('leaves a booking on its real date', () => {
    const { days } = changeDates(buildAprilState(), ONE_WEEK_LATER);

    expect(days[0].events[0]).toMatchObject({
      date: '2027-04-08',
      booking: { bookedDate: '2027-04-01' },
    });
  });

  it('keeps each event on its date when days are added around them', () => {
    const { days } = changeDates(buildFiveDayState(), {
      startDate: '2027-05-31',
      endDate: '2027-06-06',
      mode: 'keep_dates',
    });

    expect(days.map(summarizeDay)).toEqual([[], ['A'], ['B'], ['C'], ['D'], ['E'], []]);
  });

  it.each([
    ['last', FIRST_THREE_DAYS, [['A'], ['B'], ['C', 'D', 'E']]],
    ['first', LAST_THREE_DAYS, [['A', 'B', 'C'], ['D'], ['E']]],
  ])('moves the events of removed days to the %s day', (_, change, expectedDays) => {
    expect(changeDates(buildFiveDayState(), change, 'move').days.map(summarizeDay)).toEqual(
      expectedDays,
    );
  });

  it('moves every event to the nearest day when no date is kept', () => {
    const { days } = changeDates(buildFiveDayState(), {
      startDate: '2027-07-01',
      endDate: '2027-07-02',
      mode: 'keep_dates',
    });

    expect(days.map(summarizeDay)).toEqual([[...'ABCDE'], []]);
  });

  it('moves the notes of removed days', () => {
    expect(changeDates(buildFiveDayState(), FIRST_THREE_DAYS, 'move').days[2].note).toBe(
      'Note 3\n\nNote 4\n\nNote 5',
    );
  });

  it('moves the expenses of removed days', () => {
    const { days, expenses } = changeDates(buildFiveDayState(), FIRST_THREE_DAYS, 'move');

    expect(expenses).toMatchObject([{ dayId: days[2].id }]);
  });

  it.each(['move', 'delete'] as const)(
    'keeps the nights that are left of a stay on a day to %s',
    (action) => {
      const state = buildTripState({
        startDate: '2027-06-01',
        dayCount: 5,
        events: [{ type: 'lodging', nightCount: 3 }],
      });

      const plan = buildPlanAfter(
        state,
        getOps(buildDateChangeOps(state, LAST_THREE_DAYS, action)),
      );

      expect(plan.days[0].events[0].nightCount).toBe(1);
    },
  );

  it('gives added days the nearest destination', () => {
    const { days } = changeDates(buildRouteState('Tokyo 1, Kyoto 1'), {
      startDate: '2027-03-31',
      endDate: '2027-04-05',
      mode: 'keep_dates',
    });

    expect(days.map(({ destination }) => destination?.name).join(' ')).toBe(
      'Tokyo Tokyo Kyoto Kyoto Kyoto Kyoto',
    );
  });

  it('deletes the events of removed days on request', () => {
    expect(
      changeDates(buildFiveDayState(), FIRST_THREE_DAYS, 'delete').days.map(summarizeDay),
    ).toEqual([['A'], ['B'], ['C']]);
  });

  it('keeps the expenses of deleted days', () => {
    expect(changeDates(buildFiveDayState(), FIRST_THREE_DAYS, 'delete').expenses).toMatchObject([
      { amountMinor: 500, dayId: null },
    ]);
  });

  it('refuses to cut notes that do not fit on one day', () => {
    expect(
      buildDateChangeOps(buildFiveDayState('x'.repeat(4_000)), FIRST_THREE_DAYS),
    ).toMatchObject({ error: { code: 'notes_too_long' } });
  });

  it.each([
    ['2027-05-31', 'refused'],
    ['2027-07-30', 'ok'],
    ['2027-07-31', 'refused'],
  ])('answers a trip from 1 June to %s with %s', (endDate, expectedStatus) => {
    expect(buildDateChangeOps(buildFiveDayState(), { ...FIRST_THREE_DAYS, endDate }).status).toBe(
      expectedStatus,
    );
  });
});

describe('previewDateChange', () => {
  it('asks about the events on removed days', () => {
    expect(previewDateChange(getTripPlan(buildFiveDayState()), FIRST_THREE_DAYS)).toMatchObject({
      needsChoice: true,
      affectedEvents: [{ title: 'D' }, { title: 'E' }],
    });
  });

  it('does not ask about empty days', () => {
    const plan = getTripPlan(buildTripState({ startDate: '2027-06-01', dayCount: 5 }));

    expect(previewDateChange(plan, FIRST_THREE_DAYS).needsChoice).toBe(false);
  });

  it('lists the booked events that would leave their date', () => {
    expect(
      previewDateChange(getTripPlan(buildAprilState()), ONE_WEEK_LATER).mismatchedBookedEvents,
    ).toMatchObject([{ title: 'Event 1' }]);
  });
});
