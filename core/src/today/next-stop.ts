import type { PlanEvent, TimelineEntry } from '../plan/index.ts';
import type { TravelMode } from '../schemas/index.ts';
import {
  convertToWallClock,
  MS_PER_MINUTE,
  type Instant,
  type LocalDate,
  type WallClock,
} from '../time/index.ts';
import {
  AIRPORT_BUFFER_MINUTES,
  estimateTravelBetweenEvents,
  type TravelEstimate,
} from '../travel/index.ts';
import type { EntryInterval } from './entry-intervals.ts';

/** A check-in time that is earlier than this is when online check-in opens. */
const MAX_CHECK_IN_LEAD_MINUTES = 240;

/** The latest time to leave, on the wall clock of the origin. */
interface Departure extends WallClock {
  instant: Instant;
  /** How long before the start the traveller then arrives. */
  leadMinutes: number;
}

export interface NextStop {
  entry: TimelineEntry;
  date: LocalDate;
  /** From the previous entry, or for a day's first entry from the previous night's stay. */
  travel: TravelEstimate | null;
  /** Null without `travel`, and for a check-in that waits for the entry before it. */
  leaveBy: Departure | null;
}

function getLeadMinutes({ type, booking }: PlanEvent, startInstant: Instant): number {
  const defaultMinutes = type === 'flight' ? AIRPORT_BUFFER_MINUTES.before : 0;
  if (type === 'lodging' || !booking?.checkInTime) {
    return defaultMinutes;
  }
  const minutes = Math.ceil((startInstant - Date.parse(booking.checkInTime)) / MS_PER_MINUTE);
  return minutes > 0 && minutes <= MAX_CHECK_IN_LEAD_MINUTES ? minutes : defaultMinutes;
}

/** `nightStays` is the result of `listNightStays`. */
export function createNextStop(
  { entry, timeline: { day, entries }, startInstant }: EntryInterval,
  nightStays: readonly (PlanEvent | null)[],
  travelMode: TravelMode,
): NextStop {
  const origin = entries[entries.indexOf(entry) - 1]?.event ?? nightStays[day.index - 1];
  const travel = origin && estimateTravelBetweenEvents(origin, entry.event, travelMode);
  if (!travel?.minutes) {
    return { entry, date: day.date, travel: null, leaveBy: null };
  }
  if (startInstant !== entry.event.startInstant) {
    return { entry, date: day.date, travel, leaveBy: null };
  }
  const leadMinutes = getLeadMinutes(entry.event, startInstant);
  const instant = startInstant - (leadMinutes + travel.minutes) * MS_PER_MINUTE;
  const leaveBy = { ...convertToWallClock(instant, origin.endZone), instant, leadMinutes };
  return { entry, date: day.date, travel, leaveBy };
}
