import {
  listPlanEvents,
  type EventType,
  type PlanEvent,
  type ProposalDraft,
  type TripPlan,
} from '@daybyday/core';
import { fillMissing } from '../fill-missing.ts';
import { buildEventFields, createPlaceReference, formatRoute } from './build-event-fields.ts';
import { buildUpdateDrafts } from './build-update-drafts.ts';
import { listSourceWarnings } from './list-source-warnings.ts';
import { hasConfirmationCode, isBookedOnSameDate, matchEvents } from './match-events.ts';
import type { ResolvedBooking } from './resolved-booking.ts';

const OTHER_DATE_WARNING = 'The cancellation is for another date. Check that it applies to this.';
const DEFAULT_DURATION_MINUTES: Partial<Record<EventType, number>> = { meal: 90, activity: 90 };

export interface DraftResult {
  drafts: ProposalDraft[];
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

function buildAddDraft(source: ResolvedBooking, plan: TripPlan): ProposalDraft {
  const { event, booking } = buildEventFields(source, getFallbackZone(source, plan));
  const { start, end, candidateDates, sourceFileId } = source;
  const durationMin = (start.time && DEFAULT_DURATION_MINUTES[source.type]) || 0;
  return {
    action: 'add',
    date: candidateDates ? undefined : start.date,
    candidateDates: candidateDates?.toSorted(),
    event: fillMissing(event, { startTime: null, durationMin, note: '' }),
    place: createPlaceReference(start),
    endPlace: createPlaceReference(end),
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
function buildRemoveDrafts(
  source: ResolvedBooking,
  matchedEvent: PlanEvent | undefined,
  events: readonly PlanEvent[],
): ProposalDraft[] {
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
          : [...source.warnings, OTHER_DATE_WARNING],
    }));
}

/** Compares `bookings` with the plan, and proposes an addition, an update or a removal for each. */
export function buildDrafts(bookings: readonly ResolvedBooking[], plan: TripPlan): DraftResult {
  const events = listPlanEvents(plan);
  const eventByBooking = matchEvents(bookings, events);
  const result: DraftResult = { drafts: [], unchangedCount: 0, unknownCancellationCount: 0 };
  for (const booking of bookings) {
    const event = eventByBooking.get(booking);
    if (booking.isCancelled) {
      const drafts = buildRemoveDrafts(booking, event, events);
      result.drafts.push(...drafts);
      result.unknownCancellationCount += drafts.length === 0 ? 1 : 0;
    } else {
      const drafts = event ? buildUpdateDrafts(booking, event) : [buildAddDraft(booking, plan)];
      result.drafts.push(...drafts);
      result.unchangedCount += drafts.length === 0 ? 1 : 0;
    }
  }
  return result;
}
