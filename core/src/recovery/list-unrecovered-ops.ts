import { listLiveRecords, pickWritableValues, type TripState } from '../change-sets/index.ts';
import { WRITABLE_ENTITIES, type Op, type TripRecord } from '../schemas/index.ts';
import { findTombstone, groupConflicts, listLostFields } from './lost-fields.ts';

function listMissingRecordOps(copy: TripState, state: TripState): Op[] {
  return WRITABLE_ENTITIES.flatMap((entity) =>
    listLiveRecords<TripRecord>(copy[entity])
      .filter((record) => !state[entity].has(record.id) && !findTombstone(copy, entity, record))
      .map((record): Op => ({
        op: 'create',
        entity,
        id: record.id,
        before: null,
        after: pickWritableValues(entity, record),
      })),
  );
}

/** The server takes no `lostValue` from a viewer, and its conflict notice goes with the record. */
function listMissingLostValueOps(copy: TripState, state: TripState): Op[] {
  return listLiveRecords(copy.lostValue)
    .filter(({ id, kind }) => kind !== 'moved' && !state.lostValue.has(id))
    .flatMap(({ recordEntity, recordId, keptValues, lostValues }): Op[] => {
      const entity = WRITABLE_ENTITIES.find((name) => name === recordEntity);
      return entity
        ? [{ op: 'update', entity, id: recordId, before: keptValues, after: lostValues }]
        : [];
    });
}

/**
 * Returns, as ops, what a phone showed in `copy` and `recoveredState` lacks. Ordinary edits explain
 * most differences of a superseded copy. It lists only the user's own values that a companion
 * replaced, because the restore may have lost the `lostValue` that would have told them.
 */
export function listUnrecoveredOps(
  copy: TripState,
  recoveredState: TripState,
  { userId, isSuperseded }: { userId: string; isSuperseded: boolean },
): Op[] {
  const replacedOps = groupConflicts(listLostFields(copy, recoveredState))
    .filter(({ loserId, winnerId }) => !isSuperseded || (loserId === userId && winnerId !== userId))
    .map(({ entity, id, keptValues, lostValues }): Op => ({
      op: keptValues ? 'update' : 'create',
      entity,
      id,
      before: keptValues,
      after: lostValues,
    }));
  return [
    ...listMissingRecordOps(copy, recoveredState),
    ...replacedOps,
    ...listMissingLostValueOps(copy, recoveredState),
  ];
}
