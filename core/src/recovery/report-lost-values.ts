import { getFieldAuthorId, getFieldRevision } from '../change-sets/field-revisions.ts';
import {
  findParent,
  hasValues,
  listDifferentFields,
  listLiveRecords,
  pickMergeUnits,
  pickValues,
  pickWritableValues,
  type PreviousRecord,
  type TripState,
} from '../change-sets/index.ts';
import type { MergeTransaction } from '../change-sets/merge-transaction.ts';
import { storeLostValues } from '../change-sets/store-lost-values.ts';
import {
  WRITABLE_ENTITIES,
  type Conflict,
  type TripRecord,
  type WritableEntity,
} from '../schemas/index.ts';

/** A change set that arrived after the restore, so that no offered copy has seen it. */
export interface RecentChangeSet {
  id: string;
  previousRecords: readonly PreviousRecord[];
}

interface LostField {
  record: TripRecord;
  fieldName: string;
  /** The change set whose write or delete won. */
  winningId: string | undefined;
  conflict: Conflict;
}

/** Returns the tombstone that hides `record`: itself or its parent. */
function findTombstone(
  state: TripState,
  entity: WritableEntity,
  record: TripRecord,
): TripRecord | undefined {
  return [record, findParent(state, entity, record)?.record].find(
    (candidate) => candidate?.isDeleted,
  );
}

function listLostRecordFields(
  state: TripState,
  entity: WritableEntity,
  record: TripRecord,
): LostField[] {
  const keptRecord = state[entity].get(record.id);
  if (!keptRecord) {
    return [];
  }
  const tombstone = findTombstone(state, entity, keptRecord);
  const values = pickWritableValues(entity, record);
  return (tombstone ? Object.keys(values) : listDifferentFields(keptRecord, values)).map(
    (fieldName) => ({
      record,
      fieldName,
      winningId: tombstone?.revisionId ?? getFieldRevision(keptRecord, fieldName)?.id,
      conflict: {
        kind: tombstone ? 'deleted' : 'overwritten',
        entity,
        id: record.id,
        loser: 'stored',
        keptValues: tombstone ? null : pickMergeUnits(entity, keptRecord, [fieldName]),
        lostValues: pickMergeUnits(entity, record, [fieldName]),
        winnerId: tombstone?.updatedBy ?? getFieldAuthorId(keptRecord, fieldName),
        loserId: getFieldAuthorId(record, fieldName),
      },
    }),
  );
}

/** Returns the fields that `source` shows and `state` does not. */
function listLostFields(source: TripState, state: TripState): LostField[] {
  return WRITABLE_ENTITIES.flatMap((entity) =>
    listLiveRecords<TripRecord>(source[entity])
      .filter((record) => !findTombstone(source, entity, record))
      .flatMap((record) => listLostRecordFields(state, entity, record)),
  );
}

/** Returns one conflict per record, kind and pair of users. */
function groupConflicts(lostFields: readonly LostField[]): Conflict[] {
  const conflictsByKey = new Map<string, Conflict>();
  for (const { conflict } of lostFields) {
    const key = [
      conflict.entity,
      conflict.id,
      conflict.kind,
      conflict.loserId,
      conflict.winnerId,
    ].join('/');
    const earlier = conflictsByKey.get(key);
    conflictsByKey.set(key, {
      ...conflict,
      keptValues: conflict.keptValues && { ...earlier?.keptValues, ...conflict.keptValues },
      lostValues: { ...earlier?.lostValues, ...conflict.lostValues },
    });
  }
  return Array.from(conflictsByKey.values());
}

/**
 * Stores a `lostValue` wherever an offered write and a recent change set collided, as a merge of
 * both would have. `transaction` starts from the state after the offer.
 */
export function reportLostValues(
  transaction: MergeTransaction,
  { stored, offer }: { stored: TripState; offer: TripState },
  recentChangeSets: readonly RecentChangeSet[],
): void {
  const { state } = transaction;
  const recentIds = new Set<string | undefined>(recentChangeSets.map(({ id }) => id));
  const mergedRecords = recentChangeSets.flatMap(({ previousRecords }) => previousRecords);
  const wasMergedWithRecentSet = ({ record, fieldName }: LostField): boolean =>
    mergedRecords.some(
      (merged) =>
        merged.id === record.id &&
        merged.record &&
        hasValues(merged.record, pickValues(record, [fieldName])),
    );
  const isReported = ({ id, loserId, lostValues }: Conflict): boolean =>
    Array.from(state.lostValue.values()).some(
      (lostValue) =>
        lostValue.recordId === id &&
        lostValue.authorId === loserId &&
        hasValues(lostValue.lostValues, lostValues),
    );

  const storedLosses = listLostFields(stored, state).filter(({ record, fieldName }) =>
    recentIds.has(getFieldRevision(record, fieldName)?.id),
  );
  const offeredLosses = listLostFields(offer, state).filter(
    (lostField) => recentIds.has(lostField.winningId) && !wasMergedWithRecentSet(lostField),
  );
  groupConflicts([...storedLosses, ...offeredLosses])
    .filter((conflict) => !isReported(conflict))
    .forEach((conflict) => transaction.addConflict(conflict));
  storeLostValues(transaction, []);
}
