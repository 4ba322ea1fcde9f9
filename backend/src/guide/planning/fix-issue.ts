import {
  AIRPORT_BUFFER_MINUTES,
  convertEventToStop,
  convertToWallClock,
  describeIssue,
  findIssueFix,
  getNightCount,
  isTimedEvent,
  isVisit,
  listPlanEvents,
  MS_PER_MINUTE,
  UNKNOWN_TRANSFER_MINUTES,
  type DanglingFlightIssue,
  type NoLodgingIssue,
  type PlanEvent,
  type ProposalInput,
  type TripIssue,
  type TripPlan,
} from '@daybyday/core';
import { buildMoveInput } from './build-move-input.ts';
import { MUST_SEE_POPULARITY } from './candidate.ts';
import { findSlot } from './find-slot.ts';
import { rankDays } from './rank-days.ts';
import type { TripGazetteer } from './trip-gazetteer.ts';

function buildStayInput(issue: NoLodgingIssue): ProposalInput {
  const nightCount = issue.nights.length;
  if (issue.previousStay) {
    return {
      action: 'update',
      eventId: issue.previousStay.id,
      event: { nightCount: getNightCount(issue.previousStay) + nightCount },
      reason: 'Staying on saves a move. Ask them to extend your booking.',
    };
  }
  return {
    action: 'add',
    date: issue.date,
    event: { type: 'lodging', title: 'Stay (not booked yet)', nightCount },
    reason: 'Marks the nights that you still need to book.',
  };
}

/** A flight that lands on the trip's last day or later is the way home, and needs nothing. */
function listTransferProposals(plan: TripPlan, { event }: DanglingFlightIssue): ProposalInput[] {
  if (!isTimedEvent(event)) {
    return [];
  }
  const exitInstant = event.endInstant + AIRPORT_BUFFER_MINUTES.after * MS_PER_MINUTE;
  const { date, time } = convertToWallClock(exitInstant, event.endZone);
  const proposalInput: ProposalInput = {
    action: 'add',
    date,
    event: {
      type: 'transport',
      title: 'Transfer from the airport',
      startTime: time,
      startTimezone: event.endZone,
      durationMin: UNKNOWN_TRANSFER_MINUTES,
    },
    place: event.endPlace ? { id: event.endPlace.id, name: event.endPlace.name } : undefined,
    reason: `Leaves ${AIRPORT_BUFFER_MINUTES.after} minutes for passports and bags.`,
  };
  return date < plan.endDate ? [proposalInput] : [];
}

/** Moves `event` to another day that has room for it, else removes it. */
function buildRemovalProposal(gazetteer: TripGazetteer, event: PlanEvent): ProposalInput {
  const days = rankDays(gazetteer, undefined, event.place).filter(({ id }) => id !== event.dayId);
  const isMovable = days.length > 0 && event.type !== 'meal';
  const slot = isMovable ? findSlot(gazetteer.plan, days, convertEventToStop(event)) : undefined;
  if (slot?.status !== 'found') {
    return { action: 'remove', eventId: event.id, reason: 'No other day has room for it.' };
  }
  return buildMoveInput(event, slot, 'That day has room for it.');
}

/** Takes the least popular unbooked visit of `events` off its day. Meals go last. */
export async function listRemovalProposals(
  gazetteer: TripGazetteer,
  events: readonly PlanEvent[],
): Promise<ProposalInput[]> {
  const recordById = await gazetteer.findRecords(events.flatMap(({ place }) => place ?? []));
  // What the traveller saved or entered by hand counts as much as a must-see.
  const getPriority = ({ place }: PlanEvent): number =>
    (!place?.savedByUser && recordById.get(place?.providerPlaceId ?? '')?.popularity) ||
    MUST_SEE_POPULARITY;
  const visits = events
    .filter((event) => isVisit(event) && !event.booking)
    .sort(
      (first, second) =>
        getPriority(first) - getPriority(second) || second.durationMin - first.durationMin,
    );
  const event = visits.find(({ type }) => type !== 'meal') ?? visits.at(0);
  return event ? [buildRemovalProposal(gazetteer, event)] : [];
}

/** Returns the next step towards removing `issue`; none if only a booking could change that. */
export async function listFixProposals(
  gazetteer: TripGazetteer,
  issue: TripIssue,
): Promise<ProposalInput[]> {
  const { plan, state } = gazetteer;
  if (issue.kind === 'no_lodging') {
    return [buildStayInput(issue)];
  }
  if (issue.kind === 'dangling_flight') {
    return listTransferProposals(plan, issue);
  }
  const fix = findIssueFix(state, issue, Date.now());
  if (fix) {
    const reason = `Fixes this: ${describeIssue(issue).message}.`;
    return fix.moves.map(({ event, after }, index) =>
      buildMoveInput(event, after, index === 0 ? reason : 'Starts later to make room.'),
    );
  }
  const events = listPlanEvents(plan).filter(({ id }) => issue.eventIds.includes(id));
  return listRemovalProposals(gazetteer, events);
}
