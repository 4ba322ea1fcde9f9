import { createId } from '../create-id.ts';
import type { Conflict, FieldValues, LostValue, Op, RecordMetadata } from '../schemas/index.ts';
import {
  hasReportableValues,
  listDifferentFields,
  pickMergeUnits,
  pickValues,
  pickWritableValues,
} from './field-values.ts';
import type { MergeTransaction } from './merge-transaction.ts';
import { listChangedUnits } from './merge-update.ts';
import { listLiveRecords } from './trip-state.ts';

/** Without a limit, each small stale edit of a long note would store a copy of that note. */
const MAX_KEPT_TEXT_LENGTH = 200;

/** Truncates texts, never inside a surrogate pair, and leaves out lists and objects. */
function abbreviateValues(values: FieldValues): FieldValues {
  const entries = Object.entries(values)
    .filter(([, value]) => value === null || typeof value !== 'object')
    .map(([name, value]) => [
      name,
      typeof value === 'string'
        ? value.slice(0, MAX_KEPT_TEXT_LENGTH).replace(/[\ud800-\udbff]$/, '')
        : value,
    ]);
  return Object.fromEntries(entries);
}

function addLostValue(
  transaction: MergeTransaction,
  fields: Omit<LostValue, keyof RecordMetadata>,
): void {
  transaction.putRecord('lostValue', { ...fields, ...transaction.createMetadata(createId()) });
}

/** Returns, by entity and record id, the values that the author saw and `ops` replace or delete. */
function collectReplacedValues(ops: readonly Op[]): Map<string, FieldValues> {
  const valuesByKey = new Map<string, FieldValues>();
  for (const op of ops) {
    const key = `${op.entity}/${op.id}`;
    const before = op.before ?? {};
    const values = op.op === 'update' ? pickValues(before, listChangedUnits(op).flat()) : before;
    valuesByKey.set(key, { ...values, ...valuesByKey.get(key) });
  }
  return valuesByKey;
}

/** Removes each lost value that its author has gone on to replace, so only the latest is offered. */
function removeReplacedValues(transaction: MergeTransaction, ops: readonly Op[]): void {
  const replacedValuesByKey = collectReplacedValues(ops);
  const recordIds = new Set(ops.map(({ id }) => id));
  const candidates = listLiveRecords(transaction.state.lostValue).filter(
    ({ authorId, recordId }) =>
      recordIds.has(recordId) && authorId === transaction.revision.author.id,
  );
  for (const lostValue of candidates) {
    const { recordEntity, recordId, lostValues } = lostValue;
    const replacedValues = replacedValuesByKey.get(`${recordEntity}/${recordId}`) ?? {};
    const remainingFields = listDifferentFields(replacedValues, lostValues);
    if (remainingFields.length === Object.keys(lostValues).length) {
      continue;
    }
    const entity = recordEntity as Op['entity'];
    const values = pickWritableValues(entity, lostValues);
    const remainingValues = pickMergeUnits(entity, values, remainingFields);
    if (Object.keys(remainingValues).length < Object.keys(values).length) {
      transaction.reviseRecord('lostValue', lostValue, { isDeleted: true });
      if (hasReportableValues(entity, remainingValues)) {
        addLostValue(transaction, { ...lostValue, lostValues: remainingValues });
      }
    }
  }
}

export function storeConflict(transaction: MergeTransaction, conflict: Conflict): void {
  addLostValue(transaction, {
    kind: conflict.kind,
    recordEntity: conflict.entity,
    recordId: conflict.id,
    lostValues: conflict.lostValues,
    keptValues: conflict.keptValues && abbreviateValues(conflict.keptValues),
    winnerId: conflict.winnerId,
    authorId: conflict.loserId,
  });
}

/** Stores each of the transaction's conflicts as a record for the author of the value that lost. */
export function storeLostValues(transaction: MergeTransaction, ops: readonly Op[]): void {
  removeReplacedValues(transaction, ops);
  for (const conflict of transaction.conflicts) {
    storeConflict(transaction, conflict);
  }
}
