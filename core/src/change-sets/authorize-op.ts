import { getDeclaration, type Entity, type FieldValues, type Op } from '../schemas/index.ts';
import { canRestoreRecord, reachesWithheldRecord } from './authorize-restore.ts';
import type { MergeTransaction } from './merge-transaction.ts';

/** Applies the per-record rules. The caller has already checked that the author may edit the trip. */
export function isOpAuthorized({ state, revision }: MergeTransaction, op: Op): boolean {
  const record = state[op.entity].get(op.id);
  if (op.entity === 'trip' && (op.id !== revision.tripId || record?.isDeleted)) {
    return false;
  }
  if (reachesWithheldRecord(state, op, revision.author.id)) {
    return false;
  }
  const isRestore = record?.isDeleted && op.op === 'create';
  if (isRestore && !canRestoreRecord(state, op.entity, record, revision.author.id)) {
    return false;
  }
  return (
    !record || (getDeclaration(op.entity).canWrite?.(record, revision.author.id, op.op) ?? true)
  );
}

/** Applies the per-record rule. The caller has already checked that `userId` is a member. */
export function canReadRecord(entity: Entity, record: FieldValues, userId: string): boolean {
  const { isPrivate, isShared } = getDeclaration(entity);
  return !(isPrivate || isShared) || record.wasShared === true || record.authorId === userId;
}
