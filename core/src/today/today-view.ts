import {
  buildDayTimelines,
  getEventEnd,
  isBlockingEvent,
  listBlockingEvents,
  listNightStays,
  type DayTimeline,
  type PlanDay,
  type PlanEvent,
  type TimedPlanEvent,
  type TimelineEntry,
  type TripPlan,
} from '../plan/index.ts';
import {
  convertToWallClock,
  countDaysBetween,
  type Instant,
  type LocalDate,
  type WallClock,
} from '../time/index.ts';
import { listEntryIntervals, type EntryInterval } from './entry-intervals.ts';
import { createNextStop, type NextStop } from './next-stop.ts';

/** Until this time, "tonight" is the night that began on the previous day. */
const NIGHT_END_TIME = '04:00';
/** From this time, a check-out without a time counts as done. */
const LATEST_CHECK_OUT_TIME = '12:00';

export interface Countdown {
  phase: 'before';
  date: LocalDate;
  daysUntilStart: number;
  next: NextStop | null;
}

export interface Agenda {
  phase: 'during';
  /** The traveller's date. It differs from `day.date` when a journey ends outside the trip. */
  date: LocalDate;
  day: PlanDay;
  /** The entries in progress; the one that started last comes first. */
  current: TimelineEntry[];
  /** The next entry to start, today or tomorrow. */
  next: NextStop | null;
  later: TimelineEntry[];
  untimed: TimelineEntry[];
  earlier: TimelineEntry[];
  tonight: TimelineEntry | null;
}

export type TodayView = Countdown | Agenda | { phase: 'after' };

function getEventZone(
  plan: TripPlan,
  lastStartedEvent: TimedPlanEvent | undefined,
  now: Instant,
): string {
  if (!lastStartedEvent) {
    return plan.days[0].events.find(isBlockingEvent)?.startZone ?? plan.timezone;
  }
  return now < lastStartedEvent.endInstant ? lastStartedEvent.startZone : lastStartedEvent.endZone;
}

/** A day on which nothing has started or ended yet is in the zone of last night's destination. */
function getCurrentZone(
  plan: TripPlan,
  lastStartedEvent: TimedPlanEvent | undefined,
  now: Instant,
): string {
  const eventZone = getEventZone(plan, lastStartedEvent, now);
  const { date } = convertToWallClock(now, eventZone);
  if (lastStartedEvent && getEventEnd(lastStartedEvent).date >= date) {
    return eventZone;
  }
  return plan.days[countDaysBetween(plan.startDate, date) - 1]?.destination?.timezone ?? eventZone;
}

function createStayEntry(
  stay: PlanEvent | null,
  { day, entries }: DayTimeline,
): TimelineEntry | null {
  if (!stay) {
    return null;
  }
  const nightNumber = countDaysBetween(stay.date, day.date) + 1;
  const travel = entries.find(({ event }) => event === stay)?.travel ?? null;
  return { kind: 'stay', event: stay, time: null, travel, nightNumber };
}

function listEntries(intervals: EntryInterval[]): TimelineEntry[] {
  return intervals.map(({ entry }) => entry);
}

function buildAgenda(plan: TripPlan, day: PlanDay, clock: WallClock, now: Instant): Agenda {
  const timelines = buildDayTimelines(plan);
  const stays = listNightStays(plan);
  const previousIndex = Math.max(day.index - 1, 0);
  const journey = timelines[day.index].entries.find(
    ({ kind }) => kind === 'on_board' || kind === 'arrival',
  );
  const departureIndex = journey && countDaysBetween(plan.startDate, journey.event.date);
  const intervals = timelines
    .filter(({ day: { index } }) => index === departureIndex || Math.abs(index - day.index) <= 1)
    .flatMap(listEntryIntervals)
    .sort((first, second) => first.startInstant - second.startInstant);
  // An arrival repeats a journey of another day, so it is listed only once it has happened.
  const unfinished = intervals.filter(
    ({ entry, endInstant }) => now < endInstant && entry.kind !== 'arrival',
  );
  const upcoming = unfinished.filter(({ startInstant }) => now < startInstant);
  const isToday = ({ timeline }: EntryInterval): boolean => timeline.day.id === day.id;
  const nightIndex =
    clock.time < NIGHT_END_TIME && stays[previousIndex] ? previousIndex : day.index;
  const untimedEntries = timelines[day.index].entries.filter(
    ({ kind, time, event }) => time === null && kind !== 'on_board' && event !== stays[nightIndex],
  );
  const isPastCheckOut = ({ kind }: TimelineEntry): boolean =>
    kind === 'check_out' && clock.time >= LATEST_CHECK_OUT_TIME;
  return {
    phase: 'during',
    date: clock.date,
    day,
    current: listEntries(unfinished.filter(({ startInstant }) => startInstant <= now)).reverse(),
    next: upcoming.length > 0 ? createNextStop(upcoming[0], stays, plan.travelMode) : null,
    later: listEntries(upcoming.slice(1).filter(isToday)),
    untimed: untimedEntries.filter((entry) => !isPastCheckOut(entry)),
    earlier: [
      ...untimedEntries.filter(isPastCheckOut),
      ...listEntries(intervals.filter(isToday).filter(({ endInstant }) => endInstant <= now)),
    ],
    tonight: createStayEntry(stays[nightIndex], timelines[nightIndex]),
  };
}

/** Returns where `plan` stands at `now`, in the zone that the plan puts the traveller in. */
export function buildTodayView(plan: TripPlan, now: Instant): TodayView {
  const lastStartedEvent = listBlockingEvents(plan)
    .filter(({ startInstant }) => startInstant <= now)
    .at(-1);
  const clock = convertToWallClock(now, getCurrentZone(plan, lastStartedEvent, now));
  const dayOffset = countDaysBetween(plan.startDate, clock.date);
  const day = plan.days[Math.min(Math.max(dayOffset, 0), plan.days.length - 1)];
  const agenda = buildAgenda(plan, day, clock, now);
  if (dayOffset < 0 && !lastStartedEvent) {
    return { phase: 'before', date: clock.date, daysUntilStart: -dayOffset, next: agenda.next };
  }
  const isOver = clock.date > plan.endDate && agenda.current.length === 0 && !agenda.next;
  return isOver ? { phase: 'after' } : agenda;
}
