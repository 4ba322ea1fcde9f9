import {
  addDaysToDate,
  buildAddEventOps,
  buildCreateOp,
  buildDateChangeOps,
  buildDeleteOp,
  buildReorderOps,
  buildSavePlaceOps,
  buildUpdateEventOps,
  buildUpdateOps,
  createId,
  type Op,
  type TripRecord,
  type TripState,
  type WritableEntity,
} from '@daybyday/core';
import { listAcceptedOps } from '@daybyday/core/test/plan-summary';
import type { SeededRandom } from './seeded-random';

/** Builds an edit of the visible record `id`. */
type EditBuilder = (state: TripState, id: string, random: SeededRandom) => Op[];

/** A booking, comment or ticket is hidden while its event is deleted. */
export function isVisibleRecord(state: TripState, record: TripRecord) {
  const event = 'eventId' in record ? state.event.get(record.eventId ?? '') : undefined;
  return !record.isDeleted && !event?.isDeleted;
}

function pickRecordId(state: TripState, entity: WritableEntity, random: SeededRandom) {
  const records = [...state[entity].values()].filter((record) => isVisibleRecord(state, record));
  return random.pickItem(records.map(({ id }) => id));
}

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

function deleteRecord(entity: WritableEntity): EditBuilder {
  return (state, id) => [buildDeleteOp(state, entity, id)];
}

/** `buildCreateOp` keeps the fields that `entity` has and drops the others. */
function createChild(entity: WritableEntity, fieldName: string): EditBuilder {
  return (state, parentId, random) => {
    const fields = { [fieldName]: random.createText(), eventId: parentId, amountMinor: 100 };
    return [buildCreateOp(state, entity, createId(), fields)];
  };
}

const addEvent: EditBuilder = (state, _tripId, random) =>
  buildAddEventOps(state, {
    ...createPosition(state, random),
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

const EDITS: [WritableEntity, EditBuilder][] = [
  ['trip', updateText('trip', 'title')],
  ['trip', changeDates],
  ['trip', addEvent],
  ['trip', addEvent],
  ['trip', (state, _id, random) => buildSavePlaceOps(state, createPlace(random))],
  ['trip', createChild('packingItem', 'text')],
  ['trip', createChild('expense', 'note')],
  ['trip', createChild('photo', 'caption')],
  ['day', updateText('day', 'note')],
  ['place', updateText('place', 'name')],
  ['event', updateText('event', 'title')],
  ['event', updateText('event', 'title')],
  ['event', updateText('event', 'note')],
  ['event', (state, id, random) => buildUpdateEventOps(state, id, createPosition(state, random))],
  ['event', (state, id, random) => buildUpdateEventOps(state, id, { place: createPlace(random) })],
  ['event', (state, id) => listAcceptedOps(buildReorderOps(state, id, 0))],
  [
    'event',
    (state, id, random) =>
      buildUpdateEventOps(state, id, { booking: { confirmationCode: random.createText() } }),
  ],
  ['event', createChild('comment', 'text')],
  ['event', createChild('attachment', 'fileName')],
  ['event', deleteRecord('event')],
  ['booking', updateText('booking', 'seat')],
  ['booking', deleteRecord('booking')],
  ['comment', deleteRecord('comment')],
  ['attachment', deleteRecord('attachment')],
  ['packingItem', updateText('packingItem', 'text')],
  ['packingItem', deleteRecord('packingItem')],
  [
    'expense',
    (state, id, random) =>
      buildUpdateOps(state, 'expense', id, { amountMinor: random.getInteger(1_000_000) }),
  ],
  ['expense', deleteRecord('expense')],
  ['photo', updateText('photo', 'caption')],
  ['photo', deleteRecord('photo')],
];

/** Returns no ops if the trip has no record for the chosen edit. */
export function buildRandomOps(state: TripState, random: SeededRandom): Op[] {
  const [entity, buildOps] = random.pickItem(EDITS);
  const id = pickRecordId(state, entity, random);
  return id ? buildOps(state, id, random) : [];
}
