import { describe, expect, it } from 'vitest';
import { buildTripState, commitOps, OWNER } from '../../test/build-trip.ts';
import { applyCompanionOps, LATER_TIME } from '../../test/merge-fixture.ts';
import { listAcceptedOps } from '../../test/plan-summary.ts';
import {
  buildDateChangeOps,
  buildLayoutOps,
  buildRestoreDeletionOps,
  buildUpdateOps,
  createRemovalLayout,
  getTripPlan,
  listRestorableDeletions,
  type DateChange,
  type TripState,
} from '../index.ts';

/** From 3 to 7 June, with an event and a note on each day, and two stays of two nights. */
function buildFiveDays() {
  const state = buildTripState({
    dayCount: 5,
    events: [
      ...[0, 1, 2, 3, 4].map((dayIndex) => ({ dayIndex })),
      ...[0, 2].map((dayIndex) => ({ dayIndex, type: 'lodging' as const, nightCount: 2 })),
    ],
  });
  const noteOps = getTripPlan(state).days.flatMap(({ id, index }) =>
    buildUpdateOps(state, 'day', id, { note: `Note ${index + 1}` }),
  );
  return commitOps(state, noteOps).state;
}

const STATE = buildFiveDays();

function removeDay(dayIndex: number, keepsContent = false) {
  const plan = getTripPlan(STATE);
  const layout = createRemovalLayout(plan, plan.days[dayIndex].id, keepsContent);
  return applyCompanionOps(listAcceptedOps(buildLayoutOps(STATE, layout)), STATE);
}

function changeDates(state: TripState, change: DateChange) {
  return applyCompanionOps(listAcceptedOps(buildDateChangeOps(state, change, 'delete')), state);
}

function listDayDeletions(state: TripState) {
  const deletions = listRestorableDeletions(state, OWNER.id, Date.parse(LATER_TIME));
  return deletions.filter(({ entity }) => entity === 'day');
}

function restoreDays(state: TripState) {
  const ops = listAcceptedOps(buildRestoreDeletionOps(state, listDayDeletions(state)[0]));
  return commitOps(state, ops, { time: LATER_TIME }).state;
}

function summarizeDays(state: TripState) {
  return getTripPlan(state).days.map(({ date, note, events }) => ({
    date,
    note,
    events: events.map(({ title, nightCount }) => `${title}/${nightCount}`).sort(),
  }));
}

describe('a removed day', () => {
  it.each([0, 1, 2, 3, 4])('returns to index %i with its note, events and night', (dayIndex) => {
    expect(summarizeDays(restoreDays(removeDay(dayIndex)))).toEqual(summarizeDays(STATE));
  });

  it('is not offered if a neighbour took its content', () => {
    expect(listDayDeletions(removeDay(1, true))).toEqual([]);
  });

  it('is not offered once it is restored', () => {
    expect(listDayDeletions(restoreDays(removeDay(1)))).toEqual([]);
  });

  it('yields no op if a companion has restored it meanwhile', () => {
    const state = removeDay(1);

    const result = buildRestoreDeletionOps(restoreDays(state), listDayDeletions(state)[0]);

    expect(result).toEqual({ status: 'ok', ops: [] });
  });

  it('is refused if the trip has grown to its limit', () => {
    const dates = { startDate: '2027-06-03', endDate: '2027-08-01' };
    const state = changeDates(removeDay(1), { ...dates, mode: 'keep_dates' });

    const result = buildRestoreDeletionOps(state, listDayDeletions(state)[0]);

    expect(result).toMatchObject({ status: 'refused', error: { code: 'too_many_days' } });
  });
});

describe('the days that a date change removed', () => {
  const dates = { startDate: '2027-06-04', endDate: '2027-06-05' };
  const state = changeDates(STATE, { ...dates, mode: 'keep_dates' });

  it('are offered once', () => {
    expect(listDayDeletions(state)).toHaveLength(1);
  });

  it('return together, at both ends of the trip', () => {
    expect(summarizeDays(restoreDays(state))).toEqual(summarizeDays(STATE));
  });

  it('follow the plan to its new dates', () => {
    const julyDates = { startDate: '2027-07-01', endDate: '2027-07-03' };

    const days = summarizeDays(
      restoreDays(changeDates(STATE, { ...julyDates, mode: 'move_plan' })),
    );

    expect(days.at(-1)).toMatchObject({ date: '2027-07-05', note: 'Note 5' });
  });
});
