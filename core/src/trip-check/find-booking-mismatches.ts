import {
  getCheckOutDate,
  hasBookingDateMismatch,
  listPlanEvents,
  type PlanEvent,
  type TripPlan,
} from '../plan/index.ts';
import {
  convertToWallClock,
  countDaysBetween,
  MINUTES_PER_DAY,
  type LocalDate,
} from '../time/index.ts';
import type { BookingMismatchIssue } from './trip-issue.ts';

type Mismatch = Pick<BookingMismatchIssue, 'reason' | 'bookedDate' | 'plannedDate'>;

/** Returns the date of a stay's check-out or a hire car's return, by the booking if it has one. */
function findBookedEndDate(event: PlanEvent): LocalDate | null {
  const checkOutTime = event.booking?.checkOutTime;
  if (checkOutTime) {
    return convertToWallClock(Date.parse(checkOutTime), event.endZone).date;
  }
  return event.type === 'lodging' ? getCheckOutDate(event) : null;
}

function findMismatch(event: PlanEvent, tripEndDate: LocalDate): Mismatch | null {
  if (event.booking?.bookedDate && hasBookingDateMismatch(event)) {
    return { reason: 'other_date', bookedDate: event.booking.bookedDate, plannedDate: event.date };
  }
  const bookedDate = findBookedEndDate(event);
  if (bookedDate && bookedDate > tripEndDate) {
    return { reason: 'ends_after_trip', bookedDate, plannedDate: tripEndDate };
  }
  // A room for the day is checked out of on its own date, and still counts as one night.
  if (bookedDate && bookedDate > event.date && event.type === 'lodging') {
    const plannedDate = getCheckOutDate(event);
    return bookedDate === plannedDate
      ? null
      : { reason: 'other_check_out', bookedDate, plannedDate };
  }
  return null;
}

/** Finds each booking whose dates are no longer those of its event, or run past the trip's end. */
export function findBookingMismatches(plan: TripPlan): BookingMismatchIssue[] {
  return listPlanEvents(plan).flatMap((event) => {
    const mismatch = event.booking && findMismatch(event, plan.endDate);
    if (!mismatch) {
      return [];
    }
    const dayCount = Math.abs(countDaysBetween(mismatch.plannedDate, mismatch.bookedDate));
    return {
      id: `booking_mismatch:${event.id}:${mismatch.reason}`,
      kind: 'booking_mismatch',
      severity: 'warn',
      dayId: event.dayId,
      date: event.date,
      eventIds: [event.id],
      excessMinutes: dayCount * MINUTES_PER_DAY,
      event,
      ...mismatch,
    };
  });
}
