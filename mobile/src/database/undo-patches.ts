import {
  listDifferentFields,
  pickValues,
  type Conflict,
  type FieldValues,
  type PreviousRecord,
  type TripRecord,
  type TripState,
} from '@daybyday/core';
import type { UndoPatch } from './trip-types';

/**
 * Keeps only the fields that the change set wrote. A companion's edit to another field may reach
 * the server first, and an offline undo must not hide it.
 */
export function createUndoPatches(
  mergedState: TripState,
  previousRecords: readonly PreviousRecord[],
): UndoPatch[] {
  return previousRecords.map(({ entity, id, record }) => {
    const mergedValues = mergedState[entity].get(id) ?? {};
    const values = record && pickValues(record, listDifferentFields(record, mergedValues));
    return { entity, id, values };
  });
}

/** Like its values, the revisions of the fields that the undone set did not write stay as stored. */
function applyPatch(storedRecord: TripRecord, values: FieldValues): TripRecord {
  const record = { ...storedRecord, ...values };
  const otherRevisions = Object.entries(storedRecord.fieldRevisions ?? {}).filter(
    ([, revision]) => revision.id !== storedRecord.revisionId,
  );
  return otherRevisions.length === 0
    ? record
    : {
        ...record,
        fieldRevisions: { ...record.fieldRevisions, ...Object.fromEntries(otherRevisions) },
      };
}

/** Returns the records that undoing the change set of `patches` restores in `state`. */
export function getPreviousRecords(
  state: TripState,
  patches: readonly UndoPatch[],
): PreviousRecord[] {
  return patches.map(({ entity, id, values }) => {
    const storedRecord = state[entity].get(id);
    return { entity, id, record: storedRecord && values ? applyPatch(storedRecord, values) : null };
  });
}

/** Corrects `patches` with the values that, as `conflicts` show, the server held before the set. */
export function correctUndoPatches(
  patches: readonly UndoPatch[],
  conflicts: readonly Conflict[],
): UndoPatch[] {
  const patchByKey = new Map(patches.map((patch) => [`${patch.entity}/${patch.id}`, patch]));
  for (const { entity, id, loser, keptValues, lostValues } of conflicts) {
    const key = `${entity}/${id}`;
    const values = patchByKey.get(key)?.values;
    if (values) {
      const serverValues = loser === 'stored' ? lostValues : keptValues;
      patchByKey.set(key, { entity, id, values: { ...values, ...serverValues } });
    }
  }
  return Array.from(patchByKey.values());
}
