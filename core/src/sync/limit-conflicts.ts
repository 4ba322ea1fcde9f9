import { MAX_CONFLICT_CHARACTERS_PER_RESPONSE } from '../limits.ts';
import type { Conflict } from '../schemas/index.ts';

/**
 * Returns a filter for the conflicts of one response's sets, in order. It removes those beyond
 * `MAX_CONFLICT_CHARACTERS_PER_RESPONSE`, and the kind `moved`, which version 1 would show as a
 * deletion. The `lostValue` records hold whatever is removed.
 */
export function createConflictLimiter(): (conflicts: readonly Conflict[]) => Conflict[] {
  let remainingCharacters = MAX_CONFLICT_CHARACTERS_PER_RESPONSE;
  return (conflicts) =>
    conflicts.filter((conflict) => {
      if (conflict.kind === 'moved' || remainingCharacters <= 0) {
        return false;
      }
      remainingCharacters -= JSON.stringify(conflict).length;
      return true;
    });
}
