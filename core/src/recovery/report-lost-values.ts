import { getFieldRevision } from '../change-sets/field-revisions.ts';
import {
  canReadRecord,
  hasReportableValues,
  hasValues,
  pickValues,
  type PreviousRecord,
  type TripState,
} from '../change-sets/index.ts';
import type { MergeTransaction } from '../change-sets/merge-transaction.ts';
import { reportShiftedEvents } from '../change-sets/report-moved-events.ts';
import { storeConflict } from '../change-sets/store-lost-values.ts';
import { groupItems } from '../group-items.ts';
import type { Conflict, TripRecord } from '../schemas/index.ts';
import { groupConflicts, isCalendarField, listLostFields, type LostField } from './lost-fields.ts';

/** A change set that arrived after the restore, so that no offered copy has seen it. */
export interface RecentChangeSet {
  id: string;
  undoneChangeSetId?: string | null;
  previousRecords: readonly PreviousRecord[];
}

/** An equal value from another change set is another write. Version 1 stored no revision. */
function hasSameWrite(otherRecord: TripRecord, { record, fieldName }: LostField): boolean {
  const revision = getFieldRevision(record, fieldName);
  return (
    otherRecord.id === record.id &&
    hasValues(otherRecord, pickValues(record, [fieldName])) &&
    (!revision || revision.id === getFieldRevision(otherRecord, fieldName)?.id)
  );
}

/**
 * Stores a `lostValue` wherever an offered write and a recent change set collided, as a merge of
 * both would have. `transaction` starts from the state after the offer.
 */
export function reportLostValues(
  transaction: MergeTransaction,
  { stored, offer }: { stored: TripState; offer: TripState },
  recentChangeSets: readonly RecentChangeSet[],
  recoveredUserIds: readonly string[],
): void {
  const { state, revision } = transaction;
  const recentIds = new Set<string | undefined>(recentChangeSets.map(({ id }) => id));
  const isRecent = ({ record, fieldName }: Pick<LostField, 'record' | 'fieldName'>): boolean =>
    recentIds.has(getFieldRevision(record, fieldName)?.id);
  const mergedRecordsById = groupItems(
    recentChangeSets.flatMap(({ previousRecords }) => previousRecords),
    ({ id }) => id,
  );
  const lostValuesByRecordId = groupItems(state.lostValue.values(), ({ recordId }) => recordId);
  const wasMergedWithRecentSet = (lostField: LostField): boolean =>
    (mergedRecordsById.get(lostField.record.id) ?? []).some(
      ({ record }) => record && hasSameWrite(record, lostField),
    );
  const isReported = ({ id, loserId, lostValues }: Conflict): boolean =>
    (lostValuesByRecordId.get(id) ?? []).some(
      (lostValue) => lostValue.authorId === loserId && hasValues(lostValue.lostValues, lostValues),
    );

  // The restore may have lost the `lostValue` for this, and its author's phone can no longer list it.
  const hasLoserRecovered = ({ loserId }: Conflict): boolean =>
    recoveredUserIds.includes(loserId) && loserId !== revision.author.id;

  const storedLosses = listLostFields(stored, state).filter(
    (lostField) =>
      isRecent(lostField) ||
      (hasLoserRecovered(lostField.conflict) &&
        !isCalendarField(lostField) &&
        !isReported(lostField.conflict)),
  );
  // A stored value loses once, but several copies can offer the same value.
  const offeredLosses = listLostFields(offer, state).filter(
    (lostField) =>
      recentIds.has(lostField.winningId) &&
      !wasMergedWithRecentSet(lostField) &&
      !isReported(lostField.conflict),
  );
  reportShiftedEvents(transaction, stored, (record) => isRecent({ record, fieldName: 'dayId' }));
  // `addConflict` would keep only one of two authors' conflicts for the same fields.
  groupConflicts([...storedLosses, ...offeredLosses])
    .concat(transaction.conflicts)
    .filter(({ entity, lostValues }) => hasReportableValues(entity, lostValues))
    // An offer can name any author, and a conflict would give that user the stored values.
    .filter(({ entity, id, loserId }) =>
      canReadRecord(entity, state[entity].get(id) ?? {}, loserId),
    )
    .forEach((conflict) => storeConflict(transaction, conflict));
}
