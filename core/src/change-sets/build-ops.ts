import { createId } from '../create-id.ts';
import { groupItems } from '../group-items.ts';
import { memoizeByIdentity } from '../memoize-by-identity.ts';
import {
  changeSetSchema,
  listChildEntities,
  type ChangeSet,
  type ChangeSetSource,
  type Fields,
  type FieldsInput,
  type FieldValues,
  type Op,
  type TripRecord,
  type WritableEntity,
} from '../schemas/index.ts';
import { listDates } from '../time/index.ts';
import {
  getMergeUnit,
  listDifferentFields,
  pickValues,
  pickWritableValues,
} from './field-values.ts';
import { listChildren } from './relations.ts';
import { EMPTY_TRIP_STATE, listLiveRecords, type TripState } from './trip-state.ts';

function getRecord(state: TripState, entity: WritableEntity, id: string): TripRecord {
  const record = state[entity].get(id);
  if (!record) {
    throw new RangeError(`state has no ${entity} with id ${id}`);
  }
  return record;
}

function addDayDate(state: TripState, op: Op): Op {
  const day = state.day.get(op.after?.dayId as string);
  return day ? { ...op, dayDate: day.date } : op;
}

/** Cached, because one edit can change the date of every day. */
const groupLiveEventsByDayId = memoizeByIdentity((eventsById: TripState['event']) =>
  groupItems(listLiveRecords(eventsById), ({ dayId }) => dayId),
);

function addSeenEventIds(state: TripState, op: Op): Op {
  if (op.entity !== 'day' || op.after?.date === op.before?.date) {
    return op;
  }
  const events = groupLiveEventsByDayId(state.event).get(op.id) ?? [];
  return { ...op, seenEventIds: events.map(({ id }) => id) };
}

export function buildCreateOp<E extends WritableEntity>(
  state: TripState,
  entity: E,
  id: string,
  fields: FieldsInput<E>,
): Op {
  return addDayDate(state, {
    op: 'create',
    entity,
    id,
    before: null,
    after: pickWritableValues(entity, fields),
  });
}

/** Returns one op with the fields of `values` that differ from the record, or no op if none does. */
export function buildUpdateOps<E extends WritableEntity>(
  state: TripState,
  entity: E,
  id: string,
  values: Partial<Fields<E>>,
): Op[] {
  const record = getRecord(state, entity, id);
  const writableValues = pickWritableValues(entity, values);
  const fieldNames = listDifferentFields(record, writableValues).flatMap((name) =>
    getMergeUnit(entity, name),
  );
  if (fieldNames.length === 0) {
    return [];
  }
  const before = pickValues(record, fieldNames);
  const after = { ...before, ...pickValues(writableValues, fieldNames) };
  return [addSeenEventIds(state, addDayDate(state, { op: 'update', entity, id, before, after }))];
}

export function buildDeleteOp(state: TripState, entity: WritableEntity, id: string): Op {
  const before: FieldValues = pickWritableValues(entity, getRecord(state, entity, id));
  const parts = listChildren(state, { entity, id }, 'part');
  for (const partEntity of listChildEntities(entity, 'part')) {
    const part = parts.find((candidate) => candidate.entity === partEntity);
    before[partEntity] = part ? pickWritableValues(partEntity, part.record) : null;
  }
  if (listChildEntities(entity, 'child').length > 0) {
    const children = listChildren(state, { entity, id }).map(({ record }) => record);
    const revisions = children.flatMap((child) => Object.values(child.fieldRevisions ?? {}));
    before.childIds = children.map((child) => child.id);
    before.childRevisionIds = Array.from(new Set(revisions.map((revision) => revision.id)));
  }
  return { op: 'delete', entity, id, before, after: null };
}

/** Returns the ops of a trip's first change set: the trip and one day per date. */
export function buildCreateTripOps(tripId: string, fields: FieldsInput<'trip'>): Op[] {
  const dayOps = listDates(fields.startDate, fields.endDate).map((date, index) =>
    buildCreateOp(EMPTY_TRIP_STATE, 'day', createId(), { date, index }),
  );
  return [buildCreateOp(EMPTY_TRIP_STATE, 'trip', tripId, fields), ...dayOps];
}

export interface ChangeSetInput {
  tripId: string;
  appliedAt: string;
  ops?: readonly Op[];
  source?: ChangeSetSource;
  undoneChangeSetId?: string;
  dismissedIds?: readonly string[];
}

/**
 * Returns a change set with a new id, defaults filled in and text trimmed, exactly as the server
 * will read it. Throws a `ZodError` if an op is invalid.
 */
export function createChangeSet(input: ChangeSetInput): ChangeSet {
  return changeSetSchema.parse({ id: createId(), ops: [], ...input });
}
