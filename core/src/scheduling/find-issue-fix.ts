import type { TripState } from '../change-sets/index.ts';
import { getTripPlan, hasFixedTime } from '../plan/index.ts';
import type { Op } from '../schemas/index.ts';
import { convertToInstant, MS_PER_MINUTE, type Instant } from '../time/index.ts';
import type { TripIssue } from '../trip-check/index.ts';
import { buildVerifiedMoveOps, type EventMove } from './event-moves.ts';
import { listFixCandidates } from './fix-candidates.ts';

/** A fix does not bring an event forward to before this time. */
const EARLIEST_FIX_TIME = '07:00';
/** These two keep the search linear in the number of events. */
const MAX_CANDIDATE_COUNT = 60;
const MAX_MOVE_COUNT = 20;

export interface IssueFix {
  /** The move that fixes the issue, then the events that shift to make room for it. */
  moves: EventMove[];
  ops: Op[];
}

/** An untimed event lies in the past once its day is over. */
function isInPast({ event, after }: EventMove, now: Instant): boolean {
  const start = convertToInstant(after.date, after.startTime ?? '23:59', event.startZone);
  return start + MS_PER_MINUTE <= now || (event.endInstant ?? Infinity) <= now;
}

function isAllowedMove(move: EventMove, now: Instant): boolean {
  const startTime = move.after.startTime ?? EARLIEST_FIX_TIME;
  const isTooEarly = startTime < EARLIEST_FIX_TIME && startTime < (move.before.startTime ?? '');
  return !hasFixedTime(move.event) && !isTooEarly && !isInPast(move, now);
}

/**
 * Returns the least disruptive change that removes `issue` and adds or worsens no other, or null.
 * It moves no event that is over at `now`, and none to a time before `now`.
 */
export function findIssueFix(state: TripState, issue: TripIssue, now: Instant): IssueFix | null {
  const candidates = listFixCandidates({ plan: getTripPlan(state), now }, issue);
  for (const computeMoves of candidates.slice(0, MAX_CANDIDATE_COUNT)) {
    const moves = computeMoves().filter(
      ({ before, after }) => before.dayId !== after.dayId || before.startTime !== after.startTime,
    );
    const ops =
      moves.length > 0 &&
      moves.length <= MAX_MOVE_COUNT &&
      moves.every((move) => isAllowedMove(move, now)) &&
      buildVerifiedMoveOps(state, moves, issue.id);
    if (ops) {
      return { moves, ops };
    }
  }
  return null;
}
