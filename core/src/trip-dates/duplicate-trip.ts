import {
  buildCreateOp,
  compareByCreation,
  EMPTY_TRIP_STATE,
  listLiveRecords,
  type TripState,
} from '../change-sets/index.ts';
import { createSortedIds } from '../create-id.ts';
import { convertToTimestamp } from '../events/booking-ops.ts';
import {
  findReturnEvent,
  getTripPlan,
  listPlanEvents,
  redactTitle,
  type PlanEvent,
} from '../plan/index.ts';
import type {
  Fields,
  FieldsInput,
  Op,
  RecordByEntity,
  TripRecord,
  WritableEntity,
} from '../schemas/index.ts';
import { addDaysToDate, countDaysBetween, type LocalDate } from '../time/index.ts';

export interface TripCopy {
  tripId: string;
  title: string;
  startDate: LocalDate;
}

/** From the id of each copied day, place and event to the id of its copy. */
type IdMap = ReadonlyMap<string | null, string>;

/** Events with one `sortOrder` are listed by id, so the new ids are in the order of the old ones. */
function createIdMap(records: readonly TripRecord[]): IdMap {
  const newIds = createSortedIds(records.length);
  const oldIds = records.map(({ id }) => id).sort();
  return new Map(oldIds.map((id, index) => [id, newIds[index]]));
}

function copyEventFields(event: PlanEvent, idMap: IdMap): Fields<'event'> {
  const legOverrides = event.legOverrides.flatMap((override) => {
    const originPlaceId = idMap.get(override.originPlaceId);
    const destinationPlaceId = idMap.get(override.destinationPlaceId);
    return originPlaceId && destinationPlaceId
      ? { ...override, originPlaceId, destinationPlaceId }
      : [];
  });
  return {
    ...event,
    title: redactTitle(event),
    dayId: idMap.get(event.dayId) ?? event.dayId,
    placeId: idMap.get(event.placeId) ?? null,
    endPlaceId: idMap.get(event.endPlaceId) ?? null,
    legOverrides,
  };
}

/** A hire car's return time is a field of its booking, so the copy gets a booking with only that. */
function buildReturnTimeOps(event: PlanEvent, eventId: string, dayOffset: number): Op[] {
  const returnEvent = findReturnEvent(event);
  if (!returnEvent) {
    return [];
  }
  const { date, startTime, startZone } = returnEvent;
  const checkOutTime = convertToTimestamp(addDaysToDate(date, dayOffset), startTime, startZone);
  return [buildCreateOp(EMPTY_TRIP_STATE, 'booking', eventId, { eventId, checkOutTime })];
}

/** Copies the live records of a list that is shown in the order of creation. */
function buildListOps<E extends WritableEntity>(
  state: TripState,
  entity: E,
  copyFields: (record: RecordByEntity[E]) => FieldsInput<E> | false,
): Op[] {
  const records = listLiveRecords<RecordByEntity[E]>(state[entity]).sort(compareByCreation);
  const ids = createSortedIds(records.length);
  return records.flatMap((record, index) => {
    const fields = copyFields(record);
    return fields ? buildCreateOp(EMPTY_TRIP_STATE, entity, ids[index], fields) : [];
  });
}

/**
 * Returns the ops that create a copy of the trip in `state` on new dates, without its bookings,
 * money, people or files. Each op follows those that it refers to, so those after the days can be
 * sent in later change sets.
 */
export function buildDuplicateTripOps(state: TripState, copy: TripCopy): Op[] {
  const plan = getTripPlan(state);
  const events = listPlanEvents(plan);
  const destinationIds = new Set(plan.days.map(({ destinationPlaceId }) => destinationPlaceId));
  const eventPlaceIds = new Set(events.flatMap(({ placeId, endPlaceId }) => [placeId, endPlaceId]));
  const places = listLiveRecords(state.place);
  const destinations = places.filter(({ id }) => destinationIds.has(id));
  const otherPlaces = places.filter(
    ({ id, savedByUser }) => !destinationIds.has(id) && (savedByUser || eventPlaceIds.has(id)),
  );
  const idMap = createIdMap([...destinations, ...otherPlaces, ...plan.days, ...events]);
  const dayOffset = countDaysBetween(plan.startDate, copy.startDate);

  function buildCopyOp<E extends WritableEntity>(
    entity: E,
    id: string,
    fields: FieldsInput<E>,
  ): Op {
    return buildCreateOp(EMPTY_TRIP_STATE, entity, idMap.get(id) ?? id, fields);
  }

  return [
    buildCreateOp(EMPTY_TRIP_STATE, 'trip', copy.tripId, {
      ...plan,
      title: copy.title,
      startDate: copy.startDate,
      endDate: addDaysToDate(plan.endDate, dayOffset),
      budgetLimitMinor: null,
      coverPhotoId: null,
    }),
    ...destinations.map((place) => buildCopyOp('place', place.id, place)),
    ...plan.days.map((day) =>
      buildCopyOp('day', day.id, {
        ...day,
        date: addDaysToDate(day.date, dayOffset),
        destinationPlaceId: idMap.get(day.destinationPlaceId) ?? null,
      }),
    ),
    ...otherPlaces.map((place) => buildCopyOp('place', place.id, place)),
    ...events.map((event) => buildCopyOp('event', event.id, copyEventFields(event, idMap))),
    ...events.flatMap((event) =>
      buildReturnTimeOps(event, idMap.get(event.id) ?? event.id, dayOffset),
    ),
    ...buildListOps(state, 'packingItem', (item) => ({ ...item, checked: false })),
    ...buildListOps(state, 'personalPackingItem', (item) => ({ ...item, checked: false })),
    // A to-do that an event suggested concerns its booking, and the copy suggests its own.
    ...buildListOps(
      state,
      'todo',
      ({ text, dueDate, eventId }) =>
        eventId === null && { text, dueDate: dueDate && addDaysToDate(dueDate, dayOffset) },
    ),
  ];
}
