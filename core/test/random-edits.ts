import fc from 'fast-check';
import {
  addDaysToDate,
  buildAddEventOps,
  buildCreateOp,
  buildDateChangeOps,
  buildDeleteEventOps,
  buildReorderOps,
  buildSavePlaceOps,
  buildUnsavePlaceOps,
  buildUpdateEventOps,
  buildUpdateOps,
  convertMinutesToTime,
  EVENT_TYPES,
  getTripPlan,
  listPlanEvents,
  listSavedPlaces,
  type Op,
  type TripState,
} from '../src/index.ts';
import { CASTLE, CATHEDRAL, LISBON_AIRPORT, MADRID_HOTEL, TOWER } from './places.ts';
import { listAcceptedOps } from './plan-summary.ts';

/** Picks a record by its index modulo the count, so that an edit is valid on any state. */
const selector = fc.nat(999);
const id = fc.noShrink(fc.noBias(fc.uuid({ version: 4 })));
const text = fc.nat(999).map((number) => `Text ${number}`);
const place = fc.constantFrom(CASTLE, CATHEDRAL, TOWER, LISBON_AIRPORT, MADRID_HOTEL);

export const timeArbitrary = fc.nat(287).map((step) => convertMinutesToTime(step * 5));

const changes = fc.record(
  {
    type: fc.constantFrom(...EVENT_TYPES),
    title: text,
    note: text,
    startTime: fc.option(timeArbitrary),
    durationMin: fc.nat(240),
    nightCount: fc.integer({ min: 1, max: 4 }),
    place: fc.option(place),
    endPlace: fc.option(place),
    booking: fc.option(fc.record({ confirmationCode: text }), { freq: 2 }),
  },
  { requiredKeys: [] },
);

const addEvent = fc.record({
  kind: fc.constant('add_event'),
  id,
  daySelector: selector,
  startTime: timeArbitrary,
  changes,
});

/** An edit as plain data. `buildRandomEditOps` turns it into ops for a given state. */
export const editArbitrary = fc.oneof(
  { arbitrary: addEvent, weight: 5 },
  {
    arbitrary: fc.record({ kind: fc.constant('update_event'), eventSelector: selector, changes }),
    weight: 2,
  },
  {
    arbitrary: fc.record({
      kind: fc.constant('drag_event'),
      eventSelector: selector,
      toIndex: fc.nat(4),
    }),
    weight: 2,
  },
  fc.record({ kind: fc.constant('move_event'), eventSelector: selector, daySelector: selector }),
  fc.record({ kind: fc.constant('delete_event'), eventSelector: selector }),
  fc.record({ kind: fc.constant('write_day_note'), daySelector: selector, note: text }),
  fc.record({ kind: fc.constant('add_expense'), id, daySelector: selector }),
  fc.record({ kind: fc.constant('save_place'), place }),
  fc.record({ kind: fc.constant('unsave_place'), placeSelector: selector }),
  fc.record({
    kind: fc.constant('change_dates'),
    dayOffset: fc.integer({ min: -4, max: 4 }),
    dayCount: fc.integer({ min: 1, max: 6 }),
    mode: fc.constantFrom('move_plan', 'keep_dates'),
    action: fc.constantFrom('move', 'delete'),
  }),
);

export type RandomEdit = typeof editArbitrary extends fc.Arbitrary<infer Edit> ? Edit : never;

function selectItem<T>(items: readonly T[], itemSelector: number): T {
  return items[itemSelector % items.length];
}

function buildEventEditOps(
  state: TripState,
  edit: Extract<RandomEdit, { eventSelector: number }>,
): Op[] {
  const plan = getTripPlan(state);
  const event = selectItem(listPlanEvents(plan), edit.eventSelector);
  if (!event) {
    return [];
  }
  switch (edit.kind) {
    case 'update_event':
      return buildUpdateEventOps(state, event.id, edit.changes);
    case 'move_event':
      return buildUpdateEventOps(state, event.id, {
        dayId: selectItem(plan.days, edit.daySelector).id,
      });
    case 'drag_event':
      return listAcceptedOps(buildReorderOps(state, event.id, edit.toIndex));
    case 'delete_event':
      return buildDeleteEventOps(state, event.id);
  }
}

/** Returns no op if `edit` is refused, changes nothing or has no record to act on. */
export function buildRandomEditOps(state: TripState, edit: RandomEdit): Op[] {
  const plan = getTripPlan(state);
  const dayId = selectItem(plan.days, 'daySelector' in edit ? edit.daySelector : 0).id;
  switch (edit.kind) {
    case 'add_event':
      return buildAddEventOps(state, {
        id: edit.id,
        dayId,
        title: 'New event',
        startTime: edit.startTime,
        ...edit.changes,
      });
    case 'write_day_note':
      return buildUpdateOps(state, 'day', dayId, { note: edit.note });
    case 'add_expense':
      return [buildCreateOp(state, 'expense', edit.id, { amountMinor: 1_000, dayId })];
    case 'save_place':
      return buildSavePlaceOps(state, edit.place);
    case 'unsave_place': {
      const savedPlace = selectItem(listSavedPlaces(state), edit.placeSelector);
      return savedPlace ? buildUnsavePlaceOps(state, savedPlace.id) : [];
    }
    case 'change_dates': {
      const startDate = addDaysToDate(plan.startDate, edit.dayOffset);
      const endDate = addDaysToDate(startDate, edit.dayCount - 1);
      return listAcceptedOps(
        buildDateChangeOps(state, { startDate, endDate, mode: edit.mode }, edit.action),
      );
    }
    default:
      return buildEventEditOps(state, edit);
  }
}
