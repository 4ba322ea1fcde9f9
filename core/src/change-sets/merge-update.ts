import type { FieldValues, Op, TripRecord } from '../schemas/index.ts';
import { getMergeUnit, hasValues, pickValues } from './field-values.ts';
import type { MergeTransaction } from './merge-transaction.ts';

/** Splits the fields that `op` writes into the units that win or lose together. */
function listMergeUnits(op: Op): string[][] {
  const fieldNames = Object.keys(op.after ?? {});
  const units = fieldNames.map((name) =>
    getMergeUnit(op.entity, name).filter((unitName) => fieldNames.includes(unitName)),
  );
  // Each field of a unit yields that unit, so only the one from its first field is kept.
  return units.filter((unit, index) => unit[0] === fieldNames[index]);
}

function getLaterTime(firstTime: string, secondTime: string): string {
  return firstTime > secondTime ? firstTime : secondTime;
}

function getLastWriteTime(record: TripRecord, fieldNames: string[]): string {
  return fieldNames
    .map((name) => record.fieldUpdatedAt[name] ?? record.createdAt)
    .reduce(getLaterTime);
}

/** Writes each field unless a later concurrent edit holds it, and reports each such collision. */
export function mergeUpdate(transaction: MergeTransaction, op: Op, storedRecord: TripRecord): void {
  const opTime = transaction.revision.time;
  const acceptedValues: FieldValues = {};
  const fieldUpdatedAt = { ...storedRecord.fieldUpdatedAt };

  for (const fieldNames of listMergeUnits(op)) {
    const submittedValues = pickValues(op.after ?? {}, fieldNames);
    const storedTime = getLastWriteTime(storedRecord, fieldNames);
    const isConflict =
      !hasValues(storedRecord, pickValues(op.before ?? {}, fieldNames)) &&
      !hasValues(storedRecord, submittedValues);
    const isAccepted = !isConflict || opTime >= storedTime;

    if (isConflict) {
      const storedValues = pickValues(storedRecord, fieldNames);
      transaction.conflicts.push({
        kind: 'overwritten',
        entity: op.entity,
        id: op.id,
        loser: isAccepted ? 'stored' : 'submitted',
        keptValues: isAccepted ? submittedValues : storedValues,
        lostValues: isAccepted ? storedValues : submittedValues,
      });
    }
    if (isAccepted) {
      Object.assign(acceptedValues, submittedValues);
      for (const name of fieldNames) {
        fieldUpdatedAt[name] = getLaterTime(opTime, storedTime);
      }
    }
  }

  if (Object.keys(acceptedValues).length > 0) {
    transaction.reviseRecord(op.entity, storedRecord, { ...acceptedValues, fieldUpdatedAt });
  }
}
