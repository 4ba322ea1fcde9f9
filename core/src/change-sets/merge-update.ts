import {
  applyDefaults,
  getDeclaration,
  type FieldValues,
  type Op,
  type TripRecord,
} from '../schemas/index.ts';
import {
  getFieldAuthorId,
  getFieldRevision,
  getLaterTime,
  getWriteTime,
} from './field-revisions.ts';
import { getMergeUnit, hasValues, pickValues } from './field-values.ts';
import type { MergeTransaction } from './merge-transaction.ts';

/** The fields of one op that win or lose together, and the record that they are merged into. */
interface UnitWrite {
  op: Op;
  fieldNames: string[];
  storedRecord: TripRecord;
}

/**
 * Splits the fields that `op` writes into merge units. Leaves out a unit that it does not change,
 * since version 1 sends an event's day, time and order whenever one of them changes.
 */
export function listChangedUnits({ entity, before, after }: Op): string[][] {
  const fieldNames = Object.keys(after ?? {});
  return (
    fieldNames
      .map((name) => getMergeUnit(entity, name).filter((unitName) => fieldNames.includes(unitName)))
      // Each field of a unit yields that unit, so only the one from its first field is kept.
      .filter((unit, index) => unit[0] === fieldNames[index])
      .filter((unit) => !hasValues(before ?? {}, pickValues(after ?? {}, unit)))
  );
}

/** Whether the unit has held its defaults since the record was created. */
function isUnset({ op, fieldNames, storedRecord }: UnitWrite): boolean {
  return (
    fieldNames.every((name) => !(name in storedRecord.fieldUpdatedAt)) &&
    hasValues(applyDefaults(op.entity, {}), pickValues(storedRecord, fieldNames))
  );
}

/** Whether the stored unit has a write that the op's author had not seen. */
function isConcurrent({ op, fieldNames, storedRecord }: UnitWrite, changeSetId: string): boolean {
  return fieldNames.some((name) => {
    const storedId = getFieldRevision(storedRecord, name)?.id;
    const baseId = op.baseRevisionIds?.[name];
    if (storedId === changeSetId) {
      return false;
    }
    return storedId === undefined || baseId === undefined
      ? !hasValues(storedRecord, pickValues(op.before ?? {}, [name]))
      : storedId !== baseId;
  });
}

/** The later write wins, unless exactly one of the two changes a field of `priorityFields`. */
function isSubmittedWinner({ op, fieldNames, storedRecord }: UnitWrite, isLater: boolean): boolean {
  const { priorityFields = [] } = getDeclaration(op.entity);
  const baseValues = pickValues(pickValues(op.before ?? {}, fieldNames), priorityFields);
  const hasSubmittedPriority = !hasValues(op.after ?? {}, baseValues);
  const hasStoredPriority = !hasValues(storedRecord, baseValues);
  return hasSubmittedPriority === hasStoredPriority ? isLater : hasSubmittedPriority;
}

/** Returns whether the submitted unit replaces the stored one, and reports a value that is lost. */
function resolveUnit(transaction: MergeTransaction, write: UnitWrite): boolean {
  const { op, fieldNames, storedRecord } = write;
  const { changeSetId, author, time } = transaction.revision;
  if (!isConcurrent(write, changeSetId) || isUnset(write)) {
    return true;
  }
  const isAccepted = isSubmittedWinner(write, time >= getWriteTime(storedRecord, fieldNames));
  const submitted = { values: pickValues(op.after ?? {}, fieldNames), authorId: author.id };
  const stored = {
    values: pickValues(storedRecord, fieldNames),
    authorId: getFieldAuthorId(storedRecord, fieldNames[0]),
  };
  if (!hasValues(storedRecord, submitted.values)) {
    const [winner, loser] = isAccepted ? [submitted, stored] : [stored, submitted];
    transaction.addConflict({
      kind: 'overwritten',
      entity: op.entity,
      id: op.id,
      loser: isAccepted ? 'stored' : 'submitted',
      keptValues: winner.values,
      lostValues: loser.values,
      winnerId: winner.authorId,
      loserId: loser.authorId,
    });
  }
  return isAccepted;
}

/** Writes each field unless a concurrent edit wins it, and reports each such collision. */
export function mergeUpdate(transaction: MergeTransaction, op: Op, storedRecord: TripRecord): void {
  const acceptedValues: FieldValues = {};
  const fieldUpdatedAt = { ...storedRecord.fieldUpdatedAt };
  const fieldRevisions = { ...storedRecord.fieldRevisions };

  for (const fieldNames of listChangedUnits(op)) {
    const write = { op, fieldNames, storedRecord };
    const values = pickValues(op.after ?? {}, fieldNames);
    const isWinner = resolveUnit(transaction, write);
    // An equal value revises the record too, so that the other author's undo cannot erase it.
    if (isWinner || hasValues(storedRecord, values)) {
      Object.assign(acceptedValues, values);
    }
    if (isWinner) {
      const time = getLaterTime(transaction.revision.time, getWriteTime(storedRecord, fieldNames));
      for (const name of fieldNames) {
        fieldUpdatedAt[name] = time;
        fieldRevisions[name] = transaction.createFieldRevision();
      }
    }
  }

  if (Object.keys(acceptedValues).length > 0) {
    const changes = { ...acceptedValues, fieldUpdatedAt, fieldRevisions };
    transaction.reviseRecord(op.entity, storedRecord, changes);
  }
}
