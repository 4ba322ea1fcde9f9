import {
  addDaysToDate,
  buildAddEventOps,
  buildCurrencyChangeOps,
  buildDateChangeOps,
  buildDeleteOp,
  buildLayoutOps,
  buildReorderOps,
  buildRestoreDeletionOps,
  buildSavePlaceOps,
  buildUpdateEventOps,
  buildUpdateOps,
  createInsertionLayout,
  createMoveLayout,
  createRemovalLayout,
  getTripPlan,
  listRestorableDeletions,
  type Op,
  type TripState,
  type WritableEntity,
} from '@daybyday/core';
import { listAcceptedOps } from '@daybyday/core/test/plan-summary';
import { buildBudgetOps } from './budget-edits';
import { buildDeclaredOps, pickRecordId } from './declared-edits';
import { buildListOps } from './list-edits';
import type { SeededRandom } from './seeded-random';

/** Builds an edit of the visible record `id`. */
type EditBuilder = (state: TripState, id: string, random: SeededRandom) => Op[];

function createPosition(state: TripState, random: SeededRandom) {
  return {
    dayId: pickRecordId(state, 'day', random),
    startTime: random.pickItem([null, '09:00', '11:30', '14:00', '19:15']),
  };
}

function createPlace(random: SeededRandom) {
  const lat = 38.7 + random.getInteger(50) / 1000;
  return { providerPlaceId: null, name: random.createText(), lat, lng: -9.14 };
}

function updateText(entity: WritableEntity, fieldName: string): EditBuilder {
  return (state, id, random) =>
    buildUpdateOps(state, entity, id, { [fieldName]: random.createText() });
}

const addEvent: EditBuilder = (state, _tripId, random) =>
  buildAddEventOps(state, {
    ...createPosition(state, random),
    type: random.pickItem(['activity', 'activity', 'transport'] as const),
    title: random.createText(),
    place: random.pickItem([null, createPlace(random), ...state.place.values()]),
  });

const changeDates: EditBuilder = (state, tripId, random) => {
  const startDate = addDaysToDate(state.trip.get(tripId)!.startDate, random.getInteger(3) - 1);
  const endDate = addDaysToDate(startDate, random.getInteger(4));
  const mode = random.pickItem(['move_plan', 'keep_dates'] as const);
  const removal = random.pickItem(['move', 'delete'] as const);
  return listAcceptedOps(buildDateChangeOps(state, { startDate, endDate, mode }, removal));
};

const rearrangeDays: EditBuilder = (state, dayId, random) => {
  const plan = getTripPlan(state);
  const otherDay = random.pickItem([...plan.days]);
  const layout = random.pickItem([
    createMoveLayout(plan, dayId, otherDay.id),
    plan.days.length > 2
      ? createRemovalLayout(plan, dayId, true)
      : createInsertionLayout(plan, otherDay.index),
  ]);
  const movesFixedEvents = random.pickItem([true, false]);
  return listAcceptedOps(buildLayoutOps(state, layout, { movesFixedEvents }));
};

const restoreDays: EditBuilder = (state, _tripId, random) => {
  const { ownerId, updatedAt } = getTripPlan(state);
  const deletions = listRestorableDeletions(state, ownerId, Date.parse(updatedAt));
  const deletion = random.pickItem(deletions.filter(({ entity }) => entity === 'day'));
  return deletion ? listAcceptedOps(buildRestoreDeletionOps(state, deletion)) : [];
};

const editBooking: EditBuilder = (state, id, random) => {
  const fieldName = random.pickItem(['confirmationCode', 'seat']);
  return buildUpdateEventOps(state, id, { booking: { [fieldName]: random.createText() } });
};

/** The edits of the app's forms, on few records so that they collide. */
const FORM_EDITS: [WritableEntity, EditBuilder][] = [
  ['trip', updateText('trip', 'title')],
  [
    'trip',
    (state, id, random) =>
      buildUpdateOps(state, 'trip', id, { budgetLimitMinor: random.getInteger(1_000_000) }),
  ],
  ['day', updateText('day', 'note')],
  ['event', updateText('event', 'title')],
  ['event', updateText('event', 'note')],
  ['event', (state, id, random) => buildUpdateEventOps(state, id, createPosition(state, random))],
  ['event', (state, id, random) => buildUpdateEventOps(state, id, { place: createPlace(random) })],
  ['event', editBooking],
];

const EDITS: [WritableEntity, EditBuilder][] = [
  ...FORM_EDITS,
  ...Array(12).fill(['trip', (state, _id, random) => buildDeclaredOps(state, random)]),
  ...Array(6).fill(['trip', (state, _id, random) => buildBudgetOps(state, random)]),
  ...Array(4).fill(['trip', (state, _id, random) => buildListOps(state, random)]),
  ['trip', changeDates],
  ['day', rearrangeDays],
  ...Array(2).fill(['trip', restoreDays]),
  ['trip', addEvent],
  ['trip', (state, _id, random) => buildSavePlaceOps(state, createPlace(random))],
  [
    'trip',
    (state, _id, random) =>
      buildCurrencyChangeOps(state, random.pickItem(['EUR', 'USD', 'GBP']), 1.1),
  ],
  ['event', (state, id) => listAcceptedOps(buildReorderOps(state, id, 0))],
  ['event', (state, id) => [buildDeleteOp(state, 'event', id)]],
];

/** Returns no ops if the trip has no record for the chosen edit. */
export function buildRandomOps(state: TripState, random: SeededRandom, isForm = false): Op[] {
  const [entity, buildOps] = random.pickItem(isForm ? FORM_EDITS : EDITS);
  const id = pickRecordId(state, entity, random);
  return id ? buildOps(state, id, random) : [];
}
