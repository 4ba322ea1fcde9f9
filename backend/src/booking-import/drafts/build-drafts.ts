import {
  listPlanEvents,
  type EventType,
  type PlaceReference,
  type PlanEvent,
  type ProposalDraft,
  type ProposedBooking,
  type TripPlan,
} from '@daybyday/core';
import { fillMissing } from '../fill-missing.ts';
import { buildEventFields, formatRoute, hasReversedTimes } from './build-event-fields.ts';
import { hasConfirmationCode, matchEvents } from './match-events.ts';
import type { ResolvedBooking, ResolvedEndpoint } from './resolved-booking.ts';

const REVERSED_TIMES_WARNING =
  'This booking seems to end before it starts. Check its dates and times.';
const DEFAULT_DURATION_MINUTES: Partial<Record<EventType, number>> = { meal: 90, activity: 90 };

export interface DraftResult {
  drafts: ProposalDraft[];
  /** Bookings that the trip already has with the same values. */
  unchangedCount: number;
  /** Cancellations of bookings that the trip does not have. */
  unknownCancellationCount: number;
}

function createPlaceReference({ place }: ResolvedEndpoint): PlaceReference | undefined {
  return place && { id: place.id, name: place.name };
}

function buildAddDraft(source: ResolvedBooking, plan: TripPlan): ProposalDraft {
  const { event, booking } = buildEventFields(source, plan.timezone);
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
    sourceWarnings: [
      ...source.warnings,
      ...(hasReversedTimes(source, plan.timezone) ? [REVERSED_TIMES_WARNING] : []),
    ],
  };
}

function pickChanges<Values extends object>(
  values: Values,
  storedValues: Values | null,
): Partial<Values> {
  const changes: Partial<Values> = {};
  for (const key in values) {
    if (values[key] !== undefined && values[key] !== storedValues?.[key]) {
      changes[key] = values[key];
    }
  }
  return changes;
}

/** Returns no draft if nothing differs. The user's own title, note and places stay as they are. */
function buildUpdateDrafts(source: ResolvedBooking, stored: PlanEvent): ProposalDraft[] {
  const fields = buildEventFields(source, stored.startZone);
  const { type, title, note, ...schedule } = fields.event;
  const { provider, confirmationCode, bookedDate, ...details } = fields.booking;
  const event = pickChanges(schedule, {
    ...stored,
    startTimezone: stored.startZone,
    endTimezone: stored.endZone,
    nightCount: stored.nightCount ?? 1,
  });
  const booking = pickChanges<ProposedBooking>(
    { ...details, confirmationCode: stored.booking?.confirmationCode || confirmationCode },
    stored.booking,
  );
  const storedDate = stored.booking?.bookedDate ?? stored.date;
  const isDateChanged = !(source.candidateDates ?? [bookedDate]).includes(storedDate);
  const isRescheduled = isDateChanged || (stored.startTime !== null && 'startTime' in event);
  if (!isDateChanged && Object.keys({ ...event, ...booking }).length === 0) {
    return [];
  }
  const route = formatRoute(source);
  const hasNewService =
    isRescheduled && source.serviceNumber && route && stored.title.endsWith(route);
  return [
    {
      action: 'update',
      eventId: stored.id,
      ...(isDateChanged && {
        date: bookedDate ?? undefined,
        candidateDates: source.candidateDates,
      }),
      event: hasNewService && title !== stored.title ? { ...event, title } : event,
      place: stored.place ? undefined : createPlaceReference(source.start),
      endPlace: stored.endPlace ? undefined : createPlaceReference(source.end),
      booking: {
        ...booking,
        ...pickChanges<ProposedBooking>(
          {
            provider: stored.booking?.provider || provider,
            bookedDate,
            sourceFileId: source.sourceFileId ?? undefined,
          },
          stored.booking,
        ),
      },
      reason: isRescheduled
        ? 'Your booking has a new date or time.'
        : 'Your booking has new details for this.',
      sourceWarnings: source.warnings,
    },
  ];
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
      sourceWarnings: source.warnings,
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
