import { getFieldAuthorId, getFieldRevision } from '../change-sets/field-revisions.ts';
import {
  findMemberRole,
  listLiveRecords,
  pickWritableValues,
  type TripState,
} from '../change-sets/index.ts';
import { WRITABLE_ENTITIES, type Op, type TripRecord } from '../schemas/index.ts';
import { findTombstone, groupConflicts, listLostFields, type LostField } from './lost-fields.ts';
import { hasEqualWriteTime } from './merge-later-fields.ts';
import { isDeletionReverted } from './recover-records.ts';

interface CopyContext {
  userId: string;
  isSuperseded: boolean;
  /** The ids of the change sets that were committed on the copy's phone. */
  localIds?: ReadonlySet<string | undefined>;
  /** The copy with the phone's queue applied. */
  shownState?: TripState;
}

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
    .filter(({ id }) => !state.lostValue.has(id))
    .flatMap(({ recordEntity, recordId, keptValues, lostValues }): Op[] => {
      const entity = WRITABLE_ENTITIES.find((name) => name === recordEntity);
      const dayDate = lostValues.dayDate as Op['dayDate'];
      return entity
        ? [{ op: 'update', entity, id: recordId, before: keptValues, after: lostValues, dayDate }]
        : [];
    });
}

/** The server repeats no deletion of a shared record for a user who has since become a viewer. */
function listMissingDeletionOps(copy: TripState, state: TripState, userId: string): Op[] {
  if (findMemberRole(state, userId) !== 'viewer') {
    return [];
  }
  return WRITABLE_ENTITIES.flatMap((entity) =>
    listLiveRecords<TripRecord>(state[entity])
      .filter((record) => {
        const copied = copy[entity].get(record.id);
        return (
          copied?.isDeleted && copied.updatedBy === userId && !isDeletionReverted(copied, record)
        );
      })
      .map(({ id }): Op => ({ op: 'delete', entity, id, before: null, after: null })),
  );
}

/**
 * Returns, as ops, what a phone showed in `copy` and `recoveredState` lacks. Ordinary edits explain
 * most differences of a superseded copy. It lists only the user's own values that a companion
 * or their other phone replaced, because the restore may have lost the `lostValue` that would have
 * told them, and those of their own records that lost a tie. The date of a day that holds their
 * event counts as theirs.
 */
export function listUnrecoveredOps(
  copy: TripState,
  recoveredState: TripState,
  { userId, isSuperseded, localIds = new Set(), shownState = copy }: CopyContext,
): Op[] {
  const chosenDayIds = new Set(
    listLiveRecords(copy.event)
      .filter((event) => getFieldAuthorId(event, 'dayId') === userId)
      .map(({ dayId }) => dayId),
  );

  function isListed({ record, fieldName, winningId, conflict }: LostField): boolean {
    const { entity, id, keptValues, loserId, winnerId } = conflict;
    const keptRecord = keptValues && 'authorId' in record && recoveredState[entity].get(id);
    const isTie = !!keptRecord && hasEqualWriteTime(record, keptRecord, fieldName);
    const isOwnValue = loserId === userId || (fieldName === 'date' && chosenDayIds.has(id));
    const isReplacedRemotely =
      localIds.has(getFieldRevision(record, fieldName)?.id) && !localIds.has(winningId);
    return !isSuperseded || (isOwnValue && (winnerId !== userId || isReplacedRemotely || isTie));
  }

  /** If the backup had applied a queued set, sending it again reports no later write. */
  function isReplacedQueuedValue({ record, fieldName, winningId, conflict }: LostField): boolean {
    const copied = copy[conflict.entity].get(record.id);
    const copiedId = copied && getFieldRevision(copied, fieldName)?.id;
    const isQueued = getFieldRevision(record, fieldName)?.id !== copiedId;
    return isQueued && winningId !== copiedId && !localIds.has(winningId);
  }

  const conflicts = [
    ...groupConflicts(listLostFields(copy, recoveredState).filter(isListed)),
    ...groupConflicts(listLostFields(shownState, recoveredState).filter(isReplacedQueuedValue)),
  ];
  const replacedOps = conflicts.map(({ entity, id, keptValues, lostValues }): Op => ({
    op: keptValues ? 'update' : 'create',
    entity,
    id,
    before: keptValues,
    after: lostValues,
  }));
  return [
    ...listMissingRecordOps(copy, recoveredState),
    ...replacedOps,
    ...listMissingDeletionOps(copy, recoveredState, userId),
    ...listMissingLostValueOps(copy, recoveredState),
  ];
}
