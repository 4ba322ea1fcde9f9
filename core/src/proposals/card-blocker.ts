import type { TripState } from '../change-sets/index.ts';
import { isLiveEvent } from '../events/mutable-event-ops.ts';
import { getTripPlan } from '../plan/index.ts';
import { canExtendTrip, getCardDate, includesDate, type DateRange } from './card-dates.ts';
import type { ProposalCard, ProposalPayload } from './proposal.ts';
import { getEventsKey } from './day-move.ts';

/** Why a card cannot be applied. Only `needs_date` is lifted by the user's choices. */
export type CardBlocker = 'stale' | 'unresolved' | 'needs_date' | 'already_applied';

/** Moving a plan to other dates changes an event's date and keeps its revision. */
function isStale(state: TripState, { eventId, baseRevisionId, before }: ProposalPayload): boolean {
  const event = state.event.get(eventId);
  return (
    !event ||
    event.isDeleted ||
    event.revisionId !== baseRevisionId ||
    state.day.get(event.dayId)?.date !== before?.date
  );
}

/** `range` holds the trip's dates and those to which other cards extend it. */
export function findCardBlocker(
  state: TripState,
  card: ProposalCard,
  range: DateRange = getTripPlan(state),
): CardBlocker | null {
  const { action, payload } = card.proposal;
  if (payload.dayMove) {
    return getEventsKey(getTripPlan(state), payload.dayMove) === payload.dayMove.eventsKey
      ? null
      : 'stale';
  }
  if (action === 'add' && isLiveEvent(state, payload.eventId)) {
    return 'already_applied';
  }
  if (action !== 'add' && isStale(state, payload)) {
    return 'stale';
  }
  if (payload.unresolvedPlaceName !== undefined) {
    return 'unresolved';
  }
  const date = getCardDate(card);
  const hasDay =
    date !== null &&
    (includesDate(getTripPlan(state), date) ||
      (card.choices?.shouldExtendTrip && canExtendTrip(state, card, range)));
  return hasDay ? null : 'needs_date';
}
