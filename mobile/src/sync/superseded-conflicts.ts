import { hasValues, type Conflict, type Op } from '@daybyday/core';
import type { AnsweredOp } from './push-batch';

function isReplacedBy(conflict: Conflict, { op, id, before }: Op): boolean {
  return op === 'update' && id === conflict.id && hasValues(before ?? {}, conflict.lostValues);
}

/**
 * Several offline edits of one field each conflict with a companion's edit. This omits a value
 * that the user went on to replace with another, and never a companion's value.
 */
export function listUnsupersededConflicts(answeredOps: readonly AnsweredOp[]): Conflict[] {
  let conflicts: Conflict[] = [];
  for (const { changeSet, result } of answeredOps) {
    const ops = result.status === 'applied' ? changeSet.ops : [];
    conflicts = conflicts
      .filter(
        (conflict) => conflict.loser === 'stored' || !ops.some((op) => isReplacedBy(conflict, op)),
      )
      .concat(result.conflicts);
  }
  return conflicts;
}
