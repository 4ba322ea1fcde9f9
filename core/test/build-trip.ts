import {
  addDaysToDate,
  buildCreateOp,
  buildCreateTripOps,
  buildTripPlan,
  createChangeSet,
  createId,
  EMPTY_TRIP_STATE,
  mergeChangeSet,
  type FieldsInput,
  type Op,
  type TripPlan,
  type TripState,
} from '../src/index.ts';

export const OWNER = {
  id: '00000000-0000-4000-8000-000000000001',
  email: 'owner@example.com',
  displayName: 'Alex',
};
export const COMPANION = {
  id: '00000000-0000-4000-8000-000000000002',
  email: 'companion@example.com',
  displayName: 'Sam',
};
export const CREATION_TIME = '2027-01-01T00:00:00.000Z';

export interface EventInput extends Partial<FieldsInput<'event'>> {
  id?: string;
  /** Zero-based; the first day by default. */
  dayIndex?: number;
  place?: Partial<FieldsInput<'place'>>;
  endPlace?: Partial<FieldsInput<'place'>>;
  booking?: Partial<FieldsInput<'booking'>>;
}

export interface TripInput extends Partial<Omit<FieldsInput<'trip'>, 'endDate'>> {
  id?: string;
  dayCount?: number;
  /** In `sortOrder`. Each lasts 60 minutes by default. */
  events?: EventInput[];
}

function buildPlaceOps(place: EventInput['place']): Op[] {
  const defaults = { name: 'Place', lat: 38.7139, lng: -9.1335 };
  return place
    ? [buildCreateOp(EMPTY_TRIP_STATE, 'place', createId(), { ...defaults, ...place })]
    : [];
}

function buildEventOps(event: EventInput, eventIndex: number, dayOps: Op[]): Op[] {
  const { id = createId(), dayIndex = 0, place, endPlace, booking, ...fields } = event;
  const placeOps = buildPlaceOps(place);
  const endPlaceOps = buildPlaceOps(endPlace);
  const eventOp = buildCreateOp(EMPTY_TRIP_STATE, 'event', id, {
    dayId: dayOps[dayIndex].id,
    title: `Event ${eventIndex + 1}`,
    durationMin: 60,
    sortOrder: (eventIndex + 1) * 1024,
    placeId: placeOps[0]?.id,
    endPlaceId: endPlaceOps[0]?.id,
    ...fields,
  });
  const bookingOps = booking
    ? [buildCreateOp(EMPTY_TRIP_STATE, 'booking', createId(), { ...booking, eventId: id })]
    : [];
  return [...placeOps, ...endPlaceOps, eventOp, ...bookingOps];
}

/** Returns the ops that create a trip; by default Lisbon, Thursday 3 to Saturday 5 June 2027. */
export function buildTripOps(input: TripInput = {}): { tripId: string; ops: Op[] } {
  const {
    id: tripId = createId(),
    dayCount = 3,
    startDate = '2027-06-03',
    events = [],
    ...fields
  } = input;
  const [tripOp, ...dayOps] = buildCreateTripOps(tripId, {
    title: 'Lisbon',
    destination: 'Lisbon, Portugal',
    destinationLat: 38.7251,
    destinationLng: -9.1498,
    timezone: 'Europe/Lisbon',
    currency: 'EUR',
    startDate,
    endDate: addDaysToDate(startDate, dayCount - 1),
    ...fields,
  });
  const eventOps = events.flatMap((event, eventIndex) => buildEventOps(event, eventIndex, dayOps));
  return { tripId, ops: [tripOp, ...dayOps, ...eventOps] };
}

/** Merges `ops` as one change set and returns the set with its result, applied or rejected. */
export function tryOps(state: TripState, ops: Op[], { author = OWNER, time = CREATION_TIME } = {}) {
  const [tripId = ops[0].id] = state.trip.keys();
  const changeSet = createChangeSet({ tripId, appliedAt: time, ops });
  return { changeSet, ...mergeChangeSet(state, changeSet, { author, time }) };
}

/** Like `tryOps`, but throws if the set is rejected. */
export function commitOps(...parameters: Parameters<typeof tryOps>) {
  const result = tryOps(...parameters);
  if (result.status === 'rejected') {
    throw new Error(`Expected the change set to apply, received errorCode ${result.errorCode}`);
  }
  return result;
}

/** Undoes `commit`, a result of `commitOps`, on `state`. */
export function tryUndo(state: TripState, commit: ReturnType<typeof commitOps>) {
  const { id, tripId, appliedAt } = commit.changeSet;
  const changeSet = createChangeSet({ tripId, appliedAt, undoneChangeSetId: id });
  return mergeChangeSet(state, changeSet, {
    author: OWNER,
    time: appliedAt,
    undoneRecords: commit.previousRecords,
  });
}

export function buildTripState(input: TripInput = {}): TripState {
  return commitOps(EMPTY_TRIP_STATE, buildTripOps(input).ops).state;
}

export function buildTrip(input: TripInput = {}): TripPlan {
  return buildTripPlan(buildTripState(input));
}
