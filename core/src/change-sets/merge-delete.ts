import type { Conflict, FieldValues, Op, TripRecord } from '../schemas/index.ts';
import { getFieldAuthorId } from './field-revisions.ts';
import { listDifferentFields, pickMergeUnits, pickWritableValues } from './field-values.ts';
import type { MergeTransaction } from './merge-transaction.ts';
import { listChildren, type EntityRecord } from './relations.ts';
import type { TripState } from './trip-state.ts';

type UnseenEdit = Pick<Conflict, 'entity' | 'id' | 'lostValues' | 'loserId'>;

/** Returns, per author, the values that differ from `seenValues`; all values if none were seen. */
function listUnseenEdits(
  { entity, record }: EntityRecord,
  seenValues?: FieldValues | null,
): UnseenEdit[] {
  const fieldNames = seenValues
    ? listDifferentFields(record, pickWritableValues(entity, seenValues))
    : Object.keys(pickWritableValues(entity, record));
  const valuesByAuthorId = new Map<string, FieldValues>();
  for (const name of fieldNames) {
    const authorId = getFieldAuthorId(record, name);
    const unitValues = pickMergeUnits(entity, record, [name]);
    valuesByAuthorId.set(authorId, { ...valuesByAuthorId.get(authorId), ...unitValues });
  }
  return Array.from(valuesByAuthorId, ([loserId, lostValues]) => ({
    entity,
    id: record.id,
    lostValues,
    loserId,
  }));
}

/** Returns the concurrent edits, children and parts that the delete `op` discards. */
export function findDiscardedEdits(state: TripState, op: Op, record: TripRecord): UnseenEdit[] {
  const before = op.before ?? {};
  const seenChildIds = new Set(before.childIds as string[] | undefined);
  const unseenChildren = before.childIds
    ? listChildren(state, op).filter((child) => !seenChildIds.has(child.record.id))
    : [];
  return [
    ...listUnseenEdits({ entity: op.entity, record }, before),
    ...unseenChildren.flatMap((child) => listUnseenEdits(child)),
    ...listChildren(state, op, 'part').flatMap((part) =>
      listUnseenEdits(part, before[part.entity] as FieldValues | null | undefined),
    ),
  ];
}

/** Leaves a tombstone. The record's parts and children stay live, hidden with it. */
export function mergeDelete(transaction: MergeTransaction, op: Op, storedRecord: TripRecord): void {
  const winnerId = transaction.revision.author.id;
  for (const edit of findDiscardedEdits(transaction.state, op, storedRecord)) {
    transaction.addConflict({
      ...edit,
      kind: 'deleted',
      loser: 'stored',
      keptValues: null,
      winnerId,
    });
  }
  transaction.reviseRecord(op.entity, storedRecord, { isDeleted: true });
}
