import type { TripState } from '../change-sets/index.ts';
import { getTripPlan } from '../plan/index.ts';
import type { Op } from '../schemas/index.ts';
import type { TripIssue } from '../trip-check/index.ts';
import { buildVerifiedMoveOps, type EventMove } from './event-moves.ts';
import { listFixCandidates } from './fix-candidates.ts';

/** A fix does not bring an event forward to before this time. */
const EARLIEST_FIX_TIME = '07:00';

export interface IssueFix {
  /** The move that fixes the issue, then the events that shift to make room for it. */
  moves: EventMove[];
  ops: Op[];
}

/** A flight leaves at its time whether or not its booking has been entered. */
function isAllowedMove({ event, before, after }: EventMove): boolean {
  const startTime = after.startTime ?? EARLIEST_FIX_TIME;
  const isTooEarly = startTime < EARLIEST_FIX_TIME && startTime < (before.startTime ?? '');
  return !event.booking && event.type !== 'flight' && !isTooEarly;
}

/**
 * Returns the least disruptive change that removes `issue` and adds or worsens no other, or null.
 * A missing stay and a dangling flight have none, because they need a new event.
 */
export function findIssueFix(state: TripState, issue: TripIssue): IssueFix | null {
  for (const computeMoves of listFixCandidates(getTripPlan(state), issue)) {
    const moves = computeMoves().filter(
      ({ before, after }) => before.dayId !== after.dayId || before.startTime !== after.startTime,
    );
    const ops =
      moves.length > 0 &&
      moves.every(isAllowedMove) &&
      buildVerifiedMoveOps(state, moves, issue.id);
    if (ops) {
      return { moves, ops };
    }
  }
  return null;
}
