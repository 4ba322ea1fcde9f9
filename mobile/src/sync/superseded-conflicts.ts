import type { Conflict } from '@daybyday/core';

function listFieldKeys({ entity, id, lostValues }: Conflict): string[] {
  return Object.keys(lostValues).map((fieldName) => `${entity}/${id}/${fieldName}`);
}

/**
 * Several offline edits of one field each conflict with a companion's edit. This omits the user's
 * earlier values, which they replaced themselves, and never a companion's value.
 */
export function omitSupersededConflicts(conflicts: readonly Conflict[]): Conflict[] {
  const lastConflictByKey = new Map<string, Conflict>();
  for (const conflict of conflicts) {
    listFieldKeys(conflict).forEach((key) => lastConflictByKey.set(key, conflict));
  }
  const lastConflicts = new Set(lastConflictByKey.values());
  return conflicts.filter((conflict) => conflict.loser === 'stored' || lastConflicts.has(conflict));
}
