import { getFieldRevision } from '../change-sets/field-revisions.ts';
import {
  hasValues,
  pickValues,
  type PreviousRecord,
  type TripState,
} from '../change-sets/index.ts';
import type { MergeTransaction } from '../change-sets/merge-transaction.ts';
import { storeLostValues } from '../change-sets/store-lost-values.ts';
import type { Conflict } from '../schemas/index.ts';
import { groupConflicts, listLostFields, type LostField } from './lost-fields.ts';

/** A change set that arrived after the restore, so that no offered copy has seen it. */
export interface RecentChangeSet {
  id: string;
  previousRecords: readonly PreviousRecord[];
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
