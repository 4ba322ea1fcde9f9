import {
  listPlanEvents,
  summarizePayload,
  type EventSummary,
  type PlanEvent,
  type Proposal,
  type ProposalInput,
  type TripPlan,
} from '@daybyday/core';
import { buildAddInput } from './build-add-input.ts';
import { formatRoute } from './build-event-fields.ts';
import { buildUpdateInputs } from './build-update-inputs.ts';
import { hasConfirmationCode, isBookedOnSameDate, matchEvents } from './match-events.ts';
import { countDaysOutside } from './resolve-dates.ts';
import { compareStarts, isBooked, type ResolvedBooking } from './resolved-booking.ts';

export interface ImportResult {
  proposalInputs: ProposalInput[];
  /** Bookings that the trip already has with the same values. */
  unchangedCount: number;
  /** Cancellations of bookings that the trip does not have. */
  unknownCancellationCount: number;
  /** Unapplied cards for bookings that were sent again. */
  replacedProposalIds: string[];
  /** Unapplied cards for bookings that are now cancelled. */
  withdrawnProposalIds: string[];
}

/** The event that an earlier import's card would add. */
interface UnappliedEvent extends EventSummary {
  proposal: Proposal;
}

function listUnappliedEvents(
  proposals: readonly Proposal[],
  events: readonly PlanEvent[],
): UnappliedEvent[] {
  const eventIds = new Set(events.map(({ id }) => id));
  return proposals
    .filter(({ action, payload }) => action === 'add' && !eventIds.has(payload.eventId))
    .filter(({ payload, reasonCode }) => payload.booking ?? reasonCode)
    .map((proposal) => ({
      ...summarizePayload(proposal.payload, proposal.payload.date),
      proposal,
    }));
}

/** A cancellation that names only its code applies to every leg with that code. */
function listCancelledEvents<Event extends EventSummary>(
  source: ResolvedBooking,
  matchedEvent: Event | undefined,
  events: readonly Event[],
): Event[] {
  const isWholeBooking = !source.start.date && !formatRoute(source);
  return events.filter((event) =>
    isWholeBooking ? hasConfirmationCode(event, source.confirmationCode) : event === matchedEvent,
  );
}

function buildRemovalInput(source: ResolvedBooking, event: PlanEvent): ProposalInput {
  return {
    action: 'remove',
    eventId: event.id,
    reason: '',
    reasonCode: 'booking_cancelled',
    sourceWarnings:
      !source.start.date || isBookedOnSameDate(source, event)
        ? source.warnings
        : [...source.warnings, { code: 'cancellation_date_conflict' }],
  };
}

/** Every leg of a ticket states its total, which only the first keeps. */
function removeRepeatedPrices(bookings: readonly ResolvedBooking[]): ResolvedBooking[] {
  return bookings.map((booking) => {
    const firstLeg = bookings.find(
      ({ price, confirmationCode }) =>
        price === booking.price && confirmationCode === booking.confirmationCode,
    );
    return booking === firstLeg ? booking : { ...booking, price: undefined };
  });
}

/** Orders by start, with the trip's own dates first. */
function sortBookings(bookings: readonly ResolvedBooking[], plan: TripPlan): ResolvedBooking[] {
  const getRank = ({ start }: ResolvedBooking): number =>
    Math.sign(countDaysOutside(start.date ?? plan.startDate, plan));
  return bookings.toSorted(
    (first, second) => getRank(first) - getRank(second) || compareStarts(first, second),
  );
}

/** Compares `legs` with the plan and the earlier cards, and proposes an addition, an update or a removal for each. */
export function buildProposalInputs(
  legs: readonly ResolvedBooking[],
  plan: TripPlan,
  earlierProposals: readonly Proposal[],
): ImportResult {
  const bookings = removeRepeatedPrices(sortBookings(legs, plan));
  const events = listPlanEvents(plan);
  const eventByBooking = matchEvents(bookings, events);
  const unappliedEvents = listUnappliedEvents(earlierProposals, events);
  const unappliedEventByBooking = matchEvents(
    bookings.filter((booking) => !eventByBooking.has(booking)),
    unappliedEvents,
  );
  const result: ImportResult = {
    proposalInputs: [],
    unchangedCount: 0,
    unknownCancellationCount: 0,
    replacedProposalIds: [],
    withdrawnProposalIds: [],
  };
  for (const booking of bookings) {
    const event = eventByBooking.get(booking);
    const unappliedEvent = unappliedEventByBooking.get(booking);
    if (booking.isCancelled) {
      const removedEvents = listCancelledEvents(booking, event, events);
      const withdrawnEvents = listCancelledEvents(booking, unappliedEvent, unappliedEvents);
      result.proposalInputs.push(
        ...removedEvents.map((other) => buildRemovalInput(booking, other)),
      );
      result.withdrawnProposalIds.push(...withdrawnEvents.map(({ proposal }) => proposal.id));
      // A calendar keeps the entries that its owner deleted, which need no remark.
      const isExpectedInTrip = isBooked(booking) || bookings.length === 1;
      if (isExpectedInTrip && removedEvents.length + withdrawnEvents.length === 0) {
        result.unknownCancellationCount++;
      }
    } else if (event) {
      const updateInputs = buildUpdateInputs(booking, event);
      result.proposalInputs.push(...updateInputs);
      result.unchangedCount += updateInputs.length === 0 ? 1 : 0;
    } else {
      result.proposalInputs.push(buildAddInput(booking, plan, unappliedEvent?.proposal.payload));
      result.replacedProposalIds.push(...(unappliedEvent ? [unappliedEvent.proposal.id] : []));
    }
  }
  return result;
}
