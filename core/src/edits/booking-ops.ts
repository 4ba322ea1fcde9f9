import { buildUpdateOps, type TripState } from '../change-sets/index.ts';
import { findPlanEvent, getTripPlan } from '../plan/index.ts';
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
  const shiftTimestamp = (timestamp: string): string => {
    const { date, time } = convertToWallClock(Date.parse(timestamp), event.startZone);
    return convertToTimestamp(addDaysToDate(date, dayOffset), time, event.startZone);
  };
  return buildUpdateOps(state, 'booking', id, {
    bookedDate: event.date,
    checkInTime: checkInTime && shiftTimestamp(checkInTime),
    checkOutTime: checkOutTime && shiftTimestamp(checkOutTime),
  });
}
