import {
  listPlanEvents,
  type EventType,
  type PlanEvent,
  type ProposalInput,
  type TripPlan,
} from '@daybyday/core';
import { fillMissing } from '../fill-missing.ts';
import { buildEventFields, formatRoute } from './build-event-fields.ts';
import { buildUpdateInputs } from './build-update-inputs.ts';
import { listSourceWarnings } from './list-source-warnings.ts';
import { hasConfirmationCode, isBookedOnSameDate, matchEvents } from './match-events.ts';
import { createPlaceReference } from './place-references.ts';
import type { ResolvedBooking } from './resolved-booking.ts';

const DEFAULT_DURATION_MINUTES: Partial<Record<EventType, number>> = { meal: 90, activity: 90 };

export interface ImportResult {
  proposalInputs: ProposalInput[];
  /** Bookings that the trip already has with the same values. */
  unchangedCount: number;
  /** Cancellations of bookings that the trip does not have. */
  unknownCancellationCount: number;
}

/** A stay whose own zone is unknown is where the events up to its first night end. */
function getFallbackZone({ type, start }: ResolvedBooking, plan: TripPlan): string {
  const previousEvent = listPlanEvents(plan).findLast(({ date }) => date <= (start.date ?? ''));
  return type === 'lodging' && previousEvent ? previousEvent.endZone : plan.timezone;
}

function buildAddInput(source: ResolvedBooking, plan: TripPlan): ProposalInput {
  const { event, booking } = buildEventFields(source, getFallbackZone(source, plan));
  const { start, candidateDates, sourceFileId } = source;
  const durationMin = (start.time && DEFAULT_DURATION_MINUTES[source.type]) || 0;
  return {
    action: 'add',
    date: candidateDates ? undefined : start.date,
    candidateDates: candidateDates?.toSorted(),
    event: fillMissing(event, { startTime: null, durationMin, note: '' }),
    place: createPlaceReference(source, 'start'),
    endPlace: createPlaceReference(source, 'end'),
    booking: fillMissing(booking, {
      provider: '',
      confirmationCode: '',
      seat: null,
      checkInTime: null,
      checkOutTime: null,
      bookedDate: null,
      sourceFileId,
    }),
    reason: 'Read from your booking.',
    sourceWarnings: listSourceWarnings(source, plan.timezone),
  };
}

/** A cancellation that names only its code applies to every leg with that code. */
function buildRemovalInputs(
  source: ResolvedBooking,
  matchedEvent: PlanEvent | undefined,
  events: readonly PlanEvent[],
): ProposalInput[] {
  const isWholeBooking = !source.start.date && !formatRoute(source);
  return events
    .filter((event) =>
      isWholeBooking ? hasConfirmationCode(event, source.confirmationCode) : event === matchedEvent,
    )
    .map((event) => ({
      action: 'remove',
      eventId: event.id,
      reason: 'This booking was cancelled.',
      sourceWarnings:
        isWholeBooking || isBookedOnSameDate(source, event)
          ? source.warnings
          : [...source.warnings, { code: 'cancellation_date_conflict' }],
    }));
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

/** Compares `legs` with the plan, and proposes an addition, an update or a removal for each. */
export function buildProposalInputs(
  legs: readonly ResolvedBooking[],
  plan: TripPlan,
): ImportResult {
  const bookings = removeRepeatedPrices(legs);
  const events = listPlanEvents(plan);
  const eventByBooking = matchEvents(bookings, events);
  const result: ImportResult = {
    proposalInputs: [],
    unchangedCount: 0,
    unknownCancellationCount: 0,
  };
  for (const booking of bookings) {
    const event = eventByBooking.get(booking);
    if (booking.isCancelled) {
      const proposalInputs = buildRemovalInputs(booking, event, events);
      result.proposalInputs.push(...proposalInputs);
      result.unknownCancellationCount += proposalInputs.length === 0 ? 1 : 0;
    } else {
      const proposalInputs = event
        ? buildUpdateInputs(booking, event)
        : [buildAddInput(booking, plan)];
      result.proposalInputs.push(...proposalInputs);
      result.unchangedCount += proposalInputs.length === 0 ? 1 : 0;
    }
  }
  return result;
}
