import { buildUpdateOps, type TripState } from '../change-sets/index.ts';
import {
  findPlanEvent,
  getCheckOutDate,
  getTripPlan,
  listPlanEvents,
  type PlanEvent,
} from '../plan/index.ts';
import type { Op } from '../schemas/index.ts';
import {
  addDaysToDate,
  convertToInstant,
  convertToWallClock,
  countDaysBetween,
  type LocalDate,
  type LocalTime,
} from '../time/index.ts';

export function convertToTimestamp(date: LocalDate, time: LocalTime, timezone: string): string {
  return new Date(convertToInstant(date, time, timezone)).toISOString();
}

/** Records that the booking is now for its event's date. Check-in and check-out move with it. */
export function buildRebookOps(state: TripState, eventId: string): Op[] {
  const event = findPlanEvent(getTripPlan(state), eventId);
  if (!event?.booking?.bookedDate) {
    return [];
  }
  const { id, bookedDate, checkInTime, checkOutTime } = event.booking;
  const dayOffset = countDaysBetween(bookedDate, event.date);
  const checkOutDate = event.type === 'lodging' ? getCheckOutDate(event) : undefined;
  const shiftTimestamp = (timestamp: string, newDate?: LocalDate): string => {
    const { date, time } = convertToWallClock(Date.parse(timestamp), event.startZone);
    return convertToTimestamp(newDate ?? addDaysToDate(date, dayOffset), time, event.startZone);
  };
  return buildUpdateOps(state, 'booking', id, {
    bookedDate: event.date,
    checkInTime: checkInTime && shiftTimestamp(checkInTime),
    checkOutTime: checkOutTime && shiftTimestamp(checkOutTime, checkOutDate),
  });
}

/** Keeps the check-in and check-out of `event` on the same wall clock in `timezone`. */
function buildSameClockOps(state: TripState, event: PlanEvent, timezone: string): Op[] {
  const { booking, startZone } = event;
  const replaceZone = (timestamp: string): string => {
    const { date, time } = convertToWallClock(Date.parse(timestamp), startZone);
    return convertToTimestamp(date, time, timezone);
  };
  return booking
    ? buildUpdateOps(state, 'booking', booking.id, {
        checkInTime: booking.checkInTime && replaceZone(booking.checkInTime),
        checkOutTime: booking.checkOutTime && replaceZone(booking.checkOutTime),
      })
    : [];
}

/** Moves `event` to `timezone`, and keeps its clock times. */
export function buildZoneChangeOps(state: TripState, event: PlanEvent, timezone: string): Op[] {
  return [
    ...buildUpdateOps(state, 'event', event.id, { startTimezone: timezone }),
    ...buildSameClockOps(state, event, timezone),
  ];
}

/**
 * Keeps check-in and check-out on the same wall clock for the events that follow the trip's zone,
 * when that becomes `timezone`. Skips the events that `otherOps`, of the same change set, delete.
 */
export function buildBookingZoneOps(state: TripState, timezone: string, otherOps: Op[]): Op[] {
  const plan = getTripPlan(state);
  const deletedIds = new Set(otherOps.filter(({ op }) => op === 'delete').map(({ id }) => id));
  return listPlanEvents(plan)
    .filter(({ id, startTimezone }) => startTimezone === null && !deletedIds.has(id))
    .flatMap((event) => buildSameClockOps(state, event, timezone));
}
