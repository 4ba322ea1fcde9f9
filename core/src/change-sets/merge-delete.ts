import type { Conflict, FieldValues, Op, TripRecord } from '../schemas/index.ts';
import { getFieldAuthorId, getFieldRevision } from './field-revisions.ts';
import { listDifferentFields, pickMergeUnits, pickWritableValues } from './field-values.ts';
import type { MergeTransaction } from './merge-transaction.ts';
import { listChildren, type EntityRecord } from './relations.ts';
import type { TripState } from './trip-state.ts';

type UnseenEdit = Pick<Conflict, 'entity' | 'id' | 'lostValues' | 'loserId'>;

function groupEditsByAuthor({ entity, record }: EntityRecord, fieldNames: string[]): UnseenEdit[] {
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

/** Returns the values that differ from `seenValues` or `seenRevisionIds`; all if none were seen. */
function listUnseenEdits(
  { entity, record }: EntityRecord,
  seenValues?: FieldValues | null,
  seenRevisionIds: Op['baseRevisionIds'] = {},
): UnseenEdit[] {
  const changedFields = seenValues
    ? listDifferentFields(record, pickWritableValues(entity, seenValues))
    : Object.keys(pickWritableValues(entity, record));
  const rewrittenFields = Object.keys(pickWritableValues(entity, seenRevisionIds)).filter(
    (name) => (getFieldRevision(record, name)?.id ?? null) !== seenRevisionIds[name],
  );
  return groupEditsByAuthor({ entity, record }, [...changedFields, ...rewrittenFields]);
}

/** Version 1 sends no `childRevisionIds`, so its deletes report only new children. */
function listUnseenChildEdits(state: TripState, op: Op): UnseenEdit[] {
  const { childIds, childRevisionIds } = (op.before ?? {}) as Partial<Record<string, string[]>>;
  const seenIds = new Set(childIds);
  const seenRevisionIds = new Set(childRevisionIds);
  return (childIds ? listChildren(state, op) : []).flatMap((child) => {
    const isUnseen = (fieldName: string): boolean => {
      const revision = childRevisionIds && getFieldRevision(child.record, fieldName);
      return !seenIds.has(child.record.id) || (!!revision && !seenRevisionIds.has(revision.id));
    };
    const fieldNames = Object.keys(pickWritableValues(child.entity, child.record));
    return groupEditsByAuthor(child, fieldNames.filter(isUnseen));
  });
}

/** Returns the concurrent edits, children and parts that the delete `op` discards. */
export function findDiscardedEdits(state: TripState, op: Op, record: TripRecord): UnseenEdit[] {
  const before = op.before ?? {};
  return [
    ...listUnseenEdits({ entity: op.entity, record }, before, op.baseRevisionIds),
    ...listUnseenChildEdits(state, op),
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
