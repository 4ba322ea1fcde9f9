import {
  findParent,
  listDifferentFields,
  listLiveRecords,
  pickValues,
  pickWritableValues,
  type TripState,
} from '../change-sets/index.ts';
import {
  WRITABLE_ENTITIES,
  type Op,
  type TripRecord,
  type WritableEntity,
} from '../schemas/index.ts';

function findUnrecoveredOp(
  entity: WritableEntity,
  record: TripRecord,
  stored: TripRecord | undefined,
  isSuperseded: boolean,
): Op | undefined {
  const { id } = record;
  const values = pickWritableValues(entity, record);
  // A later copy has edited or deleted this record in the ordinary way.
  if (stored && isSuperseded) {
    return undefined;
  }
  if (!stored || stored.isDeleted) {
    return { op: 'create', entity, id, before: null, after: values };
  }
  const fieldNames = listDifferentFields(stored, values);
  const [before, after] = [stored, record].map((source) => pickValues(source, fieldNames));
  return fieldNames.length > 0 ? { op: 'update', entity, id, before, after } : undefined;
}

/** Returns, as ops, what a phone showed in `copy` and `recoveredState` lacks. */
export function listUnrecoveredOps(
  copy: TripState,
  recoveredState: TripState,
  isSuperseded: boolean,
): Op[] {
  return WRITABLE_ENTITIES.flatMap((entity) =>
    listLiveRecords<TripRecord>(copy[entity])
      .filter((record) => !findParent(copy, entity, record)?.record.isDeleted)
      .flatMap(
        (record) =>
          findUnrecoveredOp(entity, record, recoveredState[entity].get(record.id), isSuperseded) ??
          [],
      ),
  );
}
