import { getCheckOutDate, type PlanDay, type PlanEvent, type TripPlan } from '../plan/index.ts';
import { countDaysBetween, listDates, type LocalDate } from '../time/index.ts';

export interface DateChange {
  startDate: LocalDate;
  endDate: LocalDate;
  /** With `move_plan` each event keeps its day number; with `keep_dates` it keeps its date. */
  mode: 'move_plan' | 'keep_dates';
}

export interface DateChangePreview {
  removedDays: PlanDay[];
  /** The stays on `removedDays` that last into the new dates. They keep their remaining nights. */
  shortenedStays: PlanEvent[];
  /** The other events on `removedDays`. */
  affectedEvents: PlanEvent[];
  /** True if an event or a note is affected, so the user must choose to move or delete. */
  needsChoice: boolean;
  /** The booked events that, unless deleted, end up on another date than their booking's. */
  mismatchedBookedEvents: PlanEvent[];
}

/** Where a day goes. For a removed day, `index` and `date` are those of the nearest new day. */
export interface DayMapping {
  day: PlanDay;
  index: number;
  date: LocalDate;
  isRemoved: boolean;
}

export function mapDays(plan: TripPlan, { startDate, endDate, mode }: DateChange): DayMapping[] {
  const dates = listDates(startDate, endDate);
  const indexOffset = mode === 'move_plan' ? 0 : countDaysBetween(startDate, plan.startDate);
  return plan.days.map((day) => {
    const index = Math.min(Math.max(day.index + indexOffset, 0), dates.length - 1);
    return { day, index, date: dates[index], isRemoved: index !== day.index + indexOffset };
  });
}

/** Tells whether `event` is a stay that is under way on the trip's new first day. */
export function isShortenedStay(event: PlanEvent, { mode, startDate }: DateChange): boolean {
  return (
    mode === 'keep_dates' &&
    event.type === 'lodging' &&
    event.date < startDate &&
    startDate < getCheckOutDate(event)
  );
}

/** Tells what `change` would affect, so that the screen can ask before it builds the ops. */
export function previewDateChange(plan: TripPlan, change: DateChange): DateChangePreview {
  const mappings = mapDays(plan, change);
  const removedDays = mappings.filter(({ isRemoved }) => isRemoved).map(({ day }) => day);
  const events = removedDays.flatMap((day) => day.events);
  const affectedEvents = events.filter((event) => !isShortenedStay(event, change));
  return {
    removedDays,
    shortenedStays: events.filter((event) => isShortenedStay(event, change)),
    affectedEvents,
    needsChoice: affectedEvents.length > 0 || removedDays.some((day) => day.note !== ''),
    mismatchedBookedEvents: mappings.flatMap(({ day, date }) =>
      day.events.filter(({ booking }) => booking && (booking.bookedDate ?? day.date) !== date),
    ),
  };
}
