import type { ChangeSet, FieldRevision, Op, TripRecord } from '../schemas/index.ts';
import { pickValues } from './field-values.ts';
import type { MergeTransaction, PreviousRecord } from './merge-transaction.ts';
import type { TripState } from './trip-state.ts';

function listWrittenFields(record: TripRecord, { id, authorId }: FieldRevision): string[] {
  return Object.entries(record.fieldRevisions ?? {})
    .filter(([, revision]) => revision.id === id && revision.authorId === authorId)
    .map(([name]) => name);
}

function revertFields(record: TripRecord, op: Op, writtenFields: string[]): TripRecord {
  const fieldNames = writtenFields.filter((name) => name in (op.after ?? {}));
  const fieldRevisions = { ...record.fieldRevisions };
  for (const name of fieldNames) {
    const revision = fieldRevisions[name];
    fieldRevisions[name] = { ...revision, id: op.baseRevisionIds?.[name] ?? revision.id };
  }
  return { ...record, ...pickValues(op.before ?? {}, fieldNames), fieldRevisions };
}

/** Returns `record` without the effect of `op`; the same object if `stored` does not show it. */
function revertOp(
  record: TripRecord,
  op: Op,
  stored: TripRecord,
  revision: FieldRevision,
): TripRecord {
  if (op.op === 'update') {
    const writtenFields = listWrittenFields(stored, revision);
    return writtenFields.length > 0 && !stored.isDeleted
      ? revertFields(record, op, writtenFields)
      : record;
  }
  const isInEffect =
    op.op === 'delete'
      ? stored.isDeleted && !stored.isErased
      : stored.createdAt === stored.updatedAt;
  return stored.revisionId === revision.id && stored.updatedBy === revision.authorId && isInEffect
    ? { ...record, isDeleted: op.op === 'create' }
    : record;
}

/**
 * After a restore of the server, a companion's copy can return a set's writes before its author
 * sends the set again. An undo would then restore those same writes, so this derives the earlier
 * records from the ops. `state` is the state that `changeSet` was merged into.
 */
export function correctPreviousRecords(
  state: TripState,
  changeSet: ChangeSet,
  { previousRecords, revision: { author } }: MergeTransaction,
): PreviousRecord[] {
  const revision = { id: changeSet.id, authorId: author.id };
  const correctionsByKey = new Map<string, PreviousRecord>();
  for (const op of [...changeSet.ops].reverse()) {
    const { entity, id } = op;
    const stored = state[entity].get(id);
    if (stored) {
      const record = correctionsByKey.get(`${entity}/${id}`)?.record ?? stored;
      const revertedRecord = revertOp(record, op, stored, revision);
      if (revertedRecord !== record) {
        correctionsByKey.set(`${entity}/${id}`, { entity, id, record: revertedRecord });
      }
    }
  }
  return [
    ...previousRecords.filter(({ entity, id }) => !correctionsByKey.has(`${entity}/${id}`)),
    ...correctionsByKey.values(),
  ];
}
